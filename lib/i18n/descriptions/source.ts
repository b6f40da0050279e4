import type { Source } from '../../api/readings';
import type { House, Planet } from '../../jyotish/zodiac';
import type { glossary } from '../en/glossary';
import type { Formatter } from '../formatter';

type GlossaryTerm = keyof typeof glossary;

export interface SourceDescription {
  /** Short enough for a chip. */
  label: string;
  /** The fact in full. */
  fact: string;
  /** What its planet, houses and terms stand for. */
  meanings: { title: string; text: string }[];
}

function formatPlanet({ t }: Formatter, planet: Planet): string {
  return t(`zodiac.bodies.${planet}`);
}

/** Returns the display text of every field that `source` has. */
function getSourceValues(formatter: Formatter, source: Source): Record<string, string | number> {
  const { t, formatDate, formatHouse, formatList, formatNakshatra, formatSign } = formatter;
  return {
    ...('planet' in source && { planet: formatPlanet(formatter, source.planet) }),
    ...('planets' in source && {
      planets: formatList(source.planets.map((planet) => formatPlanet(formatter, planet))),
    }),
    ...('signIndex' in source && { sign: formatSign(source.signIndex) }),
    ...('nakshatraIndex' in source && { nakshatra: formatNakshatra(source.nakshatraIndex) }),
    ...('house' in source && {
      house: formatHouse(source.house),
      ordinal: t(`zodiac.ordinals.${source.house}`),
    }),
    ...('lordHouse' in source && {
      lordHouse: formatHouse(source.lordHouse),
      lordOrdinal: t(`zodiac.ordinals.${source.lordHouse}`),
    }),
    ...('level' in source && { level: t(`glossary.${source.level}.name`).toLowerCase() }),
    ...('startDate' in source && {
      start: formatDate(source.startDate, 'long'),
      end: formatDate(source.endDate, 'long'),
    }),
    ...('tara' in source && {
      tara: t(`match.attributes.tara.${source.tara}`),
      date: formatDate(source.date, 'long'),
    }),
    ...('dosha' in source && { dosha: t(`glossary.${source.dosha}.name`) }),
    ...('koota' in source && {
      koota: t(`glossary.${source.koota}.name`),
      score: source.score,
      max: source.max,
    }),
    ...('total' in source && { total: source.total }),
  };
}

function formatSourceLabel(formatter: Formatter, source: Source): string {
  const { t, formatDate } = formatter;
  const values = getSourceValues(formatter, source);
  switch (source.type) {
    case 'placement':
      return t(
        `readings.sources.labels.${source.reference === 'moon' ? 'moonPlacement' : 'placement'}`,
        values,
      );
    case 'transit':
      return t(
        `readings.sources.labels.${source.reference === 'moon' ? 'moonTransit' : 'transit'}`,
        values,
      );
    case 'timingWindow':
      return t('readings.sources.labels.timingWindow', {
        start: formatDate(source.startDate, 'monthYear'),
      });
    case 'yoga':
      return t(`interpretations.yogas.${source.yoga}.name`);
    case 'dosha':
      return source.isPresent
        ? t(`glossary.${source.dosha}.name`)
        : t('readings.sources.labels.absentDosha', values);
    case 'palmLine':
      return t(`palm.lines.${source.line}.name`);
    case 'palmMount':
      return t('palm.mountName', values);
    case 'handShape':
      return t(`readings.sources.handShapes.${source.element}`);
    default:
      return t(`readings.sources.labels.${source.type}`, values);
  }
}

function getFactKey(source: Source) {
  if (source.type === 'dosha') return source.isPresent ? 'presentDosha' : 'absentDosha';
  if (source.type === 'transit' && source.startDate === source.endDate) return 'dayTransit';
  return source.type;
}

function formatSourceFact(formatter: Formatter, source: Source): string {
  const { t } = formatter;
  const sentences = [
    t(`readings.sources.facts.${getFactKey(source)}`, getSourceValues(formatter, source)),
  ];
  if (source.type === 'placement' && source.dignity) {
    sentences.push(
      t('readings.sources.facts.dignity', { dignity: t(`zodiac.dignities.${source.dignity}`) }),
    );
  }
  if ('reference' in source && source.reference === 'moon') {
    sentences.push(t('readings.sources.facts.fromMoon'));
  }
  return sentences.join(' ');
}

const TERMS_BY_TYPE: Partial<Record<Source['type'], GlossaryTerm>> = {
  ascendant: 'lagna',
  placement: 'dignity',
  nakshatra: 'nakshatra',
  lordship: 'houseLord',
  aspect: 'aspect',
  transit: 'transit',
  tara: 'tara',
  yoga: 'yoga',
  timingWindow: 'dasha',
  palmMount: 'mount',
  gunaMilan: 'koota',
};

function findGlossaryTerm(source: Source): GlossaryTerm | undefined {
  if (source.type === 'dasha') return source.level;
  if (source.type === 'dosha') return source.dosha;
  if (source.type === 'koota') return source.koota;
  return TERMS_BY_TYPE[source.type];
}

function listSourceHouses(source: Source): House[] {
  if (source.type === 'lordship') return [...new Set([source.house, source.lordHouse])];
  return 'house' in source ? [source.house] : [];
}

function listMeanings(formatter: Formatter, source: Source): SourceDescription['meanings'] {
  const { t, formatHouse } = formatter;
  const meanings = listSourceHouses(source).map((house) => ({
    title: formatHouse(house),
    text: t(`interpretations.houses.${house}.title`),
  }));
  // The planets' meanings address the reader, which does not fit the chart of a question.
  if ('planet' in source && source.chart !== 'prashna') {
    meanings.unshift({
      title: formatPlanet(formatter, source.planet),
      text: t(`interpretations.planets.${source.planet}`),
    });
  }
  if (source.type === 'palmLine') {
    meanings.push({
      title: t(`palm.lines.${source.line}.name`),
      text: t(`palm.lines.${source.line}.theme`),
    });
  }
  const term = findGlossaryTerm(source);
  if (term)
    meanings.push({ title: t(`glossary.${term}.name`), text: t(`glossary.${term}.meaning`) });
  return meanings;
}

export function describeSource(formatter: Formatter, source: Source): SourceDescription {
  return {
    label: formatSourceLabel(formatter, source),
    fact: formatSourceFact(formatter, source),
    meanings: listMeanings(formatter, source),
  };
}

/**
 * Returns `sources` by label, each prefixed with its owner's name in a couple's report. Two stays
 * of a planet in one sign have the same label, and the first stands for both.
 */
export function labelSources(
  formatter: Formatter,
  sources: readonly Source[],
  ownerNames: Partial<Record<NonNullable<Source['chart']>, string>>,
): Map<string, Source> {
  const sourcesByLabel = new Map<string, Source>();
  for (const source of sources) {
    const owner = source.chart && ownerNames[source.chart];
    const label = formatSourceLabel(formatter, source);
    const fullLabel = owner
      ? formatter.t('readings.sources.labels.owned', { owner, label })
      : label;
    if (!sourcesByLabel.has(fullLabel)) sourcesByLabel.set(fullLabel, source);
  }
  return sourcesByLabel;
}
