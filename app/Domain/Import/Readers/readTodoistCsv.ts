import type { Instant } from '@Domain/Time/instant';
import { MINUTES_PER_DAY } from '@Domain/Time/minuteOfDay';

import { INBOX_LIST_TITLE, type ImportContent } from '../importedList';
import {
  buildImportedTask,
  joinParagraphs,
  type ImportedTask,
  type ImportedTaskFields,
  type Priority,
} from '../importedTask';
import { nestSubtasks, type TaskNode } from '../nestSubtasks';
import { parseCsvRows, type RowOf } from '../parseCsvRows';
import { getDeferDate, resolveDueFields } from '../sourceDate';
import { getFileTitle } from '../textFile';
import type { ImportFile } from './fileReader';
import { parseTodoistDate } from './parseTodoistDate';

const FORMAT = {
  requiredColumns: ['Type', 'Content', 'Priority', 'Indent'],
  optionalColumns: [
    'Description',
    'Responsible',
    'Date Lang',
    'Deadline Lang',
    'Duration',
    'Duration Unit',
  ],
  dateColumns: ['Date', 'Deadline'],
} as const;

type Row = RowOf<typeof FORMAT>;

const PRIORITIES: Record<number, Priority> = { 1: 'high', 2: 'medium', 3: 'low' };
const LABEL = /(?:^|\s)@(\S+)/g;
const ATTACHMENT = /\[\[file \{[^{}]*\}\]\]/g;
const ATTACHMENT_URL = /"file_url": ?"([^"]+)"/;

function readDateCell(row: Row, column: 'Date' | 'Deadline', now: Instant): ImportedTaskFields {
  const text = row.getText(column);
  if (text === '') return {};
  // A spreadsheet's serial number is an error, unlike a phrase that is not understood.
  const sourceDate = /^\d{5}/.test(text) ? row.getDate(column) : row.findDate(column);
  if (sourceDate) return resolveDueFields(sourceDate);
  const isEnglish = /^(en|$)/i.test(row.getText(`${column} Lang`));
  const fields = isEnglish ? parseTodoistDate(text, now) : undefined;
  return fields
    ? { ...fields, dateText: text }
    : { unsupportedSchedule: `${column} in Todoist: ${text}` };
}

/** With a deadline, Todoist's date is the day on which work starts. */
function readSchedule(row: Row, now: Instant): ImportedTaskFields {
  const date = readDateCell(row, 'Date', now);
  const deadline = readDateCell(row, 'Deadline', now);
  return {
    ...date,
    due: deadline.due ?? date.due,
    deferUntil: deadline.due && getDeferDate(date.due, deadline.due),
    dateText: [date, deadline].map(({ dateText, start, due }) => dateText ?? start ?? due).join(),
    unsupportedSchedule:
      joinParagraphs(date.unsupportedSchedule, deadline.unsupportedSchedule) || undefined,
  };
}

function readTask(row: Row, listTitle: string, sectionTitle: string, now: Instant): ImportedTask {
  const content = row.getText('Content');
  const title = content.replace(LABEL, '').trim() || content;
  const unitMin = row.getText('Duration Unit').toLowerCase() === 'day' ? MINUTES_PER_DAY : 1;
  return buildImportedTask({
    sourceKey: `${listTitle}\n${title}`,
    title,
    notes: row.getText('Description'),
    priority: PRIORITIES[row.getNumber('Priority') ?? 0],
    contextNames: [...content.matchAll(LABEL)].map(([, name = '']) => name),
    estimateMin: (row.getNumber('Duration') ?? 0) * unitMin,
    details: { Section: sectionTitle, 'Assigned to': row.getText('Responsible') },
    ...readSchedule(row, now),
  });
}

/** Replaces an attachment's JSON with its link. */
function readComment(row: Row): string {
  return row
    .getText('Content')
    .replace(ATTACHMENT, (json) => ATTACHMENT_URL.exec(json)?.[1]?.replaceAll('\\/', '/') ?? json);
}

/** Reads the export of one project, which is named only by the file's name. */
export function readTodoistCsv(file: ImportFile): ImportContent | undefined {
  const rows = parseCsvRows(file, FORMAT);
  if (!rows) return undefined;

  const title = getFileTitle(file.fileName);
  const nodes: TaskNode[] = [];
  const project = { title, notes: '', isUnfiled: title === INBOX_LIST_TITLE };
  let sectionTitle = '';
  let topLevelId: string | undefined;
  for (const row of rows) {
    const type = row.getText('Type').toLowerCase();
    const previousTask = nodes.at(-1)?.task;
    if (type === 'task') {
      const id = String(row.rowNumber);
      const parentId = (row.getNumber('Indent') ?? 1) > 1 ? topLevelId : undefined;
      topLevelId = parentId ?? id;
      nodes.push({ id, parentId, task: readTask(row, title, sectionTitle, file.now) });
    } else if (type === 'section') {
      sectionTitle = row.getText('Content');
    } else if (type === 'note') {
      const commentTarget = previousTask ?? project;
      commentTarget.notes += (commentTarget.notes && '\n\n') + readComment(row);
    } else if (type !== 'meta' && row.getText('Content') !== '') {
      throw row.createValueError('Type', 'task, section or note');
    }
  }
  return { lists: [{ ...project, source: 'todoist', tasks: nestSubtasks(nodes) }], omissions: [] };
}
