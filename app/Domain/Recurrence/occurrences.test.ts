import fc from 'fast-check';

import {
  addDays,
  addMonths,
  countDaysBetween,
  getWeekday,
  getWeekRange,
} from '@Domain/Time/localDate';

import { findFirstOccurrence, findNextOccurrence } from './occurrences';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 150 };
const arbitraryDate = fc.integer({ min: 0, max: 1_500 }).map((days) => addDays('2026-01-01', days));
const arbitraryInterval = fc.integer({ min: 1, max: 5 });

function createRule(frequency, anchorDate, fields = {}) {
  return { frequency, anchorDate, interval: 1, basis: 'schedule', ...fields };
}

test.each([
  ['daily', '2027-01-01', { interval: 3 }, '2027-01-05', '2027-01-07'],
  ['weekly', '2027-01-11', {}, '2027-01-11', '2027-01-18'],
  ['weekly', '2027-01-11', { weekdays: [1, 4] }, '2027-01-11', '2027-01-14'],
  ['weekly', '2027-01-16', { interval: 2, weekdays: [0, 6] }, '2027-01-16', '2027-01-17'],
  ['weekly', '2027-01-16', { interval: 2, weekdays: [0, 6] }, '2027-01-17', '2027-01-30'],
  ['monthly', '2027-01-31', {}, '2027-04-01', '2027-04-30'],
  ['yearly', '2028-02-29', {}, '2028-02-29', '2029-02-28'],
  ['yearly', '2028-02-29', {}, '2031-02-28', '2032-02-29'],
])(
  '%s from %s with %j: after %s comes %s',
  (frequency, anchorDate, fields, afterDate, expectedDate) => {
    expect(findNextOccurrence(createRule(frequency, anchorDate, fields), afterDate)).toBe(
      expectedDate,
    );
  },
);

test('the first occurrence is the first chosen weekday from the anchor date', () => {
  const rule = createRule('weekly', '2027-03-10', { weekdays: [1, 5] });

  expect(findFirstOccurrence(rule)).toBe('2027-03-12');
});

test('a weekly schedule agrees with a day-by-day scan', () => {
  const arbitraryWeekdays = fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 });
  const property = fc.property(
    arbitraryDate,
    arbitraryDate,
    arbitraryInterval,
    arbitraryWeekdays,
    (anchorDate, afterDate, interval, weekdays) => {
      const anchorMonday = getWeekRange(anchorDate, 1).startDate;
      const isOccurrence = (date) =>
        weekdays.includes(getWeekday(date)) &&
        Math.floor(countDaysBetween(anchorMonday, date) / 7) % interval === 0;
      let expectedDate = afterDate < anchorDate ? anchorDate : addDays(afterDate, 1);
      while (!isOccurrence(expectedDate)) expectedDate = addDays(expectedDate, 1);

      const rule = createRule('weekly', anchorDate, { interval, weekdays });

      expect(findNextOccurrence(rule, afterDate)).toBe(expectedDate);
    },
  );
  fc.assert(property, PROPERTY_OPTIONS);
});

test('a monthly schedule agrees with counting from the anchor date', () => {
  const property = fc.property(
    arbitraryDate,
    arbitraryDate,
    arbitraryInterval,
    (anchorDate, afterDate, interval) => {
      let monthCount = 0;
      while (addMonths(anchorDate, monthCount) <= afterDate) monthCount += interval;

      const rule = createRule('monthly', anchorDate, { interval });

      expect(findNextOccurrence(rule, afterDate)).toBe(addMonths(anchorDate, monthCount));
    },
  );
  fc.assert(property, PROPERTY_OPTIONS);
});
