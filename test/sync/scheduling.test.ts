import { SyncError } from '@Domain/Sync/syncError';
import { createTask } from '@test/factories';

import {
  createAccount,
  getStatus,
  readCloudTitles,
  readTitles,
  restartDevice,
  saveTask,
  startDevice,
  syncDevices,
} from './syncDevices';

let account, device, transport;

beforeEach(async () => {
  jest.useFakeTimers();
  account = createAccount();
  device = await startDevice(account);
  transport = device.services.syncTransport;
  await device.flushBackgroundTasks();
});
afterEach(() => jest.clearAllTimers());

test.each([
  ['after three seconds', () => jest.advanceTimersByTimeAsync(3_000)],
  ['on start', () => restartDevice(device)],
  ['on foreground', () => device.services.system.setForeground(true)],
  ['on background', () => device.services.system.setForeground(false)],
  ['on reconnect', () => device.services.network.setOnline(true)],
])('an edit is pushed %s', async (_description, triggerCycle) => {
  saveTask(device, 'task');

  await triggerCycle();
  await jest.advanceTimersByTimeAsync(0);

  expect(readCloudTitles(account)).toEqual(['task']);
});

test('an idle device pulls every two minutes', async () => {
  await startDevice(account, { records: { task: [createTask({ title: 'remote' })] } });

  await jest.advanceTimersByTimeAsync(120_000);

  expect(readTitles(device)).toEqual(['remote']);
});

test('the retry delay doubles after each failure', async () => {
  const startTime = Date.now();
  const attemptTimesMs = [];
  jest.spyOn(transport, 'listBatchNames').mockImplementation(async () => {
    attemptTimesMs.push(Date.now() - startTime);
    throw new SyncError('unavailable');
  });

  await syncDevices(device);
  await jest.advanceTimersByTimeAsync(40_000);

  expect(attemptTimesMs).toEqual([0, 5_000, 15_000, 35_000]);
});

test('no cycle starts before the retry delay that the server specifies', async () => {
  jest.spyOn(transport, 'saveBatch').mockRejectedValueOnce(new SyncError('unavailable', 30_000));
  saveTask(device, 'task');
  await syncDevices(device);

  await jest.advanceTimersByTimeAsync(29_999);
  expect(readCloudTitles(account)).toEqual([]);
  await jest.advanceTimersByTimeAsync(1);
  expect(readCloudTitles(account)).toEqual(['task']);
});

test('a request without a response times out and keeps the queue', async () => {
  jest.spyOn(transport, 'saveBatch').mockReturnValue(new Promise(() => undefined));
  saveTask(device, 'task');

  await jest.advanceTimersByTimeAsync(63_000);

  expect(getStatus(device)).toMatchObject({ failure: 'unavailable', pendingCount: 1 });
});

test('requests during a cycle produce one further cycle', async () => {
  const listBatchNames = jest.spyOn(transport, 'listBatchNames');
  transport.latencyMs = 1_000;

  for (let index = 0; index < 5; index += 1) {
    void device.syncEngine.requestSync();
    await jest.advanceTimersByTimeAsync(300);
  }

  expect(listBatchNames).toHaveBeenCalledTimes(1);
  await jest.advanceTimersByTimeAsync(20_000);
  expect(listBatchNames).toHaveBeenCalledTimes(2);
});

test('a task that is edited during its upload stays in the queue', async () => {
  jest.spyOn(transport, 'saveBatch').mockImplementationOnce(async (name, content) => {
    account.batches.set(name, content);
    saveTask(device, 'task', { title: 'edited' });
  });
  saveTask(device, 'task');

  await syncDevices(device);

  expect(device.syncQueue.listKeys()).toEqual([{ type: 'task', id: 'task' }]);
});

test('turning sync off aborts the current cycle', async () => {
  transport.latencyMs = 1_000;
  saveTask(device, 'task');
  await jest.advanceTimersByTimeAsync(3_500);

  device.syncEngine.setEnabled(false);
  await jest.advanceTimersByTimeAsync(600_000);

  expect(readCloudTitles(account)).toEqual([]);
});

describe.each([
  ['sync is turned off', (isOn) => device.syncEngine.setEnabled(isOn)],
  ['Pro lapses', (isOn) => device.services.billing.setEntitlement(isOn ? 'paid' : 'lapsed')],
])('when %s', (_description, setSyncAllowed) => {
  beforeEach(async () => {
    for (const id of ['first', 'second', 'third']) saveTask(device, id);
    await syncDevices(device);
    setSyncAllowed(false);
    device = await restartDevice(device);
    saveTask(device, 'first', { title: 'edited' });
    await syncDevices(device);
  });

  test('synced tasks are present and editable after a restart', () => {
    expect(readTitles(device)).toEqual(['edited', 'second', 'third']);
  });

  test('edits are not uploaded', () => {
    expect(readCloudTitles(account)).toEqual(['first', 'second', 'third']);
  });

  test('edits are uploaded once sync resumes', async () => {
    setSyncAllowed(true);
    await jest.advanceTimersByTimeAsync(0);

    expect(readCloudTitles(account)).toContain('edited');
  });
});
