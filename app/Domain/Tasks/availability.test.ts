import { createProject, createTask, indexById } from '@test/factories';

import { selectAvailableTasks, selectFirstNextAction } from './availability';

function listAvailableTitles(tasks, projects = []) {
  return selectAvailableTasks(
    { tasks: indexById(tasks), projects: indexById(projects) },
    '2027-03-10',
  ).map((task) => task.title);
}

test('a deferred task becomes available on its date', () => {
  const tasks = [
    createTask({ title: 'today', status: 'next', deferUntil: '2027-03-10' }),
    createTask({ title: 'tomorrow', status: 'next', deferUntil: '2027-03-11' }),
  ];

  expect(listAvailableTitles(tasks)).toEqual(['today']);
});

test('a task in a project on hold is unavailable', () => {
  const project = createProject({ status: 'onHold' });

  expect(
    listAvailableTitles([createTask({ status: 'next', projectId: project.id })], [project]),
  ).toEqual([]);
});

test('a task whose project was deleted is available', () => {
  expect(
    listAvailableTitles([createTask({ title: 'orphan', status: 'next', projectId: 'deleted' })]),
  ).toEqual(['orphan']);
});

test('a sequential project offers only its first action', () => {
  const project = createProject({ isSequential: true });
  const tasks = ['first', 'second'].map((title) =>
    createTask({ title, status: 'next', projectId: project.id }),
  );

  expect(listAvailableTitles(tasks.reverse(), [project])).toEqual(['first']);
});

test('a delegated first action blocks a sequential project', () => {
  const project = createProject({ isSequential: true });
  const tasks = ['waiting', 'next'].map((status) => createTask({ status, projectId: project.id }));

  expect(listAvailableTitles(tasks, [project])).toEqual([]);
});

test.each([
  ['flagged before due', { due: '2027-03-10' }, { flagged: true }],
  ['an earlier due date first', { due: '2027-03-12' }, { due: '2027-03-11' }],
  ['due before dateless', {}, { due: '2027-12-31' }],
])('ranks %s', (_rule, lowerFields, higherFields) => {
  const tasks = [lowerFields, higherFields].map((fields) =>
    createTask({ ...fields, status: 'next' }),
  );

  expect(
    selectFirstNextAction({ tasks: indexById(tasks), projects: new Map() }, '2027-03-10'),
  ).toBe(tasks[1]);
});
