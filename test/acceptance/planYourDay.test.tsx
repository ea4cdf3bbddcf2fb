import { screen } from '@testing-library/react-native';

import { hasTimeSlot } from '@Domain/Tasks/timeSlot';
import { createEvent, createInterval, createTask } from '@test/factories';
import { failNextWrite } from '@test/failNextWrite';
import { renderApp } from '@test/renderApp';
import { advanceTime, pressControl, typeText } from '@test/userActions';

const createAction = (title, estimateMin = 60) =>
  createTask({ title, status: 'next', estimateMin });

/** Opens the planner at 08:50, with an event from 09:00 to 12:00. */
async function openPlanner({ tasks = [createAction('Report')], ...options } = {}) {
  const app = await renderApp({ eventFixture: 'morning', records: { task: tasks }, ...options });
  await pressControl('Plan your day');
  return app;
}

test('proposes a 60-minute task at 12:00 and leaves it unscheduled', async () => {
  const { readRecords } = await openPlanner();

  expect(screen.getByLabelText('Report, 12:00–13:00, Next action')).toBeChecked();
  expect(readRecords('task')[0].start).toBeUndefined();
});

test('Confirm schedules the accepted task and not the rejected one', async () => {
  const { readRecords } = await openPlanner({
    tasks: [createAction('Report'), createAction('Slides')],
  });

  await pressControl(/^Slides, 13:00/);
  await pressControl('Confirm 1 task');

  expect(readRecords('task').filter(hasTimeSlot)).toMatchObject([
    { title: 'Report', ...createInterval('12:00', '13:00') },
  ]);
});

test('one Undo reverts the whole plan', async () => {
  const { readRecords } = await openPlanner({
    tasks: [createAction('Report'), createAction('Slides')],
  });
  await pressControl('Confirm 2 tasks');

  await pressControl('Undo');

  expect(readRecords('task').map((task) => task.start)).toEqual([undefined, undefined]);
});

test('a task without room can take the time of a rejected one', async () => {
  await openPlanner({ tasks: [createAction('Report', 360), createAction('Painting', 300)] });
  expect(screen.getByText('Needs 5 h · the longest gap left is 3 h')).toBeOnTheScreen();

  await pressControl(/^Report, 12:00/);
  await pressControl('Suggest others instead');

  expect(screen.getByLabelText(/^Painting, 12:00–17:00/)).toBeChecked();
});

test('an event added before Confirm gives new times instead of a write', async () => {
  const { readRecords, services } = await openPlanner();
  services.deviceCalendar.fixtureEvents.push(
    createEvent({ title: 'Lunch', ...createInterval('12:30', '13:30') }),
  );

  await pressControl('Confirm 1 task');

  expect(readRecords('task')[0].start).toBeUndefined();
  expect(screen.getByText(/^Your day just changed/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Report, 13:30–14:30/)).toBeChecked();
});

test('a calendar read that fails at Confirm warns instead of writing', async () => {
  const { readRecords, services } = await openPlanner();
  jest.spyOn(services.deviceCalendar, 'listEvents').mockRejectedValue(new Error('read failed'));

  await pressControl('Confirm 1 task');

  expect(readRecords('task')[0].start).toBeUndefined();
  expect(screen.getByText(/can’t see your appointments/)).toBeOnTheScreen();
});

test('without calendar access, the plan warns and can still be confirmed', async () => {
  const { readRecords } = await openPlanner({ calendarPermission: 'denied' });
  expect(screen.getByText(/can’t see your appointments/)).toBeOnTheScreen();

  await pressControl('Confirm 1 task');

  expect(readRecords('task')[0]).toMatchObject(createInterval('09:00', '10:00'));
});

test('closing the planner during a slow calendar read schedules nothing', async () => {
  const { readRecords, services } = await openPlanner();
  jest
    .spyOn(services.deviceCalendar, 'listEvents')
    .mockImplementationOnce(() => new Promise((resolve) => setTimeout(resolve, 5_000, [])));
  await pressControl('Confirm 1 task');

  await pressControl('Close');
  await advanceTime(5_000);

  expect(readRecords('task')[0].start).toBeUndefined();
});

test('a failed write keeps the plan on screen', async () => {
  const { runtime } = await openPlanner();
  failNextWrite(runtime);

  await pressControl('Confirm 1 task');

  expect(screen.getByText('Couldn’t save')).toBeOnTheScreen();
  expect(screen.getByLabelText('Confirm 1 task')).toBeEnabled();
});

test('offers tomorrow once the planning hours have ended', async () => {
  await openPlanner({ now: '2027-03-10T18:30' });
  await pressControl('Planning settings');
  await typeText('Day ends', '18:00');
  await pressControl('Close');

  await pressControl('Plan tomorrow');

  expect(screen.getByLabelText(/^Report, 08:00–09:00/)).toBeChecked();
});

test('planning hours that end before they start are refused', async () => {
  const { runtime } = await openPlanner();
  await pressControl('Planning settings');

  await typeText('Day ends', '07:00');

  expect(screen.getByText('Not saved. The day must end after it starts.')).toBeOnTheScreen();
  expect(runtime.settingsStore.getState().planningEndTime).toBe('21:00');
});
