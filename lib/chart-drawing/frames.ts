import { getItem } from '../collections';
import { createBoxAround, getVertexMean, type Box, type Point } from './geometry';

export type ChartStyle = 'north' | 'south';

/** The side of the square, in drawing units. */
export const CHART_SIZE = 348;
/** The space around the square, which holds the outer border. */
export const CHART_MARGIN = 6;
export const FRAME_SIZE = CHART_SIZE + 2 * CHART_MARGIN;
export const SIGN_FONT_SIZE = 11.5;

const UNIT = CHART_SIZE / 4;
const SIGN_NUMBER_WIDTH = 14;
const SIGN_NUMBER_HEIGHT = 12;
const SIGN_NAME_HEIGHT = 16;

export interface Cell {
  polygon: Point[];
  /** Where the cell's labels gather. */
  anchor: Point;
  signBox: Box;
}

function toPolygon(coordinates: readonly (readonly [number, number])[]): Point[] {
  return coordinates.map(([x, y]) => ({ x: x * UNIT, y: y * UNIT }));
}

/** Rotates a point a quarter turn anticlockwise about the centre of the square. */
function rotatePoint({ x, y }: Point): Point {
  return { x: y, y: CHART_SIZE - x };
}

function moveTowards(origin: Point, target: Point, distance: number): Point {
  const fraction = distance / Math.hypot(target.x - origin.x, target.y - origin.y);
  return {
    x: origin.x + (target.x - origin.x) * fraction,
    y: origin.y + (target.y - origin.y) * fraction,
  };
}

function createNorthCell(polygon: Point[]): Cell {
  const innerVertex = getItem(polygon, 0);
  const center = getVertexMean(polygon);
  const isTriangle = polygon.length === 3;
  return {
    polygon,
    anchor: isTriangle ? moveTowards(innerVertex, center, UNIT * 0.62) : center,
    signBox: createBoxAround(
      moveTowards(innerVertex, center, 15),
      SIGN_NUMBER_WIDTH,
      SIGN_NUMBER_HEIGHT,
    ),
  };
}

function createNorthCells(): Cell[] {
  // Houses 1 to 3, each starting at its inner vertex. The rest are their rotations.
  // prettier-ignore
  const polygons = [
    toPolygon([[2, 2], [1, 1], [2, 0], [3, 1]]),
    toPolygon([[1, 1], [0, 0], [2, 0]]),
    toPolygon([[1, 1], [0, 2], [0, 0]]),
  ];
  for (let index = 3; index < 12; index += 1) {
    polygons.push(getItem(polygons, index - 3).map(rotatePoint));
  }
  return polygons.map(createNorthCell);
}

function createSouthCell([column, row]: readonly [number, number]): Cell {
  // prettier-ignore
  const polygon = toPolygon([[column, row], [column + 1, row], [column + 1, row + 1], [column, row + 1]]);
  const { x, y } = getItem(polygon, 0);
  return {
    polygon,
    anchor: { x: x + UNIT / 2, y: y + (UNIT + SIGN_NAME_HEIGHT) / 2 },
    signBox: { x: x + 5, y: y + 2, width: UNIT - 10, height: SIGN_NAME_HEIGHT },
  };
}

/** Indexed by house − 1: houses are fixed, anticlockwise from the top diamond. */
export const NORTH_CELLS = createNorthCells();

/** Indexed by sign: signs are fixed, clockwise, with Pisces at the top left. */
// prettier-ignore
export const SOUTH_CELLS = ([
  [1, 0], [2, 0], [3, 0], [3, 1], [3, 2], [3, 3], [2, 3], [1, 3], [0, 3], [0, 2], [0, 1], [0, 0],
] as const).map(createSouthCell);

/** The empty middle of a South chart, which names the chart. */
export const SOUTH_CENTER_BOX: Box = { x: UNIT, y: UNIT, width: 2 * UNIT, height: 2 * UNIT };

/** Returns the stroke across the top right corner that marks house 1 in a South chart. */
export function getCornerStrokePath(polygon: readonly Point[]): string {
  const { x, y } = getItem(polygon, 1);
  return `M${x - 18} ${y}L${x} ${y + 18}`;
}
