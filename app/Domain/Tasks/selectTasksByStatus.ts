import type { OpenRecords } from '@Domain/Records/openRecords';
import { compareByOrder } from '@Domain/Records/order';

import type { OpenTaskStatus, Task } from './task';

function filterByStatus(tasks: OpenRecords['tasks'], status: OpenTaskStatus): Task[] {
  return [...tasks.values()].filter((task) => task.status === status);
}

/** Returns the tasks in manual order, which is capture order until the user rearranges them. */
export function selectTasksByStatus(tasks: OpenRecords['tasks'], status: OpenTaskStatus): Task[] {
  return filterByStatus(tasks, status).sort(compareByOrder);
}

export function countTasksByStatus(tasks: OpenRecords['tasks'], status: OpenTaskStatus): number {
  return filterByStatus(tasks, status).length;
}
