import { readRecord } from '@Database/recordQueries';
import { createTestRuntime } from '@test/createTestServices';
import { createProject, createTask } from '@test/factories';

import { commitChanges } from './commitChanges';
import { createStoreRuntime } from './storeRuntime';
import { undoCommit } from './undoCommit';

const storedTask = createTask({
  id: 'task',
  title: 'stored',
  updatedAt: 1000,
  updatedByDeviceId: 'device-b',
});
let runtime;

function commitTask(fields, origin = 'local', hasDerivedId = false) {
  return commitChanges(
    runtime,
    [{ type: 'task', record: { ...storedTask, ...fields }, hasDerivedId }],
    origin,
  );
}

function readTask(id = 'task') {
  return readRecord(runtime.database, 'task', id);
}

beforeEach(async () => {
  runtime = await createTestRuntime({ records: { task: [storedTask] } });
});

test('a local change is present after a restart', () => {
  commitTask({ title: "'); DROP TABLE task; --" });

  expect(createStoreRuntime(runtime.services).recordStore.getState().tasks.get('task').title).toBe(
    "'); DROP TABLE task; --",
  );
});

test('a local change is stamped above the stored version when the clock is behind', () => {
  runtime.services.clock.setNow(0);

  commitTask({ title: 'edited' });

  expect(readTask()).toMatchObject({ updatedAt: 1001, baseUpdatedAt: 1000 });
});

test.each([
  ['local', [{ type: 'task', id: 'task' }]],
  ['restore', [{ type: 'task', id: 'task' }]],
  ['remote', []],
])('a %s change leaves the sync queue as %j', (origin, expectedKeys) => {
  commitTask({ updatedAt: 2000 }, origin);

  expect(runtime.syncQueue.listKeys()).toEqual(expectedKeys);
});

test.each([
  [{ updatedAt: 1001, updatedByDeviceId: 'device-a' }, 'remote'],
  [{ updatedAt: 999, updatedByDeviceId: 'device-c' }, 'stored'],
  [{ updatedAt: 1000, updatedByDeviceId: 'device-c' }, 'remote'],
  [{ updatedAt: 1000, updatedByDeviceId: 'device-a' }, 'stored'],
])('against remote version %j, the %s version wins', (version, expectedTitle) => {
  commitTask({ ...version, title: 'remote' }, 'remote');

  expect(readTask().title).toBe(expectedTitle);
});

test('a restored record replaces a newer tombstone', () => {
  commitTask({ updatedAt: 5000, deletedAt: 5000 }, 'remote');

  commitTask({}, 'restore');

  expect(readTask()).toMatchObject({ title: 'stored', updatedAt: 5001 });
});

test('a record with a derived id is created with updatedAt 1', () => {
  commitTask({ id: 'derived' }, 'local', true);

  expect(readTask('derived').updatedAt).toBe(1);
});

test('a record with a derived id does not replace an existing one', () => {
  commitTask({ title: 'derived' }, 'local', true);

  expect(readTask().title).toBe('stored');
});

test('a failed transaction changes neither the database nor the store', () => {
  const state = runtime.recordStore.getState();
  const project = createProject();
  const writeLocalRows = () => {
    throw new Error('database or disk is full');
  };

  expect(() =>
    commitChanges(runtime, [{ type: 'project', record: project }], 'local', { writeLocalRows }),
  ).toThrow('disk is full');
  expect(readRecord(runtime.database, 'project', project.id)).toBeUndefined();
  expect(runtime.recordStore.getState()).toBe(state);
});

test('a completed task leaves the store', () => {
  commitTask({ status: 'done' });

  expect(runtime.recordStore.getState().tasks.size).toBe(0);
});

test('undo restores the previous version', () => {
  undoCommit(runtime, commitTask({ title: 'edited' }));

  expect(readTask().title).toBe('stored');
});

test('undo deletes a created record', () => {
  undoCommit(runtime, commitTask({ id: 'created' }));

  expect(readTask('created')).toBeUndefined();
});

test('undo is refused after a later edit', () => {
  const commit = commitTask({ title: 'first' });
  commitTask({ title: 'second' });

  expect(() => undoCommit(runtime, commit)).toThrow('changed again');
});
