import { buildProject } from '@Domain/Projects/project';
import { findOpenProjectByTitle } from '@Domain/Projects/selectOpenProjects';
import type { OpenRecords } from '@Domain/Records/openRecords';
import { createLastOrder } from '@Domain/Records/order';
import type { RecordChange } from '@Domain/Records/recordTypes';
import type { CommandContext } from '@Domain/Records/syncedRecord';
import type { Task } from '@Domain/Tasks/task';
import { updateTask } from '@Domain/Tasks/taskCommands';
import { normalizeTaskText } from '@Domain/Tasks/taskText';
import { createEstimatePatch } from '@Domain/Tasks/timeSlot';
import { toLocalDate, type Instant } from '@Domain/Time/instant';

export type NextActionAnswers = Pick<Task, 'contextIds' | 'estimateMin' | 'projectId'>;

export interface ProjectAnswers {
  outcome: string;
  firstAction: string;
}

export function clarifyAsNextAction(task: Task, answers: NextActionAnswers): RecordChange[] {
  return updateTask(task, {
    ...answers,
    ...createEstimatePatch(task, answers.estimateMin),
    status: 'next',
  });
}

export function delegateTask(
  task: Task,
  answers: Pick<Task, 'assigneeName' | 'followUpDate'>,
  now: Instant,
): RecordChange[] {
  return updateTask(task, { ...answers, status: 'waiting', waitingSince: toLocalDate(now) });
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
      due: task.due,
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
