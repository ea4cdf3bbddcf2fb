import { useMemo } from 'react';

import { useRuntime } from '@Contexts/RuntimeContext';
import type { RecordType } from '@Domain/Records/recordTypes';
import type { SqlDatabase } from '@Services/SqlDatabase/SqlDatabase';

import { useRecords } from './useRecords';

/** Runs `query` again when its identity changes, and after each commit to a record of `type`. */
export function useDatabaseQuery<Result>(
  type: RecordType,
  query: (database: SqlDatabase) => Result,
): Result {
  const { database } = useRuntime();
  const revision = useRecords((records) => records.revisions[type]);
  // eslint-disable-next-line react-hooks/exhaustive-deps -- `revision` stands for the table's rows.
  return useMemo(() => query(database), [database, query, revision]);
}
