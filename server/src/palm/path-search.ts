import { type CreaseMap, getCreaseMapIndex, RESPONSE_UNIT } from './crease-map.js';
import {
  computeDistance,
  getPoint,
  type Point,
  resamplePolyline,
  smoothPolyline,
} from './geometry.js';
import type { Corridor } from './line-corridors.js';

/** In frame pixels; a slope is the change of offset over one step. */
export const STEP_LENGTH = 6;
const MAX_OFFSET = 40;
const MAX_SLOPE = 5;
const MAX_SLOPE_CHANGE = 2;
/** In multiples of the corridor's spread. */
const MAX_DEVIATION = 4;

/** The reward saturates here, so a long faint crease outscores a short deep one. */
const MAX_REWARD = 2;
const BEND_COST = 0.9;
const SLOPE_COST = 0.015;
const DEVIATION_COST = 0.8;
/** The deviation cost is that of a Student's t distribution, which tolerates an unusual palm. */
const DEGREES_OF_FREEDOM = 8;

const OFFSET_COUNT = 2 * MAX_OFFSET + 1;
const SLOPE_COUNT = 2 * MAX_SLOPE + 1;
const STATES_PER_STEP = OFFSET_COUNT * SLOPE_COUNT;
const NO_STATE = -1;
/** The reward of a step, by the sum of its two crease map bytes. */
const REWARDS = Float32Array.from({ length: 2 * 255 + 1 }, (_, byteSum) => {
  const response = (byteSum / 2) * RESPONSE_UNIT;
  return response / Math.hypot(1, response / MAX_REWARD);
});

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
  lastStartStep: number;
  firstEndStep: number;
}

export interface CreasePath {
  points: Point[];
  /** The part of `points` within the corridor's core; all of them if it has none. */
  corePoints: Point[];
  score: number;
}

function interpolateProfile(profile: number[], fraction: number): number {
  const position = fraction * (profile.length - 1);
  const lower = profile[Math.floor(position)] ?? 0;
  return lower + ((profile[Math.ceil(position)] ?? 0) - lower) * (position % 1);
}

function listNodes(axis: Point[]): Point[][] {
  const centers = smoothPolyline(resamplePolyline(axis, STEP_LENGTH), 16);
  return centers.map(([x, y], index) => {
    const previous = centers[index - 1] ?? [x, y];
    const next = centers[index + 1] ?? [x, y];
    const length = computeDistance(previous, next);
    const [normalX, normalY] = [(previous[1] - next[1]) / length, (next[0] - previous[0]) / length];
    return Array.from({ length: OFFSET_COUNT }, (_, offsetIndex): Point => {
      const offset = offsetIndex - MAX_OFFSET;
      return [x + normalX * offset, y + normalY * offset];
    });
  });
}

function decodeState(state: number) {
  return {
    step: Math.floor(state / STATES_PER_STEP),
    offsetIndex: Math.floor(state / SLOPE_COUNT) % OFFSET_COUNT,
    slope: (state % SLOPE_COUNT) - MAX_SLOPE,
  };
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
    const deviation = (offsetIndex - MAX_OFFSET) / interpolateProfile(spreadProfile, fraction);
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
  return { nodes, sampleIndexes, costs, lastStartStep, firstEndStep };
}

/** The Viterbi algorithm: the best score of a path that ends in each state, and its last link. */
function scoreStates(graph: SearchGraph, creaseMap: CreaseMap) {
  const { sampleIndexes, costs, lastStartStep } = graph;
  const scores = new Float32Array(costs.length).fill(-Infinity);
  const predecessors = new Int32Array(costs.length).fill(NO_STATE);
  for (let state = 0; state < costs.length; state++) {
    const cost = costs[state] ?? Infinity;
    if (cost === Infinity) continue;
    let score = state < (lastStartStep + 1) * STATES_PER_STEP ? 0 : -Infinity;
    if (state >= STATES_PER_STEP) {
      const slopeIndex = state % SLOPE_COUNT;
      const unbentState = state - STATES_PER_STEP - (slopeIndex - MAX_SLOPE) * SLOPE_COUNT;
      const minChange = Math.max(-MAX_SLOPE_CHANGE, 0 - slopeIndex);
      const maxChange = Math.min(MAX_SLOPE_CHANGE, SLOPE_COUNT - 1 - slopeIndex);
      for (let change = minChange; change <= maxChange; change++) {
        const candidate = (scores[unbentState + change] ?? 0) - BEND_COST * change * change;
        if (candidate > score) {
          score = candidate;
          predecessors[state] = unbentState + change;
        }
      }
    }
    const firstSample = creaseMap[sampleIndexes[2 * state] ?? 0] ?? 0;
    const secondSample = creaseMap[sampleIndexes[2 * state + 1] ?? 0] ?? 0;
    scores[state] = score + (REWARDS[firstSample + secondSample] ?? 0) - cost;
  }
  return { scores, predecessors };
}

/** The highest-scoring smooth path through `graph` that spans its core. */
export function findBestPath(graph: SearchGraph, creaseMap: CreaseMap): CreasePath {
  const { nodes, lastStartStep, firstEndStep } = graph;
  const { scores, predecessors } = scoreStates(graph, creaseMap);
  let bestState = firstEndStep * STATES_PER_STEP;
  for (let state = bestState; state < scores.length; state++) {
    if ((scores[state] ?? 0) > (scores[bestState] ?? 0)) bestState = state;
  }

  const last = decodeState(bestState);
  const rawPoints = [getPoint(nodes[last.step + 1] ?? [], last.offsetIndex)];
  for (let state = bestState; state !== NO_STATE; state = predecessors[state] ?? NO_STATE) {
    const { step, offsetIndex, slope } = decodeState(state);
    rawPoints.unshift(getPoint(nodes[step] ?? [], offsetIndex - slope));
  }
  const points = smoothPolyline(rawPoints, 6);
  const firstStep = last.step + 2 - points.length;
  const corePoints =
    lastStartStep < firstEndStep
      ? points.slice(lastStartStep - firstStep, firstEndStep + 2 - firstStep)
      : points;
  return { points, corePoints, score: scores[bestState] ?? -Infinity };
}
