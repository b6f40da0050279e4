import type { CreaseMap } from './crease-map.js';
import { getPoint, interpolatePoints, type Point, smoothPolyline } from './geometry.js';
import {
  BEND_COST,
  decodeState,
  getStepResponse,
  MAX_SLOPE_CHANGE,
  REWARDS,
  type SearchGraph,
  SMOOTHING_PASS_COUNT,
  STATES_PER_STEP,
} from './search-graph.js';

/** In map pixels: how far a path may pass from the anchor. */
const ANCHOR_RADIUS = 3;
const REWARD_WEIGHTS = REWARDS.map(Math.exp);
/** Indexed by the absolute change of slope. */
const BEND_WEIGHTS = Float64Array.from({ length: MAX_SLOPE_CHANGE + 1 }, (_, change) =>
  Math.exp(-BEND_COST * change * change),
);

/** `exp(reward - cost)` of each state; 0 outside the corridor. */
function computeStepWeights(graph: SearchGraph, creaseMap: CreaseMap): Float32Array {
  const weights = graph.priorWeights.slice();
  for (let state = 0; state < weights.length; state++) {
    const rewardWeight = REWARD_WEIGHTS[getStepResponse(graph, creaseMap, state)] ?? 0;
    weights[state] = (weights[state] ?? 0) * rewardWeight;
  }
  return weights;
}

/** Excludes the paths that miss `anchorState`, so that the mean never lies between two creases. */
function restrictToAnchor(stepWeights: Float32Array, anchorState: number): void {
  const anchor = decodeState(anchorState);
  const firstState = anchor.step * STATES_PER_STEP;
  for (let state = firstState; state < firstState + STATES_PER_STEP; state++) {
    const distance = Math.abs(decodeState(state).offsetIndex - anchor.offsetIndex);
    if (distance > ANCHOR_RADIUS) stepWeights[state] = 0;
  }
}

/** The total weight of the paths from the corridor's start that end with each state. */
function computeForwardWeights(graph: SearchGraph, stepWeights: Float32Array): Float64Array {
  const { unbent, first, last } = graph.predecessorTable;
  const weights = new Float64Array(stepWeights);
  for (let state = STATES_PER_STEP; state < weights.length; state++) {
    const stepWeight = stepWeights[state] ?? 0;
    if (stepWeight === 0) continue;
    const unbentState = unbent[state] ?? 0;
    const lastState = last[state] ?? 0;
    let incomingWeight = 0;
    for (let previous = first[state] ?? 0; previous <= lastState; previous++) {
      const bendWeight = BEND_WEIGHTS[Math.abs(previous - unbentState)] ?? 0;
      incomingWeight += (weights[previous] ?? 0) * bendWeight;
    }
    weights[state] = incomingWeight * stepWeight;
  }
  return weights;
}

/** The total weight of the paths that continue from each state to the corridor's end. */
function computeBackwardWeights(graph: SearchGraph, stepWeights: Float32Array): Float64Array {
  const { unbent, first, last } = graph.predecessorTable;
  const weights = new Float64Array(stepWeights.length).fill(1, -STATES_PER_STEP);
  for (let state = weights.length - 1; state >= STATES_PER_STEP; state--) {
    const outgoingWeight = (weights[state] ?? 0) * (stepWeights[state] ?? 0);
    if (outgoingWeight === 0) continue;
    const unbentState = unbent[state] ?? 0;
    const lastState = last[state] ?? 0;
    for (let previous = first[state] ?? 0; previous <= lastState; previous++) {
      const bendWeight = BEND_WEIGHTS[Math.abs(previous - unbentState)] ?? 0;
      weights[previous] = (weights[previous] ?? 0) + outgoingWeight * bendWeight;
    }
  }
  return weights;
}

/**
 * The forward-backward algorithm: the mean of all paths that span the corridor and pass
 * `anchorState`, each weighted by `exp(score)`. It follows a clear crease as the best path does,
 * but where the crease is faint it does not jump between minor creases. Returns one point per step
 * boundary.
 */
export function computeMeanPath(
  graph: SearchGraph,
  creaseMap: CreaseMap,
  anchorState: number,
): Point[] {
  const stepWeights = computeStepWeights(graph, creaseMap);
  restrictToAnchor(stepWeights, anchorState);
  const forwardWeights = computeForwardWeights(graph, stepWeights);
  const backwardWeights = computeBackwardWeights(graph, stepWeights);
  const points = graph.nodes.map((nodes, boundary) => {
    // A boundary is where the step before it ends; the first one is where step 0 starts.
    const firstState = Math.max(0, boundary - 1) * STATES_PER_STEP;
    let totalWeight = 0;
    let weightedOffsetIndex = 0;
    for (let state = firstState; state < firstState + STATES_PER_STEP; state++) {
      const weight = (forwardWeights[state] ?? 0) * (backwardWeights[state] ?? 0);
      if (weight === 0) continue;
      const { offsetIndex, slope } = decodeState(state);
      totalWeight += weight;
      weightedOffsetIndex += weight * (boundary === 0 ? offsetIndex - slope : offsetIndex);
    }
    const fraction = weightedOffsetIndex / totalWeight / (nodes.length - 1);
    return interpolatePoints(getPoint(nodes, 0), getPoint(nodes, -1), fraction);
  });
  return smoothPolyline(points, SMOOTHING_PASS_COUNT);
}
