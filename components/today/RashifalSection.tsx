import { useMemo, useState } from 'react';
import { ChipTabs } from '@/components/ui/ChipTabs';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Caption } from '@/components/ui/Text';
import type { Person } from '@/lib/api/people';
import { createRange } from '@/lib/collections';
import { useI18n } from '@/lib/i18n/use-i18n';
import { computeBirthChart } from '@/lib/jyotish/birth-chart';
import { listPossibleCharts } from '@/lib/jyotish/sensitivity';
import { getPlanet, SIGNS } from '@/lib/jyotish/zodiac';
import { toBirthDetails } from '@/lib/people/person';
import { useHomeCity } from '@/lib/stores/home-city';
import { computeDayTransits, computeRashifal } from '@/lib/today/rashifal';
import { RashifalCard } from './RashifalCard';

/** Returns the chart's Moon sign, then the other one that an unknown birth time allows. */
function listMoonSignIndexes(person: Person): number[] {
  const chart = computeBirthChart(toBirthDetails(person));
  const charts = [chart, ...listPossibleCharts(chart)];
  return [...new Set(charts.map(({ planets }) => getPlanet(planets, 'moon').signIndex))];
}

export function RashifalSection({ person, today }: { person?: Person; today: string }) {
  const { t, formatList, formatSign } = useI18n();
  const { tzName } = useHomeCity();
  const dayTransits = useMemo(() => computeDayTransits(today, tzName), [today, tzName]);
  const ownSignIndexes = useMemo(() => (person ? listMoonSignIndexes(person) : []), [person]);
  const [selectedSignIndex, setSelectedSignIndex] = useState<number>();
  const signIndex = selectedSignIndex ?? ownSignIndexes[0] ?? 0;
  const signIndexes = [...new Set([...ownSignIndexes, ...createRange(SIGNS.length)])];
  const isSignCertain = ownSignIndexes.length === 1;

  function formatSignLabel(index: number): string {
    const sign = formatSign(index);
    const isOwnSign = isSignCertain && ownSignIndexes.includes(index);
    return isOwnSign ? t('today.rashifal.ownSign', { sign }) : sign;
  }

  return (
    <>
      <SectionHeading title={t('today.rashifal.title')} term="rashifal" />
      {ownSignIndexes.length > 1 && (
        <Caption>
          {t('today.rashifal.uncertainSign', { signs: formatList(ownSignIndexes.map(formatSign)) })}
        </Caption>
      )}
      <ChipTabs
        label={t('today.rashifal.signs')}
        options={signIndexes.map((value) => ({ value, label: formatSignLabel(value) }))}
        value={signIndex}
        onChange={setSelectedSignIndex}
      />
      <RashifalCard rashifal={computeRashifal(dayTransits, signIndex)} />
    </>
  );
}
