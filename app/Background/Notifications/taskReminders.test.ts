import { getTask } from '@Store/getTask';
import { createInterval, parseInstant } from '@test/factories';
import { failNextWrite } from '@test/failNextWrite';
import { editTask, listPending, startRuntime } from '@test/notificationRuntime';

import { createRuntimeLoader } from '../appRuntime';
import { handleNotificationPresses } from './handleNotificationPresses';

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick'] }));

/** Returns the runtime that the press starts. */
async function pressWhileClosed(runtime, localDateTime, actionLabel) {
  const { services } = runtime;
  runtime.stopBackgroundTasks();
  services.clock.setNow(parseInstant(localDateTime));
  const getRuntime = createRuntimeLoader(services);
  handleNotificationPresses(services.notifier, getRuntime);
  await services.notifier.pressNotification('task:vet', actionLabel);
  getRuntime().stopBackgroundTasks();
  return getRuntime();
}

describe('task reminder', () => {
  test('a reminder on an earlier day names the date', async () => {
    const runtime = await startRuntime();

    editTask(runtime, {
      ...createInterval('11:00', '11:30', '2027-03-12'),
      reminderOffsetMin: 24 * 60,
    });

    expect(await listPending(runtime, 'taskReminder')).toMatchObject([
      { triggerAt: parseInstant('2027-03-11T11:00'), body: 'Fri 12 Mar · 11:00–11:30' },
    ]);
  });

  test.each([
    { status: 'done' },
    { status: 'trashed' },
    { status: 'someday' },
    { reminderOffsetMin: undefined },
    { start: undefined },
  ])('is canceled by %p', async (patch) => {
    const runtime = await startRuntime();

    editTask(runtime, patch);

    expect(await listPending(runtime, 'taskReminder')).toEqual([]);
  });

  test('leaves the screen when its task is completed in the app', async () => {
    const runtime = await startRuntime();
    runtime.services.clock.setNow(parseInstant('2027-03-10T11:05'));

    editTask(runtime, { status: 'done' });
    await runtime.flushBackgroundTasks();

    expect(await runtime.services.notifier.listDelivered()).toEqual([]);
  });

  test('Done completes the task while the app is closed', async () => {
    const runtime = await pressWhileClosed(await startRuntime(), '2027-03-10T11:02', 'Done');

    expect(getTask(runtime, 'vet').status).toBe('done');
  });

  test('returns with the cause if Done cannot be saved', async () => {
    const runtime = await startRuntime();
    failNextWrite(runtime);

    await pressWhileClosed(runtime, '2027-03-10T11:02', 'Done');

    expect(await runtime.services.notifier.listDelivered()).toMatchObject([
      { title: 'Call vet', body: expect.stringContaining('out of storage') },
    ]);
  });

  test('each Snooze reminds again ten minutes later while the app is closed', async () => {
    const runtime = await startRuntime();

    await pressWhileClosed(runtime, '2027-03-10T11:02', 'Snooze 10 min');
    await pressWhileClosed(runtime, '2027-03-10T11:15', 'Snooze 10 min');

    expect(await listPending(runtime, 'taskReminder')).toMatchObject([
      { triggerAt: parseInstant('2027-03-10T11:25'), body: '11:00–11:30' },
    ]);
  });
});
