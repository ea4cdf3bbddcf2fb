import { truncateText } from './truncateText';

const MAX_QUOTED_LENGTH = 40;

/** Quotes `title` for use in a message, shortened at a code point boundary. */
export function quoteTitle(title: string): string {
  return `“${truncateText(title, MAX_QUOTED_LENGTH)}”`;
}
