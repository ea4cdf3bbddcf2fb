import { sumDurationMin } from '@Domain/Time/interval';
import {
  createAgenda,
  createEvent,
  createInterval,
  createTask,
  parseInstant,
} from '@test/factories';

import { selectFreeIntervals } from './freeTime';
import { buildTimelineRows } from './timeline';

const HOURS = { planningStartTime: '08:00', planningEndTime: '21:00' };
const NOW = parseInstant('2027-03-10T10:00');

test('a task that is scheduled and due on the same day appears only at its slot', () => {
  const task = createTask({ due: '2027-03-10', ...createInterval('13:00', '14:00') });

  expect(createAgenda({ tasks: [task] })).toMatchObject({ timedItems: [{ task }], dueTasks: [] });
});

test('an event that crosses midnight also appears on its second day', () => {
  const event = createEvent({
    title: 'Night train',
    ...createInterval('22:00', '06:00', '2027-03-09'),
  });

  expect(createAgenda({ events: [event] }).timedItems).toMatchObject([{ event }]);
});

test('an event that ends at midnight does not appear on the next day', () => {
  const event = createEvent({ title: 'Party', ...createInterval('22:00', '00:00', '2027-03-09') });

  expect(createAgenda({ events: [event] }).timedItems).toEqual([]);
});

test.each([{ status: 'free' }, { status: 'declined' }, { status: 'canceled' }, { allDay: true }])(
  'an event with %j does not block time',
  (fields) => {
    const agenda = createAgenda({
      events: [createEvent({ title: 'Event', ...createInterval('11:00', '12:00'), ...fields })],
    });

    expect(selectFreeIntervals(agenda, NOW, HOURS)).toEqual([createInterval('10:00', '21:00')]);
  },
);

test.each([
  ['2027-03-10T08:50', '09:00'],
  ['2027-03-10T06:01', '06:15'],
  ['2027-03-10T02:00', '08:00'],
  ['2027-03-09T15:00', '08:00'],
])('at %s, free time on 10 March starts at %s', (now, startTime) => {
  expect(selectFreeIntervals(createAgenda({}), parseInstant(now), HOURS)).toEqual([
    createInterval(startTime, '21:00'),
  ]);
});

test('no time is free after the planning end', () => {
  expect(selectFreeIntervals(createAgenda({}), parseInstant('2027-03-10T21:30'), HOURS)).toEqual(
    [],
  );
});

describe('with an event 13:00-15:00 and a task 13:00-13:15', () => {
  const agenda = createAgenda({
    events: [createEvent({ title: 'Workshop', ...createInterval('13:00', '15:00') })],
    tasks: [createTask(createInterval('13:00', '13:15'))],
  });

  test('both share one timeline row', () => {
    const itemRows = buildTimelineRows(agenda, NOW, HOURS).filter((row) => row.kind === 'items');

    expect(itemRows).toMatchObject([{ items: [{ kind: 'event' }, { kind: 'task' }] }]);
  });

  test('120 of the remaining 660 minutes are busy', () => {
    expect(sumDurationMin(selectFreeIntervals(agenda, NOW, HOURS))).toBe(540);
  });
});
