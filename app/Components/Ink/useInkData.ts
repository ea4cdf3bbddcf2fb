import { useCallback } from 'react';

import { readRecord } from '@Database/recordQueries';
import { useDatabaseQuery } from '@Hooks/useDatabaseQuery';
import type { SqlDatabase } from '@Services/SqlDatabase/SqlDatabase';

/** Returns the serialized ink of the task, or an empty string if it has none. */
export function useInkData(taskId: string): string {
  const query = useCallback(
    (database: SqlDatabase) => readRecord(database, 'ink', taskId)?.data ?? '',
    [taskId],
  );
  return useDatabaseQuery('ink', query);
}
