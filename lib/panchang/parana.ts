import type { SolarDay } from './solar-day';
import { getPart, getTimeAtFraction, type Span } from './span';

/**
 * Returns the span in which an Ekadashi fast is broken on `day`, the day after the fast. It follows
 * Hari Vasara, the first quarter of Dwadashi, and lies in the morning or else after midday.
 */
export function getParanaSpan(day: SolarDay, dwadashi: Span): Span {
  const morning = getPart(day.daytime, 1, 5);
  if (dwadashi.end <= day.start) return morning;

  const hariVasaraEnd = getTimeAtFraction(dwadashi, 1 / 4);
  const afternoon = getPart(day.daytime, 4, 5);
  const allowedSpan = [morning, afternoon].find(({ end }) => hariVasaraEnd < end) ?? {
    start: hariVasaraEnd,
    end: day.end,
  };
  return {
    start: Math.max(allowedSpan.start, hariVasaraEnd),
    end: Math.min(allowedSpan.end, dwadashi.end),
  };
}
