import { getEventKey, isEventBusy, type CalendarEvent } from '@Domain/Calendar/calendarEvent';
import type { ClassEntry } from '@Domain/Classes/classEntry';
import { selectClassesOnDate } from '@Domain/Classes/classOccurrences';
import type { OpenRecords } from '@Domain/Records/openRecords';
import { compareByPriority } from '@Domain/Tasks/availability';
import type { Task } from '@Domain/Tasks/task';
import { isTaskActionable } from '@Domain/Tasks/taskCommands';
import { hasTimeSlot, type ScheduledTask } from '@Domain/Tasks/timeSlot';
import {
  createIntervalFromTimes,
  hasOverlap,
  toInterval,
  type Interval,
} from '@Domain/Time/interval';
import { listDates, type DateRange, type LocalDate } from '@Domain/Time/localDate';

/** `start` and `end` are the item's own, and can lie outside the day that lists it. */
export type AgendaItem = Interval & { key: string } & (
    | { kind: 'event'; event: CalendarEvent }
    | { kind: 'classEntry'; classEntry: ClassEntry }
    | { kind: 'task'; task: ScheduledTask }
  );

export type ClassAgendaItem = Extract<AgendaItem, { kind: 'classEntry' }>;

export interface DayAgenda {
  date: LocalDate;
  dayInterval: Interval;
  allDayEvents: CalendarEvent[];
  /** Sorted by start; of two items that start together, the longer is first. */
  timedItems: AgendaItem[];
  /** Tasks due on `date` that are not among `timedItems`. */
  dueTasks: Task[];
}

interface AgendaSources extends Pick<OpenRecords, 'tasks' | 'classEntries'> {
  events: readonly CalendarEvent[];
}

/** Whether the task's slot, flag and defer date apply. Of a Someday item, only `due` does. */
export function isAgendaTask(task: Task): boolean {
  return task.status === 'inbox' || task.status === 'next' || task.status === 'waiting';
}

export function isScheduled(task: Task): task is ScheduledTask {
  return hasTimeSlot(task) && isAgendaTask(task);
}

function createEventItem(event: CalendarEvent): AgendaItem {
  return { kind: 'event', key: getEventKey(event), start: event.start, end: event.end, event };
}

function createTaskItem(task: ScheduledTask): AgendaItem {
  return { kind: 'task', key: `task:${task.id}`, start: task.start, end: task.end, task };
}

function createClassItem(classEntry: ClassEntry, date: LocalDate): AgendaItem {
  const { start, end } = createIntervalFromTimes(date, classEntry.start, classEntry.end);
  return { kind: 'classEntry', key: `classEntry:${classEntry.id}:${date}`, start, end, classEntry };
}

export function getItemTitle(item: AgendaItem): string {
  switch (item.kind) {
    case 'event':
      return item.event.title;
    case 'classEntry':
      return item.classEntry.title;
    case 'task':
      return item.task.title;
  }
}

export function buildDayAgenda(date: LocalDate, sources: AgendaSources): DayAgenda {
  const dayInterval = toInterval({ startDate: date, endDate: date });
  const events = sources.events.filter(
    (event) => event.status !== 'canceled' && hasOverlap(event, dayInterval),
  );
  const timedItems = events.filter((event) => !event.allDay).map(createEventItem);
  for (const classEntry of selectClassesOnDate(sources.classEntries.values(), date))
    timedItems.push(createClassItem(classEntry, date));
  const dueTasks: Task[] = [];
  for (const task of sources.tasks.values()) {
    if (isScheduled(task) && hasOverlap(task, dayInterval)) timedItems.push(createTaskItem(task));
    else if (task.due === date && isTaskActionable(task)) dueTasks.push(task);
  }
  return {
    date,
    dayInterval,
    allDayEvents: events.filter((event) => event.allDay),
    timedItems: timedItems.sort(
      (first, second) => first.start - second.start || second.end - first.end,
    ),
    dueTasks: dueTasks.sort(compareByPriority),
  };
}

export function buildDayAgendas(range: DateRange, sources: AgendaSources): DayAgenda[] {
  // Narrowing to `range` first scans all open tasks once instead of once per day.
  const rangeInterval = toInterval(range);
  const tasks = new Map<string, Task>();
  for (const task of sources.tasks.values()) {
    const isDueInRange =
      task.due !== undefined && task.due >= range.startDate && task.due <= range.endDate;
    if (isDueInRange || (hasTimeSlot(task) && hasOverlap(task, rangeInterval)))
      tasks.set(task.id, task);
  }
  return listDates(range).map((date) => buildDayAgenda(date, { ...sources, tasks }));
}

export function selectBusyItems(agenda: DayAgenda): AgendaItem[] {
  return agenda.timedItems.filter((item) => item.kind !== 'event' || isEventBusy(item.event));
}

/** Returns each kind of item that the day has, for the marks under a date. */
export function listItemKinds(agenda: DayAgenda): AgendaItem['kind'][] {
  const kinds = new Set(agenda.timedItems.map((item) => item.kind));
  if (agenda.allDayEvents.length > 0) kinds.add('event');
  if (agenda.dueTasks.length > 0) kinds.add('task');
  return [...kinds].sort();
}

export function getAgenda(agendas: readonly DayAgenda[], date: LocalDate): DayAgenda {
  const agenda = agendas.find((candidate) => candidate.date === date);
  if (!agenda) throw new RangeError(`agendas does not include date ${date}`);
  return agenda;
}
