/** Chooses the names that a place is shown with and found by. */
import { computeEditDistance, toLooseSpelling, toSearchWords } from '../../lib/geo/spelling';
import corrections from './corrections.json';
import { toSpelling, type Place } from './geonames';

const CORRECTED_NAMES: Record<string, string> = corrections.names;
const CORRECTED_POPULATIONS: Record<string, number> = corrections.populations;
const ADDED_ALIASES: Record<string, string[]> = corrections.aliases;
const HINDI_NAMES: Record<string, Record<string, string>> = corrections.hindiNames;

const MIN_WORLD_ALIAS_POPULATION = 500_000;
const MIN_ALIAS_WORD_LENGTH = 6;
const DEVANAGARI_NAME = /^[\u0900-\u097f ]+$/;
/** Excludes airport codes and GeoNames' lowercase machine transliterations. */
const LATIN_NAME = /^\p{Lu}(?=.*\p{Ll})[\p{Script=Latin} .'’-]+$/u;
/** Sanskrit endings and nasals, Marathi and Dravidian letters, and administrative units. */
const NOT_HINDI_TOWN_NAME = /[्ः]$|[ङञ]्|[ळॆॊ]|पूर$|रु$|मण्डल|जिल|तालुका|तहसील|प्रखण्ड| शहर/;

export function correctPlace(place: Place): Place {
  // A few names carry a postal address or a mis-encoded suffix.
  const name = place.name.replace(/, .*| ?\?.*/, '');
  return {
    ...place,
    name: (place.countryCode === 'IN' && CORRECTED_NAMES[name]) || name,
    aliases: [name, ...place.aliases, ...(ADDED_ALIASES[place.id ?? ''] ?? [])],
    population: CORRECTED_POPULATIONS[place.id ?? ''] ?? place.population,
  };
}

/**
 * GeoNames' aliases carry no language. In India, this takes the Devanagari alias closest to the
 * English name. Elsewhere, Marathi and Nepali spellings cannot be told from Hindi ones.
 */
export function selectHindiName({ name, aliases, countryCode }: Place): string {
  const correctedName = HINDI_NAMES[countryCode]?.[name];
  if (correctedName || countryCode !== 'IN') return correctedName ?? '';
  const [closest] = aliases
    .filter((alias) => DEVANAGARI_NAME.test(alias) && !NOT_HINDI_TOWN_NAME.test(alias))
    .map((alias) => ({
      alias,
      editCount: computeEditDistance(
        toLooseSpelling(toSpelling(alias)),
        toLooseSpelling(toSpelling(name)),
      ),
    }))
    .sort((first, second) => first.editCount - second.editCount);
  return closest && closest.editCount <= name.length / 3 ? closest.alias : '';
}

/** Lists a place's other names, and long later words of its name ("Ganganagar"). */
export function listAliases(place: Place): string[] {
  const isIndian = place.countryCode === 'IN';
  const isMajor = isIndian || place.population >= MIN_WORLD_ALIAS_POPULATION;
  const [previousName = '', olderName = ''] = place.aliases;
  const aliases = (isMajor ? place.aliases : [previousName, olderName]).filter(
    (alias) => LATIN_NAME.test(alias) || DEVANAGARI_NAME.test(alias),
  );
  const addedAliases = ADDED_ALIASES[place.id ?? ''] ?? [];
  const laterWords = (isIndian ? [place.name, ...addedAliases] : [])
    .flatMap((name) => toSearchWords(name).slice(1))
    .filter((word) => word.length >= MIN_ALIAS_WORD_LENGTH);
  return [...aliases, ...addedAliases, ...laterWords];
}
