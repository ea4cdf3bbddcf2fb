import { decodePoints, encodePoints } from './encodedPoints';
import {
  calculateBounds,
  intersectsCircles,
  subdividePolyline,
  type Point,
  type Size,
} from './geometry';
import { MAX_DOCUMENT_DIMENSION, type InkDocument, type PenColor } from './inkDocument';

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

/** Returns the size of `viewport` in document coordinates. */
function calculateWritableSize(viewport: Size, scale: number): Size {
  return {
    width: Math.min(Math.floor(viewport.width / scale), MAX_DOCUMENT_DIMENSION),
    height: Math.min(Math.floor(viewport.height / scale), MAX_DOCUMENT_DIMENSION),
  };
}

/** Clamps points outside the viewport to its edge. */
function toDocumentPoints({ points, viewport }: PointerPath, scale: number): Point[] {
  const { width, height } = calculateWritableSize(viewport, scale);
  return points.map(({ x, y }) => ({
    x: Math.min(Math.max(x / scale, 0), width),
    y: Math.min(Math.max(y / scale, 0), height),
  }));
}

/** The document grows only within the viewport, so a new stroke never changes the scale. */
export function addStroke(document: InkDocument, path: PointerPath, color: PenColor): InkDocument {
  const scale = calculateScale(document, path.viewport);
  const writableSize = calculateWritableSize(path.viewport, scale);
  const points = toDocumentPoints(path, scale);
  const { right, bottom } = calculateBounds(points, STROKE_MARGIN);
  return {
    ...document,
    width: Math.max(document.width, Math.min(Math.floor(right), writableSize.width)),
    height: Math.max(document.height, Math.min(Math.floor(bottom), writableSize.height)),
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
