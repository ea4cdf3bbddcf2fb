import { screen } from '@testing-library/react-native';

import { createInterval, createTask } from '@test/factories';
import { renderApp } from '@test/renderApp';
import { advanceTime, pressControl, typeText } from '@test/userActions';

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

test('a task that starts during an event shows its own start time', async () => {
  await renderWithTask(createInterval('11:00', '11:15'), { eventFixture: 'morning' });

  expect(screen.getByText('11:00')).toBeOnTheScreen();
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

test('a day whose tasks are all completed shows their count', async () => {
  await renderWithTask({ due: '2027-03-10' });

  await pressControl('Complete Report');

  expect(screen.getByText('1 task done')).toBeOnTheScreen();
});

test('“Unschedule all” clears every unfinished block', async () => {
  const task = ['2027-03-08', '2027-03-09'].map((date) =>
    createTask({ status: 'next', ...createInterval('13:00', '14:00', date) }),
  );
  const { readRecords } = await renderApp({ records: { task } });

  await pressControl('Unschedule all');

  expect(readRecords('task').map(({ start }) => start)).toEqual([undefined, undefined]);
});

test('moving overdue tasks leaves today’s due date unchanged', async () => {
  const task = ['2027-03-08', '2027-03-09', '2027-03-10'].map((due) =>
    createTask({ status: 'next', due }),
  );
  const { readRecords } = await renderApp({ records: { task } });

  await pressControl('Move 2 overdue');
  await pressControl('Tomorrow');

  expect(
    readRecords('task')
      .map(({ due }) => due)
      .sort(),
  ).toEqual(['2027-03-10', '2027-03-11', '2027-03-11']);
});

describe('while another tab completes a task', () => {
  async function completeInNextActions() {
    await renderWithTask({ due: '2027-03-10' });
    await pressControl('Next');
    await pressControl('Complete Report');
  }

  test('Today does not render', async () => {
    await completeInNextActions();

    expect(screen.getByText('Due and flagged', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  test('Today is current on return', async () => {
    await completeInNextActions();

    await pressControl('Today');

    expect(screen.queryByText('Due and flagged')).toBeNull();
  });
});

test('shows a title that was edited while the task’s detail covered Today', async () => {
  await renderWithTask({ due: '2027-03-10' });
  await pressControl('Report');
  await typeText('Title', 'Annual report');

  await pressControl('Back');

  expect(screen.getByLabelText('Annual report, Due today')).toBeOnTheScreen();
});

test('the review day offers the weekly review', async () => {
  await renderWithTask({}, { now: '2027-03-12T09:00' });

  await pressControl('Start');

  expect(screen.getByLabelText('Start review')).toBeOnTheScreen();
});
