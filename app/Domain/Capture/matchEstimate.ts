import { MAX_ESTIMATE_MIN } from '@Constants/limits';
import { MINUTES_PER_HOUR } from '@Domain/Time/minuteOfDay';

import type { ScanInput, TokenCandidate } from './captureToken';
import { createTokenPattern, getNextWord, getPreviousWord, matchAt } from './tokenPattern';

const MINUTE_UNIT = 'minutes?|mins?|m';
const HOURS = String.raw`(\d{1,2}(?:[.,]\d{1,2})?)\s*(?:hours?|hrs?|h)(?:(\d\d)|\s*(\d{1,2})\s*(?:${MINUTE_UNIT}))?`;
const NUMERIC_ESTIMATE = createTokenPattern(
  String.raw`(for |~)?(?:${HOURS}|(\d{1,4})\s*(${MINUTE_UNIT}))`,
);
const SPELLED_ESTIMATE = createTokenPattern('for (half )?an hour( and a half)?');

/** "in 10 min" and "2 hours before" are offsets, not estimates. */
const OFFSET_PREFIX = /^(in|every|over|by)$/i;
const OFFSET_SUFFIX = /^(before|after|from|ago)$/i;

/** "14h30" is more often a time of day than a duration. */
const CLOCK_TIME = /^(?:[7-9]|\d\d)h\d\d$/i;

function matchNumericEstimate({ text }: ScanInput, start: number): TokenCandidate | undefined {
  const match = matchAt(NUMERIC_ESTIMATE, text, start);
  if (!match || CLOCK_TIME.test(text.slice(start, match.end))) return undefined;
  const [preposition, hours = '0', compactMinutes, extraMinutes, minutes, minuteUnit] =
    match.groups;
  const estimateMin =
    Math.round(Number(hours.replace(',', '.')) * MINUTES_PER_HOUR) +
    Number(compactMinutes ?? extraMinutes ?? minutes ?? 0);
  if (estimateMin < 1 || estimateMin > MAX_ESTIMATE_MIN) return undefined;

  const isOffset =
    OFFSET_PREFIX.test(getPreviousWord(text, start)) ||
    OFFSET_SUFFIX.test(getNextWord(text, match.end));
  if (isOffset && !preposition) return undefined;
  const canBeMeters = minuteUnit === 'm' && !preposition;
  const requirement = canBeMeters ? 'adjacentDateOrTime' : 'noFollowingNoun';
  return { kind: 'estimate', estimateMin, requirement, start, end: match.end };
}

function matchSpelledEstimate({ text }: ScanInput, start: number): TokenCandidate | undefined {
  const match = matchAt(SPELLED_ESTIMATE, text, start);
  if (!match) return undefined;
  const [half, extraHalf] = match.groups;
  const estimateMin = ((half ? 0.5 : 1) + (extraHalf ? 0.5 : 0)) * MINUTES_PER_HOUR;
  return { kind: 'estimate', estimateMin, requirement: 'noFollowingNoun', start, end: match.end };
}

/** Matches "45 min", "for 1h", "1h30" and "for half an hour". */
export function matchEstimate(input: ScanInput, start: number): TokenCandidate | undefined {
  return matchNumericEstimate(input, start) ?? matchSpelledEstimate(input, start);
}
