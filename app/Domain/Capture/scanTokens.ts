import { hasOverlap } from '@Domain/Time/interval';

import type {
  CaptureToken,
  ScanInput,
  TextRange,
  TokenCandidate,
  TokenMatcher,
} from './captureToken';
import { filterCandidates } from './filterCandidates';
import { matchDate } from './matchDate';
import { matchEstimate } from './matchEstimate';
import { matchName } from './matchName';
import { matchRecurrence } from './matchRecurrence';
import { matchTime } from './matchTime';
import {
  COUNT_WORD,
  createWordSet,
  MONTH_NAME,
  TOMORROW,
  WEEKDAY_ABBREVIATION,
  WEEKDAY_NAME,
} from './vocabulary';

const DIGITS = '0 1 2 3 4 5 6 7 8 9';

/** `prefixes` holds each word, digit and symbol that a token of the matcher can begin with. */
const MATCHERS: readonly { matchToken: TokenMatcher; prefixes: ReadonlySet<string> }[] = [
  { matchToken: matchName, prefixes: createWordSet('@ + #') },
  { matchToken: matchRecurrence, prefixes: createWordSet('each every everyday on') },
  {
    matchToken: matchTime,
    prefixes: createWordSet(
      `${DIGITS} @ around at before between by due from midday midnight noon`,
    ),
  },
  {
    matchToken: matchDate,
    prefixes: createWordSet(`
      ${DIGITS} ${COUNT_WORD} ${MONTH_NAME} ${WEEKDAY_NAME} ${WEEKDAY_ABBREVIATION} ${TOMORROW}
      before by day due for in next on starting the this today tonight
    `),
  },
  { matchToken: matchEstimate, prefixes: createWordSet(`${DIGITS} ~ for`) },
];

const MATCHERS_BY_PREFIX = new Map(
  MATCHERS.flatMap(({ prefixes }) => [...prefixes]).map((prefix) => [
    prefix,
    MATCHERS.filter(({ prefixes }) => prefixes.has(prefix)).map(({ matchToken }) => matchToken),
  ]),
);

// A quoted phrase counts as one word, so quoting keeps text from being parsed.
const WORD = /([a-z]+)\S*|["“][^"“”]*["”]\S*|[^\s([]\S*/gi;

function matchCandidate(
  input: ScanInput,
  start: number,
  matchers: readonly TokenMatcher[],
): TokenCandidate | undefined {
  for (const matchToken of matchers) {
    const candidate = matchToken(input, start);
    if (candidate) return candidate;
  }
  return undefined;
}

function findCandidates(input: ScanInput): TokenCandidate[] {
  const candidates: TokenCandidate[] = [];
  WORD.lastIndex = 0;
  for (let word = WORD.exec(input.text); word; word = WORD.exec(input.text)) {
    const matchers = MATCHERS_BY_PREFIX.get(word[1]?.toLowerCase() ?? word[0].charAt(0));
    const candidate = matchers && matchCandidate(input, word.index, matchers);
    if (!candidate) continue;
    candidates.push(candidate);
    WORD.lastIndex = candidate.end;
  }
  return candidates;
}

/** Returns the tokens in text order. Except for contexts, only the last of each kind counts. */
export function scanTokens(input: ScanInput, ignoredRanges: readonly TextRange[]): CaptureToken[] {
  const candidates = findCandidates(input);
  if (candidates.length === 0) return [];
  return filterCandidates(input.text, candidates)
    .filter((token) => !ignoredRanges.some((range) => hasOverlap(range, token)))
    .filter(
      (token, index, tokens) =>
        token.kind === 'context' ||
        tokens.findLastIndex(({ kind }) => kind === token.kind) === index,
    );
}
