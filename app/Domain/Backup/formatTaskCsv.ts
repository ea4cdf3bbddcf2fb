import Papa from 'papaparse';

import { getTaskArea } from '@Domain/Areas/getTaskArea';
import { resolveContexts } from '@Domain/Contexts/contextIndex';
import { formatRepeatRule } from '@Domain/Import/repeatRule';
import { BYTE_ORDER_MARK } from '@Domain/Import/textFile';
import type { OpenRecords } from '@Domain/Records/openRecords';
import { compareByOrder } from '@Domain/Records/order';
import { getTaskProject } from '@Domain/Tasks/availability';
import { isTaskOpen, type Task } from '@Domain/Tasks/task';
import { toClockTime, toLocalDate, type Instant } from '@Domain/Time/instant';

import { FORMULA_START, type TaskCsvColumn } from './taskCsvFormat';

type RelatedRecords = Pick<OpenRecords, 'projects' | 'areas' | 'contexts'>;
type CellGetter = (task: Task, records: RelatedRecords) => string | number | undefined;

function formatTimestamp(instant: Instant | undefined): string {
  return instant === undefined ? '' : `${toLocalDate(instant)} ${toClockTime(instant)}`;
}

/** In column order. */
const CELL_GETTERS: Record<TaskCsvColumn, CellGetter> = {
  Title: (task) => task.title,
  Status: (task) => task.status,
  Project: (task, { projects }) => getTaskProject(task, projects)?.title,
  Area: (task, records) => getTaskArea(task, records)?.title,
  Contexts: (task, { contexts }) =>
    resolveContexts(task.contextIds, contexts)
      .map((context) => context.name)
      .join(' '),
  Due: (task) => task.due,
  'Defer until': (task) => task.deferUntil,
  Start: (task) => formatTimestamp(task.start),
  End: (task) => formatTimestamp(task.end),
  'Estimate (min)': (task) => task.estimateMin,
  Flagged: (task) => (task.flagged ? 'yes' : ''),
  Repeat: ({ recurrence }) => recurrence && formatRepeatRule(recurrence),
  'Repeat from': ({ recurrence }) => recurrence?.anchorDate,
  'Repeat after completion': ({ recurrence }) => (recurrence?.basis === 'completion' ? 'yes' : ''),
  'Waiting for': (task) => task.assigneeName,
  'Follow up': (task) => task.followUpDate,
  Checklist: ({ checklist }) =>
    checklist?.map((item) => `[${item.isCompleted ? 'x' : ' '}] ${item.title}`).join('\n'),
  Notes: (task) => task.notes,
  Created: (task) => formatTimestamp(task.createdAt),
  Completed: (task) => formatTimestamp(task.completedAt),
  ID: (task) => task.id,
};

/** Lists open tasks, then completed ones, and omits the Trash. */
export function formatTaskCsv(tasks: readonly Task[], records: RelatedRecords): string {
  const getters = Object.values(CELL_GETTERS);
  const openTasks = tasks.filter(isTaskOpen).sort(compareByOrder);
  const completedTasks = tasks.filter((task) => task.status === 'done');
  const rows = [...openTasks, ...completedTasks].map((task) =>
    getters.map((getCell) => getCell(task, records)),
  );
  const csv = Papa.unparse([Object.keys(CELL_GETTERS), ...rows], {
    quotes: true,
    escapeFormulae: FORMULA_START,
  });
  // Excel reads a CSV as UTF-8 only if it starts with a byte order mark.
  return `${BYTE_ORDER_MARK}${csv}\r\n`;
}
