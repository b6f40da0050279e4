import type { LocalizedText, Source } from '../source-schemas.js';
import type { Planet } from '../vocabulary.js';

/** One fact of a chart or a palm, with what it says about one subject. */
export interface Factor {
  /** How much the fact says about the subject. It orders the paragraphs. */
  weight: number;
  text: LocalizedText;
  sources: Source[];
  /** The planet whose condition (dignity, combustion, retrogression) may follow `text`. */
  planet?: Planet;
  /** Absent for a fact that only describes. `points` is positive for support. */
  effect?: FactorEffect;
}

export interface FactorEffect {
  points: number;
  /** Names the factor inside the verdict. */
  label: LocalizedText;
  source: Source;
}
