import {
  createAgenda,
  createEvent,
  createInterval,
  createTask,
  indexById,
  parseInstant,
} from '@test/factories';

import { deduplicateTasks } from './deduplicateTasks';
import { selectDrawerTasks } from './drawerTasks';
import { findFreeIntervalAtHour } from './findFreeIntervalAtHour';
import { getDroppedTimeSlot, setTaskTimeSlot } from './slotCommands';

describe('the drawer', () => {
  function listDrawerTitles(taskFields) {
    const tasks = indexById(taskFields.map(createTask));
    return selectDrawerTasks({ tasks, projects: new Map() }, '2027-03-10').map(
      (task) => task.title,
    );
  }

  test('lists dateless tasks before tasks with a due date', () => {
    const titles = listDrawerTitles([
      { title: 'Due', status: 'next', due: '2027-03-10', flagged: true },
      { title: 'Inbox item', status: 'inbox' },
      { title: 'Next action', status: 'next' },
    ]);

    expect(titles).toEqual(['Next action', 'Inbox item', 'Due']);
  });

  test.each([
    { status: 'someday' },
    { status: 'waiting' },
    { status: 'next', deferUntil: '2027-03-11' },
    { status: 'next', ...createInterval('09:00', '10:00', '2027-03-09') },
  ])('omits a task with %j', (fields) => {
    expect(listDrawerTitles([fields])).toEqual([]);
  });
});

test('a task that is scheduled on Wednesday is not repeated on its due date', () => {
  const tasks = [createTask({ due: '2027-03-12', ...createInterval('10:00', '11:00') })];

  const agendas = deduplicateTasks([
    createAgenda({ tasks }),
    createAgenda({ tasks, date: '2027-03-12' }),
  ]);

  expect(agendas).toMatchObject([{ timedItems: [{ kind: 'task' }] }, { dueTasks: [] }]);
});

describe('at 08:20, with events 10:05-10:15 and 13:00-14:00', () => {
  const now = parseInstant('2027-03-10T08:20');
  const agenda = createAgenda({
    events: [
      createEvent({ title: 'Call', ...createInterval('10:05', '10:15') }),
      createEvent({ title: 'Lunch', ...createInterval('13:00', '14:00') }),
    ],
  });

  test.each([
    [8, '08:30', '10:05'],
    [10, '10:15', '13:00'],
    [12, '12:00', '13:00'],
    [23, '23:00', '00:00'],
  ])('hour %i offers %s-%s', (hour, startTime, endTime) => {
    expect(findFreeIntervalAtHour(agenda, hour, now)).toEqual(createInterval(startTime, endTime));
  });

  test.each([7, 13])('hour %i has no free time', (hour) => {
    expect(findFreeIntervalAtHour(agenda, hour, now)).toBeUndefined();
  });
});

test.each(['2027-03-14', '2027-03-28', '2027-09-26', '2027-11-07'])(
  'a 3-hour task dropped at 00:30 on %s lasts 3 hours across any clock change',
  (date) => {
    const { start, end } = getDroppedTimeSlot(createTask(), 'schedule', date, {
      startMin: 30,
      endMin: 210,
    });

    expect(end - start).toBe(3 * 3_600_000);
  },
);

test('a drop on the slot that a task already has writes nothing', () => {
  const timeSlot = createInterval('10:00', '11:00');

  expect(setTaskTimeSlot(createTask(timeSlot), timeSlot)).toEqual([]);
});

test('a slot cannot be shortened to nothing', () => {
  const task = createTask(createInterval('10:00', '10:15'));

  expect(setTaskTimeSlot(task, { start: task.start, end: task.start })).toEqual([]);
});
