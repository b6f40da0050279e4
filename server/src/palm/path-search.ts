import type { CreaseMap } from './crease-map.js';
import { getPoint, type Point, smoothPolyline } from './geometry.js';
import {
  BEND_COST,
  decodeState,
  getStepEnd,
  getStepResponse,
  REWARDS,
  type SearchGraph,
  SMOOTHING_PASS_COUNT,
  STATES_PER_STEP,
} from './search-graph.js';

const NO_STATE = -1;

export interface CreasePath {
  points: Point[];
  /** The state halfway along the path. */
  middleState: number;
  score: number;
}

/** The Viterbi algorithm: the best score of a path that ends in each state, and its last link. */
function scoreStates(graph: SearchGraph, creaseMap: CreaseMap) {
  const { costs, lastStartStep } = graph;
  const { unbent, first, last } = graph.predecessorTable;
  const scores = new Float32Array(costs.length).fill(-Infinity);
  const predecessors = new Int32Array(costs.length).fill(NO_STATE);
  for (let state = 0; state < costs.length; state++) {
    const cost = costs[state] ?? Infinity;
    if (cost === Infinity) continue;
    let score = state < (lastStartStep + 1) * STATES_PER_STEP ? 0 : -Infinity;
    if (state >= STATES_PER_STEP) {
      const unbentState = unbent[state] ?? 0;
      const lastState = last[state] ?? 0;
      for (let previous = first[state] ?? 0; previous <= lastState; previous++) {
        const change = previous - unbentState;
        const candidate = (scores[previous] ?? 0) - BEND_COST * change * change;
        if (candidate > score) {
          score = candidate;
          predecessors[state] = previous;
        }
      }
    }
    scores[state] = score + (REWARDS[getStepResponse(graph, creaseMap, state)] ?? 0) - cost;
  }
  return { scores, predecessors };
}

/** The highest-scoring smooth path through `graph` that spans its core. */
export function findBestPath(graph: SearchGraph, creaseMap: CreaseMap): CreasePath {
  const { nodes, firstEndStep } = graph;
  const { scores, predecessors } = scoreStates(graph, creaseMap);
  let bestState = firstEndStep * STATES_PER_STEP;
  for (let state = bestState; state < scores.length; state++) {
    if ((scores[state] ?? 0) > (scores[bestState] ?? 0)) bestState = state;
  }

  const states: number[] = [];
  for (let state = bestState; state !== NO_STATE; state = predecessors[state] ?? NO_STATE) {
    states.unshift(state);
  }
  const stepStarts = states
    .map(decodeState)
    .map(({ step, offsetIndex, slope }) => getPoint(nodes[step] ?? [], offsetIndex - slope));
  return {
    points: smoothPolyline([...stepStarts, getStepEnd(graph, bestState)], SMOOTHING_PASS_COUNT),
    middleState: states[Math.floor((states.length - 1) / 2)] ?? bestState,
    score: scores[bestState] ?? -Infinity,
  };
}
