import { router } from 'expo-router';
import { navigateBack } from '@/components/navigation/Headers';
import { FadeInColumn } from '@/components/ui/FadeInColumn';
import { IconTile } from '@/components/ui/Icon';
import { Screen } from '@/components/ui/Screen';
import { EmptyState } from '@/components/ui/States';
import type { Order } from '@/lib/api/billing';
import type { PurchaseResult } from '@/lib/billing/purchases';
import { useI18n } from '@/lib/i18n/use-i18n';

const RESULT_ICONS = {
  paid: { name: 'checkmark-circle', color: 'success' },
  pending: { name: 'hourglass-outline', color: 'accent' },
  unconfirmed: { name: 'cloud-offline-outline', color: 'accent' },
  cancelled: { name: 'close-circle-outline', color: 'mutedForeground' },
  failed: { name: 'alert-circle-outline', color: 'danger' },
} as const;

/** Leaves this screen and Plans, back to whatever was locked. */
function leavePlans() {
  router.dismiss(2);
}

export function PurchaseResultScreen({
  result,
  offer,
}: {
  result: PurchaseResult;
  offer: Order['offer'];
}) {
  const { t } = useI18n();
  const canRetry = result === 'cancelled' || result === 'failed';
  return (
    <Screen>
      <FadeInColumn>
        <EmptyState
          picture={<IconTile {...RESULT_ICONS[result]} size={96} />}
          title={t(`billing.results.${result}.title`)}
          message={t(`billing.results.${result}.message`, { name: t(`billing.names.${offer}`) })}
          action={
            canRetry
              ? { label: t('billing.backToPlans'), onPress: navigateBack }
              : { label: t('common.continue'), onPress: leavePlans }
          }
        />
      </FadeInColumn>
    </Screen>
  );
}
