import { validateName } from '@Domain/Text/validateName';
import type { ClockTime } from '@Domain/Time/instant';
import type { LocalDate, Weekday } from '@Domain/Time/localDate';
import { addMinutesWithinDay, toMinuteOfDay } from '@Domain/Time/minuteOfDay';

import { DEFAULT_CLASS_COLOR } from './classColors';
import type { ClassEntry } from './classEntry';
import { listUpcomingClassDates } from './classOccurrences';

/** The input of the class form. Saving it stores one class per weekday. */
export interface ClassDraft extends Pick<
  ClassEntry,
  'title' | 'start' | 'end' | 'color' | 'startDate' | 'endDate' | 'weekInterval' | 'excludedDates'
> {
  weekdays: Weekday[];
  location: string;
}

export type ClassDraftErrors = Partial<Record<keyof ClassDraft, string>>;

const DEFAULT_DURATION_MIN = 60;

export function createClassDraft(weekdays: Weekday[], start: ClockTime): ClassDraft {
  return {
    title: '',
    weekdays,
    start,
    end: addMinutesWithinDay(start, DEFAULT_DURATION_MIN),
    location: '',
    color: DEFAULT_CLASS_COLOR.name,
    weekInterval: 1,
    excludedDates: [],
  };
}

export function toClassDraft(classEntry: ClassEntry): ClassDraft {
  return {
    title: classEntry.title,
    weekdays: [classEntry.weekday],
    start: classEntry.start,
    end: classEntry.end,
    location: classEntry.location ?? '',
    color: classEntry.color,
    weekInterval: classEntry.weekInterval,
    excludedDates: classEntry.excludedDates,
    startDate: classEntry.startDate,
    endDate: classEntry.endDate,
  };
}

/** A new start time keeps the duration of a valid time range. */
export function createStartTimePatch(draft: ClassDraft, start: ClockTime): Partial<ClassDraft> {
  const durationMin = toMinuteOfDay(draft.end) - toMinuteOfDay(draft.start);
  return durationMin > 0 ? { start, end: addMinutesWithinDay(start, durationMin) } : { start };
}

export function listUpcomingDraftDates(
  draft: ClassDraft,
  fromDate: LocalDate,
  maxCount: number,
): LocalDate[] {
  return draft.weekdays
    .flatMap((weekday) => listUpcomingClassDates({ ...draft, weekday }, fromDate, maxCount))
    .sort()
    .slice(0, maxCount);
}

/** Returns a message for each invalid field. */
export function validateClassDraft(draft: ClassDraft): ClassDraftErrors {
  const errors: ClassDraftErrors = {};
  const titleError = validateName(draft.title);
  if (titleError) errors.title = titleError;
  const locationError = draft.location.trim() === '' ? undefined : validateName(draft.location);
  if (locationError) errors.location = locationError;
  if (draft.weekdays.length === 0) errors.weekdays = 'Choose at least one day.';
  if (draft.end <= draft.start) errors.end = 'The class must end after it starts.';
  if (draft.startDate && draft.endDate && draft.endDate < draft.startDate)
    errors.endDate = 'The term can’t end before it starts.';
  return errors;
}
