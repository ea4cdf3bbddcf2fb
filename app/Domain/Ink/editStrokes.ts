import { decodePoints, encodePoints } from './encodedPoints';
import {
  calculateBounds,
  intersectsCircles,
  subdividePolyline,
  type Point,
  type Size,
} from './geometry';
import type { InkDocument, PenColor } from './inkDocument';

/** The path of one pointer, in the coordinates of a viewport that shows the whole document. */
export interface PointerPath {
  points: readonly Point[];
  viewport: Size;
}

export const ERASER_RADIUS = 9;
const STROKE_MARGIN = 24;

/** Returns the factor that fits `document` into `viewport`. A document is never enlarged. */
export function calculateScale(document: Size, viewport: Size): number {
  return Math.min(1, viewport.width / document.width, viewport.height / document.height);
}

/** A pointer that leaves the viewport stays at its edge. */
function toDocumentPoints({ points, viewport }: PointerPath, scale: number): Point[] {
  return points.map(({ x, y }) => ({
    x: Math.min(Math.max(x, 0), viewport.width) / scale,
    y: Math.min(Math.max(y, 0), viewport.height) / scale,
  }));
}

/** The document grows only within the viewport, so a new stroke never changes the scale. */
export function addStroke(document: InkDocument, path: PointerPath, color: PenColor): InkDocument {
  const scale = calculateScale(document, path.viewport);
  const points = toDocumentPoints(path, scale);
  const { right, bottom } = calculateBounds(points, STROKE_MARGIN);
  return {
    ...document,
    width: Math.max(document.width, Math.floor(Math.min(right, path.viewport.width / scale))),
    height: Math.max(document.height, Math.floor(Math.min(bottom, path.viewport.height / scale))),
    strokes: [...document.strokes, { color, points: encodePoints(points) }],
  };
}

/** Removes every stroke that `path` touches. */
export function eraseStrokes(document: InkDocument, path: PointerPath): InkDocument {
  const scale = calculateScale(document, path.viewport);
  const radius = ERASER_RADIUS / scale;
  const centers = subdividePolyline(toDocumentPoints(path, scale), radius);
  return {
    ...document,
    strokes: document.strokes.filter(
      (stroke) => !intersectsCircles(decodePoints(stroke.points), centers, radius),
    ),
  };
}
