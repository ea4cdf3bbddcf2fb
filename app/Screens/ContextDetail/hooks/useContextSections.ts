import { useMemo } from 'react';

import { createCountedSection, createStatusSections } from '@Components/Tasks/createStatusSections';
import type { TaskSection } from '@Components/Tasks/TaskList';
import type { TaskRowOptions } from '@Components/Tasks/TaskRow';
import { indexTasksByContext } from '@Domain/Contexts/contextTasks';
import { compareByPriority, selectAvailableTasks } from '@Domain/Tasks/availability';
import { useRecords } from '@Hooks/useRecords';
import { useToday } from '@Hooks/useTime';

const ROW_OPTIONS: TaskRowOptions = { hiddenFields: ['contexts'] };

/** Returns each open task of the canonical context `contextId` in exactly one section. */
export function useContextSections(contextId: string): TaskSection[] {
  const today = useToday();
  const { tasks, projects, contexts } = useRecords((records) => records);
  return useMemo(() => {
    const contextTasks = [...(indexTasksByContext({ tasks, contexts }).get(contextId) ?? [])].sort(
      compareByPriority,
    );
    const availableTasks = new Set(selectAvailableTasks({ tasks, projects }, today));
    const readyTasks = contextTasks.filter((task) => availableTasks.has(task));
    const laterTasks = contextTasks.filter(
      (task) => task.status === 'next' && !availableTasks.has(task),
    );
    return [
      createCountedSection('Ready to do', readyTasks, ROW_OPTIONS),
      createCountedSection('Later', laterTasks, ROW_OPTIONS),
      ...createStatusSections(
        contextTasks,
        ['waiting', 'inbox', 'someday', 'reference'],
        ROW_OPTIONS,
      ),
    ];
  }, [tasks, projects, contexts, contextId, today]);
}
