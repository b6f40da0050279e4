import { useQuery } from '@tanstack/react-query';
import { readResponse, useApi } from './client';
import type { components } from './generated/schema';

export type Entitlement = components['schemas']['Entitlement'];
export type Feature = components['schemas']['Feature'];
export type OneOffType = Entitlement['unlocks'][number]['type'];

export const FEATURES: readonly Feature[] = [
  'people',
  'questions',
  'palmScans',
  'ownReadings',
  'addedPersonReadings',
  'compatibilityReports',
];

/** Invalidate it after any call that may use a quota. */
export const ENTITLEMENT_QUERY_KEY = ['entitlement'];

/** For showing limits and locks. The server alone decides whether a call is allowed. */
export function useEntitlement() {
  const api = useApi();
  return useQuery({
    queryKey: ENTITLEMENT_QUERY_KEY,
    queryFn: () => readResponse(api.GET('/entitlement')),
  });
}

export function hasUnlock(
  { unlocks }: Entitlement,
  type: OneOffType,
  personIds: readonly string[],
): boolean {
  return unlocks.some(
    (unlock) => unlock.type === type && personIds.every((id) => unlock.personIds.includes(id)),
  );
}
