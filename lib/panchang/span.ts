import { fromJulianDay } from '../astronomy/julian-day';

/** A half-open time span, `[start, end)`, in Julian days UT. Calculations use this form. */
export interface Span {
  start: number;
  end: number;
}

/** A half-open time span, `[start, end)`. Results use this form. */
export interface Interval {
  start: Date;
  end: Date;
}

export function toInterval({ start, end }: Span): Interval {
  return { start: fromJulianDay(start), end: fromJulianDay(end) };
}

export function getDuration({ start, end }: Span): number {
  return end - start;
}

export function containsTime({ start, end }: Span, julianDayUt: number): boolean {
  return start <= julianDayUt && julianDayUt < end;
}

export function containsInstant({ start, end }: Interval, instant: Date): boolean {
  return start <= instant && instant < end;
}

/** Returns the common duration in days, or 0. */
export function getOverlap(first: Span, second: Span): number {
  return Math.max(0, Math.min(first.end, second.end) - Math.max(first.start, second.start));
}

export function hasOverlap(first: Span, second: Span): boolean {
  return getOverlap(first, second) > 0;
}

/** Returns the time at `fraction` (0 to 1) of `span`. */
export function getTimeAtFraction(span: Span, fraction: number): number {
  return span.start + getDuration(span) * fraction;
}

/** Returns part `partNumber`, counted from 1, of `partCount` equal parts. */
export function getPart(span: Span, partNumber: number, partCount: number): Span {
  return {
    start: getTimeAtFraction(span, (partNumber - 1) / partCount),
    end: getTimeAtFraction(span, partNumber / partCount),
  };
}

/** Returns the time common to two sorted lists of disjoint spans. */
export function intersectSpans(firstSpans: readonly Span[], secondSpans: readonly Span[]): Span[] {
  return firstSpans.flatMap((first) =>
    secondSpans
      .filter((second) => hasOverlap(first, second))
      .map((second) => ({
        start: Math.max(first.start, second.start),
        end: Math.min(first.end, second.end),
      })),
  );
}

/** Joins the members of a sorted list of spans that touch. */
export function mergeSpans(spans: readonly Span[]): Span[] {
  const mergedSpans: Span[] = [];
  for (const { start, end } of spans) {
    const previous = mergedSpans.at(-1);
    if (previous && previous.end >= start) previous.end = end;
    else mergedSpans.push({ start, end });
  }
  return mergedSpans;
}
