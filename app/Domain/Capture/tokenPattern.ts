// Only closing punctuation may follow a token, which keeps "today's" and "Monday.com" as text.
const TOKEN_END = String.raw`(?=[.,;:!?)\]]*(?:\s|$))`;

interface PatternMatch {
  /** Lowercase. */
  groups: (string | undefined)[];
  end: number;
}

/** Compiles a case-insensitive sticky pattern. A space in `source` matches any whitespace. */
export function createTokenPattern(source: string): RegExp {
  return new RegExp(`(?:${source.replaceAll(' ', String.raw`\s+`)})${TOKEN_END}`, 'iy');
}

export function matchAt(
  stickyPattern: RegExp,
  text: string,
  index: number,
): PatternMatch | undefined {
  stickyPattern.lastIndex = index;
  const match = stickyPattern.exec(text);
  if (!match) return undefined;
  const groups = match.slice(1).map((group: string | undefined) => group?.toLowerCase());
  return { groups, end: stickyPattern.lastIndex };
}

const WORD = /\w+/y;

/** Returns the lowercase word that starts at `index`, or '' if none does. */
export function getWordAt(text: string, index: number): string {
  WORD.lastIndex = index;
  return WORD.exec(text)?.[0].toLowerCase() ?? '';
}

/** Returns the word before `index`, with any punctuation that is attached to it. */
export function getPreviousWord(text: string, index: number): string {
  const precedingText = text.slice(0, index).trimEnd();
  return precedingText.slice(precedingText.lastIndexOf(' ') + 1);
}

const NEXT_WORD = /\s+([^\s.,;:!?()]+)/y;

/** Returns the word after `index`, or '' if punctuation or the end of `text` comes first. */
export function getNextWord(text: string, index: number): string {
  NEXT_WORD.lastIndex = index;
  return NEXT_WORD.exec(text)?.[1] ?? '';
}
