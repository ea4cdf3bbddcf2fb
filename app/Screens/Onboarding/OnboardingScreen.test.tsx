import { screen } from '@testing-library/react-native';

import { createInterval } from '@test/factories';
import { renderApp, restartApp } from '@test/renderApp';
import { pressControl, typeText } from '@test/userActions';

async function captureFirstTask(text: string, options = {}) {
  const app = await renderApp({
    scenario: 'first-launch',
    calendarPermission: 'undetermined',
    eventFixture: 'morning',
    ...options,
  });
  await pressControl('Try it with one task');
  await typeText('New task', text);
  await pressControl('Add to Inbox');
  return app;
}

async function clarifyAsNextAction() {
  await pressControl('Next action');
  await pressControl('45 min');
  await pressControl('Continue');
}

test('ends on Today with the task in the first free slot among events', async () => {
  const { readRecords } = await captureFirstTask('Call the bank');
  await clarifyAsNextAction();

  await pressControl('Connect my calendar');
  await pressControl('Confirm this time');
  await pressControl('Turn on notifications');

  expect(screen.getByText('Wednesday 10 March')).toBeOnTheScreen();
  expect(readRecords('task')).toMatchObject([
    { status: 'next', ...createInterval('12:00', '12:45') },
  ]);
});

test.each([
  [
    'late at night, proposes tomorrow morning',
    'Call the bank',
    createInterval('08:00', '08:45', '2027-03-11'),
  ],
  [
    'keeps a typed time',
    'Call the bank friday 2pm',
    createInterval('14:00', '14:45', '2027-03-12'),
  ],
])('%s', async (_behavior, text, expectedSlot) => {
  const { readRecords } = await captureFirstTask(text, { now: '2027-03-10T22:30' });
  await clarifyAsNextAction();

  await pressControl('Connect my calendar');
  await pressControl('Confirm this time');

  expect(readRecords('task')).toMatchObject([expectedSlot]);
});

test('skipping the prompts and the proposal requests and schedules nothing', async () => {
  const { services, readRecords } = await captureFirstTask('Call the bank');
  await clarifyAsNextAction();

  await pressControl('Not now');
  await pressControl('Leave it without a time');
  await pressControl('Not now');

  expect(services.deviceCalendar.permission).toBe('undetermined');
  expect(readRecords('task')[0].start).toBeUndefined();
});

test('resumes at the same step after a restart', async () => {
  const app = await captureFirstTask('Call the bank');

  await restartApp(app);

  expect(screen.getByText('Is it actionable?')).toBeOnTheScreen();
});

test('a non-actionable answer still ends on Today', async () => {
  await captureFirstTask('Learn the cello');

  await pressControl('Someday');
  await pressControl('Continue without one');
  await pressControl('Not now');
  await pressControl('Not now');

  expect(screen.getByText('Wednesday 10 March')).toBeOnTheScreen();
});
