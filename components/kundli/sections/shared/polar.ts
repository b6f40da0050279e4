import { toRadians } from '@/lib/astronomy/angles';

/** Returns the SVG point at `radius` from the origin; angles run anticlockwise from the left. */
export function toPoint(angle: number, radius: number): { x: number; y: number } {
  return { x: -radius * Math.cos(toRadians(angle)), y: radius * Math.sin(toRadians(angle)) };
}

/** Returns the props of an SVG `Line` between two polar points. */
export function toLine(
  startAngle: number,
  startRadius: number,
  endAngle: number,
  endRadius: number,
) {
  const start = toPoint(startAngle, startRadius);
  const end = toPoint(endAngle, endRadius);
  return { x1: start.x, y1: start.y, x2: end.x, y2: end.y };
}

/** Returns the SVG path of an arc of at most 180°. */
export function toArcPath(startAngle: number, endAngle: number, radius: number): string {
  const { x1, y1, x2, y2 } = toLine(startAngle, radius, endAngle, radius);
  return `M${x1} ${y1}A${radius} ${radius} 0 0 0 ${x2} ${y2}`;
}

/** Returns the `viewBox` of a square that is centred on the origin. */
export function toCenteredViewBox(size: number): string {
  return `${-size / 2} ${-size / 2} ${size} ${size}`;
}
