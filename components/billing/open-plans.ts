import { router } from 'expo-router';
import type { Feature } from '@/lib/api/entitlement';
import { hasErrorCode } from '@/lib/api/errors';

/**
 * Opens Plans with the reason that `feature` is blocked. With `personIds`, Plans also offers the
 * one-off report: Hand and Stars for one person, or the match report for two.
 */
export function openPlans(feature?: Feature, personIds?: readonly string[]) {
  router.push({ pathname: '/plans', params: { feature, personIds: personIds?.join(',') } });
}

export function openPlansIfBlocked(error: unknown, personIds?: readonly string[]) {
  if (hasErrorCode(error, 'planLimitReached')) openPlans(error.details?.feature, personIds);
}
