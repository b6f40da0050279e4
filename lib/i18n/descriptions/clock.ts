import type { ClockKind } from '../../geo/time-zone';
import { formatUtcOffset } from '../numbers';
import type { Translate } from '../translator';

/** Returns, for example, "UTC+6:30, war time". */
export function formatClock(
  t: Translate,
  { clock, utcOffsetMinutes }: { clock: ClockKind | 'manual'; utcOffsetMinutes: number },
): string {
  return t(`people.clocks.${clock}`, { offset: formatUtcOffset(utcOffsetMinutes) });
}
