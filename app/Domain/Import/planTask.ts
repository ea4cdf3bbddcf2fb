import type { RecordChange } from '@Domain/Records/recordTypes';
import { isDeleted } from '@Domain/Records/syncedRecord';
import { buildTask, isTaskOpen, type Task, type TaskPatch } from '@Domain/Tasks/task';
import { addMinutes, toLocalDate, type Instant } from '@Domain/Time/instant';

import type { ImportedTask } from './importedTask';
import type { TaskMatch } from './matchLists';
import { mergeImportedTask, type SourceSnapshot } from './mergeImportedTask';
import type { AreaIdsByTitle } from './planAreas';
import type { ListDestination } from './planProjects';

/**
 * - `unchanged`: an earlier import created the task, and no field changes.
 * - `closed`: the user has completed or deleted the task since.
 * - `completed`: the task is completed at the source, and completed tasks are excluded.
 */
export type TaskOutcome = 'created' | 'updated' | 'unchanged' | 'closed' | 'completed';

export interface TaskPlan {
  outcome: TaskOutcome;
  /** For an `unchanged` task, this refreshes only the data that later imports match by. */
  change?: RecordChange<'task'>;
}

export interface TaskPlanContext {
  now: Instant;
  defaultEstimateMin: number;
  includesCompleted: boolean;
  contextIdsByName: ReadonlyMap<string, string | undefined>;
  areaIdsByTitle: AreaIdsByTitle;
  createNextOrder: () => string;
}

function buildSourceFields(
  importedTask: ImportedTask,
  projectId: string | undefined,
  { defaultEstimateMin, contextIdsByName }: TaskPlanContext,
): TaskPatch & Pick<Task, 'title'> {
  const { title, notes, due, deferUntil, start, end, estimateMin, recurrence, checklist } =
    importedTask;
  return {
    title,
    notes,
    projectId,
    due,
    deferUntil,
    ...(start !== undefined && {
      start,
      end: end ?? addMinutes(start, estimateMin ?? defaultEstimateMin),
      reminderOffsetMin: 0,
    }),
    estimateMin,
    recurrence,
    flagged: importedTask.flagged,
    assigneeName: importedTask.assigneeName,
    followUpDate: importedTask.followUpDate,
    contextIds: importedTask.contextNames.flatMap((name) => contextIdsByName.get(name) ?? []),
    checklist:
      checklist.length > 0
        ? checklist.map((item, index) => ({ id: `item-${index}`, ...item }))
        : undefined,
  };
}

/** Unlike `completeTask`, this starts no next instance: the source has ended the series. */
function markCompleted(task: Task, { completedAt }: ImportedTask, now: Instant): Task {
  if (!isTaskOpen(task)) return task;
  return { ...task, status: 'done', previousStatus: task.status, completedAt: completedAt ?? now };
}

function planUpdate(
  storedTask: Task,
  importedTask: ImportedTask,
  snapshot: SourceSnapshot,
  now: Instant,
): TaskPlan {
  if (isDeleted(storedTask) || !isTaskOpen(storedTask)) return { outcome: 'closed' };
  // Without a snapshot from this source, its changes cannot be told from the user's edits.
  if (storedTask.sourceSnapshot?.source !== snapshot.source) return { outcome: 'unchanged' };

  const { patch, sourceSnapshot } = mergeImportedTask(storedTask, snapshot);
  const record = {
    ...storedTask,
    ...patch,
    sourceSnapshot,
    sourceReminderId: importedTask.reminderId,
  };
  if (importedTask.isCompleted && !storedTask.sourceSnapshot.isCompleted) {
    return {
      outcome: 'updated',
      change: { type: 'task', record: markCompleted(record, importedTask, now) },
    };
  }
  if (Object.keys(patch).length > 0)
    return { outcome: 'updated', change: { type: 'task', record } };
  const hasSameKeys =
    storedTask.sourceReminderId === importedTask.reminderId &&
    storedTask.sourceSnapshot.matchKey === snapshot.matchKey;
  return { outcome: 'unchanged', change: hasSameKeys ? undefined : { type: 'task', record } };
}

export function planTask(
  { importedTask, matchKey, storedTask }: TaskMatch,
  { list, project }: ListDestination,
  context: TaskPlanContext,
): TaskPlan {
  const { contextNames, dateText, isCompleted, reminderId } = importedTask;
  const { now } = context;
  if (!storedTask && isCompleted && !context.includesCompleted) return { outcome: 'completed' };

  const fields = buildSourceFields(importedTask, project?.id, context);
  const sourceSnapshot = {
    ...fields,
    source: list.source,
    matchKey,
    listTitle: list.title,
    contextNames,
    dateText,
    isCompleted,
  };
  if (storedTask) return planUpdate(storedTask, importedTask, sourceSnapshot, now);

  const status = importedTask.status ?? (project ? 'next' : 'inbox');
  const areaId = context.areaIdsByTitle.get(importedTask.areaTitle);
  const task = buildTask(
    {
      ...fields,
      status,
      areaId: areaId === project?.areaId ? undefined : areaId,
      waitingSince: status === 'waiting' ? toLocalDate(now) : undefined,
      order: context.createNextOrder(),
      sourceReminderId: reminderId,
      sourceSnapshot,
    },
    { now, createId: () => matchKey },
  );
  const record = isCompleted ? markCompleted(task, importedTask, now) : task;
  return { outcome: 'created', change: { type: 'task', record, hasDerivedId: true } };
}
