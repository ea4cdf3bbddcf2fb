import { createAppRuntime } from '@Background/appRuntime';
import { handleNotificationPresses } from '@Background/Notifications/handleNotificationPresses';
import { readRoutineLogs } from '@Database/routineQueries';
import { createRoutine } from '@dev/Scenarios/routineFactories';
import { toLocalDate } from '@Domain/Time/instant';
import { createCheckInCommand } from '@Store/routineLogging';
import { runCommand } from '@Store/runCommand';
import { createTestServices } from '@test/createTestServices';
import { parseInstant } from '@test/factories';

const MONDAY = '2027-01-11';

let runtime;

async function startRuntime(routineFields = {}, entitlement = 'trial') {
  const routine = [createRoutine({ id: 'floss', reminderTime: '23:30', ...routineFields })];
  const options = { now: `${MONDAY}T10:00`, records: { routine }, entitlement };
  runtime = createAppRuntime(await createTestServices(options));
  handleNotificationPresses(runtime.services.notifier, () => runtime);
  await runtime.flushBackgroundTasks();
}

async function listReminders() {
  await runtime.flushBackgroundTasks();
  const notifications = await runtime.services.notifier.listPending();
  return notifications.filter(({ kind }) => kind === 'routineReminder');
}

async function listReminderDates() {
  return (await listReminders()).map(({ triggerAt }) => toLocalDate(triggerAt));
}

afterEach(() => runtime.stopBackgroundTasks());

test('reminds only on due days', async () => {
  await startRuntime({ days: [3] });

  expect(await listReminderDates()).toEqual(['2027-01-13', '2027-01-20']);
});

test('a day that has succeeded has no reminder', async () => {
  await startRuntime();

  runCommand(runtime, createCheckInCommand(runtime.database, 'floss', MONDAY));

  expect((await listReminderDates())[0]).toBe('2027-01-12');
});

test('a delivered reminder is withdrawn when its day succeeds', async () => {
  await startRuntime();
  runtime.services.clock.setNow(parseInstant(`${MONDAY}T23:40`));

  runCommand(runtime, createCheckInCommand(runtime.database, 'floss', MONDAY));
  await runtime.flushBackgroundTasks();

  expect(await runtime.services.notifier.listDelivered()).toEqual([]);
});

test('marking last Friday done keeps the reminder for today', async () => {
  await startRuntime();

  runCommand(runtime, createCheckInCommand(runtime.database, 'floss', '2027-01-08'));

  expect((await listReminderDates())[0]).toBe(MONDAY);
});

test('Done on the Monday reminder logs Monday when it is pressed on Tuesday', async () => {
  await startRuntime();
  runtime.services.clock.setNow(parseInstant('2027-01-12T00:15'));
  await runtime.flushBackgroundTasks();

  await runtime.services.notifier.pressNotification(`routineReminder:floss:${MONDAY}`, 'Done');

  expect(readRoutineLogs(runtime.database, 'floss')).toMatchObject([{ date: MONDAY, value: 1 }]);
});

test('the reminder of an avoid routine has no action', async () => {
  await startRuntime({ type: 'avoid' });

  expect((await listReminders())[0].actions).toEqual([]);
});

test('a lapsed subscription has no routine reminders', async () => {
  await startRuntime({}, 'lapsed');

  expect(await listReminders()).toEqual([]);
});
