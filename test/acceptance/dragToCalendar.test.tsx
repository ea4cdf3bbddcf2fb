import { fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { measure } from 'react-native-reanimated';

import { createEvent, createInterval, createTask } from '@test/factories';
import { failNextWrite } from '@test/failNextWrite';
import { renderApp } from '@test/renderApp';
import { advanceTime, pressControl } from '@test/userActions';

const GRID_TOP = 200;
const HOUR_HEIGHT = 72;
const DRAWER_Y = GRID_TOP + 24 * HOUR_HEIGHT + 50;

// This frame shows all 24 hours without scrolling.
beforeEach(() => {
  measure.mockReturnValue({ pageX: 0, pageY: GRID_TOP, width: 390, height: 24 * HOUR_HEIGHT });
});

function getHourY(hour) {
  return GRID_TOP + hour * HOUR_HEIGHT;
}

async function openCalendar(taskFields = {}, options = {}) {
  const task = createTask({
    id: 'report',
    title: 'Report',
    status: 'next',
    estimateMin: 45,
    ...taskFields,
  });
  const app = await renderApp({ records: { task: [task] }, ...options });
  await pressControl('Browse');
  await pressControl('Calendar');
  return { ...app, task, readTask: () => app.readRecords('task')[0] };
}

async function dragTask(mode, startY, endY, endState = State.END) {
  fireGestureHandler(getByGestureTestId(`${mode}:report`), [
    { state: State.BEGAN, absoluteX: 200, absoluteY: startY },
    { state: State.ACTIVE, absoluteX: 200, absoluteY: startY },
    { state: State.ACTIVE, absoluteX: 200, absoluteY: endY },
    { state: endState, absoluteX: 200, absoluteY: endY },
  ]);
  await advanceTime(600);
}

test('a 45-minute task dragged to 10:00 gets 10:00-10:45 and keeps its due date', async () => {
  const { readTask } = await openCalendar({ due: '2027-03-12' });

  await dragTask('schedule', DRAWER_Y, getHourY(10));

  expect(readTask()).toMatchObject({ ...createInterval('10:00', '10:45'), due: '2027-03-12' });
});

test.each(['3 Days', 'Week', 'Month'])('the dropped task appears once in %s', async (period) => {
  await openCalendar({ due: '2027-03-12' });

  await dragTask('schedule', DRAWER_Y, getHourY(10));
  await pressControl(period);

  expect(screen.getAllByText('Report')).toHaveLength(1);
});

test('a task without an estimate gets 30 minutes', async () => {
  const { readTask } = await openCalendar({ estimateMin: undefined });

  await dragTask('schedule', DRAWER_Y, getHourY(10));

  expect(readTask()).toMatchObject(createInterval('10:00', '10:30'));
});

test('dragging the handle changes only the end', async () => {
  const { readTask } = await openCalendar(createInterval('10:00', '11:00'));

  await dragTask('resize', getHourY(11), getHourY(12.5));

  expect(readTask()).toMatchObject(createInterval('10:00', '12:30'));
});

test('a block dropped on the drawer returns to it', async () => {
  await openCalendar(createInterval('10:00', '11:00'));

  await dragTask('move', getHourY(10.5), DRAWER_Y);

  expect(screen.getByLabelText('Schedule Report')).toBeOnTheScreen();
});

test.each([
  ['a drop above the grid', GRID_TOP - 20, State.END],
  ['a drag that the system cancels', getHourY(14), State.CANCELLED],
])('%s changes nothing', async (_description, endY, endState) => {
  const { task, readTask } = await openCalendar(createInterval('10:00', '11:00'));

  await dragTask('move', getHourY(10.5), endY, endState);

  expect(readTask()).toEqual(task);
});

test('a drop that cannot be saved is reported', async () => {
  const { runtime } = await openCalendar();
  failNextWrite(runtime);

  await dragTask('schedule', DRAWER_Y, getHourY(10));

  expect(screen.getByText('Couldn’t save')).toBeOnTheScreen();
});

test('an event and a short task that start together can both be opened', async () => {
  const events = [createEvent({ title: 'Workshop', ...createInterval('13:00', '15:00') })];
  const { services } = await openCalendar(createInterval('13:00', '13:15'), { events });

  await pressControl('Workshop, 13:00–15:00');
  await pressControl('Report, 13:00–13:15');

  expect(services.deviceCalendar.openedEvents).toEqual(events);
  expect(screen.getByLabelText('When, Today 13:00–13:15')).toBeOnTheScreen();
});

test('the calendar leads to Plan Your Day', async () => {
  await openCalendar();

  await pressControl('Plan today');

  expect(screen.getByLabelText(/^Confirm/)).toBeOnTheScreen();
});

describe('without dragging', () => {
  test('tapping a drawer task schedules it on the selected day', async () => {
    const { readTask } = await openCalendar();

    await pressControl('Friday 12 March');
    await pressControl('Schedule Report');
    await pressControl('Save time');

    expect(readTask()).toMatchObject(createInterval('09:00', '09:45', '2027-03-12'));
  });

  test('tapping an empty hour offers a task that fits', async () => {
    const { readTask } = await openCalendar();

    await pressControl('Schedule a task today at 14:00');
    fireEvent.press(screen.getByText('Report'));
    await advanceTime(600);

    expect(readTask()).toMatchObject(createInterval('14:00', '14:45'));
  });

  test('an accessibility action moves a block', async () => {
    const { readTask } = await openCalendar(createInterval('10:00', '11:00'));

    fireEvent(screen.getByLabelText('Report, 10:00–11:00'), 'accessibilityAction', {
      nativeEvent: { actionName: 'moveLater' },
    });

    expect(readTask()).toMatchObject(createInterval('10:15', '11:15'));
  });
});
