import { createInterval, createProject, createTask, indexById } from '@test/factories';

import { selectTodayTasks } from './todayTasks';

const TODAY = '2027-03-10';
const projects = indexById([createProject({ id: 'held', status: 'onHold' })]);

function listSectionNames(fields) {
  const tasks = indexById([createTask({ status: 'next', ...fields })]);
  return Object.entries(selectTodayTasks({ tasks, projects }, TODAY))
    .filter(([, sectionTasks]) => sectionTasks.length > 0)
    .map(([name]) => name);
}

test.each([
  ['a slot and a due date', 'scheduledTasks', { due: TODAY, ...createInterval('09:00', '10:00') }],
  ['a slot yesterday', 'unfinishedTasks', createInterval('09:00', '10:00', '2027-03-09')],
  [
    'a due date and a later defer date',
    'dueAndFlaggedTasks',
    { due: TODAY, deferUntil: '2027-03-11' },
  ],
  ['a due date in a project on hold', 'dueAndFlaggedTasks', { due: TODAY, projectId: 'held' }],
  ['a due date in Someday', 'dueAndFlaggedTasks', { due: TODAY, status: 'someday' }],
  ['a follow-up date', 'followUpTasks', { status: 'waiting', followUpDate: TODAY }],
])('a task with %s is only in %s', (_description, expectedName, fields) => {
  expect(listSectionNames(fields)).toEqual([expectedName]);
});

test.each([
  ['a flagged action in a project on hold', { flagged: true, projectId: 'held' }],
  [
    'a flagged waiting task in a project on hold',
    { flagged: true, status: 'waiting', projectId: 'held' },
  ],
  ['a flagged Someday item', { flagged: true, status: 'someday' }],
  ['a Someday item with a slot', { status: 'someday', ...createInterval('09:00', '10:00') }],
  ['a reference item with a due date', { due: TODAY, status: 'reference' }],
  ['a deferred follow-up', { status: 'waiting', followUpDate: TODAY, deferUntil: '2027-03-11' }],
])('omits %s', (_description, fields) => {
  expect(listSectionNames(fields)).toEqual([]);
});
