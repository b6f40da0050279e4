import type { KaalSarpCheck } from '@/lib/jyotish/kaal-sarp';
import type { Formatter } from '../formatter';
import { formatPlanets } from './placements';

export interface KaalSarpDescription {
  /** A short label: the type when it is known, else whether the dosha is present. */
  status: string;
  paragraphs: string[];
}

export function describeKaalSarp(formatter: Formatter, check: KaalSarpCheck): KaalSarpDescription {
  const { t } = formatter;
  const status = t(`kundliSections.kaalSarp.statuses.${check.status}`);
  const reason = t(`kundliSections.kaalSarp.${check.status}`, {
    planet: formatPlanets(formatter, check.outsidePlanets),
  });
  if (check.status !== 'present') return { status, paragraphs: [reason] };
  if (!check.rahuHouse)
    return { status, paragraphs: [reason, t('kundliSections.kaalSarp.unknownType')] };
  return {
    status: t('kundliSections.kaalSarp.typeName', {
      name: t(`interpretations.kaalSarpTypes.${check.rahuHouse}.name`),
    }),
    paragraphs: [reason, t(`interpretations.kaalSarpTypes.${check.rahuHouse}.meaning`)],
  };
}
