import { FactRow } from '@/components/ui/Facts';
import { ListCard } from '@/components/ui/List';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { getItem } from '@/lib/collections';
import { formatLunarMonth, formatPaksha, formatWeekday } from '@/lib/i18n/panchang-labels';
import { useI18n } from '@/lib/i18n/use-i18n';
import type { PanchangDay } from '@/lib/panchang/day';
import { setMonthSystem, useMonthSystem } from '@/lib/stores/month-system';

const MONTH_SYSTEMS = ['purnimanta', 'amanta'] as const;

export function CalendarFacts({ day }: { day: PanchangDay }) {
  const { t, formatSign } = useI18n();
  const monthSystem = useMonthSystem();
  const month = day.months[monthSystem];
  return (
    <>
      <SectionHeading title={t('panchang.calendar.title')} />
      <SegmentedControl
        label={t('panchang.calendar.monthSystem')}
        options={MONTH_SYSTEMS.map((value) => ({ value, label: t(`panchang.calendar.${value}`) }))}
        value={monthSystem}
        onChange={setMonthSystem}
      />
      <ListCard>
        <FactRow
          label={t('panchang.calendar.month')}
          value={formatLunarMonth(t, month)}
          term={month.isAdhika ? 'adhika' : monthSystem}
        />
        <FactRow
          label={t('panchang.calendar.paksha')}
          value={formatPaksha(t, getItem(day.tithis, 0).index)}
          term="paksha"
        />
        <FactRow
          label={t('panchang.limbs.weekday')}
          value={formatWeekday(t, day.weekdayIndex)}
          term="vara"
        />
        <FactRow label={t('panchang.sunSign')} value={formatSign(day.sunSignIndex)} term="rashi" />
        <FactRow
          label={t('panchang.calendar.vikramSamvat')}
          value={String(day.vikramSamvat)}
          term="vikramSamvat"
        />
        <FactRow label={t('panchang.calendar.shakaSamvat')} value={String(day.shakaSamvat)} />
      </ListCard>
    </>
  );
}
