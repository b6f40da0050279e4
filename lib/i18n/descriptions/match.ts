import type { Match, PoruthamResult, ScoreRange } from '../../jyotish/match/match';
import type { Couple, MoonProfile } from '../../jyotish/match/moon-profile';
import type { Formatter } from '../formatter';
import { formatAlternatives } from './placements';

const HIGHLIGHT_COUNT = 2;

export function formatScoreRange({ lowest, highest }: ScoreRange): string {
  return lowest === highest ? String(lowest) : `${lowest}–${highest}`;
}

export function getPoruthamStatus({ pass, isCertain }: PoruthamResult) {
  if (!isCertain) return 'uncertain';
  return pass ? 'met' : 'notMet';
}

export function formatPossibleNakshatras(formatter: Formatter, moons: MoonProfile[]): string {
  return formatAlternatives(
    formatter,
    moons.map((moon) => formatter.formatNakshatra(moon.nakshatraIndex)),
  );
}

export function formatPossibleSigns(formatter: Formatter, moons: MoonProfile[]): string {
  return formatAlternatives(
    formatter,
    moons.map((moon) => formatter.formatSign(moon.signIndex)),
  );
}

/** Names the weightiest kootas that score in full at every possible birth time. */
function describeStrengths({ t, formatList }: Formatter, match: Match): string {
  const strengths = match.kootas
    .filter(({ range, max }) => range.lowest === max)
    .slice(-HIGHLIGHT_COUNT)
    .map(({ name }) => t(`match.kootas.${name}.strength`));
  if (strengths.length === 0) return t('match.summary.noStrengths');
  return t('match.summary.strengths', { strengths: formatList(strengths) });
}

function describeUnknownTimes({ t, formatList }: Formatter, match: Match, names: Couple<string>) {
  const unknownNames = match.unknownTimeSides.map((side) => names[side]);
  if (unknownNames.length === 0) return null;
  const { lowest, highest } = match.totalRange;
  return t(`match.summary.${lowest === highest ? 'unknownTimeSameTotal' : 'unknownTimeRange'}`, {
    names: formatList(unknownNames),
    lowest,
    highest,
    total: match.total,
  });
}

export function describeMatch(formatter: Formatter, match: Match, names: Couple<string>) {
  const { t } = formatter;
  const statuses = match.poruthams.map(getPoruthamStatus);
  const metCount = statuses.filter((status) => status === 'met').length;
  const possibleCount = statuses.filter((status) => status !== 'notMet').length;
  return {
    total: formatScoreRange(match.totalRange),
    headline: t(`match.bands.${match.band ?? 'uncertain'}`),
    strengths: describeStrengths(formatter, match),
    unknownTimeNote: describeUnknownTimes(formatter, match, names),
    poruthamSummary: t(
      `match.summary.${metCount === possibleCount ? 'poruthams' : 'uncertainPoruthams'}`,
      {
        metCount,
        uncertainCount: possibleCount - metCount,
      },
    ),
    manglikSummary: t(`match.manglikComparisons.${match.manglikComparison ?? 'unknown'}`, names),
  };
}
