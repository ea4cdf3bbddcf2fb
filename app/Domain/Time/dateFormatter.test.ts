import { createInterval } from '@test/factories';

import { createDateFormatter } from './dateFormatter';

const ukFormatter = createDateFormatter(
  { dateOrder: 'dayFirst', firstWeekday: 1, uses24HourClock: true },
  '2027-03-10',
);
const usFormatter = createDateFormatter(
  { dateOrder: 'monthFirst', firstWeekday: 0, uses24HourClock: false },
  '2027-03-10',
);

test.each([
  ['2027-03-09', 'Yesterday'],
  ['2027-03-16', 'Tuesday'],
  ['2027-03-17', 'Wed 17 Mar'],
  ['2028-01-31', 'Mon 31 Jan 2028'],
])('formats %s as "%s"', (date, expected) => {
  expect(ukFormatter.formatRelativeDate(date)).toBe(expected);
});

test('puts the month first in a month-first region', () => {
  expect(usFormatter.formatLongDate('2027-03-10')).toBe('Wednesday, March 10');
});

test.each([
  ['09:00', '09:30', '9:00–9:30 AM'],
  ['11:30', '12:15', '11:30 AM–12:15 PM'],
  ['00:00', '01:00', '12:00–1:00 AM'],
])('formats %s to %s on a 12-hour clock as "%s"', (startTime, endTime, expected) => {
  expect(usFormatter.formatTimeRange(createInterval(startTime, endTime))).toBe(expected);
});
