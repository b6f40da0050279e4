import type { BirthChart, ChartDiagram } from './chart-types';
import { buildChartDiagram } from './diagram';
import type { House, Planet } from './zodiac';

/** A debt exists when any of its planets is in any of its houses. */
const DEBT_RULES = [
  { key: 'pitru', planets: ['venus', 'mercury', 'rahu'], houses: [2, 5, 9, 12] },
  { key: 'swa', planets: ['venus', 'saturn', 'rahu', 'ketu'], houses: [5] },
  { key: 'matru', planets: ['ketu'], houses: [4] },
  { key: 'stri', planets: ['sun', 'moon', 'rahu'], houses: [2, 7] },
  { key: 'sambandhi', planets: ['mercury', 'ketu'], houses: [1, 8] },
  { key: 'bahin', planets: ['moon'], houses: [3, 6] },
  { key: 'nirdayi', planets: ['sun', 'moon', 'mars'], houses: [10, 11] },
  { key: 'ajanma', planets: ['sun', 'venus', 'mars'], houses: [12] },
  { key: 'kudrati', planets: ['moon', 'mars'], houses: [6] },
] as const;

export type DebtKey = (typeof DEBT_RULES)[number]['key'];

export interface Debt {
  key: DebtKey;
  placements: { planet: Planet; house: House }[];
}

export interface LalKitabChart {
  diagram: ChartDiagram;
  debts: Debt[];
}

function findPlacements(
  chart: BirthChart,
  rule: { planets: readonly Planet[]; houses: readonly House[] },
): Debt['placements'] {
  return chart.planets.flatMap(({ body, house }) =>
    house && rule.planets.includes(body) && rule.houses.includes(house)
      ? [{ planet: body, house }]
      : [],
  );
}

/** Lal Kitab reads houses alone, so the result is null when the birth time is unknown. */
export function computeLalKitab(chart: BirthChart): LalKitabChart | null {
  if (!chart.ascendant) return null;
  // House 1 is relabelled Aries, so the marks that depend on the real sign no longer apply.
  const placements = buildChartDiagram(chart, 'd1').placements.map((placement) => ({
    ...placement,
    isExalted: false,
    isDebilitated: false,
    isVargottama: false,
  }));
  return {
    diagram: { firstSignIndex: 0, reference: 'ascendant', placements },
    debts: DEBT_RULES.map((rule) => ({
      key: rule.key,
      placements: findPlacements(chart, rule),
    })).filter((debt) => debt.placements.length > 0),
  };
}
