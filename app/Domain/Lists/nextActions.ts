import type { Context } from '@Domain/Contexts/context';
import { getContextIndex } from '@Domain/Contexts/contextIndex';
import type { OpenRecords } from '@Domain/Records/openRecords';
import { compareByPriority, selectAvailableTasks } from '@Domain/Tasks/availability';
import type { Task } from '@Domain/Tasks/task';
import { getKnownDurationMin } from '@Domain/Tasks/timeSlot';
import type { LocalDate } from '@Domain/Time/localDate';

export interface ContextGroup {
  /** Unset for the tasks that have no context. */
  context?: Context;
  tasks: Task[];
}

export interface NextActions {
  /** One group per context in alphabetical order, then the one without. A group may be empty. */
  groups: ContextGroup[];
  /** A task that is in several groups counts once. */
  taskCount: number;
}

interface TimeFilter {
  /** Unset for no limit. */
  availableMin?: number;
  /** Applies to tasks that have neither a time slot nor an estimate. */
  defaultEstimateMin: number;
}

function groupByContext(tasks: readonly Task[], contexts: OpenRecords['contexts']): ContextGroup[] {
  const { contextsByName, contextsById } = getContextIndex(contexts);
  const tasksByContext = new Map<Context | undefined, Task[]>(
    [...contextsByName.values()].map((context) => [context, []]),
  );
  const tasksWithoutContext: Task[] = [];
  for (const task of tasks) {
    let hasContext = false;
    for (const contextId of task.contextIds) {
      const groupTasks = tasksByContext.get(contextsById.get(contextId));
      // The context can be deleted, and two ids can resolve to the same context.
      if (!groupTasks || groupTasks.at(-1) === task) continue;
      groupTasks.push(task);
      hasContext = true;
    }
    if (!hasContext) tasksWithoutContext.push(task);
  }
  tasksByContext.set(undefined, tasksWithoutContext);
  return [...tasksByContext].map(([context, groupTasks]) => ({
    context,
    tasks: groupTasks.sort(compareByPriority),
  }));
}

export function selectNextActions(
  records: Pick<OpenRecords, 'tasks' | 'projects' | 'contexts'>,
  today: LocalDate,
  { availableMin, defaultEstimateMin }: TimeFilter,
): NextActions {
  const tasks = selectAvailableTasks(records, today).filter(
    (task) =>
      availableMin === undefined ||
      (getKnownDurationMin(task) ?? defaultEstimateMin) <= availableMin,
  );
  return { groups: groupByContext(tasks, records.contexts), taskCount: tasks.length };
}

export function sumKnownDurationMin(tasks: readonly Task[]): number {
  return tasks.reduce((totalMin, task) => totalMin + (getKnownDurationMin(task) ?? 0), 0);
}
