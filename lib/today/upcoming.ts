import { countDaysBetween } from '../geo/civil-date';
import { isAlertActive, type SkyEvent } from '../alerts/sky-events';
import { isAnnualFestival, type Festival } from '../panchang/festivals';

export type UpcomingItem =
  { date: string; festival: Festival } | { date: string; skyEventKind: SkyEvent['kind'] };

/**
 * Selects, in date order, the first annual festival and the first monthly observance after `today`,
 * and the next sky event of each kind unless its alert is active. Both lists must be in date order.
 */
export function selectUpcoming(
  festivals: readonly Festival[],
  skyEvents: readonly SkyEvent[],
  today: string,
): UpcomingItem[] {
  const laterFestivals = festivals.filter(({ date }) => date > today);
  const selectedFestivals = [
    laterFestivals.find(isAnnualFestival),
    laterFestivals.find((festival) => !isAnnualFestival(festival)),
  ].filter((festival) => festival !== undefined);

  const selectedEvents = [
    skyEvents.find(({ kind }) => kind === 'retrograde'),
    skyEvents.find(({ kind }) => kind === 'fullMoon'),
  ]
    .filter((event) => event !== undefined)
    .filter((event) => !isAlertActive(event, today));

  return [
    ...selectedFestivals.map((festival) => ({ date: festival.date, festival })),
    ...selectedEvents.map(({ kind, startDate }) => ({ date: startDate, skyEventKind: kind })),
  ].sort((first, second) => countDaysBetween(second.date, first.date));
}
