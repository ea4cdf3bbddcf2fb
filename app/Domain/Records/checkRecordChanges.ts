import { UserFacingError } from '@Domain/Errors/userFacingError';

import { RECORD_SCHEMAS, type RecordChange } from './recordTypes';

/**
 * Refuses a record that sync and restore would reject, such as one with a time before 1970.
 * @throws UserFacingError whose `cause` names the invalid fields.
 */
export function checkRecordChanges(changes: readonly RecordChange[]): void {
  for (const { type, record } of changes) {
    const { error } = RECORD_SCHEMAS[type].safeParse(record);
    if (error)
      throw new UserFacingError('A date, number or text is out of range.', { cause: error });
  }
}
