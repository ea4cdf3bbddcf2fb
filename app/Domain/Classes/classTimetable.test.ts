import { createClassEntry } from '@dev/Scenarios/sampleClasses';

import { buildClassTimetable } from './classTimetable';

function buildTimetable(...classFields) {
  return buildClassTimetable(classFields.map(createClassEntry), '2027-03-10', 1);
}

test('a weekend day has a column only if it has a class', () => {
  const { columns } = buildTimetable({ weekday: 6 });

  expect(columns.map(({ weekday }) => weekday)).toEqual([1, 2, 3, 4, 5, 6]);
});

test('the hours extend to the earliest and the latest class', () => {
  const timetable = buildTimetable(
    { start: '06:30', end: '07:30' },
    { start: '20:00', end: '21:15' },
  );

  expect(timetable).toMatchObject({ startHour: 6, endHour: 22 });
});

test('a class leaves the grid after the last day of its term', () => {
  const { columns, endedClasses } = buildTimetable(
    { title: 'Ended', endDate: '2027-03-09' },
    { title: 'Current', endDate: '2027-03-10' },
  );

  expect(columns.flatMap(({ blocks }) => blocks)).toMatchObject([{ item: { title: 'Current' } }]);
  expect(endedClasses).toMatchObject([{ title: 'Ended' }]);
});
