import { collapseWhitespace } from '@Domain/Text/collapseWhitespace';

import type { TextRange } from './captureToken';

const TRAILING_SEPARATOR = /(?:[,;:]|\s[-–—])$/;
const LEADING_PUNCTUATION = /^(?:[.,;:!?]+|[-–—])(?=\s|$)/;

/** Joins the text on both sides of a removed token, without the punctuation that set it off. */
function joinAroundToken(precedingText: string, followingText: string): string {
  const left = precedingText.trim();
  const right = followingText.trim();
  const trimmedLeft = left.replace(TRAILING_SEPARATOR, '');
  if (right === '') return trimmedLeft;
  if (/[([]$/.test(left) && /^[)\]]/.test(right))
    return joinAroundToken(left.slice(0, -1), right.slice(1));

  const punctuation = LEADING_PUNCTUATION.exec(right)?.[0] ?? '';
  const remainder = right.slice(punctuation.length).trimStart();
  if (left === '' || remainder === '') return trimmedLeft + remainder;
  if (punctuation !== '' && trimmedLeft !== left) return `${trimmedLeft} ${remainder}`;
  const isAttached = /^[.,;:!?)\]]/.test(followingText) || /[([]$/.test(left);
  return isAttached ? left + right : `${left} ${right}`;
}

/** `ranges` must be in text order and must not overlap. */
export function removeTokens(text: string, ranges: readonly TextRange[]): string {
  let title = text.slice(0, ranges[0]?.start);
  ranges.forEach((range, index) => {
    title = joinAroundToken(title, text.slice(range.end, ranges[index + 1]?.start));
  });
  return collapseWhitespace(title);
}
