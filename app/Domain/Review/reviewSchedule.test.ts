import { indexById, parseInstant } from '@test/factories';

import { getReviewDueDate, getUpcomingWeekRange } from './reviewSchedule';

const FRIDAY = 5;

test.each([
  ['2027-03-10', '2027-03-12'],
  ['2027-03-12', '2027-03-12'],
  ['2027-03-13', '2027-03-19'],
])('on %s, the first Friday review is due on %s', (today, expectedDate) => {
  expect(getReviewDueDate(new Map(), FRIDAY, today)).toBe(expectedDate);
});

test.each([
  ['on the review day', '2027-03-12T23:30', '2027-03-19'],
  ['two days early', '2027-03-10T00:10', '2027-03-19'],
  ['four days late', '2027-03-09T23:50', '2027-03-12'],
  ['a month ago', '2027-02-12T16:00', '2027-02-19'],
])(
  'after a review %s (%s), the next is due on %s',
  (_description, completionTime, expectedDate) => {
    const reviewRuns = indexById([{ id: 'run', completedAt: parseInstant(completionTime) }]);

    expect(getReviewDueDate(reviewRuns, FRIDAY, '2027-03-12')).toBe(expectedDate);
  },
);

test.each([
  ['2027-03-12', { startDate: '2027-03-13', endDate: '2027-03-21' }],
  ['2027-03-14', { startDate: '2027-03-15', endDate: '2027-03-21' }],
])('on %s, the look ahead covers %j', (today, expectedRange) => {
  expect(getUpcomingWeekRange(today)).toEqual(expectedRange);
});
