const MAX_QUOTED_LENGTH = 40;

/** Quotes `title` for use in a message, shortened at a code point boundary. */
export function quoteTitle(title: string): string {
  const codePoints = [...title];
  const ellipsis = codePoints.length > MAX_QUOTED_LENGTH ? '…' : '';
  return `“${codePoints.slice(0, MAX_QUOTED_LENGTH).join('')}${ellipsis}”`;
}
