import { screen } from '@testing-library/react-native';

import { createRoutine, createRoutineLog } from '@dev/Scenarios/routineFactories';
import { renderApp } from '@test/renderApp';
import { pressControl, typeText } from '@test/userActions';

function renderWithOneDayStreak() {
  const routine = createRoutine({ title: 'Water', type: 'quantity', target: 8, unit: 'glasses' });
  const routineLog = [createRoutineLog(routine.id, '2027-03-09', { value: 8 })];
  return renderApp({ records: { routine: [routine], routineLog } });
}

async function enterAmount(text) {
  await pressControl(/^Water,/);
  await pressControl('Enter amount');
  await typeText(/^Total for the day/, text);
  await pressControl('Save');
}

test('logging 8 of a target of 8 makes today a success and raises the streak by 1', async () => {
  await renderWithOneDayStreak();
  expect(screen.getByLabelText('Water, 0 of 8 glasses, 1-day streak')).toBeOnTheScreen();

  for (let tapCount = 0; tapCount < 8; tapCount += 1) await pressControl('Add 1: Water');

  expect(screen.getByLabelText('Water, 8 of 8 glasses, 2-day streak')).toBeOnTheScreen();
  expect(screen.getByText('All done')).toBeOnTheScreen();
});

test('Undo removes only the last check-in', async () => {
  await renderWithOneDayStreak();
  await pressControl('Add 1: Water');
  await pressControl('Add 1: Water');

  await pressControl('Undo');

  expect(screen.getByText('1 of 8 glasses')).toBeOnTheScreen();
});

test('an amount can be typed with a decimal comma', async () => {
  await renderWithOneDayStreak();

  await enterAmount('2,5');

  expect(screen.getByText('2.5 of 8 glasses')).toBeOnTheScreen();
});

test('a negative amount is refused beside the field', async () => {
  await renderWithOneDayStreak();

  await enterAmount('-2');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter 0 or more.');
});
