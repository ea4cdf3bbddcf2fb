import { readUndeletedRecords } from '@Database/transferQueries';
import { createReminderList } from '@dev/Scenarios/sampleReminders';
import { selectDefaultLists } from '@Domain/Import/planImport';
import { readReminderLists } from '@Domain/Import/Readers/readReminderLists';
import { importTasks } from '@Store/importTasks';

import { createTestRuntime } from './createTestServices';
import { parseLines, TODOIST_HEADER } from './importFiles';

export function selectReminders(reminders, listTitle = 'Garden', listId = 'list') {
  return selectDefaultLists(readReminderLists([createReminderList(listTitle, reminders, listId)]));
}

export function selectTodoistRow(row: string, options = {}) {
  return selectDefaultLists(parseLines([TODOIST_HEADER, row], options));
}

export async function createImportedRuntime(selection, options = {}) {
  const runtime = await createTestRuntime(options);
  await importTasks(runtime, selection);
  return runtime;
}

export function readRecords(runtime, type = 'task') {
  return readUndeletedRecords(runtime.database, type);
}
