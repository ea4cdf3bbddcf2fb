import type { Task } from '@Domain/Tasks/task';

import { deriveRecordId } from './deriveRecordId';
import type { ImportedList } from './importedList';
import type { ImportedTask } from './importedTask';

export interface TaskMatch {
  importedTask: ImportedTask;
  /** Derived from the task's current `sourceKey`. A new task gets it as its id. */
  matchKey: string;
  /** The record from an earlier import. It can be completed, trashed or a tombstone. */
  storedTask?: Task;
}

export interface MatchedList extends Omit<ImportedList, 'tasks'> {
  matches: TaskMatch[];
}

function indexTasks(tasks: readonly Task[], getKey: (task: Task) => unknown): Map<unknown, Task> {
  return new Map(tasks.filter(getKey).map((task) => [getKey(task), task]));
}

/**
 * Pairs each imported task with at most one stored task: by reminder id, then by derived key.
 * `storedTasks` must include tombstones, or deleted tasks would be imported again.
 */
export function matchLists(
  lists: readonly ImportedList[],
  storedTasks: readonly Task[],
): MatchedList[] {
  const tasksByReminderId = indexTasks(storedTasks, (task) => task.sourceReminderId);
  const tasksById = indexTasks(storedTasks, (task) => task.id);
  // A task's id is its key at the first import, and its snapshot has the key at the latest one.
  const tasksByKey = new Map([
    ...tasksById,
    ...indexTasks(storedTasks, (task) => task.sourceSnapshot?.matchKey),
  ]);
  const matchedTasks = new Set(
    lists.flatMap((list) =>
      list.tasks.flatMap((task) => tasksByReminderId.get(task.reminderId) ?? []),
    ),
  );
  const usedRecordIds = new Set<string>();
  const duplicateCounts = new Map<string, number>();

  function deriveNextKey(sourceKey: string): string {
    const duplicateIndex = duplicateCounts.get(sourceKey) ?? 0;
    duplicateCounts.set(sourceKey, duplicateIndex + 1);
    return deriveRecordId(sourceKey, duplicateIndex);
  }

  function matchTask(importedTask: ImportedTask, list: ImportedList): TaskMatch {
    const { recordId, reminderId } = importedTask;
    // A row that was copied in a spreadsheet repeats its id, and is a separate task.
    if (recordId && !usedRecordIds.has(recordId)) {
      usedRecordIds.add(recordId);
      return { importedTask, matchKey: recordId, storedTask: tasksById.get(recordId) };
    }

    const sourceKey = `${list.source}\n${importedTask.sourceKey}`;
    let matchKey = deriveNextKey(sourceKey);
    const reminderTask = tasksByReminderId.get(reminderId);
    if (reminderTask) return { importedTask, matchKey, storedTask: reminderTask };

    let storedTask = tasksByKey.get(matchKey);
    while (storedTask && matchedTasks.has(storedTask)) {
      matchKey = deriveNextKey(sourceKey);
      storedTask = tasksByKey.get(matchKey);
    }
    if (storedTask) matchedTasks.add(storedTask);
    return { importedTask, matchKey, storedTask };
  }

  return lists.map((list) => ({
    ...list,
    matches: list.tasks.map((task) => matchTask(task, list)),
  }));
}
