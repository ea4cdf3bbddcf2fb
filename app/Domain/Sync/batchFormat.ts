import { z } from 'zod';

import { parseRecordChange } from '@Domain/Records/parseRecordChange';
import { RECORD_SCHEMAS, RECORD_TYPES, type RecordChange } from '@Domain/Records/recordTypes';

import type { RecordKey } from './recordKey';
import { SyncError } from './syncError';

const FORMAT_VERSION = 1;
/** In UTF-16 code units, like every size here. A larger record is stored in a batch by itself. */
const MAX_BATCH_SIZE = 256_000;

const headerSchema = z.object({ formatVersion: z.int().positive() });
const bodySchema = z.object({
  records: z.array(z.object({ type: z.enum(RECORD_TYPES), record: z.unknown() })),
});

export interface BatchEntry extends RecordKey {
  json: string;
}

/**
 * Returns the entries of each batch. A reader rejects a batch as a whole, so a record that fails
 * validation is isolated in its own batch, where it cannot block valid records.
 */
export function splitIntoBatches(records: readonly RecordChange[]): BatchEntry[][] {
  let currentBatch: BatchEntry[] = [];
  let currentSize = 0;
  const batches = [currentBatch];
  for (const { type, record } of records) {
    const entry = { type, id: record.id, json: JSON.stringify({ type, record }) };
    if (!RECORD_SCHEMAS[type].safeParse(record).success) {
      batches.push([entry]);
      continue;
    }
    if (currentSize + entry.json.length > MAX_BATCH_SIZE) {
      currentBatch = [];
      currentSize = 0;
      batches.push(currentBatch);
    }
    currentBatch.push(entry);
    currentSize += entry.json.length;
  }
  return batches.filter((batch) => batch.length > 0);
}

export function serializeBatch(entries: readonly BatchEntry[]): string {
  const recordsJson = entries.map((entry) => entry.json).join();
  return `{"formatVersion":${FORMAT_VERSION},"records":[${recordsJson}]}`;
}

/**
 * @throws SyncError `updateRequired` if `formatVersion` is above the supported version.
 * @throws SyntaxError if `content` is truncated, or ZodError if any record is invalid.
 */
export function parseBatch(content: string): RecordChange[] {
  const batch: unknown = JSON.parse(content);
  if (headerSchema.parse(batch).formatVersion > FORMAT_VERSION) {
    throw new SyncError('updateRequired');
  }
  return bodySchema.parse(batch).records.map(({ type, record }) => parseRecordChange(type, record));
}
