import { aspectsSign } from './aspects';
import type { BirthChart, ZodiacPosition } from './chart-types';
import { getHouseLord } from './house-facts';
import { getVargaSignIndex } from './vargas';
import { getHouseSignIndex, getPlanet, type House, type Planet } from './zodiac';

export const TIMING_TOPICS = ['marriage', 'career', 'jobChange'] as const;
export type TimingTopic = (typeof TIMING_TOPICS)[number];

interface TopicRule {
  mainHouse: House;
  supportingHouses: readonly House[];
  karakas: readonly Planet[];
  varga: 'd9' | 'd10';
}

const TOPIC_RULES: Record<TimingTopic, TopicRule> = {
  marriage: { mainHouse: 7, supportingHouses: [2, 11], karakas: ['venus'], varga: 'd9' },
  career: { mainHouse: 10, supportingHouses: [1, 11], karakas: ['sun', 'saturn'], varga: 'd10' },
  jobChange: { mainHouse: 6, supportingHouses: [3, 9, 10], karakas: ['rahu'], varga: 'd10' },
};

/** Why a planet's dasha bears on a topic. */
export type Signification = { planet: Planet; points: number } & (
  | { role: 'houseLord' | 'occupant'; house: House }
  | { role: 'vargaLord'; house: House; varga: 'd9' | 'd10' }
  | { role: 'karaka' }
);

/** How transiting Jupiter reaches the topic's main house, or the natal sign of its lord. */
export interface JupiterContact {
  contact: 'occupies' | 'aspects';
  target: 'house' | 'lord';
  house: House;
  lord: Planet;
  points: number;
}

export function listSignifications(
  chart: BirthChart,
  ascendant: ZodiacPosition,
  topic: TimingTopic,
): Signification[] {
  const { mainHouse: house, supportingHouses, karakas, varga } = TOPIC_RULES[topic];
  const vargaLord = getHouseLord(house, getVargaSignIndex(ascendant.longitude, varga));
  const occupants = chart.planets.filter((planet) => planet.house === house);
  const createLordship = (ruledHouse: House, points: number): Signification => ({
    planet: getHouseLord(ruledHouse, ascendant.signIndex),
    role: 'houseLord',
    house: ruledHouse,
    points,
  });
  return [
    createLordship(house, 3),
    ...occupants.map(({ body }) => ({ planet: body, role: 'occupant' as const, house, points: 2 })),
    { planet: vargaLord, role: 'vargaLord', house, varga, points: 2 },
    ...karakas.map((planet) => ({ planet, role: 'karaka' as const, points: 2 })),
    ...supportingHouses.map((supportingHouse) => createLordship(supportingHouse, 1)),
  ];
}

export function listJupiterContacts(
  chart: BirthChart,
  topic: TimingTopic,
  { firstSignIndex, jupiterSignIndex }: { firstSignIndex: number; jupiterSignIndex: number },
): JupiterContact[] {
  const house = TOPIC_RULES[topic].mainHouse;
  const lord = getHouseLord(house, firstSignIndex);
  const targets = [
    { target: 'house', signIndex: getHouseSignIndex(house, firstSignIndex), points: 2 },
    { target: 'lord', signIndex: getPlanet(chart.planets, lord).signIndex, points: 1 },
  ] as const;
  return targets.flatMap(({ target, signIndex, points }): JupiterContact[] => {
    if (signIndex === jupiterSignIndex)
      return [{ contact: 'occupies', target, house, lord, points }];
    const isAspected = aspectsSign({ body: 'jupiter', signIndex: jupiterSignIndex }, signIndex);
    return isAspected ? [{ contact: 'aspects', target, house, lord, points }] : [];
  });
}
