import type { BirthChart } from '@/lib/jyotish/chart-types';
import type { Yoga } from '@/lib/jyotish/yogas';
import { getPlanet } from '@/lib/jyotish/zodiac';
import type { Formatter } from '../formatter';
import { formatPlacements } from './placements';

export interface YogaDescription {
  name: string;
  /** The planets that form the yoga in this chart, with their places. */
  formation: string;
  meaning: string;
}

export function describeYoga(formatter: Formatter, chart: BirthChart, yoga: Yoga): YogaDescription {
  const { t } = formatter;
  const combinations = yoga.combinations.map((planets) =>
    formatPlacements(
      formatter,
      planets.map((planet) => getPlanet(chart.planets, planet)),
    ),
  );
  return {
    name: t(`interpretations.yogas.${yoga.key}.name`),
    formation: t('kundliSections.yogas.formedBy', { planets: combinations.join('; ') }),
    meaning: t(`interpretations.yogas.${yoga.key}.meaning`),
  };
}
