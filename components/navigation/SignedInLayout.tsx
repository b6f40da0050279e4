import { useAlerts } from '@/components/alerts/use-alerts';
import { usePurchaseRecovery } from '@/components/billing/use-purchase-recovery';
import { usePalmCleanup } from '@/components/palm/use-palm-cleanup';
import { usePreferenceSync } from '@/components/settings/use-preference-sync';
import { ThemedStack } from './ThemedStack';

/** Mounted for the length of a session, so it hosts the session's background work. */
export function SignedInLayout() {
  usePreferenceSync();
  usePurchaseRecovery();
  useAlerts();
  usePalmCleanup();
  return <ThemedStack />;
}
