import { parseBackup } from '@Domain/Backup/backup';
import { getContextIndex } from '@Domain/Contexts/contextIndex';
import { selectAvailableTasks } from '@Domain/Tasks/availability';
import { completeTask } from '@Domain/Tasks/taskCommands';
import { commitChanges } from '@Store/commitChanges';
import { createBackupFile } from '@Store/exportFiles';
import { resolveConflict } from '@Store/resolveConflict';
import { restoreBackup } from '@Store/restoreBackup';
import { runCommand } from '@Store/runCommand';
import { createContext, createProject, createTask, parseInstant } from '@test/factories';

import {
  deleteTask,
  readLosingVersions,
  readTitles,
  restartDevice,
  saveTask,
  startDevice,
  startDevicePair,
  syncDevices,
} from './syncDevices';

const project = createProject({ id: 'project' });
let account, deviceA, deviceB;

beforeEach(async () => {
  jest.useFakeTimers();
  ({ account, deviceA, deviceB } = await startDevicePair({
    task: [createTask({ id: 'task', title: 'original' })],
    project: [project],
  }));
});
afterEach(() => jest.clearAllTimers());

test('the first cycle merges existing records in both directions', async () => {
  const records = { task: [createTask({ title: 'existing' })] };

  const deviceC = await startDevice(account, { records });
  await syncDevices(deviceA);

  expect(readTitles(deviceA)).toEqual(['existing', 'original']);
  expect(readTitles(deviceC)).toEqual(['existing', 'original']);
});

test('an unedited copy does not undo a deletion', async () => {
  deleteTask(deviceA, 'task');
  await syncDevices(deviceA);

  deviceB.services.clock.setNow(parseInstant('2027-03-17T08:00'));
  await syncDevices(deviceB, deviceA, deviceB);

  expect([readTitles(deviceA), readTitles(deviceB)]).toEqual([[], []]);
});

test('a rename survives the start of a device that was unused for a week', async () => {
  saveTask(deviceA, 'task', { title: 'renamed' });
  await syncDevices(deviceA);

  deviceB.services.clock.setNow(parseInstant('2027-03-17T08:00'));
  deviceB = await restartDevice(deviceB);
  await syncDevices(deviceA);

  expect([readTitles(deviceA), readTitles(deviceB)]).toEqual([['renamed'], ['renamed']]);
});

test('an edit replaces its base version although the clock is a day behind', async () => {
  saveTask(deviceA, 'task', { title: 'first' });
  await syncDevices(deviceA, deviceB);
  deviceB.services.clock.setNow(parseInstant('2027-03-09T08:00'));

  saveTask(deviceB, 'task', { title: 'second' });
  await syncDevices(deviceB, deviceA);

  expect(readTitles(deviceA)).toEqual(['second']);
});

test('sequential edits produce no conflict', async () => {
  saveTask(deviceA, 'task', { title: 'first' });
  await syncDevices(deviceA, deviceB);

  saveTask(deviceB, 'task', { title: 'second' });
  saveTask(deviceB, 'task', { title: 'third' });
  await syncDevices(deviceB, deviceA);

  expect(readLosingVersions(deviceA)).toEqual([]);
});

describe('after concurrent edits', () => {
  beforeEach(async () => {
    saveTask(deviceA, 'task', { title: 'earlier' });
    saveTask(deviceB, 'task', { title: 'later' });
    await syncDevices(deviceA, deviceB, deviceA);
  });

  test('the later edit wins on both devices', () => {
    expect([readTitles(deviceA), readTitles(deviceB)]).toEqual([['later'], ['later']]);
  });

  test('only the device that made the earlier edit stores a conflict', () => {
    expect(readLosingVersions(deviceA)).toMatchObject([{ title: 'earlier' }]);
    expect(readLosingVersions(deviceB)).toEqual([]);
  });

  test('a restored version reaches the other device', async () => {
    resolveConflict(deviceA, { type: 'task', record: readLosingVersions(deviceA)[0] }, 'restore');

    await syncDevices(deviceA, deviceB);

    expect(readTitles(deviceB)).toEqual(['earlier']);
  });
});

test('contexts with the same name from two devices resolve to one', async () => {
  const createCalls = (id) => [{ type: 'context', record: createContext('calls', { id }) }];
  commitChanges(deviceA, createCalls('first'), 'local');
  commitChanges(deviceB, createCalls('second'), 'local');

  await syncDevices(deviceA, deviceB);

  const { contextsById } = getContextIndex(deviceB.recordStore.getState().contexts);
  expect(contextsById.get('second').id).toBe('first');
});

test('a task stays available when another device deletes its project', async () => {
  commitChanges(deviceA, [{ type: 'project', record: { ...project, deletedAt: 1 } }], 'local');
  saveTask(deviceB, 'added', { projectId: 'project', status: 'next' });

  await syncDevices(deviceB, deviceA);

  expect(selectAvailableTasks(deviceA.recordStore.getState(), '2027-03-10')).toMatchObject([
    { title: 'added' },
  ]);
});

test('completing a daily task on both devices creates one next instance', async () => {
  const recurrence = {
    frequency: 'daily',
    interval: 1,
    basis: 'schedule',
    anchorDate: '2027-03-10',
  };
  saveTask(deviceA, 'task', { status: 'next', due: '2027-03-10', recurrence });
  await syncDevices(deviceA, deviceB);

  for (const device of [deviceA, deviceB]) {
    runCommand(device, ({ tasks }, { now }) => completeTask(tasks.get('task'), now));
  }
  await syncDevices(deviceA, deviceB, deviceA);

  for (const device of [deviceA, deviceB]) {
    expect([...device.recordStore.getState().tasks.values()]).toMatchObject([
      { due: '2027-03-11' },
    ]);
    expect(readLosingVersions(device)).toEqual([]);
  }
});

test('deleted tasks that are restored from a backup stay after sync', async () => {
  saveTask(deviceA, 'second');
  saveTask(deviceA, 'third');
  const backupFile = createBackupFile(deviceA);
  for (const id of ['task', 'second', 'third']) deleteTask(deviceA, id);
  await syncDevices(deviceA, deviceB);

  await restoreBackup(deviceA, parseBackup(backupFile), { includesSettings: false });
  await syncDevices(deviceA, deviceB, deviceA);

  expect(readTitles(deviceA)).toEqual(['original', 'second', 'third']);
  expect(readTitles(deviceB)).toEqual(['original', 'second', 'third']);
});

test('a device that joins later adopts the earlier trial end', async () => {
  const deviceC = await startDevice(account, { now: '2027-06-01T09:00' });

  expect(deviceC.entitlementStore.getState()).toEqual(deviceA.entitlementStore.getState());
});
