import ICAL from 'ical.js';

import { recurrenceSchema, type Recurrence } from '@Domain/Recurrence/recurrence';
import { toClockTime } from '@Domain/Time/instant';
import { getDateParts, type LocalDate } from '@Domain/Time/localDate';

import type { ImportedTaskFields } from './importedTask';
import type { DueFields } from './sourceDate';

/** RFC 5545 weekday codes, indexed by `Weekday`. */
export const WEEKDAY_CODES = ['SU', 'MO', 'TU', 'WE', 'TH', 'FR', 'SA'];

function parseRule(ruleText: string): ICAL.Recur | undefined {
  try {
    return ICAL.Recur.fromString(ruleText.toUpperCase().replace(/^RRULE:/, ''));
  } catch {
    return undefined;
  }
}

/** Daybraid's weeks start on Monday, which moves a Sunday to the other week of an alternating rule. */
function dependsOnWeekStart({ interval, wkst, parts }: ICAL.Recur): boolean {
  const weekdayCodes = parts.BYDAY ?? [];
  const hasSundayAndOthers = weekdayCodes.includes('SU') && weekdayCodes.length > 1;
  return interval > 1 && wkst !== ICAL.Time.MONDAY && hasSundayAndOthers;
}

/** A BY part is supported if it lists the weekdays of a week, or only restates `anchorDate`. */
function hasSupportedParts(rule: ICAL.Recur, anchorDate: LocalDate): boolean {
  const { freq, interval, parts } = rule;
  const { month, day } = getDateParts(anchorDate);
  return Object.entries(parts).every(([name, values]) => {
    if (name === 'BYDAY')
      return freq === 'WEEKLY' ? !dependsOnWeekStart(rule) : freq === 'DAILY' && interval === 1;
    if (name === 'BYMONTH') return freq === 'YEARLY' && String(values) === String(month);
    const isOncePerPeriod = freq === 'MONTHLY' || parts.BYMONTH !== undefined;
    return name === 'BYMONTHDAY' && isOncePerPeriod && String(values) === String(day);
  });
}

function toRecurrence(rule: ICAL.Recur, { due, start }: DueFields): Recurrence | undefined {
  if (!due || !rule.freq || !hasSupportedParts(rule, due)) return undefined;
  const weekdays = rule.parts.BYDAY?.map((code) => WEEKDAY_CODES.indexOf(code));
  return recurrenceSchema.safeParse({
    frequency: weekdays ? 'weekly' : rule.freq.toLowerCase(),
    interval: rule.interval,
    weekdays,
    basis: 'schedule',
    anchorDate: due,
    startTime: start === undefined ? undefined : toClockTime(start),
  }).data;
}

/**
 * Converts an RRULE that starts at `dueFields`. A rule without an equivalent is reported as
 * `unsupportedSchedule`. A rule with an end is converted without its end, and also reported.
 */
export function convertRepeatRule(
  ruleText: string | undefined,
  dueFields: DueFields,
): Pick<ImportedTaskFields, 'recurrence' | 'unsupportedSchedule'> {
  if (!ruleText) return {};
  const rule = parseRule(ruleText);
  const recurrence = rule && toRecurrence(rule, dueFields);
  const isExact = recurrence !== undefined && !rule?.isFinite();
  return { recurrence, unsupportedSchedule: isExact ? undefined : `Original repeat: ${ruleText}` };
}

export function formatRepeatRule({ frequency, interval, weekdays }: Recurrence): string {
  const rule = `FREQ=${frequency.toUpperCase()};INTERVAL=${interval}`;
  if (!weekdays || frequency !== 'weekly') return rule;
  return `${rule};BYDAY=${weekdays.map((weekday) => WEEKDAY_CODES[weekday]).join()}`;
}
