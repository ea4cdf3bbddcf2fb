import { createClockTime, type ClockTime } from '@Domain/Time/instant';

import type { ScanInput, TokenCandidate } from './captureToken';
import { createTokenPattern, getNextWord, getPreviousWord, matchAt } from './tokenPattern';
import { NUMBER_LABELS, UNITS } from './vocabulary';

const PREPOSITION = String.raw`((?:due )?(?:at|by|from) |due |@\s*)?`;
const TIME = String.raw`(\d{1,2})(?:([:.])(\d\d))?(?:\s*([ap])\.?m)?`;

const NOON = createTokenPattern(`${PREPOSITION}(?:12 )?(?:noon|midday)`);
const SINGLE_TIME = createTokenPattern(`${PREPOSITION}${TIME}( o['’]?clock)?`);
const TIME_RANGE = createTokenPattern(
  String.raw`${PREPOSITION}${TIME}(?:\s*[-–]\s*| (?:to|until|till) )${TIME}`,
);

/** Without a meridiem or a leading zero, these hours mean the afternoon. */
const AFTERNOON_HOUR = /^[1-6]$/;

function resolveTime(hourText = '', minuteText = '00', meridiem?: string): ClockTime | undefined {
  const hour = Number(hourText);
  const minute = Number(minuteText);
  if (hour > 23 || minute > 59) return undefined;
  if (meridiem === undefined)
    return createClockTime(AFTERNOON_HOUR.test(hourText) ? hour + 12 : hour, minute);
  if (hour < 1 || hour > 12) return undefined;
  return createClockTime((hour % 12) + (meridiem.toLowerCase() === 'p' ? 12 : 0), minute);
}

function matchNoon({ text }: ScanInput, start: number): TokenCandidate | undefined {
  const match = matchAt(NOON, text, start);
  if (!match || getPreviousWord(text, start).toLowerCase() === 'high') return undefined;
  const requirement = match.groups[0] ? undefined : 'noFollowingNoun';
  return {
    kind: 'time',
    startTime: '12:00',
    hasMeridiem: true,
    requirement,
    start,
    end: match.end,
  };
}

function matchTimeRange({ text }: ScanInput, start: number): TokenCandidate | undefined {
  const match = matchAt(TIME_RANGE, text, start);
  if (!match) return undefined;
  const [startHour, startSeparator, startMinute, startMeridiem] = match.groups.slice(1, 5);
  const [endHour, endSeparator, endMinute, endMeridiem] = match.groups.slice(5);
  const hasMeridiem = startMeridiem !== undefined || endMeridiem !== undefined;
  if (!hasMeridiem && (startSeparator !== ':' || endSeparator !== ':')) return undefined;

  // A side without a meridiem takes the one that gives the shortest range: "11-1pm", "7pm-9".
  const resolveSide = (hour?: string, minute?: string, meridiem?: string): ClockTime[] => {
    const meridiems = hasMeridiem && meridiem === undefined ? ['a', 'p'] : [meridiem];
    return meridiems.flatMap((candidate) => resolveTime(hour, minute, candidate) ?? []);
  };
  const startTimes = resolveSide(startHour, startMinute, startMeridiem).reverse();
  const endTimes = resolveSide(endHour, endMinute, endMeridiem);
  const startTime = startTimes.find((time) => endTimes.some((end) => time < end)) ?? startTimes[0];
  if (startTime === undefined) return undefined;
  const endTime = endTimes.find((time) => time > startTime) ?? endTimes[0];
  if (endTime === undefined) return undefined;
  // In "6:30-7:30" the start is read as afternoon, so the end is too.
  const isEveningEnd = !hasMeridiem && AFTERNOON_HOUR.test(startHour ?? '') && endTime < '12:00';
  return {
    kind: 'time',
    startTime,
    endTime: isEveningEnd ? resolveTime(endHour, endMinute, 'p') : endTime,
    hasMeridiem,
    start,
    end: match.end,
  };
}

function matchSingleTime({ text }: ScanInput, start: number): TokenCandidate | undefined {
  const match = matchAt(SINGLE_TIME, text, start);
  if (!match) return undefined;
  const [preposition = '', hour = '', separator, minute, meridiem, oClock] = match.groups;
  const startTime = resolveTime(hour, minute, meridiem);
  if (startTime === undefined) return undefined;
  const token: TokenCandidate = {
    kind: 'time',
    startTime,
    hasMeridiem: meridiem !== undefined,
    start,
    end: match.end,
  };

  if (meridiem || oClock) return token;
  if (separator !== ':') {
    return /at\s+$/i.test(preposition) ? { ...token, requirement: 'noFollowingNoun' } : undefined;
  }
  if (UNITS.has(getNextWord(text, match.end).toLowerCase())) return undefined;
  if (preposition) return token;
  // "John 3:16" and "in 16:10" are a reference and a ratio, unless a date is beside them.
  const isUnusualTime = hour.length === 1 && Number(minute) % 5 !== 0;
  const isLabeled = NUMBER_LABELS.has(getPreviousWord(text, start).toLowerCase());
  return isUnusualTime || isLabeled ? { ...token, requirement: 'adjacentDateOrTime' } : token;
}

/** Matches "2pm", "14:00", "at 10", "noon" and "2-4pm", with the preposition. */
export function matchTime(input: ScanInput, start: number): TokenCandidate | undefined {
  return matchNoon(input, start) ?? matchTimeRange(input, start) ?? matchSingleTime(input, start);
}
