import type { PalmLineType } from './analysis-schemas.js';
import type { Point } from './geometry.js';

/** The mean and standard deviation of an endpoint's position, as fractions of the axis. */
export interface EndpointPrior {
  mean: number;
  spread: number;
}

/** Where a line can run, in the palm frame. A profile is evenly spaced from start to end. */
export interface Corridor {
  axis: Point[];
  /** The standard deviation of the line's distance from the axis. */
  spreadProfile: number[];
  /** The reward that a step must exceed to extend the line; higher where lines often end. */
  costProfile: number[];
  /** The fractions of the axis that every such line spans, if there are any. */
  coreRange?: [start: number, end: number];
  startPrior: EndpointPrior;
  endPrior: EndpointPrior;
  minLength: number;
  minScore: number;
  /** On a palm with a clear heart line, a path that scores less is a chain of minor creases. */
  minScoreRelativeToHeart?: number;
}

const MAJOR_LINE_LIMITS: Pick<Corridor, 'coreRange' | 'minLength'> = {
  coreRange: [0.2, 0.6],
  minLength: 90,
};

// Axes, spreads and endpoint priors follow the labels of the tuning photos. The sun line has no
// labels, so its priors are wide.
// prettier-ignore
export const CORRIDORS: Record<PalmLineType, Corridor> = {
  heart: {
    ...MAJOR_LINE_LIMITS,
    axis: [[340, 193], [301, 185], [263, 170], [227, 152], [194, 128], [170, 96], [148, 61]],
    spreadProfile: [9, 8, 8, 9, 15, 15],
    costProfile: [1.35, 0.6, 0.6, 0.6, 1.35, 1.35],
    startPrior: { mean: 0.047, spread: 0.032 },
    endPrior: { mean: 0.88, spread: 0.11 },
    minScore: 4,
  },
  head: {
    ...MAJOR_LINE_LIMITS,
    axis: [[79, 117], [123, 131], [164, 153], [203, 179], [237, 211], [270, 244], [299, 280]],
    spreadProfile: [9, 9, 8, 9, 15, 20],
    costProfile: [0.4, 0.4, 0.4, 0.4, 1.35, 1.35],
    startPrior: { mean: 0.06, spread: 0.045 },
    endPrior: { mean: 0.825, spread: 0.12 },
    minScore: 7,
    minScoreRelativeToHeart: 0.63,
  },
  life: {
    ...MAJOR_LINE_LIMITS,
    axis: [[78, 119], [121, 142], [156, 176], [176, 220], [187, 268], [186, 317], [174, 362]],
    spreadProfile: [10, 10, 10, 11, 14, 19],
    costProfile: [0.6, 0.6, 0.6, 0.6, 0.6, 1.35],
    startPrior: { mean: 0.048, spread: 0.031 },
    endPrior: { mean: 0.9, spread: 0.1 },
    minScore: 4,
    minScoreRelativeToHeart: 0.5,
  },
  fate: {
    axis: [[226, 352], [218, 308], [210, 263], [204, 217], [199, 171], [195, 126], [195, 80]],
    spreadProfile: [24, 16, 9, 7, 9],
    costProfile: [0.9, 0.9, 0.9, 1.1, 1.1],
    startPrior: { mean: 0.13, spread: 0.1 },
    endPrior: { mean: 0.69, spread: 0.14 },
    minLength: 70,
    minScore: 3.3,
    minScoreRelativeToHeart: 0.18,
  },
  sun: {
    axis: [[238, 230], [244, 160], [252, 92]],
    spreadProfile: [10, 9],
    costProfile: [0.95],
    startPrior: { mean: 0.4, spread: 0.3 },
    endPrior: { mean: 0.9, spread: 0.3 },
    minLength: 45,
    minScore: 3,
  },
};
