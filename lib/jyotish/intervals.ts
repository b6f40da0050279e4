import type { Interval } from './chart-types';

export { containsInstant } from '../panchang/span';

export function doIntervalsOverlap(first: Interval, second: Interval): boolean {
  return (
    first.start.getTime() < second.end.getTime() && second.start.getTime() < first.end.getTime()
  );
}

/** Returns the part that two overlapping intervals share. */
export function intersectIntervals(first: Interval, second: Interval): Interval {
  return {
    start: first.start.getTime() > second.start.getTime() ? first.start : second.start,
    end: first.end.getTime() < second.end.getTime() ? first.end : second.end,
  };
}

export function getDurationMs({ start, end }: Interval): number {
  return end.getTime() - start.getTime();
}

/** Returns how much of `interval` has passed at `instant`, limited to [0, 1]. */
export function getElapsedFraction(interval: Interval, instant: Date): number {
  const fraction = (instant.getTime() - interval.start.getTime()) / getDurationMs(interval);
  return Math.min(1, Math.max(0, fraction));
}

/** Adds calendar years in UTC. */
export function addYears(instant: Date, yearCount: number): Date {
  const result = new Date(instant);
  result.setUTCFullYear(instant.getUTCFullYear() + yearCount);
  return result;
}
