import { createClassEntry } from '@dev/Scenarios/sampleClasses';
import { selectFreeIntervals } from '@Domain/Agenda/freeTime';
import { listDates } from '@Domain/Time/localDate';
import { createAgenda, createInterval, parseInstant } from '@test/factories';

import { listUpcomingClassDates, selectClassesOnDate } from './classOccurrences';

const MARCH_DATES = listDates({ startDate: '2027-03-01', endDate: '2027-03-31' });

describe.each([
  [{}, ['03', '10', '17', '24', '31']],
  [{ startDate: '2027-03-10', endDate: '2027-03-24' }, ['10', '17', '24']],
  [{ excludedDates: ['2027-03-17'] }, ['03', '10', '24', '31']],
  [{ weekInterval: 2, startDate: '2027-03-03' }, ['03', '17', '31']],
  [{ weekInterval: 2, startDate: '2027-03-04' }, ['10', '24']],
  [{ weekInterval: 2, startDate: '2026-12-28' }, ['10', '24']],
  [{ weekInterval: 2, startDate: '2027-03-01', excludedDates: ['2027-03-17'] }, ['03', '31']],
])('a Wednesday class with %j', (fields, expectedDays) => {
  const classEntry = createClassEntry({ weekday: 3, endDate: '2027-03-31', ...fields });
  const expectedDates = expectedDays.map((day) => `2027-03-${day}`);

  test(`takes place on ${expectedDays.join(', ')} March`, () => {
    const dates = MARCH_DATES.filter((date) => selectClassesOnDate([classEntry], date).length > 0);

    expect(dates).toEqual(expectedDates);
  });

  test('lists the same dates as upcoming', () => {
    expect(listUpcomingClassDates(classEntry, '2027-03-01', 10)).toEqual(expectedDates);
  });
});

test('a class blocks planning time', () => {
  const agenda = createAgenda({
    classEntries: [createClassEntry({ weekday: 3, start: '13:00', end: '14:30' })],
  });

  const freeIntervals = selectFreeIntervals(agenda, parseInstant('2027-03-10T10:00'), {
    planningStartTime: '08:00',
    planningEndTime: '21:00',
  });

  expect(freeIntervals).toEqual([
    createInterval('10:00', '13:00'),
    createInterval('14:30', '21:00'),
  ]);
});

test.each(['2027-03-14', '2027-03-28', '2027-04-04'])(
  'a class keeps its clock time on %s',
  (date) => {
    const classEntries = [createClassEntry({ weekday: 0, start: '09:00', end: '10:00' })];

    expect(createAgenda({ classEntries, date }).timedItems).toMatchObject([
      { start: parseInstant(`${date}T09:00`) },
    ]);
  },
);
