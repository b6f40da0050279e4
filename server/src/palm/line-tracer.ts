import type { PalmLineType } from './analysis-schemas.js';
import { computeCreaseMap, type CreaseMap, sampleCreaseMap } from './crease-map.js';
import { type AffineTransform, type Point, resamplePolyline } from './geometry.js';
import { type AssignedPath, assignLines, SEARCH_GRAPHS } from './line-assignment.js';
import { CORRIDORS } from './line-corridors.js';
import { trimPath } from './line-ends.js';
import { isMajorLine, isMajorLinePresent } from './line-presence.js';
import { computeMeanPath } from './mean-path.js';
import type { DecodedPhoto } from './photo.js';
import { getStepEnd } from './search-graph.js';
import { computeMean } from './statistics.js';

export interface TracedLine {
  /** In the palm frame. */
  points: Point[];
  /** The root mean square crease response along the line, in multiples of the palm's texture. */
  contrast: number;
}

export type TracedLines = Partial<Record<PalmLineType, TracedLine>>;

interface Candidate extends Pick<AssignedPath, 'score' | 'availableMap'> {
  type: PalmLineType;
  line: TracedLine;
  /** Spans the whole corridor; `line` is the part that lies on a crease. */
  meanPath: Point[];
}

function sampleEveryPixel(creaseMap: CreaseMap, points: Point[]): number[] {
  return sampleCreaseMap(creaseMap, resamplePolyline(points, 1));
}

function createCandidate(type: PalmLineType, path: AssignedPath, creaseMap: CreaseMap): Candidate {
  const { middleState, availableMap, score } = path;
  const graph = SEARCH_GRAPHS[type];
  const meanPath = computeMeanPath(graph, availableMap, middleState);
  const points = trimPath(creaseMap, meanPath, getStepEnd(graph, middleState), CORRIDORS[type]);
  const squaredResponses = sampleEveryPixel(creaseMap, points).map((response) => response ** 2);
  const line = { points, contrast: Math.sqrt(computeMean(squaredResponses)) };
  return { type, line, score, meanPath, availableMap };
}

function isCandidatePresent(candidate: Candidate, candidates: Candidate[]): boolean {
  const { type, score, meanPath, availableMap } = candidate;
  if (!isMajorLine(type)) return true;
  const { lastStartStep, firstEndStep } = SEARCH_GRAPHS[type];
  return isMajorLinePresent(type, {
    score,
    coreResponses: sampleEveryPixel(availableMap, meanPath.slice(lastStartStep, firstEndStep + 2)),
    otherContrasts: candidates
      .filter((other) => other !== candidate && isMajorLine(other.type))
      .map(({ line }) => line.contrast),
  });
}

/** Finds the lines of the palm that `frameToPhoto` locates. A line that is not found is omitted. */
export function traceLines(photo: DecodedPhoto, frameToPhoto: AffineTransform): TracedLines {
  const creaseMap = computeCreaseMap(photo, frameToPhoto);
  const candidates = [...assignLines(creaseMap)].map(([type, path]) =>
    createCandidate(type, path, creaseMap),
  );
  return Object.fromEntries(
    candidates
      .filter((candidate) => isCandidatePresent(candidate, candidates))
      .map(({ type, line }) => [type, line]),
  );
}
