import { router } from 'expo-router';
import { useState } from 'react';
import { DateTile } from '@/components/panchang/DateTile';
import { FestivalSheet } from '@/components/panchang/festivals/FestivalSheet';
import { useFestivals } from '@/components/panchang/festivals/use-festivals';
import { Button } from '@/components/ui/Button';
import { ListCard, ListRow } from '@/components/ui/List';
import { SectionHeading } from '@/components/ui/SectionHeading';
import type { SkyEvent } from '@/lib/alerts/sky-events';
import { addDays, countDaysBetween } from '@/lib/geo/civil-date';
import { formatFestivalName } from '@/lib/i18n/festival-labels';
import { useI18n } from '@/lib/i18n/use-i18n';
import type { Festival } from '@/lib/panchang/festivals';
import { selectUpcoming } from '@/lib/today/upcoming';

/** Longer than the longest gap between two annual festivals. */
const FESTIVAL_LOOKAHEAD_DAYS = 60;

export function UpcomingSection({ skyEvents, today }: { skyEvents: SkyEvent[]; today: string }) {
  const formatter = useI18n();
  const { t, formatDate } = formatter;
  const festivals = useFestivals(today, addDays(today, FESTIVAL_LOOKAHEAD_DAYS));
  const [openFestival, setOpenFestival] = useState<Festival | null>(null);

  function openPanchangDay(date: string) {
    setOpenFestival(null);
    router.navigate({ pathname: '/panchang', params: { section: 'day', date } });
  }

  function formatCountdown(date: string): string {
    const countdown = t('today.upcoming.countdown', { count: countDaysBetween(today, date) });
    return `${countdown} · ${formatDate(date, 'weekday')}`;
  }

  return (
    <>
      <SectionHeading
        title={t('today.upcoming.title')}
        trailing={
          <Button
            variant="plain"
            label={t('today.upcoming.calendar')}
            onPress={() => router.navigate('/panchang?section=festivals')}
          />
        }
      />
      <ListCard>
        {selectUpcoming(festivals, skyEvents, today).map((item) =>
          'festival' in item ? (
            <ListRow
              key={item.date + item.festival.key}
              title={formatFestivalName(formatter, item.festival)}
              subtitle={formatCountdown(item.date)}
              leading={<DateTile date={item.date} caption="month" color="accent" />}
              onPress={() => setOpenFestival(item.festival)}
            />
          ) : (
            <ListRow
              key={item.date + item.skyEventKind}
              title={t(`alerts.${item.skyEventKind}.name`)}
              subtitle={formatCountdown(item.date)}
              leading={<DateTile date={item.date} caption="month" color="moon" />}
              onPress={() => openPanchangDay(item.date)}
            />
          ),
        )}
      </ListCard>
      {openFestival && (
        <FestivalSheet
          festivals={[openFestival]}
          onOpenDay={openPanchangDay}
          onClose={() => setOpenFestival(null)}
        />
      )}
    </>
  );
}
