import { screen } from '@testing-library/react-native';

import { createInterval, createTask } from '@test/factories';
import { renderApp } from '@test/renderApp';
import { advanceTime, pressControl, returnToApp } from '@test/userActions';

function renderToday(calendarPermission) {
  const task = createTask({
    title: 'Write report',
    status: 'next',
    ...createInterval('14:00', '15:00'),
  });
  return renderApp({ calendarPermission, eventFixture: 'morning', records: { task: [task] } });
}

test('with access denied, Today shows tasks and a banner but no events', async () => {
  await renderToday('denied');

  expect(screen.getByText('Write report')).toBeOnTheScreen();
  expect(screen.getByText('Calendar access is off')).toBeOnTheScreen();
  expect(screen.queryByText('Workshop')).toBeNull();
});

test('the banner opens the system settings', async () => {
  const { services } = await renderToday('denied');

  await pressControl('Open Settings');

  expect(services.system.settingsOpenCount).toBe(1);
});

test('events appear after access is granted in the system settings', async () => {
  const { services } = await renderToday('denied');

  services.deviceCalendar.permission = 'granted';
  await returnToApp(services);

  expect(screen.getByText('Workshop')).toBeOnTheScreen();
});

test('the banner asks for access that was never requested', async () => {
  await renderToday('undetermined');

  await pressControl('Connect');

  expect(screen.getByText('Workshop')).toBeOnTheScreen();
});

test('a calendar read that hangs is reported', async () => {
  const { services } = await renderToday('granted');
  jest.spyOn(services.deviceCalendar, 'listEvents').mockReturnValue(new Promise(() => undefined));

  await returnToApp(services);
  await advanceTime(10_000);

  expect(screen.getByText('Couldn’t read your calendar')).toBeOnTheScreen();
});
