import { View } from 'react-native';
import { ListCard } from '@/components/ui/List';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Caption, Text } from '@/components/ui/Text';
import { useI18n } from '@/lib/i18n/use-i18n';
import type { BlockedPeriod } from '@/lib/panchang/muhurat';

export function BlockedPeriodList({ periods }: { periods: BlockedPeriod[] }) {
  const { t, formatDate } = useI18n();
  return (
    <>
      <SectionHeading title={t('muhurat.blockedTitle')} />
      <ListCard>
        {periods.map(({ blocker, startDate, endDate }) => (
          <View key={blocker + startDate} className="py-2.5">
            <View className="flex-row flex-wrap items-center justify-between gap-x-3">
              <Text weight="semibold">{t(`muhurat.blockers.${blocker}.name`)}</Text>
              <Caption weight="semibold" color="accent">
                {[...new Set([startDate, endDate])]
                  .map((date) => formatDate(date, 'dayMonth'))
                  .join(' – ')}
              </Caption>
            </View>
            <Caption>{t(`muhurat.blockers.${blocker}.meaning`)}</Caption>
          </View>
        ))}
      </ListCard>
    </>
  );
}
