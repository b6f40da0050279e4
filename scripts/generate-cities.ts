/** Writes lib/geo/generated/city-table.json. lib/geo/city-table.ts describes its format. */
import { writeFileSync } from 'node:fs';

import { createRange } from '../lib/collections';
import {
  COORDINATE_SCALE,
  getScaledCoordinates,
  INDEX_RADIX,
  readCity,
} from '../lib/geo/city-table';
import { toLooseSpelling, toSearchWords, toSoundKey } from '../lib/geo/spelling';
import {
  createPlaceMatcher,
  loadPlaces,
  measureDegrees,
  SAME_NAME_DEGREES,
  toSpelling,
  type Place,
} from './cities/geonames';
import indianStates from './cities/indian-states.json';
import { correctPlace, listAliases, selectHindiName } from './cities/names';

const OUTPUT_PATH = 'lib/geo/generated/city-table.json';
const MIN_LARGE_CITY_POPULATION = 100_000;
const MIN_METROPOLIS_POPULATION = 500_000;
const INDIAN_STATES: Record<string, { hindiName: string; aliases: string[] }> = indianStates;
const COUNTRY_ALIASES: Record<string, string> = { AE: 'UAE', GB: 'UK', US: 'USA America' };

const englishCountries = new Intl.DisplayNames('en', { type: 'region' });
const hindiCountries = new Intl.DisplayNames('hi', { type: 'region' });

/** India comes first, except that Dubai precedes the Indian hamlets of that name. */
function getRankGroup({ countryCode, population }: Place): number {
  if (countryCode === 'IN') return population > 0 ? 0 : 2;
  return population >= MIN_METROPOLIS_POPULATION ? 1 : 3;
}

function compareRank(first: Place, second: Place): number {
  return getRankGroup(first) - getRankGroup(second) || second.population - first.population;
}

/** Keeps the first of the places that a list of results would show identically. */
function removeDuplicates(places: Place[]): Place[] {
  const keptPlaces = new Map<string, Place[]>();
  return places.filter((place) => {
    const label = [place.name, place.district, place.state].join('|');
    const namesakes = keptPlaces.get(label) ?? [];
    if (namesakes.some((other) => measureDegrees(other, place) < SAME_NAME_DEGREES)) return false;
    keptPlaces.set(label, [...namesakes, place]);
    return true;
  });
}

function scaleCoordinates({ latitude, longitude }: Place): number[] {
  return [latitude, longitude].map((degrees) => Math.round(degrees * COORDINATE_SCALE));
}

/** Users store ids, so a town without a GeoNames id keeps the one it has in the current table. */
function assignIds(places: Place[]): string[] {
  const currentCities = createRange(getScaledCoordinates().length / 2).map(readCity);
  const findCurrentCity = createPlaceMatcher(
    currentCities.filter((city) => city.id.startsWith('in-')),
  );
  const ids = places.map(
    (place) => place.id ?? findCurrentCity(place)?.id ?? `in-${scaleCoordinates(place).join('-')}`,
  );
  const uniqueIds = new Set(ids);
  const lostIds = currentCities.map((city) => city.id).filter((id) => !uniqueIds.has(id));
  if (lostIds.length > 0) throw new Error(`the new table would lose ids ${lostIds.join(', ')}`);
  if (uniqueIds.size < ids.length) throw new Error(`${ids.length - uniqueIds.size} ids repeat`);
  return ids;
}

function encodeFields(fields: string[]): string {
  return fields.map((field) => field.replace(/[^ -~]+|[%|]/g, encodeURIComponent)).join('|');
}

const countryIndexes = new Map<string, number>();

/** Returns the index of `line` in base INDEX_RADIX, and adds the line if it is new. */
function internLine(lineIndexes: Map<string, number>, line: string): string {
  const lineIndex = lineIndexes.get(line) ?? lineIndexes.size;
  lineIndexes.set(line, lineIndex);
  return lineIndex.toString(INDEX_RADIX);
}

function encodeRegion({ countryCode, stateCode, state, district, tzName }: Place): string {
  const indianState = countryCode === 'IN' ? INDIAN_STATES[stateCode] : undefined;
  const hindiState = indianState?.hindiName ?? '';
  const country = englishCountries.of(countryCode) ?? countryCode;
  const hindiCountry = hindiCountries.of(countryCode) ?? country;
  const names = [country, hindiCountry, state, hindiState, district];
  const abbreviations = [COUNTRY_ALIASES[countryCode], ...(indianState?.aliases ?? [stateCode])];
  const words = new Set(toSearchWords([...names, ...abbreviations].join(' ')));
  const countryIndex = internLine(countryIndexes, encodeFields([tzName, country, hindiCountry]));
  return encodeFields([` ${[...words].join(' ')}`, countryIndex, state, hindiState, district]);
}

function listNameEntries(places: Place[]) {
  const indianNames = new Set(places.filter((place) => place.district).map(({ name }) => name));
  const largeCityNames = new Set(
    places
      .filter((place) => place.population >= MIN_LARGE_CITY_POPULATION)
      .map((place) => `${place.countryCode} ${place.name}`),
  );
  return places.flatMap((place, rowIndex) => {
    const names = [place.name, selectHindiName(place)].map(toSpelling);
    // GeoNames lists "New Delhi" as an alias of Delhi, which would then outrank it.
    const aliases = listAliases(place).filter(
      (alias) => !largeCityNames.has(`${place.countryCode} ${alias}`),
    );
    // A district that is not named after a town, such as Wayanad, finds its largest town.
    if (!indianNames.has(place.district)) aliases.push(place.district);
    indianNames.add(place.district);
    const isLarge = place.population >= MIN_LARGE_CITY_POPULATION;
    return [...new Set([...names, ...aliases.map(toSpelling)])].filter(Boolean).map((spelling) => {
      const isAlias = !names.includes(spelling);
      const isSoundIndexed = place.countryCode === 'IN' || (isLarge && !isAlias);
      return {
        line: `${spelling} ${rowIndex.toString(INDEX_RADIX)}${isAlias ? '*' : ''}`,
        soundKey: isSoundIndexed ? toSoundKey(toLooseSpelling(spelling)) : '',
      };
    });
  });
}

function buildSearchIndexes(places: Place[]) {
  const entries = listNameEntries(places).sort((first, second) =>
    first.line < second.line ? -1 : 1,
  );
  const soundLines = new Map<string, string>();
  entries.forEach(({ soundKey }, lineIndex) => {
    if (!soundKey) return;
    const soundLine = soundLines.get(soundKey) ?? soundKey;
    soundLines.set(soundKey, `${soundLine} ${lineIndex.toString(INDEX_RADIX)}`);
  });
  return {
    names: entries.map((entry) => entry.line).join('\n'),
    sounds: [...soundLines.values()].sort().join('\n'),
  };
}

const places = removeDuplicates(loadPlaces().map(correctPlace).sort(compareRank));
const ids = assignIds(places);
const regionIndexes = new Map<string, number>();
const rows = places.map((place, rowIndex) => {
  const regionIndex = internLine(regionIndexes, encodeRegion(place));
  const fields = [regionIndex, place.name, selectHindiName(place)];
  return `${ids[rowIndex]}|${encodeFields(fields)}`;
});

const table = {
  credit: 'Generated by scripts/generate-cities.ts from GeoNames (geonames.org), CC BY 4.0.',
  rows: rows.join('\n'),
  regions: [...regionIndexes.keys()].join('\n'),
  countries: [...countryIndexes.keys()].join('\n'),
  coordinates: JSON.stringify(places.flatMap(scaleCoordinates)),
  ...buildSearchIndexes(places),
};
writeFileSync(OUTPUT_PATH, `${JSON.stringify(table, null, 1)}\n`);
console.log(`Wrote ${rows.length} cities to ${OUTPUT_PATH}`);
