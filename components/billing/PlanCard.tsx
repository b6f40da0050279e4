import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Caption, Heading, Text } from '@/components/ui/Text';
import type { Plan } from '@/lib/api/billing';
import type { Entitlement } from '@/lib/api/entitlement';
import { useI18n } from '@/lib/i18n/use-i18n';

type PlanLimits = Entitlement['limits'];

const ALLOWANCES = ['questions', 'people', 'readings'] as const;

function Allowances({ limits }: { limits: PlanLimits }) {
  const { t } = useI18n();
  return (
    <View className="flex-row flex-wrap gap-2">
      {ALLOWANCES.filter((allowance) => limits[allowance] > 0).map((allowance) => (
        <View key={allowance} accessible className="max-w-full grow rounded-xl bg-muted px-3 py-2">
          <Text size="title" weight="serif">
            {limits[allowance]}
          </Text>
          <Caption>{t(`billing.allowances.${allowance}`)}</Caption>
        </View>
      ))}
    </View>
  );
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
      <View>
        <Heading>{name}</Heading>
        {displayPrice && (
          <Text weight="bold" color="primary">
            {t('billing.monthlyPrice', { price: displayPrice })}
          </Text>
        )}
      </View>
      <Allowances limits={limits} />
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
