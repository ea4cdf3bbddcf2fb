import { CATEGORIES, type Category } from '@Constants/categories';
import type { RecordType } from '@Domain/Records/recordTypes';

/** How the contents of a backup are presented. */
export const RECORD_LABELS: Record<RecordType, Category> = {
  task: { ...CATEGORIES.task, label: 'Tasks' },
  project: { ...CATEGORIES.project, label: 'Projects' },
  area: { ...CATEGORIES.area, label: 'Areas' },
  context: { ...CATEGORIES.context, label: 'Contexts' },
  ink: { label: 'Handwritten notes', icon: 'pencil', color: 'accentText' },
  routine: { ...CATEGORIES.routine, label: 'Routines' },
  routineLog: { ...CATEGORIES.done, label: 'Routine check-ins' },
  focusSession: { ...CATEGORIES.focus, label: 'Focus sessions' },
  classEntry: { ...CATEGORIES.classEntry, label: 'Classes' },
  perspective: { label: 'Perspectives', icon: 'funnel', color: 'event' },
  reviewRun: { label: 'Weekly reviews', icon: 'clipboard', color: 'routine' },
  trial: { label: 'Pro trial', icon: 'sparkles', color: 'warning' },
};
