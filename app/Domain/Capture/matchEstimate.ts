import { MAX_ESTIMATE_MIN } from '@Constants/limits';

import type { ScanInput, TokenCandidate } from './captureToken';
import { createTokenPattern, getNextWord, getPreviousWord, matchAt } from './tokenPattern';

const MINUTE_UNIT = 'minutes?|mins?|m';
const HOURS = String.raw`(\d{1,2}(?:[.,]\d{1,2})?)\s*(?:hours?|hrs?|h)(?:(\d\d)|\s*(\d{1,2})\s*(?:${MINUTE_UNIT}))?`;
const ESTIMATE = createTokenPattern(String.raw`(for |~)?(?:${HOURS}|(\d{1,4})\s*(${MINUTE_UNIT}))`);

/** "in 10 min" and "2 hours before" are offsets, not estimates. */
const OFFSET_PREFIX = /^(in|within|every|after|than|under|over|by)$/i;
const OFFSET_SUFFIX = /^(before|after|from|ago)$/i;

/** Matches "45 min", "for 1h" and "1h30". */
export function matchEstimate({ text }: ScanInput, start: number): TokenCandidate | undefined {
  const match = matchAt(ESTIMATE, text, start);
  if (!match) return undefined;
  const [preposition, hours = '0', compactMinutes, extraMinutes, minutes, minuteUnit] =
    match.groups;
  const estimateMin =
    Math.round(Number(hours.replace(',', '.')) * 60) +
    Number(compactMinutes ?? extraMinutes ?? minutes ?? 0);
  if (estimateMin < 1 || estimateMin > MAX_ESTIMATE_MIN) return undefined;
  const token: TokenCandidate = { kind: 'estimate', estimateMin, start, end: match.end };

  if (preposition) return token;
  if (
    OFFSET_PREFIX.test(getPreviousWord(text, start)) ||
    OFFSET_SUFFIX.test(getNextWord(text, match.end))
  )
    return undefined;
  // A bare "m" can be meters.
  return {
    ...token,
    requirement: minuteUnit?.length === 1 ? 'adjacentDateOrTime' : 'noFollowingNoun',
  };
}
