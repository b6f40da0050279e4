/** The factors of a subject's house: its lord, occupants and aspects, and what activates it now. */
import { countDays, findDasha, findTransit, getHouseFacts, getItem } from '../chart-lookup.js';
import type { ChartSnapshot } from '../snapshot-schemas.js';
import type { LocalizedText } from '../source-schemas.js';
import {
  citeAspect,
  citeDasha,
  citeHouseTransit,
  citeLordship,
  citePlacement,
} from '../sources.js';
import {
  FACT_FRAMES,
  FACTOR_LABELS,
  HOUSE_PHRASES,
  LORD_FRAMES,
  OCCUPANT_FRAMES,
} from '../text/frames.js';
import { fillText, formatMonth, joinSentences } from '../text/localized-text.js';
import { DASHA_LEVEL_NAMES, PLANET_NAMES } from '../text/names.js';
import type { AspectingPlanet } from '../text/subjects/subject-text.js';
import type { House, Planet } from '../vocabulary.js';
import type { Factor } from './factor.js';
import { getHousePhrase, getPlacementValues, pickFrame } from './phrases.js';
import { isDignified, isMaleficInGrowthHouse, weighPlanet } from './strength.js';
import { LIFE_SUBJECTS, SUBJECT_RULES, type LifeSubject, type SubjectRule } from './subjects.js';

const LORD_WEIGHT = 6;
const DISPOSITOR_WEIGHT = 3.5;
const OCCUPANT_WEIGHT = 5.5;
const ASPECT_WEIGHT = 3;
const DASHA_WEIGHT = 2.5;
const TRANSIT_WEIGHT = 2;
const BENEFIC_POINTS = 0.75;
const MALEFIC_POINTS = -1;
const MAX_OCCUPANT_COUNT = 3;
const MIN_REMAINING_DAY_COUNT = 30;
const ASPECTING_PLANETS: readonly AspectingPlanet[] = ['jupiter', 'saturn', 'mars'];
const ASPECT_POINTS: Record<AspectingPlanet, number> = { jupiter: 1, saturn: -0.75, mars: -0.5 };

/** A subject as it falls in one chart. */
export interface Focus {
  snapshot: ChartSnapshot;
  rule: SubjectRule;
  house: House;
  housePhrase: LocalizedText;
  lord: Planet;
  /** Without the Moon where the house is defined by the Moon's presence. */
  occupants: Planet[];
  /** Selects among sentence frames that mean the same. */
  frameIndex: number;
}

export function createFocus(subject: LifeSubject, snapshot: ChartSnapshot): Focus {
  const rule = SUBJECT_RULES[subject];
  const house = rule.house === 'moon' ? snapshot.planets.moon.house : rule.house;
  const isMoonHouse = rule.house === 'moon' || (house === 1 && !snapshot.ascendant);
  const { lord, occupants } = getHouseFacts(snapshot, house);
  return {
    snapshot,
    rule,
    house,
    housePhrase: isMoonHouse ? HOUSE_PHRASES.moonSign : getHousePhrase(snapshot, house),
    lord,
    occupants: occupants.filter((planet) => !(isMoonHouse && planet === 'moon')),
    frameIndex: LIFE_SUBJECTS.indexOf(subject),
  };
}

function createLordFactor({ snapshot, rule, house, housePhrase, lord, frameIndex }: Focus): Factor {
  const { topic, influences, lordHouses } = rule.text;
  const values = { planet: PLANET_NAMES[lord], house: housePhrase, topic };
  const source = citeLordship(snapshot, house);
  // The lord of the Moon's sign only colours the mind; the Moon's own factor carries the effect.
  if (!lordHouses) {
    const text = joinSentences(fillText(FACT_FRAMES.dispositor, values), influences[lord]);
    return { weight: DISPOSITOR_WEIGHT, text, sources: [citePlacement(snapshot, 'moon')] };
  }
  const strength = weighPlanet(snapshot, lord);
  return {
    weight: LORD_WEIGHT + Math.abs(strength),
    text: joinSentences(
      fillText(pickFrame(LORD_FRAMES, frameIndex), values),
      influences[lord],
      fillText(FACT_FRAMES.lordPlacement, getPlacementValues(snapshot, lord)),
      lordHouses[snapshot.planets[lord].house],
    ),
    sources: [source, citePlacement(snapshot, lord)],
    planet: lord,
    effect: { points: strength, label: fillText(FACTOR_LABELS.lord, values), source },
  };
}

/** A benefic helps its house and a malefic strains it, each more or less by its strength. */
function weighOccupant({ snapshot, rule }: Focus, planet: Planet): number {
  const placement = snapshot.planets[planet];
  const strength = weighPlanet(snapshot, planet);
  // A malefic does well in a growth house, but never for the mind of the Moon beside it.
  if (rule.house !== 'moon' && isMaleficInGrowthHouse(placement)) return strength;
  return strength / 2 + (placement.isBenefic ? BENEFIC_POINTS : MALEFIC_POINTS);
}

function listOccupantFactors(focus: Focus): Factor[] {
  const { snapshot, rule, housePhrase, lord, occupants } = focus;
  return occupants
    .filter((planet) => planet !== lord)
    .map((planet) => ({ planet, points: weighOccupant(focus, planet) }))
    .sort((first, second) => Math.abs(second.points) - Math.abs(first.points))
    .slice(0, MAX_OCCUPANT_COUNT)
    .map(({ planet, points }, rank) => {
      const values = { ...getPlacementValues(snapshot, planet), house: housePhrase };
      const isWithMoon = housePhrase === HOUSE_PHRASES.moonSign;
      const moonFrame = rank === 0 ? FACT_FRAMES.moonCompanion : FACT_FRAMES.nextMoonCompanion;
      const frame = isWithMoon ? moonFrame : getItem(OCCUPANT_FRAMES, rank);
      const source = citePlacement(snapshot, planet);
      return {
        weight: OCCUPANT_WEIGHT + Math.abs(points),
        text: joinSentences(fillText(frame, values), rule.text.influences[planet]),
        sources: [source],
        planet,
        effect: { points, label: fillText(FACTOR_LABELS.occupant, values), source },
      };
    });
}

/** A lord's aspect on its own house is part of the lord's factor. */
function listAspectFactors({ snapshot, rule, house, housePhrase, lord }: Focus): Factor[] {
  const { aspectingPlanets } = getHouseFacts(snapshot, house);
  return ASPECTING_PLANETS.filter(
    (planet) => planet !== lord && aspectingPlanets.includes(planet),
  ).map((planet) => {
    const values = { planet: PLANET_NAMES[planet], house: housePhrase };
    const source = citeAspect(snapshot, planet, house);
    // A malefic in a sign of its own disciplines the house without straining it.
    const isHarmless = planet !== 'jupiter' && isDignified(snapshot.planets[planet]);
    const points = isHarmless ? 0 : ASPECT_POINTS[planet];
    return {
      weight: ASPECT_WEIGHT + Math.abs(points),
      text: joinSentences(fillText(FACT_FRAMES.aspect, values), rule.text.aspects[planet]),
      sources: [source],
      effect: { points, label: fillText(FACTOR_LABELS.aspect, values), source },
    };
  });
}

export function listHouseFactors(focus: Focus): Factor[] {
  return [createLordFactor(focus), ...listOccupantFactors(focus), ...listAspectFactors(focus)];
}

function listDashaFactors({ snapshot, lord, occupants }: Focus): Factor[] {
  const dasha = findDasha(snapshot, 'antardasha');
  if (!dasha || ![lord, ...occupants].includes(dasha.lord)) return [];
  const frame = dasha.lord === lord ? FACT_FRAMES.activeLord : FACT_FRAMES.activeOccupant;
  const text = fillText(frame, {
    planet: PLANET_NAMES[dasha.lord],
    level: DASHA_LEVEL_NAMES[dasha.level],
    end: formatMonth(dasha.endDate),
  });
  return [{ weight: DASHA_WEIGHT, text, sources: [citeDasha(dasha)] }];
}

function listTransitFactors({ snapshot, house, housePhrase }: Focus): Factor[] {
  return (['jupiter', 'saturn'] as const).flatMap((planet) => {
    const transit = findTransit(snapshot, planet);
    if (transit?.house !== house) return [];
    if (countDays({ ...transit, startDate: snapshot.date }) < MIN_REMAINING_DAY_COUNT) return [];
    const text = fillText(FACT_FRAMES[`${planet}Transit`], {
      house: housePhrase,
      end: formatMonth(transit.endDate),
    });
    return [{ weight: TRANSIT_WEIGHT, text, sources: [citeHouseTransit(snapshot, transit)] }];
  });
}

export function listActivationFactors(focus: Focus): Factor[] {
  return [...listDashaFactors(focus), ...listTransitFactors(focus)];
}
