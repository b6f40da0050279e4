import { addDays, countDays, intersectRanges, doRangesOverlap } from '../chart-lookup.js';
import { citeManglik } from '../composer/doshas.js';
import { getMonthValues } from '../composer/phrases.js';
import type { MatchSnapshot } from '../snapshot-schemas.js';
import type { CitedParagraph, LocalizedText, Source } from '../source-schemas.js';
import { assignChart, citePlacement, citeTimingWindow, createParagraph } from '../sources.js';
import { BAND_TEXTS, COUPLE_FRAMES, MANGLIK_COMPARISON_TEXTS } from '../text/compatibility.js';
import { KOOTA_TEXTS } from '../text/kootas.js';
import { fillText, joinList, joinSentences } from '../text/localized-text.js';
import {
  comparePlanet,
  describeExpectations,
  describeMoneyHabits,
  describeMoonOverlay,
  describePortrait,
  describePresent,
  type Couple,
  type Partner,
} from './couple.js';
import { createBody, createSection, type Draft } from './draft.js';

type KootaScore = MatchSnapshot['kootas'][number];

const HIGH_SCORE_FRACTION = 0.75;
const LOW_SCORE_FRACTION = 0.25;
const MAX_HIGHLIGHT_COUNT = 2;
const MIN_SHARED_DAY_COUNT = 45;
/** A window further off would read as advice to wait. */
const MAX_WAIT_DAY_COUNT = 4 * 365;

function getLevel({ score, max }: KootaScore) {
  if (score >= max * HIGH_SCORE_FRACTION) return 'high';
  return score <= max * LOW_SCORE_FRACTION ? 'low' : 'middle';
}

function citeKoota({ name, score, max }: KootaScore): Source {
  return { type: 'koota', koota: name, score, max };
}

function describeTotal(
  [bride, groom]: Couple,
  { total, totalRange, band }: MatchSnapshot,
): CitedParagraph {
  const frame =
    totalRange.lowest === totalRange.highest ? COUPLE_FRAMES.total : COUPLE_FRAMES.totalRange;
  const fact = fillText(frame, { bride: bride.name, groom: groom.name, total, ...totalRange });
  return createParagraph(joinSentences(fact, band && BAND_TEXTS[band]), [
    { type: 'gunaMilan', total },
  ]);
}

/** `kootas` is sorted with the weightiest first. */
function describeHighlights(kootas: KootaScore[]): CitedParagraph[] {
  const select = (level: 'high' | 'low') =>
    kootas.filter((koota) => getLevel(koota) === level).slice(0, MAX_HIGHLIGHT_COUNT);
  const describe = (frame: LocalizedText, selected: KootaScore[]) =>
    selected.length > 0 &&
    fillText(frame, { themes: joinList(selected.map(({ name }) => KOOTA_TEXTS[name].theme)) });
  const highs = select('high');
  const lows = select('low');
  if (highs.length + lows.length === 0) return [];
  const text = joinSentences(
    describe(COUPLE_FRAMES.strengths, highs),
    describe(COUPLE_FRAMES.efforts, lows),
  );
  return [createParagraph(text, [...highs, ...lows].map(citeKoota))];
}

function describeKoota(koota: KootaScore): CitedParagraph {
  const { name, score, max, range, isCancelled } = koota;
  const texts = KOOTA_TEXTS[name];
  const text = joinSentences(
    fillText(COUPLE_FRAMES.koota, { koota: texts.name, score, max }),
    texts[getLevel(koota)],
    isCancelled && COUPLE_FRAMES.cancelledKoota,
    range.lowest !== range.highest && COUPLE_FRAMES.uncertainKoota,
  );
  return createParagraph(text, [citeKoota(koota)]);
}

function describeManglik(
  couple: Couple,
  { manglikComparison: comparison }: MatchSnapshot,
): CitedParagraph {
  if (comparison === null) {
    const sources = couple.flatMap(({ side, snapshot }) =>
      assignChart(side, [citePlacement(snapshot, 'mars')]),
    );
    return createParagraph(MANGLIK_COMPARISON_TEXTS.unknown, sources);
  }
  const sources = couple.flatMap(({ side, snapshot }) =>
    assignChart(side, [citeManglik(snapshot)]),
  );
  if (comparison === 'neither' || comparison === 'both') {
    return createParagraph(MANGLIK_COMPARISON_TEXTS[comparison], sources);
  }
  const { name, snapshot } = comparison === 'bride' ? couple[0] : couple[1];
  const text = joinSentences(
    fillText(MANGLIK_COMPARISON_TEXTS.one, { name }),
    snapshot.manglik.cancellations.length > 0 && MANGLIK_COMPARISON_TEXTS.cancelled,
  );
  return createParagraph(text, sources);
}

/** Names the earliest stretch in which both charts have a marriage window. */
function describeSharedWindow([bride, groom]: Couple): CitedParagraph[] {
  const listWindows = ({ snapshot }: Partner) =>
    snapshot.timingWindows.filter(({ topic }) => topic === 'marriage');
  return listWindows(bride)
    .flatMap((brideWindow) =>
      listWindows(groom)
        .filter((groomWindow) => doRangesOverlap(brideWindow, groomWindow))
        .map((groomWindow) => ({
          brideWindow,
          groomWindow,
          ...intersectRanges(brideWindow, groomWindow),
        })),
    )
    .filter((shared) => countDays(shared) >= MIN_SHARED_DAY_COUNT)
    .filter(({ startDate }) => startDate <= addDays(bride.snapshot.date, MAX_WAIT_DAY_COUNT))
    .sort((first, second) => first.startDate.localeCompare(second.startDate))
    .slice(0, 1)
    .map((shared) =>
      createParagraph(fillText(COUPLE_FRAMES.sharedWindow, getMonthValues(shared)), [
        ...assignChart('bride', [citeTimingWindow(shared.brideWindow)]),
        ...assignChart('groom', [citeTimingWindow(shared.groomWindow)]),
      ]),
    );
}

export function composeCompatibilityReport(couple: Couple, match: MatchSnapshot): Draft {
  const [bride, groom] = couple;
  const kootas = match.kootas.toSorted((first, second) => second.max - first.max);
  const conflict = comparePlanet('conflict', 'mars', couple);
  return {
    headline: fillText(COUPLE_FRAMES.headline, { bride: bride.name, groom: groom.name }),
    periodEnd: null,
    body: createBody([
      createSection('overview', [describeTotal(couple, match), ...describeHighlights(kootas)]),
      createSection('portraits', couple.map(describePortrait)),
      comparePlanet('emotions', 'moon', couple),
      comparePlanet('communication', 'mercury', couple),
      comparePlanet('affection', 'venus', couple),
      { ...conflict, paragraphs: [...conflict.paragraphs, describeManglik(couple, match)] },
      createSection('expectations', [
        ...describeExpectations(couple),
        ...describeMoonOverlay(bride, groom),

        ...describeMoonOverlay(groom, bride),
      ]),
      createSection('money', describeMoneyHabits(couple)),
      createSection('kootas', kootas.map(describeKoota)),
      createSection('yearsAhead', [
        ...couple.flatMap(describePresent),
        ...describeSharedWindow(couple),
      ]),
    ]),
  };
}
