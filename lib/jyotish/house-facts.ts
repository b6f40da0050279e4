import { listAspectedHouses } from './aspects';
import type { ChartDiagram } from './chart-types';
import {
  getHouseSignIndex,
  getSignLord,
  HOUSES,
  type ClassicalPlanet,
  type House,
  type Planet,
} from './zodiac';

export interface HouseFacts {
  house: House;
  signIndex: number;
  lord: ClassicalPlanet;
  lordHouse: House;
  occupants: Planet[];
  aspectingPlanets: Planet[];
}

function listNatalPlanets(diagram: ChartDiagram): { body: Planet; house: House }[] {
  return diagram.placements.flatMap(({ body, house, isTransit }) =>
    body === 'ascendant' || isTransit ? [] : [{ body, house }],
  );
}

/** Returns the house of the natal `planet` in `diagram`. */
export function getPlanetHouse(diagram: ChartDiagram, planet: Planet): House {
  const placement = diagram.placements.find(({ body, isTransit }) => body === planet && !isTransit);
  if (!placement) throw new RangeError(`diagram has no placement for planet ${planet}`);
  return placement.house;
}

export function getHouseLord(house: House, firstSignIndex: number): ClassicalPlanet {
  return getSignLord(getHouseSignIndex(house, firstSignIndex));
}

/** Describes one house of any kind of diagram. Transits are ignored. */
export function getHouseFacts(diagram: ChartDiagram, house: House): HouseFacts {
  const planets = listNatalPlanets(diagram);
  const lord = getHouseLord(house, diagram.firstSignIndex);
  return {
    house,
    signIndex: getHouseSignIndex(house, diagram.firstSignIndex),
    lord,
    lordHouse: getPlanetHouse(diagram, lord),
    occupants: planets.filter((planet) => planet.house === house).map(({ body }) => body),
    aspectingPlanets: planets
      .filter((planet) => listAspectedHouses(planet.body, planet.house).includes(house))
      .map(({ body }) => body),
  };
}

/** Returns the houses whose signs `planet` rules; none for the nodes. */
export function listRuledHouses(planet: Planet, firstSignIndex: number): House[] {
  return HOUSES.filter((house) => getHouseLord(house, firstSignIndex) === planet);
}
