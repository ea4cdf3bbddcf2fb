import { toClockTime, toLocalDate, type ClockTime, type Instant } from '@Domain/Time/instant';
import { fromMinuteOfDay, MINUTES_PER_DAY, toMinuteOfDay } from '@Domain/Time/minuteOfDay';

import { findToken, type CaptureToken } from './captureToken';
import { DAY_PART_TIMES } from './vocabulary';

interface TimeRange {
  startTime: ClockTime;
  endTime?: ClockTime;
  /** Set for "tonight at 1am", which is on the day after the typed date. */
  isAfterMidnight?: boolean;
}

const HALF_DAY_MIN = MINUTES_PER_DAY / 2;
const NIGHT_END_TIME: ClockTime = '05:00';

// The word must end its noun phrase: "dinner with Sam" is in the evening, "dinner plates" is not.
const EVENING_TITLE = /\b(?:dinner|supper|drinks|evening|night)(?:$| (?:with|at|in|for)\b)/i;
const MORNING_TITLE = /\b(?:breakfast|wake up|get up)(?:$| (?:with|at|in|for)\b)/i;

function inferTimeFromTitle(title: string): ClockTime | undefined {
  if (EVENING_TITLE.test(title)) return DAY_PART_TIMES.evening;
  return MORNING_TITLE.test(title) ? DAY_PART_TIMES.morning : undefined;
}

function toggleMeridiem(time: ClockTime): ClockTime {
  return fromMinuteOfDay(toMinuteOfDay(time) + HALF_DAY_MIN);
}

function isOtherMeridiemCloser(time: ClockTime, expectedTime: ClockTime): boolean {
  const differenceMin = Math.abs(toMinuteOfDay(time) - toMinuteOfDay(expectedTime));
  return Math.min(differenceMin, MINUTES_PER_DAY - differenceMin) > HALF_DAY_MIN / 2;
}

/**
 * A time without a meridiem takes the one that suits the part of the day ("tonight at 8"), else the
 * title ("dinner at 7"), else the hours that remain ("today at 7").
 */
export function resolveTimeRange(
  tokens: readonly CaptureToken[],
  title: string,
  now: Instant,
): TimeRange | undefined {
  const dateToken = findToken(tokens, 'date');
  const timeToken = findToken(tokens, 'time');
  const impliedTime = dateToken?.impliedTime ?? findToken(tokens, 'recurrence')?.impliedTime;
  const hasPassed = (time: ClockTime): boolean =>
    dateToken?.date === toLocalDate(now) && time < toClockTime(now);
  if (!timeToken)
    return impliedTime && !hasPassed(impliedTime) ? { startTime: impliedTime } : undefined;

  let { startTime, endTime } = timeToken;
  if (timeToken.isAmbiguous) {
    const expectedTime = impliedTime ?? inferTimeFromTitle(title);
    const shouldToggle = expectedTime
      ? isOtherMeridiemCloser(startTime, expectedTime)
      : hasPassed(startTime) && !hasPassed(toggleMeridiem(startTime));
    if (shouldToggle) {
      startTime = toggleMeridiem(startTime);
      endTime &&= toggleMeridiem(endTime);
    }
  }
  const isAfterMidnight = impliedTime === DAY_PART_TIMES.night && startTime < NIGHT_END_TIME;
  return { startTime, endTime, isAfterMidnight };
}
