import { toClockTime } from '@Domain/Time/instant';

import {
  ensureList,
  INBOX_LIST_TITLE,
  type ImportContent,
  type ImportedList,
} from '../importedList';
import { buildImportedTask, type ImportedTask } from '../importedTask';
import { parseCsvRows, type RowOf } from '../parseCsvRows';
import { resolveDueFields, resolveInstant, resolveLocalDate } from '../sourceDate';
import type { ImportFile } from './fileReader';

const FORMAT = {
  requiredColumns: ['Task ID', 'Type', 'Name', 'Project'],
  optionalColumns: ['Status', 'Context', 'Duration', 'Flagged', 'Notes', 'Tags'],
  dateColumns: ['Start Date', 'Due Date', 'Completion Date'],
} as const;

type Row = RowOf<typeof FORMAT>;

function isProjectRow(row: Row): boolean {
  const type = row.getText('Type');
  if (!/^(project|action)/i.test(type)) throw row.createValueError('Type', 'Action or Project');
  return /^project/i.test(type);
}

function isClosed(row: Row): boolean {
  const hasClosedStatus = /^(done|completed|dropped)/i.test(row.getText('Status'));
  return hasClosedStatus || row.getText('Completion Date') !== '';
}

function readDurationMin(row: Row): number {
  const durationMin = Number(row.getText('Duration').replace(/m(in)?$/i, ''));
  if (!Number.isFinite(durationMin))
    throw row.createValueError('Duration', 'minutes, such as 30m,');
  return durationMin;
}

function readProject(row: Row): Omit<ImportedList, 'tasks'> {
  return {
    source: 'omniFocus',
    title: row.getText('Name'),
    notes: row.getText('Notes'),
    due: resolveDueFields(row.getDate('Due Date')).due,
    isOnHold: /^(inactive|on.?hold)/i.test(row.getText('Status')),
  };
}

function readAction(
  row: Row,
  parentRow: Row | undefined,
  projectRow: Row | undefined,
): ImportedTask {
  const parentTitle = parentRow && !isProjectRow(parentRow) ? parentRow.getText('Name') : '';
  const deferDate = row.getDate('Start Date');
  const completionDate = row.getDate('Completion Date');
  // OmniFocus gives every due date a time, so that time does not start a time slot.
  const { due, start: dueInstant } = resolveDueFields(row.getDate('Due Date'));
  return buildImportedTask({
    sourceKey: [row.getText('Project'), parentTitle, row.getText('Name')].join('\n'),
    title: row.getText('Name'),
    notes: row.getText('Notes'),
    due,
    deferUntil: deferDate && resolveLocalDate(deferDate),
    estimateMin: readDurationMin(row),
    flagged: row.getBoolean('Flagged'),
    contextNames: (row.getText('Tags') || row.getText('Context')).split(','),
    isCompleted: isClosed(row) || (projectRow !== undefined && isClosed(projectRow)),
    completedAt: completionDate && resolveInstant(completionDate),
    details: { 'Part of': parentTitle, 'Due at': dueInstant ? toClockTime(dueInstant) : undefined },
  });
}

export function readOmniFocusCsv(file: ImportFile): ImportContent | undefined {
  // The heading rows of a grouped export end before the Name column.
  const rows = parseCsvRows(file, FORMAT)?.filter(
    (row) => row.getText('Name') || row.getText('Notes'),
  );
  if (!rows) return undefined;

  // `Task ID` is an outline position such as 3.10.2.
  const rowsByPosition = new Map(rows.map((row) => [row.getText('Task ID'), row]));
  rowsByPosition.delete('');
  const listsByTitle = new Map<string, ImportedList>();
  for (const row of rows.filter(isProjectRow)) ensureList(listsByTitle, readProject(row));
  for (const row of rows) {
    if (isProjectRow(row)) continue;
    const ancestorPath = row.getText('Task ID').split('.').slice(0, -1);
    const parentRow = rowsByPosition.get(ancestorPath.join('.'));
    const rootRow = rowsByPosition.get(ancestorPath[0] ?? '');
    const projectRow = rootRow && isProjectRow(rootRow) ? rootRow : undefined;
    const title = projectRow?.getText('Name') || row.getText('Project') || INBOX_LIST_TITLE;
    const list = ensureList(listsByTitle, {
      source: 'omniFocus',
      title,
      isUnfiled: title === INBOX_LIST_TITLE,
    });
    list.tasks.push(readAction(row, parentRow, projectRow));
  }
  return { lists: [...listsByTitle.values()], omissions: [] };
}
