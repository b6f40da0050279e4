import { hasUnlock, type Entitlement } from '../api/entitlement';
import type { Person } from '../api/people';
import type { ReadingSummary } from '../api/readings';
import { listRequestPeople, type ReadingRequest } from './reading-input';

/** What a new reading would cost. It only informs the screens; the server decides. */
export type ReadingAccess =
  | { type: 'included' }
  | { type: 'counted'; counter: 'readings' | 'compatibilityReports'; remainingCount: number }
  | { type: 'locked'; feature: 'ownReadings' | 'addedPersonReadings' | 'compatibilityReports' };

export function getReadingAccess(entitlement: Entitlement, request: ReadingRequest): ReadingAccess {
  const { limits, usage } = entitlement;
  const count = (counter: 'readings' | 'compatibilityReports'): ReadingAccess | null => {
    const remainingCount = limits[counter] - usage[counter];
    return remainingCount > 0 ? { type: 'counted', counter, remainingCount } : null;
  };

  if (request.kind === 'compatibility') {
    const personIds = [request.person.id, request.partner.id];
    if (hasUnlock(entitlement, 'kundliMatch', personIds)) return { type: 'included' };
    return (
      count('compatibilityReports') ??
      count('readings') ?? { type: 'locked', feature: 'compatibilityReports' }
    );
  }
  if (!request.person.isSelf)
    return count('readings') ?? { type: 'locked', feature: 'addedPersonReadings' };
  return limits.ownReadings ? { type: 'included' } : { type: 'locked', feature: 'ownReadings' };
}

export function listReadingPeople(
  { personId, partnerId }: ReadingSummary,
  people: readonly Person[],
): Person[] {
  return [personId, partnerId].flatMap((id) => people.filter((person) => person.id === id));
}

/** Whether the birth details of anyone in the reading have changed since it was written. */
export function isOutdated(reading: ReadingSummary, people: readonly Person[]): boolean {
  return listReadingPeople(reading, people).some(
    ({ id, birthDetailsVersion }) =>
      birthDetailsVersion >
      ((id === reading.personId
        ? reading.birthDetailsVersion
        : reading.partnerBirthDetailsVersion) ?? 0),
  );
}

/** Returns the saved reading that `request` would get again, free, on `date`. */
export function findCurrentReading(
  readings: readonly ReadingSummary[],
  request: ReadingRequest,
  date: string,
): ReadingSummary | undefined {
  const people = listRequestPeople(request);
  return readings.find(
    (reading) =>
      reading.kind === request.kind &&
      (reading.periodEnd === null || date <= reading.periodEnd) &&
      listReadingPeople(reading, people).length === people.length &&
      !isOutdated(reading, people),
  );
}
