export interface BatchUsage {
  name: string;
  /** The total size of the batch's records that no later batch from this device supersedes. */
  liveSize: number;
}

const SPARSE_BATCH_SIZE = 16_000;
const MAX_SPARSE_BATCH_COUNT = 50;

/** Only sparse batches are rewritten, so the cost of compaction is independent of the task count. */
export function selectBatchesToCompact(
  batches: readonly BatchUsage[],
  maxSparseBatchCount = MAX_SPARSE_BATCH_COUNT,
): string[] {
  const sparseBatches = batches.filter((batch) => batch.liveSize < SPARSE_BATCH_SIZE);
  return sparseBatches.length > maxSparseBatchCount ? sparseBatches.map((batch) => batch.name) : [];
}
