import { createTestRuntime } from '@test/createTestServices';
import { createProject } from '@test/factories';

import { commitChanges } from './commitChanges';
import { undoCommit } from './undoCommit';

beforeEach(() => jest.useFakeTimers());

function saveProject(runtime, record) {
  jest.advanceTimersByTime(1);
  return commitChanges(runtime, [{ type: 'project', record }], 'local');
}

async function completeFirstProject(projectCount) {
  const projects = Array.from({ length: projectCount }, () => createProject());
  const runtime = await createTestRuntime({ entitlement: 'none', records: { project: projects } });
  return { runtime, commit: saveProject(runtime, { ...projects[0], status: 'completed' }) };
}

test('Undo does not reactivate a project whose free slot has been taken', async () => {
  const { runtime, commit } = await completeFirstProject(3);
  saveProject(runtime, createProject());

  expect(() => undoCommit(runtime, commit)).toThrow('room for 3 active projects');
});

test('Undo reactivates a project of a user who was already above the limit', async () => {
  const { runtime, commit } = await completeFirstProject(5);

  undoCommit(runtime, commit);

  const projects = [...runtime.recordStore.getState().projects.values()];
  expect(projects.filter(({ status }) => status === 'active')).toHaveLength(5);
});
