import fc from 'fast-check';

import { readUndeletedRecords } from '@Database/transferQueries';
import { parseBackup } from '@Domain/Backup/backup';
import { RECORD_SCHEMAS, RECORD_TYPES } from '@Domain/Records/recordTypes';
import { eraseTasks } from '@Domain/Tasks/eraseTasks';
import { trashTask, updateTask } from '@Domain/Tasks/taskCommands';
import { createSchemaArbitrary } from '@test/createSchemaArbitrary';
import { createTestRuntime } from '@test/createTestServices';
import { createTask, indexById } from '@test/factories';
import version1Backup from '@test/fixtures/version1/backup.json';

import { commitChanges } from './commitChanges';
import { createBackupFile } from './exportFiles';
import { restoreBackup } from './restoreBackup';

function restoreFile(runtime, file, includesSettings = true) {
  return restoreBackup(runtime, parseBackup(file), { includesSettings });
}

function readTasks({ database }) {
  return readUndeletedRecords(database, 'task');
}

function expectStoredRecords({ database }, recordsByType) {
  for (const [type, records] of Object.entries(recordsByType)) {
    expect(indexById(readUndeletedRecords(database, type))).toEqual(indexById(records));
  }
}

async function createBackedUpTask(fields = {}) {
  const task = createTask({ title: 'Sow', status: 'next', ...fields });
  const runtime = await createTestRuntime({ records: { task: [task] } });
  return { task, runtime, file: createBackupFile(runtime) };
}

function createRecordsArbitrary(type) {
  const record = createSchemaArbitrary(RECORD_SCHEMAS[type]).map((fields) => ({
    ...fields,
    deletedAt: undefined,
  }));
  return fc
    .array(record, { minLength: 1, maxLength: 3 })
    .map((records) => records.map((fields, index) => ({ ...fields, id: `${type}-${index}` })));
}

test('restoring an export into an empty app reproduces every record type', async () => {
  const recordsByType = fc.record(
    Object.fromEntries(RECORD_TYPES.map((type) => [type, createRecordsArbitrary(type)])),
  );

  await fc.assert(
    fc.asyncProperty(recordsByType, async (records) => {
      const file = createBackupFile(await createTestRuntime({ records }));
      const emptyRuntime = await createTestRuntime();

      await restoreFile(emptyRuntime, file);

      expectStoredRecords(emptyRuntime, records);
    }),
    { seed: 7, numRuns: 30 },
  );
});

test('restores a version 1 backup', async () => {
  const runtime = await createTestRuntime();

  await restoreFile(runtime, { fileName: 'backup.json', text: JSON.stringify(version1Backup) });

  expectStoredRecords(runtime, version1Backup.records);
  expect(runtime.settingsStore.getState()).toMatchObject(version1Backup.settings);
});

test('keeps a field that this release does not know', async () => {
  const { file } = await createBackedUpTask({ futureField: 1 });
  const emptyRuntime = await createTestRuntime();

  await restoreFile(emptyRuntime, file);

  expect(readTasks(emptyRuntime)).toMatchObject([{ futureField: 1 }]);
});

test('an erased task returns with a version that wins over its tombstone', async () => {
  const { task, runtime, file } = await createBackedUpTask();
  const [tombstone] = commitChanges(runtime, eraseTasks([task], [], 1_000), 'local').changes;

  await restoreFile(runtime, file);

  expect(readTasks(runtime)).toMatchObject([
    { title: 'Sow', updatedAt: tombstone.record.updatedAt + 1 },
  ]);
});

test('a trashed task leaves the Trash with its later edits', async () => {
  const { task, runtime, file } = await createBackedUpTask();
  commitChanges(runtime, trashTask({ ...task, title: 'Sow beans' }), 'local');

  await restoreFile(runtime, file);

  expect(readTasks(runtime)).toMatchObject([{ title: 'Sow beans', status: 'next' }]);
});

test('keeps an edit that is newer than the backup', async () => {
  const { task, runtime, file } = await createBackedUpTask();
  commitChanges(runtime, updateTask(task, { title: 'Sow beans' }), 'local');

  await restoreFile(runtime, file);

  expect(readTasks(runtime)).toMatchObject([{ title: 'Sow beans' }]);
});

test('replaces a version that is older than the backup', async () => {
  const { task, file } = await createBackedUpTask();
  const runtime = await createTestRuntime({
    records: { task: [{ ...task, title: 'Old', updatedAt: 5 }] },
  });

  await restoreFile(runtime, file);

  expect(readTasks(runtime)).toMatchObject([{ title: 'Sow' }]);
});

test.each([
  [true, '06:15'],
  [false, '07:30'],
])('with includesSettings %s, the digest time is %s', async (includesSettings, expected) => {
  const file = createBackupFile(await createTestRuntime({ settings: { digestTime: '06:15' } }));
  const runtime = await createTestRuntime();

  await restoreFile(runtime, file, includesSettings);

  expect(runtime.settingsStore.getState().digestTime).toBe(expected);
});

test('does not apply the hidden calendar ids of another device', async () => {
  const file = createBackupFile(
    await createTestRuntime({ settings: { hiddenCalendarIds: ['1'] } }),
  );
  const runtime = await createTestRuntime();

  await restoreFile(runtime, file);

  expect(runtime.settingsStore.getState().hiddenCalendarIds).toEqual([]);
});
