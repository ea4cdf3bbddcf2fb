import { CATEGORIES, type Category } from '@Constants/categories';
import { resolveContexts } from '@Domain/Contexts/contextIndex';
import type { OpenRecords } from '@Domain/Records/openRecords';
import type { RecordType } from '@Domain/Records/recordTypes';
import { isDeleted, type SyncedRecord } from '@Domain/Records/syncedRecord';
import type { ChecklistItem } from '@Domain/Tasks/task';
import type { DateFormatter } from '@Domain/Time/dateFormatter';
import { formatDuration } from '@Domain/Time/formatDuration';

import { listFieldDifferences, type SyncConflict } from './conflict';

export const RECORD_CATEGORIES: Record<RecordType, Category> = {
  task: CATEGORIES.task,
  project: CATEGORIES.project,
  area: CATEGORIES.area,
  context: CATEGORIES.context,
  routine: CATEGORIES.routine,
  classEntry: CATEGORIES.classEntry,
  routineLog: { ...CATEGORIES.routine, label: 'Routine check-in' },
  focusSession: { ...CATEGORIES.focus, label: 'Focus session' },
  ink: { label: 'Handwriting', icon: 'pencil', color: 'accentText' },
  perspective: { label: 'Perspective', icon: 'funnel', color: 'accentText' },
  reviewRun: { label: 'Weekly Review', icon: 'checkmark-done', color: 'classEntry' },
  trial: { label: 'Pro trial', icon: 'sparkles', color: 'accentText' },
};

const STATUS_LABELS: Record<string, { label: string }> = {
  ...CATEGORIES,
  active: { label: 'Active' },
  onHold: { label: 'On hold' },
  completed: { label: 'Completed' },
  dropped: { label: 'Dropped' },
};

export interface ComparisonRow {
  label: string;
  losingText: string;
  winningText: string;
}

type FieldFormat = [label: string, formatValue: (value: never) => string | undefined];

function createFieldFormats(
  { projects, areas, contexts }: OpenRecords,
  { formatRelativeDate, formatDateTime, formatClockTime }: DateFormatter,
): Record<string, FieldFormat> {
  const formatChecklist = (items: ChecklistItem[]): string =>
    items.map((item) => (item.isCompleted ? `${item.title} (done)` : item.title)).join('\n');
  const formatContexts = (ids: string[]): string =>
    resolveContexts(ids, contexts)
      .map((context) => `@${context.name}`)
      .join(' ');
  return {
    title: ['Title', String],
    name: ['Name', String],
    notes: ['Notes', String],
    status: ['Status', (status: string) => STATUS_LABELS[status]?.label],
    flagged: ['Flag', (isFlagged: boolean) => (isFlagged ? 'Flagged' : 'Not flagged')],
    checklist: ['Checklist', formatChecklist],
    contextIds: ['Contexts', formatContexts],
    projectId: ['Project', (id: string) => projects.get(id)?.title],
    areaId: ['Area', (id: string) => areas.get(id)?.title],
    due: ['Due', formatRelativeDate],
    deferUntil: ['Deferred until', formatRelativeDate],
    followUpDate: ['Follow up', formatRelativeDate],
    start: ['Starts', formatDateTime],
    end: ['Ends', formatDateTime],
    startTime: ['Starts', formatClockTime],
    endTime: ['Ends', formatClockTime],
    reminderTime: ['Reminder', formatClockTime],
    estimateMin: ['Estimate', formatDuration],
    assigneeName: ['Waiting for', String],
    location: ['Room', String],
    target: ['Target', String],
    unit: ['Unit', String],
  };
}

export function getConflictTitle({ type, record }: SyncConflict, records: OpenRecords): string {
  if ('title' in record) return record.title;
  if ('name' in record) return record.name;
  const task = type === 'ink' ? records.tasks.get(record.id) : undefined;
  return task?.title ?? RECORD_CATEGORIES[type].label;
}

/** Returns one row per differing field. Fields without a text form share one last row. */
export function compareVersions(
  losingRecord: SyncedRecord,
  winningRecord: SyncedRecord,
  records: OpenRecords,
  dateFormatter: DateFormatter,
): ComparisonRow[] {
  const fieldFormats = createFieldFormats(records, dateFormatter);
  const differences = listFieldDifferences(losingRecord, winningRecord);
  const rows = differences.flatMap(({ field, losingValue, winningValue }) => {
    const fieldFormat = fieldFormats[field];
    if (!fieldFormat) return [];
    const [label, formatValue] = fieldFormat;
    const formatText = (value: unknown): string =>
      (value !== undefined && formatValue(value as never)) || 'None';
    return { label, losingText: formatText(losingValue), winningText: formatText(winningValue) };
  });
  if (rows.length < differences.length) {
    rows.push({
      label: 'Other details',
      losingText: 'As you left them here',
      winningText: 'As they are now',
    });
  }
  if (isDeleted(losingRecord) !== isDeleted(winningRecord)) {
    const formatState = (record: SyncedRecord): string => (isDeleted(record) ? 'Deleted' : 'Kept');
    rows.unshift({
      label: 'Item',
      losingText: formatState(losingRecord),
      winningText: formatState(winningRecord),
    });
  }
  return rows;
}
