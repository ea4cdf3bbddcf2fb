import { UserFacingError } from '@Domain/Errors/userFacingError';
import type { OpenRecords } from '@Domain/Records/openRecords';
import type { RecordChange } from '@Domain/Records/recordTypes';
import { createSyncedRecord, markDeleted, type CommandContext } from '@Domain/Records/syncedRecord';
import type { Instant } from '@Domain/Time/instant';
import { getWeekday, type LocalDate } from '@Domain/Time/localDate';

import { validateClassDraft, type ClassDraft } from './classDraft';

type ClassRecords = Pick<OpenRecords, 'classEntries'>;

/**
 * Stores one class per weekday of `draft`. The class with `classEntryId`, if there is one, keeps
 * its weekday while `draft` includes it, and otherwise moves to the first weekday of `draft`.
 */
export function saveClass(
  draft: ClassDraft,
  classEntryId: string | undefined,
  { classEntries }: ClassRecords,
  commandContext: CommandContext,
): RecordChange[] {
  const [errorMessage] = Object.values(validateClassDraft(draft));
  if (errorMessage) throw new UserFacingError(errorMessage);

  const { weekdays, ...fields } = draft;
  const editedClass = classEntryId === undefined ? undefined : classEntries.get(classEntryId);
  const editedWeekday = weekdays.find((weekday) => weekday === editedClass?.weekday) ?? weekdays[0];
  return weekdays.map((weekday) => ({
    type: 'classEntry',
    record: {
      ...(editedClass && weekday === editedWeekday
        ? editedClass
        : createSyncedRecord(commandContext)),
      ...fields,
      weekday,
      title: fields.title.trim(),
      location: fields.location.trim() || undefined,
      excludedDates: fields.excludedDates.filter((date) => getWeekday(date) === weekday),
    },
  }));
}

export function cancelClassDate(
  classEntryId: string,
  date: LocalDate,
  { classEntries }: ClassRecords,
): RecordChange[] {
  const classEntry = classEntries.get(classEntryId);
  if (!classEntry || classEntry.excludedDates.includes(date)) return [];
  const excludedDates = [...classEntry.excludedDates, date].sort();
  return [{ type: 'classEntry', record: { ...classEntry, excludedDates } }];
}

export function deleteClass(
  classEntryId: string,
  { classEntries }: ClassRecords,
  now: Instant,
): RecordChange[] {
  const classEntry = classEntries.get(classEntryId);
  return classEntry ? [{ type: 'classEntry', record: markDeleted(classEntry, now) }] : [];
}
