import { getItem } from '../collections';

export interface Point {
  x: number;
  y: number;
}

/** `x` and `y` are the top left corner; `y` grows downwards. */
export interface Box extends Point {
  width: number;
  height: number;
}

export interface Span {
  left: number;
  right: number;
}

/** Returns where the horizontal line at `y` crosses a convex polygon; `left > right` if nowhere. */
export function findSpan(polygon: readonly Point[], y: number): Span {
  let left = Infinity;
  let right = -Infinity;
  let start = getItem(polygon, polygon.length - 1);
  for (const end of polygon) {
    if (start.y !== end.y && (y - start.y) * (y - end.y) <= 0) {
      const x = start.x + ((y - start.y) / (end.y - start.y)) * (end.x - start.x);
      if (x < left) left = x;
      if (x > right) right = x;
    }
    start = end;
  }
  return { left, right };
}

export function isInPolygon(point: Point, polygon: readonly Point[]): boolean {
  const { left, right } = findSpan(polygon, point.y);
  return point.x >= left && point.x <= right;
}

export function isInBox(point: Point, box: Box): boolean {
  return (
    point.x >= box.x &&
    point.x <= box.x + box.width &&
    point.y >= box.y &&
    point.y <= box.y + box.height
  );
}

export function getBoxCenter(box: Box): Point {
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

export function createBoxAround(center: Point, width: number, height: number): Box {
  return { x: center.x - width / 2, y: center.y - height / 2, width, height };
}

export function getVertexMean(polygon: readonly Point[]): Point {
  return {
    x: polygon.reduce((sum, point) => sum + point.x, 0) / polygon.length,
    y: polygon.reduce((sum, point) => sum + point.y, 0) / polygon.length,
  };
}

export function toSvgPath(polygon: readonly Point[]): string {
  return `M${polygon.map(({ x, y }) => `${x} ${y}`).join('L')}Z`;
}
