import { hasOverlap } from '@Domain/Time/interval';

import type {
  CaptureToken,
  ScanInput,
  TextRange,
  TokenCandidate,
  TokenMatcher,
} from './captureToken';
import { matchDate } from './matchDate';
import { matchEstimate } from './matchEstimate';
import { matchName } from './matchName';
import { matchRecurrence } from './matchRecurrence';
import { matchTime } from './matchTime';
import { getNextWord } from './tokenPattern';
import { FUNCTION_WORDS } from './vocabulary';

const MATCHERS: readonly TokenMatcher[] = [
  matchName,
  matchRecurrence,
  matchDate,
  matchTime,
  matchEstimate,
];

// A quoted phrase counts as one word, so quoting keeps text from being parsed.
const WORD = /["“][^"“”]*["”]\S*|[^\s([]\S*/g;

function findCandidates(input: ScanInput): TokenCandidate[] {
  const candidates: TokenCandidate[] = [];
  let scannedEnd = 0;
  for (const { index } of input.text.matchAll(WORD)) {
    if (index < scannedEnd) continue;
    for (const matchToken of MATCHERS) {
      const candidate = matchToken(input, index);
      if (!candidate) continue;
      candidates.push(candidate);
      scannedEnd = candidate.end;
      break;
    }
  }
  return candidates;
}

function areAdjacent(text: string, first: TextRange, second: TextRange): boolean {
  return /^[\s,]+$/.test(text.slice(first.end, second.start));
}

function isRequirementMet(
  text: string,
  candidate: TokenCandidate,
  previous: TokenCandidate | undefined,
  next: TokenCandidate | undefined,
): boolean {
  if (candidate.requirement === undefined) return true;
  const adjacentNext = next && areAdjacent(text, candidate, next) ? next : undefined;
  const adjacentPrevious =
    previous && areAdjacent(text, previous, candidate) ? previous : undefined;
  const nextWord = getNextWord(text, candidate.end).toLowerCase();
  const hasFollowingNoun = !adjacentNext && nextWord !== '' && !FUNCTION_WORDS.has(nextWord);
  if (candidate.requirement === 'noFollowingNoun') {
    // In "tomorrow at 10 call Sam" the title follows the time.
    const continuesLeadingDate = adjacentPrevious?.kind === 'date' && adjacentPrevious.start === 0;
    return !hasFollowingNoun || (candidate.kind === 'time' && continuesLeadingDate);
  }
  if (candidate.kind === 'estimate' && hasFollowingNoun) return false;
  return [adjacentPrevious?.kind, adjacentNext?.kind].some(
    (kind) => kind !== candidate.kind && (kind === 'date' || kind === 'time'),
  );
}

/** Returns the tokens in text order. Except for contexts, only the last of each kind counts. */
export function scanTokens(input: ScanInput, ignoredRanges: readonly TextRange[]): CaptureToken[] {
  return findCandidates(input)
    .filter((candidate, index, candidates) =>
      isRequirementMet(input.text, candidate, candidates[index - 1], candidates[index + 1]),
    )
    .filter((token) => !ignoredRanges.some((range) => hasOverlap(range, token)))
    .filter(
      (token, index, tokens) =>
        token.kind === 'context' ||
        tokens.findLastIndex(({ kind }) => kind === token.kind) === index,
    );
}
