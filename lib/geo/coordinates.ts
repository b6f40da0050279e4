/** Parses coordinates and UTC offsets as people type them. */
import { normalizeDigits } from '../i18n/numbers';

export type ParseResult<Cause extends string> =
  { isValid: true; value: number } | { isValid: false; cause: Cause };

/**
 * `wrongAxis`: a latitude with E or W, or a longitude with N or S.
 * `conflictingSign`: a sign that contradicts the direction, as in "-26 N".
 */
export type CoordinateErrorCause =
  'empty' | 'unreadable' | 'outOfRange' | 'wrongAxis' | 'conflictingSign';

/** `ambiguous`: "5.30" can mean 5 h 30 min or 5.3 h. */
export type UtcOffsetErrorCause = 'empty' | 'unreadable' | 'outOfRange' | 'ambiguous';

const MAX_TEXT_LENGTH = 40;
const MIN_UTC_OFFSET_MINUTES = -12 * 60;
const MAX_UTC_OFFSET_MINUTES = 14 * 60;

const DIRECTION_WORDS: [RegExp, string][] = [
  [/north|उत्तरी?/, 'n'],
  [/south|दक्षिणी?/, 's'],
  [/east|पूर्वी?/, 'e'],
  [/west|पश्चिमी?/, 'w'],
];

function acceptValue(value: number) {
  // Adding 0 turns -0 into 0.
  return { isValid: true, value: value + 0 } as const;
}

function rejectText<Cause extends string>(cause: Cause) {
  return { isValid: false, cause } as const;
}

function normalizeText(text: string): string {
  return normalizeDigits(text)
    .toLowerCase()
    .replace(/[−–—]/g, '-')
    .replace(/(\d),(\d)/g, '$1.$2')
    .replace(/[\u200b-\u200f]/g, '')
    .trim();
}

/** Sums units, sixtieths and 3600ths; NaN if a subdivision reaches 60. */
function sumSexagesimal([units = 0, minutes = 0, seconds = 0]: number[]): number {
  return minutes < 60 && seconds < 60 ? units + minutes / 60 + seconds / 3600 : NaN;
}

function parseCoordinate(
  text: string,
  maxDegrees: number,
  [positiveDirection, negativeDirection]: [string, string],
): ParseResult<CoordinateErrorCause> {
  const normalizedText = DIRECTION_WORDS.reduce(
    (result, [word, letter]) => result.replace(word, letter),
    normalizeText(text),
  );
  if (normalizedText === '') return rejectText('empty');
  if (normalizedText.length > MAX_TEXT_LENGTH) return rejectText('unreadable');

  const direction = /[nsew]/.exec(normalizedText)?.[0];
  const numberText = normalizedText
    .replace(/[nsew]/, ' ')
    .replace(/[°º˚'′’"″”:\s]+/g, ' ')
    .trim();
  const [, sign, digits] = /^([+-]?) ?((?:\d+ ){0,2}\d*\.?\d+)$/.exec(numberText) ?? [];
  if (!digits) return rejectText('unreadable');
  if (direction && direction !== positiveDirection && direction !== negativeDirection) {
    return rejectText('wrongAxis');
  }
  const isNegative = direction ? direction === negativeDirection : sign === '-';
  if (sign && isNegative !== (sign === '-')) return rejectText('conflictingSign');

  const degrees = sumSexagesimal(digits.split(' ').map(Number));
  return degrees <= maxDegrees
    ? acceptValue(isNegative ? -degrees : degrees)
    : rejectText('outOfRange');
}

/** Returns degrees, north positive, from "26.91", "26°55′N", "26 55 N" or "26N55". */
export function parseLatitude(text: string): ParseResult<CoordinateErrorCause> {
  return parseCoordinate(text, 90, ['n', 's']);
}

/** Returns degrees, east positive, from the same forms as parseLatitude. */
export function parseLongitude(text: string): ParseResult<CoordinateErrorCause> {
  return parseCoordinate(text, 180, ['e', 'w']);
}

function parseHours(text: string): ParseResult<UtcOffsetErrorCause> {
  if (/^\d\d?\.\d+$/.test(text)) {
    // Two decimals below 60 could be minutes. Only a whole quarter hour is plainly decimal.
    const isAmbiguous = /\.[0-5]\d$|\.3$/.test(text) && !Number.isInteger(Number(text) * 4);
    return isAmbiguous ? rejectText('ambiguous') : acceptValue(Number(text));
  }
  const match = /^(\d\d?)(?:[: ]?(\d\d))?(?::(\d\d))?$/.exec(text);
  if (!match) return rejectText('unreadable');
  return acceptValue(sumSexagesimal(match.slice(1).filter(Boolean).map(Number)));
}

/** Returns whole minutes, east positive, from "+5:30", "5.5", "UTC+05:30", "+0530" or "-4". */
export function parseUtcOffset(text: string): ParseResult<UtcOffsetErrorCause> {
  const normalizedText = normalizeText(text).replace(/\s+/g, ' ').replace(/ ?: ?/g, ':');
  if (normalizedText === '') return rejectText('empty');
  if (normalizedText === 'utc' || normalizedText === 'gmt') return acceptValue(0);

  const [, sign, hoursText = ''] = /^(?:utc|gmt)? ?([+-]?) ?(.*)$/.exec(normalizedText) ?? [];
  const hours = parseHours(hoursText);
  if (!hours.isValid) return hours;
  const minutes = (sign === '-' ? -1 : 1) * Math.round(hours.value * 60);
  const isInRange = minutes >= MIN_UTC_OFFSET_MINUTES && minutes <= MAX_UTC_OFFSET_MINUTES;
  return isInRange ? acceptValue(minutes) : rejectText('outOfRange');
}
