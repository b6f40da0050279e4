import { useMemo } from 'react';
import { Button } from '@/components/ui/Button';
import { HeroCard } from '@/components/ui/HeroCard';
import { Heading, Text } from '@/components/ui/Text';
import { useI18n } from '@/lib/i18n/use-i18n';
import {
  findNextMuhuratWindow,
  type BlockedPeriod,
  type MuhuratQuery,
} from '@/lib/panchang/muhurat';

interface NoMuhuratCardProps {
  query: MuhuratQuery;
  blockedPeriods: BlockedPeriod[];
  onSearchFrom: (startDate: string) => void;
}

/** Says why the range has no window, and when the next one opens. */
export function NoMuhuratCard({ query, blockedPeriods, onSearchFrom }: NoMuhuratCardProps) {
  const { t, formatDate, formatList } = useI18n();
  const nextWindow = useMemo(() => findNextMuhuratWindow(query), [query]);
  const blockerNames = new Set(
    blockedPeriods.map(({ blocker }) => t(`muhurat.blockers.${blocker}.name`)),
  );
  return (
    <HeroCard>
      <Heading>{t('muhurat.empty.title')}</Heading>
      <Text color="mutedForeground">
        {blockerNames.size > 0
          ? t('muhurat.empty.blocked', { blockers: formatList([...blockerNames]) })
          : t('muhurat.empty.noMatch')}
      </Text>
      {nextWindow && (
        <>
          <Text weight="semibold">
            {t('muhurat.empty.next', { date: formatDate(nextWindow.date, 'long') })}
          </Text>
          <Button
            label={t('muhurat.empty.searchFromNext', {
              date: formatDate(nextWindow.date, 'dayMonth'),
            })}
            onPress={() => onSearchFrom(nextWindow.date)}
            className="mt-1"
          />
        </>
      )}
    </HeroCard>
  );
}
