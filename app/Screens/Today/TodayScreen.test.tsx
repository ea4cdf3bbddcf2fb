import { screen } from '@testing-library/react-native';

import { createInterval, createTask } from '@test/factories';
import { renderApp } from '@test/renderApp';
import { advanceTime, pressControl } from '@test/userActions';

function renderWithTask(fields, options = {}) {
  return renderApp({
    records: { task: [createTask({ title: 'Report', status: 'next', ...fields })] },
    ...options,
  });
}

test('a scheduled, due and flagged task appears once', async () => {
  await renderWithTask({ due: '2027-03-10', flagged: true, ...createInterval('13:00', '14:00') });

  expect(screen.getAllByText('Report')).toHaveLength(1);
});

test('an event that overlaps a task opens in the system calendar', async () => {
  const { services } = await renderWithTask(createInterval('09:00', '09:15'), {
    eventFixture: 'morning',
  });

  await pressControl('Workshop');

  expect(services.deviceCalendar.openedEvents).toMatchObject([{ title: 'Workshop' }]);
});

test('a task that overlaps an event opens its detail', async () => {
  await renderWithTask(createInterval('09:00', '09:15'), { eventFixture: 'morning' });

  await pressControl('Report');

  expect(screen.getByLabelText('Title')).toHaveTextContent('Report');
});

test('shows the free time between an event and a task', async () => {
  await renderWithTask(createInterval('13:45', '14:00'), { eventFixture: 'morning' });

  expect(screen.getByText('1 h 45 min free')).toBeOnTheScreen();
});

test('Undo reopens a completed task', async () => {
  const { readRecords } = await renderWithTask({ due: '2027-03-10' });
  await pressControl('Complete Report');
  expect(readRecords('task')[0].status).toBe('done');

  await pressControl('Undo');

  expect(readRecords('task')[0].status).toBe('next');
});

test('an unfinished block from yesterday can be unscheduled', async () => {
  const { readRecords } = await renderWithTask(createInterval('13:00', '14:00', '2027-03-09'));

  await pressControl('Unschedule Report');

  expect(readRecords('task')[0].start).toBeUndefined();
});

test('rescheduling an unfinished block proposes the same time today', async () => {
  const { readRecords } = await renderWithTask(createInterval('13:00', '14:00', '2027-03-09'));

  await pressControl('Reschedule Report');
  await pressControl('Save time');

  expect(readRecords('task')[0]).toMatchObject(createInterval('13:00', '14:00', '2027-03-10'));
});

test('a waiting task appears on its follow-up date', async () => {
  await renderWithTask({ status: 'waiting', followUpDate: '2027-03-10' });

  expect(screen.getByLabelText('Report, Follow up today')).toBeOnTheScreen();
});

test('the day strip shows another day', async () => {
  await renderWithTask({ status: 'inbox', due: '2027-03-12' });

  await pressControl('Friday 12 March');

  expect(screen.getByText('Report')).toBeOnTheScreen();
});

test('moves to the new day at midnight', async () => {
  await renderApp({ now: '2027-03-10T23:59' });

  await advanceTime(60_000);

  expect(screen.getByText('Thursday 11 March')).toBeOnTheScreen();
});
