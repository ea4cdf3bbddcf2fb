import { listDates } from './localDate';

test.each([
  ['2028-02-28', '2028-03-01', ['2028-02-28', '2028-02-29', '2028-03-01']],
  ['2027-12-31', '2028-01-02', ['2027-12-31', '2028-01-01', '2028-01-02']],
  ['2027-03-10', '2027-03-10', ['2027-03-10']],
  ['2027-03-10', '2027-03-09', []],
])('lists the dates from %s to %s', (startDate, endDate, expected) => {
  expect(listDates({ startDate, endDate })).toEqual(expected);
});
