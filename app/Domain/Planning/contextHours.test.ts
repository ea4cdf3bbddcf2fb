import { createPlan } from '@test/createPlan';
import { createContext, createInterval, createTask, indexById } from '@test/factories';

import { findUnavailableIntervals } from './contextHours';
import { listFittingProposals } from './proposal';

function createWeekdayContext(name, startTime, endTime) {
  return createContext(name, {
    availabilityWindow: { weekdays: [1, 2, 3, 4, 5], startTime, endTime },
  });
}

const calls = createWeekdayContext('calls', '09:00', '17:00');
const createAction = (...contextIds) => createTask({ status: 'next', estimateMin: 30, contextIds });

test('a task waits for the hours of its context, and another task takes the time before', () => {
  const tasks = [createAction('calls'), createAction()];

  const { proposals } = createPlan({ tasks, contexts: [calls], now: '2027-03-10T08:00' });

  expect(proposals).toMatchObject([
    createInterval('09:00', '09:30'),
    createInterval('08:00', '08:30'),
  ]);
});

test.each([
  ['if it would end after the hours', '2027-03-10T16:45'],
  ['on a day without hours', '2027-03-13T10:00'],
])('a task is not proposed %s', (_description, now) => {
  expect(createPlan({ tasks: [createAction('calls')], contexts: [calls], now }).proposals).toEqual(
    [],
  );
});

test('a task with two contexts needs the hours of both', () => {
  const contexts = [calls, createWeekdayContext('home', '16:00', '22:00')];

  const { proposals } = createPlan({ tasks: [createAction('calls', 'home')], contexts });

  expect(proposals).toMatchObject([createInterval('16:00', '16:30')]);
});

test('a context without hours and a deleted context do not restrict', () => {
  const tasks = [createAction('home', 'deleted')];

  const { proposals } = createPlan({ tasks, contexts: [createContext('home')] });

  expect(proposals).toMatchObject([createInterval('10:00', '10:30')]);
});

test('a same-name context from another device has the same hours', () => {
  const contexts = [calls, createContext('calls', { id: 'remote' })];

  const plan = createPlan({ tasks: [createAction('remote')], contexts, now: '2027-03-10T18:00' });

  expect(plan.proposals).toEqual([]);
});

test('Friday hours that cross midnight extend into Saturday', () => {
  const contexts = [createWeekdayContext('ward', '22:00', '06:00')];

  const plan = createPlan({ tasks: [createAction('ward')], contexts, now: '2027-03-13T05:15' });

  expect(plan.proposals).toMatchObject([createInterval('05:15', '05:45', '2027-03-13')]);
});

test('an evening gap does not offer a task whose context has closed', () => {
  const unrestrictedTask = createAction();
  const unavailableIntervals = findUnavailableIntervals(indexById([calls]), '2027-03-10');

  const proposals = listFittingProposals(
    [createAction('calls'), unrestrictedTask],
    createInterval('18:00', '19:00'),
    { defaultEstimateMin: 30, unavailableIntervals },
  );

  expect(proposals).toEqual([{ task: unrestrictedTask, ...createInterval('18:00', '18:30') }]);
});
