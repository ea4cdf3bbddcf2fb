import { keepLocalCopy, pick } from '@react-native-documents/picker';
import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';

import { deviceFiles } from './deviceFiles';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error) => 'code' in error,
  pick: jest.fn(async () => [{ uri: 'content://downloads/7', name: 'Garden.csv', size: 12 }]),
  keepLocalCopy: jest.fn(async () => [
    { status: 'success', localUri: 'file:///app%20cache/1/import' },
  ]),
}));
jest.mock('react-native-blob-util', () => ({
  fs: {
    dirs: { CacheDir: '/cache' },
    exists: jest.fn(async () => false),
    mkdir: jest.fn(),
    readFile: jest.fn(async () => 'TYPE,CONTENT'),
    unlink: jest.fn(),
    writeFile: jest.fn(),
  },
}));
jest.mock('react-native-share', () => ({
  // The user dismisses the sheet.
  open: jest.fn(async ({ failOnCancel = true }) => {
    if (failOnCancel) throw new Error('User did not share');
    return { success: false, dismissedAction: true };
  }),
}));

const CSV_FILE = { fileName: 'tasks.csv', mimeType: 'text/csv', text: 'Title' };

function pickFiles() {
  return deviceFiles.pickFiles({ allowsMultiple: true });
}

async function readPickedFile() {
  const [file] = await pickFiles();
  return file.readText();
}

beforeEach(() => jest.clearAllMocks());

test('reports the name and size of a file before copying it', async () => {
  expect(await pickFiles()).toMatchObject([{ fileName: 'Garden.csv', byteCount: 12 }]);
  expect(keepLocalCopy).not.toHaveBeenCalled();
});

test('a canceled picker gives no files', async () => {
  pick.mockRejectedValueOnce({ code: 'OPERATION_CANCELED' });

  expect(await pickFiles()).toEqual([]);
});

test('reads a local copy by its decoded path, and removes the copy', async () => {
  expect(await readPickedFile()).toBe('TYPE,CONTENT');
  expect(BlobUtil.fs.unlink).toHaveBeenCalledWith('/app cache/1/import');
});

test('rejects with the cause of a failed copy', async () => {
  keepLocalCopy.mockResolvedValueOnce([{ status: 'error', copyError: 'ENOSPC' }]);

  await expect(readPickedFile()).rejects.toThrow('ENOSPC');
});

test('a file that iOS cannot decode reads as a replacement character', async () => {
  BlobUtil.fs.readFile.mockResolvedValueOnce(undefined);

  expect(await readPickedFile()).toBe('\uFFFD');
});

test('shares a file from the cache directory, and a dismissal is not an error', async () => {
  await deviceFiles.shareFile(CSV_FILE);

  expect(BlobUtil.fs.writeFile).toHaveBeenCalledWith('/cache/export/tasks.csv', 'Title', 'utf8');
  expect(Share.open).toHaveBeenCalledWith(
    expect.objectContaining({ url: 'file:///cache/export/tasks.csv' }),
  );
});

test('an export removes the previous one', async () => {
  BlobUtil.fs.exists.mockResolvedValueOnce(true);

  await deviceFiles.shareFile(CSV_FILE);

  expect(BlobUtil.fs.unlink).toHaveBeenCalledWith('/cache/export');
});
