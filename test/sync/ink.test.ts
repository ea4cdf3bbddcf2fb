import { readRecord } from '@Database/recordQueries';
import { parseBackup } from '@Domain/Backup/backup';
import { MAX_INK_DATA_LENGTH } from '@Domain/Ink/ink';
import { saveInk } from '@Domain/Ink/saveInk';
import { createBackupFile } from '@Store/exportFiles';
import { restoreBackup } from '@Store/restoreBackup';
import { runCommand } from '@Store/runCommand';
import { createTask } from '@test/factories';

import { readLosingVersions, startDevicePair, syncDevices, type Device } from './syncDevices';

const LARGEST_DATA = 'x'.repeat(MAX_INK_DATA_LENGTH);
let deviceA: Device, deviceB: Device;

const readInk = (device: Device) => readRecord(device.database, 'ink', 'task');

function writeInk(device: Device, data: string) {
  jest.advanceTimersByTime(1);
  runCommand(device, (_records, commandContext) =>
    saveInk({ id: 'task', data }, readInk(device), commandContext),
  );
}

beforeEach(async () => {
  jest.useFakeTimers();
  ({ deviceA, deviceB } = await startDevicePair({ task: [createTask({ id: 'task' })] }));
});
afterEach(() => jest.clearAllTimers());

test('ink of the maximum size syncs', async () => {
  writeInk(deviceA, LARGEST_DATA);

  await syncDevices(deviceA, deviceB);

  expect(readInk(deviceB)?.data).toBe(LARGEST_DATA);
});

test('ink of the maximum size restores from a backup', async () => {
  writeInk(deviceA, LARGEST_DATA);

  await restoreBackup(deviceB, parseBackup(createBackupFile(deviceA)), { includesSettings: false });

  expect(readInk(deviceB)?.data).toBe(LARGEST_DATA);
});

test('the earlier of two concurrent ink edits is kept as a conflict', async () => {
  writeInk(deviceA, 'earlier');
  writeInk(deviceB, 'later');

  await syncDevices(deviceA, deviceB, deviceA);

  expect(readLosingVersions(deviceA)).toMatchObject([{ data: 'earlier' }]);
});
