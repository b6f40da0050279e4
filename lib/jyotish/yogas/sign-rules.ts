/** Yogas that a chart without an ascendant can show. */
import { aspectsSign } from '../aspects';
import type { PlanetPosition } from '../chart-types';
import { getExaltationSignIndex } from '../dignity';
import { getSignLord, KENDRA_HOUSES, type House, type Planet } from '../zodiac';
import {
  combineIf,
  exchangeSigns,
  filterByHouses,
  findPairs,
  isInHouses,
  listNaturalBenefics,
  type YogaContext,
  type YogaRule,
} from './yoga-context';

type Rule = YogaRule<YogaContext>;

/** Of the three yogas around one luminary, the one whose `houses` are exactly those occupied forms. */
function createFlankingRule(luminary: 'sun' | 'moon', houses: readonly House[]): Rule {
  return (context) => {
    const reference = context[luminary];
    const others = context.planets.filter(({ body }) => body !== 'sun' && body !== 'moon');
    const isFormed = ([2, 12] as const).every(
      (house) => filterByHouses(others, [house], reference).length > 0 === houses.includes(house),
    );
    return combineIf(isFormed, [reference, ...filterByHouses(others, houses, reference)]);
  };
}

function createPairRule(first: Planet, second: Planet, houses: readonly House[]): Rule {
  return ({ getPosition }) =>
    combineIf(isInHouses(getPosition(second), houses, getPosition(first)), [
      getPosition(first),
      getPosition(second),
    ]);
}

/** `modalityIndex` is 0 for movable, 1 for fixed and 2 for dual signs. */
function createModalityRule(modalityIndex: number): Rule {
  return ({ planets }) =>
    combineIf(
      planets.every(({ signIndex }) => signIndex % 3 === modalityIndex),
      planets,
    );
}

const findAdhi: Rule = (context) => {
  const benefics = listNaturalBenefics(context);
  const isFormed = benefics.every((planet) => isInHouses(planet, [6, 7, 8], context.moon));
  return combineIf(isFormed, [context.moon, ...benefics]);
};

const findAmala: Rule = ({ chart, moon, benefics, malefics }) =>
  [chart.ascendant, moon].flatMap((reference) => {
    if (!reference) return [];
    const occupants = filterByHouses(benefics, [10], reference);
    return combineIf(
      occupants.length > 0 && filterByHouses(malefics, [10], reference).length === 0,
      occupants,
    );
  });

const findNeechaBhanga: Rule = ({ chart, planets, moon, getPosition }) => {
  // The Moon is always in house 1 from itself, which would cancel every debilitation it governs.
  const isInKendra = (lord: PlanetPosition) =>
    [chart.ascendant, moon].some(
      (reference) =>
        reference !== null && reference !== lord && isInHouses(lord, KENDRA_HOUSES, reference),
    );
  return planets
    .filter(({ dignity }) => dignity === 'debilitated')
    .flatMap((planet) => {
      const lords = [planet.signIndex, getExaltationSignIndex(planet.body)]
        .map((signIndex) => getPosition(getSignLord(signIndex)))
        .filter(isInKendra);
      return combineIf(lords.length > 0, [planet, ...lords]);
    });
};

/** The stricter textbook form: Jupiter has a benefic's support and no weakness. */
export function isGajakesariFull({ jupiter, benefics }: YogaContext): boolean {
  const isSupported = benefics.some(
    (planet) =>
      planet !== jupiter &&
      (planet.signIndex === jupiter.signIndex || aspectsSign(planet, jupiter.signIndex)),
  );
  const isWeak =
    jupiter.dignity === 'debilitated' || jupiter.dignity === 'enemy' || jupiter.isCombust;
  return isSupported && !isWeak;
}

export const SIGN_RULES = {
  vesi: createFlankingRule('sun', [2]),
  vasi: createFlankingRule('sun', [12]),
  ubhayachari: createFlankingRule('sun', [2, 12]),
  sunapha: createFlankingRule('moon', [2]),
  anapha: createFlankingRule('moon', [12]),
  durudhara: createFlankingRule('moon', [2, 12]),
  budhaditya: createPairRule('sun', 'mercury', [1]),
  chandraMangala: createPairRule('moon', 'mars', [1]),
  guruMangala: createPairRule('jupiter', 'mars', [1, 7]),
  gajakesari: createPairRule('moon', 'jupiter', KENDRA_HOUSES),
  guruChandala: createPairRule('jupiter', 'rahu', [1]),
  adhi: findAdhi,
  amala: findAmala,
  rajju: createModalityRule(0),
  musala: createModalityRule(1),
  nala: createModalityRule(2),
  parivartana: ({ planets }) => findPairs(planets, exchangeSigns),
  neechaBhanga: findNeechaBhanga,
} satisfies Record<string, Rule>;
