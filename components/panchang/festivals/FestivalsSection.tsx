import { useState } from 'react';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { EmptyState } from '@/components/ui/States';
import { Caption } from '@/components/ui/Text';
import { formatCityName } from '@/lib/i18n/city-labels';
import { useI18n } from '@/lib/i18n/use-i18n';
import { isAnnualFestival, type Festival } from '@/lib/panchang/festivals';
import { useHomeCity } from '@/lib/stores/home-city';
import { FestivalList } from './FestivalList';
import { FestivalSheet } from './FestivalSheet';
import { getMonthRange } from './month-layout';
import { MonthGrid } from './MonthGrid';
import { useFestivals } from './use-festivals';

const FILTERS = {
  all: () => true,
  annual: isAnnualFestival,
  recurring: (festival: Festival) => !isAnnualFestival(festival),
};
const FILTER_KEYS = ['all', 'annual', 'recurring'] as const;

interface FestivalsSectionProps {
  initialDate: string;
  today: string;
  onOpenDay: (date: string) => void;
}

export function FestivalsSection({ initialDate, today, onOpenDay }: FestivalsSectionProps) {
  const { t, language } = useI18n();
  const city = useHomeCity();
  const [dateInMonth, setDateInMonth] = useState(initialDate);
  const [filterKey, setFilterKey] = useState<keyof typeof FILTERS>('all');
  const [openFestivals, setOpenFestivals] = useState<Festival[] | null>(null);
  const { startDate, endDate } = getMonthRange(dateInMonth);
  const festivals = useFestivals(startDate, endDate);
  const listedFestivals = festivals.filter(FILTERS[filterKey]);

  function selectDate(date: string) {
    const dateFestivals = festivals.filter((festival) => festival.date === date);
    if (dateFestivals.length > 0) setOpenFestivals(dateFestivals);
    else onOpenDay(date);
  }

  return (
    <>
      <MonthGrid
        dateInMonth={dateInMonth}
        today={today}
        festivals={festivals}
        onChangeMonth={setDateInMonth}
        onSelectDate={selectDate}
      />
      <SegmentedControl
        label={t('festivals.filter.label')}
        options={FILTER_KEYS.map((value) => ({ value, label: t(`festivals.filter.${value}`) }))}
        value={filterKey}
        onChange={setFilterKey}
      />
      {listedFestivals.length > 0 ? (
        <FestivalList festivals={listedFestivals} today={today} onOpenDay={onOpenDay} />
      ) : (
        <EmptyState
          icon="calendar-outline"
          title={t('festivals.noFestivals.title')}
          message={t('festivals.noFestivals.message')}
          action={{ label: t('festivals.noFestivals.action'), onPress: () => setFilterKey('all') }}
        />
      )}
      <Caption className="text-center">
        {t('festivals.cityNote', { city: formatCityName(city, language) })}
      </Caption>
      {openFestivals && (
        <FestivalSheet
          festivals={openFestivals}
          onOpenDay={onOpenDay}
          onClose={() => setOpenFestivals(null)}
        />
      )}
    </>
  );
}
