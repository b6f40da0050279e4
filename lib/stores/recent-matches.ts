import type { Couple } from '@/lib/jyotish/match/moon-profile';
import { createAccountStore } from './account-store';

const MAX_RECENT_MATCHES = 10;

/** Person ids, newest first. Scores are recalculated, so they follow edited birth details. */
export const useRecentMatchesStore = createAccountStore<{ coupleIds: Couple<string>[] }>(
  'recentMatches',
  1,
  { coupleIds: [] },
);

function listOtherCouples({ bride, groom }: Couple<string>): Couple<string>[] {
  return useRecentMatchesStore
    .getState()
    .coupleIds.filter((ids) => ids.bride !== bride || ids.groom !== groom);
}

export function addRecentMatch(ids: Couple<string>) {
  useRecentMatchesStore.setState({
    coupleIds: [ids, ...listOtherCouples(ids)].slice(0, MAX_RECENT_MATCHES),
  });
}

export function removeRecentMatch(ids: Couple<string>) {
  useRecentMatchesStore.setState({ coupleIds: listOtherCouples(ids) });
}
