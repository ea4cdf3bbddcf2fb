import type { RecordChange, RecordType } from '@Domain/Records/recordTypes';

export interface RecordKey {
  type: RecordType;
  id: string;
}

export function getRecordKey({ type, record }: RecordChange): RecordKey {
  return { type, id: record.id };
}

export function serializeRecordKey({ type, id }: RecordKey): string {
  return `${type}:${id}`;
}

export function parseRecordKey(serializedKey: string): RecordKey {
  const [type, ...idParts] = serializedKey.split(':');
  return { type: type as RecordType, id: idParts.join(':') };
}

export function deduplicateKeys(keys: readonly RecordKey[]): RecordKey[] {
  return [...new Map(keys.map((key) => [serializeRecordKey(key), key])).values()];
}
