import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Caption, Heading, Text } from '@/components/ui/Text';
import type { Plan } from '@/lib/api/billing';
import type { Entitlement } from '@/lib/api/entitlement';
import type { Translate } from '@/lib/i18n/translator';
import { useI18n } from '@/lib/i18n/use-i18n';

type PlanLimits = Entitlement['limits'];

function listBenefits(t: Translate, limits: PlanLimits): string[] {
  return [
    t('billing.benefits.questions', { count: limits.questions }),
    t('billing.benefits.people', { count: limits.people }),
    t('billing.benefits.ownReadings'),
    ...(limits.readings > 0 ? [t('billing.benefits.readings', { count: limits.readings })] : []),
    t('billing.benefits.compatibility', { count: limits.compatibilityReports }),
  ];
}

interface PlanCardProps {
  plan: Plan;
  limits: PlanLimits;
  currentPlan: Plan;
  /** Absent while the store's price is not known. */
  displayPrice?: string;
  isBusy: boolean;
  disabled: boolean;
  onBuy: () => void;
}

export function PlanCard({
  plan,
  limits,
  currentPlan,
  displayPrice,
  isBusy,
  disabled,
  onBuy,
}: PlanCardProps) {
  const { t } = useI18n();
  const name = t(`billing.names.${plan}`);
  const isCurrent = plan === currentPlan;
  return (
    <Card className={isCurrent ? 'border-primary' : undefined}>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Heading>{name}</Heading>
        {displayPrice && (
          <Text weight="bold" color="primary">
            {t('billing.monthlyPrice', { price: displayPrice })}
          </Text>
        )}
      </View>
      {listBenefits(t, limits).map((benefit) => (
        <View key={benefit} className="flex-row gap-2">
          <Icon name="checkmark-circle" size={18} color="success" />
          <Caption color="foreground" className="flex-1">
            {benefit}
          </Caption>
        </View>
      ))}
      {isCurrent ? (
        <View className="flex-row pt-1">
          <Badge label={t('billing.yourPlan')} color="primary" icon="star" />
        </View>
      ) : (
        <Button
          label={t(currentPlan === 'free' ? 'billing.subscribe' : 'billing.changeTo', { name })}
          isBusy={isBusy}
          disabled={disabled || !displayPrice}
          onPress={onBuy}
          className="mt-1"
        />
      )}
    </Card>
  );
}
