import { UserFacingError } from '@Domain/Errors/userFacingError';

type ImportFileErrorCode =
  | 'tooLarge'
  | 'archive'
  | 'encoding'
  | 'empty'
  | 'unknownFormat'
  | 'malformed'
  | 'invalidValue'
  | 'ambiguousDate'
  | 'noTasks'
  | 'newerVersion';

/** An import file or a backup that cannot be read. `message` gives the cause and the remedy. */
export class ImportFileError extends UserFacingError {
  constructor(
    readonly code: ImportFileErrorCode,
    message: string,
  ) {
    super(message);
  }
}

export function createMalformedFileError(formatName: string): ImportFileError {
  return new ImportFileError(
    'malformed',
    `The file is cut off or isn’t valid ${formatName}. Export it again and choose the new copy.`,
  );
}
