import { buildProject } from '@Domain/Projects/project';
import { findOpenProjectByTitle } from '@Domain/Projects/selectOpenProjects';
import type { OpenRecords } from '@Domain/Records/openRecords';
import { createLastOrder } from '@Domain/Records/order';
import type { RecordChange } from '@Domain/Records/recordTypes';
import type { CommandContext } from '@Domain/Records/syncedRecord';
import { createNextInstanceChanges, createSeriesExitPatch } from '@Domain/Recurrence/series';
import type { Task } from '@Domain/Tasks/task';
import {
  createProjectPatch,
  setTaskStatus,
  trashTask,
  updateTask,
  type OpenTasks,
} from '@Domain/Tasks/taskCommands';
import { normalizeTaskText } from '@Domain/Tasks/taskText';
import { createEstimatePatch } from '@Domain/Tasks/timeSlot';
import type { Instant } from '@Domain/Time/instant';

export type NextActionAnswers = Pick<Task, 'contextIds' | 'estimateMin' | 'projectId'>;

export interface ProjectAnswers {
  outcome: string;
  firstAction: string;
}

export function clarifyAsNextAction(
  task: Task,
  answers: NextActionAnswers,
  records: OpenTasks,
): RecordChange[] {
  return updateTask(task, {
    contextIds: answers.contextIds,
    ...createProjectPatch(task, answers.projectId, records),
    ...createEstimatePatch(task, answers.estimateMin),
    status: 'next',
  });
}

export function delegateTask(
  task: Task,
  answers: Pick<Task, 'assigneeName' | 'followUpDate'>,
  now: Instant,
): RecordChange[] {
  return setTaskStatus({ ...task, ...answers }, 'waiting', now);
}

/** Call this after the event exists. The event replaces one occurrence, so a repeat continues. */
export function clarifyAsAppointment(task: Task, now: Instant): RecordChange[] {
  if (!task.recurrence) return trashTask(task);
  return [
    ...trashTask({ ...task, ...createSeriesExitPatch(task, now) }),
    ...createNextInstanceChanges(task, now),
  ];
}

/** Returns a message for each invalid field. */
export function validateProjectAnswers(
  { outcome, firstAction }: ProjectAnswers,
  projects: OpenRecords['projects'],
): Partial<ProjectAnswers> {
  const errors: Partial<ProjectAnswers> = {};
  if (outcome.trim() === '') errors.outcome = 'Describe the outcome.';
  else if (findOpenProjectByTitle(projects, outcome))
    errors.outcome = 'You already have a project with this name.';
  if (firstAction.trim() === '') errors.firstAction = 'Enter the first thing to do.';
  return errors;
}

/** The item becomes the first action, so it keeps its notes, dates, contexts and handwriting. */
export function clarifyAsProject(
  task: Task,
  { outcome, firstAction }: ProjectAnswers,
  { projects }: Pick<OpenRecords, 'projects'>,
  commandContext: CommandContext,
): RecordChange[] {
  const project = buildProject(
    {
      ...normalizeTaskText({ title: outcome, notes: '' }),
      areaId: task.areaId,
      due: task.recurrence ? undefined : task.due,
      order: createLastOrder(projects.values()),
    },
    commandContext,
  );
  const actionText = normalizeTaskText({ title: firstAction, notes: task.notes });
  return [
    { type: 'project', record: project },
    ...updateTask(task, { ...actionText, status: 'next', projectId: project.id }),
  ];
}
