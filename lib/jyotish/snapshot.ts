import type { BirthChart, Gender } from './chart-types';
import { checkKaalSarp } from './kaal-sarp';
import { checkManglik } from './manglik';
import type { Match } from './match/match';
import { computeMoonDayRange } from './sensitivity';
import { buildChartFacts } from './snapshot-chart';
import {
  findSaturnCycles,
  listDashas,
  listSlowTransits,
  listTimingWindows,
  listWeekDays,
  type SnapshotDay,
} from './snapshot-periods';
import { findYogas } from './yogas';
import { getPlanet } from './zodiac';

export { buildChartFacts } from './snapshot-chart';

export interface SnapshotQuery extends SnapshotDay {
  chart: BirthChart;
  gender: Gender;
}

function listPossibleMoons(chart: BirthChart) {
  if (chart.ascendant) {
    const { signIndex, nakshatraIndex } = getPlanet(chart.planets, 'moon');
    return { possibleMoonSignIndexes: [signIndex], possibleMoonNakshatraIndexes: [nakshatraIndex] };
  }
  const { signs, nakshatras } = computeMoonDayRange(chart);
  return {
    possibleMoonSignIndexes: signs.map(({ index }) => index),
    possibleMoonNakshatraIndexes: nakshatras.map(({ index }) => index),
  };
}

/**
 * Returns every fact that the server needs to write a reading or an answer. The API's generated
 * `ChartSnapshot` type checks the result where it is sent.
 */
export function buildChartSnapshot({ chart, gender, ...day }: SnapshotQuery) {
  const { status, houseFromAscendant, houseFromMoon, cancellations } = checkManglik(chart);
  return {
    version: 1 as const,
    date: day.date,
    ...buildChartFacts(chart),
    ...listPossibleMoons(chart),
    dashas: listDashas(chart, day),
    yogas: findYogas(chart, gender).map(({ key, planets, isChallenging }) => ({
      key,
      planets,
      isChallenging,
    })),
    manglik: {
      status,
      houseFromAscendant,
      houseFromMoon,
      cancellations: cancellations.map(({ kind }) => kind),
    },
    kaalSarp: checkKaalSarp(chart).status,
    ...findSaturnCycles(chart, day),
    transits: listSlowTransits(chart, day),
    days: listWeekDays(chart, day),
    timingWindows: listTimingWindows(chart, day),
  };
}

export function buildMatchSnapshot({ total, totalRange, band, kootas, manglikComparison }: Match) {
  return {
    total,
    totalRange,
    band,
    kootas: kootas.map(({ name, score, max, range, cancellation }) => ({
      name,
      score,
      max,
      range,
      isCancelled: cancellation !== null,
    })),
    manglikComparison,
  };
}
