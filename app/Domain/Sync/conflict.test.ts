import { createTask } from '@test/factories';

import { isConflict } from './conflict';

const localTask = createTask({ title: 'local', updatedAt: 100, updatedByDeviceId: 'local' });
const remoteTask = { ...localTask, title: 'remote', updatedAt: 200, updatedByDeviceId: 'remote' };

function detectConflict(localFields, remoteFields) {
  return isConflict({ ...localTask, ...localFields }, { ...remoteTask, ...remoteFields }, [
    'local',
    'restored',
  ]);
}

test.each([
  ['concurrent edits', {}, {}],
  ['an edit from before a system restore', { updatedByDeviceId: 'restored' }, {}],
  ['a base with the same time from a third device', {}, { baseUpdatedAt: 100, baseDeviceId: 'c' }],
  ['a base that precedes the local edit', {}, { baseUpdatedAt: 99, baseDeviceId: 'local' }],
  ['an edit that a deletion replaces', {}, { title: 'local', deletedAt: 200 }],
  ['a deletion that an edit replaces', { deletedAt: 100 }, {}],
  ['a derived record that a deletion replaces', { updatedAt: 1 }, { deletedAt: 200 }],
])('reports a conflict for %s', (_description, localFields, remoteFields) => {
  expect(detectConflict(localFields, remoteFields)).toBe(true);
});

test.each([
  ['a version based on the local edit', {}, { baseUpdatedAt: 100, baseDeviceId: 'local' }],
  ['a version from a third device', { updatedByDeviceId: 'c' }, {}],
  [
    'two edits from one device',
    { updatedByDeviceId: 'restored' },
    { updatedByDeviceId: 'restored' },
  ],
  ['an unedited derived record', { updatedAt: 1 }, {}],
  ['two completions', { completedAt: 100 }, { title: 'local', completedAt: 200 }],
  ['two deletions', { deletedAt: 100 }, { deletedAt: 200 }],
])('reports no conflict for %s', (_description, localFields, remoteFields) => {
  expect(detectConflict(localFields, remoteFields)).toBe(false);
});
