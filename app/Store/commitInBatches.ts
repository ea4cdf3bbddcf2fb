import { splitIntoChunks } from '@Domain/Collections/splitIntoChunks';
import type { RecordChange } from '@Domain/Records/recordTypes';
import type { ChangeOrigin } from '@Domain/Records/resolveVersion';

import type { CommitOptions } from './commit';
import { commitChanges } from './commitChanges';
import type { StoreRuntime } from './storeRuntime';

const BATCH_SIZE = 500;

interface BatchOptions extends CommitOptions {
  onProgress?: (committedCount: number) => void;
}

export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Commits one transaction per batch and yields between them. Earlier batches survive a failure. */
export async function commitInBatches(
  runtime: StoreRuntime,
  changes: readonly RecordChange[],
  origin: ChangeOrigin,
  { onProgress, ...commitOptions }: BatchOptions = {},
): Promise<void> {
  let committedCount = 0;
  for (const batch of splitIntoChunks(changes, BATCH_SIZE)) {
    if (committedCount > 0) await yieldToEventLoop();
    commitChanges(runtime, batch, origin, commitOptions);
    committedCount += batch.length;
    onProgress?.(committedCount);
  }
}
