import { HOUR_MS, MINUTE_MS } from '@Domain/Time/instant';
import { loadCalendarEvents } from '@Store/loadCalendarEvents';
import { createInterval } from '@test/factories';
import {
  createAccount,
  getStatus,
  readCloudTitles,
  restartDevice,
  saveTask,
  startDevice,
  syncDevices,
} from '@test/sync/syncDevices';

import { FAULTY_RESPONSES, injectServiceFaults } from './injectFaults';

let account, device;

beforeEach(async () => {
  jest.useFakeTimers();
  account = createAccount();
  device = await startDevice(account, { entitlement: 'paid' });
});
afterEach(() => jest.clearAllTimers());

describe.each(Object.entries(FAULTY_RESPONSES))('when every service %s', (_fault, respond) => {
  async function recoverServices() {
    jest.restoreAllMocks();
    device.services.system.setForeground(true);
    await jest.advanceTimersByTimeAsync(2 * MINUTE_MS);
  }

  beforeEach(async () => {
    injectServiceFaults(device.services, respond);
    device = await restartDevice(device);
    saveTask(device, 'call', { ...createInterval('11:00', '11:30'), reminderOffsetMin: 0 });
    await jest.advanceTimersByTimeAsync(2 * MINUTE_MS);
  });

  test('the subscription stays active', () => {
    expect(device.entitlementStore.getState().source).toBe('paid');
  });

  test('notifications report the failure', () => {
    expect(device.notificationStore.getState().issue).toBe('failed');
  });

  test('sync reports the failure and keeps the edit', () => {
    expect(getStatus(device)).toMatchObject({ failure: 'unavailable', pendingCount: 1 });
  });

  test('a calendar query resolves as failed', async () => {
    const query = loadCalendarEvents(device, { startDate: '2027-03-10', endDate: '2027-03-10' });
    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(await query).toEqual({ status: 'failed', events: [] });
  });

  test('the reminder is scheduled after recovery', async () => {
    await recoverServices();

    expect((await device.services.notifier.listPending())[0].id).toBe('task:call');
  });

  test('the edit is uploaded after recovery', async () => {
    await recoverServices();

    expect(readCloudTitles(account)).toEqual(['call']);
  });
});

test.each([
  [6, 'unreadableBatch'],
  [8, undefined],
])('after %i days, an unreadable batch gives failure %s', async (dayCount, expectedFailure) => {
  const { clock } = device.services;
  account.batches.set('retired-1', '{"format');
  await syncDevices(device);

  clock.setNow(clock.getNow() + dayCount * 24 * HOUR_MS);
  device = await restartDevice(device);

  expect(getStatus(device).failure).toBe(expectedFailure);
});
