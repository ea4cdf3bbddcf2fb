import { addStroke } from '@Domain/Ink/editStrokes';
import { subdividePolyline, type Point } from '@Domain/Ink/geometry';
import type { Ink } from '@Domain/Ink/ink';
import { EMPTY_INK_DOCUMENT, serializeInkDocument, type PenColor } from '@Domain/Ink/inkDocument';

const VIEWPORT = { width: 400, height: 270 };

/** A bar chart with a rising arrow. A long `segmentLength` rounds the corners of a stroke. */
const SKETCH: { color: PenColor; segmentLength: number; polyline: string }[] = [
  { color: 'standard', segmentLength: 4, polyline: '52,38 50,130 51,222 200,221 346,224' },
  { color: 'standard', segmentLength: 4, polyline: '87,220 89,158 127,156 128,219' },
  { color: 'standard', segmentLength: 4, polyline: '159,219 157,123 196,126 197,220' },
  { color: 'standard', segmentLength: 4, polyline: '228,220 231,88 268,86 267,221' },
  { color: 'blue', segmentLength: 200, polyline: '92,126 135,110 190,70 246,50' },
  { color: 'blue', segmentLength: 4, polyline: '226,45 247,50 235,68' },
  { color: 'green', segmentLength: 4, polyline: '292,92 303,105 328,70' },
];

function parsePolyline(polyline: string): Point[] {
  return polyline
    .split(' ')
    .map((pair) => pair.split(','))
    .map(([x, y]) => ({ x: Number(x), y: Number(y) }));
}

export function createInk(taskId: string, data: string): Ink {
  return { id: taskId, createdAt: 0, updatedAt: 0, updatedByDeviceId: '', data };
}

export function createSampleInk(taskId: string): Ink {
  let document = EMPTY_INK_DOCUMENT;
  for (const { color, segmentLength, polyline } of SKETCH) {
    const points = subdividePolyline(parsePolyline(polyline), segmentLength);
    document = addStroke(document, { points, viewport: VIEWPORT }, color);
  }
  return createInk(taskId, serializeInkDocument(document));
}
