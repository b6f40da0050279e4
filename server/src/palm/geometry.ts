export type Point = [x: number, y: number];

/** Maps (x, y) to `origin + x * xAxis + y * yAxis`. */
export interface AffineTransform {
  origin: Point;
  xAxis: Point;
  yAxis: Point;
}

export function getPoint(points: readonly Point[], index: number): Point {
  const point = points.at(index);
  if (!point) throw new RangeError(`index ${index} is outside ${points.length} points`);
  return point;
}

export function computeDistance([ax, ay]: Point, [bx, by]: Point): number {
  return Math.sqrt((bx - ax) ** 2 + (by - ay) ** 2);
}

export function interpolatePoints([ax, ay]: Point, [bx, by]: Point, fraction: number): Point {
  return [ax + (bx - ax) * fraction, ay + (by - ay) * fraction];
}

export function transformPoint({ origin, xAxis, yAxis }: AffineTransform, [x, y]: Point): Point {
  return [origin[0] + x * xAxis[0] + y * yAxis[0], origin[1] + x * xAxis[1] + y * yAxis[1]];
}

export function computeDeterminant({ xAxis, yAxis }: AffineTransform): number {
  return xAxis[0] * yAxis[1] - xAxis[1] * yAxis[0];
}

export function invertTransform(transform: AffineTransform): AffineTransform {
  const determinant = computeDeterminant(transform);
  const xAxis: Point = [transform.yAxis[1] / determinant, -transform.xAxis[1] / determinant];
  const yAxis: Point = [-transform.yAxis[0] / determinant, transform.xAxis[0] / determinant];
  const [x, y] = transformPoint({ origin: [0, 0], xAxis, yAxis }, transform.origin);
  return { origin: [-x, -y], xAxis, yAxis };
}

export function computeCentroid(points: readonly Point[]): Point {
  return [
    points.reduce((sum, [x]) => sum + x, 0) / points.length,
    points.reduce((sum, [, y]) => sum + y, 0) / points.length,
  ];
}

/** The least-squares affine transform from each source point to the target at its index. */
export function fitTransform(
  sources: readonly Point[],
  targets: readonly Point[],
): AffineTransform {
  const sourceCenter = computeCentroid(sources);
  const computeCovariance = (axis: 0 | 1, points: readonly Point[]): Point =>
    computeCentroid(
      points.map(([x, y], index) => {
        const deviation = getPoint(sources, index)[axis] - sourceCenter[axis];
        return [deviation * x, deviation * y];
      }),
    );
  const createCovarianceMatrix = (points: readonly Point[]): AffineTransform => ({
    origin: [0, 0],
    xAxis: computeCovariance(0, points),
    yAxis: computeCovariance(1, points),
  });
  const inverse = invertTransform(createCovarianceMatrix(sources));
  const crossCovariance = createCovarianceMatrix(targets);
  const xAxis = transformPoint(crossCovariance, inverse.xAxis);
  const yAxis = transformPoint(crossCovariance, inverse.yAxis);
  const origin = transformPoint({ origin: computeCentroid(targets), xAxis, yAxis }, [
    -sourceCenter[0],
    -sourceCenter[1],
  ]);
  return { origin, xAxis, yAxis };
}

export function listSegments(polyline: readonly Point[]): [Point, Point][] {
  return polyline.slice(1).map((end, index) => [getPoint(polyline, index), end]);
}

export function computePolylineLength(polyline: readonly Point[]): number {
  return listSegments(polyline).reduce((sum, [start, end]) => sum + computeDistance(start, end), 0);
}

/** Evenly spaced points along `polyline`, both ends included, about `spacing` apart. */
export function resamplePolyline(polyline: readonly Point[], spacing: number): Point[] {
  const totalLength = computePolylineLength(polyline);
  const intervalCount = Math.max(1, Math.round(totalLength / spacing));
  const interval = totalLength / intervalCount;
  const points: Point[] = [];
  let segmentOffset = 0;
  for (const [start, end] of listSegments(polyline)) {
    const length = computeDistance(start, end);
    while (points.length < intervalCount && points.length * interval < segmentOffset + length) {
      points.push(
        interpolatePoints(start, end, (points.length * interval - segmentOffset) / length),
      );
    }
    segmentOffset += length;
  }
  return [...points, getPoint(polyline, -1)];
}

/** Applies a [1, 2, 1] filter `passCount` times and keeps both ends fixed. */
export function smoothPolyline(polyline: Point[], passCount: number): Point[] {
  if (passCount === 0) return polyline;
  const smoothed = polyline.map((point, index) => {
    const previous = polyline[index - 1];
    const next = polyline[index + 1];
    return previous && next ? computeCentroid([previous, point, point, next]) : point;
  });
  return smoothPolyline(smoothed, passCount - 1);
}

export function computeDistanceToSegment(point: Point, start: Point, end: Point): number {
  const [dx, dy] = [end[0] - start[0], end[1] - start[1]];
  const projection =
    ((point[0] - start[0]) * dx + (point[1] - start[1]) * dy) / (dx * dx + dy * dy);
  const fraction = projection > 0 ? Math.min(projection, 1) : 0;
  return computeDistance(point, interpolatePoints(start, end, fraction));
}

export function computeDistanceToPolyline(point: Point, polyline: readonly Point[]): number {
  return Math.min(
    ...listSegments(polyline).map(([start, end]) => computeDistanceToSegment(point, start, end)),
  );
}
