import type { ScanInput, TokenCandidate } from './captureToken';
import { createTokenPattern, matchAt } from './tokenPattern';

// A name starts with a letter, which keeps "#123" and "+44" as text.
const NAME = /\p{L}[\p{L}\p{M}\p{N}_-]*/uy;
const NAME_END = createTokenPattern('');

function isNameEnd(text: string, index: number): boolean {
  return matchAt(NAME_END, text, index) !== undefined;
}

function readName(text: string, nameStart: number): string | undefined {
  const match = matchAt(NAME, text, nameStart);
  return match && isNameEnd(text, match.end) ? text.slice(nameStart, match.end) : undefined;
}

function findLongestName(
  names: readonly string[],
  text: string,
  nameStart: number,
): string | undefined {
  const remainingText = text.slice(nameStart).toLowerCase();
  return names
    .filter((name) => name !== '' && remainingText.startsWith(name.toLowerCase()))
    .filter((name) => isNameEnd(text, nameStart + name.length))
    .sort((first, second) => second.length - first.length)[0];
}

/** Matches `@context`, `+project` and `#project`. */
export function matchName(
  { text, contextNames, projectTitles }: ScanInput,
  start: number,
): TokenCandidate | undefined {
  const sigil = text[start];
  const nameStart = start + 1;
  if (sigil === '@') {
    const name = readName(text, nameStart) ?? findLongestName(contextNames, text, nameStart);
    if (name === undefined) return undefined;
    return { kind: 'context', name: name.toLowerCase(), start, end: nameStart + name.length };
  }
  if (sigil !== '+' && sigil !== '#') return undefined;
  const existingTitle = findLongestName(projectTitles, text, nameStart);
  const title = existingTitle ?? readName(text, nameStart);
  if (title === undefined) return undefined;
  return { kind: 'project', title, isNew: !existingTitle, start, end: nameStart + title.length };
}
