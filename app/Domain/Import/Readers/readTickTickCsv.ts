import { addMinutes, HOUR_MS, MINUTE_MS, toLocalDate, type Instant } from '@Domain/Time/instant';
import { toUtcDate } from '@Domain/Time/localDate';
import { getZoneOffsetMin } from '@Domain/Time/timeZone';

import { INBOX_LIST_TITLE, type ImportContent, type ImportedList } from '../importedList';
import {
  buildImportedTask,
  formatDetails,
  type ImportedTask,
  type ImportedTaskFields,
  type Priority,
} from '../importedTask';
import { nestSubtasks, type TaskNode } from '../nestSubtasks';
import { parseCsvRows, type RowOf } from '../parseCsvRows';
import { convertRepeatRule } from '../repeatRule';
import { getDeferDate, resolveDueFields, resolveInstant, type DueFields } from '../sourceDate';
import type { ImportFile } from './fileReader';

const FORMAT = {
  requiredColumns: ['List Name', 'Title', 'Status'],
  optionalColumns: [
    'Folder Name',
    'Kind',
    'Tags',
    'Content',
    'Repeat',
    'Priority',
    'Timezone',
    'Is All Day',
    'Is Floating',
    'Column Name',
    'taskId',
    'parentId',
  ],
  dateColumns: ['Start Date', 'Due Date', 'Created Time', 'Completed Time'],
} as const;

type Row = RowOf<typeof FORMAT>;
type DateColumn = (typeof FORMAT.dateColumns)[number];

const PRIORITIES: Record<number, Priority> = { 5: 'high', 3: 'medium', 1: 'low' };
const CHECKLIST_LINE = /^([▫▪])(.*)\n?/gm;

/** TickTick writes every time in UTC, also where a spreadsheet has removed the offset. */
function readInstant(row: Row, column: DateColumn): Instant | undefined {
  const sourceDate = row.getDate(column);
  return (
    sourceDate && resolveInstant({ ...sourceDate, utcOffsetMin: sourceDate.utcOffsetMin ?? 0 })
  );
}

function readDateCell(row: Row, column: DateColumn): DueFields {
  const sourceDate = row.getDate(column);
  const instant = readInstant(row, column);
  if (instant === undefined || !sourceDate?.time) return { due: sourceDate?.date };

  const isAllDay = row.getBoolean('Is All Day');
  if (!isAllDay && !row.getBoolean('Is Floating'))
    return { due: toLocalDate(instant), start: instant };

  const offsetMin = getZoneOffsetMin(row.getText('Timezone'), instant);
  if (offsetMin === undefined && isAllDay) {
    // Midnight in an unknown zone: the nearest UTC midnight has the same date.
    return { due: toUtcDate(instant + 12 * HOUR_MS) };
  }
  const wallClock = new Date(addMinutes(instant, offsetMin ?? 0)).toISOString();
  const date = wallClock.slice(0, 10);
  return isAllDay ? { due: date } : resolveDueFields({ date, time: wallClock.slice(11, 16) });
}

function readSchedule(row: Row): ImportedTaskFields {
  const rangeStart = readDateCell(row, 'Start Date');
  const rangeEnd = readDateCell(row, 'Due Date');
  if (!rangeEnd.due) return rangeStart;
  if (rangeStart.start && rangeEnd.start && rangeStart.due === rangeEnd.due) {
    return { ...rangeStart, estimateMin: (rangeEnd.start - rangeStart.start) / MINUTE_MS };
  }
  return { ...rangeEnd, deferUntil: getDeferDate(rangeStart.due, rangeEnd.due) };
}

function readTask(row: Row): ImportedTask {
  const title = row.getText('Title');
  const content = row.getText('Content');
  const schedule = readSchedule(row);
  return buildImportedTask({
    // `taskId` is a row number, which differs between exports.
    sourceKey: [readInstant(row, 'Created Time'), title].join('\n'),
    title,
    notes: content.replace(CHECKLIST_LINE, ''),
    checklist: [...content.matchAll(CHECKLIST_LINE)].map(([, marker, itemTitle = '']) => ({
      title: itemTitle.trim(),
      isCompleted: marker === '▪',
    })),
    status: row.getText('Kind').toLowerCase() === 'note' ? 'reference' : undefined,
    priority: PRIORITIES[row.getNumber('Priority') ?? 0],
    contextNames: row.getText('Tags').split(/, ?/),
    // A reopened task keeps its completion time, so only the status decides.
    isCompleted: Boolean(row.getNumber('Status')),
    completedAt: readInstant(row, 'Completed Time'),
    details: { Section: row.getText('Column Name') },
    ...schedule,
    ...convertRepeatRule(row.getText('Repeat'), schedule),
  });
}

export function readTickTickCsv(file: ImportFile): ImportContent | undefined {
  const rows = parseCsvRows(file, FORMAT);
  if (!rows) return undefined;

  const groupsByTitle = new Map<string, { folderName: string; nodes: TaskNode[] }>();
  for (const row of rows) {
    const title = row.getText('List Name') || INBOX_LIST_TITLE;
    const group = groupsByTitle.get(title) ?? { folderName: row.getText('Folder Name'), nodes: [] };
    groupsByTitle.set(title, group);
    group.nodes.push({
      id: row.getText('taskId'),
      parentId: row.getText('parentId'),
      task: readTask(row),
    });
  }
  const lists = [...groupsByTitle].map(([title, { folderName, nodes }]): ImportedList => ({
    source: 'tickTick',
    title,
    notes: formatDetails({ Folder: folderName }),
    isUnfiled: title === INBOX_LIST_TITLE,
    tasks: nestSubtasks(nodes),
  }));
  return { lists, omissions: [] };
}
