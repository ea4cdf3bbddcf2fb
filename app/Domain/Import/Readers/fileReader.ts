import type { DateOrder } from '@Domain/Time/dateFormatter';
import type { Instant } from '@Domain/Time/instant';

import type { ImportContent } from '../importedList';
import type { TextFile } from '../textFile';

export interface ImportFile extends TextFile {
  /** The reference for relative dates such as "today". */
  now: Instant;
  /** The user's answer to an `ambiguousDate` error. */
  dateOrder?: DateOrder;
}

/**
 * Returns `undefined` if `file` is in another format.
 * @throws ImportFileError if `file` is in the reader's format and cannot be read.
 */
export type FileReader = (file: ImportFile) => ImportContent | undefined;
