import { act, screen } from '@testing-library/react-native';

import { hasTimeSlot } from '@Domain/Tasks/timeSlot';
import { createInterval, createTask } from '@test/factories';
import { renderApp } from '@test/renderApp';
import { pressControl, typeText } from '@test/userActions';

/** Renders Today at 08:50, with an event from 09:00 to 12:00. */
function renderToday(taskFields, options = {}) {
  const task = taskFields.map((fields) => createTask({ status: 'next', ...fields }));
  return renderApp({ eventFixture: 'morning', records: { task }, ...options });
}

test('the card shows the free time and the number of tasks that fit', async () => {
  await renderToday([{ estimateMin: 60 }, { estimateMin: 30 }, { estimateMin: 600 }]);

  expect(screen.getByText('9 h free · 2 tasks fit')).toBeOnTheScreen();
});

test('a free gap schedules the chosen task, with Undo', async () => {
  const { readRecords } = await renderToday([{ title: 'Report', estimateMin: 45 }]);
  await pressControl('9 h free, 1 task fits');

  await pressControl(/^Schedule Report/);
  expect(readRecords('task')[0]).toMatchObject(createInterval('12:00', '12:45'));

  await pressControl('Undo');
  expect(readRecords('task')[0].start).toBeUndefined();
});

test('a new task in a free gap ends where the gap does', async () => {
  const { readRecords, runtime } = await renderToday([
    { estimateMin: 10 },
    createInterval('12:45', '21:00'),
  ]);
  await act(async () => runtime.settingsStore.updateState({ defaultEstimateMin: 60 }));
  await pressControl('45 min free, 1 task fits');
  await pressControl('New task at 12:00');

  await typeText('What will you do?', 'Revise');
  await pressControl('Schedule');

  expect(readRecords('task').find(({ title }) => title === 'Revise')).toMatchObject({
    status: 'next',
    ...createInterval('12:00', '12:45'),
  });
});

test('a deliberate overlap can be kept, which removes the replan offer', async () => {
  await renderToday([createInterval('10:00', '11:00')]);

  await pressControl('Keep as planned');

  expect(screen.queryByText('Replan')).toBeNull();
});

test('Replan moves only the missed and the conflicting task', async () => {
  const { readRecords } = await renderToday([
    { title: 'Missed', ...createInterval('15:00', '15:30', '2027-03-09') },
    { title: 'Conflicting', ...createInterval('10:00', '11:00') },
    { title: 'Unscheduled' },
  ]);

  await pressControl('2 tasks need a new time. Replan');
  await pressControl('Confirm 2 tasks');

  expect(readRecords('task').filter(hasTimeSlot)).toMatchObject([
    { title: 'Missed', ...createInterval('12:00', '12:30') },
    { title: 'Conflicting', ...createInterval('12:30', '13:30') },
  ]);
});

test('the deadline warning lists the tasks that are due', async () => {
  await renderToday([
    { title: 'Thesis', due: '2027-03-11', estimateMin: 24 * 60 },
    { title: 'Essay', due: '2027-03-15' },
  ]);

  await pressControl('24 h due by tomorrow, 22 h free. Show');

  expect(screen.getByText('2 h short')).toBeOnTheScreen();
  expect(screen.getByText('Thesis')).toBeOnTheScreen();
  expect(screen.queryByText('Essay')).toBeNull();
});

test('the free tier shows neither alerts nor tasks for a gap', async () => {
  await renderToday([createInterval('07:00', '08:00')], { entitlement: 'none' });

  expect(screen.getByText('9 h free')).toBeOnTheScreen();
  expect(screen.queryByText('1 task fits')).toBeNull();
  expect(screen.queryByText('Replan')).toBeNull();
});
