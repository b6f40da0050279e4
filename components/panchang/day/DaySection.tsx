import { Banner } from '@/components/ui/Banner';
import { FactColumns } from '@/components/ui/Facts';
import { EmptyState } from '@/components/ui/States';
import { addDays } from '@/lib/geo/civil-date';
import { isSkippedDate } from '@/lib/geo/time-zone';
import { useI18n } from '@/lib/i18n/use-i18n';
import { useHomeCity } from '@/lib/stores/home-city';
import { FestivalList } from '../festivals/FestivalList';
import { useFestivals } from '../festivals/use-festivals';
import { PanchangHero } from '../PanchangHero';
import { useCityClock } from '../use-city-clock';
import { usePanchangDay } from '../use-panchang-day';
import { CalendarFacts } from './CalendarFacts';
import { ChoghadiyaList } from './ChoghadiyaList';
import { DateStrip } from './DateStrip';
import { LimbsCard } from './LimbsCard';
import { PeriodList } from './PeriodList';

const SKY_EVENTS = ['sunrise', 'sunset', 'moonrise'] as const;

interface DaySectionProps {
  date: string;
  today: string;
  now: Date;
  onOpenDay: (date: string) => void;
}

export function DaySection({ date, today, now, onOpenDay }: DaySectionProps) {
  const { t } = useI18n();
  const { tzName } = useHomeCity();
  const day = usePanchangDay(date);
  const festivals = useFestivals(date, date);
  const clock = useCityClock(date);

  if (isSkippedDate(date, tzName)) {
    return (
      <>
        <DateStrip date={date} today={today} onSelect={onOpenDay} />
        <EmptyState
          icon="calendar-outline"
          title={t('panchang.skippedDate.title')}
          message={t('panchang.skippedDate.message')}
          action={{
            label: t('panchang.skippedDate.showNextDay'),
            onPress: () => onOpenDay(addDays(date, 1)),
          }}
        />
      </>
    );
  }

  return (
    <>
      <DateStrip date={date} today={today} onSelect={onOpenDay} />
      {date === today && day.sunrise && now < day.sunrise && (
        <Banner
          icon="moon-outline"
          message={t('panchang.beforeSunrise', { time: clock.formatInstant(day.sunrise) })}
          action={{
            label: t('panchang.showPreviousDay'),
            onPress: () => onOpenDay(addDays(date, -1)),
          }}
        />
      )}
      <PanchangHero day={day} now={now} />
      {festivals.length > 0 && <FestivalList festivals={festivals} />}
      <LimbsCard day={day} now={now} />
      <FactColumns
        facts={SKY_EVENTS.map((event) => ({
          label: t(`panchang.${event}`),
          value: day[event] ? clock.formatInstant(day[event]) : t('panchang.noEvent'),
        }))}
      />
      {day.periods && (
        <>
          <ChoghadiyaList periods={day.periods} now={now} clock={clock} />
          <PeriodList periods={day.periods} now={now} clock={clock} />
        </>
      )}
      <CalendarFacts day={day} />
    </>
  );
}
