import { useMemo } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { HeroCard } from '@/components/ui/HeroCard';
import { ListCard } from '@/components/ui/List';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Caption, Text } from '@/components/ui/Text';
import { getItem } from '@/lib/collections';
import { toInstant } from '@/lib/geo/time-zone';
import { createChartDates, type ChartDates } from '@/lib/i18n/descriptions/chart-dates';
import { describeYearEvent } from '@/lib/i18n/descriptions/year-events';
import type { Formatter } from '@/lib/i18n/formatter';
import { useI18n } from '@/lib/i18n/use-i18n';
import type { BirthChart, Interval } from '@/lib/jyotish/chart-types';
import { createDashaSeed, listAntardashas } from '@/lib/jyotish/dasha';
import { listTransitSpans } from '@/lib/jyotish/transit-spans';
import {
  isMajorEvent,
  listYearEvents,
  SLOW_PLANETS,
  type YearEvent,
} from '@/lib/jyotish/year-ahead';
import type { SectionProps } from '../section-props';
import { HeroHeading } from './shared/HeroHeading';
import { MoonSignChoice } from './shared/MoonSignChoice';
import { NumberTile } from './shared/NumberTile';
import { TimelineAxis, TimelineTrack, type TimelineSegment } from './shared/Timeline';

interface Lane {
  name: string;
  segments: TimelineSegment[];
}

/** Returns twelve whole calendar months from `firstMonth`, which is `YYYY-MM`. */
function createYearRange(firstMonth: string, tzName: string): Interval {
  const getMonthStart = (month: string) =>
    toInstant({ date: `${month}-01`, time: '00:00', tzName }).instant;
  const endMonth = `${Number(firstMonth.slice(0, 4)) + 1}${firstMonth.slice(4)}`;
  return { start: getMonthStart(firstMonth), end: getMonthStart(endMonth) };
}

function listLanes({ t, formatSign }: Formatter, chart: BirthChart, range: Interval): Lane[] {
  const transitLanes = SLOW_PLANETS.map((planet) => ({
    name: t(`zodiac.bodies.${planet}`),
    segments: listTransitSpans(planet, range).map((span, index) => ({
      ...span,
      color: planet,
      label: formatSign(span.signIndex),
      isDimmed: index % 2 === 1,
    })),
  }));
  if (!chart.ascendant) return transitLanes;
  const dashaSegments = listAntardashas(createDashaSeed(chart), range).map((period) => ({
    ...period,
    color: period.lord,
    label: [period.mahadashaLord, period.lord].map((lord) => t(`zodiac.bodies.${lord}`)).join('–'),
  }));
  return [
    { name: t('kundliSections.yearAhead.dashaLane'), segments: dashaSegments },
    ...transitLanes,
  ];
}

function YearHero({
  chart,
  range,
  dates,
}: {
  chart: BirthChart;
  range: Interval;
  dates: ChartDates;
}) {
  const formatter = useI18n();
  const { t, formatList } = formatter;
  const lanes = useMemo(() => listLanes(formatter, chart, range), [formatter, chart, range]);
  const lastInstant = new Date(range.end.getTime() - 1);
  const midpoint = new Date((range.start.getTime() + range.end.getTime()) / 2);
  return (
    <HeroCard className="pb-3">
      <HeroHeading
        eyebrow={t('kundliSections.yearAhead.title')}
        title={dates.formatRange({ start: range.start, end: lastInstant }, 'monthYear')}
      />
      {lanes.map(({ name, segments }) => (
        <View
          key={name}
          accessible
          role="img"
          aria-label={t('kundliSections.yearAhead.lane', {
            name,
            values: formatList(segments.map(({ label = '' }) => label)),
          })}
          className="flex-row items-center"
        >
          <Caption allowFontScaling={false} className="w-14">
            {name}
          </Caption>
          <View className="flex-1">
            <TimelineTrack range={range} segments={segments} height={26} />
          </View>
        </View>
      ))}
      <View className="pl-14">
        <TimelineAxis
          range={range}
          startLabel={dates.formatInstant(range.start, 'month')}
          middleLabel={dates.formatInstant(midpoint, 'month')}
          endLabel={dates.formatInstant(lastInstant, 'month')}
        />
      </View>
    </HeroCard>
  );
}

function EventRow({ event, dates }: { event: YearEvent; dates: ChartDates }) {
  const formatter = useI18n();
  const { title, detail } = describeYearEvent(formatter, event);
  return (
    <View accessible className="flex-row gap-3 py-3">
      <NumberTile value={Number(dates.toDate(event.instant).slice(8))} color={event.planet} />
      <View className="flex-1">
        <Text weight="semibold">{title}</Text>
        <Caption>{detail}</Caption>
        {isMajorEvent(event) && (
          <View className="flex-row pt-1.5">
            <Badge label={formatter.t('kundliSections.yearAhead.major')} color="accent" />
          </View>
        )}
      </View>
    </View>
  );
}

/** Splits events that are in order into one list for each calendar month. */
function groupByMonth(events: YearEvent[], dates: ChartDates): YearEvent[][] {
  const months = new Map<string, YearEvent[]>();
  for (const event of events) {
    const month = dates.toDate(event.instant).slice(0, 7);
    months.set(month, [...(months.get(month) ?? []), event]);
  }
  return [...months.values()];
}

function YearTimeline({ chart, now }: SectionProps) {
  const formatter = useI18n();
  const { t } = formatter;
  const dates = createChartDates(formatter, chart);
  const currentMonth = dates.toDate(now).slice(0, 7);
  const { range, events } = useMemo(() => {
    const range = createYearRange(currentMonth, chart.details.tzName);
    return { range, events: listYearEvents(chart, range) };
  }, [chart, currentMonth]);

  return (
    <>
      <YearHero chart={chart} range={range} dates={dates} />
      {!chart.ascendant && (
        <Caption className="px-1">{t('kundliSections.yearAhead.unknownTime')}</Caption>
      )}
      <SectionHeading title={t('kundliSections.yearAhead.monthByMonth')} term="transit" />
      {groupByMonth(events, dates).map((monthEvents) => {
        const month = dates.formatInstant(getItem(monthEvents, 0).instant, 'longMonthYear');
        return (
          <View key={month} className="gap-1.5">
            <Text role="heading" weight="semibold" color="primary" className="px-1">
              {month}
            </Text>
            <ListCard>
              {monthEvents.map((event) => (
                <EventRow
                  key={`${event.planet}:${event.instant.getTime()}`}
                  event={event}
                  dates={dates}
                />
              ))}
            </ListCard>
          </View>
        );
      })}
    </>
  );
}

export function YearAheadSection(props: SectionProps) {
  return <MoonSignChoice Content={YearTimeline} {...props} />;
}
