import { createContext, createInterval, createTask, indexById } from '@test/factories';

import { selectNextActions } from './nextActions';

const contexts = indexById([
  createContext('home'),
  createContext('calls'),
  createContext('calls', { id: 'calls-copy' }),
]);

function selectFromTasks(taskFields, availableMin) {
  const tasks = indexById(taskFields.map((fields) => createTask({ status: 'next', ...fields })));
  const { groups, taskCount } = selectNextActions(
    { tasks, contexts, projects: new Map() },
    '2027-03-10',
    { availableMin, defaultEstimateMin: 30 },
  );
  const rows = groups.flatMap((group) =>
    group.tasks.map((task) => `${group.context?.name ?? 'none'}: ${task.title}`),
  );
  return { rows, taskCount };
}

test('groups are alphabetical, and the group without a context is last', () => {
  const { rows } = selectFromTasks([
    { title: 'Think' },
    { title: 'Tidy', contextIds: ['home'] },
    { title: 'Vet', contextIds: ['calls'] },
  ]);

  expect(rows).toEqual(['calls: Vet', 'home: Tidy', 'none: Think']);
});

test('a task with two contexts shows under each and counts once', () => {
  expect(selectFromTasks([{ title: 'Vet', contextIds: ['home', 'calls'] }])).toEqual({
    rows: ['calls: Vet', 'home: Vet'],
    taskCount: 1,
  });
});

test('two contexts with the same name form one group', () => {
  expect(selectFromTasks([{ title: 'Vet', contextIds: ['calls', 'calls-copy'] }]).rows).toEqual([
    'calls: Vet',
  ]);
});

test('a deleted context counts as no context', () => {
  expect(selectFromTasks([{ title: 'Vet', contextIds: ['deleted'] }]).rows).toEqual(['none: Vet']);
});

test('a group ranks flagged tasks first, then by due date', () => {
  const { rows } = selectFromTasks([
    { title: 'Plain' },
    { title: 'Due', due: '2027-03-12' },
    { title: 'Flagged', flagged: true },
  ]);

  expect(rows).toEqual(['none: Flagged', 'none: Due', 'none: Plain']);
});

test.each([
  [15, ['none: Short']],
  [30, ['none: Short', 'none: Unestimated']],
])('%i available minutes show %j', (availableMin, expectedRows) => {
  const taskFields = [
    { title: 'Short', estimateMin: 15 },
    { title: 'Unestimated' },
    { title: 'Long slot', ...createInterval('14:00', '16:00') },
  ];

  expect(selectFromTasks(taskFields, availableMin).rows).toEqual(expectedRows);
});
