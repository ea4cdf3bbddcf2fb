import { runInThisContext } from 'node:vm';

import { createFocusSession } from '@dev/Scenarios/routineFactories';
import { MINUTE_MS } from '@Domain/Time/instant';
import { createTask, parseInstant } from '@test/factories';
import {
  createAccount,
  readTitles,
  saveTask,
  startDevice,
  syncDevices,
} from '@test/sync/syncDevices';

// Jest gives each test file a copy of `process.env`, and Node watches `TZ` only in the original.
const processEnv = runInThisContext('process').env;
const originalTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
const TASK_START = Date.parse('2027-03-10T10:00Z');
let account, device;

async function returnToApp() {
  device.services.system.setForeground(true);
  await jest.advanceTimersByTimeAsync(1_000);
}

function changeTimeZone(timeZone) {
  processEnv.TZ = timeZone;
  return returnToApp();
}

function changeClock(localDateTime) {
  device.services.clock.setNow(parseInstant(localDateTime));
  return returnToApp();
}

async function findNextTriggerTime(kind) {
  const pending = await device.services.notifier.listPending();
  return new Date(pending.find((notification) => notification.kind === kind).triggerAt).toJSON();
}

beforeEach(async () => {
  jest.useFakeTimers();
  processEnv.TZ = 'Europe/Berlin';
  const startedAt = parseInstant('2027-03-10T08:50');
  const timeSlot = { start: TASK_START, end: TASK_START + 30 * MINUTE_MS };
  account = createAccount();
  device = await startDevice(account, {
    now: '2027-03-10T08:50',
    records: {
      task: [createTask({ id: 'call', ...timeSlot, reminderOffsetMin: 0 })],
      focusSession: [createFocusSession({ startedAt, checkpointAt: startedAt, workMin: 25 })],
    },
  });
});
afterEach(() => {
  jest.clearAllTimers();
  processEnv.TZ = originalTimeZone;
});

describe('after moving from Berlin to Los Angeles', () => {
  beforeEach(() => changeTimeZone('America/Los_Angeles'));

  test('today is the previous date', () => {
    expect(device.timeStore.getState().today).toBe('2027-03-09');
  });

  test('the widgets start at the previous date', () => {
    expect(device.services.snapshotPublisher.lastSnapshot.days[0].start).toBe(
      Date.parse('2027-03-09T08:00Z'),
    );
  });

  test('the digest keeps its wall-clock time', async () => {
    expect(await findNextTriggerTime('digest')).toBe('2027-03-10T15:30:00.000Z');
  });

  test('a task reminder keeps its instant', async () => {
    expect(await findNextTriggerTime('taskReminder')).toBe('2027-03-10T10:00:00.000Z');
  });
});

describe.each([
  ['forward', '2030-01-01T12:00'],
  ['backward', '2020-01-01T12:00'],
])('after the clock jumps %s and is corrected', (_direction, wrongTime) => {
  beforeEach(async () => {
    await changeClock(wrongTime);
    saveTask(device, 'call', { title: 'during the jump' });
    await syncDevices(device);
    await changeClock('2027-03-10T09:00');
  });

  test('the trial keeps its end', () => {
    expect(device.entitlementStore.getState()).toMatchObject({
      source: 'trial',
      trialEnds: parseInstant('2028-03-10T08:50'),
    });
  });

  test.each([
    ['digest', '2027-03-11T06:30:00.000Z'],
    ['taskReminder', '2027-03-10T10:00:00.000Z'],
    ['focusBoundary', '2027-03-10T08:15:00.000Z'],
  ])('the next %s is at %s', async (kind, expectedTime) => {
    expect(await findNextTriggerTime(kind)).toBe(expectedTime);
  });

  test('the edit from the wrong time reaches another device', async () => {
    expect(readTitles(await startDevice(account))).toEqual(['during the jump']);
  });

  test('a later edit replaces it on another device', async () => {
    const otherDevice = await startDevice(account);
    saveTask(device, 'call', { title: 'after the jump' });

    await syncDevices(device, otherDevice);

    expect(readTitles(otherDevice)).toEqual(['after the jump']);
  });
});
