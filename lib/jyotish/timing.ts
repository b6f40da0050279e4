import { ADULT_AGE } from '../geo/civil-date';
import { MILLISECONDS_PER_DAY } from '../astronomy/julian-day';
import type { BirthChart, Interval, ZodiacPosition } from './chart-types';
import { createDashaSeed, listAntardashas } from './dasha';
import { addYears, getDurationMs, intersectIntervals, doIntervalsOverlap } from './intervals';
import { getReferencePosition } from './positions';
import {
  listJupiterContacts,
  listSignifications,
  TIMING_TOPICS,
  type JupiterContact,
  type Signification,
  type TimingTopic,
} from './timing-significators';
import { listTransitSpans } from './transit-spans';
import type { Planet } from './zodiac';

export { TIMING_TOPICS, type TimingTopic } from './timing-significators';

export type TimingStrength = 'strong' | 'good' | 'moderate';

export type TimingReason =
  | ({ source: 'mahadasha' | 'antardasha' } & Signification)
  | ({ source: 'jupiter' } & JupiterContact);

export interface TimingWindow extends Interval {
  topic: TimingTopic;
  score: number;
  strength: TimingStrength;
  /** Null when the birth time is unknown; houses then count from the Moon. */
  dasha: { mahadashaLord: Planet; antardashaLord: Planet } | null;
  jupiterSignIndex: number;
  reasons: TimingReason[];
}

export interface TimingQuery {
  chart: BirthChart;
  topic: TimingTopic;
  startInstant: Date;
  endInstant: Date;
}

type DashaSpan = Interval & Pick<TimingWindow, 'dasha' | 'reasons'>;

export const EARLIEST_AGES: Record<TimingTopic, number> = {
  marriage: 21,
  career: 18,
  jobChange: 18,
};
const MIN_WINDOW_MS = 30 * MILLISECONDS_PER_DAY;
const MAHADASHA_WEIGHT = 0.5;
const STRONG_SCORE = 7;
const GOOD_SCORE = 5;

/** A child has no marriage timing. */
export function listTimingTopics(chart: BirthChart, now: Date): TimingTopic[] {
  const isAdult = now >= addYears(chart.instant, ADULT_AGE);
  return TIMING_TOPICS.filter((topic) => isAdult || topic !== 'marriage');
}

/** Returns the later of `now` and the earliest age at which `topic` has windows. */
export function getTimingStart(chart: BirthChart, topic: TimingTopic, now: Date): Date {
  const earliest = addYears(chart.instant, EARLIEST_AGES[topic]);
  return earliest > now ? earliest : now;
}

/** Returns the antardashas whose own lord or mahadasha lord signifies `topic`. */
function listDashaSpans(
  chart: BirthChart,
  ascendant: ZodiacPosition,
  topic: TimingTopic,
  range: Interval,
): DashaSpan[] {
  const significations = listSignifications(chart, ascendant, topic);
  const listReasons = (source: 'mahadasha' | 'antardasha', lord: Planet) =>
    significations
      .filter(({ planet }) => planet === lord)
      .map((signification) => ({ source, ...signification }));

  return listAntardashas(createDashaSeed(chart), range).flatMap(
    ({ start, end, lord, mahadashaLord }) => {
      const reasons = [
        ...listReasons('antardasha', lord),
        ...listReasons('mahadasha', mahadashaLord),
      ];
      if (reasons.length === 0) return [];
      return [{ start, end, dasha: { mahadashaLord, antardashaLord: lord }, reasons }];
    },
  );
}

function rateReasons(reasons: TimingReason[]): Pick<TimingWindow, 'score' | 'strength'> {
  const score = reasons.reduce(
    (total, { source, points }) => total + points * (source === 'mahadasha' ? MAHADASHA_WEIGHT : 1),
    0,
  );
  if (score >= STRONG_SCORE) return { score, strength: 'strong' };
  return { score, strength: score >= GOOD_SCORE ? 'good' : 'moderate' };
}

/**
 * Returns, best first, the spans in which the Vimshottari dasha and Jupiter's transit both bear
 * on `topic`. Dasha dates need the birth time, so without one only the transit counts.
 */
export function findTimingWindows({
  chart,
  topic,
  startInstant,
  endInstant,
}: TimingQuery): TimingWindow[] {
  const range = { start: getTimingStart(chart, topic, startInstant), end: endInstant };
  if (range.start >= range.end || !listTimingTopics(chart, startInstant).includes(topic)) return [];

  const firstSignIndex = getReferencePosition(chart).signIndex;
  const dashaSpans: DashaSpan[] = chart.ascendant
    ? listDashaSpans(chart, chart.ascendant, topic, range)
    : [{ ...range, dasha: null, reasons: [] }];

  return listTransitSpans('jupiter', range)
    .flatMap((transit) => {
      const jupiterSignIndex = transit.signIndex;
      const contacts = listJupiterContacts(chart, topic, { firstSignIndex, jupiterSignIndex });
      if (contacts.length === 0) return [];
      const transitReasons = contacts.map((contact) => ({
        source: 'jupiter' as const,
        ...contact,
      }));
      return dashaSpans
        .filter((span) => doIntervalsOverlap(span, transit))
        .map((span) => {
          const reasons = [...span.reasons, ...transitReasons];
          return {
            ...intersectIntervals(span, transit),
            ...rateReasons(reasons),
            topic,
            dasha: span.dasha,
            jupiterSignIndex,
            reasons,
          };
        });
    })
    .filter((window) => getDurationMs(window) >= MIN_WINDOW_MS)
    .sort(
      (first, second) =>
        second.score - first.score || first.start.getTime() - second.start.getTime(),
    );
}
