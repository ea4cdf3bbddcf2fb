import type { OpenRecords } from '@Domain/Records/openRecords';
import type { Task } from '@Domain/Tasks/task';

import { getContextIndex } from './contextIndex';

/** Maps the id of each canonical context that has open tasks to those tasks, unsorted. */
export function indexTasksByContext({
  tasks,
  contexts,
}: Pick<OpenRecords, 'tasks' | 'contexts'>): Map<string, Set<Task>> {
  const { contextsById } = getContextIndex(contexts);
  const tasksByContextId = new Map<string, Set<Task>>();
  for (const task of tasks.values()) {
    for (const contextId of task.contextIds) {
      const canonicalId = contextsById.get(contextId)?.id;
      if (canonicalId === undefined) continue;
      const contextTasks = tasksByContextId.get(canonicalId) ?? new Set();
      tasksByContextId.set(canonicalId, contextTasks.add(task));
    }
  }
  return tasksByContextId;
}
