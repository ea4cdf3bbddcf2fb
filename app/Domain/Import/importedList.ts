import type { LocalDate } from '@Domain/Time/localDate';

import type { ImportedTask } from './importedTask';

export const SOURCE_LABELS = {
  reminders: 'Reminders',
  todoist: 'Todoist',
  tickTick: 'TickTick',
  googleTasks: 'Google Tasks',
  omniFocus: 'OmniFocus',
  iCalendar: 'iCalendar',
  daybraid: 'Daybraid',
} as const;

/** Part of each imported record's id, so a name must never change. */
export type ImportSource = keyof typeof SOURCE_LABELS;

export const INBOX_LIST_TITLE = 'Inbox';

export interface ImportedList {
  source: ImportSource;
  /** The list's id, if its source has one. */
  listId?: string;
  title: string;
  notes?: string;
  due?: LocalDate;
  isOnHold?: boolean;
  /** Set for the tasks that are in no project at the source, such as its inbox. */
  isUnfiled?: boolean;
  tasks: ImportedTask[];
}

/** Why an item of the source is not among the imported tasks. */
export type OmissionReason = 'deleted' | 'notTask' | 'empty' | 'outOfRange';

export interface ImportContent {
  lists: ImportedList[];
  /** One element per omitted item. */
  omissions: OmissionReason[];
}

/** Returns the list in `listsByTitle` that has the title of `fields`, adding it if it is missing. */
export function ensureList(
  listsByTitle: Map<string, ImportedList>,
  fields: Omit<ImportedList, 'tasks'>,
): ImportedList {
  const list = listsByTitle.get(fields.title) ?? { ...fields, tasks: [] };
  listsByTitle.set(fields.title, list);
  return list;
}

/** Joins the content of several files. A task that an earlier file contains is dropped. */
export function combineContents(contents: readonly ImportContent[]): ImportContent {
  const earlierKeys = new Set<string>();
  const lists = contents.flatMap((content) => {
    const fileLists = content.lists.map((list) => ({
      ...list,
      tasks: list.tasks.filter((task) => !earlierKeys.has(list.source + task.sourceKey)),
    }));
    for (const { source, tasks } of fileLists) {
      for (const task of tasks) earlierKeys.add(source + task.sourceKey);
    }
    return fileLists;
  });
  return { lists, omissions: contents.flatMap((content) => content.omissions) };
}
