import { CATEGORIES } from '@Constants/categories';
import type { ColorToken } from '@Constants/theme';
import type { AgendaItem, DayAgenda } from '@Domain/Agenda/dayAgenda';
import type { CalendarEvent } from '@Domain/Calendar/calendarEvent';
import { getClassColorToken } from '@Domain/Classes/classColors';
import type { ClassEntry } from '@Domain/Classes/classEntry';
import type { Task } from '@Domain/Tasks/task';

/** How an event, a class or a task appears in the calendar. */
export interface ItemLabel {
  kind: AgendaItem['kind'];
  title: string;
  color: ColorToken;
  calendarColor?: string;
  isDeclined?: boolean;
}

export function createEventLabel({ title, calendarColor, status }: CalendarEvent): ItemLabel {
  const isDeclined = status === 'declined';
  return { kind: 'event', title, color: CATEGORIES.event.color, calendarColor, isDeclined };
}

export function createClassLabel({ title, color }: ClassEntry): ItemLabel {
  return { kind: 'classEntry', title, color: getClassColorToken(color) };
}

export function createTaskLabel({ title }: Task): ItemLabel {
  return { kind: 'task', title, color: CATEGORIES.task.color };
}

export function createItemLabel(item: AgendaItem): ItemLabel {
  if (item.kind === 'event') return createEventLabel(item.event);
  return item.kind === 'task' ? createTaskLabel(item.task) : createClassLabel(item.classEntry);
}

export function listAllDayLabels({ allDayEvents, dueTasks }: DayAgenda): ItemLabel[] {
  return [...allDayEvents.map(createEventLabel), ...dueTasks.map(createTaskLabel)];
}

export function listDayLabels(agenda: DayAgenda): ItemLabel[] {
  return [...listAllDayLabels(agenda), ...agenda.timedItems.map(createItemLabel)];
}
