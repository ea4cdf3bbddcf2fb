import { isBackup } from '@Domain/Backup/backup';

import type { ImportContent } from './importedList';
import { ImportFileError } from './importFileError';
import { normalizeContent } from './normalizeContent';
import type { FileReader, ImportFile } from './Readers/fileReader';
import { readDaybraidCsv } from './Readers/readDaybraidCsv';
import { readGoogleTasks } from './Readers/readGoogleTasks';
import { readICalendar } from './Readers/readICalendar';
import { readOmniFocusCsv } from './Readers/readOmniFocusCsv';
import { readTickTickCsv } from './Readers/readTickTickCsv';
import { readTodoistCsv } from './Readers/readTodoistCsv';
import {
  getCheckedText,
  MAX_IMPORT_SIZE_MB,
  parseJsonText,
  REPLACEMENT_CHARACTER,
} from './textFile';

function readJson({ text }: ImportFile): ImportContent | undefined {
  if (!/^\s*\{/.test(text)) return undefined;
  const json = parseJsonText(text);
  if (!isBackup(json)) return readGoogleTasks(json);
  throw new ImportFileError(
    'unknownFormat',
    'This is a Daybraid backup. Open it with “Restore a backup” in Settings.',
  );
}

/** iCalendar is last, because the notes in a CSV can quote a calendar. */
const FILE_READERS: readonly FileReader[] = [
  readJson,
  readTodoistCsv,
  readTickTickCsv,
  readOmniFocusCsv,
  readDaybraidCsv,
  readICalendar,
];

function checkEncoding(text: string): void {
  const invalidIndex = text.indexOf(REPLACEMENT_CHARACTER);
  if (invalidIndex < 0) return;
  const lineNumber = text.slice(0, invalidIndex).split('\n').length;
  throw new ImportFileError(
    'encoding',
    `Line ${lineNumber} isn’t UTF-8 text. Save the file as UTF-8 (“CSV UTF-8” in Excel) and try again.`,
  );
}

function readContent(file: ImportFile): ImportContent {
  for (const readFile of FILE_READERS) {
    const content = readFile(file);
    if (content) return content;
  }
  throw new ImportFileError(
    'unknownFormat',
    'This isn’t a Todoist, TickTick, OmniFocus, Google Tasks, iCalendar or Daybraid export. If you edited it, check that it still has its original columns and first line.',
  );
}

function describeMissingTasks({ omissions }: ImportContent): string {
  if (omissions.includes('outOfRange')) {
    return 'Every task in the file has notes over the length limit or an impossible date.';
  }
  return omissions.includes('notTask')
    ? 'The file has calendar events but no tasks. Add it to your calendar app to see them in Daybraid.'
    : 'The file has no tasks in it. Check that you exported the right list.';
}

/**
 * Reads the export of a task app. The format is recognized by content.
 * @throws ImportFileError if the file cannot be read or contains no task.
 */
export function parseImportFile(file: ImportFile): ImportContent {
  const text = getCheckedText(file, MAX_IMPORT_SIZE_MB).replace(/\r\n?/g, '\n').normalize('NFC');
  checkEncoding(text);
  const content = normalizeContent(readContent({ ...file, text }));
  if (content.lists.some((list) => list.tasks.length > 0)) return content;
  throw new ImportFileError('noTasks', describeMissingTasks(content));
}
