import type { IconName } from './icons';
import type { ColorToken } from './theme';

export interface Category {
  label: string;
  icon: IconName;
  color: ColorToken;
}

/** The label, icon and color of each kind of item, and of each task status. */
export const CATEGORIES = {
  event: { label: 'Event', icon: 'calendar-clear', color: 'event' },
  task: { label: 'Task', icon: 'checkmark-circle', color: 'accentText' },
  classEntry: { label: 'Class', icon: 'school', color: 'classEntry' },
  routine: { label: 'Routine', icon: 'repeat', color: 'routine' },
  focus: { label: 'Focus', icon: 'timer', color: 'focus' },
  project: { label: 'Project', icon: 'folder', color: 'classEntry' },
  area: { label: 'Area', icon: 'layers', color: 'event' },
  context: { label: 'Context', icon: 'at', color: 'routine' },
  review: { label: 'Review', icon: 'checkmark-done', color: 'classEntry' },
  inbox: { label: 'Inbox', icon: 'file-tray', color: 'event' },
  next: { label: 'Next action', icon: 'flash', color: 'accentText' },
  waiting: { label: 'Waiting For', icon: 'hourglass', color: 'focus' },
  someday: { label: 'Someday', icon: 'moon', color: 'warning' },
  reference: { label: 'Reference', icon: 'bookmark', color: 'textSecondary' },
  done: { label: 'Done', icon: 'checkmark-done', color: 'routine' },
  trashed: { label: 'Trash', icon: 'trash', color: 'danger' },
} as const satisfies Record<string, Category>;
