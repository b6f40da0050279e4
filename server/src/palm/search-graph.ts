import { type CreaseMap, getCreaseMapIndex, MAP_SCALE, RESPONSE_UNIT } from './crease-map.js';
import {
  computeDistance,
  getPoint,
  type Point,
  resamplePolyline,
  smoothPolyline,
} from './geometry.js';
import type { Corridor } from './line-corridors.js';

/** In frame pixels. */
export const STEP_LENGTH = 8;
/** In map pixels; a slope is the change of offset over one step. */
const MAX_OFFSET = 36;
const MAX_SLOPE = 4;
export const MAX_SLOPE_CHANGE = 1;
/** In multiples of the corridor's spread. */
const MAX_DEVIATION = 4;
/** Removes the steps that whole-pixel offsets leave in a path. */
export const SMOOTHING_PASS_COUNT = 4;

/** The reward saturates here, so a long faint crease outscores a short deep one. */
const MAX_REWARD = 2;
export const BEND_COST = 0.8;
const SLOPE_COST = 0.015;
const DEVIATION_COST = 0.6;
/** The deviation cost is that of a Student's t distribution, which tolerates an unusual palm. */
const DEGREES_OF_FREEDOM = 8;

const OFFSET_COUNT = 2 * MAX_OFFSET + 1;
const SLOPE_COUNT = 2 * MAX_SLOPE + 1;
export const STATES_PER_STEP = OFFSET_COUNT * SLOPE_COUNT;
/** The reward of a step, indexed by `getStepResponse`. */
export const REWARDS = Float32Array.from({ length: 2 * 255 + 1 }, (_, byteSum) => {
  const response = (byteSum / 2) * RESPONSE_UNIT;
  return response / Math.hypot(1, response / MAX_REWARD);
});

/**
 * The states one step earlier that lead to each state: those from `first` to `last`, whose
 * difference from `unbent` is the change of slope. The entries of step 0 are not used.
 */
interface PredecessorTable {
  unbent: Int32Array;
  first: Int32Array;
  last: Int32Array;
}

/**
 * A corridor's states. A state is one step of a path: its index along the axis, the offset from
 * the axis at which it ends, and its slope.
 */
export interface SearchGraph {
  /** The frame position at each step boundary and offset. */
  nodes: Point[][];
  /** Two crease map indexes per state. */
  sampleIndexes: Int32Array;
  /** Infinity for a state that leaves the corridor. */
  costs: Float32Array;
  /** `exp(-cost)` of each state. */
  priorWeights: Float32Array;
  predecessorTable: PredecessorTable;
  lastStartStep: number;
  firstEndStep: number;
}

function interpolateProfile(profile: number[], fraction: number): number {
  const position = fraction * (profile.length - 1);
  const lower = profile[Math.floor(position)] ?? 0;
  return lower + ((profile[Math.ceil(position)] ?? 0) - lower) * (position % 1);
}

/** In frame pixels. */
function getOffset(offsetIndex: number): number {
  return (offsetIndex - MAX_OFFSET) / MAP_SCALE;
}

function listNodes(axis: Point[]): Point[][] {
  const centers = smoothPolyline(resamplePolyline(axis, STEP_LENGTH), 16);
  return centers.map(([x, y], index) => {
    const previous = centers[index - 1] ?? [x, y];
    const next = centers[index + 1] ?? [x, y];
    const length = computeDistance(previous, next);
    const [normalX, normalY] = [(previous[1] - next[1]) / length, (next[0] - previous[0]) / length];
    return Array.from({ length: OFFSET_COUNT }, (_, offsetIndex): Point => {
      const offset = getOffset(offsetIndex);
      return [x + normalX * offset, y + normalY * offset];
    });
  });
}

export function decodeState(state: number) {
  return {
    step: Math.floor(state / STATES_PER_STEP),
    offsetIndex: Math.floor(state / SLOPE_COUNT) % OFFSET_COUNT,
    slope: (state % SLOPE_COUNT) - MAX_SLOPE,
  };
}

function createPredecessorTable(stateCount: number): PredecessorTable {
  const unbent = Int32Array.from(
    { length: stateCount },
    (_, state) => state - STATES_PER_STEP - decodeState(state).slope * SLOPE_COUNT,
  );
  const getSlope = (state: number) => decodeState(state).slope;
  return {
    unbent,
    first: unbent.map(
      (index, state) => index - Math.min(MAX_SLOPE_CHANGE, MAX_SLOPE + getSlope(state)),
    ),
    last: unbent.map(
      (index, state) => index + Math.min(MAX_SLOPE_CHANGE, MAX_SLOPE - getSlope(state)),
    ),
  };
}

/** The frame position at which the step of `state` ends. */
export function getStepEnd({ nodes }: SearchGraph, state: number): Point {
  const { step, offsetIndex } = decodeState(state);
  return getPoint(nodes[step + 1] ?? [], offsetIndex);
}

/** The sum of the two crease map bytes along the step of `state`. */
export function getStepResponse(
  { sampleIndexes }: SearchGraph,
  creaseMap: CreaseMap,
  state: number,
): number {
  return (
    (creaseMap[sampleIndexes[2 * state] ?? 0] ?? 0) +
    (creaseMap[sampleIndexes[2 * state + 1] ?? 0] ?? 0)
  );
}

export function createSearchGraph(corridor: Corridor): SearchGraph {
  const { axis, spreadProfile, costProfile, coreRange: [coreStart, coreEnd] = [1, 0] } = corridor;
  const nodes = listNodes(axis);
  const stepCount = nodes.length - 1;
  const costs = new Float32Array(stepCount * STATES_PER_STEP).fill(Infinity);
  const sampleIndexes = new Int32Array(2 * costs.length);
  for (let state = 0; state < costs.length; state++) {
    const { step, offsetIndex, slope } = decodeState(state);
    const start = nodes[step]?.[offsetIndex - slope];
    const end = nodes[step + 1]?.[offsetIndex];
    const fraction = step / (stepCount - 1);
    const deviation = getOffset(offsetIndex) / interpolateProfile(spreadProfile, fraction);
    if (!start || !end || Math.abs(deviation) > MAX_DEVIATION) continue;
    costs[state] =
      interpolateProfile(costProfile, fraction) +
      DEVIATION_COST * Math.log1p(deviation ** 2 / DEGREES_OF_FREEDOM) +
      SLOPE_COST * slope ** 2;
    sampleIndexes[2 * state] = getCreaseMapIndex(start, end, 0.25);
    sampleIndexes[2 * state + 1] = getCreaseMapIndex(start, end, 0.75);
  }
  const lastStartStep = Math.floor(coreStart * stepCount);
  const firstEndStep = Math.floor(coreEnd * stepCount);
  const priorWeights = costs.map((cost) => Math.exp(-cost));
  const predecessorTable = createPredecessorTable(costs.length);
  return {
    nodes,
    sampleIndexes,
    costs,
    priorWeights,
    predecessorTable,
    lastStartStep,
    firstEndStep,
  };
}
