import { RECORD_SCHEMAS, type RecordChange, type RecordType } from './recordTypes';

/**
 * Validates a record from outside the app. It returns `value` itself, not the schema's output, so
 * that fields from a newer release are preserved at every depth. Record schemas therefore must not
 * have defaults or transforms.
 * @throws ZodError if `value` is not a valid record of `type`.
 */
export function parseRecordChange(type: RecordType, value: unknown): RecordChange {
  RECORD_SCHEMAS[type].parse(value);
  return { type, record: value } as RecordChange;
}
