import { type CreaseMap, FRAME_PIXEL_COUNT, getOrientationIndex } from './crease-map.js';
import {
  computeDistance,
  getPoint,
  interpolatePoints,
  type Point,
  resamplePolyline,
  smoothPolyline,
} from './geometry.js';
import { FRAME_SIZE } from './palm-frame.js';
import { clampValue } from './statistics.js';

const STEP_LENGTH = 6;
const MAX_OFFSET = 40;
const MAX_SLOPE = 5;
const MAX_SLOPE_CHANGE = 2;
const MAX_REWARD = 2;
const BEND_COST = 0.4;
const OFFSET_COST = 0.1;
const SLOPE_COST = 0.015;
const OFFSET_COUNT = 2 * MAX_OFFSET + 1;
const SLOPE_COUNT = 2 * MAX_SLOPE + 1;
const STATES_PER_STEP = OFFSET_COUNT * SLOPE_COUNT;

/** Where a line can run, in the palm frame. Profiles are evenly spaced from start to end. */
export interface Corridor {
  axis: Point[];
  /** Standard deviation of the line's distance from the axis. */
  spreadProfile: number[];
  /** The reward that a step must exceed to extend the line. */
  costProfile: number[];
}

/**
 * A corridor's states. A state is one step of a path: its index along the axis, the offset from
 * the axis at which it ends, and the change of offset (slope) over the step.
 */
export interface SearchGraph {
  /** The frame position at each step boundary and offset. */
  nodes: Point[][];
  /** Two crease map indexes per state. */
  sampleIndexes: Int32Array;
  costs: Float32Array;
}

export interface CreasePath {
  points: Point[];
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

export function getCreaseMapIndex(start: Point, end: Point, fraction: number): number {
  const [x, y] = interpolatePoints(start, end, fraction);
  const orientation = getOrientationIndex(end[0] - start[0], end[1] - start[1]);
  const toPixel = (coordinate: number) => clampValue(Math.floor(coordinate), 0, FRAME_SIZE - 1);
  return orientation * FRAME_PIXEL_COUNT + toPixel(y) * FRAME_SIZE + toPixel(x);
}

function decodeState(state: number) {
  return {
    step: Math.floor(state / STATES_PER_STEP),
    offsetIndex: Math.floor(state / SLOPE_COUNT) % OFFSET_COUNT,
    slope: (state % SLOPE_COUNT) - MAX_SLOPE,
  };
}

export function createSearchGraph({ axis, spreadProfile, costProfile }: Corridor): SearchGraph {
  const nodes = listNodes(axis);
  const stepCount = nodes.length - 1;
  const costs = new Float32Array(stepCount * STATES_PER_STEP).fill(Infinity);
  const sampleIndexes = new Int32Array(2 * costs.length);
  for (let state = 0; state < costs.length; state++) {
    const { step, offsetIndex, slope } = decodeState(state);
    const start = nodes[step]?.[offsetIndex - slope];
    const end = nodes[step + 1]?.[offsetIndex];
    if (!start || !end) continue;
    const fraction = step / (stepCount - 1);
    const deviation = (offsetIndex - MAX_OFFSET) / interpolateProfile(spreadProfile, fraction);
    if (Math.abs(deviation) > 4) continue;
    costs[state] =
      interpolateProfile(costProfile, fraction) +
      OFFSET_COST * deviation ** 2 +
      SLOPE_COST * slope ** 2;
    sampleIndexes[2 * state] = getCreaseMapIndex(start, end, 0.25);
    sampleIndexes[2 * state + 1] = getCreaseMapIndex(start, end, 0.75);
  }
  return { nodes, sampleIndexes, costs };
}

/** The highest-scoring smooth path through `graph`, with both ends free (Viterbi algorithm). */
export function findBestPath(graph: SearchGraph, creaseMap: CreaseMap): CreasePath {
  const { nodes, sampleIndexes, costs } = graph;
  const scores = new Float32Array(costs.length).fill(-Infinity);
  const predecessors = new Int32Array(costs.length).fill(-1);
  let bestState = -1;
  let bestScore = 0;
  for (let state = 0; state < costs.length; state++) {
    const cost = costs[state] ?? Infinity;
    if (cost === Infinity) continue;
    const slopeIndex = state % SLOPE_COUNT;
    const sameSlopeState = state - STATES_PER_STEP - (slopeIndex - MAX_SLOPE) * SLOPE_COUNT;
    const maxChange = Math.min(MAX_SLOPE_CHANGE, SLOPE_COUNT - 1 - slopeIndex);
    let score = 0;
    if (state >= STATES_PER_STEP) {
      for (let change = -Math.min(MAX_SLOPE_CHANGE, slopeIndex); change <= maxChange; change++) {
        const candidate = (scores[sameSlopeState + change] ?? 0) - BEND_COST * change * change;
        if (candidate > score) {
          score = candidate;
          predecessors[state] = sameSlopeState + change;
        }
      }
    }
    const response =
      ((creaseMap[sampleIndexes[2 * state] ?? 0] ?? 0) +
        (creaseMap[sampleIndexes[2 * state + 1] ?? 0] ?? 0)) /
      2;
    // The reward saturates, so a long faint crease outscores a short deep one.
    score += response / Math.sqrt(1 + (response * response) / MAX_REWARD ** 2) - cost;
    scores[state] = score;
    if (score > bestScore) {
      bestScore = score;
      bestState = state;
    }
  }

  const points: Point[] = [];
  for (let state = bestState; state >= 0; state = predecessors[state] ?? -1) {
    const { step, offsetIndex, slope } = decodeState(state);
    if (state === bestState) points.push(getPoint(nodes[step + 1] ?? [], offsetIndex));
    points.push(getPoint(nodes[step] ?? [], offsetIndex - slope));
  }
  return { points: smoothPolyline(points.reverse(), 2), score: bestScore };
}
