import { useDialog } from '@Contexts/DialogContext';
import { useRuntime } from '@Contexts/RuntimeContext';
import { PROJECT_STATUS_CATEGORIES } from '@Domain/Projects/describeProject';
import type { Project, ProjectPatch, ProjectStatus } from '@Domain/Projects/project';
import {
  closeProject,
  deleteProject,
  setOpenProjectStatus,
  updateProject,
  type ProjectClosure,
} from '@Domain/Projects/projectCommands';
import { selectProjectTasks } from '@Domain/Projects/projectTasks';
import type { OpenRecords } from '@Domain/Records/openRecords';
import type { RecordChange } from '@Domain/Records/recordTypes';
import type { Task } from '@Domain/Tasks/task';
import { isTaskActionable } from '@Domain/Tasks/taskCommands';
import { quoteTitle } from '@Domain/Text/quoteTitle';
import type { Instant } from '@Domain/Time/instant';
import { useCommand } from '@Hooks/useCommand';
import { useProjectLimitGate } from '@Hooks/useProjectLimitGate';

import { createClosureDialog, createDeletionDialog } from './projectDialogs';

type ProjectCommand = (project: Project, records: OpenRecords, now: Instant) => RecordChange[];

/** Each action applies to the project's current version. */
interface ProjectActions {
  /** Returns false if saving failed. */
  updateFields: (patch: Omit<ProjectPatch, 'status'>) => boolean;
  /** Applies the free tier's limit when activating, and asks about open tasks when closing. */
  changeStatus: (status: ProjectStatus) => void;
  confirmDeletion: () => void;
}

export function useProjectActions(project: Project): ProjectActions {
  const { recordStore } = useRuntime();
  const executeCommand = useCommand();
  const showDialog = useDialog();
  const requireProjectSlot = useProjectLimitGate();
  const quotedTitle = quoteTitle(project.title);

  function executeProjectCommand(command: ProjectCommand, undoMessage?: string): boolean {
    const commit = executeCommand((records, { now }) => {
      const currentProject = records.projects.get(project.id);
      return currentProject ? command(currentProject, records, now) : [];
    }, undoMessage);
    return commit !== undefined;
  }

  function readOpenTasks(): Task[] {
    return selectProjectTasks(recordStore.getState().tasks, project.id);
  }

  function setOpenStatus(status: 'active' | 'onHold', undoMessage: string): void {
    executeProjectCommand(
      (current, { projects }) => setOpenProjectStatus(current, status, projects),
      undoMessage,
    );
  }

  async function confirmClosure(status: ProjectClosure['status']): Promise<void> {
    const remainingCount = readOpenTasks().filter(isTaskActionable).length;
    const remainingTaskStatus =
      remainingCount === 0
        ? 'inbox'
        : await showDialog(createClosureDialog(project, status, remainingCount));
    if (!remainingTaskStatus) return;
    executeProjectCommand(
      (current, { tasks }, now) =>
        closeProject(current, { status, remainingTaskStatus }, tasks, now),
      `${PROJECT_STATUS_CATEGORIES[status].label} ${quotedTitle}`,
    );
  }

  return {
    updateFields: (patch) => executeProjectCommand((current) => updateProject(current, patch)),
    changeStatus(status) {
      if (status === project.status) return;
      if (status === 'active')
        requireProjectSlot(() => setOpenStatus(status, `Resumed ${quotedTitle}`));
      else if (status === 'onHold') setOpenStatus(status, `Put ${quotedTitle} on hold`);
      else void confirmClosure(status);
    },
    async confirmDeletion() {
      if (!(await showDialog(createDeletionDialog(project, readOpenTasks().length)))) return;
      executeProjectCommand(
        (current, { tasks }, now) => deleteProject(current, tasks, now),
        `Deleted ${quotedTitle}`,
      );
    },
  };
}
