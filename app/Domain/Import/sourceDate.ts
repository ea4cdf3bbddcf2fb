import {
  addMinutes,
  toInstant,
  toLocalDate,
  type ClockTime,
  type Instant,
} from '@Domain/Time/instant';
import type { LocalDate } from '@Domain/Time/localDate';

import type { ImportedTask } from './importedTask';

/** A date as its source wrote it. A time without `utcOffsetMin` is in the device's time zone. */
export interface SourceDate {
  date: LocalDate;
  time?: ClockTime;
  utcOffsetMin?: number;
}

export type DueFields = Pick<ImportedTask, 'due' | 'start'>;

export function resolveInstant({ date, time = '00:00', utcOffsetMin }: SourceDate): Instant {
  return utcOffsetMin === undefined
    ? toInstant(date, time)
    : addMinutes(Date.parse(`${date}T${time}:00Z`), -utcOffsetMin);
}

export function resolveLocalDate(sourceDate: SourceDate): LocalDate {
  return sourceDate.time ? toLocalDate(resolveInstant(sourceDate)) : sourceDate.date;
}

/** A due date with a time also starts a time slot. */
export function resolveDueFields(sourceDate: SourceDate | undefined): DueFields {
  return {
    due: sourceDate && resolveLocalDate(sourceDate),
    start: sourceDate?.time ? resolveInstant(sourceDate) : undefined,
  };
}

/** Several apps write a start date equal to the due date, which does not defer the task. */
export function getDeferDate(startDate?: LocalDate, due?: LocalDate): LocalDate | undefined {
  return startDate && (!due || startDate < due) ? startDate : undefined;
}
