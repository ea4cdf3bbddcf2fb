import { createInterval, createTask } from '@test/factories';

import { createTimeSlotPatch } from './timeSlot';

function scheduleTask(fields) {
  const task = createTask(fields);
  return {
    ...task,
    ...createTimeSlotPatch(task, createInterval('09:00', '10:00', '2027-03-12'), 'user'),
  };
}

test.each([
  ['2027-03-15', '2027-03-12'],
  ['2027-03-11', '2027-03-11'],
  [undefined, undefined],
])('a slot on 12 March changes the defer date %s to %s', (deferUntil, expectedDate) => {
  expect(scheduleTask({ deferUntil }).deferUntil).toBe(expectedDate);
});

test.each([
  ['someday', 'next'],
  ['reference', 'next'],
  ['inbox', 'inbox'],
  ['waiting', 'waiting'],
  ['done', 'done'],
])('a slot changes the status %s to %s', (status, expectedStatus) => {
  expect(scheduleTask({ status }).status).toBe(expectedStatus);
});
