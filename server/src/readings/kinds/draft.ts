import type { ReadingBody, Section } from '../schemas.js';
import type { CitedParagraph, LocalizedText } from '../source-schemas.js';
import type { Tone } from '../vocabulary.js';

/** A reading before it is stored. */
export interface Draft {
  headline: LocalizedText;
  /** The last day on which the reading is current; null for no end. */
  periodEnd: string | null;
  body: ReadingBody;
}

export function createSection(
  key: Section['key'],
  paragraphs: CitedParagraph[],
  tone: Tone | null = null,
): Section {
  return { key, tone, paragraphs };
}

/** Drops the sections that have no paragraph. */
export function createBody(sections: Section[], days: ReadingBody['days'] = []): ReadingBody {
  return { version: 1, sections: sections.filter(({ paragraphs }) => paragraphs.length > 0), days };
}
