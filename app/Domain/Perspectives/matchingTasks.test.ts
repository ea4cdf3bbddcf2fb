import {
  createArea,
  createContext,
  createInterval,
  createProject,
  createTask,
  indexById,
} from '@test/factories';

import { describeFilter } from './describeFilter';
import { groupByAvailability, selectMatchingTasks } from './matchingTasks';
import { EMPTY_FILTER } from './perspective';

const TODAY = '2027-03-10';
const records = {
  areas: indexById([createArea({ id: 'work', title: 'Work' })]),
  projects: indexById([createProject({ id: 'launch', title: 'Launch', areaId: 'work' })]),
  contexts: indexById([
    createContext('calls'),
    createContext('calls', { id: 'remote-calls' }),
    createContext('home'),
  ]),
};

function countMatches(filterFields, taskFields) {
  const tasks = indexById([createTask({ status: 'next', ...taskFields })]);
  return selectMatchingTasks({ ...EMPTY_FILTER, ...filterFields }, { ...records, tasks }, TODAY)
    .length;
}

test.each([
  ['any one of the contexts', { contextIds: ['calls', 'home'] }, { contextIds: ['home'] }],
  ['a same-name context', { contextIds: ['remote-calls'] }, { contextIds: ['calls'] }],
  ['the project', { projectIds: ['launch'] }, { projectId: 'launch' }],
  ['the area of its project', { areaIds: ['work'] }, { projectId: 'launch' }],
  ['the last day of the due range', { dueWithinDays: 3 }, { due: '2027-03-13' }],
  ['an overdue date', { dueWithinDays: 0 }, { due: '2027-03-01' }],
  ['a flag', { flagged: true }, { flagged: true }],
  ['an estimate equal to the limit', { maxEstimate: 15 }, { estimateMin: 15 }],
  ['a short time slot', { maxEstimate: 15 }, createInterval('10:00', '10:15')],
])('matches a task by %s', (_description, filterFields, taskFields) => {
  expect(countMatches(filterFields, taskFields)).toBe(1);
});

test.each([
  ['in another context', { contextIds: ['calls'] }, { contextIds: ['home'] }],
  ['due after the range', { dueWithinDays: 3 }, { due: '2027-03-14' }],
  ['without a due date', { dueWithinDays: 0 }, {}],
  ['without an estimate', { maxEstimate: 60 }, {}],
  ['that meets one of two conditions', { flagged: true, maxEstimate: 15 }, { estimateMin: 5 }],
  ['in Someday', {}, { status: 'someday' }],
])('does not match a task %s', (_description, filterFields, taskFields) => {
  expect(countMatches(filterFields, taskFields)).toBe(0);
});

test.each(['contextIds', 'projectIds', 'areaIds'])(
  'a deleted record in %s matches nothing',
  (field) => {
    const danglingReferences = { contextIds: ['deleted'], projectId: 'deleted', areaId: 'deleted' };

    expect(countMatches({ [field]: ['deleted'] }, danglingReferences)).toBe(0);
  },
);

test('groups a deferred action apart from available ones', () => {
  const deferredTask = createTask({ status: 'next', deferUntil: '2027-03-11' });
  const availableTask = createTask({ status: 'next' });
  const tasks = [deferredTask, availableTask];

  const groups = groupByAvailability(tasks, { ...records, tasks: indexById(tasks) }, TODAY);

  expect(groups).toEqual({
    available: [availableTask],
    inbox: [],
    waiting: [],
    later: [deferredTask],
  });
});

test('describes each condition of a filter', () => {
  const filter = {
    contextIds: ['remote-calls', 'home'],
    projectIds: ['deleted'],
    areaIds: ['work'],
    flagged: true,
    dueWithinDays: 7,
    maxEstimate: 15,
  };

  expect(describeFilter(filter, records)).toBe(
    '@calls, @home · Deleted project · Work · Flagged · Due within 7 days · Up to 15 min',
  );
});
