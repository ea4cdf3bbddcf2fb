import { createDateFormatter } from '@Domain/Time/dateFormatter';
import { createPlan } from '@test/createPlan';
import {
  createContext,
  createEvent,
  createInterval,
  createTask,
  indexById,
  parseInstant,
} from '@test/factories';

import { describeProposalReason, describeUnplacedTask } from './describePlan';

const contexts = [
  createContext('calls', {
    availabilityWindow: { weekdays: [3], startTime: '09:00', endTime: '17:00' },
  }),
];
const events = [createEvent({ title: 'Dentist', ...createInterval('14:00', '15:00') })];
const { busyItems, constraints } = createPlan({ tasks: [], events, contexts });
const now = parseInstant('2027-03-10T10:00');
const dateFormatter = createDateFormatter(
  { dateOrder: 'dayFirst', firstWeekday: 1, uses24HourClock: true },
  '2027-03-10',
);

test.each([
  ['Flagged', { flagged: true, due: '2027-03-12' }],
  ['Due Friday', { due: '2027-03-12' }],
  ['Next action', { status: 'next' }],
  ['Inbox', { status: 'inbox' }],
  ['Missed at 08:00', createInterval('08:00', '09:00')],
  ['Missed yesterday', createInterval('08:00', '09:00', '2027-03-09')],
  ['Clashed with Dentist', createInterval('14:30', '15:30')],
])('gives the reason "%s"', (expectedText, fields) => {
  const reason = describeProposalReason(createTask(fields), { busyItems, now, dateFormatter });

  expect(reason.text).toBe(expectedText);
});

test.each([
  ['Needs 1 h · the day is full', []],
  ['Needs 1 h · the longest gap left is 45 min', [createInterval('10:00', '10:45')]],
  ['Needs 1 h · no gap during @calls hours', [createInterval('16:30', '21:00')]],
  ['Needs 1 h · other tasks come first', [createInterval('10:00', '12:00')]],
])('explains an unplaced task as "%s"', (expectedText, remainingIntervals) => {
  const task = createTask({ estimateMin: 60, contextIds: ['calls'] });

  expect(describeUnplacedTask(task, remainingIntervals, constraints, indexById(contexts))).toBe(
    expectedText,
  );
});
