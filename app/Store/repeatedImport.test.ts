import { eraseTasks } from '@Domain/Tasks/eraseTasks';
import { completeTask, trashTask } from '@Domain/Tasks/taskCommands';
import { createTestRuntime } from '@test/createTestServices';
import { parseInstant } from '@test/factories';
import { failNextWrite } from '@test/failNextWrite';
import {
  createImportedRuntime,
  readRecords,
  selectReminders,
  selectTodoistRow,
} from '@test/importRuntime';

import { commitChanges } from './commitChanges';
import { importTasks, previewImport } from './importTasks';

function editFirstRecord(runtime, type: string, patch: object) {
  commitChanges(
    runtime,
    [{ type, record: { ...readRecords(runtime, type)[0], ...patch } }],
    'local',
  );
}

describe('a second import', () => {
  test('applies a change at the source and keeps an edit to another field', async () => {
    const runtime = await createImportedRuntime(selectReminders([{ id: 'sow', title: 'Sow' }]));
    editFirstRecord(runtime, 'task', { notes: 'My note' });

    await importTasks(runtime, selectReminders([{ id: 'sow', title: 'Sow beans' }]));

    expect(readRecords(runtime)).toMatchObject([{ title: 'Sow beans', notes: 'My note' }]);
  });

  test('keeps the edit if both sides changed a field', async () => {
    const runtime = await createImportedRuntime(selectReminders([{ id: 'sow', title: 'Sow' }]));
    editFirstRecord(runtime, 'task', { title: 'Sow peas' });

    await importTasks(runtime, selectReminders([{ id: 'sow', title: 'Sow beans' }]));

    expect(readRecords(runtime)).toMatchObject([{ title: 'Sow peas' }]);
  });

  test('still follows the source’s time after the default duration has changed', async () => {
    const reminder = { title: 'Sow', dueAt: parseInstant('2027-03-12T09:00') };
    const runtime = await createImportedRuntime(selectReminders([reminder]));
    runtime.settingsStore.updateState({ defaultEstimateMin: 60 });
    await importTasks(runtime, selectReminders([{ ...reminder, notes: 'Beans' }]));
    const dueAt = parseInstant('2027-03-13T11:00');

    await importTasks(runtime, selectReminders([{ ...reminder, dueAt }]));

    expect(readRecords(runtime)).toMatchObject([{ start: dueAt }]);
  });

  test('completes a task that was completed at the source', async () => {
    const runtime = await createImportedRuntime(selectReminders([{ title: 'Sow' }]));

    await importTasks(runtime, selectReminders([{ title: 'Sow', isCompleted: true }]));

    expect(readRecords(runtime)).toMatchObject([{ status: 'done' }]);
  });

  test('matches a renamed reminder under the ids of another device', async () => {
    const runtime = await createImportedRuntime(selectReminders([{ id: 'phone', title: 'Sow' }]));
    await importTasks(runtime, selectReminders([{ id: 'phone', title: 'Sow beans' }]));

    await importTasks(
      runtime,
      selectReminders([{ id: 'tablet', title: 'Sow beans' }], 'Garden', 'tablet-list'),
    );

    expect([readRecords(runtime).length, readRecords(runtime, 'project').length]).toEqual([1, 1]);
  });

  test('adds a reminder that has the title and creation time of an imported one', async () => {
    const runtime = await createImportedRuntime(selectReminders([{ id: 'first', title: 'Sow' }]));

    await importTasks(
      runtime,
      selectReminders([
        { id: 'second', title: 'Sow' },
        { id: 'first', title: 'Sow' },
      ]),
    );

    expect(
      readRecords(runtime)
        .map((task) => task.sourceReminderId)
        .sort(),
    ).toEqual(['first', 'second']);
  });

  test.each([
    ['completed', (task) => completeTask(task, 1_000)],
    ['trashed', trashTask],
    ['erased', (task) => eraseTasks([task], [], 1_000)],
  ])('does not revive a %s task, even if the source has renamed it', async (_, closeTask) => {
    const runtime = await createImportedRuntime(selectReminders([{ id: 'sow', title: 'Sow' }]));
    commitChanges(runtime, closeTask(readRecords(runtime)[0]), 'local');

    const summary = await importTasks(
      runtime,
      selectReminders([{ id: 'sow', title: 'Sow beans' }]),
    );

    expect(summary).toMatchObject({ createdCount: 0, skippedCountsByReason: { closed: 1 } });
  });

  test('sends the new tasks of a deleted project to the Inbox', async () => {
    const runtime = await createImportedRuntime(selectReminders([{ title: 'Sow' }]));
    editFirstRecord(runtime, 'project', { deletedAt: 1_000 });

    const { changes } = previewImport(runtime, selectReminders([{ title: 'Weed' }]));

    expect(changes).toMatchObject([{ type: 'task', record: { title: 'Weed', status: 'inbox' } }]);
  });

  test.each([
    ['Garden', 'Yard'],
    ['My plot', 'My plot'],
  ])('with the list renamed to Yard, the project "%s" is named "%s"', async (title, expected) => {
    const runtime = await createImportedRuntime(selectReminders([{ title: 'Sow' }]));
    editFirstRecord(runtime, 'project', { title });

    await importTasks(runtime, selectReminders([{ title: 'Sow' }], 'Yard'));

    expect(readRecords(runtime, 'project')).toMatchObject([{ title: expected }]);
  });

  test('writes nothing after a context was renamed', async () => {
    const selection = selectTodoistRow('task,Sow @home,4,1,');
    const runtime = await createImportedRuntime(selection);
    editFirstRecord(runtime, 'context', { name: 'garden' });

    expect(previewImport(runtime, selection).changes).toEqual([]);
  });

  test('on a later day, does not move a relative date', async () => {
    const runtime = await createImportedRuntime(selectTodoistRow('task,Sow,4,1,tomorrow'));

    await importTasks(
      runtime,
      selectTodoistRow('task,Sow,4,1,tomorrow', { now: parseInstant('2027-03-20T10:00') }),
    );

    expect(readRecords(runtime)).toMatchObject([{ due: '2027-03-11' }]);
  });

  test('finishes an import that failed after its first batch', async () => {
    const selection = selectReminders(
      Array.from({ length: 600 }, (_, index) => ({ title: `Task ${index}` })),
    );
    const runtime = await createTestRuntime();
    await expect(importTasks(runtime, selection, () => failNextWrite(runtime))).rejects.toThrow(
      'disk is full',
    );

    await importTasks(runtime, selection);

    expect(readRecords(runtime)).toHaveLength(600);
  });
});
