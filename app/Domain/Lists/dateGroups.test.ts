import { createInterval, createTask, indexById, parseInstant } from '@test/factories';

import { groupByCompletionDate, selectUpcomingGroups } from './dateGroups';

const TODAY = '2027-03-10';

test.each([
  [{ due: '2027-03-10' }, []],
  [{ due: '2027-03-16' }, ['2027-03-16']],
  [{ due: '2027-03-17' }, ['2027-03']],
  [{ deferUntil: '2027-03-12', due: '2027-04-20' }, ['2027-03-12']],
  [{ status: 'waiting', followUpDate: '2027-03-11' }, ['2027-03-11']],
  [{ status: 'someday', due: '2027-03-11' }, ['2027-03-11']],
  [{ status: 'someday', deferUntil: '2027-03-11' }, []],
  [{ status: 'reference', due: '2027-03-11' }, []],
])('Upcoming lists a task with %j under %j', (fields, expectedKeys) => {
  const groups = selectUpcomingGroups(indexById([createTask(fields)]), TODAY);

  expect(groups.map((group) => group.key)).toEqual(expectedKeys);
});

test('a day in Upcoming starts with its scheduled tasks, in time order', () => {
  const tasks = [
    createTask({ title: 'Due', due: '2027-03-11' }),
    createTask({ title: 'Late', ...createInterval('23:30', '23:45', '2027-03-11') }),
    createTask({ title: 'Early', ...createInterval('00:15', '00:30', '2027-03-11') }),
  ];

  const [group] = selectUpcomingGroups(indexById(tasks), TODAY);

  expect(group.tasks.map((task) => task.title)).toEqual(['Early', 'Late', 'Due']);
});

test('the Logbook groups the last week by day and older tasks by month', () => {
  const tasks = [
    '2027-03-10T00:05',
    '2027-03-09T23:55',
    '2027-02-20T12:00',
    '2027-02-01T12:00',
  ].map((time) => createTask({ completedAt: parseInstant(time) }));

  const groups = groupByCompletionDate(tasks, TODAY);

  expect(groups.map((group) => group.key)).toEqual(['2027-03-10', '2027-03-09', '2027-02']);
});
