/** The factors outside a subject's house: the ascendant, the Moon, the significator and yogas. */
import { getItem } from '../chart-lookup.js';
import type { ChartSnapshot } from '../snapshot-schemas.js';
import type { CitedParagraph } from '../source-schemas.js';
import {
  citeAscendant,
  citeNakshatra,
  citePlacement,
  citeYoga,
  createParagraph,
} from '../sources.js';
import { FACT_FRAMES, FACTOR_LABELS } from '../text/frames.js';
import { fillText, joinList, joinSentences } from '../text/localized-text.js';
import { BIRTH_NAKSHATRA_TEXTS } from '../text/nakshatras.js';
import { getNakshatraName, getSignName, PLANET_NAMES } from '../text/names.js';
import {
  PLANET_NOTES,
  PLANET_THEMES,
  STRONG_PLANET_TEXTS,
  WEAK_PLANET_TEXTS,
} from '../text/planets.js';
import { ASCENDANT_TEXTS, MOON_HOUSE_TEXTS, MOON_SIGN_TEXTS } from '../text/signs.js';
import { YOGA_TEXTS, type InterpretedYoga } from '../text/yogas.js';
import type { Planet } from '../vocabulary.js';
import type { Factor, FactorEffect } from './factor.js';
import type { Focus } from './house-factors.js';
import { getPlacementValues } from './phrases.js';
import { isDignified, WEAK_POINTS, weighPlanet } from './strength.js';

const DEFINING_WEIGHT = 10;
const NAKSHATRA_WEIGHT = 5;
const YOGA_WEIGHT = 4.5;
const KARAKA_WEIGHT = 2.5;
const YOGA_POINTS = 0.75;
const MAX_YOGA_COUNT = 2;

/** Names the planet by its sign when that decides its strength, and otherwise by its house. */
function createPlacementEffect(
  snapshot: ChartSnapshot,
  planet: Planet,
  points: number,
): FactorEffect {
  const placement = snapshot.planets[planet];
  const isSignDecisive =
    !snapshot.ascendant || isDignified(placement) || placement.dignity === 'debilitated';
  const label = fillText(isSignDecisive ? FACTOR_LABELS.placement : FACTOR_LABELS.occupant, {
    ...getPlacementValues(snapshot, planet),
    sign: getSignName(placement.signIndex),
  });
  return { points, label, source: citePlacement(snapshot, planet) };
}

export function listAscendantFactors({ ascendant }: ChartSnapshot): Factor[] {
  if (!ascendant) return [];
  const text = joinSentences(
    fillText(FACT_FRAMES.ascendant, { sign: getSignName(ascendant.signIndex) }),
    getItem(ASCENDANT_TEXTS, ascendant.signIndex),
  );
  return [{ weight: DEFINING_WEIGHT, text, sources: [citeAscendant(ascendant)] }];
}

export function createNakshatraFactor(snapshot: ChartSnapshot): Factor {
  const { nakshatraIndex } = snapshot.planets.moon;
  const possibleNames = snapshot.possibleMoonNakshatraIndexes.map(getNakshatraName);
  const frame =
    possibleNames.length > 1 ? FACT_FRAMES.uncertainNakshatra : FACT_FRAMES.birthNakshatra;
  const values = {
    nakshatra: getNakshatraName(nakshatraIndex),
    nakshatras: joinList(possibleNames),
  };
  return {
    weight: NAKSHATRA_WEIGHT,
    text: joinSentences(fillText(frame, values), getItem(BIRTH_NAKSHATRA_TEXTS, nakshatraIndex)),
    sources: [citeNakshatra(snapshot, 'moon')],
  };
}

export function createMoonFactor(snapshot: ChartSnapshot): Factor {
  const { signIndex, house } = snapshot.planets.moon;
  return {
    weight: DEFINING_WEIGHT,
    text: joinSentences(
      fillText(FACT_FRAMES.moonSign, getPlacementValues(snapshot, 'moon')),
      getItem(MOON_SIGN_TEXTS, signIndex),
      snapshot.ascendant && getItem(MOON_HOUSE_TEXTS, house - 1),
    ),
    sources: [citePlacement(snapshot, 'moon')],
    planet: 'moon',
    effect: createPlacementEffect(snapshot, 'moon', weighPlanet(snapshot, 'moon')),
  };
}

/** The significator has a paragraph only when it is notably strong or weak. */
export function listKarakaFactors({ snapshot, rule, lord, occupants }: Focus): Factor[] {
  const { karaka, text } = rule;
  const strength = weighPlanet(snapshot, karaka);
  const isStrong = strength > 0 && isDignified(snapshot.planets[karaka]);
  if (!text.karaka || [lord, ...occupants].includes(karaka)) return [];
  if (!isStrong && strength > WEAK_POINTS) return [];
  return [
    {
      weight: KARAKA_WEIGHT + Math.abs(strength),
      text: joinSentences(
        fillText(FACT_FRAMES.karaka, getPlacementValues(snapshot, karaka)),
        isStrong ? text.karaka.strong : text.karaka.weak,
      ),
      sources: [citePlacement(snapshot, karaka)],
      effect: createPlacementEffect(snapshot, karaka, strength / 2),
    },
  ];
}

/** Returns the first `maxCount` of `keys` that the chart has. */
export function listYogaFactors(
  snapshot: ChartSnapshot,
  keys: readonly InterpretedYoga[],
  maxCount = MAX_YOGA_COUNT,
): Factor[] {
  return keys
    .flatMap((key) => {
      const yoga = snapshot.yogas.find((candidate) => candidate.key === key);
      if (!yoga) return [];
      const { name, meaning } = YOGA_TEXTS[key];
      const planets = joinList(yoga.planets.map((planet) => PLANET_NAMES[planet]));
      const source = citeYoga(yoga);
      return {
        weight: YOGA_WEIGHT,
        text: joinSentences(fillText(FACT_FRAMES.yoga, { yoga: name, planets }), meaning),
        sources: [source],
        effect: { points: yoga.isChallenging ? -YOGA_POINTS : YOGA_POINTS, label: name, source },
      };
    })
    .slice(0, maxCount);
}

function describeDebilitation(snapshot: ChartSnapshot, planet: Planet): CitedParagraph {
  const cancellation = snapshot.yogas.find(
    ({ key, planets }) => key === 'neechaBhanga' && planets.includes(planet),
  );
  return createParagraph(
    joinSentences(WEAK_PLANET_TEXTS[planet], cancellation && PLANET_NOTES.neechaBhanga),
    [citePlacement(snapshot, planet), ...(cancellation ? [citeYoga(cancellation)] : [])],
  );
}

/** Returns the one most telling thing about the condition of `planet`, or null if it is plain. */
export function describeCondition(snapshot: ChartSnapshot, planet: Planet): CitedParagraph | null {
  const placement = snapshot.planets[planet];
  if (placement.dignity === 'debilitated') return describeDebilitation(snapshot, planet);

  const isNode = planet === 'rahu' || planet === 'ketu';
  const note =
    (placement.isCombust && planet !== 'moon' && PLANET_NOTES.combust) ||
    (isDignified(placement) && STRONG_PLANET_TEXTS[planet]) ||
    (placement.isVargottama && PLANET_NOTES.vargottama) ||
    (placement.isRetrograde && !isNode && PLANET_NOTES.retrograde);
  if (!note) return null;
  const values = { planet: PLANET_NAMES[planet], themes: PLANET_THEMES[planet] };
  return createParagraph(fillText(note, values), [citePlacement(snapshot, planet)]);
}
