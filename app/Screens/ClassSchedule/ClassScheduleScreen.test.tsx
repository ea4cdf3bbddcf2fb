import { screen } from '@testing-library/react-native';

import { createClassEntry } from '@dev/Scenarios/sampleClasses';
import { isReloadLocked } from '@Services/System/reloadLock';
import { failNextWrite } from '@test/failNextWrite';
import { renderApp } from '@test/renderApp';
import { pressControl, typeText } from '@test/userActions';

async function openSchedule(classEntry = []) {
  const app = await renderApp({ records: { classEntry } });
  await pressControl('Browse');
  await pressControl(/^Class schedule/);
  return app;
}

async function fillNewClass() {
  await pressControl('Add a class');
  await typeText('Class name', 'Algebra');
  await pressControl('Wednesday');
  await typeText('Starts', '13:00');
}

test('a new class appears on Today with its time and room', async () => {
  await openSchedule();

  await fillNewClass();
  await typeText('Room', 'B204');
  await pressControl('Save class');
  await pressControl('Back');
  await pressControl('Today');

  expect(screen.getByLabelText('Algebra, 13:00–14:00, B204')).toBeOnTheScreen();
});

test('a new class gets a color that no other class has', async () => {
  await openSchedule([createClassEntry({ color: 'violet' })]);

  await pressControl('New class');

  expect(screen.getByLabelText('Blue')).toBeChecked();
});

test('a class that ends before it starts is refused beside the field', async () => {
  const { readRecords } = await openSchedule();

  await fillNewClass();
  await typeText('Ends', '12:00');
  await pressControl('Save class');

  expect(screen.getByText('The class must end after it starts.')).toBeOnTheScreen();
  expect(readRecords('classEntry')).toEqual([]);
});

test('a failed save keeps the input', async () => {
  const { runtime } = await openSchedule();
  await fillNewClass();

  failNextWrite(runtime);
  await pressControl('Save class');

  expect(screen.getByLabelText('Class name')).toHaveDisplayValue('Algebra');
});

test('one date is canceled from Today', async () => {
  const { readRecords } = await renderApp({
    records: { classEntry: [createClassEntry({ title: 'Algebra', weekday: 3 })] },
  });

  await pressControl(/^Algebra/);
  await pressControl(/^Cancel this date/);

  expect(readRecords('classEntry')).toMatchObject([{ excludedDates: ['2027-03-10'] }]);
});

test('a canceled date is restored in the form', async () => {
  const { readRecords } = await openSchedule([
    createClassEntry({ title: 'Algebra', excludedDates: ['2027-03-17'] }),
  ]);

  await pressControl(/^Algebra, \d/);
  await pressControl('Restore Wednesday 17 March');
  await pressControl('Save class');

  expect(readRecords('classEntry')).toMatchObject([{ excludedDates: [] }]);
});

test('deleting the only class shows the empty state', async () => {
  await openSchedule([createClassEntry({ title: 'Algebra' })]);

  await pressControl(/^Algebra, \d/);
  await pressControl('Delete class');

  expect(screen.getByText('No classes yet')).toBeOnTheScreen();
});

test('unsaved input postpones a reload', async () => {
  await openSchedule();

  await fillNewClass();

  expect(isReloadLocked()).toBe(true);
});
