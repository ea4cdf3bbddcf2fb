import { interpolatePoint, type Point } from './geometry';

/** Returns a smooth path along `points`. With round caps, a single point renders as a dot. */
export function formatSvgPath(points: readonly Point[]): string {
  return points
    .map((point, index) => {
      // Renderers differ on whether a segment of zero length has caps.
      if (index === 0) return `M${point.x} ${point.y}h0.01`;
      const end = interpolatePoint(point, points[index + 1] ?? point, 0.5);
      return `Q${point.x} ${point.y} ${end.x} ${end.y}`;
    })
    .join('');
}
