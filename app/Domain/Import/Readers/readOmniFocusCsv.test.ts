import { parseLines, parseTasks } from '@test/importFiles';

const HEADER = 'Task ID,Type,Name,Project';

test('reads the defer date, duration, flag and tags', () => {
  const tasks = parseTasks([
    `${HEADER},Start Date,Duration,Flagged,Tags`,
    '1,Action,Sow,,2027-03-20 08:00:00 +0000,119m,1,"Home, Low energy"',
  ]);

  expect(tasks).toMatchObject([
    {
      deferUntil: '2027-03-20',
      estimateMin: 119,
      flagged: true,
      contextNames: ['home', 'low-energy'],
    },
  ]);
});

test('a nested action stays a task, and position 1.10 is not 1.1', () => {
  const tasks = parseTasks([
    HEADER,
    '1,Project,Garden,',
    '1.1,Action,Weed,Garden',
    '1.10,Action,Sow,Garden',
    '1.10.1,Action,Dig,Garden',
  ]);

  expect(tasks).toMatchObject([
    { notes: '' },
    { notes: '' },
    { title: 'Dig', notes: 'Part of: Sow' },
  ]);
});

test('an action with a completion date is completed', () => {
  const tasks = parseTasks([
    `${HEADER},Completion Date`,
    '1,Action,Sow,,2027-03-01 10:00:00 +0000',
  ]);

  expect(tasks).toMatchObject([{ isCompleted: true, completedAt: Date.UTC(2027, 2, 1, 10) }]);
});

test('the actions of a dropped project are not open', () => {
  const tasks = parseTasks([
    `${HEADER},Status`,
    '1,Project,Garden,,dropped',
    '1.1,Action,Sow,Garden,',
  ]);

  expect(tasks).toMatchObject([{ isCompleted: true }]);
});

test('an inactive project is on hold', () => {
  const { lists } = parseLines([
    `${HEADER},Status`,
    '1,Project,Garden,,inactive',
    '1.1,Action,Sow,Garden,',
  ]);

  expect(lists).toMatchObject([{ title: 'Garden', isOnHold: true }]);
});

test('ignores the heading rows of a grouped export', () => {
  expect(parseTasks([HEADER, '1,Due soon', '1.1,Action,Sow,Garden'])).toMatchObject([
    { title: 'Sow' },
  ]);
});
