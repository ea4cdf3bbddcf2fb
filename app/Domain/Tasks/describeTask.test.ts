import { createDateFormatter } from '@Domain/Time/dateFormatter';
import { createInterval, createTask } from '@test/factories';

import { describeTask } from './describeTask';

const today = '2027-03-10';
const dateFormatter = createDateFormatter(
  { dateOrder: 'dayFirst', firstWeekday: 1, uses24HourClock: true },
  today,
);
const SCHEDULED_FIELDS = {
  ...createInterval('10:30', '11:15'),
  checklist: [{ isCompleted: true }, { isCompleted: false }],
  projectTitle: 'Budget',
  contextNames: ['computer'],
};

function formatLine({ projectTitle, contextNames = [], ...fields }, hiddenFields) {
  return describeTask(
    createTask(fields),
    { today, dateFormatter, projectTitle, contextNames },
    hiddenFields,
  )
    .map((part) => part.text)
    .join(' · ');
}

test('keeps the three most important parts', () => {
  expect(formatLine(SCHEDULED_FIELDS)).toBe('Today 10:30 · 1/2 · Budget');
});

test('a hidden field does not count toward the limit', () => {
  expect(formatLine(SCHEDULED_FIELDS, ['timeSlot'])).toBe('1/2 · 45 min · Budget');
});

test.each([
  ['next', 'Budget'],
  ['inbox', 'Budget · @calls'],
])('a task with status %s, a project and a context shows "%s"', (status, expectedLine) => {
  expect(formatLine({ status, projectTitle: 'Budget', contextNames: ['calls'] })).toBe(
    expectedLine,
  );
});

test('names the repeat', () => {
  expect(formatLine({ recurrence: { frequency: 'monthly', interval: 1 }, estimateMin: 20 })).toBe(
    'Monthly · 20 min',
  );
});

test('a waiting item without a follow-up date shows when the wait began', () => {
  expect(
    formatLine({ status: 'waiting', assigneeName: 'Roofer', waitingSince: '2027-03-01' }),
  ).toBe('Roofer · Since Mon 1 Mar');
});

test('a reference item shows its notes and is never overdue', () => {
  expect(formatLine({ status: 'reference', due: '2027-03-01', notes: 'Warm white,\nmatt' })).toBe(
    'Warm white, matt',
  );
});
