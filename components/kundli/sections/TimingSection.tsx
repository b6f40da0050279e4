import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { HeroCard } from '@/components/ui/HeroCard';
import { ListCard } from '@/components/ui/List';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { EmptyState } from '@/components/ui/States';
import { Caption, Text } from '@/components/ui/Text';
import { getItem } from '@/lib/collections';
import { createChartDates, type ChartDates } from '@/lib/i18n/descriptions/chart-dates';
import { describeTimingReasons, formatTimingBasis } from '@/lib/i18n/descriptions/timing';
import { useI18n } from '@/lib/i18n/use-i18n';
import type { Interval } from '@/lib/jyotish/chart-types';
import { addYears, containsInstant } from '@/lib/jyotish/intervals';
import {
  EARLIEST_AGES,
  findTimingWindows,
  getTimingStart,
  listTimingTopics,
  type TimingWindow,
} from '@/lib/jyotish/timing';
import type { SectionProps } from '../section-props';
import { ExpandableRow } from './shared/ExpandableRow';
import { HeroHeading } from './shared/HeroHeading';
import { Legend } from './shared/Legend';
import { MoonSignChoice } from './shared/MoonSignChoice';
import { NumberTile } from './shared/NumberTile';
import { PlanetNote } from './shared/PlanetNote';
import { TimelineAxis, TimelineTrack } from './shared/Timeline';

const HORIZON_YEARS = [5, 10, 20];
const DEFAULT_HORIZON_YEARS = 10;
const SHORT_LIST_LENGTH = 5;

const STRENGTHS = ['strong', 'good', 'moderate'] as const;
const STRENGTH_STYLES = {
  strong: { color: 'success', heightFraction: 1 },
  good: { color: 'primary', heightFraction: 0.7 },
  moderate: { color: 'mutedForeground', heightFraction: 0.4 },
} as const;

interface WindowsProps {
  /** Best first, and not empty. */
  windows: TimingWindow[];
  dates: ChartDates;
  now: Date;
}

function TimingHero({ windows, range, dates, now }: WindowsProps & { range: Interval }) {
  const { t } = useI18n();
  const nearest = windows.reduce((earliest, window) =>
    window.start < earliest.start ? window : earliest,
  );
  const detail = containsInstant(nearest, now)
    ? t('kundliSections.timing.openNow', {
        date: dates.formatInstant(nearest.end, 'longMonthYear'),
      })
    : t('kundliSections.timing.nearest', {
        date: dates.formatInstant(nearest.start, 'longMonthYear'),
      });
  const segments = windows.map((window, index) => ({
    ...window,
    ...STRENGTH_STYLES[window.strength],
    label: index < SHORT_LIST_LENGTH ? String(index + 1) : undefined,
  }));
  const midpoint = new Date((range.start.getTime() + range.end.getTime()) / 2);
  return (
    <HeroCard className="gap-4">
      <HeroHeading
        eyebrow={t('kundliSections.timing.strongest')}
        title={dates.formatRange(getItem(windows, 0), 'monthYear')}
        detail={detail}
      />
      <View
        accessible
        role="img"
        aria-label={t('kundliSections.timing.timeline', {
          range: dates.formatRange(range, 'year'),
        })}
        className="gap-1.5"
      >
        <TimelineTrack range={range} segments={segments} height={56} />
        <TimelineAxis
          range={range}
          startLabel={dates.formatInstant(range.start, 'year')}
          middleLabel={dates.formatInstant(midpoint, 'year')}
          endLabel={dates.formatInstant(range.end, 'year')}
        />
        <Legend
          items={STRENGTHS.map((strength) => ({
            label: t(`kundliSections.timing.strengths.${strength}`),
            color: STRENGTH_STYLES[strength].color,
          }))}
        />
      </View>
    </HeroCard>
  );
}

function WindowRow({
  window,
  rank,
  dates,
}: {
  window: TimingWindow;
  rank: number;
  dates: ChartDates;
}) {
  const formatter = useI18n();
  const header = (
    <>
      <NumberTile value={rank} />
      <View className="flex-1">
        <Text weight="semibold">{dates.formatRange(window, 'monthYear')}</Text>
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <Caption>{formatTimingBasis(formatter, window)}</Caption>
          <Badge
            label={formatter.t(`kundliSections.timing.strengths.${window.strength}`)}
            color={STRENGTH_STYLES[window.strength].color}
          />
        </View>
      </View>
    </>
  );
  return (
    <ExpandableRow header={header} isInitiallyOpen={rank === 1}>
      <View className="gap-2 pb-4 pl-1">
        {describeTimingReasons(formatter, window).map((reason) => (
          <PlanetNote key={reason.text} {...reason} />
        ))}
      </View>
    </ExpandableRow>
  );
}

function RankedWindows({ windows, dates }: Omit<WindowsProps, 'now'>) {
  const { t } = useI18n();
  const [showsAll, setShowsAll] = useState(false);
  const shownWindows = showsAll ? windows : windows.slice(0, SHORT_LIST_LENGTH);
  return (
    <>
      <SectionHeading title={t('kundliSections.timing.rankedTitle')} />
      <ListCard>
        {shownWindows.map((window, index) => (
          <WindowRow key={window.end.getTime()} window={window} rank={index + 1} dates={dates} />
        ))}
        {shownWindows.length < windows.length && (
          <Button
            variant="plain"
            label={t('kundliSections.shared.showAll', { count: windows.length })}
            onPress={() => setShowsAll(true)}
          />
        )}
      </ListCard>
    </>
  );
}

function TimingWindows({ chart, now }: SectionProps) {
  const formatter = useI18n();
  const { t } = formatter;
  const topics = listTimingTopics(chart, now);
  const [topic, setTopic] = useState(getItem(topics, 0));
  const [horizonYears, setHorizonYears] = useState(DEFAULT_HORIZON_YEARS);
  const dates = createChartDates(formatter, chart);
  const { range, windows } = useMemo(() => {
    const start = getTimingStart(chart, topic, now);
    const end = addYears(start, horizonYears);
    return {
      range: { start, end },
      windows: findTimingWindows({ chart, topic, startInstant: now, endInstant: end }),
    };
  }, [chart, topic, now, horizonYears]);

  return (
    <>
      <SegmentedControl
        label={t('kundliSections.timing.topic')}
        options={topics.map((value) => ({
          value,
          label: t(`kundliSections.timing.topics.${value}`),
        }))}
        value={topic}
        onChange={setTopic}
      />
      {windows.length > 0 ? (
        <TimingHero windows={windows} range={range} dates={dates} now={now} />
      ) : (
        <EmptyState
          icon="calendar-outline"
          title={t('kundliSections.timing.emptyTitle')}
          message={t('kundliSections.timing.emptyMessage')}
        />
      )}
      <SegmentedControl
        label={t('kundliSections.timing.horizon')}
        options={HORIZON_YEARS.map((value) => ({
          value,
          label: t('kundliSections.timing.years', { count: value }),
        }))}
        value={horizonYears}
        onChange={setHorizonYears}
      />
      {range.start > now && (
        <Caption className="px-1">
          {t('kundliSections.timing.startsLater', { age: EARLIEST_AGES[topic] })}
        </Caption>
      )}
      {!chart.ascendant && (
        <Caption className="px-1">{t('kundliSections.timing.unknownTime')}</Caption>
      )}
      {windows.length > 0 && (
        <RankedWindows key={`${topic}:${horizonYears}`} windows={windows} dates={dates} />
      )}
      <Caption className="px-1">{t(`kundliSections.timing.notes.${topic}`)}</Caption>
    </>
  );
}

export function TimingSection(props: SectionProps) {
  return <MoonSignChoice Content={TimingWindows} {...props} />;
}
