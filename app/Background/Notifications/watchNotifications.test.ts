import { createSyncedRecord } from '@Domain/Records/syncedRecord';
import { createTask, parseInstant, SEED_COMMAND_CONTEXT } from '@test/factories';
import {
  editTask,
  listPending,
  restartRuntime,
  startRuntime,
  TASK,
} from '@test/notificationRuntime';

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick'] }));

async function returnToForeground(runtime) {
  runtime.services.notifier.calls.length = 0;
  runtime.services.system.setForeground(true);
  await runtime.flushBackgroundTasks();
}

describe('digest', () => {
  test.each([
    ['07:00', [10, 11, 12, 13, 14, 15, 16]],
    ['08:50', [11, 12, 13, 14, 15, 16, 17]],
  ])('at %s, is scheduled at 07:30 on March %j', async (time, days) => {
    const digests = await listPending(await startRuntime({ now: `2027-03-10T${time}` }), 'digest');

    expect(digests.map(({ triggerAt }) => triggerAt)).toEqual(
      days.map((day) => parseInstant(`2027-03-${day}T07:30`)),
    );
  });

  test('describes its own day', async () => {
    const task = createTask({ title: 'Pay rent', status: 'next', due: '2027-03-12' });

    const digests = await listPending(await startRuntime({ records: { task: [task] } }), 'digest');

    expect(digests.slice(0, 3).map(({ body }) => body)).toEqual([
      'Next action: Pay rent',
      '1 due\nPay rent',
      '1 overdue\nPay rent',
    ]);
  });

  test('five changes of its time and two restarts leave one digest per date', async () => {
    const runtime = await startRuntime();
    for (const digestTime of ['06:00', '09:00', '07:00', '22:00', '08:15']) {
      runtime.settingsStore.updateState({ digestTime });
      await runtime.flushBackgroundTasks();
    }
    const restartedRuntime = restartRuntime(runtime);
    await restartedRuntime.flushBackgroundTasks();

    const digests = await listPending(restartRuntime(restartedRuntime), 'digest');

    expect(digests.map(({ triggerAt }) => triggerAt)).toEqual(
      [11, 12, 13, 14, 15, 16, 17].map((day) => parseInstant(`2027-03-${day}T08:15`)),
    );
  });

  test('a later time does not repeat the digest that was delivered today', async () => {
    const runtime = await startRuntime();
    runtime.services.clock.setNow(parseInstant('2027-03-12T08:00'));

    runtime.settingsStore.updateState({ digestTime: '09:00' });

    expect((await listPending(runtime, 'digest'))[0].id).toBe('digest:2027-03-13');
  });

  test('a later time applies today if no digest was delivered', async () => {
    const runtime = await startRuntime();

    runtime.settingsStore.updateState({ digestTime: '09:00' });

    expect((await listPending(runtime, 'digest'))[0].id).toBe('digest:2027-03-10');
  });

  test('is canceled when the last task is completed', async () => {
    const runtime = await startRuntime();

    editTask(runtime, { status: 'done' });

    expect(await listPending(runtime, 'digest')).toEqual([]);
  });
});

describe('review reminder', () => {
  test('is scheduled for the next two Fridays at 16:00', async () => {
    expect(await listPending(await startRuntime(), 'reviewReminder')).toMatchObject([
      { triggerAt: parseInstant('2027-03-12T16:00') },
      { triggerAt: parseInstant('2027-03-19T16:00') },
    ]);
  });

  test('skips a week whose review is finished', async () => {
    const completedAt = parseInstant('2027-03-10T08:00');
    const reviewRun = {
      ...createSyncedRecord(SEED_COMMAND_CONTEXT),
      startedAt: completedAt,
      completedAt,
      stepsDone: [],
    };

    const runtime = await startRuntime({ records: { task: [TASK], reviewRun: [reviewRun] } });

    expect(await listPending(runtime, 'reviewReminder')).toMatchObject([
      { id: 'review:2027-03-19' },
    ]);
  });
});

describe('reconciler', () => {
  test.each([
    ['isDigestEnabled', 'digest'],
    ['isReviewReminderEnabled', 'reviewReminder'],
  ])('turning off %s cancels each %s', async (settingName, kind) => {
    const runtime = await startRuntime();

    runtime.settingsStore.updateState({ [settingName]: false });

    expect(await listPending(runtime, kind)).toEqual([]);
  });

  test('makes no call when nothing has changed', async () => {
    const runtime = await startRuntime();

    await returnToForeground(runtime);

    expect(runtime.services.notifier.calls).toEqual([]);
  });

  test.each([
    ['the time zone', ({ clock }) => jest.spyOn(clock, 'getUtcOffsetMin').mockReturnValue(-600)],
    ['the exact-alarm permission', ({ notifier }) => (notifier.canScheduleExactly = false)],
  ])(
    'schedules unchanged notifications again after a change of %s',
    async (_subject, applyChange) => {
      const runtime = await startRuntime();
      applyChange(runtime.services);

      await returnToForeground(runtime);

      expect(runtime.services.notifier.calls).toContainEqual({
        method: 'schedule',
        notificationId: 'task:vet',
      });
    },
  );

  test('applies an edit without delay when the app is left', async () => {
    const runtime = await startRuntime();
    editTask(runtime, { title: 'Call the clinic' });

    runtime.services.system.setForeground(false);
    await jest.advanceTimersByTimeAsync(0);

    expect((await runtime.services.notifier.listPending())[0].title).toBe('Call the clinic');
  });

  test('cancels everything when the permission is revoked', async () => {
    const runtime = await startRuntime();
    runtime.services.notifier.permission = 'denied';

    await returnToForeground(runtime);

    expect(await runtime.services.notifier.listPending()).toEqual([]);
  });

  test('reports a notification that fails, and still schedules the others', async () => {
    const runtime = await startRuntime();
    jest
      .spyOn(runtime.services.notifier, 'schedule')
      .mockRejectedValueOnce(new Error('Trigger limit'));

    editTask(runtime, { title: 'Call the clinic' });

    expect(await listPending(runtime, 'taskReminder')).toMatchObject([
      { title: 'Call the clinic' },
    ]);
    expect(runtime.notificationStore.getState().issue).toBe('failed');
  });

  test('a call that never returns does not block later changes', async () => {
    const runtime = await startRuntime();
    jest
      .spyOn(runtime.services.notifier, 'listPending')
      .mockReturnValueOnce(new Promise(() => undefined));
    editTask(runtime, { title: 'First edit' });
    await jest.advanceTimersByTimeAsync(30_000);

    editTask(runtime, { title: 'Second edit' });

    expect(await listPending(runtime, 'taskReminder')).toMatchObject([{ title: 'Second edit' }]);
  });
});
