import { readFileSync } from 'node:fs';

import { getTask } from '@Store/getTask';
import { createTask } from '@test/factories';
import { failNextWrite } from '@test/failNextWrite';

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

let account, device;

function createBatch(...taskFields) {
  const records = taskFields.map((fields) => ({ type: 'task', record: createTask(fields) }));
  return JSON.stringify({ formatVersion: 1, records });
}

beforeEach(async () => {
  jest.useFakeTimers();
  account = createAccount();
  device = await startDevice(account);
});
afterEach(() => jest.clearAllTimers());

test('opens a version 1 batch', async () => {
  account.batches.set('other-1', readFileSync('test/fixtures/version1/syncBatch.json', 'utf8'));

  await syncDevices(device);

  expect(readTitles(device)).toEqual(['Call the café']);
});

describe.each([
  ['a truncated batch', createBatch({ title: 'first' }, { title: 'second' }).slice(0, -30)],
  ['a batch with an invalid record', createBatch({ title: 'first' }, { due: '31 February' })],
  ['an empty file', ''],
  ['unrelated JSON', '[1, 2, 3]'],
])('%s', (_description, content) => {
  beforeEach(() => account.batches.set('other-1', content));

  test('is reported, and no part of it is applied', async () => {
    await syncDevices(device);

    expect(getStatus(device).failure).toBe('unreadableBatch');
    expect(readTitles(device)).toEqual([]);
  });

  test('blocks neither later batches nor uploads', async () => {
    account.batches.set('other-2', createBatch({ title: 'remote' }));
    saveTask(device, 'local');

    await syncDevices(device);

    expect(readTitles(await startDevice(account))).toEqual(['local', 'remote']);
  });

  test('is retried until it is valid', async () => {
    await syncDevices(device);
    account.batches.set('other-1', createBatch({ title: 'complete' }));

    await jest.advanceTimersByTimeAsync(5_000);

    expect(readTitles(device)).toEqual(['complete']);
  });
});

test('a newer format version pauses uploads', async () => {
  account.batches.set('other-1', '{"formatVersion":2}');
  saveTask(device, 'local');

  await syncDevices(device);

  expect(getStatus(device)).toMatchObject({ failure: 'updateRequired', pendingCount: 1 });
});

test('a field from a newer release survives a local edit', async () => {
  account.batches.set('other-1', createBatch({ id: 'task', energyLevel: 3 }));
  await syncDevices(device);

  saveTask(device, 'task', { title: 'edited' });
  await syncDevices(device);

  const newDevice = await startDevice(account);
  expect(getTask(newDevice, 'task')).toMatchObject({ title: 'edited', energyLevel: 3 });
});

test('an invalid local record does not block the records that are pushed with it', async () => {
  saveTask(device, 'invalid', { estimateMin: -1 });
  saveTask(device, 'valid');

  await syncDevices(device);

  expect(readTitles(await startDevice(account))).toEqual(['valid']);
});

test('a batch that arrives after a later one is applied', async () => {
  account.batches.set('other-2', createBatch({ title: 'second' }));
  await syncDevices(device);
  account.batches.set('other-1', createBatch({ title: 'first' }));

  await syncDevices(device);

  expect(readTitles(device)).toEqual(['first', 'second']);
});

test('a batch is pulled again after a full disk prevented its merge', async () => {
  account.batches.set('other-1', createBatch({ title: 'remote' }));
  failNextWrite(device);
  await syncDevices(device);
  expect(getStatus(device).failure).toBe('deviceStorageFull');

  await syncDevices(device);

  expect(readTitles(device)).toEqual(['remote']);
});

test('an edit after a lost acknowledgement leaves one task, with the edit', async () => {
  const { syncTransport } = device.services;
  jest.spyOn(syncTransport, 'saveBatch').mockImplementationOnce(async (name, content) => {
    account.batches.set(name, content);
    throw new Error('Connection reset');
  });
  saveTask(device, 'task');
  await syncDevices(device);

  saveTask(device, 'task', { title: 'edited' });
  await syncDevices(device);

  expect(readTitles(await startDevice(account))).toEqual(['edited']);
});

test('a device replaces its own batch that was stored truncated', async () => {
  jest
    .spyOn(device.services.syncTransport, 'saveBatch')
    .mockImplementationOnce(async (name) => account.batches.set(name, '{"format'));
  saveTask(device, 'task');

  await syncDevices(device, device);

  expect(readCloudTitles(account)).toEqual(['task']);
});

test('the cloud keeps only the latest version of a repeatedly edited task', async () => {
  for (const title of ['first', 'second', 'third']) {
    saveTask(device, 'task', { title });
    await syncDevices(device);
  }

  expect(readCloudTitles(account)).toEqual(['third']);
});

test('compaction limits the batch count and keeps each record once', async () => {
  for (let index = 0; index < 120; index += 1) {
    saveTask(device, `task-${index}`);
    await syncDevices(device);
  }

  expect(account.batches.size).toBeLessThan(30);
  expect(readCloudTitles(account)).toHaveLength(120);
});

test('an erased location receives all records again, including pulled ones', async () => {
  account.batches.set('other-1', createBatch({ title: 'remote' }));
  saveTask(device, 'local');
  await syncDevices(device);
  account.batches.clear();

  await syncDevices(device);

  expect(readCloudTitles(account)).toEqual(['local', 'remote']);
});

test('a device that is restored from a system backup takes a new device id', async () => {
  device.services.syncTransport.installationId = 'restored';

  device = await restartDevice(device);
  saveTask(device, 'task');

  expect(getTask(device, 'task').updatedByDeviceId).toBe('restored');
});

describe('after the account changes', () => {
  let otherAccount;

  beforeEach(async () => {
    saveTask(device, 'private');
    await syncDevices(device);
    otherAccount = createAccount('other');
    device.services.syncTransport.account = otherAccount;
    await syncDevices(device);
  });

  test('nothing is uploaded', () => {
    expect(getStatus(device).failure).toBe('locationChanged');
    expect(otherAccount.batches.size).toBe(0);
  });

  test('accepting the account uploads all records', async () => {
    await device.syncEngine.setUpLocation();
    await jest.advanceTimersByTimeAsync(0);

    expect(readCloudTitles(otherAccount)).toEqual(['private']);
  });
});
