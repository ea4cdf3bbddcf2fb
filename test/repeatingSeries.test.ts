import fc from 'fast-check';

import { queryRecords } from '@Database/recordQueries';
import { completeTask, reopenTask, trashTask, updateTask } from '@Domain/Tasks/taskCommands';
import { getTask } from '@Store/getTask';
import { runCommand } from '@Store/runCommand';
import { undoCommit } from '@Store/undoCommit';

import { createTestRuntime } from './createTestServices';
import { createTask } from './factories';

const recurrence = { frequency: 'daily', interval: 1, basis: 'schedule', anchorDate: '2027-03-10' };

function editNotes(task) {
  return updateTask(task, { notes: 'Use rainwater' });
}

async function createSeries() {
  const task = createTask({ id: 'plants', status: 'next', due: '2027-03-10', recurrence });
  const runtime = await createTestRuntime({ records: { task: [task] } });
  const { clock } = runtime.services;
  return {
    runtime,
    applyCommand(command, taskId) {
      clock.setNow(clock.getNow() + 1_000);
      return runCommand(runtime, (records, { now }) =>
        command(getTask(runtime, taskId), now, records),
      );
    },
    listOpenInstanceIds: () =>
      [...runtime.recordStore.getState().tasks.values()]
        .filter((openTask) => openTask.recurrence)
        .map(({ id }) => id),
  };
}

test('undoing a completion removes the next instance', async () => {
  const { runtime, applyCommand, listOpenInstanceIds } = await createSeries();

  undoCommit(runtime, applyCommand(completeTask, 'plants'));

  expect(listOpenInstanceIds()).toEqual(['plants']);
});

test('reopening replaces an unedited next instance', async () => {
  const { runtime, applyCommand } = await createSeries();
  applyCommand(completeTask, 'plants');

  applyCommand(reopenTask, 'plants');

  expect([...runtime.recordStore.getState().tasks.values()]).toMatchObject([
    { id: 'plants', recurrence },
  ]);
});

test('completing a reopened instance creates the next one again', async () => {
  const { applyCommand, listOpenInstanceIds } = await createSeries();

  for (const command of [completeTask, reopenTask, completeTask]) applyCommand(command, 'plants');

  expect(listOpenInstanceIds()).toEqual(['plants:1']);
});

describe('reopening after the next instance was edited', () => {
  let series;

  beforeEach(async () => {
    series = await createSeries();
    series.applyCommand(completeTask, 'plants');
    series.applyCommand(editNotes, 'plants:1');
    series.applyCommand(reopenTask, 'plants');
  });

  test('keeps the edited instance as the only repeating one', () => {
    expect(series.listOpenInstanceIds()).toEqual(['plants:1']);
  });

  test('lets the reopened task start a separate series', () => {
    series.applyCommand((task) => updateTask(task, { recurrence }), 'plants');
    series.applyCommand(completeTask, 'plants');

    expect(series.listOpenInstanceIds()).toHaveLength(2);
  });
});

test('no sequence of commands leaves two open instances', async () => {
  const arbitraryStep = fc.tuple(
    fc.constantFrom(completeTask, completeTask, reopenTask, trashTask, editNotes),
    fc.nat(),
  );
  const property = fc.asyncProperty(fc.array(arbitraryStep, { minLength: 12 }), async (steps) => {
    const { runtime, applyCommand, listOpenInstanceIds } = await createSeries();
    for (const [command, taskIndex] of steps) {
      const tasks = queryRecords(runtime.database, 'task', 'WHERE is_deleted = 0');
      applyCommand(command, tasks[taskIndex % tasks.length].id);

      expect(listOpenInstanceIds().length).toBeLessThanOrEqual(1);
    }
  });
  await fc.assert(property, { seed: 1, numRuns: 25 });
});
