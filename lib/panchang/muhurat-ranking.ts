import { getSiderealLongitude } from '../astronomy/ephemeris';
import { getTara, scoreTara, type Tara } from '../jyotish/match/kootas';
import { countSigns, createMoonProfile } from '../jyotish/match/moon-profile';
import type { House } from '../jyotish/zodiac';
import { getRahuKaal } from './day-periods';
import { listLimbSpans, type Limb } from './limbs';
import { getWeekday, type Weekday } from './names';
import type { SolarDay } from './solar-day';
import { getTimeAtFraction, hasOverlap, toInterval, type Interval, type Span } from './span';

const FAVOURABLE_WEEKDAYS: readonly Weekday[] = ['monday', 'wednesday', 'thursday', 'friday'];
const FAVOURABLE_MOON_HOUSES: readonly House[] = [1, 3, 6, 7, 10, 11];
/** About a second: keeps a limb that only touches a window's edge out of its lists. */
const EDGE_MARGIN_DAYS = 1e-5;

/** The transiting Moon at the middle of a window, judged from one person's natal Moon. */
export interface PersonalStrength {
  tara: Tara;
  isTaraFavourable: boolean;
  moonHouse: House;
  isMoonHouseFavourable: boolean;
}

export interface MuhuratWindow extends Interval {
  /** The date of the sunrise-to-sunrise day; `start` can fall after midnight. */
  date: string;
  weekdayIndex: number;
  isWeekdayFavourable: boolean;
  nakshatraIndexes: number[];
  tithiIndexes: number[];
  /** Set when the day's Rahu Kaal overlaps the window. */
  rahuKaal: Interval | null;
  personalStrength: PersonalStrength | null;
}

function listLimbIndexes(limb: Limb, { start, end }: Span): number[] {
  const innerSpan = { start: start + EDGE_MARGIN_DAYS, end: end - EDGE_MARGIN_DAYS };
  return listLimbSpans(limb, innerSpan).map(({ index }) => index);
}

function getPersonalStrength(span: Span, natalMoonLongitude: number): PersonalStrength {
  const natalMoon = createMoonProfile(natalMoonLongitude);
  const transitMoon = createMoonProfile(
    getSiderealLongitude('moon', getTimeAtFraction(span, 1 / 2)),
  );
  const tara = getTara(natalMoon, transitMoon);
  const moonHouse = countSigns(natalMoon, transitMoon);
  return {
    tara,
    isTaraFavourable: scoreTara(tara) > 0,
    moonHouse,
    isMoonHouseFavourable: FAVOURABLE_MOON_HOUSES.includes(moonHouse),
  };
}

export function createMuhuratWindow(
  day: SolarDay,
  span: Span,
  natalMoonLongitude: number | undefined,
): MuhuratWindow {
  const rahuKaal = getRahuKaal(day);
  return {
    date: day.date,
    ...toInterval(span),
    weekdayIndex: day.weekdayIndex,
    isWeekdayFavourable: FAVOURABLE_WEEKDAYS.includes(getWeekday(day.weekdayIndex)),
    nakshatraIndexes: listLimbIndexes('nakshatra', span),
    tithiIndexes: listLimbIndexes('tithi', span),
    rahuKaal: rahuKaal && hasOverlap(rahuKaal, span) ? toInterval(rahuKaal) : null,
    personalStrength:
      natalMoonLongitude === undefined ? null : getPersonalStrength(span, natalMoonLongitude),
  };
}

const RANKING_CRITERIA: ((window: MuhuratWindow) => number)[] = [
  ({ isWeekdayFavourable }) => Number(isWeekdayFavourable),
  ({ personalStrength }) => Number(personalStrength?.isTaraFavourable ?? false),
  ({ personalStrength }) => Number(personalStrength?.isMoonHouseFavourable ?? false),
  ({ start, end }) => end.getTime() - start.getTime(),
];

/** Orders the better window first, by the first criterion on which the two differ. */
export function compareWindows(first: MuhuratWindow, second: MuhuratWindow): number {
  for (const getScore of RANKING_CRITERIA) {
    const difference = getScore(second) - getScore(first);
    if (difference !== 0) return difference;
  }
  return first.start.getTime() - second.start.getTime();
}
