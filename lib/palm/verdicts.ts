import type { CombinedRow } from '@/lib/api/hand-and-stars';

export const VERDICT_COLORS = { agree: 'success', partial: 'accent', differ: 'danger' } as const;

const VERDICTS = ['agree', 'partial', 'differ'] as const;

/** Leaves out a verdict that no row has. */
export function countVerdicts(rows: readonly CombinedRow[]) {
  return VERDICTS.map((verdict) => ({
    verdict,
    count: rows.filter((row) => row.verdict === verdict).length,
  })).filter(({ count }) => count > 0);
}
