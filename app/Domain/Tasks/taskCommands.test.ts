import { createInterval, createTask, indexById, parseInstant } from '@test/factories';

import { eraseTasks } from './eraseTasks';
import { taskSchema } from './task';
import {
  createDuePatch,
  deferTask,
  deferTaskToSomeday,
  moveTasksToProject,
  restoreTask,
  setTaskStatus,
  trashTask,
} from './taskCommands';

const NOW = parseInstant('2027-03-10T08:50');

test('deferring clears an earlier slot and keeps the due date', () => {
  const task = createTask({ due: '2027-03-10', ...createInterval('14:00', '15:00') });

  const [{ record }] = deferTask(task, '2027-03-11');

  expect(record).toMatchObject({ deferUntil: '2027-03-11', due: '2027-03-10', start: undefined });
});

test('deferring keeps a slot on the defer date', () => {
  const timeSlot = createInterval('00:00', '01:00', '2027-03-11');

  expect(deferTask(createTask(timeSlot), '2027-03-11')[0].record).toMatchObject(timeSlot);
});

test('a Someday item that is deferred to a date becomes a next action', () => {
  expect(deferTask(createTask({ status: 'someday' }), '2027-04-01')[0].record.status).toBe('next');
});

test('deferring to Someday clears the slot and the defer date', () => {
  const task = createTask({ deferUntil: '2027-03-10', ...createInterval('14:00', '15:00') });

  const [{ record }] = deferTaskToSomeday(task, NOW);

  expect(record).toMatchObject({ status: 'someday', deferUntil: undefined, start: undefined });
});

test('moved tasks follow the existing actions of the project', () => {
  const [first, second, existing] = [createTask(), createTask(), createTask({ projectId: 'trip' })];

  const changes = moveTasksToProject([first, second], 'trip', {
    tasks: indexById([first, second, existing]),
  });

  const [firstOrder, secondOrder] = changes.map((change) => change.record.order);
  expect(existing.order < firstOrder && firstOrder < secondOrder).toBe(true);
});

test.each([{ status: 'someday' }, { status: 'done', completedAt: NOW }])(
  'restoring returns a trashed task to $status',
  (fields) => {
    const [{ record }] = trashTask(createTask(fields));

    expect(restoreTask(record, NOW)[0].record).toMatchObject(fields);
  },
);

test('an erased task is a valid tombstone', () => {
  const [{ record }] = eraseTasks([createTask({ id: 'letter' })], [], NOW);

  expect(taskSchema.parse(record)).toMatchObject({ id: 'letter', title: '', deletedAt: NOW });
});

describe('activating a Someday item', () => {
  function activateTask(fields) {
    return setTaskStatus(createTask({ status: 'someday', ...fields }), 'next', NOW)[0].record;
  }

  test('clears a slot that has ended', () => {
    expect(activateTask(createInterval('09:00', '10:00', '2027-01-05')).start).toBeUndefined();
  });

  test('keeps a future slot', () => {
    const timeSlot = createInterval('09:00', '10:00', '2027-04-05');

    expect(activateTask(timeSlot)).toMatchObject(timeSlot);
  });
});

test.each([
  ['follows an earlier due date', {}, '2027-03-12', '2027-03-12'],
  ['stays before a later due date', {}, '2027-03-18', '2027-03-15'],
  ['of a repeat follows a later due date', { recurrence: {} }, '2027-03-18', '2027-03-18'],
])('the defer date %s', (_description, fields, due, expectedDate) => {
  const task = createTask({ due: '2027-03-15', deferUntil: '2027-03-15', ...fields });

  expect(createDuePatch(task, due)).toEqual({ due, deferUntil: expectedDate });
});
