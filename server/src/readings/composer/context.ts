import type { CompletedPalmAnalysis } from '../../palm/analysis-schemas.js';
import type { ChartSnapshot } from '../snapshot-schemas.js';
import type { CitedParagraph } from '../source-schemas.js';
import type { Tone } from '../vocabulary.js';

export interface ScannedPalm {
  scanId: string;
  analysis: CompletedPalmAnalysis;
}

/** Everything that is known of one person. */
export interface ComposerContext {
  snapshot: ChartSnapshot;
  palm: ScannedPalm | null;
  isAdult: boolean;
}

export interface Composition {
  tone: Tone;
  paragraphs: CitedParagraph[];
}
