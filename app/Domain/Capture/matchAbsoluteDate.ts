import {
  addMonths,
  createLocalDate,
  getDateParts,
  getWeekday,
  type LocalDate,
} from '@Domain/Time/localDate';

import type { DateCandidate, ScanInput } from './captureToken';
import { createTokenPattern, getNextWord, getPreviousWord, matchAt } from './tokenPattern';
import {
  MONTH_NAME,
  NUMBER_LABELS,
  parseMonth,
  parseWeekday,
  UNITS,
  WEEKDAY_ABBREVIATION,
  WEEKDAY_NAME,
} from './vocabulary';

const LEADING_WEEKDAY = `(?:(?:${WEEKDAY_NAME}|${WEEKDAY_ABBREVIATION}),? )?`;
const DAY = String.raw`(\d{1,2})(st|nd|rd|th)?`;
const YEAR = String.raw`(?:,? ((?:19|20)\d\d))?`;

const ISO_DATE = createTokenPattern(String.raw`(20\d\d)-(\d\d)-(\d\d)`);
const NUMERIC_DATE = createTokenPattern(
  String.raw`${LEADING_WEEKDAY}(\d{1,2})/(\d{1,2})(?:/(?:20)?(\d\d))?`,
);
// Without a four-digit year, these separators make a version number or a range.
const FULL_NUMERIC_DATE = createTokenPattern(String.raw`(\d{1,2})[.-](\d{1,2})[.-]20(\d\d)`);
const DAY_OF_MONTH = createTokenPattern(
  String.raw`(?:(${WEEKDAY_NAME}|${WEEKDAY_ABBREVIATION}),? )?(the )?(\d{1,2})(?:st|nd|rd|th)(?: of(?= (?:every|each) month))?`,
);
const DAY_THEN_MONTH = createTokenPattern(
  `${LEADING_WEEKDAY}(?:the )?${DAY} (?:of )?(${MONTH_NAME})${YEAR}`,
);
const MONTH_THEN_DAY = createTokenPattern(
  String.raw`${LEADING_WEEKDAY}(${MONTH_NAME})\.? (?:the )?${DAY}${YEAR}`,
);
const VERB_MONTH_NAME = /^(may|march)$/i;

/** 29 February recurs within this many years. */
const MAX_YEAR_OFFSET = 4;

/** Every day of the month, including the 31st, recurs within two months. */
const MONTH_OFFSETS = [0, 1, 2];

/** Without `year`, returns the next occurrence on or after `today`. */
function resolveDate(
  today: LocalDate,
  month: number,
  day: number,
  year?: string,
): LocalDate | undefined {
  if (year !== undefined) return createLocalDate({ year: Number(year), month, day });
  const currentYear = getDateParts(today).year;
  for (let yearOffset = 0; yearOffset <= MAX_YEAR_OFFSET; yearOffset += 1) {
    const date = createLocalDate({ year: currentYear + yearOffset, month, day });
    if (date !== undefined && date >= today) return date;
  }
  return undefined;
}

function matchIsoDate({ text, today }: ScanInput, start: number): DateCandidate | undefined {
  const match = matchAt(ISO_DATE, text, start);
  if (!match) return undefined;
  const [year, month, day] = match.groups;
  const date = resolveDate(today, Number(month), Number(day), year);
  return date === undefined ? undefined : { kind: 'date', date, start, end: match.end };
}

function matchNumericDate(
  { text, today, dateOrder }: ScanInput,
  start: number,
  hasPreposition: boolean,
): DateCandidate | undefined {
  const match = matchAt(NUMERIC_DATE, text, start) ?? matchAt(FULL_NUMERIC_DATE, text, start);
  if (!match || UNITS.has(getNextWord(text, match.end).toLowerCase())) return undefined;
  const [first, second, shortYear] = match.groups;
  const isBare = !hasPreposition && text.slice(start, match.end) === `${first}/${second}`;
  const isIdiom = first === '24' && second === '7';
  if (isBare && (isIdiom || NUMBER_LABELS.has(getPreviousWord(text, start).toLowerCase())))
    return undefined;

  const year = shortYear && `20${shortYear}`;
  const dayFirstDate = resolveDate(today, Number(second), Number(first), year);
  const monthFirstDate = resolveDate(today, Number(first), Number(second), year);
  const readings =
    dateOrder === 'dayFirst' ? [dayFirstDate, monthFirstDate] : [monthFirstDate, dayFirstDate];
  const [date, alternativeDate] = [...new Set(readings)].filter((reading) => reading !== undefined);
  if (date === undefined) return undefined;
  const requirement = isBare ? 'noFollowingNoun' : undefined;
  return { kind: 'date', date, alternativeDate, requirement, start, end: match.end };
}

function matchMonthNameDate(
  { text, today }: ScanInput,
  start: number,
  hasPreposition: boolean,
): DateCandidate | undefined {
  const dayFirstMatch = matchAt(DAY_THEN_MONTH, text, start);
  const match = dayFirstMatch ?? matchAt(MONTH_THEN_DAY, text, start);
  if (!match) return undefined;
  const [first, second, third, year] = match.groups;
  const [day, ordinalSuffix, monthName = ''] = dayFirstMatch
    ? [first, second, third]
    : [second, third, first];
  const date = resolveDate(today, parseMonth(monthName), Number(day), year);
  if (date === undefined) return undefined;
  // "2 may be broken" and "march 5 miles" contain no date.
  const canBeVerb = VERB_MONTH_NAME.test(monthName) && !hasPreposition && !ordinalSuffix && !year;
  return {
    kind: 'date',
    date,
    requirement: canBeVerb ? 'noFollowingNoun' : undefined,
    canModifyNoun: true,
    start,
    end: match.end,
  };
}

/** An ordinal number is a date only after its weekday, or after a preposition and "the". */
function matchDayOfMonth(
  { text, today }: ScanInput,
  start: number,
  hasPreposition: boolean,
): DateCandidate | undefined {
  const match = matchAt(DAY_OF_MONTH, text, start);
  if (!match) return undefined;
  const [weekdayName, article, day] = match.groups;
  if (!weekdayName && !(hasPreposition && article)) return undefined;
  const date = MONTH_OFFSETS.map((monthOffset) => getDateParts(addMonths(today, monthOffset)))
    .flatMap((parts) => createLocalDate({ ...parts, day: Number(day) }) ?? [])
    .filter((candidateDate) => candidateDate >= today)
    .find(
      (candidateDate) => !weekdayName || getWeekday(candidateDate) === parseWeekday(weekdayName),
    );
  if (date === undefined) return undefined;
  return { kind: 'date', date, requirement: 'noFollowingNoun', start, end: match.end };
}

/** Matches "2027-04-02", "2/4", "2 April", "April 2nd" and "on the 2nd". */
export function matchAbsoluteDate(
  input: ScanInput,
  start: number,
  hasPreposition: boolean,
): DateCandidate | undefined {
  if (!/\d/.test(input.text.slice(start))) return undefined;
  return (
    matchIsoDate(input, start) ??
    matchNumericDate(input, start, hasPreposition) ??
    matchMonthNameDate(input, start, hasPreposition) ??
    matchDayOfMonth(input, start, hasPreposition)
  );
}
