import { act, screen } from '@testing-library/react-native';

import { commitChanges } from '@Store/commitChanges';
import { createProject, createTask } from '@test/factories';
import { renderApp } from '@test/renderApp';
import { advanceTime, pressControl } from '@test/userActions';

function addRecord(runtime, type, record) {
  act(() => void commitChanges(runtime, [{ type, record }], 'local'));
}

async function openRoute(runtime, name, params) {
  act(() => void runtime.events.emit('navigate', { name, params }));
  await advanceTime(600);
}

describe('a task that is flagged while Today is hidden', () => {
  beforeEach(async () => {
    const { runtime } = await renderApp();
    await pressControl('Browse');
    addRecord(runtime, 'task', createTask({ title: 'Pack', flagged: true }));
  });

  test('is not rendered', () => {
    expect(screen.queryByText('Pack', { includeHiddenElements: true })).toBeNull();
  });

  test('is shown when Today appears again', async () => {
    await pressControl('Today');

    expect(screen.getByText('Pack')).toBeOnTheScreen();
  });
});

test('a hidden screen can be reopened for a record that was created meanwhile', async () => {
  const { runtime } = await renderApp({ records: { project: [createProject({ id: 'old' })] } });
  await openRoute(runtime, 'ProjectDetail', { projectId: 'old' });
  await openRoute(runtime, 'Search');
  addRecord(runtime, 'project', createProject({ id: 'new', title: 'Move house' }));

  await openRoute(runtime, 'ProjectDetail', { projectId: 'new' });

  expect(screen.getByText('Move house')).toBeOnTheScreen();
});
