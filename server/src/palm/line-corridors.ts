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
  /** Measured on the labels of the tuning photos. The sun line has none, so its priors are wide. */
  startPrior: EndpointPrior;
  endPrior: EndpointPrior;
  minLength: number;
  minScore: number;
}

const MAJOR_LINE_LIMITS: Pick<Corridor, 'coreRange' | 'minLength'> = {
  coreRange: [0.2, 0.6],
  minLength: 90,
};

// prettier-ignore
export const CORRIDORS: Record<PalmLineType, Corridor> = {
  heart: {
    ...MAJOR_LINE_LIMITS,
    axis: [[340, 195], [287, 179], [245, 160], [208, 135], [178, 106], [152, 66]],
    spreadProfile: [10, 9, 9, 9, 11, 14],
    costProfile: [1.35, 0.6, 0.6, 0.6, 1.35, 1.35],
    startPrior: { mean: 0.041, spread: 0.025 },
    endPrior: { mean: 0.836, spread: 0.082 },
    minScore: 4,
  },
  head: {
    ...MAJOR_LINE_LIMITS,
    axis: [[82, 120], [133, 137], [175, 160], [215, 190], [255, 224], [305, 266]],
    spreadProfile: [9, 9, 9, 10, 14, 20],
    costProfile: [0.6, 0.6, 0.6, 0.6, 1.35, 1.35],
    startPrior: { mean: 0.039, spread: 0.023 },
    endPrior: { mean: 0.798, spread: 0.082 },
    minScore: 8,
  },
  life: {
    ...MAJOR_LINE_LIMITS,
    axis: [[82, 124], [130, 146], [162, 181], [182, 230], [189, 285], [185, 358]],
    spreadProfile: [9, 9, 10, 11, 14, 20],
    costProfile: [0.6, 0.6, 0.6, 0.6, 0.6, 1.35],
    startPrior: { mean: 0.036, spread: 0.024 },
    endPrior: { mean: 0.901, spread: 0.06 },
    minScore: 8,
  },
  fate: {
    axis: [[216, 345], [207, 270], [203, 200], [201, 140], [201, 85]],
    spreadProfile: [15, 11, 9, 9, 10],
    costProfile: [0.9, 0.9, 0.9, 1.1, 1.1],
    startPrior: { mean: 0.07, spread: 0.044 },
    endPrior: { mean: 0.723, spread: 0.124 },
    minLength: 70,
    minScore: 4,
  },
  sun: {
    axis: [[238, 230], [244, 160], [252, 92]],
    spreadProfile: [10, 9],
    costProfile: [0.95],
    startPrior: { mean: 0.4, spread: 0.3 },
    endPrior: { mean: 0.9, spread: 0.3 },
    minLength: 45,
    minScore: 4,
  },
};
