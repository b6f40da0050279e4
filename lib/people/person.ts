import type { Person } from '@/lib/api/people';
import { ADULT_AGE, getAgeInYears } from '@/lib/geo/civil-date';
import { toLocalDateTime } from '@/lib/geo/time-zone';
import { replaceBreakingSpaces } from '@/lib/i18n/city-clock';
import type { Formatter } from '@/lib/i18n/formatter';
import type { BirthDetails } from '@/lib/jyotish/chart-types';

/** Titles, and the English initials that Hindi spells out. */
// prettier-ignore
const NAME_PREFIXES = new Set([
  'dr', 'prof', 'mr', 'mrs', 'ms', 'miss', 'shri', 'smt', 'sushri', 'km', 'pt', 'md', 'mohd',
  'डॉ', 'डा', 'प्रो', 'श्री', 'श्रीमती', 'सुश्री', 'कु', 'पं', 'मो',
  'बी', 'सी', 'डी', 'जी', 'एच', 'जे', 'के', 'एल', 'एम', 'एन', 'पी', 'आर', 'एस', 'टी', 'वी',
]);

export function toBirthDetails(person: Person): BirthDetails {
  return {
    birthDate: person.birthDate,
    birthTime: person.birthTime,
    latitude: person.lat,
    longitude: person.lon,
    tzName: person.tzName,
    utcOffsetMinutes: person.utcOffsetMinutes,
  };
}

export function isAdult(
  { birthDate, tzName }: Pick<Person, 'birthDate' | 'tzName'>,
  now: Date,
): boolean {
  return getAgeInYears(birthDate, toLocalDateTime(now, tzName).date) >= ADULT_AGE;
}

/** Returns the first word that is neither a title nor an initial: "Asha" for "Dr. K. Asha Rao". */
export function getFirstName({ name }: Pick<Person, 'name'>): string {
  const words = name.split(/[\s.,॰]+/).filter(Boolean);
  return words.find((word) => word.length > 1 && !NAME_PREFIXES.has(word.toLowerCase())) ?? name;
}

export function formatPlaceName(
  place: Pick<Person, 'placeName' | 'hindiPlaceName'>,
  { language }: Formatter,
): string {
  return (language === 'hi' && place.hindiPlaceName) || place.placeName;
}

/** Returns the town without its state and country. */
export function formatTownName(person: Person, formatter: Formatter): string {
  return formatPlaceName(person, formatter).replace(/,.*/, '');
}

/** Returns, for example, "14 Aug 1992 · 9:20 am · Jaipur". */
export function formatBirthSummary(person: Person, formatter: Formatter): string {
  const time = person.birthTime === null ? [] : [formatter.formatTime(person.birthTime)];
  const dateAndTime = [formatter.formatDate(person.birthDate), ...time].map(replaceBreakingSpaces);
  return [...dateAndTime, formatTownName(person, formatter)].join(' · ');
}
