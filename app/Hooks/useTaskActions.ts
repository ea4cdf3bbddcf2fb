import { useMemo } from 'react';

import { useRuntime } from '@Contexts/RuntimeContext';
import type { OpenRecords } from '@Domain/Records/openRecords';
import type { RecordChange } from '@Domain/Records/recordTypes';
import type { Task, TaskPatch } from '@Domain/Tasks/task';
import {
  completeTask,
  reopenTask,
  restoreTask,
  trashTask,
  updateTask,
} from '@Domain/Tasks/taskCommands';
import { quoteTitle } from '@Domain/Text/quoteTitle';
import type { Instant } from '@Domain/Time/instant';
import type { Commit } from '@Store/commit';
import { getTask } from '@Store/getTask';

import { useCommand } from './useCommand';

export type TaskCommand = (task: Task, now: Instant, records: OpenRecords) => RecordChange[];

/** Each action applies to the task's current version, and returns `undefined` if saving failed. */
interface TaskActions {
  executeTaskCommand: (
    taskId: string,
    command: TaskCommand,
    undoMessage?: string,
  ) => Commit | undefined;
  updateTask: (taskId: string, patch: TaskPatch, undoMessage?: string) => Commit | undefined;
  completeTask: (task: Task) => Commit | undefined;
  reopenTask: (task: Task) => Commit | undefined;
  trashTask: (task: Task) => Commit | undefined;
  restoreTask: (task: Task) => Commit | undefined;
}

export function useTaskActions(): TaskActions {
  const runtime = useRuntime();
  const executeCommand = useCommand();
  return useMemo(() => {
    const executeTaskCommand: TaskActions['executeTaskCommand'] = (taskId, command, undoMessage) =>
      executeCommand((records, { now }) => {
        const task = getTask(runtime, taskId);
        return task ? command(task, now, records) : [];
      }, undoMessage);
    return {
      executeTaskCommand,
      updateTask: (taskId, patch, undoMessage) =>
        executeTaskCommand(taskId, (task) => updateTask(task, patch), undoMessage),
      completeTask: ({ id, title }) =>
        executeTaskCommand(id, completeTask, `Completed ${quoteTitle(title)}`),
      reopenTask: ({ id, title }) =>
        executeTaskCommand(id, reopenTask, `Reopened ${quoteTitle(title)}`),
      trashTask: ({ id, title }) =>
        executeTaskCommand(id, trashTask, `Moved ${quoteTitle(title)} to Trash`),
      restoreTask: ({ id, title }) =>
        executeTaskCommand(id, restoreTask, `Restored ${quoteTitle(title)}`),
    };
  }, [runtime, executeCommand]);
}
