import { screen } from '@testing-library/react-native';

import * as appTextModule from '@Components/Base/AppText';
import { createInterval, createTask, parseInstant } from '@test/factories';
import { killApp, renderApp, startApp } from '@test/renderApp';
import { advanceTime, pressControl, returnToApp } from '@test/userActions';

async function openSetup() {
  const task = createTask({
    title: 'Report',
    status: 'next',
    estimateMin: 45,
    ...createInterval('10:00', '10:45', '2027-01-11'),
  });
  const app = await renderApp({ now: '2027-01-11T10:00', records: { task: [task] } });
  await pressControl('Focus on Report');
  return app;
}

/** Starts 25/5 x4 at exactly 10:00. */
async function startDefaultSession() {
  const app = await openSetup();
  app.services.clock.setNow(parseInstant('2027-01-11T10:00'));
  await pressControl('Start session');
  return app;
}

afterEach(() => jest.restoreAllMocks());

test('finishing a 25/5 x1 session adds 25 minutes today and starts a streak', async () => {
  const { services } = await openSetup();
  for (let tapCount = 0; tapCount < 3; tapCount += 1) await pressControl('Decrease cycles');
  await pressControl('Start session');
  await returnToApp(services, '2027-01-11T10:26');
  expect(screen.getByText('Session complete')).toBeOnTheScreen();

  await pressControl('Stats');

  expect(screen.getByLabelText('Today: 25 min')).toBeOnTheScreen();
  expect(screen.getByLabelText('Streak: 1 day')).toBeOnTheScreen();
});

test('after a kill at 10:05, the app opens at 10:27 in the break, with 25 minutes credited', async () => {
  const app = await startDefaultSession();
  await returnToApp(app.services, '2027-01-11T10:05');
  killApp(app);
  app.services.clock.setNow(parseInstant('2027-01-11T10:27'));

  await startApp(app.services);
  await pressControl('Return to focus session');

  expect(screen.getByRole('timer')).toHaveTextContent('Break03:00Work at 10:30');
  expect(screen.getByText('25 of 45 min focused')).toBeOnTheScreen();
});

test('a tick renders only the countdown', async () => {
  const renderText = jest.spyOn(appTextModule, 'AppText');
  await startDefaultSession();
  await advanceTime(5_000);
  renderText.mockClear();

  await advanceTime(1_000);

  const renderedTexts = new Set(renderText.mock.calls.map(([props]) => props.children));
  expect(renderedTexts).toEqual(new Set(['24:54']));
});

test('the task can be completed during the session', async () => {
  const { readRecords } = await startDefaultSession();

  await pressControl('Complete Report');

  expect(readRecords('task')[0].status).toBe('done');
});

test('task detail shows the minutes of an ended session against the estimate', async () => {
  const { services } = await startDefaultSession();
  await returnToApp(services, '2027-01-11T10:12');
  await pressControl('End');
  await pressControl('Done');

  await pressControl(/^Report/);

  expect(screen.getByLabelText('Start focus, 12 of 45 min focused')).toBeOnTheScreen();
});

test('starting from a task again opens the running session', async () => {
  await startDefaultSession();
  await pressControl('Minimize');

  await pressControl('Focus on Report');

  expect(screen.getByLabelText('Pause')).toBeOnTheScreen();
});
