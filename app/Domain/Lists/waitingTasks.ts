import type { OpenRecords } from '@Domain/Records/openRecords';
import { needsFollowUp } from '@Domain/Tasks/availability';
import { selectTasksByStatus } from '@Domain/Tasks/selectTasksByStatus';
import type { Task } from '@Domain/Tasks/task';
import type { LocalDate } from '@Domain/Time/localDate';

interface WaitingTasks {
  /** Their follow-up date has arrived. */
  followUpTasks: Task[];
  pendingTasks: Task[];
}

export function selectWaitingTasks(tasks: OpenRecords['tasks'], today: LocalDate): WaitingTasks {
  const waitingTasks = selectTasksByStatus(tasks, 'waiting');
  return {
    followUpTasks: waitingTasks.filter((task) => needsFollowUp(task, today)),
    pendingTasks: waitingTasks.filter((task) => !needsFollowUp(task, today)),
  };
}
