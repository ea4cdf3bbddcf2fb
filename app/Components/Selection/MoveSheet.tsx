import type { ReactNode } from 'react';

import { OptionSheet } from '@Components/Pickers/OptionSheet';
import { ProjectSheet } from '@Components/Pickers/ProjectSheet';
import { CATEGORIES } from '@Constants/categories';
import { STATUS_LIST_TITLES } from '@Constants/taskLists';
import { useRuntime } from '@Contexts/RuntimeContext';
import { useSheet } from '@Contexts/SheetContext';
import { OPEN_TASK_STATUSES, type OpenTaskStatus } from '@Domain/Tasks/task';
import { moveTasksToProject, setTaskStatus, updateTask } from '@Domain/Tasks/taskCommands';
import { quoteTitle } from '@Domain/Text/quoteTitle';

import { formatTasks, toBulkCommand, useBulkCommand, type BulkSheetProps } from './useBulkCommand';

const DESTINATION_OPTIONS = [
  { ...CATEGORIES.project, value: 'project' as const, label: 'A project…' },
  ...OPEN_TASK_STATUSES.map((status) => ({
    ...CATEGORIES[status],
    value: status,
    label: STATUS_LIST_TITLES[status],
  })),
];

/** Matches no option of `ProjectSheet`, because the tasks can be in different projects. */
const NO_SELECTED_PROJECT_ID = '';

export function MoveSheet({ tasks, onSaved }: BulkSheetProps): ReactNode {
  const { showSheet } = useSheet();
  const { recordStore } = useRuntime();
  const executeBulkCommand = useBulkCommand(onSaved);
  const tasksLabel = formatTasks(tasks);

  function moveToList(status: OpenTaskStatus): void {
    executeBulkCommand(
      tasks,
      toBulkCommand((task, now) => setTaskStatus(task, status, now)),
      `Moved ${tasksLabel} to ${STATUS_LIST_TITLES[status]}`,
    );
  }

  function moveToProject(projectId: string): void {
    // The picker can create the project after this sheet has closed.
    const { projects } = recordStore.getState();
    executeBulkCommand(
      tasks,
      (currentTasks, _now, records) => moveTasksToProject(currentTasks, projectId, records),
      `Moved ${tasksLabel} to ${quoteTitle(projects.get(projectId)?.title ?? 'Project')}`,
    );
  }

  function clearProject(): void {
    executeBulkCommand(
      tasks,
      toBulkCommand((task) => updateTask(task, { projectId: undefined })),
      `Removed the project from ${tasksLabel}`,
    );
  }

  function showProjects(): void {
    showSheet(
      <ProjectSheet
        selectedProjectId={NO_SELECTED_PROJECT_ID}
        onSelect={(projectId) => (projectId ? moveToProject(projectId) : clearProject())}
      />,
    );
  }

  return (
    <OptionSheet
      title="Move to"
      subtitle={tasksLabel}
      options={DESTINATION_OPTIONS}
      onSelect={(value) => (value === 'project' ? showProjects() : moveToList(value))}
    />
  );
}
