import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useSubmitUnfinishedPurchases } from '@/lib/api/billing';
import { useIsOnline } from '@/lib/hooks/use-is-online';
import { useServices } from '@/lib/services/services';

/** Completes purchases that were interrupted, or paid later, at launch and on each return. */
export function usePurchaseRecovery() {
  const { billing } = useServices();
  const isOnline = useIsOnline();
  const { mutate: submitUnfinished } = useSubmitUnfinishedPurchases();

  useEffect(() => {
    if (!billing || !isOnline) return;
    submitUnfinished();
    const subscriptions = [
      billing.addListener('purchasesChanged', () => submitUnfinished()),
      AppState.addEventListener('change', (status) => status === 'active' && submitUnfinished()),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, [billing, isOnline, submitUnfinished]);
}
