/** Rules that choose the day on which a tithi is observed. docs/panchang.md states each one. */
import { findMoonrise } from '../astronomy/rise-set';
import { getItem } from '../collections';
import { getNakshatra, type Nakshatra } from '../jyotish/zodiac';
import { findLimbStart, listLimbSpans } from './limbs';
import { findTithiSpan, type Lunation } from './lunar-month';
import type { SolarCalendar, SolarDay } from './solar-day';
import {
  containsTime,
  getDuration,
  getOverlap,
  getPart,
  getTimeAtFraction,
  hasOverlap,
  type Span,
} from './span';

const ARUNODAYA_DAYS = 96 / (24 * 60);

const DAY_PARTS = {
  arunodaya: (day: SolarDay) => ({ start: day.start - ARUNODAYA_DAYS, end: day.start }),
  madhyahna: (day: SolarDay) => getPart(day.daytime, 3, 5),
  aparahna: (day: SolarDay) => getPart(day.daytime, 4, 5),
  sayahna: (day: SolarDay) => getPart(day.daytime, 5, 5),
  daytime: (day: SolarDay) => day.daytime,
  pradosh: (day: SolarDay) => getPart(day.night, 1, 5),
  nishita: (day: SolarDay) => getPart(day.night, 8, 15),
};

export type DayPart = keyof typeof DAY_PARTS;

export type DateReason =
  | DayPart
  | 'sunrise'
  | 'laterSunrise'
  | 'noSunrise'
  | 'wholeMorning'
  | 'shortMorning'
  | 'begunByNoon'
  | 'begunByAparahna'
  | 'begunByEvening'
  | 'beginsThisDay'
  | 'moonrise'
  | 'shravana'
  | 'rohini'
  | 'dwadashiEndsEarly'
  | 'bhadraDelay'
  | 'afterHolikaDahan';

export interface Observance {
  day: SolarDay;
  reason: DateReason;
  /** The part of the day in which the rite is held. */
  dayPart?: DayPart;
  /** The rite waits until this Julian day. */
  bhadraEnd?: number;
}

export interface TithiOccurrence {
  calendar: SolarCalendar;
  lunation: Lunation;
  tithiIndex: number;
  span: Span;
  /** The solar days that the tithi overlaps, in order. */
  days: SolarDay[];
}

type FestivalRule = (tithi: TithiOccurrence) => Observance;

export function getDayPartSpan(day: SolarDay, dayPart: DayPart): Span {
  return DAY_PARTS[dayPart](day);
}

export function findTithiOccurrence(
  calendar: SolarCalendar,
  lunation: Lunation,
  tithiIndex: number,
): TithiOccurrence {
  const span = findTithiSpan(lunation, tithiIndex);
  let day = calendar.getDayAt(span.start);
  const days = [day];
  while (day.end < span.end) {
    day = calendar.getNextDay(day);
    days.push(day);
  }
  return { calendar, lunation, tithiIndex, span, days };
}

function listSunriseDays({ span, days }: TithiOccurrence): SolarDay[] {
  return days.filter((day) => containsTime(span, day.start));
}

function listDaysTouching({ span, days }: TithiOccurrence, dayPart: DayPart): SolarDay[] {
  return days.filter((day) => hasOverlap(span, getDayPartSpan(day, dayPart)));
}

function hasNakshatra(span: Span, nakshatra: Nakshatra): boolean {
  return listLimbSpans('nakshatra', span).some(({ index }) => getNakshatra(index) === nakshatra);
}

/** Bhadra is the first half of a Purnima. */
function findBhadraEnd({ tithiIndex, span }: TithiOccurrence): number {
  return findLimbStart('karana', 2 * tithiIndex + 1, getTimeAtFraction(span, 0.5));
}

function chooseBySunrise(tithi: TithiOccurrence): Observance {
  const [day] = listSunriseDays(tithi);
  return day ? { day, reason: 'sunrise' } : { day: getItem(tithi.days, 0), reason: 'noSunrise' };
}

function chooseByLaterSunrise(tithi: TithiOccurrence): Observance {
  const [, day] = listSunriseDays(tithi);
  return day ? { day, reason: 'laterSunrise' } : chooseBySunrise(tithi);
}

function chooseByWholeMorning(tithi: TithiOccurrence): Observance {
  const observance = chooseBySunrise(tithi);
  if (observance.reason === 'noSunrise') return observance;
  return tithi.span.end >= getTimeAtFraction(observance.day.daytime, 1 / 5)
    ? { day: observance.day, reason: 'wholeMorning' }
    : { day: getItem(tithi.days, 0), reason: 'shortMorning' };
}

/** Returns the member of `days` whose `dayPart` the tithi covers most; the first on a tie. */
function findBestCoveredDay(span: Span, days: SolarDay[], dayPart: DayPart): SolarDay | undefined {
  const coverages = days.map((day) => {
    const partSpan = getDayPartSpan(day, dayPart);
    return getOverlap(span, partSpan) / getDuration(partSpan);
  });
  return days[coverages.indexOf(Math.max(...coverages))];
}

function chooseByCoverage(tithi: TithiOccurrence, dayPart: DayPart): Observance {
  const day = findBestCoveredDay(tithi.span, listDaysTouching(tithi, dayPart), dayPart);
  return day ? { day, reason: dayPart, dayPart } : { ...chooseBySunrise(tithi), dayPart };
}

function chooseByNishita(tithi: TithiOccurrence): Observance {
  const dayPart = 'nishita';
  const day = findBestCoveredDay(tithi.span, listDaysTouching(tithi, dayPart).reverse(), dayPart);
  if (day) return { day, reason: dayPart, dayPart };
  // The tithi lies between two nishitas, so it begins after midnight on the day of the second.
  return {
    day: findFirstDayBegunBy(tithi, (candidate) => getDayPartSpan(candidate, dayPart).start),
    reason: 'beginsThisDay',
    dayPart,
  };
}

function chooseByLastMadhyahna(tithi: TithiOccurrence): Observance {
  const dayPart = 'madhyahna';
  const day = listDaysTouching(tithi, dayPart).at(-1);
  return day ? { day, reason: dayPart, dayPart } : { ...chooseBySunrise(tithi), dayPart };
}

function chooseByArunodaya({ calendar, span, days }: TithiOccurrence): Observance {
  const dayPart = 'arunodaya';
  const day = days
    .map(calendar.getNextDay)
    .find((candidate) => hasOverlap(span, getDayPartSpan(candidate, dayPart)));
  return day
    ? { day, reason: dayPart, dayPart }
    : { day: getItem(days, 0), reason: 'beginsThisDay' };
}

function chooseByMoonrise(tithi: TithiOccurrence): Observance {
  const moonrise = findMoonrise(tithi.span.start, tithi.span.end, tithi.calendar.location);
  if (moonrise === null) return chooseBySunrise(tithi);
  return { day: tithi.calendar.getDayAt(moonrise), reason: 'moonrise' };
}

function findFirstDayBegunBy(
  { calendar, span, days }: TithiOccurrence,
  getDeadline: (day: SolarDay) => number,
): SolarDay {
  const day = getItem(days, 0);
  return span.start <= getDeadline(day) ? day : calendar.getNextDay(day);
}

function createBegunByRule(daytimeFraction: number, reason: DateReason): FestivalRule {
  return (tithi) => ({
    day: findFirstDayBegunBy(tithi, (day) => getTimeAtFraction(day.daytime, daytimeFraction)),
    reason,
  });
}

function chooseEkadashi(tithi: TithiOccurrence): Observance {
  const observance = chooseByLaterSunrise(tithi);
  if (observance.reason === 'noSunrise') return observance;
  const dwadashi = findTithiSpan(tithi.lunation, tithi.tithiIndex + 1);
  if (dwadashi.end >= observance.day.end) return observance;
  return { day: tithi.calendar.getPreviousDay(observance.day), reason: 'dwadashiEndsEarly' };
}

function chooseRakshaBandhan(tithi: TithiOccurrence): Observance {
  return { ...chooseByWholeMorning(tithi), bhadraEnd: findBhadraEnd(tithi) };
}

function chooseJanmashtami(tithi: TithiOccurrence): Observance {
  const dayPart = 'nishita';
  const [sunriseDay] = listSunriseDays(tithi);
  if (sunriseDay) {
    const nishita = getDayPartSpan(sunriseDay, dayPart);
    if (hasOverlap(tithi.span, nishita)) return { day: sunriseDay, reason: dayPart, dayPart };
    if (hasNakshatra(nishita, 'rohini')) return { day: sunriseDay, reason: 'rohini', dayPart };
  }
  const [day] = listDaysTouching(tithi, dayPart);
  return day ? { day, reason: dayPart, dayPart } : { ...chooseBySunrise(tithi), dayPart };
}

function chooseVijayadashami(tithi: TithiOccurrence): Observance {
  const dayPart = 'aparahna';
  const observance = chooseByCoverage(tithi, dayPart);
  const nextDay = tithi.calendar.getNextDay(observance.day);
  const isShravanaOnNextDay =
    containsTime(tithi.span, nextDay.start) &&
    hasNakshatra({ start: nextDay.start, end: nextDay.start }, 'shravana') &&
    hasNakshatra(getDayPartSpan(nextDay, dayPart), 'shravana') &&
    !hasNakshatra(getDayPartSpan(observance.day, dayPart), 'shravana');
  return isShravanaOnNextDay ? { day: nextDay, reason: 'shravana', dayPart } : observance;
}

function chooseHolikaDahan(tithi: TithiOccurrence): Observance {
  const { calendar, lunation, tithiIndex, span } = tithi;
  const dayPart = 'pradosh';
  const bhadraEnd = findBhadraEnd(tithi);
  const pradoshDays = listDaysTouching(tithi, dayPart);
  const [firstDay, secondDay] = pradoshDays;
  if (!firstDay) {
    const day = findFirstDayBegunBy(tithi, (candidate) => candidate.night.start);
    return { day, reason: 'beginsThisDay', dayPart, bhadraEnd };
  }
  if (secondDay) {
    const bhadraFreeSpan = { start: bhadraEnd, end: span.end };
    const day =
      pradoshDays.find((candidate) =>
        hasOverlap(bhadraFreeSpan, getDayPartSpan(candidate, dayPart)),
      ) ?? firstDay;
    return { day, reason: day === firstDay ? dayPart : 'bhadraDelay', dayPart, bhadraEnd };
  }
  const nextDay = calendar.getNextDay(firstDay);
  const isPratipadaLonger =
    getDuration(findTithiSpan(lunation, tithiIndex + 1)) > getDuration(span);
  const isDelayed =
    bhadraEnd > getTimeAtFraction(firstDay.night, 1 / 2) &&
    span.end >= getTimeAtFraction(nextDay.daytime, isPratipadaLonger ? 3 / 4 : 7 / 8);
  return isDelayed
    ? { day: nextDay, reason: 'bhadraDelay', dayPart }
    : { day: firstDay, reason: dayPart, dayPart, bhadraEnd };
}

function chooseHoli(tithi: TithiOccurrence): Observance {
  return {
    day: tithi.calendar.getNextDay(chooseHolikaDahan(tithi).day),
    reason: 'afterHolikaDahan',
  };
}

export const FESTIVAL_RULES = {
  sunrise: chooseBySunrise,
  laterSunrise: chooseByLaterSunrise,
  wholeMorning: chooseByWholeMorning,
  arunodaya: chooseByArunodaya,
  madhyahna: (tithi) => chooseByCoverage(tithi, 'madhyahna'),
  lastMadhyahna: chooseByLastMadhyahna,
  aparahna: (tithi) => chooseByCoverage(tithi, 'aparahna'),
  sayahna: (tithi) => chooseByCoverage(tithi, 'sayahna'),
  daytime: (tithi) => chooseByCoverage(tithi, 'daytime'),
  pradosh: (tithi) => chooseByCoverage(tithi, 'pradosh'),
  nishita: chooseByNishita,
  moonrise: chooseByMoonrise,
  begunByNoon: createBegunByRule(1 / 2, 'begunByNoon'),
  begunByAparahna: createBegunByRule(3 / 5, 'begunByAparahna'),
  begunByEvening: createBegunByRule(13 / 15, 'begunByEvening'),
  ekadashi: chooseEkadashi,
  rakshaBandhan: chooseRakshaBandhan,
  janmashtami: chooseJanmashtami,
  vijayadashami: chooseVijayadashami,
  holikaDahan: chooseHolikaDahan,
  holi: chooseHoli,
} satisfies Record<string, FestivalRule>;

export type FestivalRuleName = keyof typeof FESTIVAL_RULES;
