export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

interface Bounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** Returns the bounding box of `points`, extended by `margin` on each side. */
export function calculateBounds(points: readonly Point[], margin: number): Bounds {
  const bounds = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (const { x, y } of points) {
    bounds.left = Math.min(bounds.left, x - margin);
    bounds.top = Math.min(bounds.top, y - margin);
    bounds.right = Math.max(bounds.right, x + margin);
    bounds.bottom = Math.max(bounds.bottom, y + margin);
  }
  return bounds;
}

/** `fraction` is 0 at `start` and 1 at `end`. */
export function interpolatePoint(start: Point, end: Point, fraction: number): Point {
  return { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction };
}

function calculateDistance(start: Point, end: Point): number {
  return Math.hypot(end.x - start.x, end.y - start.y);
}

function calculateSegmentDistance(point: Point, start: Point, end: Point): number {
  const squaredLength = calculateDistance(start, end) ** 2;
  if (squaredLength === 0) return calculateDistance(point, start);
  const dotProduct =
    (point.x - start.x) * (end.x - start.x) + (point.y - start.y) * (end.y - start.y);
  const fraction = Math.min(Math.max(dotProduct / squaredLength, 0), 1);
  return calculateDistance(point, interpolatePoint(start, end, fraction));
}

/** Inserts points so that no segment of `polyline` is longer than `maxLength`. */
export function subdividePolyline(polyline: readonly Point[], maxLength: number): Point[] {
  return polyline.flatMap((end, index) => {
    const start = polyline[index - 1];
    if (!start) return end;
    const segmentCount = Math.ceil(calculateDistance(start, end) / maxLength);
    return Array.from({ length: segmentCount }, (_, segmentIndex) =>
      interpolatePoint(start, end, (segmentIndex + 1) / segmentCount),
    );
  });
}

/** Returns whether `polyline` passes within `radius` of any of `centers`. */
export function intersectsCircles(
  polyline: readonly Point[],
  centers: readonly Point[],
  radius: number,
): boolean {
  const { left, top, right, bottom } = calculateBounds(polyline, radius);
  return centers
    .filter(({ x, y }) => x >= left && x <= right && y >= top && y <= bottom)
    .some((center) =>
      polyline.some(
        (end, index) => calculateSegmentDistance(center, polyline[index - 1] ?? end, end) <= radius,
      ),
    );
}
