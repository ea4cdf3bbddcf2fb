import { createClassEntry } from '@dev/Scenarios/sampleClasses';
import { createPlan } from '@test/createPlan';
import { createEvent, createInterval, createTask } from '@test/factories';

import { countSuggestedProposals, findRemainingIntervals } from './dayPlan';

const createAction = (fields = {}) => createTask({ status: 'next', estimateMin: 60, ...fields });
const createActions = (count, fields) => Array.from({ length: count }, () => createAction(fields));
const createMeeting = (startTime, endTime, fields = {}) =>
  createEvent({ title: 'Meeting', ...createInterval(startTime, endTime), ...fields });

describe('busy time', () => {
  test('an all-day birthday does not block', () => {
    const events = [createMeeting('00:00', '00:00', { title: 'Birthday', allDay: true })];

    const { proposals } = createPlan({ tasks: [createAction()], events });

    expect(proposals).toMatchObject([createInterval('10:00', '11:00')]);
  });

  test.each(['free', 'declined', 'canceled'])(
    'of a %s and a busy event, only the second blocks',
    (status) => {
      const events = [createMeeting('10:00', '11:00', { status }), createMeeting('11:00', '12:00')];

      const { proposals } = createPlan({ tasks: [createAction(), createAction()], events });

      expect(proposals).toMatchObject([
        createInterval('10:00', '11:00'),
        createInterval('12:00', '13:00'),
      ]);
    },
  );

  test('a scheduled task blocks', () => {
    const tasks = [createAction(createInterval('10:30', '11:15')), createAction()];

    expect(createPlan({ tasks }).proposals).toMatchObject([createInterval('11:15', '12:15')]);
  });

  test('a class blocks', () => {
    const classEntries = [createClassEntry({ weekday: 3, start: '10:00', end: '11:30' })];

    const { proposals } = createPlan({ tasks: [createAction()], classEntries });

    expect(proposals).toMatchObject([createInterval('11:30', '12:30')]);
  });
});

describe('planning window', () => {
  test.each([
    ['at the next quarter hour', '2027-03-10T10:01', '10:15'],
    ['at 08:00 before 05:00', '2027-03-10T01:30', '08:00'],
    ['at 08:00 on a future day', '2027-03-09T22:00', '08:00'],
  ])('starts %s', (_description, now, expectedStartTime) => {
    const { planningWindow } = createPlan({ tasks: [], now, date: '2027-03-10' });

    expect(planningWindow).toEqual(createInterval(expectedStartTime, '21:00'));
  });

  test('a task may end exactly at 21:00', () => {
    const { proposals } = createPlan({ tasks: [createAction()], now: '2027-03-10T20:00' });

    expect(proposals).toMatchObject([createInterval('20:00', '21:00')]);
  });

  test('a task that would end after 21:00 is not placed', () => {
    const task = createAction();

    expect(createPlan({ tasks: [task], now: '2027-03-10T20:01' }).unplacedTasks).toEqual([task]);
  });
});

describe('first fit', () => {
  test('a task without an estimate takes the default', () => {
    const { proposals } = createPlan({ tasks: [createAction({ estimateMin: undefined })] });

    expect(proposals).toMatchObject([createInterval('10:00', '10:30')]);
  });

  test('a lower-ranked task fills a gap that a longer task skipped', () => {
    const tasks = [createAction({ estimateMin: 90 }), createAction({ estimateMin: 20 })];

    const { proposals } = createPlan({ tasks, events: [createMeeting('10:30', '12:00')] });

    expect(proposals).toMatchObject([
      createInterval('12:00', '13:30'),
      createInterval('10:00', '10:20'),
    ]);
  });

  test('a missed task keeps the length of its resized slot', () => {
    const tasks = [createAction({ estimateMin: 15, ...createInterval('08:00', '08:45') })];

    expect(createPlan({ tasks }).proposals).toMatchObject([createInterval('10:00', '10:45')]);
  });
});

describe('moving scheduled tasks', () => {
  const events = [createMeeting('10:00', '10:15')];
  const conflictingTask = createAction(createInterval('10:00', '11:00'));

  test('a task can reuse the free part of its own slot', () => {
    const tasks = [conflictingTask];

    const { proposals } = createPlan({ tasks, candidates: tasks, events });

    expect(proposals).toMatchObject([createInterval('10:15', '11:15')]);
  });

  test('a task does not take the present slot of another candidate', () => {
    const tasks = [createAction(createInterval('08:00', '08:30')), conflictingTask];

    const { proposals } = createPlan({ tasks, candidates: tasks, events });

    expect(proposals[0]).toMatchObject(createInterval('11:00', '11:30'));
  });

  test('accepting a move frees the previous slot', () => {
    const tasks = [createAction(createInterval('15:00', '16:00'))];
    const plan = createPlan({ tasks, candidates: tasks });

    expect(findRemainingIntervals(plan, plan.proposals)).toEqual([
      createInterval('11:00', '21:00'),
    ]);
  });
});

describe('countSuggestedProposals', () => {
  test('tops urgent tasks up to five', () => {
    const tasks = [createAction({ flagged: true }), ...createActions(7, { due: '2027-04-01' })];

    expect(countSuggestedProposals(createPlan({ tasks }))).toBe(5);
  });

  test('includes every flagged and due task beyond five', () => {
    const tasks = [
      ...createActions(3, { flagged: true }),
      ...createActions(4, { due: '2027-03-10' }),
      createAction(),
    ];

    expect(countSuggestedProposals(createPlan({ tasks }))).toBe(7);
  });
});
