import { UserFacingError } from '@Domain/Errors/userFacingError';
import type { OpenRecords } from '@Domain/Records/openRecords';
import { createLastOrder } from '@Domain/Records/order';
import type { RecordChange } from '@Domain/Records/recordTypes';
import { markDeleted, type CommandContext } from '@Domain/Records/syncedRecord';
import { addTask } from '@Domain/Tasks/addTask';
import type { TaskRecords } from '@Domain/Tasks/availability';
import type { Task } from '@Domain/Tasks/task';
import {
  completeTask,
  isTaskActionable,
  setTaskStatus,
  trashTask,
} from '@Domain/Tasks/taskCommands';
import { validateName } from '@Domain/Text/validateName';
import type { Instant } from '@Domain/Time/instant';

import { buildProject, isProjectOpen, type Project, type ProjectPatch } from './project';
import { selectProjectTasks } from './projectTasks';
import { findOpenProjectByTitle, selectOpenProjects } from './selectOpenProjects';

export interface ProjectDraft extends Pick<Project, 'title' | 'areaId' | 'due' | 'isSequential'> {
  /** May be blank. */
  firstAction: string;
}

export interface ProjectClosure {
  status: 'completed' | 'dropped';
  remainingTaskStatus: 'done' | 'inbox' | 'trashed';
}

/** Pass `projectId` when renaming. The title of a completed or dropped project can be reused. */
export function validateProjectTitle(
  title: string,
  projects: OpenRecords['projects'],
  projectId?: string,
): string | undefined {
  const otherTitles = selectOpenProjects(projects)
    .filter((project) => project.id !== projectId)
    .map((project) => project.title);
  return validateName(title, otherTitles);
}

export function addProject(
  { title, firstAction, ...fields }: ProjectDraft,
  records: TaskRecords,
  commandContext: CommandContext,
): RecordChange[] {
  const order = createLastOrder(records.projects.values());
  const project = buildProject({ ...fields, title: title.trim(), order }, commandContext);
  const action = { title: firstAction, status: 'next', projectId: project.id } as const;
  return [
    { type: 'project', record: project },
    ...(firstAction.trim() === '' ? [] : addTask(action, records, commandContext)),
  ];
}

export function updateProject(project: Project, patch: ProjectPatch): RecordChange[] {
  return [{ type: 'project', record: { ...project, ...patch } }];
}

/** @throws UserFacingError if `project` is closed and an open project has the same title. */
export function setOpenProjectStatus(
  project: Project,
  status: 'active' | 'onHold',
  projects: OpenRecords['projects'],
): RecordChange[] {
  if (!isProjectOpen(project) && findOpenProjectByTitle(projects, project.title))
    throw new UserFacingError('Another project has this name now. Rename one of them first.');
  return updateProject(project, { status, closedAt: undefined });
}

function moveTaskToInbox(task: Task, now: Instant): RecordChange[] {
  return setTaskStatus({ ...task, projectId: undefined }, 'inbox', now);
}

/** Ends the series of a repeating task, whose next instance would be in a closed project. */
function completeTaskSeries(task: Task, now: Instant): RecordChange[] {
  return completeTask({ ...task, recurrence: undefined }, now);
}

const REMAINING_TASK_COMMANDS = {
  done: completeTaskSeries,
  inbox: moveTaskToInbox,
  trashed: trashTask,
};

export function closeProject(
  project: Project,
  { status, remainingTaskStatus }: ProjectClosure,
  tasks: OpenRecords['tasks'],
  now: Instant,
): RecordChange[] {
  const taskChanges = selectProjectTasks(tasks, project.id)
    .filter(isTaskActionable)
    .flatMap((task) => REMAINING_TASK_COMMANDS[remainingTaskStatus](task, now));
  return [...updateProject(project, { status, closedAt: now }), ...taskChanges];
}

/** Moves the open tasks to the Inbox. Completed and trashed tasks are unchanged. */
export function deleteProject(
  project: Project,
  tasks: OpenRecords['tasks'],
  now: Instant,
): RecordChange[] {
  return [
    { type: 'project', record: markDeleted(project, now) },
    ...selectProjectTasks(tasks, project.id).flatMap((task) => moveTaskToInbox(task, now)),
  ];
}
