import type { LabeledAction } from '@Components/Base/TextButton';
import { CATEGORIES } from '@Constants/categories';
import type { OpenTaskStatus, Task } from '@Domain/Tasks/task';
import { formatNumber } from '@Domain/Text/formatNumber';

import type { TaskSection } from './TaskList';
import type { TaskRowOptions } from './TaskRow';

export function createCountedSection(
  title: string,
  tasks: readonly Task[],
  rowOptions?: TaskRowOptions,
  action?: LabeledAction,
): TaskSection {
  return {
    key: title,
    header: { title, detail: formatNumber(tasks.length), action },
    tasks,
    rowOptions,
  };
}

/** Returns one section for each of `statuses`. Tasks keep their order. */
export function createStatusSections(
  tasks: readonly Task[],
  statuses: readonly OpenTaskStatus[],
  rowOptions?: TaskRowOptions,
): TaskSection[] {
  return statuses.map((status) =>
    createCountedSection(
      status === 'next' ? 'Actions' : CATEGORIES[status].label,
      tasks.filter((task) => task.status === status),
      rowOptions,
    ),
  );
}
