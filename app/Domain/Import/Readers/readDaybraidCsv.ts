import { TASK_CSV_FORMAT, unescapeFormula, type TaskCsvColumn } from '@Domain/Backup/taskCsvFormat';
import { OPEN_TASK_STATUSES } from '@Domain/Tasks/task';
import type { Instant } from '@Domain/Time/instant';

import { ensureList, type ImportContent, type ImportedList } from '../importedList';
import { buildImportedTask, type ImportedTask, type ImportedTaskFields } from '../importedTask';
import { parseCsvRows, type RowOf } from '../parseCsvRows';
import { convertRepeatRule } from '../repeatRule';
import { resolveInstant } from '../sourceDate';
import type { ImportFile } from './fileReader';

type Row = RowOf<typeof TASK_CSV_FORMAT>;

const CHECKBOX_PREFIX = /^\[[x ]\] ?/i;

function readText(row: Row, column: TaskCsvColumn): string {
  return unescapeFormula(row.getText(column));
}

function readInstant(row: Row, column: TaskCsvColumn): Instant | undefined {
  const sourceDate = row.getDate(column);
  return sourceDate && resolveInstant(sourceDate);
}

function readStatus(row: Row): ImportedTaskFields {
  const text = row.getText('Status').toLowerCase();
  if (text === 'done') return { isCompleted: true, completedAt: readInstant(row, 'Completed') };
  const status = OPEN_TASK_STATUSES.find((openStatus) => openStatus === text);
  if (!status) throw row.createValueError('Status', `${OPEN_TASK_STATUSES.join(', ')} or done`);
  return { status };
}

function readSchedule(row: Row): ImportedTaskFields {
  const due = row.getDate('Due')?.date;
  const start = readInstant(row, 'Start');
  const end = readInstant(row, 'End');
  const { recurrence, unsupportedSchedule } = convertRepeatRule(row.getText('Repeat'), {
    due: row.getDate('Repeat from')?.date ?? due,
    start,
  });
  const basis = row.getBoolean('Repeat after completion') ? 'completion' : 'schedule';
  return {
    due,
    start,
    end: start && end && end > start ? end : undefined,
    deferUntil: row.getDate('Defer until')?.date,
    followUpDate: row.getDate('Follow up')?.date,
    recurrence: recurrence && { ...recurrence, basis },
    unsupportedSchedule,
  };
}

function readTask(row: Row): ImportedTask {
  const title = readText(row, 'Title');
  return buildImportedTask({
    sourceKey: `${row.getText('Project')}\n${title}`,
    recordId: readText(row, 'ID') || undefined,
    title,
    notes: readText(row, 'Notes'),
    estimateMin: row.getNumber('Estimate (min)'),
    flagged: row.getBoolean('Flagged'),
    assigneeName: readText(row, 'Waiting for') || undefined,
    areaTitle: readText(row, 'Area').trim() || undefined,
    contextNames: readText(row, 'Contexts').split(/,? /),
    checklist: readText(row, 'Checklist')
      .split('\n')
      .map((line) => ({
        title: line.replace(CHECKBOX_PREFIX, ''),
        isCompleted: /^\[x\]/i.test(line),
      })),
    ...readStatus(row),
    ...readSchedule(row),
  });
}

export function readDaybraidCsv(file: ImportFile): ImportContent | undefined {
  const rows = parseCsvRows(file, TASK_CSV_FORMAT);
  if (!rows) return undefined;

  const listsByTitle = new Map<string, ImportedList>();
  for (const row of rows) {
    ensureList(listsByTitle, { source: 'daybraid', title: readText(row, 'Project') }).tasks.push(
      readTask(row),
    );
  }
  const lists = [...listsByTitle.values()].map((list) =>
    list.title === '' ? { ...list, title: 'No project', isUnfiled: true } : list,
  );
  return { lists, omissions: [] };
}
