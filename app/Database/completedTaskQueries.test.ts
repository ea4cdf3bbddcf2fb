import { createTestRuntime } from '@test/createTestServices';
import { createTask, parseInstant } from '@test/factories';

import {
  countCompletedTasksByDate,
  countCompletedTasksByProject,
  readCompletedProjectTasks,
} from './completedTaskQueries';

function createCompletedTask(dateTime, fields = {}) {
  return createTask({
    title: dateTime,
    status: 'done',
    projectId: 'trip',
    completedAt: parseInstant(dateTime),
    ...fields,
  });
}

async function createDatabase(task) {
  return (await createTestRuntime({ records: { task } })).database;
}

test('a project’s count omits trashed and deleted tasks', async () => {
  const database = await createDatabase(
    [{}, { status: 'trashed' }, { deletedAt: 1 }].map((fields) =>
      createCompletedTask('2027-03-09T10:00', fields),
    ),
  );

  expect(countCompletedTasksByProject(database, ['trip'])).toEqual(new Map([['trip', 1]]));
});

test('reads a project’s most recently completed tasks', async () => {
  const database = await createDatabase(
    ['2027-03-08T10:00', '2027-03-07T10:00', '2027-03-09T10:00'].map((time) =>
      createCompletedTask(time),
    ),
  );

  const titles = readCompletedProjectTasks(database, 'trip', 2).map((task) => task.title);

  expect(titles).toEqual(['2027-03-09T10:00', '2027-03-08T10:00']);
});

test('daily counts split at local midnight', async () => {
  const database = await createDatabase(
    ['2027-03-13T23:59', '2027-03-14T00:00', '2027-03-14T23:59', '2027-03-15T00:00'].map((time) =>
      createCompletedTask(time),
    ),
  );

  expect(
    countCompletedTasksByDate(database, { startDate: '2027-03-13', endDate: '2027-03-14' }),
  ).toEqual([
    { date: '2027-03-13', count: 1 },
    { date: '2027-03-14', count: 2 },
  ]);
});
