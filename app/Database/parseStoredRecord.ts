import { RECORD_SCHEMAS, type RecordByType, type RecordType } from '@Domain/Records/recordTypes';

const REQUIRED_FIELDS_BY_TYPE = new Map(
  Object.entries(RECORD_SCHEMAS).map(([type, { shape }]) => [
    type,
    Object.entries(shape).flatMap(([name, field]) =>
      field.safeParse(undefined).success ? [] : name,
    ),
  ]),
);

/**
 * Returns `undefined` if `data` is not JSON or lacks a required field. Field values were validated
 * when they were written; validating them again would exceed the budget of `loadStore`.
 */
export function parseStoredRecord<Type extends RecordType>(
  type: Type,
  data: string,
): RecordByType[Type] | undefined {
  try {
    const record = JSON.parse(data);
    return REQUIRED_FIELDS_BY_TYPE.get(type)?.every((name) => name in record) ? record : undefined;
  } catch {
    return undefined;
  }
}
