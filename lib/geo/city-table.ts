/**
 * Reads the table that scripts/generate-cities.ts writes. Its parts are ASCII strings, which Hermes
 * stores at one byte per character; nothing is parsed until a function here is called.
 */
import { getItem } from '../collections';
import type { City } from './city';
import table from './generated/city-table.json';

/** One spelling of a city. Rows are ordered by rank: India first, then population. */
export interface NameEntry {
  spelling: string;
  rowIndex: number;
  isAlias: boolean;
}

export const INDEX_RADIX = 36;
export const COORDINATE_SCALE = 10_000;

function createLazyValue<Value>(createValue: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= createValue());
}

/** `id|regionIndex|name|hindiName` */
const getRows = createLazyValue(() => table.rows.split('\n'));
/** `tzName|country|hindiCountry`; a country has one line for each of its zones. */
const getCountries = createLazyValue(() => table.countries.split('\n'));
/** `searchWords|countryIndex|state|hindiState|district` */
const getRegions = createLazyValue(() => table.regions.split('\n'));
/** `spelling rowIndex`, with a trailing `*` on aliases; sorted. */
const getNameLines = createLazyValue(() => table.names.split('\n'));
/** `soundKey nameLineIndex nameLineIndex ...`; sorted. */
const getSoundLines = createLazyValue(() => table.sounds.split('\n'));
/** The latitude and longitude of each row in turn, multiplied by COORDINATE_SCALE. */
export const getScaledCoordinates = createLazyValue((): number[] => JSON.parse(table.coordinates));

function findLowerBound(sortedLines: string[], text: string): number {
  let low = 0;
  let high = sortedLines.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (getItem(sortedLines, middle) < text) low = middle + 1;
    else high = middle;
  }
  return low;
}

function findLinesByPrefix(sortedLines: string[], prefix: string): string[] {
  // "~" sorts after every character of a line.
  return sortedLines.slice(
    findLowerBound(sortedLines, prefix),
    findLowerBound(sortedLines, `${prefix}~`),
  );
}

function parseNameLine(line: string): NameEntry {
  const separatorIndex = line.indexOf(' ');
  return {
    spelling: line.slice(0, separatorIndex),
    rowIndex: parseInt(line.slice(separatorIndex + 1), INDEX_RADIX),
    isAlias: line.endsWith('*'),
  };
}

export function findNamesByPrefix(prefix: string): NameEntry[] {
  return findLinesByPrefix(getNameLines(), prefix).map(parseNameLine);
}

export function findNamesBySound(soundKey: string): NameEntry[] {
  const soundLines = getSoundLines();
  const [foundKey, ...lineIndexes] =
    soundLines[findLowerBound(soundLines, soundKey)]?.split(' ') ?? [];
  if (foundKey !== soundKey) return [];
  return lineIndexes.map((index) =>
    parseNameLine(getItem(getNameLines(), parseInt(index, INDEX_RADIX))),
  );
}

/** Returns -1 for an unknown id. */
export function findRowIndex(id: string): number {
  const prefix = `${id}|`;
  return getRows().findIndex((row) => row.startsWith(prefix));
}

function getRegionLine(rowIndex: number): string {
  const regionIndex = getItem(getItem(getRows(), rowIndex).split('|', 2), 1);
  return getItem(getRegions(), parseInt(regionIndex, INDEX_RADIX));
}

/** The search words of a row's district, state and country, each preceded by a space. */
export function getRegionWords(rowIndex: number): string {
  const line = getRegionLine(rowIndex);
  return line.slice(0, line.indexOf('|'));
}

function decodeFields(line: string): string[] {
  return line.split('|').map(decodeURIComponent);
}

export function readCity(rowIndex: number): City {
  const [id = '', , name = '', hindiName] = decodeFields(getItem(getRows(), rowIndex));
  const [, countryIndex = '', state, hindiState, district] = decodeFields(getRegionLine(rowIndex));
  const [tzName = '', country = '', hindiCountry = ''] = decodeFields(
    getItem(getCountries(), parseInt(countryIndex, INDEX_RADIX)),
  );
  const coordinates = getScaledCoordinates();
  return {
    id,
    name,
    hindiName: hindiName || null,
    district: district || null,
    state: state || null,
    hindiState: hindiState || null,
    country,
    hindiCountry,
    tzName,
    latitude: getItem(coordinates, 2 * rowIndex) / COORDINATE_SCALE,
    longitude: getItem(coordinates, 2 * rowIndex + 1) / COORDINATE_SCALE,
  };
}
