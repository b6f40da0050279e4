import { useMemo } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { HeroCard } from '@/components/ui/HeroCard';
import { Divider, ListCard } from '@/components/ui/List';
import { Meter } from '@/components/ui/Meter';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Term } from '@/components/ui/Term';
import { Caption, Text } from '@/components/ui/Text';
import { getAgeInYears } from '@/lib/geo/civil-date';
import { createChartDates } from '@/lib/i18n/descriptions/chart-dates';
import { describeSadeSatiPeriod, describeSadeSatiStatus } from '@/lib/i18n/descriptions/sade-sati';
import { useI18n } from '@/lib/i18n/use-i18n';
import type { BirthChart } from '@/lib/jyotish/chart-types';
import { containsInstant, getElapsedFraction } from '@/lib/jyotish/intervals';
import {
  computeSadeSatiTimeline,
  type SadeSatiPeriod,
  type SaturnCycle,
} from '@/lib/jyotish/sade-sati';
import { getPlanet } from '@/lib/jyotish/zodiac';
import type { SectionProps } from '../section-props';
import { ExpandableRow } from './shared/ExpandableRow';
import { HeroHeading } from './shared/HeroHeading';
import { ColorDot, Legend } from './shared/Legend';
import { MoonSignChoice } from './shared/MoonSignChoice';
import { RemedyNote } from './shared/RemedyNote';
import { TimelineAxis, TimelineTrack } from './shared/Timeline';

const CYCLE_KINDS = ['sadeSati', 'dhaiya'] as const;
const CYCLE_STYLES = {
  sadeSati: { color: 'saturn', heightFraction: 1 },
  dhaiya: { color: 'accent', heightFraction: 0.5 },
} as const;

interface DatedProps {
  chart: BirthChart;
  now: Date;
}

function PeriodRow({ period, chart, now }: DatedProps & { period: SadeSatiPeriod }) {
  const formatter = useI18n();
  const { phase, sign, dates, reentry } = describeSadeSatiPeriod(formatter, chart, period);
  return (
    <>
      <Divider />
      <View accessible className="gap-0.5 py-2.5 pl-[22px]">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text weight="medium">{phase}</Text>
          {containsInstant(period, now) && (
            <Badge label={formatter.t('common.now')} color="accent" />
          )}
          {reentry !== null && <Badge label={reentry} color="saturn" />}
        </View>
        <View className="flex-row flex-wrap justify-between gap-x-2">
          <Caption>{dates}</Caption>
          <Caption>{sign}</Caption>
        </View>
      </View>
    </>
  );
}

function CycleRow({
  cycle,
  chart,
  now,
  isInitiallyOpen,
}: DatedProps & { cycle: SaturnCycle; isInitiallyOpen: boolean }) {
  const formatter = useI18n();
  const { t } = formatter;
  const dates = createChartDates(formatter, chart);
  const getAge = (instant: Date) => getAgeInYears(chart.details.birthDate, dates.toDate(instant));
  const ageRange = t('kundliSections.shared.range', {
    start: getAge(cycle.start),
    end: getAge(cycle.end),
  });
  const header = (
    <>
      <ColorDot color={CYCLE_STYLES[cycle.kind].color} />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text weight="semibold">{t(`glossary.${cycle.kind}.name`)}</Text>
          <Caption>{t('kundliSections.sadeSati.ages', { range: ageRange })}</Caption>
        </View>
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Caption>{dates.formatRange(cycle, 'monthYear')}</Caption>{' '}
          {containsInstant(cycle, now) && <Badge label={t('common.now')} color="accent" />}
        </View>
      </View>
    </>
  );
  return (
    <ExpandableRow header={header} isInitiallyOpen={isInitiallyOpen}>
      {cycle.periods.map((period) => (
        <PeriodRow key={period.start.getTime()} period={period} chart={chart} now={now} />
      ))}
    </ExpandableRow>
  );
}

function CurrentPhaseCard({ period, chart, now }: DatedProps & { period: SadeSatiPeriod }) {
  const formatter = useI18n();
  const { t } = formatter;
  const { phase, dates } = describeSadeSatiPeriod(formatter, chart, period);
  return (
    <Card>
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Text weight="semibold">{phase}</Text>
        <Caption>{dates}</Caption>
      </View>
      <Meter fraction={getElapsedFraction(period, now)} color="saturn" />
      <Text>{t(`interpretations.sadeSatiPhases.${period.phase}.meaning`)}</Text>
      <RemedyNote text={t('interpretations.planetRemedies.saturn')} />
    </Card>
  );
}

function SadeSatiCycles({ chart, now }: SectionProps) {
  const formatter = useI18n();
  const { t, formatSign } = formatter;
  const moonSignIndex = getPlanet(chart.planets, 'moon').signIndex;
  const timeline = useMemo(
    () => computeSadeSatiTimeline({ moonSignIndex, birthInstant: chart.instant, now }),
    [moonSignIndex, chart.instant, now],
  );
  const dates = createChartDates(formatter, chart);
  const openCycle = timeline.currentCycle ?? timeline.nextSadeSati;
  return (
    <>
      <HeroCard className="gap-4">
        <HeroHeading
          eyebrow={t('kundliSections.sadeSati.today', { sign: formatSign(moonSignIndex) })}
          {...describeSadeSatiStatus(formatter, chart, timeline, now)}
        />
        <View
          accessible
          role="img"
          aria-label={t('kundliSections.sadeSati.timeline', {
            range: dates.formatRange(timeline, 'year'),
          })}
          className="gap-2"
        >
          <TimelineTrack
            range={timeline}
            now={now}
            segments={timeline.cycles.map((cycle) => ({ ...cycle, ...CYCLE_STYLES[cycle.kind] }))}
          />
          <TimelineAxis
            range={timeline}
            now={now}
            startLabel={dates.formatInstant(timeline.start, 'year')}
            endLabel={dates.formatInstant(timeline.end, 'year')}
          />
          <Legend
            items={CYCLE_KINDS.map((kind) => ({
              label: t(`glossary.${kind}.name`),
              color: CYCLE_STYLES[kind].color,
            }))}
          />
        </View>
      </HeroCard>
      {timeline.currentPeriod && (
        <CurrentPhaseCard period={timeline.currentPeriod} chart={chart} now={now} />
      )}
      <SectionHeading title={t('kundliSections.sadeSati.allTitle')} term="sadeSati" />
      <ListCard>
        {timeline.cycles.map((cycle) => (
          <CycleRow
            key={cycle.start.getTime()}
            cycle={cycle}
            chart={chart}
            now={now}
            isInitiallyOpen={cycle === openCycle}
          />
        ))}
      </ListCard>
      <View className="gap-1 px-1">
        <Term term="dhaiya" />
        <Caption>{t('kundliSections.sadeSati.note')}</Caption>
      </View>
    </>
  );
}

export function SadeSatiSection(props: SectionProps) {
  return <MoonSignChoice Content={SadeSatiCycles} {...props} />;
}
