import { z } from 'zod';

import type { Point } from './geometry';

const UNITS_PER_POINT = 4;

/** Space-separated `x,y` integer pairs in quarter points, each relative to the previous pair. */
export const encodedPointsSchema = z.string().regex(/^\d{1,7},\d{1,7}(?: -?\d{1,7},-?\d{1,7})*$/);

function toUnits(coordinate: number): number {
  return Math.round(coordinate * UNITS_PER_POINT);
}

export function encodePoints(points: readonly Point[]): string {
  return points
    .map(({ x, y }, index) => {
      const previousPoint = points[index - 1] ?? { x: 0, y: 0 };
      return `${toUnits(x) - toUnits(previousPoint.x)},${toUnits(y) - toUnits(previousPoint.y)}`;
    })
    .join(' ');
}

export function decodePoints(encodedPoints: string): Point[] {
  let x = 0;
  let y = 0;
  return encodedPoints.split(' ').map((pair) => {
    const [deltaX, deltaY] = pair.split(',');
    x += Number(deltaX) / UNITS_PER_POINT;
    y += Number(deltaY) / UNITS_PER_POINT;
    return { x, y };
  });
}
