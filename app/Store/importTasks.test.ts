import fc from 'fast-check';

import { taskSchema } from '@Domain/Tasks/task';
import { createProject, parseInstant } from '@test/factories';
import {
  createImportedRuntime,
  readRecords,
  selectReminders,
  selectTodoistRow,
} from '@test/importRuntime';

import { importTasks, previewImport } from './importTasks';

test('a reminder becomes a next action with its notes, time, repeat and priority', async () => {
  const dueAt = parseInstant('2027-03-12T19:00');

  const runtime = await createImportedRuntime(
    selectReminders([
      { title: 'Sow', notes: 'Beans', dueAt, repeatRule: 'FREQ=WEEKLY', priority: 1 },
    ]),
  );

  expect(readRecords(runtime)).toMatchObject([
    {
      status: 'next',
      projectId: readRecords(runtime, 'project')[0].id,
      notes: 'Beans',
      due: '2027-03-12',
      start: dueAt,
      end: parseInstant('2027-03-12T19:30'),
      reminderOffsetMin: 0,
      recurrence: { frequency: 'weekly', startTime: '19:00' },
      flagged: true,
    },
  ]);
});

test('a reminder due at midnight has no time slot', async () => {
  const runtime = await createImportedRuntime(
    selectReminders([{ title: 'Sow', dueAt: parseInstant('2027-03-12T00:00') }]),
  );

  expect(readRecords(runtime)[0]).not.toHaveProperty('start');
});

test('the id of an imported task is the same in every release and on every device', async () => {
  const runtime = await createImportedRuntime(selectReminders([{ id: 'any', title: 'Sow' }]));

  expect(readRecords(runtime)[0].id).toBe('import-c2a71fdd87c5b1cb');
});

test('a completed reminder goes to the Logbook only on request', async () => {
  const selection = selectReminders([{ title: 'Sow', isCompleted: true, completedAt: 5_000 }]);
  const runtime = await createImportedRuntime(selection);
  expect(readRecords(runtime)).toEqual([]);

  await importTasks(runtime, { ...selection, includesCompleted: true });

  expect(readRecords(runtime)).toMatchObject([{ status: 'done', completedAt: 5_000 }]);
});

test('a list of only completed reminders creates no empty project', async () => {
  const runtime = await createImportedRuntime(
    selectReminders([{ title: 'Sow', isCompleted: true }]),
  );

  expect(readRecords(runtime, 'project')).toEqual([]);
});

test('a list joins an open project of the same name', async () => {
  const project = createProject({ title: 'garden' });

  const runtime = await createImportedRuntime(selectReminders([{ title: 'Sow' }]), {
    records: { project: [project] },
  });

  expect(readRecords(runtime)).toMatchObject([{ projectId: project.id }]);
});

test('the inbox of another app goes to the Inbox', async () => {
  const runtime = await createImportedRuntime(
    selectTodoistRow('task,Sow,4,1,', { fileName: 'Inbox.csv' }),
  );

  expect(readRecords(runtime)).toMatchObject([{ status: 'inbox' }]);
});

test('any reminders yield one valid task each, and importing them again writes nothing', async () => {
  const reminder = fc.record({
    id: fc.uuid(),
    title: fc.oneof(fc.constant('Sow'), fc.string({ unit: 'binary' })),
    notes: fc.constant('Beans'),
    dueAt: fc.option(fc.integer({ min: 0, max: 4e12 }), { nil: undefined }),
    repeatRule: fc.constantFrom(undefined, 'FREQ=WEEKLY;BYDAY=MO', 'FREQ=HOURLY'),
    priority: fc.nat(9),
  });

  await fc.assert(
    fc.asyncProperty(fc.uniqueArray(reminder, { selector: ({ id }) => id }), async (reminders) => {
      const runtime = await createImportedRuntime(selectReminders(reminders));

      expect(readRecords(runtime).map((task) => taskSchema.parse(task))).toHaveLength(
        reminders.length,
      );
      expect(previewImport(runtime, selectReminders(reminders)).changes).toEqual([]);
    }),
    { seed: 7, numRuns: 40 },
  );
});
