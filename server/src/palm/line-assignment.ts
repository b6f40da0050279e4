import type { PalmLineType } from './analysis-schemas.js';
import { type CreaseMap, suppressCrease } from './crease-map.js';
import { computePolylineLength } from './geometry.js';
import { CORRIDORS } from './line-corridors.js';
import { type CreasePath, findBestPath } from './path-search.js';
import { createSearchGraph } from './search-graph.js';

/**
 * Head and life may share one crease left of this x. It keeps a reduced response there, so the
 * second line follows it only when it has no crease of its own.
 */
const SHARED_ORIGIN_MAX_X = 160;
const SHARED_ORIGIN_RESPONSE = 2;
/** Nearly every palm has a life line, so an assignment without one must win by this margin. */
const LIFE_LINE_PRIOR = 4;

export const SEARCH_GRAPHS = {
  heart: createSearchGraph(CORRIDORS.heart),
  head: createSearchGraph(CORRIDORS.head),
  life: createSearchGraph(CORRIDORS.life),
  fate: createSearchGraph(CORRIDORS.fate),
  sun: createSearchGraph(CORRIDORS.sun),
};

export interface AssignedPath extends CreasePath {
  /** The creases that the lines assigned earlier left for this one. */
  availableMap: CreaseMap;
}

/** The lines found so far, and the creases that they leave for the others. */
interface Assignment {
  paths: Map<PalmLineType, AssignedPath>;
  remainingMap: CreaseMap;
  /** The sum of each path's score above its minimum. */
  totalMargin: number;
}

function assignLine(assignment: Assignment, type: PalmLineType): Assignment {
  const { paths, remainingMap, totalMargin } = assignment;
  const isHeadOrLife = type === 'head' || type === 'life';
  const heartScore = paths.get('heart')?.score ?? 0;
  const corridor = CORRIDORS[type];
  const minScore = Math.max(
    corridor.minScore,
    (corridor.minScoreRelativeToHeart ?? 0) * heartScore,
  );
  const path = findBestPath(SEARCH_GRAPHS[type], remainingMap);
  if (path.score < minScore || computePolylineLength(path.points) < corridor.minLength) {
    return assignment;
  }
  return {
    paths: new Map(paths).set(type, { ...path, availableMap: remainingMap }),
    remainingMap: suppressCrease(remainingMap, path.points, ([x]) =>
      isHeadOrLife && x < SHARED_ORIGIN_MAX_X ? SHARED_ORIGIN_RESPONSE : 0,
    ),
    totalMargin: totalMargin + path.score - minScore,
  };
}

/** The head, life and fate corridors overlap, so the first line traced can take another's crease. */
function assignOverlappingLines(assignment: Assignment): Assignment {
  const lifeFirst = assignLine(assignLine(assignment, 'life'), 'head');
  const head = assignLine(assignment, 'head');
  const headFirst = assignLine(head, 'life');
  const better = headFirst.totalMargin > lifeFirst.totalMargin ? headFirst : lifeFirst;
  const withLife = assignLine(better, 'fate');
  // The start of the head line and the lower fate line can add up to a false life line.
  const withoutLife = assignLine(head, 'fate');
  return withoutLife.totalMargin > withLife.totalMargin + LIFE_LINE_PRIOR ? withoutLife : withLife;
}

/** Gives each line the best crease of its corridor that no other line has taken, if there is one. */
export function assignLines(creaseMap: CreaseMap): Map<PalmLineType, AssignedPath> {
  const heart = assignLine({ paths: new Map(), remainingMap: creaseMap, totalMargin: 0 }, 'heart');
  return assignLine(assignOverlappingLines(heart), 'sun').paths;
}
