import type { PalmLineType } from './analysis-schemas.js';
import {
  computeCreaseMap,
  type CreaseMap,
  FRAME_PIXEL_COUNT,
  ORIENTATION_COUNT,
} from './crease-map.js';
import {
  type AffineTransform,
  computePolylineLength,
  listSegments,
  type Point,
  resamplePolyline,
} from './geometry.js';
import { FRAME_SIZE } from './palm-frame.js';
import {
  type Corridor,
  createSearchGraph,
  findBestPath,
  getCreaseMapIndex,
} from './path-search.js';
import { type DecodedPhoto, warpPhoto } from './photo.js';
import { computeMean } from './statistics.js';

export interface TracedLine {
  /** In the palm frame. */
  points: Point[];
  /** The typical crease response along the line, in multiples of the palm's texture. */
  contrast: number;
  score: number;
}
export type TracedLines = Partial<Record<PalmLineType, TracedLine>>;

const SUPPRESSION_RADIUS = 5;

// prettier-ignore
const CORRIDORS: Record<PalmLineType, Corridor> = {
  heart: { axis: [[340, 195], [287, 179], [245, 160], [208, 135], [178, 106], [152, 66]], spreadProfile: [10, 9, 9, 9, 11, 14], costProfile: [1.4, 0.7, 0.7, 0.7, 1.4, 1.4] },
  head: { axis: [[82, 120], [133, 137], [175, 160], [215, 190], [255, 224], [305, 266]], spreadProfile: [9, 9, 9, 10, 14, 20], costProfile: [0.7, 0.7, 0.7, 0.7, 1.4, 1.4] },
  life: { axis: [[82, 124], [130, 146], [162, 181], [182, 230], [189, 285], [185, 358]], spreadProfile: [9, 9, 10, 11, 14, 20], costProfile: [0.7, 0.7, 0.7, 0.7, 0.7, 1.4] },
  fate: { axis: [[216, 345], [207, 270], [203, 200], [201, 140], [201, 85]], spreadProfile: [15, 11, 9, 9, 10], costProfile: [1, 1, 1, 1.2, 1.2] },
  sun: { axis: [[238, 230], [244, 160], [252, 92]], spreadProfile: [10, 9], costProfile: [1.1, 1.1] },
};

function listCreaseMapIndexes(points: Point[]): number[] {
  return listSegments(resamplePolyline(points, 1)).map(([start, end]) =>
    getCreaseMapIndex(start, end, 0.5),
  );
}

function suppressLine(
  creaseMap: CreaseMap,
  points: Point[],
  isShared: (x: number) => boolean,
): void {
  for (const index of listCreaseMapIndexes(points)) {
    if (isShared(index % FRAME_SIZE)) continue;
    for (let turn = -1; turn <= 1; turn++) {
      const center = (index + (turn + ORIENTATION_COUNT) * FRAME_PIXEL_COUNT) % creaseMap.length;
      for (let row = -SUPPRESSION_RADIUS; row <= SUPPRESSION_RADIUS; row++) {
        const halfWidth = Math.floor(Math.sqrt(SUPPRESSION_RADIUS ** 2 - row ** 2));
        const rowCenter = center + row * FRAME_SIZE;
        creaseMap.fill(0, rowCenter - halfWidth, rowCenter + halfWidth + 1);
      }
    }
  }
}

const SEARCHES = [
  { type: 'heart', minLength: 90, minScore: 8 },
  { type: 'life', minLength: 100, minScore: 8 },
  { type: 'head', minLength: 90, minScore: 8 },
  { type: 'fate', minLength: 70, minScore: 4 },
  { type: 'sun', minLength: 45, minScore: 4 },
] as const;
const searches = SEARCHES.map((search) => ({
  ...search,
  graph: createSearchGraph(CORRIDORS[search.type]),
}));

export function traceLines(photo: DecodedPhoto, frameToPhoto: AffineTransform): TracedLines {
  const creaseMap = computeCreaseMap(warpPhoto(photo, frameToPhoto, FRAME_SIZE, [1]));
  const remaining = creaseMap.slice();
  const lines: TracedLines = {};
  for (const { type, graph, minLength, minScore } of searches) {
    const { points, score } = findBestPath(graph, remaining);
    if (score < minScore || computePolylineLength(points) < minLength) continue;
    const contrast = computeMean(
      listCreaseMapIndexes(points).map((index) => creaseMap[index] ?? 0),
    );
    lines[type] = { points, score, contrast };
    suppressLine(remaining, points, (x) => type === 'life' && x < 135);
  }
  return lines;
}
