import { findNextWeekStart, getDatePresets } from '@Domain/Time/datePresets';
import type { ClockTime } from '@Domain/Time/instant';
import {
  addDays,
  addMonths,
  DAYS_PER_WEEK,
  findNextWeekday,
  getMonthRange,
  type LocalDate,
} from '@Domain/Time/localDate';

import type { ScanInput, TokenCandidate } from './captureToken';
import { createTokenPattern, getNextWord, getPreviousWord, matchAt } from './tokenPattern';
import {
  COUNT,
  FUNCTION_WORDS,
  parseCount,
  parseWeekday,
  WEEKDAY_ABBREVIATION,
  WEEKDAY_MODIFIERS,
  WEEKDAY_NAME,
} from './vocabulary';

const DAY_PART_TIMES: Record<string, ClockTime> = {
  morning: '09:00',
  afternoon: '14:00',
  evening: '18:00',
  night: '20:00',
  tonight: '20:00',
};
const DAY_OFFSETS: Record<string, number> = { today: 0, tonight: 0, tomorrow: 1, tmrw: 1 };
const DAY_PART = '(?: (morning|afternoon|evening|night))?';

const DAY_WORD = createTokenPattern(
  `((?:the )?day after )?(today|tonight|tomorrow|tmrw)${DAY_PART}`,
);
const PART_OF_TODAY = createTokenPattern('this (morning|afternoon|evening)');
const WEEKDAY = createTokenPattern(
  `(?:(this|next)(?: week)? )?(?:(${WEEKDAY_NAME})|(${WEEKDAY_ABBREVIATION}))( next week)?${DAY_PART}`,
);
const OFFSET = createTokenPattern(`in (${COUNT}) (day|week|month)s?`);
const PERIOD = createTokenPattern('next (week|month)|this (weekend)');
const CAPITALIZED_WORD = /^[A-Z][a-z]/;

/** Detects titles such as "Sunday Times", "Monday Night Football" and "USA Today". */
function isProperName(text: string, start: number, end: number): boolean {
  const previousWord = getPreviousWord(text, start);
  if (previousWord === '' || !CAPITALIZED_WORD.test(text.slice(start, end))) return false;
  const nextWord = getNextWord(text, end);
  return (
    previousWord === 'USA' ||
    (CAPITALIZED_WORD.test(nextWord) && !FUNCTION_WORDS.has(nextWord.toLowerCase()))
  );
}

function matchDayWord({ text, today }: ScanInput, start: number): TokenCandidate | undefined {
  const match = matchAt(DAY_WORD, text, start);
  if (!match || isProperName(text, start, match.end)) return undefined;
  const [dayAfter, word = '', dayPart = word] = match.groups.map((group) => group?.toLowerCase());
  const date = addDays(today, (DAY_OFFSETS[word] ?? 0) + (dayAfter ? 1 : 0));
  return { kind: 'date', date, impliedTime: DAY_PART_TIMES[dayPart], start, end: match.end };
}

function matchPartOfToday({ text, today }: ScanInput, start: number): TokenCandidate | undefined {
  const match = matchAt(PART_OF_TODAY, text, start);
  if (!match) return undefined;
  const [dayPart = ''] = match.groups;
  return {
    kind: 'date',
    date: today,
    impliedTime: DAY_PART_TIMES[dayPart.toLowerCase()],
    start,
    end: match.end,
  };
}

function matchWeekday(
  { text, today }: ScanInput,
  start: number,
  hasPreposition: boolean,
): TokenCandidate | undefined {
  const match = matchAt(WEEKDAY, text, start);
  if (!match) return undefined;
  const [qualifier, fullName, abbreviation = '', nextWeek, dayPart = ''] = match.groups.map(
    (group) => group?.toLowerCase(),
  );
  const isExplicit = hasPreposition || qualifier !== undefined || nextWeek !== undefined;
  const isModified = WEEKDAY_MODIFIERS.has(getPreviousWord(text, start).toLowerCase());
  if (!isExplicit && (isModified || isProperName(text, start, match.end))) return undefined;

  const isNextWeek = qualifier === 'next' || nextWeek !== undefined;
  const precedingDate = isNextWeek ? addDays(findNextWeekStart(today), -1) : today;
  return {
    kind: 'date',
    date: findNextWeekday(precedingDate, parseWeekday(fullName ?? abbreviation)),
    impliedTime: DAY_PART_TIMES[dayPart],
    requirement: fullName || isExplicit || dayPart ? undefined : 'adjacentDateOrTime',
    start,
    end: match.end,
  };
}

function matchOffset({ text, today }: ScanInput, start: number): TokenCandidate | undefined {
  const match = matchAt(OFFSET, text, start);
  if (!match) return undefined;
  const [countText = '', unit] = match.groups.map((group) => group?.toLowerCase());
  const count = parseCount(countText);
  const date =
    unit === 'month'
      ? addMonths(today, count)
      : addDays(today, unit === 'week' ? count * DAYS_PER_WEEK : count);
  return { kind: 'date', date, start, end: match.end };
}

function resolvePeriod(period: string, today: LocalDate): LocalDate {
  if (period === 'week') return findNextWeekStart(today);
  if (period === 'month') return addDays(getMonthRange(today).endDate, 1);
  // Searching from two days earlier finds the Saturday of a weekend that has already begun.
  const saturday = getDatePresets(addDays(today, -2)).weekend;
  return saturday > today ? saturday : today;
}

function matchPeriod({ text, today }: ScanInput, start: number): TokenCandidate | undefined {
  const match = matchAt(PERIOD, text, start);
  if (!match) return undefined;
  const date = resolvePeriod(match.groups.join('').toLowerCase(), today);
  return { kind: 'date', date, start, end: match.end };
}

/** Matches "tomorrow", "friday evening", "in 3 days" and "next week". */
export function matchRelativeDate(
  input: ScanInput,
  start: number,
  hasPreposition: boolean,
): TokenCandidate | undefined {
  return (
    matchDayWord(input, start) ??
    matchPartOfToday(input, start) ??
    matchWeekday(input, start, hasPreposition) ??
    matchOffset(input, start) ??
    matchPeriod(input, start)
  );
}
