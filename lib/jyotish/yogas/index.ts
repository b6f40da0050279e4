import type { BirthChart, Gender } from '../chart-types';
import type { Planet } from '../zodiac';
import { HOUSE_RULES } from './house-rules';
import { isGajakesariFull, SIGN_RULES } from './sign-rules';
import { addAscendant, createYogaContext, type YogaRule } from './yoga-context';

export type YogaKey = keyof typeof HOUSE_RULES | keyof typeof SIGN_RULES;

export interface Yoga {
  key: YogaKey;
  /** Every planet that takes part, once. */
  planets: Planet[];
  /** The separate groups that form the yoga, such as each pair of a Raja yoga. */
  combinations: Planet[][];
  /** Tradition reads the yoga as a difficulty and not as a support. */
  isChallenging: boolean;
  /** Gajakesari only: it also meets the stricter textbook conditions. */
  isFull: boolean;
}

const CHALLENGING_YOGAS: readonly YogaKey[] = [
  'kemadruma',
  'shakata',
  'papaKartari',
  'guruChandala',
];

function listKeys<Key extends string>(record: Record<Key, unknown>): Key[] {
  return Object.keys(record) as Key[];
}

export const YOGA_KEYS: readonly YogaKey[] = [...listKeys(HOUSE_RULES), ...listKeys(SIGN_RULES)];

function applyRules<Key extends YogaKey, Context>(
  rules: Record<Key, YogaRule<Context>>,
  context: Context,
) {
  return listKeys(rules).flatMap((key) => {
    const groups = rules[key](context).map((group) => [...new Set(group.map(({ body }) => body))]);
    const combinations = [...new Map(groups.map((group) => [group.join(), group])).values()];
    return combinations.length > 0 ? [{ key, combinations }] : [];
  });
}

/** Returns how many yogas `findYogas` can test in `chart`. */
export function countTestableYogas(chart: BirthChart): number {
  return chart.ascendant ? YOGA_KEYS.length : listKeys(SIGN_RULES).length;
}

/**
 * Returns the yogas of `chart`; without a birth time, only those that need no ascendant. Only
 * Mahabhagya depends on `gender`, and it is defined for `male` and `female`.
 */
export function findYogas(chart: BirthChart, gender: Gender = 'other'): Yoga[] {
  const context = createYogaContext(chart, gender);
  return [
    ...(chart.ascendant ? applyRules(HOUSE_RULES, addAscendant(context, chart.ascendant)) : []),
    ...applyRules(SIGN_RULES, context),
  ].map(({ key, combinations }) => ({
    key,
    planets: [...new Set(combinations.flat())],
    combinations,
    isChallenging: CHALLENGING_YOGAS.includes(key),
    isFull: key === 'gajakesari' && isGajakesariFull(context),
  }));
}
