import { useDeferredValue } from 'react';

import type { OpenRecords } from '@Domain/Records/openRecords';
import { useRecords } from '@Hooks/useRecords';

/** For summaries that scan every task: they update after the frame that shows a commit. */
export function useDeferredTasks(): OpenRecords['tasks'] {
  return useDeferredValue(useRecords((records) => records.tasks));
}
