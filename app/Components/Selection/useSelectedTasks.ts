import { useEffect, useMemo, useRef } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '@Contexts/RuntimeContext';
import type { Task } from '@Domain/Tasks/task';
import { getTask } from '@Store/getTask';

import type { SelectionStore } from './selectionStore';

/** Deselects a task when it leaves `listedTasks`, so that no action changes a hidden task. */
export function useSelectedTasks(
  selectionStore: SelectionStore,
  listedTasks: readonly Task[],
): Task[] {
  const runtime = useRuntime();
  const { selectedIds, setSelection } = useStore(selectionStore);
  const tasksById = useMemo(
    () => new Map(listedTasks.map((task) => [task.id, task])),
    [listedTasks],
  );
  const previousTasksById = useRef(tasksById);

  useEffect(() => {
    const keptIds = [...selectedIds].filter(
      (id) => tasksById.has(id) || !previousTasksById.current.has(id),
    );
    if (keptIds.length < selectedIds.size) setSelection(keptIds);
    previousTasksById.current = tasksById;
  }, [selectedIds, setSelection, tasksById]);

  // A row in the list's header is selectable even if it is not one of `listedTasks`.
  return [...selectedIds].flatMap((id) => tasksById.get(id) ?? getTask(runtime, id) ?? []);
}
