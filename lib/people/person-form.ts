import type { Person, PersonInput } from '@/lib/api/people';
import type { City } from '@/lib/geo/city';
import { findNearestCity } from '@/lib/geo/city-search';
import { parseLatitude, parseLongitude, parseUtcOffset } from '@/lib/geo/coordinates';
import { resolveLocalTime, toLocalDateTime, type LocalTimeResolution } from '@/lib/geo/time-zone';
import { formatCityLabel } from '@/lib/i18n/city-labels';
import type { people } from '@/lib/i18n/en/people';
import { formatUtcOffset } from '@/lib/i18n/numbers';
import { isAdult } from './person';

export const EARLIEST_BIRTH_DATE = '1900-01-01';
export const MAX_NAME_LENGTH = 80;
/** Coordinates within this many degrees of the chosen town keep the town's time zone. */
const SAME_ZONE_DEGREES = 2;

export type BirthPlace = Pick<Person, 'placeName' | 'hindiPlaceName' | 'lat' | 'lon' | 'tzName'>;
export type PersonFormErrorKey = keyof typeof people.errors;

export interface PersonFormValues {
  name: string;
  gender: Person['gender'] | null;
  birthDate: string | null;
  birthTime: string | null;
  isTimeUnknown: boolean;
  town: BirthPlace | null;
  /** The four text fields below apply only while this is true. */
  isManual: boolean;
  placeName: string;
  latitude: string;
  longitude: string;
  utcOffset: string;
  /** The user's answer for a skipped or repeated local time. */
  chosenOffsetMinutes: number | null;
  chartStyle: Person['chartStyle'];
}

export function toBirthPlace(city: City): BirthPlace {
  return {
    placeName: formatCityLabel(city, 'en'),
    hindiPlaceName: formatCityLabel(city, 'hi'),
    lat: city.latitude,
    lon: city.longitude,
    tzName: city.tzName,
  };
}

/** Returns the form fields that choosing `town` sets. */
export function createTownValues(town: BirthPlace | null) {
  return {
    town,
    placeName: town?.placeName ?? '',
    latitude: String(town?.lat ?? ''),
    longitude: String(town?.lon ?? ''),
    utcOffset: '',
  };
}

function listZoneOffsets(resolution: LocalTimeResolution): number[] {
  return resolution.candidates.map((candidate) => Math.round(candidate.utcOffsetMinutes));
}

function resolveBirthTime(date: string, time: string | null, tzName: string) {
  return resolveLocalTime({ date, time: time ?? '12:00', tzName });
}

export function createFormValues(
  person?: Person,
  chartStyle: Person['chartStyle'] = 'north',
): PersonFormValues {
  if (!person) {
    return {
      name: '',
      gender: null,
      birthDate: null,
      birthTime: null,
      isTimeUnknown: false,
      isManual: false,
      chosenOffsetMinutes: null,
      chartStyle,
      ...createTownValues(null),
    };
  }
  const {
    name,
    gender,
    birthDate,
    birthTime,
    placeName,
    hindiPlaceName,
    lat,
    lon,
    tzName,
    utcOffsetMinutes,
  } = person;
  const isManual = !listZoneOffsets(resolveBirthTime(birthDate, birthTime, tzName)).includes(
    utcOffsetMinutes,
  );
  return {
    name,
    gender,
    birthDate,
    birthTime,
    isManual,
    isTimeUnknown: birthTime === null,
    chosenOffsetMinutes: utcOffsetMinutes,
    chartStyle: person.chartStyle,
    ...createTownValues({ placeName, hindiPlaceName, lat, lon, tzName }),
    utcOffset: isManual ? formatUtcOffset(utcOffsetMinutes) : '',
  };
}

function normalizeText(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

function resolvePlace(values: PersonFormValues): BirthPlace | null {
  const { town } = values;
  if (!values.isManual) return town;
  const latitude = parseLatitude(values.latitude);
  const longitude = parseLongitude(values.longitude);
  if (!latitude.isValid || !longitude.isValid) return null;
  const [lat, lon] = [latitude.value, longitude.value];
  const placeName = normalizeText(values.placeName);
  const isNearTown =
    town !== null && Math.hypot(town.lat - lat, town.lon - lon) < SAME_ZONE_DEGREES;
  return {
    placeName,
    lat,
    lon,
    hindiPlaceName: placeName === town?.placeName ? town.hindiPlaceName : null,
    tzName: isNearTown ? town.tzName : findNearestCity({ latitude: lat, longitude: lon }).tzName,
  };
}

export interface ClockState {
  resolution: LocalTimeResolution;
  manualOffsetMinutes: number | null;
  /** Null until the user answers for a skipped or repeated time. */
  utcOffsetMinutes: number | null;
}

function parseManualOffset({ isManual, utcOffset }: PersonFormValues) {
  return isManual && utcOffset.trim() !== '' ? parseUtcOffset(utcOffset) : null;
}

/** Returns null while the date, the time or the place is missing or invalid. */
export function resolveClock(values: PersonFormValues): ClockState | null {
  const place = resolvePlace(values);
  const manualOffset = parseManualOffset(values);
  if (!place || !values.birthDate || (!values.birthTime && !values.isTimeUnknown)) return null;
  if (manualOffset && !manualOffset.isValid) return null;

  const resolution = resolveBirthTime(
    values.birthDate,
    values.isTimeUnknown ? null : values.birthTime,
    place.tzName,
  );
  const zoneOffset = listZoneOffsets(resolution).find(
    (offset) => resolution.kind === 'unique' || offset === values.chosenOffsetMinutes,
  );
  const manualOffsetMinutes = manualOffset && manualOffset.value;
  return {
    resolution,
    manualOffsetMinutes,
    utcOffsetMinutes: manualOffsetMinutes ?? zoneOffset ?? null,
  };
}

type FormErrors = Partial<Record<keyof PersonFormValues, PersonFormErrorKey>>;

function validateManualFields(values: PersonFormValues): FormErrors {
  const errors: FormErrors = {};
  const placeName = normalizeText(values.placeName);
  const manualOffset = parseManualOffset(values);
  if (placeName === '') errors.placeName = 'placeNameRequired';
  if (placeName.length > MAX_NAME_LENGTH) errors.placeName = 'nameTooLong';
  if (!parseLatitude(values.latitude).isValid) errors.latitude = 'latitude';
  if (!parseLongitude(values.longitude).isValid) errors.longitude = 'longitude';
  if (manualOffset && !manualOffset.isValid)
    errors.utcOffset = manualOffset.cause === 'ambiguous' ? 'offsetAmbiguous' : 'offset';
  return errors;
}

function validateForm(values: PersonFormValues, isSelf: boolean, now: Date): FormErrors {
  const errors = values.isManual ? validateManualFields(values) : {};
  const { birthDate } = values;
  const name = normalizeText(values.name);
  // Until a place is chosen, "today" is the date of the zone that is furthest ahead.
  const tzName = resolvePlace(values)?.tzName ?? 'Pacific/Kiritimati';

  if (name === '') errors.name = 'nameRequired';
  if (name.length > MAX_NAME_LENGTH) errors.name = 'nameTooLong';
  if (!values.gender) errors.gender = 'genderRequired';
  if (
    !birthDate ||
    birthDate < EARLIEST_BIRTH_DATE ||
    birthDate > toLocalDateTime(now, tzName).date
  )
    errors.birthDate = 'dateRange';
  else if (isSelf && !isAdult({ birthDate, tzName }, now)) errors.birthDate = 'underage';
  if (!values.birthTime && !values.isTimeUnknown) errors.birthTime = 'timeRequired';
  if (!values.town && !values.isManual) errors.town = 'placeRequired';
  if (resolveClock(values)?.utcOffsetMinutes === null) errors.chosenOffsetMinutes = 'clockRequired';
  return errors;
}

/** Turns form values into the API's input, which is null while any field has an error. */
export function parsePersonForm(
  values: PersonFormValues,
  isSelf: boolean,
  now: Date,
): { input: PersonInput | null; errors: FormErrors } {
  const errors = validateForm(values, isSelf, now);
  const { gender, birthDate, chartStyle } = values;
  const place = resolvePlace(values);
  const utcOffsetMinutes = resolveClock(values)?.utcOffsetMinutes ?? null;
  const hasErrors = Object.keys(errors).length > 0;
  if (hasErrors || !gender || !birthDate || !place || utcOffsetMinutes === null)
    return { input: null, errors };

  const name = normalizeText(values.name);
  const birthTime = values.isTimeUnknown ? null : values.birthTime;
  return {
    input: { name, gender, birthDate, birthTime, ...place, utcOffsetMinutes, chartStyle, isSelf },
    errors,
  };
}
