import type { CreaseMap } from './crease-map.js';
import { getPoint, interpolatePoints, type Point, smoothPolyline } from './geometry.js';
import {
  BEND_COST,
  decodeState,
  getMaxSlopeChange,
  getMinSlopeChange,
  getStepResponse,
  getUnbentPredecessor,
  MAX_SLOPE_CHANGE,
  REWARDS,
  type SearchGraph,
  SMOOTHING_PASS_COUNT,
  STATES_PER_STEP,
} from './search-graph.js';

const REWARD_WEIGHTS = REWARDS.map(Math.exp);
/** Indexed by the absolute change of slope. */
const BEND_WEIGHTS = Float64Array.from({ length: MAX_SLOPE_CHANGE + 1 }, (_, change) =>
  Math.exp(-BEND_COST * change * change),
);

/** The total weight of the paths from the corridor's start that end with each state. */
function computeForwardWeights(graph: SearchGraph, creaseMap: CreaseMap): Float64Array {
  const { priorWeights } = graph;
  const weights = new Float64Array(priorWeights.length);
  for (let state = 0; state < weights.length; state++) {
    const priorWeight = priorWeights[state] ?? 0;
    if (priorWeight === 0) continue;
    const incomingWeight = state < STATES_PER_STEP ? 1 : sumPredecessorWeights(weights, state);
    const rewardWeight = REWARD_WEIGHTS[getStepResponse(graph, creaseMap, state)] ?? 0;
    weights[state] = incomingWeight * priorWeight * rewardWeight;
  }
  return weights;
}

function sumPredecessorWeights(forwardWeights: Float64Array, state: number): number {
  const unbentState = getUnbentPredecessor(state);
  let sum = 0;
  const maxChange = getMaxSlopeChange(state);
  for (let change = getMinSlopeChange(state); change <= maxChange; change++) {
    sum += (forwardWeights[unbentState + change] ?? 0) * (BEND_WEIGHTS[Math.abs(change)] ?? 0);
  }
  return sum;
}

/** The total weight of the paths that continue from each state to the corridor's end. */
function computeBackwardWeights(graph: SearchGraph, creaseMap: CreaseMap): Float64Array {
  const { priorWeights } = graph;
  const weights = new Float64Array(priorWeights.length).fill(1, -STATES_PER_STEP);
  for (let state = weights.length - 1; state >= STATES_PER_STEP; state--) {
    const priorWeight = priorWeights[state] ?? 0;
    if (priorWeight === 0) continue;
    const rewardWeight = REWARD_WEIGHTS[getStepResponse(graph, creaseMap, state)] ?? 0;
    const outgoingWeight = (weights[state] ?? 0) * priorWeight * rewardWeight;
    const unbentState = getUnbentPredecessor(state);
    const maxChange = getMaxSlopeChange(state);
    for (let change = getMinSlopeChange(state); change <= maxChange; change++) {
      weights[unbentState + change] =
        (weights[unbentState + change] ?? 0) +
        outgoingWeight * (BEND_WEIGHTS[Math.abs(change)] ?? 0);
    }
  }
  return weights;
}

/**
 * The forward-backward algorithm: the mean of all paths that span the corridor, each weighted by
 * `exp(score)`. It follows a clear crease as the best path does, but where the crease is faint it
 * does not jump between minor creases. Returns one point per step boundary.
 */
export function computeMeanPath(graph: SearchGraph, creaseMap: CreaseMap): Point[] {
  const forwardWeights = computeForwardWeights(graph, creaseMap);
  const backwardWeights = computeBackwardWeights(graph, creaseMap);
  const points = graph.nodes.map((nodes, boundary) => {
    // A boundary is where the step before it ends; the first one is where step 0 starts.
    const firstState = Math.max(0, boundary - 1) * STATES_PER_STEP;
    let totalWeight = 0;
    let weightedOffsetIndex = 0;
    for (let state = firstState; state < firstState + STATES_PER_STEP; state++) {
      const weight = (forwardWeights[state] ?? 0) * (backwardWeights[state] ?? 0);
      const { offsetIndex, slope } = decodeState(state);
      totalWeight += weight;
      weightedOffsetIndex += weight * (boundary === 0 ? offsetIndex - slope : offsetIndex);
    }
    const fraction = weightedOffsetIndex / totalWeight / (nodes.length - 1);
    return interpolatePoints(getPoint(nodes, 0), getPoint(nodes, -1), fraction);
  });
  return smoothPolyline(points, SMOOTHING_PASS_COUNT);
}
