import type { BirthChart, ZodiacPosition } from './chart-types';
import { buildChartDiagram } from './diagram';
import { getHouseFacts, listRuledHouses } from './house-facts';
import { isBenefic } from './planet-nature';
import { getReferencePosition } from './positions';
import { getHouse, getPlanet, HOUSES, type Planet } from './zodiac';

export function mapPlanets<Value>(getValue: (planet: Planet) => Value): Record<Planet, Value> {
  return {
    sun: getValue('sun'),
    moon: getValue('moon'),
    mars: getValue('mars'),
    mercury: getValue('mercury'),
    jupiter: getValue('jupiter'),
    venus: getValue('venus'),
    saturn: getValue('saturn'),
    rahu: getValue('rahu'),
    ketu: getValue('ketu'),
  };
}

function pickPosition({ longitude, signIndex, nakshatraIndex, pada }: ZodiacPosition) {
  return { longitude, signIndex, nakshatraIndex, pada };
}

/** Returns the placements and lordships of `chart`. Without a birth time, the Moon is house 1. */
export function buildChartFacts(chart: BirthChart) {
  const firstSignIndex = getReferencePosition(chart).signIndex;
  const diagram = buildChartDiagram(chart, 'd1');
  return {
    ascendant: chart.ascendant && pickPosition(chart.ascendant),
    planets: mapPlanets((planet) => {
      const position = getPlanet(chart.planets, planet);
      return {
        ...pickPosition(position),
        house: getHouse(position.signIndex, firstSignIndex),
        ruledHouses: listRuledHouses(planet, firstSignIndex),
        dignity: position.dignity,
        isRetrograde: position.isRetrograde,
        isCombust: position.isCombust,
        isVargottama: position.isVargottama,
        isBenefic: isBenefic(planet, chart.planets),
      };
    }),
    houses: HOUSES.map((house) => {
      const { signIndex, lord, occupants, aspectingPlanets } = getHouseFacts(diagram, house);
      return { signIndex, lord, occupants, aspectingPlanets };
    }),
  };
}
