import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { StackedFact } from '@/components/ui/Facts';
import { HeroCard } from '@/components/ui/HeroCard';
import { ListCard } from '@/components/ui/List';
import { Meter } from '@/components/ui/Meter';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Term } from '@/components/ui/Term';
import { Caption, Text } from '@/components/ui/Text';
import { getItem } from '@/lib/collections';
import { createChartDates, type ChartDates } from '@/lib/i18n/descriptions/chart-dates';
import {
  describeDashaMethod,
  formatDashaBalance,
  formatDashaName,
} from '@/lib/i18n/descriptions/dashas';
import { useI18n } from '@/lib/i18n/use-i18n';
import {
  computeDashaBalance,
  computeMahadashas,
  createDashaSeed,
  DASHA_SYSTEMS,
  findRunningDashas,
  type DashaPeriod,
  type DashaSystem,
} from '@/lib/jyotish/dasha';
import { containsInstant, getElapsedFraction } from '@/lib/jyotish/intervals';
import { computeDashaUncertaintyYears } from '@/lib/jyotish/sensitivity';
import type { SectionProps } from '../section-props';
import { DashaRow } from './DashaTree';
import { HeroHeading } from './shared/HeroHeading';
import { TermTitle } from './shared/TermTitle';
import { TimelineAxis, TimelineTrack } from './shared/Timeline';

interface DashaHeroProps {
  mahadashas: DashaPeriod[];
  runningPeriods: DashaPeriod[];
  dates: ChartDates;
  now: Date;
  isTimeKnown: boolean;
}

function DashaHero({ mahadashas, runningPeriods, dates, now, isTimeKnown }: DashaHeroProps) {
  const { t } = useI18n();
  const range = {
    start: getItem(mahadashas, 0).start,
    end: getItem(mahadashas, mahadashas.length - 1).end,
  };
  const next = mahadashas.find(({ start }) => start > getItem(runningPeriods, 0).start);
  const detail =
    next &&
    t(`kundliSections.dashas.${isTimeKnown ? 'nextMahadasha' : 'nextMahadashaAround'}`, {
      planet: t(`zodiac.bodies.${next.lord}`),
      date: dates.formatInstant(next.start, isTimeKnown ? 'longMonthYear' : 'year'),
    });
  const segments = mahadashas.map((period) => ({
    ...period,
    color: period.lord,
    label: t(`zodiac.abbreviations.${period.lord}`),
    isDimmed: !containsInstant(period, now),
  }));
  return (
    <HeroCard className="gap-4">
      <HeroHeading
        eyebrow={t(`kundliSections.dashas.${isTimeKnown ? 'running' : 'probablyRunning'}`)}
        title={runningPeriods.map(({ lord }) => t(`zodiac.bodies.${lord}`)).join(' › ')}
        detail={detail}
      />
      <View
        accessible
        role="img"
        aria-label={t('kundliSections.dashas.timeline', {
          range: dates.formatRange(range, 'year'),
        })}
        className="gap-2"
      >
        <TimelineTrack range={range} segments={segments} now={now} />
        <TimelineAxis
          range={range}
          now={now}
          startLabel={dates.formatInstant(range.start, 'year')}
          endLabel={dates.formatInstant(range.end, 'year')}
        />
      </View>
    </HeroCard>
  );
}

function RunningPeriodCard({
  period,
  dates,
  now,
}: {
  period: DashaPeriod;
  dates: ChartDates;
  now: Date;
}) {
  const formatter = useI18n();
  const { lord, level } = period;
  return (
    <Card>
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <TermTitle term={level} title={formatDashaName(formatter, lord, level)} />
        <Caption>{dates.formatRange(period, level === 'mahadasha' ? 'year' : 'monthYear')}</Caption>
      </View>
      <Meter fraction={getElapsedFraction(period, now)} color={lord} />
      <Text>
        {formatter.t(
          `interpretations.dashaLords.${lord}.${level === 'mahadasha' ? 'mahadasha' : 'antardasha'}`,
        )}
      </Text>
    </Card>
  );
}

export function DashasSection({ chart, now }: SectionProps) {
  const formatter = useI18n();
  const { t } = formatter;
  const [system, setSystem] = useState<DashaSystem>('vimshottari');
  const isTimeKnown = chart.ascendant !== null;
  const dates = createChartDates(formatter, chart);
  const { seed, mahadashas, runningPeriods } = useMemo(() => {
    const seed = createDashaSeed(chart, system);
    // A birth entered for later today, or at an unknown time, can lie after `now`.
    const instant = now > chart.instant ? now : chart.instant;
    return {
      seed,
      mahadashas: computeMahadashas(seed, instant),
      runningPeriods: findRunningDashas(seed, instant).slice(0, isTimeKnown ? 3 : 1),
    };
  }, [chart, system, now, isTimeKnown]);

  return (
    <>
      <SegmentedControl
        label={t('kundliSections.dashas.system')}
        options={DASHA_SYSTEMS.map((value) => ({ value, label: t(`glossary.${value}.name`) }))}
        value={system}
        onChange={setSystem}
      />
      <DashaHero
        mahadashas={mahadashas}
        runningPeriods={runningPeriods}
        dates={dates}
        now={now}
        isTimeKnown={isTimeKnown}
      />
      {!isTimeKnown && (
        <Caption className="px-1">
          {t('kundliSections.dashas.unknownTime', {
            count: Math.ceil(computeDashaUncertaintyYears(chart, system)),
          })}
        </Caption>
      )}
      <RunningPeriodCard
        period={runningPeriods[1] ?? getItem(runningPeriods, 0)}
        dates={dates}
        now={now}
      />
      <ListCard key={system}>
        {mahadashas.map((period) => (
          <DashaRow
            key={period.start.getTime()}
            period={period}
            dates={dates}
            now={now}
            hasSubPeriods={isTimeKnown}
          />
        ))}
      </ListCard>
      {isTimeKnown && (
        <ListCard>
          <StackedFact
            label={t('kundliSections.dashas.balance')}
            value={formatDashaBalance(formatter, computeDashaBalance(seed))}
            term="dasha"
          />
        </ListCard>
      )}
      <View className="gap-1 px-1">
        <Term term={system} />
        <Caption>{describeDashaMethod(formatter)}</Caption>
      </View>
    </>
  );
}
