import { createAppRuntime } from '@Background/appRuntime';
import { readConflicts } from '@Database/conflictQueries';
import { queryRecords } from '@Database/recordQueries';
import type { FakeCloudAccount } from '@dev/Fakes/FakeSyncTransport';
import { parseBatch } from '@Domain/Sync/batchFormat';
import type { Task } from '@Domain/Tasks/task';
import { commitChanges } from '@Store/commitChanges';
import { getTask } from '@Store/getTask';
import { createTestServices, type TestOptions, type TestServices } from '@test/createTestServices';
import { createTask } from '@test/factories';

export type Device = Awaited<ReturnType<typeof launchDevice>>;

export function createAccount(id = 'account'): FakeCloudAccount {
  return { id, batches: new Map() };
}

/** Starts the real runtime, and waits for the cycle that runs at start. Requires fake timers. */
async function launchDevice(services: TestServices) {
  const device = { ...createAppRuntime(services), services };
  await jest.advanceTimersByTimeAsync(0);
  return device;
}

export async function startDevice(account: FakeCloudAccount, options?: TestOptions) {
  const services = await createTestServices(options);
  services.syncTransport.account = account;
  return launchDevice(services);
}

export function restartDevice(device: Device) {
  device.stopBackgroundTasks();
  return launchDevice(device.services);
}

/** Runs one cycle on each device, in order. */
export async function syncDevices(...devices: Device[]) {
  for (const device of devices) await device.syncEngine.requestSync();
}

/** Starts two devices that have both synced `records`. */
export async function startDevicePair(records: TestOptions['records']) {
  const account = createAccount();
  const deviceA = await startDevice(account, { records });
  return { account, deviceA, deviceB: await startDevice(account) };
}

/** Creates or edits a task, one millisecond after the previous action. */
export function saveTask(device: Device, id: string, fields: Partial<Task> = {}) {
  jest.advanceTimersByTime(1);
  const record = { ...(getTask(device, id) ?? createTask({ id, title: id })), ...fields };
  commitChanges(device, [{ type: 'task', record }], 'local');
}

export function deleteTask(device: Device, id: string) {
  saveTask(device, id, { deletedAt: device.services.clock.getNow() });
}

export function readTitles(device: Device) {
  return queryRecords(device.database, 'task', 'WHERE is_deleted = 0')
    .map((task) => task.title)
    .sort();
}

export function readLosingVersions(device: Device) {
  return readConflicts(device.database, 100).map((conflict) => conflict.record);
}

export function getStatus(device: Device) {
  return device.syncEngine.statusStore.getState();
}

/** Returns the title of every task version in the cloud. */
export function readCloudTitles(account: FakeCloudAccount) {
  return [...account.batches.values()]
    .flatMap(parseBatch)
    .flatMap((change) => (change.type === 'task' ? change.record.title : []))
    .sort();
}
