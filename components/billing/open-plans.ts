import { router } from 'expo-router';
import { ENTITLEMENT_QUERY_KEY, type Feature } from '@/lib/api/entitlement';
import { hasErrorCode } from '@/lib/api/errors';
import { queryClient } from '@/lib/api/query-client';

/**
 * Opens Plans with the reason that `feature` is blocked. With `personIds`, Plans also offers the
 * one-off report: Hand and Stars for one person, or the match report for two.
 */
export function openPlans(feature?: Feature, personIds?: readonly string[]) {
  router.navigate({ pathname: '/plans', params: { feature, personIds: personIds?.join(',') } });
}

export function openPlansIfBlocked(error: unknown, personIds?: readonly string[]) {
  if (!hasErrorCode(error, 'planLimitReached')) return;
  // The cached entitlement allowed the call, so it is out of date.
  void queryClient.invalidateQueries({ queryKey: ENTITLEMENT_QUERY_KEY });
  openPlans(error.details?.feature, personIds);
}

/** Removes the reason from the open Plans screen, once a purchase may have lifted the limit. */
export function clearBlockedFeature() {
  router.setParams({ feature: undefined });
}
