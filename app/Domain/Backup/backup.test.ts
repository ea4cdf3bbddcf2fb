import { createTask } from '@test/factories';
import { expectFileError } from '@test/importFiles';

import { parseBackup } from './backup';

function createBackupText(fields = {}) {
  const backup = {
    format: 'daybraid-backup',
    version: 1,
    exportedAt: 1_000,
    deviceId: 'phone',
    settings: {},
  };
  return JSON.stringify(
    { ...backup, records: { task: [createTask({ title: 'Sow' })] }, ...fields },
    null,
    2,
  );
}

function parseText(text: string) {
  return parseBackup({ fileName: 'backup.json', text });
}

test('reads a backup that an editor saved with a byte order mark and CRLF', () => {
  const text = `\uFEFF${createBackupText().replaceAll('\n', '\r\n')}`;

  expect(parseText(text).records).toMatchObject([{ type: 'task', record: { title: 'Sow' } }]);
});

test.each([
  ['a truncated backup', createBackupText().slice(0, -20), 'malformed', 'cut off'],
  [
    'a newer version',
    createBackupText({ version: 2, records: [] }),
    'newerVersion',
    'Update the app',
  ],
  [
    'an unknown record type',
    createBackupText({ records: { goal: [] } }),
    'newerVersion',
    'Update the app',
  ],
  ['a backup without records', createBackupText({ records: undefined }), 'malformed', 'damaged'],
  [
    'one invalid record',
    createBackupText({ records: { task: [createTask(), createTask({ due: 'soon' })] } }),
    'malformed',
    'item 2 under Tasks',
  ],
  ['other JSON', '{"items":[]}', 'unknownFormat', 'isn’t a Daybraid backup'],
  ['a CSV', 'Title,Status\n', 'unknownFormat', 'Import tasks'],
  ['a ZIP archive', 'PK\u0003\u0004', 'archive', 'unzip it first'],
])('refuses %s', (_, text, code, messagePart) => {
  expectFileError(() => parseText(text), code, messagePart);
});
