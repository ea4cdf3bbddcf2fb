import { isAgendaTask } from '@Domain/Agenda/dayAgenda';
import { getTaskArea } from '@Domain/Areas/getTaskArea';
import { getContextIndex, resolveContexts } from '@Domain/Contexts/contextIndex';
import type { OpenRecords } from '@Domain/Records/openRecords';
import {
  compareByPriority,
  getTaskProject,
  selectAvailableTasks,
  type TaskRecords,
} from '@Domain/Tasks/availability';
import type { Task } from '@Domain/Tasks/task';
import { getKnownDurationMin } from '@Domain/Tasks/timeSlot';
import { addDays, type LocalDate } from '@Domain/Time/localDate';

import type { PerspectiveFilter } from './perspective';

export type FilterRecords = Pick<OpenRecords, 'tasks' | 'projects' | 'areas' | 'contexts'>;

/** `later` holds next actions that are deferred, blocked or in a project that is not active. */
type TasksByAvailability = Record<'available' | 'inbox' | 'waiting' | 'later', Task[]>;

type TaskPredicate = (task: Task) => boolean;

function isListed(record: { id: string } | undefined, ids: readonly string[]): boolean {
  return record !== undefined && ids.includes(record.id);
}

/** The id of a deleted record matches no task, so a deletion never widens the filter. */
function createPredicates(
  { contextIds, projectIds, areaIds, dueWithinDays, flagged, maxEstimate }: PerspectiveFilter,
  records: FilterRecords,
  today: LocalDate,
): TaskPredicate[] {
  const predicates: TaskPredicate[] = [isAgendaTask];
  if (flagged) predicates.push((task) => task.flagged);
  if (dueWithinDays !== undefined) {
    const lastDueDate = addDays(today, dueWithinDays);
    predicates.push((task) => task.due !== undefined && task.due <= lastDueDate);
  }
  if (contextIds.length > 0) {
    const { contextsById } = getContextIndex(records.contexts);
    const canonicalIds = resolveContexts(contextIds, records.contexts).map(({ id }) => id);
    predicates.push((task) =>
      task.contextIds.some((id) => isListed(contextsById.get(id), canonicalIds)),
    );
  }
  if (projectIds.length > 0)
    predicates.push((task) => isListed(getTaskProject(task, records.projects), projectIds));
  if (areaIds.length > 0) predicates.push((task) => isListed(getTaskArea(task, records), areaIds));
  if (maxEstimate !== undefined) {
    predicates.push((task) => {
      const durationMin = getKnownDurationMin(task);
      return durationMin !== undefined && durationMin <= maxEstimate;
    });
  }
  return predicates;
}

/** Returns the Inbox items, next actions and waiting tasks that match `filter`, unsorted. */
export function selectMatchingTasks(
  filter: PerspectiveFilter,
  records: FilterRecords,
  today: LocalDate,
): Task[] {
  return createPredicates(filter, records, today).reduce(
    (tasks, predicate) => tasks.filter(predicate),
    [...records.tasks.values()],
  );
}

/** Each group is sorted by priority. */
export function groupByAvailability(
  tasks: readonly Task[],
  records: TaskRecords,
  today: LocalDate,
): TasksByAvailability {
  const availableTasks = new Set(selectAvailableTasks(records, today));
  const groups: TasksByAvailability = { available: [], inbox: [], waiting: [], later: [] };
  for (const task of [...tasks].sort(compareByPriority)) {
    if (task.status === 'inbox' || task.status === 'waiting') groups[task.status].push(task);
    else groups[availableTasks.has(task) ? 'available' : 'later'].push(task);
  }
  return groups;
}
