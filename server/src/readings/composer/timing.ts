import { DAY_MS } from '../../time.js';
import { containsDate, findDasha, doRangesOverlap, type DateRange } from '../chart-lookup.js';
import type { ChartSnapshot, TimingWindow, Transit } from '../snapshot-schemas.js';
import type { CitedParagraph, LocalizedText, Source } from '../source-schemas.js';
import {
  citeDasha,
  citeHouseTransit,
  citeLordship,
  citePlacement,
  citeTimingWindow,
  createParagraph,
} from '../sources.js';
import { fillText, joinList, joinSentences } from '../text/localized-text.js';
import { getSignName, PLANET_NAMES } from '../text/names.js';
import { TIMING_FRAMES, TIMING_TOPIC_NAMES } from '../text/timing.js';
import { TimingTopicSchema, type House } from '../vocabulary.js';
import type { ComposerContext } from './context.js';
import { createFocus, type Focus } from './house-factors.js';
import { findAgeNote } from './life-subject.js';
import { getYearRange } from './periods.js';
import { getMonthValues } from './phrases.js';
import type { LifeSubject } from './subjects.js';

/** A "when" question is about the next few years, so a window in them outranks a later one. */
const NEAR_YEAR_COUNT = 4;
const MAX_WINDOW_COUNT = 3;
/** The houses that Jupiter aspects, counting its own as the first. */
const JUPITER_ASPECTS = [5, 7, 9];
const MIN_ASPECT_DAY_COUNT = 90;

type RatedWindow = Pick<TimingWindow, 'startDate' | 'endDate' | 'strength'>;

export interface Timing {
  /** In date order. The first paragraph is about the best of them. */
  windows: RatedWindow[];
  paragraphs: CitedParagraph[];
}

interface ExplainedWindow extends RatedWindow {
  reason: LocalizedText;
  sources: Source[];
}

function explainTimingWindow(snapshot: ChartSnapshot, window: TimingWindow): ExplainedWindow {
  const { startDate, endDate, strength, antardashaLord, jupiterSignIndex } = window;
  const dasha = findDasha(snapshot, 'antardasha', startDate);
  const sign = getSignName(jupiterSignIndex);
  return {
    startDate,
    endDate,
    strength,
    reason: antardashaLord
      ? fillText(TIMING_FRAMES.dashaAndJupiter, { planet: PLANET_NAMES[antardashaLord], sign })
      : fillText(TIMING_FRAMES.jupiterOnly, { sign }),
    sources: [citeTimingWindow(window), ...(dasha ? [citeDasha(dasha)] : [])],
  };
}

function isLastingJupiterAspect(transit: Transit, house: House): boolean {
  const dayCount = (Date.parse(transit.endDate) - Date.parse(transit.startDate)) / DAY_MS;
  return (
    transit.planet === 'jupiter' &&
    JUPITER_ASPECTS.includes(((house - transit.house + 12) % 12) + 1) &&
    dayCount >= MIN_ASPECT_DAY_COUNT
  );
}

/** For a subject without timing windows: the periods of its planets, then Jupiter's transits. */
function listActivations({
  snapshot,
  house,
  housePhrase,
  lord,
  occupants,
}: Focus): ExplainedWindow[] {
  const dashaWindows = snapshot.dashas
    .filter((dasha) => dasha.level === 'antardasha' && [lord, ...occupants].includes(dasha.lord))
    .map((dasha) => {
      const isLord = dasha.lord === lord;
      const frame = isLord ? TIMING_FRAMES.lordDasha : TIMING_FRAMES.occupantDasha;
      return {
        ...dasha,
        strength: isLord ? ('good' as const) : ('moderate' as const),
        reason: fillText(frame, { planet: PLANET_NAMES[dasha.lord], house: housePhrase }),
        sources: [
          citeDasha(dasha),
          isLord ? citeLordship(snapshot, house) : citePlacement(snapshot, dasha.lord),
        ],
      };
    });
  const transitWindows = snapshot.transits
    .filter((transit) => transit.planet === 'jupiter' && transit.house === house)
    .map((transit) => ({
      ...transit,
      strength: 'moderate' as const,
      reason: fillText(TIMING_FRAMES.jupiterTransit, { house: housePhrase }),
      sources: [citeHouseTransit(snapshot, transit)],
    }));
  const aspectWindows = snapshot.transits
    .filter((transit) => isLastingJupiterAspect(transit, house))
    .map((transit) => ({
      ...transit,
      strength: 'moderate' as const,
      reason: fillText(TIMING_FRAMES.jupiterAspect, {
        house: housePhrase,
        sign: getSignName(transit.signIndex),
      }),
      sources: [citeHouseTransit(snapshot, transit)],
    }));
  return [...dashaWindows, ...transitWindows, ...aspectWindows];
}

/** Best first, with the near ones ahead of the far ones. */
function listWindows(focus: Focus): ExplainedWindow[] {
  const { snapshot, rule } = focus;
  const windows = rule.timingTopic
    ? snapshot.timingWindows
        .filter(({ topic }) => topic === rule.timingTopic)
        .map((window) => explainTimingWindow(snapshot, window))
    : listActivations(focus);
  const nearEndDate = `${Number(snapshot.date.slice(0, 4)) + NEAR_YEAR_COUNT}${snapshot.date.slice(4)}`;
  return [
    ...windows.filter(({ startDate }) => startDate < nearEndDate),
    ...windows.filter(({ startDate }) => startDate >= nearEndDate),
  ];
}

function writeWindow(
  frame: LocalizedText,
  topic: LocalizedText,
  window: ExplainedWindow,
): CitedParagraph {
  const { start, end } = getMonthValues(window);
  return createParagraph(
    joinSentences(fillText(frame, { topic, start, end }), window.reason),
    window.sources,
  );
}

function writeWindows(
  best: ExplainedWindow,
  others: ExplainedWindow[],
  leadFrame: LocalizedText,
  topic: LocalizedText,
): Timing {
  const windows = [best, ...others.slice(0, MAX_WINDOW_COUNT - 1)].sort((first, second) =>
    first.startDate.localeCompare(second.startDate),
  );
  const otherParagraphs = windows.flatMap((window, index) => {
    const frame = index === 0 ? TIMING_FRAMES.earlier : TIMING_FRAMES.later;
    return window === best ? [] : [writeWindow(frame, topic, window)];
  });
  return {
    windows: windows.map(({ startDate, endDate, strength }) => ({ startDate, endDate, strength })),
    paragraphs: [writeWindow(leadFrame, topic, best), ...otherParagraphs],
  };
}

/** Describes the best window of each topic in `range`. Topics with the same dates share a paragraph. */
export function describeBestWindows(snapshot: ChartSnapshot, range: DateRange): CitedParagraph[] {
  const windows = TimingTopicSchema.options.flatMap(
    (topic) =>
      snapshot.timingWindows.find(
        (window) => window.topic === topic && doRangesOverlap(window, range),
      ) ?? [],
  );
  windows.sort((first, second) => first.startDate.localeCompare(second.startDate));
  return windows.flatMap((window) => {
    const sameWindows = windows.filter(({ startDate }) => startDate === window.startDate);
    if (sameWindows[0] !== window) return [];
    const topics = joinList(sameWindows.map(({ topic }) => TIMING_TOPIC_NAMES[topic]));
    return [writeWindow(TIMING_FRAMES.inYear, topics, explainTimingWindow(snapshot, window))];
  });
}

/** Answers "when" with dated windows; with `year`, those of that calendar year if it has any. */
export function composeTiming(
  subject: LifeSubject,
  context: ComposerContext,
  year?: number,
): Timing {
  const ageNote = findAgeNote(subject, context);
  if (ageNote) return { windows: [], paragraphs: [ageNote] };

  const { snapshot } = context;
  const focus = createFocus(subject, snapshot);
  const { timingTopic, text } = focus.rule;
  const topic = timingTopic ? TIMING_TOPIC_NAMES[timingTopic] : text.topic;
  const windows = listWindows(focus);

  const [bestOfYear, ...othersOfYear] =
    year === undefined
      ? []
      : windows.filter((window) => doRangesOverlap(window, getYearRange(snapshot, year)));
  if (bestOfYear) return writeWindows(bestOfYear, othersOfYear, TIMING_FRAMES.inYear, topic);

  const [best, ...others] = windows;
  if (!best) {
    const note = fillText(TIMING_FRAMES.noWindow, { topic });
    return {
      windows: [],
      paragraphs: [createParagraph(note, [citeLordship(snapshot, focus.house)])],
    };
  }
  const leadFrame = joinSentences(
    year !== undefined && fillText(TIMING_FRAMES.noneInYear, { year, topic }),
    containsDate(best, snapshot.date) ? TIMING_FRAMES.bestRunning : TIMING_FRAMES.best,
  );
  return writeWindows(best, others, leadFrame, topic);
}
