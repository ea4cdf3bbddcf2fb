import { z } from 'zod';

import { localDateSchema } from '@Domain/Time/localDate';

export const captureDraftSchema = z.object({
  text: z.string().catch(''),
  ignoredRanges: z.array(z.object({ start: z.int(), end: z.int() })).catch([]),
  flagged: z.boolean().catch(false),
  /** A due date chosen with the toolbar. A typed due date takes precedence. */
  pickedDue: localDateSchema.nullable().catch(null),
});

export type CaptureDraft = z.infer<typeof captureDraftSchema>;

export const EMPTY_CAPTURE_DRAFT: CaptureDraft = captureDraftSchema.parse({});

/** Ignored ranges follow their text through the edit. A range whose text was edited is dropped. */
export function setDraftText(draft: CaptureDraft, text: string): CaptureDraft {
  const offset = text.length - draft.text.length;
  const ignoredRanges = draft.ignoredRanges.flatMap(({ start, end }) => {
    if (text.startsWith(draft.text.slice(0, end))) return { start, end };
    if (text.endsWith(draft.text.slice(start))) return { start: start + offset, end: end + offset };
    return [];
  });
  return { ...draft, text, ignoredRanges };
}
