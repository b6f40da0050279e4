import { format } from 'date-fns/format';
import { View } from 'react-native';
import { HeroCard } from '@/components/ui/HeroCard';
import { Meter } from '@/components/ui/Meter';
import { Caption, Heading } from '@/components/ui/Text';
import type { Entitlement } from '@/lib/api/entitlement';
import { useI18n } from '@/lib/i18n/use-i18n';

const COUNTERS = ['people', 'questions', 'palmScans', 'compatibilityReports', 'readings'] as const;

export function CurrentPlanCard({ entitlement }: { entitlement: Entitlement }) {
  const { t, formatDate } = useI18n();
  const { plan, usage, limits, periodEnd, willRenew } = entitlement;
  const endDate =
    plan !== 'free' && periodEnd && formatDate(format(new Date(periodEnd), 'yyyy-MM-dd'), 'long');
  return (
    <HeroCard className="gap-3">
      <View>
        <Caption>{t('billing.yourPlan')}</Caption>
        <Heading size="display">{t(`billing.names.${plan}`)}</Heading>
        <Caption>
          {endDate
            ? t(willRenew ? 'billing.renewsOn' : 'billing.endsOn', { date: endDate })
            : t('billing.freeSummary')}
        </Caption>
      </View>
      {COUNTERS.map((counter) => {
        const limit = limits[counter];
        if (!limit) return null;
        return (
          <View key={counter} className="gap-1">
            <View className="flex-row justify-between gap-3">
              <Caption color="foreground" className="shrink">
                {t(`billing.counters.${counter}`)}
              </Caption>
              <Caption color="foreground" weight="semibold" className="shrink-0">
                {t('billing.usedOf', { used: usage[counter], limit })}
              </Caption>
            </View>
            <Meter fraction={usage[counter] / limit} />
          </View>
        );
      })}
    </HeroCard>
  );
}
