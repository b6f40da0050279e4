import { ARCSECONDS_PER_DEGREE, getSeparation } from '../lib/astronomy/angles';
import { toJulianDay } from '../lib/astronomy/julian-day';
import fixture from './fixtures/reference-charts.json';

/** 300 births from 1900 to 2030, with their Swiss Ephemeris values. */
export const REFERENCE_CHARTS = fixture.charts.map((chart) => ({
  ...chart,
  julianDayUt: toJulianDay(new Date(chart.utc)),
}));

export function getErrorArcseconds(actualDegrees: number, expectedDegrees: number): number {
  return getSeparation(actualDegrees, expectedDegrees) * ARCSECONDS_PER_DEGREE;
}
