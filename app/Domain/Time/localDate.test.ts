import { addDays, findNextWeekday, findWeekdayFrom, getMonthRange } from './localDate';

const WEDNESDAY = 3;

test.each([
  ['2028-02-28', 1, '2028-02-29'],
  ['2027-01-01', -1, '2026-12-31'],
  ['2027-03-01', 250, '2027-11-06'],
])('%s plus %i days is %s', (date, dayCount, expectedDate) => {
  expect(addDays(date, dayCount)).toBe(expectedDate);
});

test('findNextWeekday excludes the given date', () => {
  expect(findNextWeekday('2027-03-10', WEDNESDAY)).toBe('2027-03-17');
});

test('findWeekdayFrom includes the given date', () => {
  expect(findWeekdayFrom('2027-03-10', WEDNESDAY)).toBe('2027-03-10');
});

test('the range of a month ends on its last day', () => {
  expect(getMonthRange('2028-02-10')).toEqual({ startDate: '2028-02-01', endDate: '2028-02-29' });
});
