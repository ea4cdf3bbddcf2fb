import { createClockTime, type ClockTime } from '@Domain/Time/instant';

import type { ScanInput, TokenCandidate } from './captureToken';
import { createTokenPattern, getNextWord, getPreviousWord, matchAt } from './tokenPattern';
import { NUMBER_LABELS, UNITS, VERBS_WITH_AT } from './vocabulary';

const PREPOSITION = String.raw`((?:due )?(?:(?:at )?around|at|by|before|from) |due |@\s*)?`;
const MERIDIEM = String.raw`[ap]m|[ap]\.m\.?|in the (?:morning|afternoon|evening)|at night`;
const TIME = String.raw`(\d{1,2})(?:([:.h])?(\d\d))?(?:\s*(${MERIDIEM}))?`;

const NAMED_TIME = createTokenPattern(`${PREPOSITION}(?:12 )?(noon|midday|midnight)`);
const SINGLE_TIME = createTokenPattern(`${PREPOSITION}${TIME}( o['’]?clock)?`);
const TIME_RANGE = createTokenPattern(
  String.raw`${PREPOSITION}${TIME}(?:\s*[-–]\s*| (?:to|until|till) )${TIME}`,
);
const BETWEEN_TIMES = createTokenPattern(`(between )${TIME} and ${TIME}`);

/** Without a meridiem or a leading zero, these hours can be in either half of the day. */
const AMBIGUOUS_HOUR = /^(?:[1-9]|1[0-2])$/;

/** The ambiguous hours that default to the afternoon. */
const AFTERNOON_HOUR = /^[1-6]$/;

function resolveTime(hourText = '', minuteText = '00', meridiem?: string): ClockTime | undefined {
  const hour = Number(hourText);
  const minute = Number(minuteText);
  if (hour > 23 || minute > 59) return undefined;
  if (meridiem === undefined)
    return createClockTime(AFTERNOON_HOUR.test(hourText) ? hour + 12 : hour, minute);
  if (hour < 1 || hour > 12) return undefined;
  const isAfterNoon = meridiem.endsWith('night')
    ? hour % 12 > 5
    : /^p|afternoon|evening/.test(meridiem);
  return createClockTime((hour % 12) + (isAfterNoon ? 12 : 0), minute);
}

/** Midnight is the last minute of its day, so "friday midnight" stays on Friday. */
function matchNamedTime({ text }: ScanInput, start: number): TokenCandidate | undefined {
  const match = matchAt(NAMED_TIME, text, start);
  if (!match || getPreviousWord(text, start).toLowerCase() === 'high') return undefined;
  const [preposition, name] = match.groups;
  return {
    kind: 'time',
    startTime: name === 'midnight' ? '23:59' : '12:00',
    isAmbiguous: false,
    requirement: preposition && name !== 'midnight' ? undefined : 'noFollowingNoun',
    start,
    end: match.end,
  };
}

function matchTimeRange({ text }: ScanInput, start: number): TokenCandidate | undefined {
  const match = matchAt(TIME_RANGE, text, start) ?? matchAt(BETWEEN_TIMES, text, start);
  if (!match) return undefined;
  const [startHour, startSeparator, startMinute, startMeridiem] = match.groups.slice(1, 5);
  const [endHour, endSeparator, endMinute, endMeridiem] = match.groups.slice(5);
  const hasMeridiem = startMeridiem !== undefined || endMeridiem !== undefined;
  const isCertain = hasMeridiem || (startSeparator === ':' && endSeparator === ':');
  const isHourRange = /^(?:from|between)/.test(match.groups[0] ?? '') && !startMinute && !endMinute;
  if (!isCertain && !isHourRange) return undefined;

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
    isAmbiguous:
      !hasMeridiem && [startHour, endHour].every((hour = '') => AMBIGUOUS_HOUR.test(hour)),
    requirement: isCertain ? undefined : 'adjacentDateOrTime',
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
    isAmbiguous: meridiem === undefined && AMBIGUOUS_HOUR.test(hour),
    start,
    end: match.end,
  };

  // "take 2 in the morning" is a quantity.
  if (meridiem?.includes(' ') && !preposition && !separator) return undefined;
  if (meridiem || oClock) return token;
  const previousWord = getPreviousWord(text, start).toLowerCase();
  if (separator !== ':') {
    if (!/at\s+$/.test(preposition) || VERBS_WITH_AT.has(previousWord)) return undefined;
    if (minute && !separator) return undefined;
    // "thermostat at 19" is a quantity, unless a date is beside it.
    const requirement = minute || token.isAmbiguous ? 'noFollowingNoun' : 'adjacentDateOrTime';
    return { ...token, requirement };
  }
  if (UNITS.has(getNextWord(text, match.end).toLowerCase())) return undefined;
  if (preposition) return token;
  // "John 3:16" and "in 16:10" are a reference and a ratio, unless a date is beside them.
  const isUnusualTime = hour.length === 1 && Number(minute) % 5 !== 0;
  const isLabeled = NUMBER_LABELS.has(previousWord);
  return isUnusualTime || isLabeled ? { ...token, requirement: 'adjacentDateOrTime' } : token;
}

/** Matches "2pm", "14:00", "at 10", "noon" and "2-4pm", with the preposition. */
export function matchTime(input: ScanInput, start: number): TokenCandidate | undefined {
  return (
    matchNamedTime(input, start) ?? matchTimeRange(input, start) ?? matchSingleTime(input, start)
  );
}
