/** Returns `text` as one line of at most `maxLength` code points, with an ellipsis if it was cut. */
export function truncateText(text: string, maxLength: number): string {
  const codePoints = Array.from(text.replace(/\s+/g, ' ').trim());
  if (codePoints.length <= maxLength) return codePoints.join('');
  const keptText = codePoints.slice(0, maxLength - 1).join('');
  return `${keptText.trimEnd()}…`;
}
