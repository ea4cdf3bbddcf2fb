import { useState } from 'react';

import { useDialog } from '@Contexts/DialogContext';
import { useServices } from '@Contexts/RuntimeContext';
import { describeError, UserFacingError } from '@Domain/Errors/userFacingError';
import { combineContents, type ImportContent } from '@Domain/Import/importedList';
import { ImportFileError } from '@Domain/Import/importFileError';
import { parseImportFile } from '@Domain/Import/parseImportFile';
import type { ImportFile } from '@Domain/Import/Readers/fileReader';
import { readReminderLists } from '@Domain/Import/Readers/readReminderLists';
import { checkFileSize, MAX_IMPORT_SIZE_MB } from '@Domain/Import/textFile';
import { useTransfer, type TransferFailure } from '@Hooks/useTransfer';

interface ImportSources {
  isReadingReminders: boolean;
  isReadingFiles: boolean;
  isPermissionDenied: boolean;
  failure?: TransferFailure;
  openReminders: () => void;
  openFiles: () => void;
}

export function useImportSources(onRead: (content: ImportContent) => void): ImportSources {
  const { deviceReminders, files, clock } = useServices();
  const showDialog = useDialog();
  const { isRunning, failure, runOperation } = useTransfer();
  const [activity, setActivity] = useState<'reminders' | 'files' | 'permissionDenied'>();

  async function readReminders(): Promise<void> {
    setActivity('reminders');
    if ((await deviceReminders.requestPermission()) !== 'granted')
      return setActivity('permissionDenied');
    const content = readReminderLists(await deviceReminders.readLists());
    if (content.lists.every((list) => list.tasks.length === 0)) {
      throw new UserFacingError('There are no reminders on this device.');
    }
    onRead(content);
  }

  /** Resolves with `undefined` if the user does not say how to read ambiguous dates. */
  async function parseFile(file: ImportFile): Promise<ImportContent | undefined> {
    try {
      return parseImportFile(file);
    } catch (error) {
      if (!(error instanceof ImportFileError && error.code === 'ambiguousDate')) {
        throw new UserFacingError(`${file.fileName}: ${describeError(error)}`);
      }
      const dateOrder = await showDialog({
        title: 'Which comes first in this file’s dates?',
        message: error.message,
        actions: [
          { value: 'dayFirst', label: 'Day first' },
          { value: 'monthFirst', label: 'Month first' },
        ],
      });
      return dateOrder && parseFile({ ...file, dateOrder });
    }
  }

  async function readFiles(): Promise<void> {
    setActivity('files');
    const pickedFiles = await files.pickFiles({ allowsMultiple: true });
    checkFileSize(
      pickedFiles.reduce((byteCount, file) => byteCount + file.byteCount, 0),
      MAX_IMPORT_SIZE_MB,
    );
    const contents: ImportContent[] = [];
    for (const file of pickedFiles) {
      const content = await parseFile({
        fileName: file.fileName,
        text: await file.readText(),
        now: clock.getNow(),
      });
      if (!content) return;
      contents.push(content);
    }
    if (contents.length > 0) onRead(combineContents(contents));
  }

  return {
    isReadingReminders: isRunning && activity === 'reminders',
    isReadingFiles: isRunning && activity === 'files',
    isPermissionDenied: activity === 'permissionDenied',
    failure,
    openReminders: () => void runOperation('Couldn’t import from Reminders', readReminders),
    openFiles: () => void runOperation('Couldn’t read the file', readFiles),
  };
}
