import { screen } from '@testing-library/react-native';

import { createRoutine } from '@dev/Scenarios/routineFactories';
import { failNextWrite } from '@test/failNextWrite';
import { renderApp } from '@test/renderApp';
import { pressControl, returnToApp, typeText } from '@test/userActions';

const MONDAY_MORNING = '2027-01-11T10:00';

async function openNewRoutineForm() {
  const app = await renderApp({ now: MONDAY_MORNING });
  await pressControl('Browse');
  await pressControl('Routines');
  await pressControl('New routine');
  await typeText('Name', 'Long ride');
  return app;
}

test('a Sunday routine created on a Monday appears under Other days with "Sun"', async () => {
  await openNewRoutineForm();
  for (const weekday of ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday']) {
    await pressControl(weekday);
  }

  await pressControl('Save routine');

  const texts = screen.getAllByText(/^(Today|Other days|Long ride|Sun)$/);
  expect(texts.map((text) => text.props.children)).toEqual(['Other days', 'Long ride', 'Sun']);
});

test('a Sunday routine appears on Today only on Sunday', async () => {
  const routine = [createRoutine({ title: 'Long ride', days: [0] })];
  const { services } = await renderApp({ now: MONDAY_MORNING, records: { routine } });
  expect(screen.queryByText('Long ride')).toBeNull();

  await returnToApp(services, '2027-01-17T08:00');

  expect(screen.getByLabelText('Mark done: Long ride')).toBeOnTheScreen();
});

test('a zero target is refused beside the field', async () => {
  const { readRecords } = await openNewRoutineForm();
  await pressControl('Duration');
  await typeText('Minutes a day', '0');

  await pressControl('Save routine');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a number above 0.');
  expect(readRecords('routine')).toEqual([]);
});

test('a failed save keeps the form and its input', async () => {
  const { runtime } = await openNewRoutineForm();
  failNextWrite(runtime);

  await pressControl('Save routine');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Long ride');
});
