import { findNextWeekStart, getDatePresets } from '@Domain/Time/datePresets';
import {
  addDays,
  addMonths,
  DAYS_PER_WEEK,
  findNextWeekday,
  findWeekdayFrom,
  getLaterDate,
  getMonthRange,
  MONTHS_PER_YEAR,
  type LocalDate,
} from '@Domain/Time/localDate';

import type { DateCandidate, ScanInput } from './captureToken';
import { createTokenPattern, getNextWord, getPreviousWord, matchAt } from './tokenPattern';
import {
  COUNT,
  DAY_PART,
  DAY_PART_TIMES,
  FUNCTION_WORDS,
  parseCount,
  parseWeekday,
  TOMORROW,
  WEEKDAY_ABBREVIATION,
  WEEKDAY_NAME,
} from './vocabulary';

const FRIDAY = 5;

const DAY_WORD = createTokenPattern(
  `((?:the )?day after )?(?:(today|tonight)|${TOMORROW})(?: (${DAY_PART}))?`,
);
const PART_OF_TODAY = createTokenPattern('this (morning|afternoon|evening)');
const WEEKDAY = createTokenPattern(
  String.raw`(?:(this coming|this|next)(?: week,?(?: on)?)? )?(?:(${WEEKDAY_NAME})|(${WEEKDAY_ABBREVIATION})\.?)((?: of)? next week)?(?: (${DAY_PART}))?`,
);
const OFFSET = createTokenPattern(
  `(in )?(${COUNT}) (day|week|fortnight|month|year)s?(?: from (now|today|tomorrow))?`,
);
const PERIOD = createTokenPattern('(this weekend|next (?:weekend|week|month))');
const PERIOD_END = createTokenPattern('(?:the )?end of (?:the |this )?(week|month)');
const CAPITALIZED_WORD = /^[A-Z][a-z]/;

/** Detects titles such as "Tomorrow Never Dies" and "USA Today". */
function isProperName(text: string, start: number, end: number): boolean {
  const previousWord = getPreviousWord(text, start);
  if (previousWord === '' || !CAPITALIZED_WORD.test(text.slice(start, end))) return false;
  const nextWord = getNextWord(text, end);
  return (
    previousWord === 'USA' ||
    (CAPITALIZED_WORD.test(nextWord) && !FUNCTION_WORDS.has(nextWord.toLowerCase()))
  );
}

function matchDayWord({ text, today }: ScanInput, start: number): DateCandidate | undefined {
  const match = matchAt(DAY_WORD, text, start);
  if (!match || isProperName(text, start, match.end)) return undefined;
  const [dayAfter, todayWord = '', dayPart = todayWord] = match.groups;
  const date = addDays(today, (todayWord ? 0 : 1) + (dayAfter ? 1 : 0));
  return { kind: 'date', date, impliedTime: DAY_PART_TIMES[dayPart], start, end: match.end };
}

function matchPartOfToday({ text, today }: ScanInput, start: number): DateCandidate | undefined {
  const match = matchAt(PART_OF_TODAY, text, start);
  if (!match) return undefined;
  const [dayPart = ''] = match.groups;
  return { kind: 'date', date: today, impliedTime: DAY_PART_TIMES[dayPart], start, end: match.end };
}

function resolveWeekday(name: string, qualifier: string | undefined, today: LocalDate): LocalDate {
  const weekday = parseWeekday(name);
  if (qualifier === 'next') return findWeekdayFrom(findNextWeekStart(today), weekday);
  return qualifier === 'this' ? findWeekdayFrom(today, weekday) : findNextWeekday(today, weekday);
}

function matchWeekday(
  { text, today }: ScanInput,
  start: number,
  hasPreposition: boolean,
): DateCandidate | undefined {
  const match = matchAt(WEEKDAY, text, start);
  if (!match) return undefined;
  const [prefix, fullName, abbreviation = '', nextWeekSuffix, dayPart = ''] = match.groups;
  const qualifier = nextWeekSuffix ? 'next' : prefix;
  const abbreviationRequirement =
    hasPreposition || qualifier || dayPart ? 'noFollowingNoun' : 'adjacentDateOrTime';
  return {
    kind: 'date',
    date: resolveWeekday(fullName ?? abbreviation, qualifier, today),
    impliedTime: DAY_PART_TIMES[dayPart],
    requirement: fullName ? undefined : abbreviationRequirement,
    canModifyNoun: true,
    start,
    end: match.end,
  };
}

function addUnits(date: LocalDate, count: number, unit: string | undefined): LocalDate {
  switch (unit) {
    case 'year':
      return addMonths(date, count * MONTHS_PER_YEAR);
    case 'month':
      return addMonths(date, count);
    case 'fortnight':
      return addDays(date, count * 2 * DAYS_PER_WEEK);
    case 'week':
      return addDays(date, count * DAYS_PER_WEEK);
    default:
      return addDays(date, count);
  }
}

function matchOffset({ text, today }: ScanInput, start: number): DateCandidate | undefined {
  const match = matchAt(OFFSET, text, start);
  if (!match) return undefined;
  const [preposition, count = '', unit, origin] = match.groups;
  if (!preposition && !origin) return undefined;
  const date = addUnits(origin === 'tomorrow' ? addDays(today, 1) : today, parseCount(count), unit);
  return { kind: 'date', date, start, end: match.end };
}

function resolvePeriod(period: string, today: LocalDate): LocalDate {
  if (period.endsWith('week')) return findNextWeekStart(today);
  if (period.endsWith('month')) return addDays(getMonthRange(today).endDate, 1);
  if (period.startsWith('next')) return getDatePresets(findNextWeekStart(today)).weekend;
  // Searching from two days earlier finds the Saturday of a weekend that has already begun.
  return getLaterDate(today, getDatePresets(addDays(today, -2)).weekend);
}

function matchPeriod({ text, today }: ScanInput, start: number): DateCandidate | undefined {
  const match = matchAt(PERIOD, text, start);
  if (!match) return undefined;
  const date = resolvePeriod(match.groups[0] ?? '', today);
  return { kind: 'date', date, canModifyNoun: true, start, end: match.end };
}

function matchPeriodEnd({ text, today }: ScanInput, start: number): DateCandidate | undefined {
  const match = matchAt(PERIOD_END, text, start);
  if (!match) return undefined;
  const date =
    match.groups[0] === 'week' ? findWeekdayFrom(today, FRIDAY) : getMonthRange(today).endDate;
  return { kind: 'date', date, requirement: 'noFollowingNoun', start, end: match.end };
}

/** Matches "tomorrow", "friday evening", "in 3 days", "next week" and "by end of month". */
export function matchRelativeDate(
  input: ScanInput,
  start: number,
  hasPreposition: boolean,
): DateCandidate | undefined {
  return (
    matchDayWord(input, start) ??
    matchPartOfToday(input, start) ??
    matchWeekday(input, start, hasPreposition) ??
    matchOffset(input, start) ??
    matchPeriod(input, start) ??
    (hasPreposition ? matchPeriodEnd(input, start) : undefined)
  );
}
