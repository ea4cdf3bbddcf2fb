import { createInterval, createTask, parseInstant } from '@test/factories';

import { getEarliestSlotDate } from './earliestSlotDate';

test.each([
  [
    'an earlier day’s slot whose time is still ahead',
    '2027-03-09',
    '2027-03-10T12:00',
    '2027-03-10',
  ],
  ['an earlier day’s slot whose time has passed', '2027-03-09', '2027-03-10T20:30', '2027-03-11'],
  ['today’s slot whose time has passed', '2027-03-10', '2027-03-10T20:30', '2027-03-10'],
])('returns the earliest date for %s', (_description, slotDate, now, expectedDate) => {
  const task = createTask(createInterval('17:00', '17:30', slotDate));

  expect(getEarliestSlotDate(task, parseInstant(now))).toBe(expectedDate);
});
