import { screen } from '@testing-library/react-native';

import { createRoutine, createRoutineLog } from '@dev/Scenarios/routineFactories';
import { parseInstant } from '@test/factories';
import { killApp, renderApp, startApp } from '@test/renderApp';
import { pressControl, typeText } from '@test/userActions';

async function openRoutine(fields, loggedDates = []) {
  const routine = createRoutine({ title: 'Read', ...fields });
  const routineLog = loggedDates.map((date) => createRoutineLog(routine.id, date));
  const app = await renderApp({ records: { routine: [routine], routineLog } });
  await pressControl(/^Read,/);
  return app;
}

test('skipping a missed day restores the streak', async () => {
  await openRoutine({}, ['2027-03-07', '2027-03-08', '2027-03-10']);

  await pressControl('Tuesday 9 March, Missed');
  await pressControl(/^Skipped/);

  expect(screen.getByLabelText('3-day streak')).toBeOnTheScreen();
});

test('a slip resets the streak at once', async () => {
  await openRoutine({ type: 'avoid' });

  await pressControl('I slipped');

  expect(screen.getByLabelText('0-day streak')).toBeOnTheScreen();
});

test('the timer survives the app being killed', async () => {
  const app = await openRoutine({ type: 'duration', target: 20 });
  await pressControl('Start timer');
  killApp(app);
  app.services.clock.setNow(parseInstant('2027-03-10T09:02:30'));
  await startApp(app.services);

  await pressControl('Stop timer: Read');

  expect(screen.getByText('12 of 20 min')).toBeOnTheScreen();
});

test('a timer left running overnight can log only the target, on the day it started', async () => {
  const { services, readRecords } = await openRoutine({ type: 'duration', target: 20 });
  await pressControl('Start timer');
  services.clock.setNow(parseInstant('2027-03-11T07:00'));

  await pressControl('Stop timer');
  await pressControl('Log 20 min');

  expect(readRecords('routineLog')).toMatchObject([{ date: '2027-03-10', value: 20 }]);
});

test('raising the target leaves yesterday with its old one', async () => {
  await openRoutine({ type: 'quantity', target: 1 }, ['2027-03-09']);
  await pressControl('Edit routine');
  await typeText('Daily target', '3');

  await pressControl('Save routine');

  expect(screen.getByLabelText('Tuesday 9 March, 1 of 1')).toBeOnTheScreen();
  expect(screen.getByLabelText('Wednesday 10 March, 0 of 3')).toBeOnTheScreen();
});

test('an archived routine can be restored from the Routines screen', async () => {
  await openRoutine({}, ['2027-03-09']);
  for (const name of [/^Archive routine/, 'Back', 'Browse', 'Routines']) await pressControl(name);

  await pressControl('Restore Read');

  expect(screen.getByLabelText('Read, To do, 1-day streak')).toBeOnTheScreen();
});

test('deleting a routine deletes its logs', async () => {
  const { readRecords } = await openRoutine({}, ['2027-03-09']);

  await pressControl('Delete routine');
  await pressControl('Delete');

  expect([...readRecords('routine'), ...readRecords('routineLog')]).toEqual([]);
});
