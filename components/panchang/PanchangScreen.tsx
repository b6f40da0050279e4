import { router } from 'expo-router';
import { useDeferredValue, useEffect, useRef } from 'react';
import type { ScrollView } from 'react-native';
import { TabHeader } from '@/components/navigation/Headers';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Skeleton } from '@/components/ui/States';
import { toLocalDateTime } from '@/lib/geo/time-zone';
import { useNow } from '@/lib/hooks/use-now';
import { useI18n } from '@/lib/i18n/use-i18n';
import { isPanchangDate } from '@/lib/panchang/solar-day';
import { useHomeCity } from '@/lib/stores/home-city';
import { CityButton } from './CityButton';
import { DaySection } from './day/DaySection';
import { FestivalsSection } from './festivals/FestivalsSection';
import { MuhuratSection } from './muhurat/MuhuratSection';
import { useMuhuratForm } from './muhurat/use-muhurat-form';

const SECTION_KEYS = ['day', 'festivals', 'muhurat'] as const;

interface PanchangScreenProps {
  sectionKey?: string;
  /** Today is shown when this is absent or is not a date from 1900 to 2100. */
  requestedDate?: string;
}

export function PanchangScreen({ sectionKey, requestedDate = '' }: PanchangScreenProps) {
  const { t } = useI18n();
  const now = useNow();
  const today = toLocalDateTime(now, useHomeCity().tzName).date;
  const date = isPanchangDate(requestedDate) ? requestedDate : today;
  const section = SECTION_KEYS.find((key) => key === sectionKey) ?? 'day';
  // The header responds at once; the section is calculated in a background render.
  const shownSection = useDeferredValue<typeof section | null>(section, null);
  // Held here, so that the search survives a look at one of its days.
  const muhuratForm = useMuhuratForm(today);
  const scrollViewRef = useRef<ScrollView>(null);

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [shownSection]);

  // Today is stored as no date, so that the screen follows the calendar past midnight.
  function openDay(selectedDate: string) {
    router.setParams({ section: 'day', date: selectedDate === today ? undefined : selectedDate });
  }

  return (
    <Screen
      scrollViewRef={scrollViewRef}
      header={
        <>
          <TabHeader title={t('panchang.title')} subtitle={<CityButton />} />
          <SegmentedControl
            label={t('panchang.sections.label')}
            options={SECTION_KEYS.map((value) => ({
              value,
              label: t(`panchang.sections.${value}`),
            }))}
            value={section}
            onChange={(key) => router.setParams({ section: key })}
          />
        </>
      }
    >
      {shownSection === null && <Skeleton heights={[56, 280, 200]} />}
      {shownSection === 'day' && (
        <DaySection date={date} today={today} now={now} onOpenDay={openDay} />
      )}
      {shownSection === 'festivals' && (
        <FestivalsSection key={date} initialDate={date} today={today} onOpenDay={openDay} />
      )}
      {shownSection === 'muhurat' && (
        <MuhuratSection form={muhuratForm} today={today} now={now} onOpenDay={openDay} />
      )}
    </Screen>
  );
}
