import { act, render, screen } from '@testing-library/react-native';

import { createRuntimeLoader } from '@Background/appRuntime';
import { handleNotificationPresses } from '@Background/Notifications/handleNotificationPresses';
import { DeviceStyledTextInput } from '@Services/StyledTextInput/DeviceStyledTextInput';
import { createInterval, createTask, parseInstant } from '@test/factories';
import { killApp, renderApp, restartApp } from '@test/renderApp';
import { advanceTime, captureText, pressControl, returnToApp, typeText } from '@test/userActions';

import { App } from '../../App';

const records = {
  task: [
    createTask({ title: 'Call vet', reminderOffsetMin: 0, ...createInterval('11:00', '11:30') }),
  ],
};

async function listTriggerTimes({ services }, kind) {
  await advanceTime(1_000);
  const notifications = await services.notifier.listPending();
  return notifications
    .filter((notification) => notification.kind === kind)
    .map(({ triggerAt }) => triggerAt);
}

/** Ends the process, then starts it at `localDateTime` with a tap on the notification. */
async function launchFromNotification(app, localDateTime, notificationId) {
  killApp(app);
  app.services.clock.setNow(parseInstant(localDateTime));
  const getRuntime = createRuntimeLoader({
    ...app.services,
    StyledTextInput: DeviceStyledTextInput,
  });
  handleNotificationPresses(app.services.notifier, getRuntime);
  await app.services.notifier.pressNotification(notificationId);
  render(<App runtime={getRuntime()} />);
  await advanceTime(0);
}

test('"call vet today 11am" gives one notification at 11:00, which opens the task', async () => {
  const app = await renderApp({ now: '2027-01-11T10:00' });

  await captureText('call vet today 11am');
  expect(await listTriggerTimes(app, 'taskReminder')).toEqual([parseInstant('2027-01-11T11:00')]);
  await launchFromNotification(app, '2027-01-11T11:00', `task:${app.readRecords('task')[0].id}`);

  expect(screen.getByLabelText('Title')).toHaveTextContent('call vet');
});

test('the review reminder opens the weekly review from a cold start', async () => {
  const app = await renderApp({ records });

  await launchFromNotification(app, '2027-03-12T16:05', 'review:2027-03-12');

  expect(screen.getByRole('heading', { name: /^Weekly Review$/i })).toBeOnTheScreen();
});

test('the digest opens the current day', async () => {
  const app = await renderApp({ records });
  await pressControl('Saturday 13 March');
  await pressControl('Inbox');
  await returnToApp(app.services, '2027-03-11T07:31');

  await act(() => app.services.notifier.pressNotification('digest:2027-03-11'));
  await advanceTime(0);

  expect(screen.getByText('Thursday 11 March')).toBeOnTheScreen();
});

test('task detail changes the reminder', async () => {
  const app = await renderApp({ records });
  await pressControl(/^Call vet/);

  await pressControl('Reminder, At the start');
  await pressControl('15 min before');

  expect(await listTriggerTimes(app, 'taskReminder')).toEqual([parseInstant('2027-03-10T10:45')]);
});

test('Settings changes the time of the digest', async () => {
  const app = await renderApp({ records });
  await pressControl('Browse');
  await pressControl('Settings');

  await typeText('Digest time', '06:45');

  expect((await listTriggerTimes(app, 'digest'))[0]).toBe(parseInstant('2027-03-11T06:45'));
});

test('when denied, a banner leads to the settings, and reminders start after the return', async () => {
  const app = await renderApp({ records, notificationPermission: 'denied' });
  expect(await listTriggerTimes(app, 'taskReminder')).toEqual([]);
  app.services.system.openAppSettings = async () => (app.services.notifier.permission = 'granted');

  await pressControl('Open Settings');
  await returnToApp(app.services);

  expect(await listTriggerTimes(app, 'taskReminder')).toHaveLength(1);
  expect(screen.queryByText('Notifications are off')).toBeNull();
});

test('the banner asks for the permission, then for exact alarms', async () => {
  const { services } = await renderApp({ notificationPermission: 'undetermined' });
  services.notifier.canScheduleExactly = false;

  await pressControl('Turn on');
  await pressControl('Allow');

  expect(await services.notifier.getAccess()).toEqual({
    permission: 'granted',
    canScheduleExactly: true,
  });
});

test('a banner that was dismissed on Today remains only in Settings', async () => {
  const app = await renderApp({ notificationPermission: 'denied' });

  await pressControl('Dismiss');
  await restartApp(app);
  expect(screen.queryByText('Notifications are off')).toBeNull();
  await pressControl('Browse');
  await pressControl('Settings');

  expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
});
