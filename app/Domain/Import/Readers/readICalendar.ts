import ICAL from 'ical.js';

import type { ImportContent, ImportedList } from '../importedList';
import { buildImportedTask, convertCalendarPriority } from '../importedTask';
import { createMalformedFileError, ImportFileError } from '../importFileError';
import { nestSubtasks, type TaskNode } from '../nestSubtasks';
import { convertRepeatRule } from '../repeatRule';
import { getDeferDate, resolveDueFields, resolveInstant, resolveLocalDate } from '../sourceDate';
import { getFileTitle } from '../textFile';
import type { ImportFile } from './fileReader';
import { readCalendarDate, readCalendarZones, type CalendarZones } from './readCalendarDate';

const CALENDAR_START = /^BEGIN:VCALENDAR *$/im;

function getText(component: ICAL.Component, propertyName: string): string {
  return String(component.getFirstPropertyValue(propertyName) ?? '').trim();
}

function hasStatus(todo: ICAL.Component, status: string): boolean {
  return getText(todo, 'status').toUpperCase() === status;
}

function readParentId(todo: ICAL.Component): string | undefined {
  return todo
    .getAllProperties('related-to')
    .find((property) => /^parent$/i.test(String(property.getParameter('reltype') ?? 'parent')))
    ?.getFirstValue()
    ?.toString();
}

function readNode(todo: ICAL.Component, zones: CalendarZones): TaskNode {
  const title = getText(todo, 'summary');
  const dueFields = resolveDueFields(readCalendarDate(todo, 'due', zones));
  const startDate = readCalendarDate(todo, 'dtstart', zones);
  const deferUntil = getDeferDate(startDate && resolveLocalDate(startDate), dueFields.due);
  const completionDate = readCalendarDate(todo, 'completed', zones);
  const occurrence = readCalendarDate(todo, 'recurrence-id', zones);
  const uid = getText(todo, 'uid') || title;
  const task = buildImportedTask({
    sourceKey: occurrence ? [uid, occurrence.date, occurrence.time].join('\n') : uid,
    title,
    notes: getText(todo, 'description'),
    deferUntil,
    priority: convertCalendarPriority(Number(getText(todo, 'priority'))),
    contextNames: todo
      .getAllProperties('categories')
      .flatMap((property) => property.getValues().map(String)),
    isCompleted: todo.hasProperty('status')
      ? hasStatus(todo, 'COMPLETED')
      : completionDate !== undefined,
    completedAt: completionDate && resolveInstant(completionDate),
    details: { Location: getText(todo, 'location'), Link: getText(todo, 'url') },
    ...dueFields,
    ...convertRepeatRule(getText(todo, 'rrule'), {
      ...dueFields,
      due: dueFields.due ?? deferUntil,
    }),
  });
  return { id: task.sourceKey, parentId: readParentId(todo), task };
}

/** Removes blank lines and trailing spaces. A space before a folded line is content, and stays. */
function trimLines(text: string): string {
  return text
    .split('\n')
    .filter((line) => line.trim() !== '')
    .map((line, index, lines) => (/^[ \t]/.test(lines[index + 1] ?? '') ? line : line.trimEnd()))
    .join('\n');
}

function parseCalendars(text: string): ICAL.Component[] {
  // `ICAL.parse` returns one jCal component, or an array if the text has several.
  const jCal = ICAL.parse(trimLines(text)) as unknown[];
  const components = (typeof jCal[0] === 'string' ? [jCal] : jCal) as unknown[][];
  return components.map((component) => new ICAL.Component(component));
}

function readCalendars(calendars: readonly ICAL.Component[], fileTitle: string): ImportContent {
  const nodesByTitle = new Map<string, TaskNode[]>();
  const omissions: ImportContent['omissions'] = [];
  for (const calendar of calendars) {
    const title = getText(calendar, 'x-wr-calname') || fileTitle;
    const zones = readCalendarZones(calendar);
    const nodes = nodesByTitle.get(title) ?? [];
    nodesByTitle.set(title, nodes);
    for (const component of calendar.getAllSubcomponents()) {
      if (component.name === 'vtimezone') continue;
      if (component.name !== 'vtodo') omissions.push('notTask');
      else if (hasStatus(component, 'CANCELLED')) omissions.push('deleted');
      else nodes.push(readNode(component, zones));
    }
  }
  const lists = [...nodesByTitle].map(([title, nodes]): ImportedList => ({
    source: 'iCalendar',
    title,
    tasks: nestSubtasks(nodes),
  }));
  return { lists, omissions };
}

export function readICalendar({ fileName, text }: ImportFile): ImportContent | undefined {
  const startIndex = text.search(CALENDAR_START);
  if (startIndex < 0) return undefined;
  try {
    return readCalendars(parseCalendars(text.slice(startIndex)), getFileTitle(fileName));
  } catch (error) {
    // ical.js decodes a value when it is first read, so reading can fail as well as parsing.
    throw error instanceof ImportFileError ? error : createMalformedFileError('iCalendar');
  }
}
