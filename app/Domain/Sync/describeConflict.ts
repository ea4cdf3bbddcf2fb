import { CATEGORIES } from '@Constants/categories';
import { RECORD_LABELS } from '@Domain/Backup/recordLabels';
import { resolveContexts } from '@Domain/Contexts/contextIndex';
import { parseInkDocument } from '@Domain/Ink/inkDocument';
import type { OpenRecords } from '@Domain/Records/openRecords';
import { isDeleted, type SyncedRecord } from '@Domain/Records/syncedRecord';
import type { ChecklistItem } from '@Domain/Tasks/task';
import { formatCount } from '@Domain/Text/formatCount';
import type { DateFormatter } from '@Domain/Time/dateFormatter';
import { formatDuration } from '@Domain/Time/formatDuration';

import { listDifferingFields, type SyncConflict } from './conflict';

const STATUS_LABELS: Record<string, { label: string }> = {
  ...CATEGORIES,
  active: { label: 'Active' },
  onHold: { label: 'On hold' },
  completed: { label: 'Completed' },
  dropped: { label: 'Dropped' },
};

export interface FieldDescription {
  label: string;
  text: string;
}

type FieldFormat = [label: string, formatValue: (value: never) => string | undefined];

function createFieldFormats(
  { projects, areas, contexts }: OpenRecords,
  { formatRelativeDate, formatDateTime, formatClockTime }: DateFormatter,
): Record<string, FieldFormat> {
  const formatChecklist = (items: ChecklistItem[]): string =>
    items.map((item) => (item.isCompleted ? `${item.title} (done)` : item.title)).join('\n');
  const formatInk = (data: string): string => {
    const document = parseInkDocument(data);
    return document ? formatCount(document.strokes.length, 'stroke') : 'Can’t be shown';
  };
  const formatContexts = (ids: string[]): string =>
    resolveContexts(ids, contexts)
      .map((context) => `@${context.name}`)
      .join(' ');
  return {
    title: ['Title', String],
    name: ['Name', String],
    notes: ['Notes', String],
    data: ['Handwriting', formatInk],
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

export function getConflictTitle({ type, record }: SyncConflict, { tasks }: OpenRecords): string {
  if ('title' in record && record.title !== '') return record.title;
  if ('name' in record) return record.name;
  // Ink and the tombstone of an erased task have no title, but share the id of their task.
  return tasks.get(record.id)?.title ?? RECORD_LABELS[type].label;
}

/** Describes the fields of `record` that differ in `otherRecord`. */
export function describeDifferences(
  record: SyncedRecord & Record<string, unknown>,
  otherRecord: SyncedRecord,
  records: OpenRecords,
  dateFormatter: DateFormatter,
): FieldDescription[] {
  if (isDeleted(record))
    return isDeleted(otherRecord) ? [] : [{ label: 'Status', text: 'Deleted' }];

  const fieldFormats = createFieldFormats(records, dateFormatter);
  const fields = listDifferingFields(record, otherRecord);
  const descriptions = Object.entries(fieldFormats)
    .filter(([field]) => fields.includes(field))
    .map(([field, [label, formatValue]]) => {
      const text = record[field] === undefined ? undefined : formatValue(record[field] as never);
      return { label, text: text || 'None' };
    });
  if (isDeleted(otherRecord)) {
    return descriptions.length > 0 ? descriptions : [{ label: 'Status', text: 'Not deleted' }];
  }
  return descriptions.length < fields.length
    ? [...descriptions, { label: 'Other details', text: 'Differ from the other version' }]
    : descriptions;
}
