import {
  createAgenda,
  createEvent,
  createInterval,
  createTask,
  indexById,
  parseInstant,
} from '@test/factories';

import { selectReplanTasks } from './replan';

function selectAtTen(task, eventFields) {
  const events = eventFields ? [createEvent({ title: 'Meeting', ...eventFields })] : [];
  const agenda = createAgenda({ tasks: [task], events });
  return selectReplanTasks(indexById([task]), agenda, parseInstant('2027-03-10T10:00'));
}

test.each(['2027-03-10', '2027-03-02'])('a slot that ended on %s was missed', (date) => {
  const task = createTask(createInterval('09:00', '10:00', date));

  expect(selectAtTen(task)).toEqual({ missedTasks: [task], conflictingTasks: [] });
});

test('a slot that a busy event overlaps is a conflict', () => {
  const task = createTask(createInterval('13:00', '14:00'));

  const replanTasks = selectAtTen(task, createInterval('13:45', '15:00'));

  expect(replanTasks).toEqual({ missedTasks: [], conflictingTasks: [task] });
});

test.each([
  ['an adjacent event', createInterval('11:00', '12:00')],
  ['a free event', { ...createInterval('10:00', '12:00'), status: 'free' }],
  ['an overlap that is over', createInterval('09:00', '09:45')],
])('%s is no conflict for a slot in progress', (_description, eventFields) => {
  const replanTasks = selectAtTen(createTask(createInterval('09:30', '11:00')), eventFields);

  expect(replanTasks).toEqual({ missedTasks: [], conflictingTasks: [] });
});

test('a Someday task with a past slot is not offered', () => {
  const task = createTask({ status: 'someday', ...createInterval('08:00', '09:00') });

  expect(selectAtTen(task).missedTasks).toEqual([]);
});
