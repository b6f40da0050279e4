import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { Entitlement } from '@/lib/api/entitlement';
import { useI18n } from '@/lib/i18n/use-i18n';

/** What every paid plan includes, so that each plan's card lists only what differs. */
export function SharedBenefits({ paidPlans }: { paidPlans: Entitlement['plans'] }) {
  const { t } = useI18n();
  const reportCount = Math.min(...paidPlans.map(({ limits }) => limits.compatibilityReports));
  const benefits = [
    t('billing.benefits.ownReadings'),
    t('billing.benefits.palmScans'),
    t('billing.benefits.compatibility', { count: reportCount }),
  ];
  return (
    <View className="gap-1.5 rounded-card bg-muted p-4">
      <Text weight="semibold">{t('billing.benefits.title')}</Text>
      {benefits.map((benefit) => (
        <View key={benefit} className="flex-row gap-2">
          <Icon name="checkmark-circle" size={18} color="success" />
          <Text size="caption" className="flex-1">
            {benefit}
          </Text>
        </View>
      ))}
    </View>
  );
}
