import { FactColumns, type Fact } from '@/components/ui/Facts';
import { Caption } from '@/components/ui/Text';
import { describeMoon, describeMoonChanges } from '@/lib/i18n/descriptions/birth-chart';
import { useI18n } from '@/lib/i18n/use-i18n';
import type { BirthChart } from '@/lib/jyotish/chart-types';

export function ChartSummary({ chart }: { chart: BirthChart }) {
  const formatter = useI18n();
  const { t, formatSign } = formatter;
  const moon = describeMoon(formatter, chart);
  const facts: Fact[] = [
    { term: 'rashi', label: t('kundli.summary.moonSign'), value: moon.sign },
    { term: 'nakshatra', label: t('kundli.summary.nakshatra'), value: moon.nakshatra },
  ];
  if (chart.ascendant)
    facts.unshift({
      term: 'lagna',
      label: t('kundli.summary.lagna'),
      value: formatSign(chart.ascendant.signIndex),
    });
  const moonChanges = chart.ascendant ? [] : describeMoonChanges(formatter, chart);
  return (
    <>
      <FactColumns facts={facts} />
      {moonChanges.length > 0 && <Caption className="px-1">{moonChanges.join(' ')}</Caption>}
    </>
  );
}
