import {
  createInterval,
  createProject,
  createTask,
  indexById,
  parseInstant,
} from '@test/factories';

import { selectPlanningCandidates } from './candidates';

const DATE = '2027-03-10';
const NOW = parseInstant('2027-03-10T10:00');

function selectTitles(taskFields) {
  const tasks = indexById(taskFields.map((fields) => createTask({ status: 'next', ...fields })));
  return selectPlanningCandidates({ tasks, projects: new Map() }, DATE, NOW).map(
    (task) => task.title,
  );
}

test('ranks by flag, then due date, then order', () => {
  const titles = selectTitles([
    { title: 'First in order' },
    { title: 'Second in order' },
    { title: 'Due later', due: '2027-03-20' },
    { title: 'Due sooner', due: '2027-03-11' },
    { title: 'Flagged', flagged: true },
  ]);

  expect(titles).toEqual([
    'Flagged',
    'Due sooner',
    'Due later',
    'First in order',
    'Second in order',
  ]);
});

test.each([
  ['an Inbox item with an estimate', { status: 'inbox', estimateMin: 15 }],
  ['a flagged Inbox item', { status: 'inbox', flagged: true }],
  ['an Inbox item with a due date', { status: 'inbox', due: '2027-04-01' }],
  ['a task whose slot has ended', createInterval('09:00', '10:00')],
])('includes %s', (_description, fields) => {
  expect(selectTitles([fields])).toEqual(['Task']);
});

test.each([
  ['an Inbox item without details', { status: 'inbox' }],
  ['a waiting task', { status: 'waiting', flagged: true }],
  ['a deferred task', { deferUntil: '2027-03-11' }],
  ['a deferred Inbox item', { status: 'inbox', flagged: true, deferUntil: '2027-03-11' }],
  ['a task whose slot is in progress', createInterval('09:45', '10:15')],
  ['a task with a slot on a later day', createInterval('09:00', '10:00', '2027-03-12')],
])('excludes %s', (_description, fields) => {
  expect(selectTitles([fields])).toEqual([]);
});

test('the cached ranking is dropped when a project goes on hold', () => {
  const project = createProject();
  const tasks = indexById([createTask({ status: 'next', projectId: project.id })]);
  selectPlanningCandidates({ tasks, projects: indexById([project]) }, DATE, NOW);

  const projects = indexById([{ ...project, status: 'onHold' }]);

  expect(selectPlanningCandidates({ tasks, projects }, DATE, NOW)).toEqual([]);
});
