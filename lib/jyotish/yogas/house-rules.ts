/** Yogas that need the ascendant. */
import { computeInstantPanchang } from '../../panchang/instant';
import { aspectsSign } from '../aspects';
import { isDignified } from '../dignity';
import {
  DUSTHANA_HOUSES,
  isOddSign,
  KENDRA_HOUSES,
  TRIKONA_HOUSES,
  type House,
  type Planet,
} from '../zodiac';
import {
  areLinked,
  combineIf,
  filterByHouses,
  findPairs,
  isInHouses,
  isStrong,
  listNaturalBenefics,
  type AscendantContext,
  type YogaRule,
} from './yoga-context';

type Rule = YogaRule<AscendantContext>;

function createMahapurushaRule(body: Planet): Rule {
  return ({ getPosition, ascendant }) => {
    const planet = getPosition(body);
    return combineIf(isDignified(planet) && isInHouses(planet, KENDRA_HOUSES, ascendant), [planet]);
  };
}

function createViparitaRule(house: House): Rule {
  return ({ getLord, ascendant }) =>
    combineIf(isInHouses(getLord(house), DUSTHANA_HOUSES, ascendant), [getLord(house)]);
}

function createKartariRule(nature: 'benefics' | 'malefics'): Rule {
  return (context) => {
    const inSecond = filterByHouses(context[nature], [2], context.ascendant);
    const inTwelfth = filterByHouses(context[nature], [12], context.ascendant);
    return combineIf(inSecond.length > 0 && inTwelfth.length > 0, [...inSecond, ...inTwelfth]);
  };
}

/** A lord of one of `firstHouses` is linked with another planet that rules one of `secondHouses`. */
function createLinkedLordsRule(
  firstHouses: readonly House[],
  secondHouses: readonly House[],
): Rule {
  return ({ planets, getLord }) => {
    const firstLords = firstHouses.map(getLord);
    const secondLords = secondHouses.map(getLord);
    return findPairs(
      planets,
      (first, second) =>
        firstLords.includes(first) && secondLords.includes(second) && areLinked(first, second),
    );
  };
}

const findKemadruma: Rule = ({ planets, sun, moon, ascendant }) => {
  const others = planets.filter((planet) => planet !== moon);
  const hasNeighbour = others.some(
    (planet) => planet !== sun && isInHouses(planet, [12, 1, 2], moon),
  );
  const hasKendraPlanet = others.some((planet) => isInHouses(planet, KENDRA_HOUSES, ascendant));
  return combineIf(!hasNeighbour && !hasKendraPlanet, [moon]);
};

const findShakata: Rule = ({ moon, jupiter, ascendant }) =>
  combineIf(
    isInHouses(moon, DUSTHANA_HOUSES, jupiter) && !isInHouses(jupiter, KENDRA_HOUSES, ascendant),
    [moon, jupiter],
  );

const findVasumati: Rule = (context) => {
  const benefics = listNaturalBenefics(context);
  return combineIf(
    benefics.every((planet) => isInHouses(planet, [3, 6, 10, 11], context.ascendant)),
    benefics,
  );
};

const findParvata: Rule = ({ benefics, malefics, ascendant }) => {
  const kendraBenefics = filterByHouses(benefics, KENDRA_HOUSES, ascendant);
  const isObstructed = filterByHouses(malefics, [...KENDRA_HOUSES, 8], ascendant).length > 0;
  return combineIf(kendraBenefics.length > 0 && !isObstructed, kendraBenefics);
};

const findKahala: Rule = ({ getLord, jupiter, ascendant }) =>
  combineIf(isInHouses(getLord(4), KENDRA_HOUSES, jupiter) && isStrong(getLord(1), ascendant), [
    getLord(4),
    jupiter,
    getLord(1),
  ]);

const findShankha: Rule = ({ getLord, ascendant }) =>
  combineIf(isInHouses(getLord(5), KENDRA_HOUSES, getLord(6)) && isStrong(getLord(1), ascendant), [
    getLord(5),
    getLord(6),
    getLord(1),
  ]);

const findLakshmi: Rule = ({ getLord, ascendant }) => {
  const ninthLord = getLord(9);
  const isPlaced = isDignified(ninthLord) && isInHouses(ninthLord, KENDRA_HOUSES, ascendant);
  return combineIf(isPlaced && isStrong(getLord(1), ascendant), [ninthLord, getLord(1)]);
};

const findSaraswati: Rule = (context) => {
  const { jupiter, ascendant } = context;
  const benefics = listNaturalBenefics(context);
  const arePlaced = benefics.every((planet) =>
    isInHouses(planet, [...KENDRA_HOUSES, ...TRIKONA_HOUSES, 2], ascendant),
  );
  return combineIf(arePlaced && (isDignified(jupiter) || jupiter.dignity === 'friend'), benefics);
};

const findChamara: Rule = ({ getLord, jupiter, benefics, ascendant }) => {
  const firstLord = getLord(1);
  const isLordPlaced =
    firstLord.dignity === 'exalted' && isInHouses(firstLord, KENDRA_HOUSES, ascendant);
  const beneficGroups = ([7, 9, 10] as const)
    .map((house) => filterByHouses(benefics, [house], ascendant))
    .filter((group) => group.length >= 2);
  return [
    ...combineIf(isLordPlaced && aspectsSign(jupiter, firstLord.signIndex), [firstLord, jupiter]),
    ...beneficGroups,
  ];
};

const findMahabhagya: Rule = ({ chart, gender, ascendant, sun, moon }) => {
  const isMale = gender === 'male';
  const isFormed =
    gender !== 'other' &&
    [ascendant, sun, moon].every(({ signIndex }) => isOddSign(signIndex) === isMale) &&
    computeInstantPanchang({ ...chart.details, instant: chart.instant }).isDaytime === isMale;
  return combineIf(isFormed, [sun, moon]);
};

export const HOUSE_RULES = {
  ruchaka: createMahapurushaRule('mars'),
  bhadra: createMahapurushaRule('mercury'),
  hamsa: createMahapurushaRule('jupiter'),
  malavya: createMahapurushaRule('venus'),
  shasha: createMahapurushaRule('saturn'),
  raja: createLinkedLordsRule(KENDRA_HOUSES, TRIKONA_HOUSES),
  dharmaKarmadhipati: createLinkedLordsRule([9], [10]),
  dhana: createLinkedLordsRule([2, 11], TRIKONA_HOUSES),
  mahabhagya: findMahabhagya,
  lakshmi: findLakshmi,
  saraswati: findSaraswati,
  vasumati: findVasumati,
  parvata: findParvata,
  kahala: findKahala,
  shankha: findShankha,
  chamara: findChamara,
  harsha: createViparitaRule(6),
  sarala: createViparitaRule(8),
  vimala: createViparitaRule(12),
  shubhaKartari: createKartariRule('benefics'),
  papaKartari: createKartariRule('malefics'),
  kemadruma: findKemadruma,
  shakata: findShakata,
} satisfies Record<string, Rule>;
