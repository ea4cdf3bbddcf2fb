import { z } from 'zod';

import { encodedPointsSchema } from './encodedPoints';

export const MAX_DOCUMENT_DIMENSION = 100_000;

/** A stroke stores the name of its color, which each theme maps to a legible value. */
export const penColorSchema = z.enum(['standard', 'blue', 'red', 'green']);

const strokeSchema = z.looseObject({ color: penColorSchema, points: encodedPointsSchema });

const inkDocumentSchema = z.looseObject({
  version: z.literal(1),
  /** With `height`, the area from the top left corner that has been written on, in points. */
  width: z.number().min(1).max(MAX_DOCUMENT_DIMENSION),
  height: z.number().min(1).max(MAX_DOCUMENT_DIMENSION),
  strokes: z.array(strokeSchema),
});

export type PenColor = z.infer<typeof penColorSchema>;
export type Stroke = z.infer<typeof strokeSchema>;
export type InkDocument = z.infer<typeof inkDocumentSchema>;

export const EMPTY_INK_DOCUMENT: InkDocument = { version: 1, width: 1, height: 1, strokes: [] };

/** Returns `undefined` if `data` is malformed or has an unsupported version. */
export function parseInkDocument(data: string): InkDocument | undefined {
  if (data === '') return EMPTY_INK_DOCUMENT;
  try {
    return inkDocumentSchema.parse(JSON.parse(data));
  } catch {
    return undefined;
  }
}

/** Returns an empty string for a document without strokes. */
export function serializeInkDocument(document: InkDocument): string {
  return document.strokes.length === 0 ? '' : JSON.stringify(document);
}
