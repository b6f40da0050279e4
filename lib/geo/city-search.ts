import { getItem } from '../collections';
import { DEFAULT_CITY, type City } from './city';
import {
  COORDINATE_SCALE,
  findNamesByPrefix,
  findNamesBySound,
  findRowIndex,
  getRegionWords,
  getScaledCoordinates,
  readCity,
  type NameEntry,
} from './city-table';
import type { GeoLocation } from './location';
import {
  computeEditDistance,
  SOUND_KEY_CONSONANTS,
  toLooseSpelling,
  toSearchWords,
  toSoundKey,
} from './spelling';

/** A lower cost ranks first. A misspelling costs PREFIX_COST plus one per edit. */
interface Match {
  entry: NameEntry;
  cost: number;
}

const EXACT_COST = 0;
const PREFIX_COST = 1;
/** Added when the last words are read as a region, so that a city of the whole name wins. */
const REGION_COST = 0.5;
/** An alias ranks as a city this many times further down: "Baroda" still gives Vadodara first. */
const ALIAS_RANK_FACTOR = 10;
const MAX_RANK = 1_000_000;

const MAX_QUERY_LENGTH = 100;
const MAX_NAME_WORD_COUNT = 6;
const MIN_SOUND_LENGTH = 3;
const MIN_TYPO_LENGTH = 5;
const MAX_TYPO_LENGTH = 20;
const MAX_LENGTH_DIFFERENCE = 4;
const DOTTED_INITIALS = /\b([a-z]) ?[.&] ?([a-z])\b/gi;
const REGION_LABELS = new Set(toSearchWords('district dist distt jila state tehsil जिला तहसील'));

function matchMisspellings(spelling: string, entries: NameEntry[], maxEdits: number): Match[] {
  const looseSpelling = toLooseSpelling(spelling);
  return entries.flatMap((entry) => {
    if (Math.abs(entry.spelling.length - spelling.length) > MAX_LENGTH_DIFFERENCE) return [];
    const editCount = computeEditDistance(looseSpelling, toLooseSpelling(entry.spelling));
    return editCount <= maxEdits ? [{ entry, cost: PREFIX_COST + editCount }] : [];
  });
}

/** Finds the names that start with `spelling` or have the same consonants. */
function matchName(spelling: string): Match[] {
  const prefixMatches = findNamesByPrefix(spelling).map((entry) => ({
    entry,
    cost: entry.spelling === spelling ? EXACT_COST : PREFIX_COST,
  }));
  if (spelling.length < MIN_SOUND_LENGTH) return prefixMatches;
  const entries = findNamesBySound(toSoundKey(toLooseSpelling(spelling)));
  return prefixMatches.concat(
    matchMisspellings(spelling, entries, Math.floor(spelling.length / 4)),
  );
}

function listNeighborKeys(soundKey: string): string[] {
  const keys = new Set<string>();
  for (let index = 0; index <= soundKey.length; index++) {
    const head = soundKey.slice(0, index);
    const tail = soundKey.slice(index);
    keys.add(head + tail.slice(1));
    keys.add(head + tail.charAt(1) + tail.charAt(0) + tail.slice(2));
    for (const consonant of SOUND_KEY_CONSONANTS) {
      keys.add(head + consonant + tail).add(head + consonant + tail.slice(1));
    }
  }
  return [...keys];
}

/** Finds the names that have the same first letter and differ by one consonant. */
function matchTypos(spelling: string): Match[] {
  if (spelling.length < MIN_TYPO_LENGTH || spelling.length > MAX_TYPO_LENGTH) return [];
  const entries = listNeighborKeys(toSoundKey(toLooseSpelling(spelling)))
    .flatMap(findNamesBySound)
    .filter(
      (entry) =>
        entry.spelling[0] === spelling[0] && Math.abs(entry.spelling.length - spelling.length) <= 2,
    );
  return matchMisspellings(spelling, entries, spelling.length < 8 ? 1 : 2);
}

function isInRegion(rowIndex: number, regionWords: string[]): boolean {
  const rowWords = getRegionWords(rowIndex);
  return regionWords.every((word) => REGION_LABELS.has(word) || rowWords.includes(` ${word}`));
}

/** Tries each division of the words into a name and a region: "aurangabad" and "bihar". */
function matchWords(
  words: string[],
  maxNameWordCount: number,
  matchSpelling: (spelling: string) => Match[],
): Match[] {
  let matches: Match[] = [];
  for (let nameWordCount = 1; nameWordCount <= maxNameWordCount; nameWordCount++) {
    const nameMatches = matchSpelling(words.slice(0, nameWordCount).join(''));
    const regionWords = words.slice(nameWordCount);
    matches = matches.concat(
      regionWords.length === 0
        ? nameMatches
        : nameMatches
            .filter(({ entry }) => isInRegion(entry.rowIndex, regionWords))
            .map(({ entry, cost }) => ({ entry, cost: cost + REGION_COST })),
    );
  }
  return matches;
}

/** Keeps a short sorted list, because a one-letter prefix has thousands of matches. */
function selectBestRows(matches: Match[], limit: number): number[] {
  let best: { rowIndex: number; score: number }[] = [];
  let cutoffScore = Infinity;
  for (const { entry, cost } of matches) {
    const { rowIndex, isAlias } = entry;
    const score = cost * MAX_RANK + (rowIndex + 1) * (isAlias ? ALIAS_RANK_FACTOR : 1);
    if (score >= cutoffScore) continue;
    if (best.some((row) => row.rowIndex === rowIndex && row.score <= score)) continue;
    best = [...best.filter((row) => row.rowIndex !== rowIndex), { rowIndex, score }]
      .sort((first, second) => first.score - second.score)
      .slice(0, limit);
    cutoffScore = best[limit - 1]?.score ?? Infinity;
  }
  return best.map((row) => row.rowIndex);
}

/**
 * Finds cities by a name in Latin or Devanagari script, optionally followed by a district, state
 * or country. Exact names come first, then prefixes, then misspellings; within each, India comes
 * first, then population.
 */
export function searchCities(query: string, limit = 10): City[] {
  const segments = query
    .trim()
    .slice(0, MAX_QUERY_LENGTH)
    .replace(DOTTED_INITIALS, '$1$2')
    .split(',')
    .map(toSearchWords);
  const words = segments.flat();
  const nameWords = segments.find((segment) => segment.length > 0) ?? [];
  const maxNameWordCount = Math.min(nameWords.length, MAX_NAME_WORD_COUNT);

  let matches = matchWords(words, maxNameWordCount, matchName);
  if (matches.length === 0 && words.length > nameWords.length) {
    // The region after the comma is misspelled or unknown.
    matches = matchWords(nameWords, maxNameWordCount, matchName);
  }
  if (!matches.some(({ cost }) => cost <= PREFIX_COST + REGION_COST)) {
    matches = matches.concat(matchWords(words, maxNameWordCount, matchTypos));
  }
  return selectBestRows(matches, limit).map(readCity);
}

/** Uses an equirectangular distance, which is accurate at the spacing of towns. */
export function findNearestCity(point: Pick<GeoLocation, 'latitude' | 'longitude'>): City {
  const { latitude, longitude } = point;
  if (!(Math.abs(latitude) <= 90 && Math.abs(longitude) <= 180)) {
    throw new RangeError('latitude must be in [-90, 90] and longitude in [-180, 180]');
  }
  const coordinates = getScaledCoordinates();
  const longitudeWeight = Math.cos((latitude * Math.PI) / 180);
  let nearestRowIndex = 0;
  let nearestDistance = Infinity;
  for (let index = 0; index < coordinates.length; index += 2) {
    const northDegrees = getItem(coordinates, index) / COORDINATE_SCALE - latitude;
    if (northDegrees > nearestDistance || -northDegrees > nearestDistance) continue;
    const eastDegrees = Math.abs(getItem(coordinates, index + 1) / COORDINATE_SCALE - longitude);
    const wrappedEastDegrees = Math.min(eastDegrees, 360 - eastDegrees);
    const distance = Math.hypot(northDegrees, wrappedEastDegrees * longitudeWeight);
    if (distance < nearestDistance) {
      nearestDistance = distance;
      nearestRowIndex = index / 2;
    }
  }
  return readCity(nearestRowIndex);
}

export function getCityById(id: string): City | null {
  if (id === DEFAULT_CITY.id) return DEFAULT_CITY;
  const rowIndex = findRowIndex(id);
  return rowIndex === -1 ? null : readCity(rowIndex);
}
