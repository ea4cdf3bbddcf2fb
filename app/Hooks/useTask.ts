import { useCallback } from 'react';

import { useRuntime } from '@Contexts/RuntimeContext';
import type { Task } from '@Domain/Tasks/task';
import { getTask } from '@Store/getTask';

import { useDatabaseQuery } from './useDatabaseQuery';

/** Returns the task in any status, or `undefined` once it is deleted. */
export function useTask(taskId: string | undefined): Task | undefined {
  const runtime = useRuntime();
  const query = useCallback(
    () => (taskId === undefined ? undefined : getTask(runtime, taskId)),
    [runtime, taskId],
  );
  return useDatabaseQuery('task', query);
}
