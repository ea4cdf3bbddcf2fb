import { MAX_NOTES_LENGTH, MAX_TITLE_LENGTH } from '@Constants/limits';
import { UserFacingError } from '@Domain/Errors/userFacingError';
import { formatCount } from '@Domain/Text/formatCount';

export interface TaskText {
  title: string;
  notes: string;
}

const TRAILING_HIGH_SURROGATE = /[\ud800-\udbff]$/;

/** Returns the index where the title in `text` ends: the first line break or the length limit. */
export function findTitleEnd(text: string): number {
  const titleStart = text.length - text.trimStart().length;
  const [firstLine = ''] = text.slice(titleStart, titleStart + MAX_TITLE_LENGTH).split('\n', 1);
  return titleStart + firstLine.replace(TRAILING_HIGH_SURROGATE, '').length;
}

/** Returns the message for notes that exceed `MAX_NOTES_LENGTH`. */
export function validateNotes(notes: string): string | undefined {
  if (notes.length <= MAX_NOTES_LENGTH) return undefined;
  const limit = formatCount(MAX_NOTES_LENGTH, 'character');
  const excess = formatCount(notes.length - MAX_NOTES_LENGTH, 'character');
  return `Notes hold up to ${limit}. Remove ${excess} to save.`;
}

/** Moves the part of `title` past its first line or length limit to the start of `notes`. */
export function splitTaskText({ title, notes }: TaskText): TaskText {
  const titleEnd = findTitleEnd(title);
  return {
    title: title.slice(0, titleEnd).trim(),
    notes: [title.slice(titleEnd).trim(), notes].filter(Boolean).join('\n\n'),
  };
}

/**
 * Applies `splitTaskText` and validates the result.
 * @throws UserFacingError if `title` is blank or the resulting notes exceed `MAX_NOTES_LENGTH`.
 */
export function normalizeTaskText(text: TaskText): TaskText {
  const { title, notes } = splitTaskText(text);
  const errorMessage = title === '' ? 'Enter a title.' : validateNotes(notes);
  if (errorMessage) throw new UserFacingError(errorMessage);
  return { title, notes };
}
