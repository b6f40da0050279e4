import { computeSigmoid } from '../../palm/statistics.js';
import {
  classifyStrength,
  MAX_AVERAGE_STRENGTH,
  MIN_AVERAGE_STRENGTH,
  StrengthLevelSchema,
  type StrengthLevel,
} from '../reading/strength.js';
import type { Verdict } from './schemas.js';

/** No reading of a photo is certain. */
const MAX_CONFIDENCE = 95;
/** Gives a logistic distribution a standard deviation of 1. */
const LOGISTIC_SLOPE = Math.PI / Math.sqrt(3);
const LEVELS = StrengthLevelSchema.options;

/** A strength in [0, 1] and the standard deviation of its error. */
export interface StrengthEstimate {
  strength: number;
  uncertainty: number;
}

function compareLevels(handLevel: StrengthLevel, chartLevel: StrengthLevel): Verdict {
  if (handLevel === chartLevel) return 'agree';
  return handLevel === 'average' || chartLevel === 'average' ? 'partial' : 'differ';
}

function computeLevelProbabilities({
  strength,
  uncertainty,
}: StrengthEstimate): Record<StrengthLevel, number> {
  const low = computeSigmoid((LOGISTIC_SLOPE * (MIN_AVERAGE_STRENGTH - strength)) / uncertainty);
  const high = computeSigmoid((LOGISTIC_SLOPE * (strength - MAX_AVERAGE_STRENGTH)) / uncertainty);
  return { low, average: 1 - low - high, high };
}

/** `confidence` is the percentage probability that the verdict holds under both errors. */
export function compareStrengths(hand: StrengthEstimate, chart: StrengthEstimate) {
  const handLevel = classifyStrength(hand.strength);
  const chartLevel = classifyStrength(chart.strength);
  const verdict = compareLevels(handLevel, chartLevel);

  const handProbabilities = computeLevelProbabilities(hand);
  const chartProbabilities = computeLevelProbabilities(chart);
  let probability = 0;
  for (const possibleHandLevel of LEVELS) {
    for (const possibleChartLevel of LEVELS) {
      if (compareLevels(possibleHandLevel, possibleChartLevel) !== verdict) continue;
      probability += handProbabilities[possibleHandLevel] * chartProbabilities[possibleChartLevel];
    }
  }
  const confidence = Math.min(MAX_CONFIDENCE, Math.round(100 * probability));
  return { handLevel, chartLevel, verdict, confidence };
}

/** The most frequent verdict, or partial when there is a tie. */
export function summarizeVerdicts(rows: readonly { verdict: Verdict }[]): Verdict {
  const countRows = (verdict: Verdict) => rows.filter((row) => row.verdict === verdict).length;
  if (countRows('agree') > Math.max(countRows('partial'), countRows('differ'))) return 'agree';
  if (countRows('differ') > Math.max(countRows('partial'), countRows('agree'))) return 'differ';
  return 'partial';
}
