import { MAX_NOTES_LENGTH } from '@Constants/limits';
import { markCommandApplied, readRecentCommandIds } from '@Database/appliedCommandQueries';
import { readOpenSessions } from '@Database/focusQueries';
import { readRoutineLogs } from '@Database/routineQueries';
import { createRoutine } from '@dev/Scenarios/routineFactories';
import { createTestRuntime } from '@test/createTestServices';
import { parseInstant } from '@test/factories';
import { failNextWrite } from '@test/failNextWrite';

import { watchExternalCommands } from './watchExternalCommands';

const NOW = '2027-03-10T08:50';
const WATER = createRoutine({ id: 'water', type: 'quantity', target: 8 });
const LOG_WATER = { type: 'logRoutine', payload: { routineId: 'water' } };
const START_FOCUS = { type: 'startFocus', payload: {} };

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] }));
afterEach(() => {
  jest.clearAllTimers();
  jest.restoreAllMocks();
});

async function createDevice(options = {}) {
  const runtime = await createTestRuntime({ now: NOW, records: { routine: [WATER] }, ...options });
  const { commandQueue, snapshotPublisher } = runtime.services;
  return {
    runtime,
    commandQueue,
    snapshotPublisher,
    enqueueCommand: (id, body, time = NOW) =>
      commandQueue.enqueueJson(JSON.stringify({ id, createdAt: parseInstant(time), ...body })),
    listLogDates: () => readRoutineLogs(runtime.database, 'water').map((log) => log.date),
    async runWatcher() {
      const task = watchExternalCommands(runtime);
      await task.flush();
      task.stop();
    },
  };
}

test('a press from yesterday counts for yesterday', async () => {
  const device = await createDevice();
  device.enqueueCommand('press', LOG_WATER, '2027-03-09T23:59');

  await device.runWatcher();

  expect(device.listLogDates()).toEqual(['2027-03-09']);
});

test('a command that is delivered twice is applied once', async () => {
  const device = await createDevice();
  device.enqueueCommand('press', LOG_WATER);
  device.enqueueCommand('press', LOG_WATER);

  await device.runWatcher();

  expect(device.listLogDates()).toEqual(['2027-03-10']);
});

test('unusable commands are removed and do not block a later one', async () => {
  const device = await createDevice();
  for (const json of ['', 'null', '{"id":"trunc']) device.commandQueue.enqueueJson(json);
  device.enqueueCommand('unknown', { type: 'eraseEverything', payload: {} });
  device.enqueueCommand('expired', START_FOCUS, '2027-03-10T08:00');
  device.enqueueCommand('deleted', { type: 'logRoutine', payload: { routineId: 'missing' } });
  device.enqueueCommand('press', LOG_WATER);

  await device.runWatcher();

  expect(device.listLogDates()).toEqual(['2027-03-10']);
  expect(device.commandQueue.listEntries()).toEqual([]);
});

test('commands are applied in the order of their creation', async () => {
  const device = await createDevice();
  device.enqueueCommand('pause', { type: 'updateFocus', payload: { transition: 'pause' } });
  device.enqueueCommand('start', START_FOCUS, '2027-03-10T08:49:40');

  await device.runWatcher();

  expect(readOpenSessions(device.runtime.database)).toMatchObject([
    { state: 'paused', offsetMs: 20_000 },
  ]);
});

test('a command whose write fails is reported, and applied on the next foreground', async () => {
  const device = await createDevice();
  watchExternalCommands(device.runtime);
  failNextWrite(device.runtime);

  device.enqueueCommand('press', LOG_WATER);
  await jest.advanceTimersByTimeAsync(5_000);
  expect(device.runtime.overlayRequestStore.getState().pendingRequest.kind).toBe('error');

  device.runtime.events.emit('foreground');
  expect(device.listLogDates()).toEqual(['2027-03-10']);
});

test('a command stays queued until a snapshot that includes it is published', async () => {
  const device = await createDevice();
  jest.spyOn(console, 'warn').mockImplementation();
  jest.spyOn(device.snapshotPublisher, 'publishSnapshot').mockRejectedValueOnce(new Error());
  device.enqueueCommand('press', LOG_WATER);

  await device.runWatcher();
  expect(device.commandQueue.listEntries()).toHaveLength(1);

  await device.runWatcher();
  expect(device.commandQueue.listEntries()).toEqual([]);
  expect(device.listLogDates()).toEqual(['2027-03-10']);
});

test('a resent command is acknowledged again after 100 newer ones', async () => {
  const device = await createDevice();
  markCommandApplied(device.runtime.database, 'watch:press', parseInstant(NOW));
  for (let index = 0; index < 100; index += 1)
    markCommandApplied(device.runtime.database, `other${index}`, parseInstant(NOW));
  device.enqueueCommand('watch:press', LOG_WATER);

  await device.runWatcher();

  expect(device.snapshotPublisher.lastSnapshot.appliedCommandIds).toContain('watch:press');
});

test('ids older than 30 days are pruned, except those from the watch', async () => {
  const { runtime, runWatcher } = await createDevice();
  markCommandApplied(runtime.database, 'old', parseInstant('2027-02-01T08:00'));
  markCommandApplied(runtime.database, 'watch:old', parseInstant('2027-02-01T08:00'));
  markCommandApplied(runtime.database, 'recent', parseInstant('2027-02-15T08:00'));

  await runWatcher();

  expect(readRecentCommandIds(runtime.database, 10)).toEqual(['recent', 'watch:old']);
});

test('an old applied command that is still queued is not applied again', async () => {
  const device = await createDevice();
  markCommandApplied(device.runtime.database, 'old', parseInstant('2027-02-01T08:00'));
  device.enqueueCommand('old', LOG_WATER, '2027-02-01T08:00');

  await device.runWatcher();

  expect(device.listLogDates()).toEqual([]);
});

test.each([
  ['with Pro', 'paid', NOW, [{ workMin: 40 }]],
  ['without Pro', 'lapsed', NOW, []],
  ['two minutes late', 'paid', '2027-03-10T08:48', []],
])('Start Pomodoro %s', async (_description, entitlement, time, expectedSessions) => {
  const device = await createDevice({ entitlement, settings: { focusWorkMin: 40 } });
  device.enqueueCommand('first', START_FOCUS, time);
  device.enqueueCommand('second', START_FOCUS, time);

  await device.runWatcher();

  expect(readOpenSessions(device.runtime.database)).toMatchObject(expectedSessions);
});

test('a started session is published without the debounce delay', async () => {
  const device = await createDevice();
  watchExternalCommands(device.runtime);

  device.enqueueCommand('start', START_FOCUS);
  await jest.advanceTimersByTimeAsync(0);

  expect(device.snapshotPublisher.lastSnapshot.countdown.phases[0].label).toBe('Work · 1 of 4');
});

test('a changed accent color is published', async () => {
  const { runtime, snapshotPublisher } = await createDevice();
  await watchExternalCommands(runtime).flush();

  runtime.settingsStore.updateState({ accent: 'teal' });
  await jest.advanceTimersByTimeAsync(1_000);

  expect(snapshotPublisher.lastSnapshot.palette.accent.light).toBe('#087F8C');
});

test('dictation reaches the Inbox without opening a sheet', async () => {
  const { runtime, enqueueCommand, runWatcher } = await createDevice();
  enqueueCommand(
    'watch:1',
    { type: 'captureDictation', payload: { text: 'Buy stamps' } },
    '2027-03-01T08:00',
  );

  await runWatcher();

  expect([...runtime.recordStore.getState().tasks.values()]).toMatchObject([
    { title: 'Buy stamps', status: 'inbox' },
  ]);
  expect(runtime.overlayRequestStore.getState().pendingRequest).toBeUndefined();
});

test.each([
  ['blank', ' \n', 'no text or link'],
  ['oversized', 'a'.repeat(MAX_NOTES_LENGTH + 1), 'up to 200,000 characters'],
])('a share that is %s is refused with the reason', async (_description, text, expectedReason) => {
  const { runtime, enqueueCommand, runWatcher } = await createDevice();
  enqueueCommand('share', { type: 'captureShare', payload: { text } });

  await runWatcher();

  expect(runtime.recordStore.getState().tasks.size).toBe(0);
  expect(runtime.overlayRequestStore.getState().pendingRequest.error.message).toContain(
    expectedReason,
  );
});
