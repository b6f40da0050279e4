import { computeSripatiHouses, findHouseIndex } from '../astronomy/houses';
import { getItem } from '../collections';
import type {
  BirthChart,
  ChartDiagram,
  ChartKind,
  DiagramPlacement,
  PlanetPosition,
} from './chart-types';
import { getDebilitationSignIndex, getExaltationSignIndex } from './dignity';
import { computePlanetPositions, getReferencePosition } from './positions';
import { getVargaLongitude, getVargaSignIndex, isVargottama, type Varga } from './vargas';
import { getHouse, getPlanet, getSignIndex, HOUSES, type House } from './zodiac';

const CHART_KINDS: readonly ChartKind[] = ['d1', 'd9', 'chalit', 'moon', 'd10'];

/** Maps a D1 longitude to a house of one diagram. */
type HouseFunction = (longitude: number) => House;

function createWholeSignFunction(firstSignIndex: number, varga: Varga): HouseFunction {
  return (longitude) => getHouse(getVargaSignIndex(longitude, varga), firstSignIndex);
}

function createSripatiFunction({ ascendant, midheavenLongitude }: BirthChart): HouseFunction {
  if (!ascendant || midheavenLongitude === null) {
    throw new RangeError('kind "chalit" needs a chart with a birthTime');
  }
  const { boundaries } = computeSripatiHouses({
    ascendant: ascendant.longitude,
    midheaven: midheavenLongitude,
  });
  return (longitude) => getItem(HOUSES, findHouseIndex(longitude, boundaries));
}

function createPlanetPlacement(
  planet: PlanetPosition,
  varga: Varga,
  findHouse: HouseFunction,
): DiagramPlacement {
  const vargaLongitude = getVargaLongitude(planet.longitude, varga);
  const signIndex = getSignIndex(vargaLongitude);
  return {
    body: planet.body,
    house: findHouse(planet.longitude),
    degreeInSign: vargaLongitude % 30,
    isRetrograde: planet.isRetrograde,
    isCombust: planet.isCombust,
    // A divisional chart judges by sign alone, without the degree limits of the Moon and Mercury.
    isExalted:
      varga === 'd1'
        ? planet.dignity === 'exalted'
        : signIndex === getExaltationSignIndex(planet.body),
    isDebilitated: signIndex === getDebilitationSignIndex(planet.body),
    isVargottama: planet.isVargottama && varga !== 'd10',
    isTransit: false,
  };
}

function createAscendantPlacement(
  longitude: number,
  varga: Varga,
  findHouse: HouseFunction,
): DiagramPlacement {
  return {
    body: 'ascendant',
    house: findHouse(longitude),
    degreeInSign: getVargaLongitude(longitude, varga) % 30,
    isRetrograde: false,
    isCombust: false,
    isExalted: false,
    isDebilitated: false,
    isVargottama: isVargottama(longitude) && varga !== 'd10',
    isTransit: false,
  };
}

/** Lists the kinds that `chart` supports, in display order. Chalit needs the birth time. */
export function listChartKinds(chart: BirthChart): ChartKind[] {
  return CHART_KINDS.filter((kind) => kind !== 'chalit' || chart.ascendant !== null);
}

/**
 * Without a birth time, house 1 is the Moon's sign in the division. Throws a RangeError for a
 * `kind` that `listChartKinds` omits.
 */
export function buildChartDiagram(chart: BirthChart, kind: ChartKind): ChartDiagram {
  const varga = kind === 'd9' || kind === 'd10' ? kind : 'd1';
  const referencePosition =
    kind === 'moon' ? getPlanet(chart.planets, 'moon') : getReferencePosition(chart);
  const firstSignIndex = getVargaSignIndex(referencePosition.longitude, varga);
  const findHouse =
    kind === 'chalit'
      ? createSripatiFunction(chart)
      : createWholeSignFunction(firstSignIndex, varga);

  const placements = chart.planets.map((planet) => createPlanetPlacement(planet, varga, findHouse));
  if (chart.ascendant) {
    placements.unshift(createAscendantPlacement(chart.ascendant.longitude, varga, findHouse));
  }
  return {
    firstSignIndex,
    reference: referencePosition === chart.ascendant ? 'ascendant' : 'moon',
    placements,
  };
}

/** Adds the planets of `instant` to a D1 or Moon diagram. They carry only the retrograde mark. */
export function addTransits(diagram: ChartDiagram, instant: Date): ChartDiagram {
  const transits = computePlanetPositions(instant).map((planet) => ({
    body: planet.body,
    house: getHouse(planet.signIndex, diagram.firstSignIndex),
    degreeInSign: planet.longitude % 30,
    isRetrograde: planet.isRetrograde,
    isCombust: false,
    isExalted: false,
    isDebilitated: false,
    isVargottama: false,
    isTransit: true,
  }));
  return { ...diagram, placements: [...diagram.placements, ...transits] };
}
