import type { RecordByType, RecordType } from '@Domain/Records/recordTypes';
import type { Task } from '@Domain/Tasks/task';
import { normalizeSearchText } from '@Domain/Text/normalizeSearchText';
import type { SqlValue } from '@Services/SqlDatabase/SqlDatabase';

interface RecordTable<T> {
  name: string;
  /** Columns derived from the record for filtering and sorting, by column name. */
  indexedColumns?: Record<string, (record: T) => SqlValue>;
}

function getSearchText({ title, notes, checklist = [] }: Task): string {
  return normalizeSearchText([title, notes, ...checklist.map((item) => item.title)].join('\n'));
}

export const RECORD_TABLES: { [Type in RecordType]: RecordTable<RecordByType[Type]> } = {
  task: {
    name: 'task',
    indexedColumns: {
      status: (task) => task.status,
      project_id: (task) => task.projectId ?? null,
      closed_at: (task) =>
        task.status === 'trashed' ? task.updatedAt : (task.completedAt ?? null),
      search_text: getSearchText,
    },
  },
  routineLog: {
    name: 'routine_log',
    indexedColumns: {
      routine_id: (log) => log.routineId,
      date: (log) => log.date,
      value: (log) => log.value,
      is_skipped: (log) => Number(log.isSkipped === true),
    },
  },
  focusSession: {
    name: 'focus_session',
    indexedColumns: {
      task_ids: ({ taskId, workIntervals }) =>
        JSON.stringify([...new Set([taskId, ...workIntervals.map((interval) => interval.taskId)])]),
      ended_at: (session) => (session.isClosed ? session.checkpointAt : null),
      started_at: (session) => session.startedAt,
    },
  },
  project: { name: 'project' },
  area: { name: 'area' },
  context: { name: 'context' },
  ink: { name: 'ink' },
  routine: { name: 'routine' },
  classEntry: { name: 'class_entry' },
  perspective: { name: 'perspective' },
  reviewRun: { name: 'review_run' },
  trial: { name: 'trial' },
};
