import { restoreTask } from '@Domain/Tasks/taskCommands';
import {
  createInterval,
  createTask,
  indexById,
  parseInstant,
  SEED_COMMAND_CONTEXT,
} from '@test/factories';

import { clarifyAsAppointment, clarifyAsNextAction, clarifyAsProject } from './clarifyCommands';

const NOW = parseInstant('2027-03-10T08:50');

const repeatingTask = createTask({
  due: '2027-03-16',
  ...createInterval('16:00', '17:00', '2027-03-16'),
  recurrence: {
    frequency: 'weekly',
    interval: 1,
    basis: 'schedule',
    anchorDate: '2027-03-16',
    startTime: '16:00',
  },
});

test('a next action follows the existing actions of the chosen project', () => {
  const [item, existingAction] = [createTask(), createTask({ status: 'next', projectId: 'trip' })];
  const records = { tasks: indexById([item, existingAction]) };

  const [{ record }] = clarifyAsNextAction(item, { contextIds: [], projectId: 'trip' }, records);

  expect(record.order > existingAction.order).toBe(true);
});

test.each([
  ['takes the due date of its item', createTask({ due: '2027-03-16' }), '2027-03-16'],
  ['does not take the date of one occurrence', repeatingTask, undefined],
])('a project %s', (_description, task, expectedDue) => {
  const answers = { outcome: 'Pass the exam', firstAction: 'Practice' };

  const [{ record }] = clarifyAsProject(
    task,
    answers,
    { projects: new Map() },
    SEED_COMMAND_CONTEXT,
  );

  expect(record.due).toBe(expectedDue);
});

describe('an appointment', () => {
  test('moves its item to the Trash', () => {
    expect(clarifyAsAppointment(createTask(), NOW)).toMatchObject([
      { record: { status: 'trashed' } },
    ]);
  });

  test('replaces only the first occurrence of a repeating item', () => {
    expect(clarifyAsAppointment(repeatingTask, NOW)).toMatchObject([
      { record: { status: 'trashed' } },
      { record: { status: 'next', ...createInterval('16:00', '17:00', '2027-03-23') } },
    ]);
  });

  test('leaves an item that does not start a second series when it is restored', () => {
    const [{ record }] = clarifyAsAppointment(repeatingTask, NOW);

    expect(restoreTask(record, NOW)[0].record.recurrence).toBeUndefined();
  });
});
