import { findToken } from '@Domain/Capture/captureToken';
import { parseCapture } from '@Domain/Capture/parseCapture';
import { MONTH_NAME } from '@Domain/Capture/vocabulary';
import { toLocalDate, type Instant } from '@Domain/Time/instant';
import { getDateParts } from '@Domain/Time/localDate';

import type { ImportedTask } from '../importedTask';

const PLACEHOLDER_TITLE = 'Task';

const CAPTURE_SYNONYMS = new Map([
  ['daily', 'every day'],
  ['weekly', 'every week'],
  ['monthly', 'every month'],
  ['yearly', 'every year'],
  ['ev', 'every'],
  ['every!', 'every'],
  ['workday', 'weekday'],
  ['@', 'at'],
]);

const DATE_WITHOUT_YEAR = new RegExp(
  String.raw`^(?:\d\d? (?:${MONTH_NAME})|(?:${MONTH_NAME}) \d\d?)\b(?!,? \d{4})`,
);

function toCapturePhrase(dateText: string, now: Instant): string {
  const words = dateText.toLowerCase().split(/\s+/);
  const phrase = words.map((word) => CAPTURE_SYNONYMS.get(word) ?? word).join(' ');
  // Capture would move an overdue "5 Jan" to next year.
  return phrase.replace(DATE_WITHOUT_YEAR, `$& ${getDateParts(toLocalDate(now)).year}`);
}

/** Parses an English phrase such as "every monday 9am". Returns `undefined` unless all of it is certain. */
export function parseTodoistDate(
  dateText: string,
  now: Instant,
): Pick<ImportedTask, 'due' | 'start' | 'recurrence'> | undefined {
  const { title, tokens, due, start, recurrence } = parseCapture(
    `${PLACEHOLDER_TITLE} due ${toCapturePhrase(dateText, now)}`.replace('due every', 'every'),
    { now, dateOrder: 'dayFirst', projectTitles: [], defaultEstimateMin: 0 },
  );
  const date = start === null ? due : toLocalDate(start);
  const isAmbiguous = findToken(tokens, 'date')?.alternativeDate !== undefined;
  if (title !== PLACEHOLDER_TITLE || date === null || isAmbiguous) return undefined;

  // "every!" repeats from the completion date.
  const basis = dateText.includes('!') ? 'completion' : 'schedule';
  return {
    due: date,
    start: start ?? undefined,
    recurrence: recurrence ? { ...recurrence, basis } : undefined,
  };
}
