import { screen } from '@testing-library/react-native';

import { createInterval, createTask } from '@test/factories';
import { failNextWrite } from '@test/failNextWrite';
import { renderApp } from '@test/renderApp';
import { advanceTime, pressControl } from '@test/userActions';

const timeSlot = createInterval('14:00', '14:30');

async function openAppointmentStep(options = {}) {
  const app = await renderApp({
    records: { task: [createTask({ title: 'Dentist', notes: 'Bring the form', ...timeSlot })] },
    ...options,
  });
  await pressControl('Inbox');
  await pressControl('Clarify Dentist');
  await pressControl('Appointment');
  return { ...app, deviceCalendar: app.services.deviceCalendar };
}

test('an appointment becomes a calendar event and leaves the Inbox', async () => {
  const { deviceCalendar } = await openAppointmentStep();

  await pressControl('Add to calendar');
  await pressControl('Done');

  expect(deviceCalendar.getCreatedEvents()).toMatchObject([
    { title: 'Dentist', notes: 'Bring the form', calendarId: 'personal', ...timeSlot },
  ]);
  expect(screen.getByText('Inbox zero')).toBeOnTheScreen();
});

test('a created event offers neither Undo nor Back', async () => {
  await openAppointmentStep();

  await pressControl('Add to calendar');

  expect(screen.queryByLabelText(/Undo|Back/)).toBeNull();
});

test('a failed calendar write shows its cause and keeps the item', async () => {
  const { deviceCalendar, readRecords } = await openAppointmentStep();
  jest.spyOn(deviceCalendar, 'createEvent').mockRejectedValue(new Error('Missing permission'));

  await pressControl('Add to calendar');

  expect(screen.getByText(/does not have permission/)).toBeOnTheScreen();
  expect(readRecords('task')[0].status).toBe('inbox');
});

describe('an unresponsive calendar', () => {
  let createEvent;

  beforeEach(async () => {
    const { deviceCalendar } = await openAppointmentStep();
    createEvent = jest
      .spyOn(deviceCalendar, 'createEvent')
      .mockReturnValue(new Promise(() => undefined));
    await pressControl('Add to calendar');
    await advanceTime(10_000);
  });

  test('is reported after a timeout', () => {
    expect(screen.getByText('Your calendar hasn’t confirmed the event')).toBeOnTheScreen();
  });

  test('receives no second event on a retry', async () => {
    await pressControl('Add to calendar');

    expect(createEvent).toHaveBeenCalledTimes(1);
  });
});

test('after 09:00, an item without a date defaults to 09:00 tomorrow', async () => {
  const { deviceCalendar } = await openAppointmentStep({
    now: '2027-03-10T10:20',
    records: { task: [createTask({ title: 'Dentist' })] },
  });

  await pressControl('Add to calendar');

  expect(deviceCalendar.getCreatedEvents()).toMatchObject([
    createInterval('09:00', '09:30', '2027-03-11'),
  ]);
});

test('retrying after a failed database write creates no second event', async () => {
  const { deviceCalendar, runtime } = await openAppointmentStep();
  failNextWrite(runtime);
  await pressControl('Add to calendar');

  await pressControl('Add to calendar');

  expect(deviceCalendar.getCreatedEvents()).toHaveLength(1);
});

test.each([
  ['saved', 'trashed'],
  ['canceled', 'inbox'],
])(
  'without access, the editor result "%s" gives the status "%s"',
  async (editorResult, expectedStatus) => {
    const { deviceCalendar, readRecords } = await openAppointmentStep({
      calendarPermission: 'denied',
    });
    deviceCalendar.editorResult = editorResult;

    await pressControl('Add to calendar');

    expect(readRecords('task')[0].status).toBe(expectedStatus);
  },
);

test('when the editor reports no result, the item stays unless the user confirms', async () => {
  const { deviceCalendar, readRecords } = await openAppointmentStep({
    calendarPermission: 'denied',
  });
  deviceCalendar.editorResult = 'unknown';

  await pressControl('Add to calendar');
  await pressControl('No, keep it here');

  expect(readRecords('task')[0].status).toBe('inbox');
});
