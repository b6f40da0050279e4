import { findSignSpans } from '../astronomy/events';
import { fromJulianDay, toJulianDay } from '../astronomy/julian-day';
import type { Interval } from './chart-types';
import type { Planet } from './zodiac';

export interface TransitSpan extends Interval {
  signIndex: number;
  isRetrogradeEntry: boolean;
}

/** Splits `range` into the stays of `planet` in each sign. */
export function listTransitSpans(planet: Planet, range: Interval): TransitSpan[] {
  return findSignSpans(planet, toJulianDay(range.start), toJulianDay(range.end)).map((span) => ({
    signIndex: span.signIndex,
    isRetrogradeEntry: span.isRetrogradeEntry,
    start: fromJulianDay(span.startJulianDay),
    end: fromJulianDay(span.endJulianDay),
  }));
}
