import type { TaskListName } from '@Types/navigation';

import type { IconName } from './icons';

export const TASK_LISTS: Record<TaskListName, { title: string; icon: IconName }> = {
  upcoming: { title: 'Upcoming', icon: 'calendar-number-outline' },
  waiting: { title: 'Waiting For', icon: 'hourglass-outline' },
  someday: { title: 'Someday', icon: 'moon-outline' },
  reference: { title: 'Reference', icon: 'bookmark-outline' },
  logbook: { title: 'Logbook', icon: 'checkmark-done-outline' },
  trash: { title: 'Trash', icon: 'trash-outline' },
};

/** The title of the list that shows the tasks of each status. */
export const STATUS_LIST_TITLES = {
  inbox: 'Inbox',
  next: 'Next Actions',
  waiting: TASK_LISTS.waiting.title,
  someday: TASK_LISTS.someday.title,
  reference: TASK_LISTS.reference.title,
  done: TASK_LISTS.logbook.title,
};
