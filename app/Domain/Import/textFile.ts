import { createMalformedFileError, ImportFileError } from './importFileError';

export interface TextFile {
  fileName: string;
  text: string;
}

export const BYTE_ORDER_MARK = '\uFEFF';
/** What a UTF-8 decoder produces for bytes that are not UTF-8. */
export const REPLACEMENT_CHARACTER = '\uFFFD';

export const MAX_IMPORT_SIZE_MB = 50;
const BYTES_PER_MB = 1024 * 1024;

const ZIP_SIGNATURE = 'PK\u0003\u0004';

/** @throws ImportFileError if `byteCount` exceeds `maxSizeMb`. */
export function checkFileSize(byteCount: number, maxSizeMb: number): void {
  if (byteCount <= maxSizeMb * BYTES_PER_MB) return;
  const sizeMb = Math.ceil(byteCount / BYTES_PER_MB);
  throw new ImportFileError(
    'tooLarge',
    `At ${sizeMb} MB, this is too large. Daybraid reads up to ${maxSizeMb} MB at a time.`,
  );
}

/**
 * Returns the text without its byte order mark.
 * @throws ImportFileError if the file is oversized, an archive, a workbook or empty.
 */
export function getCheckedText({ fileName, text }: TextFile, maxSizeMb: number): string {
  checkFileSize(text.length, maxSizeMb);
  if (/\.(xlsx?|numbers|ods)$/i.test(fileName)) {
    throw new ImportFileError('unknownFormat', 'This is a workbook. Save it as CSV first.');
  }
  if (/\.(zip|tgz|gz)$/i.test(fileName) || text.startsWith(ZIP_SIGNATURE)) {
    throw new ImportFileError(
      'archive',
      'This is a ZIP archive: unzip it first, then choose the files inside.',
    );
  }
  if (!/\S/.test(text)) throw new ImportFileError('empty', 'The file is empty. Export it again.');
  return text.startsWith(BYTE_ORDER_MARK) ? text.slice(1) : text;
}

/** @throws ImportFileError if `text` is not JSON. */
export function parseJsonText(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw createMalformedFileError('JSON');
  }
}

/** Removes the extension, a download's copy number and Todoist's bracketed project id. */
export function getFileTitle(fileName: string): string {
  return fileName.replace(/( \[\w+\])?( ?\(\d{1,2}\))?(\.\w+)?$/, '').normalize('NFC');
}
