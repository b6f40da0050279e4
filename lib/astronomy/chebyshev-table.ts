import { getItem } from '../collections';
import { ARCSECONDS_PER_DEGREE, normalizeDegrees } from './angles';

/** Coefficients are stored as integers in units of 0.01″. */
export const UNITS_PER_DEGREE = 100 * ARCSECONDS_PER_DEGREE;

/** One body's sidereal longitude, as a Chebyshev series for each of its equal intervals. */
export interface ChebyshevTable {
  startJulianDayTt: number;
  intervalDays: number;
  /** One line per interval, with comma-separated coefficients from degree 0 upwards. */
  coefficientLines: string;
}

export interface Motion {
  /** Degrees in [0, 360). */
  longitude: number;
  /** Degrees per day; negative when retrograde. */
  dailySpeed: number;
}

/** Evaluates the series and its derivative at `x` in [-1, 1] with Clenshaw's recurrence. */
function evaluateSeries(coefficients: number[], x: number, intervalDays: number): Motion {
  const twoX = 2 * x;
  let sum = 0;
  let previousSum = 0;
  let slope = 0;
  let previousSlope = 0;
  for (let degree = coefficients.length - 1; degree > 0; degree -= 1) {
    const nextSlope = twoX * slope - previousSlope + 2 * sum;
    previousSlope = slope;
    slope = nextSlope;
    const nextSum = twoX * sum - previousSum + (coefficients[degree] ?? 0);
    previousSum = sum;
    sum = nextSum;
  }
  return {
    longitude: normalizeDegrees(x * sum - previousSum + (coefficients[0] ?? 0)),
    dailySpeed: (2 * (x * slope - previousSlope + sum)) / intervalDays,
  };
}

/** Returns an evaluator of `table`, which parses an interval when it is first needed. */
export function createTableEvaluator(table: ChebyshevTable): (julianDayTt: number) => Motion {
  const { startJulianDayTt, intervalDays } = table;
  const seriesByInterval = new Map<number, number[]>();
  let lines: string[] | undefined;

  function parseSeries(intervalIndex: number, julianDayTt: number): number[] {
    lines ??= table.coefficientLines.split('\n');
    if (!(intervalIndex >= 0 && intervalIndex < lines.length)) {
      const endJulianDayTt = startJulianDayTt + lines.length * intervalDays;
      throw new RangeError(
        `julianDayTt ${julianDayTt} is outside the ephemeris range [${startJulianDayTt}, ${endJulianDayTt})`,
      );
    }
    const series = getItem(lines, intervalIndex)
      .split(',')
      .map((units) => Number(units) / UNITS_PER_DEGREE);
    seriesByInterval.set(intervalIndex, series);
    return series;
  }

  return (julianDayTt) => {
    const position = (julianDayTt - startJulianDayTt) / intervalDays;
    const intervalIndex = Math.floor(position);
    const series = seriesByInterval.get(intervalIndex) ?? parseSeries(intervalIndex, julianDayTt);
    return evaluateSeries(series, 2 * (position - intervalIndex) - 1, intervalDays);
  };
}
