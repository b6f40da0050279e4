import type { PalmLineType } from './analysis-schemas.js';
import { computeMean, computeQuantile } from './statistics.js';

type MajorLineType = 'heart' | 'head' | 'life';

// A logistic regression that separates the major lines of the tuning photos from the paths that
// the tracer finds in their corridors after the line is erased.
const SCORE_WEIGHT = 4.8;
const CONTINUITY_WEIGHT = 1.45;
const OTHER_CONTRAST_WEIGHT = -3.6;
const INTERCEPTS: Record<MajorLineType, number> = { heart: -4.6, head: -7.2, life: -6.7 };
/** Keeps the logarithm finite for a core that crosses blank skin. */
const RESPONSE_OFFSET = 0.5;
/** Below 0, because dropping a real line can fail the scan. */
const MIN_LOG_ODDS = -0.7;

interface LineEvidence {
  /** The score of the best path. */
  score: number;
  /** The crease responses along the corridor's core. */
  coreResponses: number[];
  /** The contrast of each other major line of the palm. */
  otherContrasts: number[];
}

export function isMajorLine(type: PalmLineType): type is MajorLineType {
  return type in INTERCEPTS;
}

/**
 * Tells a major line from a chain of minor creases, which scores less, has gaps in its core and is
 * weak beside the palm's other major lines.
 */
export function isMajorLinePresent(type: MajorLineType, evidence: LineEvidence): boolean {
  const { score, coreResponses, otherContrasts } = evidence;
  if (otherContrasts.length === 0) return true;
  const logOdds =
    INTERCEPTS[type] +
    SCORE_WEIGHT * Math.log(score) +
    CONTINUITY_WEIGHT * Math.log(computeQuantile(coreResponses, 0.25) + RESPONSE_OFFSET) +
    OTHER_CONTRAST_WEIGHT * computeMean(otherContrasts.map(Math.log));
  return logOdds >= MIN_LOG_ODDS;
}
