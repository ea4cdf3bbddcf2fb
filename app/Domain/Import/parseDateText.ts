import { MONTH_NAME, parseMonth } from '@Domain/Capture/vocabulary';
import type { DateOrder } from '@Domain/Time/dateFormatter';
import { createClockTime } from '@Domain/Time/instant';
import { createLocalDate, type LocalDate } from '@Domain/Time/localDate';

import type { SourceDate } from './sourceDate';

const MAX_DATE_TEXT_LENGTH = 60;

const TIME_SUFFIX =
  /(?:T|,? (?:at )?)(\d\d?):([0-5]\d)(?::\d\d(?:[.,]\d+)?)?\s?(?:([ap])m)? ?(z|utc|gmt|[+-]\d\d(?::?\d\d)?)?$/i;
const YEAR_FIRST = /^(\d{4})[-/.](\d\d?)[-/.](\d\d?)$/;
const YEAR_LAST = /^(\d\d?)([-/.])(\d\d?)\2(\d{4}|\d\d)$/;
const DAY_THEN_MONTH = new RegExp(
  String.raw`^(?:[a-z]+,? )?(\d\d?)[- ](${MONTH_NAME}),?[- ](\d{4}|\d\d)$`,
  'i',
);
const MONTH_THEN_DAY = new RegExp(
  String.raw`^(?:[a-z]+,? )?(${MONTH_NAME}) (\d\d?),? (\d{4})$`,
  'i',
);

function buildDate(year = '', month: string | number = '', day = ''): LocalDate | undefined {
  const fullYear = year.length === 2 ? `20${year}` : year;
  return createLocalDate({ year: Number(fullYear), month: Number(month), day: Number(day) });
}

function parseCalendarDate(text: string, dateOrder: DateOrder): LocalDate | undefined {
  const yearFirst = YEAR_FIRST.exec(text);
  if (yearFirst) return buildDate(yearFirst[1], yearFirst[2], yearFirst[3]);

  const yearLast = YEAR_LAST.exec(text);
  if (yearLast) {
    const [, first, separator, second, year] = yearLast;
    // Locales that separate with periods put the day first.
    const isDayFirst = separator === '.' || dateOrder === 'dayFirst';
    return isDayFirst ? buildDate(year, second, first) : buildDate(year, first, second);
  }

  const dayFirst = DAY_THEN_MONTH.exec(text);
  if (dayFirst) return buildDate(dayFirst[3], parseMonth(dayFirst[2] ?? ''), dayFirst[1]);

  const monthFirst = MONTH_THEN_DAY.exec(text);
  if (monthFirst) return buildDate(monthFirst[3], parseMonth(monthFirst[1] ?? ''), monthFirst[2]);
  return undefined;
}

function parseOffsetMin(offsetText: string): number {
  const digits = offsetText.replace(/\D/g, '');
  const offsetMin = Number(digits.slice(0, 2)) * 60 + Number(digits.slice(2));
  return offsetText.startsWith('-') ? -offsetMin : offsetMin;
}

/**
 * Parses an ISO 8601 date or timestamp, or a spreadsheet's spelling of one. Seconds are dropped.
 * `dateOrder` applies to dates such as 03/04/2027.
 */
export function parseDateText(
  text: string,
  dateOrder: DateOrder = 'dayFirst',
): SourceDate | undefined {
  if (text.length > MAX_DATE_TEXT_LENGTH) return undefined;
  const timeMatch = TIME_SUFFIX.exec(text);
  const date = parseCalendarDate(text.slice(0, timeMatch?.index).trim(), dateOrder);
  if (!date) return undefined;
  if (!timeMatch) return { date };

  const [, hourText, minuteText, meridiem, offsetText] = timeMatch;
  const meridiemHour = meridiem?.toLowerCase() === 'p' ? 12 : 0;
  const hour = meridiem ? (Number(hourText) % 12) + meridiemHour : Number(hourText);
  if (hour > 23) return undefined;
  return {
    date,
    time: createClockTime(hour, Number(minuteText)),
    utcOffsetMin: offsetText ? parseOffsetMin(offsetText) : undefined,
  };
}
