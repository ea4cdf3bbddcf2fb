import { countCorruptRows } from '@Database/corruptRowQueries';
import { describeError } from '@Domain/Errors/userFacingError';
import { createBackupFile } from '@Store/exportFiles';
import { createTask, parseInstant } from '@test/factories';
import {
  createAccount,
  getStatus,
  readCloudTitles,
  readTitles,
  restartDevice,
  saveTask,
  startDevice,
  syncDevices,
} from '@test/sync/syncDevices';

import { failKeyValueWrites, truncateTaskRow } from './injectFaults';

const TASKS = ['first', 'second'].map((id) => createTask({ id, title: id }));
let account, device;

function listOpenTaskIds() {
  return [...device.recordStore.getState().tasks.keys()].sort();
}

function describeThrownError(operation) {
  try {
    return void operation();
  } catch (error) {
    return describeError(error);
  }
}

beforeEach(async () => {
  jest.useFakeTimers();
  account = createAccount();
  device = await startDevice(account, { records: { task: TASKS } });
});
afterEach(() => jest.clearAllTimers());

describe('with a full key-value store', () => {
  let writeSpy;
  beforeEach(() => void (writeSpy = failKeyValueWrites(device.services)));

  test('the app starts with all its tasks', async () => {
    device = await restartDevice(device);

    expect(listOpenTaskIds()).toEqual(['first', 'second']);
  });

  test('an edit is refused with the cause, and changes nothing', () => {
    const message = describeThrownError(() => saveTask(device, 'first', { title: 'edited' }));

    expect(message).toBe('This device is out of storage. Free some space and try again.');
    expect(readTitles(device)).toEqual(['first', 'second']);
  });

  test('sync reports the cause until space is freed', async () => {
    await syncDevices(device);
    expect(getStatus(device).failure).toBe('deviceStorageFull');

    writeSpy.mockRestore();
    await syncDevices(device);

    expect(getStatus(device).failure).toBeUndefined();
  });
});

test.each(['{"theme":', '', 'null', '[]', '7'])(
  'the app starts with all its tasks when every key-value entry is %p',
  async (value) => {
    const { keyValueStore } = device.services;
    for (const key of keyValueStore.getAllKeys()) keyValueStore.set(key, value);

    device = await restartDevice(device);

    expect(listOpenTaskIds()).toEqual(['first', 'second']);
  },
);

test('corrupt sync state does not turn sync back on', async () => {
  device.syncEngine.setEnabled(false);
  device.services.keyValueStore.set('sync', '{"isEnabled":fa');

  device = await restartDevice(device);

  expect(getStatus(device).isActive).toBe(false);
});

test.each(['null', '7', '{"id":"first"}'])('the row %s is reported as corrupt', async (data) => {
  device.services.network.setOnline(false);
  device.database.executeMany('UPDATE task SET data = ? WHERE id = ?', [[data, 'first']]);

  device = await restartDevice(device);

  expect(countCorruptRows(device.database).totalCount).toBe(1);
});

test('an edit is uploaded although the sync queue was lost', async () => {
  const { keyValueStore } = device.services;
  saveTask(device, 'third');
  for (const key of keyValueStore.getAllKeys()) keyValueStore.remove(key);

  await restartDevice(device);

  expect(readCloudTitles(account)).toEqual(['first', 'second', 'third']);
});

describe('with one corrupt row', () => {
  beforeEach(async () => {
    await syncDevices(device);
    device.services.network.setOnline(false);
    truncateTaskRow(device.database, 'first');
    device = await restartDevice(device);
  });

  test('the other tasks load', () => {
    expect(listOpenTaskIds()).toEqual(['second']);
  });

  test('the other tasks can be exported', () => {
    expect(createBackupFile(device).text).toContain('"second"');
  });

  test('the row is counted once across restarts', async () => {
    device = await restartDevice(device);

    expect(countCorruptRows(device.database).totalCount).toBe(1);
  });

  test('sync restores the uploaded version', async () => {
    device.services.network.setOnline(true);
    await syncDevices(device);

    expect(listOpenTaskIds()).toEqual(['first', 'second']);
  });
});

test('a lost trial start is restored from the database', async () => {
  const { clock, billing } = device.services;
  clock.setNow(parseInstant('2027-09-01T12:00'));
  billing.setEntitlement('trial');

  device = await restartDevice(device);

  expect(device.entitlementStore.getState().trialStartedAt).toBe(parseInstant('2027-03-10T08:50'));
});
