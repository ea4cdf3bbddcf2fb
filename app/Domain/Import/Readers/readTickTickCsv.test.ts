import { unparse } from 'papaparse';

import { parseInstant } from '@test/factories';
import { parseTasks } from '@test/importFiles';

function parseRows(...rows: Record<string, string | number | boolean>[]) {
  const defaults = { 'List Name': 'Garden', Title: 'Sow', Status: 0, taskId: '', parentId: '' };
  const table = unparse(rows.map((row) => ({ ...defaults, ...row })));
  return parseTasks(['"Version: 7.1"', '"Status: \n0 Normal\n1 Completed"', table]);
}

test.each([
  ['2027-03-28T22:00:00+0000', 'Europe/Berlin'],
  ['2027-03-28T11:00:00+0000', 'Pacific/Auckland'],
  ['2027-03-29T07:00:00+0000', 'America/Los_Angeles'],
  ['2027-03-28T22:00:00+0000', ''],
  ['28/03/2027 22:00', 'Europe/Berlin'],
])('the all-day date %s in zone "%s" is 29 March', (dateText, timeZone) => {
  expect(parseRows({ 'Due Date': dateText, Timezone: timeZone, 'Is All Day': true })).toMatchObject(
    [{ due: '2027-03-29' }],
  );
});

test('a floating time keeps its wall-clock time', () => {
  const tasks = parseRows({
    'Due Date': '2027-03-12T08:00:00+0000',
    Timezone: 'Europe/Berlin',
    'Is Floating': true,
  });

  expect(tasks).toMatchObject([{ start: parseInstant('2027-03-12T09:00') }]);
});

test('a time range gives a start and an estimate', () => {
  const tasks = parseRows({
    'Start Date': '2027-03-12T08:00:00+0000',
    'Due Date': '2027-03-12T08:45:00+0000',
  });

  expect(tasks).toMatchObject([{ start: Date.UTC(2027, 2, 12, 8), estimateMin: 45 }]);
});

test('only the status decides whether a task is completed', () => {
  const tasks = parseRows(
    { Status: 0, 'Completed Time': '2027-03-01T10:00:00+0000' },
    { Status: 1 },
    { Status: 2 },
  );

  expect(tasks.map((task) => task.isCompleted)).toEqual([false, true, true]);
});

test('separates checklist lines from the notes', () => {
  expect(parseRows({ Content: 'By the fence\r▫Dig\r▪Buy seeds' })).toMatchObject([
    {
      notes: 'By the fence',
      checklist: [
        { title: 'Dig', isCompleted: false },
        { title: 'Buy seeds', isCompleted: true },
      ],
    },
  ]);
});

test('links a subtask that precedes its parent', () => {
  expect(parseRows({ Title: 'Dig', taskId: 1, parentId: 2 }, { taskId: 2 })).toMatchObject([
    { title: 'Sow', checklist: [{ title: 'Dig' }] },
  ]);
});

test('an open subtask of a completed task stays a task', () => {
  const tasks = parseRows({ taskId: 1, Status: 2 }, { Title: 'Dig', taskId: 2, parentId: 1 });

  expect(tasks.map((task) => task.title)).toEqual(['Sow', 'Dig']);
});

test('tasks that name each other as parent are not lost', () => {
  expect(
    parseRows({ taskId: 1, parentId: 2 }, { Title: 'Dig', taskId: 2, parentId: 1 }),
  ).toMatchObject([{ title: 'Sow', checklist: [{ title: 'Dig' }] }]);
});
