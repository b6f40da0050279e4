/** The offsets that a zone has used: moment-timezone's data joined with the generated overlay. */
import packedData from 'moment-timezone/data/packed/latest.json';
// The build without data. The main entry point would index every zone at import.
import moment from 'moment-timezone/moment-timezone';

import { getItem } from '../collections';
import { DAY_MS } from './civil-date';
import { DAYLIGHT_RANGES, ZONES_BEFORE_1970 } from './generated/time-zone-overlay';

export type ClockKind = 'standard' | 'daylight' | 'war' | 'localMean';

/** An interval with one UTC offset; `endMs` is exclusive. */
export interface ZonePeriod {
  startMs: number;
  endMs: number;
  offsetSeconds: number;
  abbreviation: string;
}

const WAR_START_MS = Date.UTC(1939, 8, 1);
const WAR_END_MS = Date.UTC(1945, 8, 2);
const MAX_SUMMER_TIME_MS = 215 * DAY_MS;

const periodsByTzName = new Map<string, ZonePeriod[]>();

function findPackedZone(tzName: string): string | undefined {
  const link = packedData.links.find((entry) => entry.endsWith(`|${tzName}`));
  const prefix = link ? link.slice(0, link.indexOf('|') + 1) : `${tzName}|`;
  return packedData.zones.find((zone) => zone.startsWith(prefix));
}

function unpackPeriods(packedZone: string): ZonePeriod[] {
  const { abbrs, offsets, untils } = moment.tz.unpack(packedZone);
  return untils.map((endMs, index) => ({
    startMs: untils[index - 1] ?? -Infinity,
    endMs,
    // moment counts minutes west of Greenwich. Subtracting from 0 avoids -0.
    offsetSeconds: 0 - Math.round(getItem(offsets, index) * 60),
    abbreviation: getItem(abbrs, index),
  }));
}

function loadPeriods(tzName: string): ZonePeriod[] {
  const packedZone = findPackedZone(tzName);
  if (!packedZone) throw new RangeError(`tzName "${tzName}" is not an IANA time zone`);
  const periods = unpackPeriods(packedZone);
  const packedOverlay = ZONES_BEFORE_1970[tzName];
  if (!packedOverlay) return periods;
  return [
    ...unpackPeriods(packedOverlay).map((period) => ({
      ...period,
      endMs: Math.min(period.endMs, 0),
    })),
    ...periods
      .filter((period) => period.endMs > 0)
      .map((period) => ({ ...period, startMs: Math.max(period.startMs, 0) })),
  ];
}

export function isTimeZoneName(text: string): boolean {
  return findPackedZone(text) !== undefined;
}

/** Returns the period that contains `epochMs`. A zone is unpacked on first use. */
export function findZonePeriod(tzName: string, epochMs: number): ZonePeriod {
  let periods = periodsByTzName.get(tzName);
  if (!periods) {
    periods = loadPeriods(tzName);
    periodsByTzName.set(tzName, periods);
  }
  let low = 0;
  let high = periods.length - 1;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (epochMs < getItem(periods, middle).endMs) high = middle;
    else low = middle + 1;
  }
  return getItem(periods, low);
}

function isDaylightTime(tzName: string, period: ZonePeriod, epochMs: number): boolean {
  // The instant of a skipped time lies just outside its period.
  const minute = Math.min(Math.max(epochMs, period.startMs), period.endMs - 1) / 60_000;
  return (DAYLIGHT_RANGES[tzName]?.split('|') ?? []).some((range) => {
    const [offsetSeconds, startMinute = 0, endMinute = 0] = range.split(' ').map(Number);
    return offsetSeconds === period.offsetSeconds && minute >= startMinute && minute < endMinute;
  });
}

/** War time is daylight time that began in the Second World War and outlasted a summer. */
export function classifyClock(tzName: string, period: ZonePeriod, epochMs: number): ClockKind {
  const { startMs, endMs, abbreviation } = period;
  if (isDaylightTime(tzName, period, epochMs)) {
    const startedInWar = startMs >= WAR_START_MS && startMs < WAR_END_MS;
    return startedInWar && endMs - startMs > MAX_SUMMER_TIME_MS ? 'war' : 'daylight';
  }
  return abbreviation.endsWith('MT') && abbreviation !== 'GMT' ? 'localMean' : 'standard';
}
