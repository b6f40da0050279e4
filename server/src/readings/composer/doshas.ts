import { findDasha, findTransit } from '../chart-lookup.js';
import type { ChartSnapshot } from '../snapshot-schemas.js';
import type { CitedParagraph, LocalizedText, Source } from '../source-schemas.js';
import { citeDasha, citePlacement, citeTransit, createParagraph } from '../sources.js';
import {
  KAAL_SARP_TEXTS,
  MANGLIK_CANCELLATIONS,
  MANGLIK_TEXTS,
  REMEDY_FRAMES,
  SATURN_CYCLE_TEXTS,
} from '../text/doshas.js';
import { fillText, formatMonth, joinList, joinSentences } from '../text/localized-text.js';
import { PLANET_NAMES } from '../text/names.js';
import { PLANET_THEMES, REMEDY_TEXTS } from '../text/planets.js';
import { SLOW_TRANSIT_TEXTS } from '../text/slow-transits.js';
import type { Planet } from '../vocabulary.js';
import type { ComposerContext, Composition } from './context.js';
import { getMonthValues, getPlacementValues } from './phrases.js';
import { findWeakestPlanet } from './strength.js';

export const DOSHAS = ['manglik', 'sadeSati', 'kaalSarp'] as const;
export type Dosha = (typeof DOSHAS)[number];

export function citeManglik({ manglik }: ChartSnapshot): Source {
  return { type: 'dosha', dosha: 'manglik', isPresent: manglik.status !== 'none' };
}

function describeManglik(snapshot: ChartSnapshot): CitedParagraph {
  const { status, cancellations } = snapshot.manglik;
  const sources = [citeManglik(snapshot), citePlacement(snapshot, 'mars')];
  if (status === 'none') {
    return createParagraph(
      snapshot.ascendant ? MANGLIK_TEXTS.none : MANGLIK_TEXTS.noneFromMoon,
      sources,
    );
  }
  const reasons = joinList(cancellations.map((kind) => MANGLIK_CANCELLATIONS[kind]));
  const cancellation = cancellations.length > 0 && fillText(MANGLIK_TEXTS.cancelled, { reasons });
  return createParagraph(
    joinSentences(MANGLIK_TEXTS[status], MANGLIK_TEXTS.meaning, cancellation),
    sources,
  );
}

function describeKaalSarp(snapshot: ChartSnapshot): CitedParagraph {
  return createParagraph(KAAL_SARP_TEXTS[snapshot.kaalSarp], [
    { type: 'dosha', dosha: 'kaalSarp', isPresent: snapshot.kaalSarp === 'present' },
    citePlacement(snapshot, 'rahu'),
  ]);
}

function describeSadeSati(snapshot: ChartSnapshot): CitedParagraph {
  const { saturnCycle: cycle, nextSadeSati } = snapshot;
  const transit = findTransit(snapshot, 'saturn');
  const phaseText =
    cycle?.phase && transit
      ? SLOW_TRANSIT_TEXTS.saturn[transit.houseFromMoon]
      : SATURN_CYCLE_TEXTS.pause;
  const text = joinSentences(
    cycle
      ? fillText(SATURN_CYCLE_TEXTS[cycle.kind], getMonthValues(cycle))
      : SATURN_CYCLE_TEXTS.none,
    cycle && phaseText,
    cycle?.kind !== 'sadeSati' &&
      nextSadeSati &&
      fillText(SATURN_CYCLE_TEXTS.next, getMonthValues(nextSadeSati)),
  );
  return createParagraph(text, [
    { type: 'dosha', dosha: cycle?.kind ?? 'sadeSati', isPresent: cycle !== null },
    ...(transit ? [citeTransit(transit)] : []),
  ]);
}

const DOSHA_WRITERS: Record<Dosha, (snapshot: ChartSnapshot) => CitedParagraph> = {
  manglik: describeManglik,
  sadeSati: describeSadeSati,
  kaalSarp: describeKaalSarp,
};

export function describeDosha(dosha: Dosha, { snapshot }: ComposerContext): CitedParagraph[] {
  return [DOSHA_WRITERS[dosha](snapshot)];
}

function hasPresentDosha({ sources }: CitedParagraph): boolean {
  return sources.some((source) => source.type === 'dosha' && source.isPresent);
}

/** Those that are present come first. */
export function composeDoshas(context: ComposerContext): Composition {
  const paragraphs = DOSHAS.flatMap((dosha) => describeDosha(dosha, context)).sort(
    (first, second) => Number(hasPresentDosha(second)) - Number(hasPresentDosha(first)),
  );
  return { tone: paragraphs.some(hasPresentDosha) ? 'mixed' : 'supportive', paragraphs };
}

function writeRemedy(planet: Planet, frame: LocalizedText, source: Source, endDate: string) {
  const values = {
    planet: PLANET_NAMES[planet],
    themes: PLANET_THEMES[planet],
    end: formatMonth(endDate),
  };
  return createParagraph(joinSentences(fillText(frame, values), REMEDY_TEXTS[planet]), [source]);
}

export function describeRemedy(planet: Planet, { snapshot }: ComposerContext): CitedParagraph[] {
  const frame = fillText(REMEDY_FRAMES.planet, {
    ...getPlacementValues(snapshot, planet),
    themes: PLANET_THEMES[planet],
  });
  return [
    createParagraph(joinSentences(frame, REMEDY_TEXTS[planet]), [citePlacement(snapshot, planet)]),
  ];
}

/** One remedy each for the weakest planet, the antardasha's lord and a running Saturn cycle. */
export function composeRemedies({ snapshot }: ComposerContext): Composition {
  const weakest = findWeakestPlanet(snapshot);
  const paragraphs = [
    writeRemedy(weakest, REMEDY_FRAMES.weakest, citePlacement(snapshot, weakest), snapshot.date),
  ];

  const dasha = findDasha(snapshot, 'antardasha');
  if (dasha && dasha.lord !== weakest) {
    paragraphs.push(writeRemedy(dasha.lord, REMEDY_FRAMES.dasha, citeDasha(dasha), dasha.endDate));
  }
  const cycle = snapshot.saturnCycle;
  if (cycle && weakest !== 'saturn' && dasha?.lord !== 'saturn') {
    const source: Source = { type: 'dosha', dosha: cycle.kind, isPresent: true };
    paragraphs.push(writeRemedy('saturn', REMEDY_FRAMES.saturn, source, cycle.endDate));
  }
  return { tone: 'mixed', paragraphs };
}
