import { act, fireEvent, screen } from '@testing-library/react-native';

import { commitChanges } from '@Store/commitChanges';
import { createInterval, createProject, createTask } from '@test/factories';
import { renderApp } from '@test/renderApp';
import { pressControl, typeText } from '@test/userActions';

async function openTask(fields = {}) {
  const task = createTask({ title: 'Report', status: 'next', ...fields });
  const app = await renderApp({
    records: { task: [task], project: [createProject({ id: 'audit', title: 'Audit' })] },
  });
  await pressControl('Report');
  return { ...app, readTask: () => app.readRecords('task')[0] };
}

test('saves the title as the user types', async () => {
  const { readTask } = await openTask();

  await typeText('Title', 'Annual report');

  expect(readTask().title).toBe('Annual report');
});

test('keeps the stored title when the field is blank', async () => {
  const { readTask } = await openTask();

  await typeText('Title', ' ');

  expect(readTask().title).toBe('Report');
});

test('saves notes typed just before leaving', async () => {
  const { readTask } = await openTask();

  fireEvent.changeText(screen.getByLabelText('Notes'), 'Ask for the figures');
  fireEvent.press(screen.getByLabelText('Back'));
  await act(async () => undefined);

  expect(readTask().notes).toBe('Ask for the figures');
});

test('opens a link in the notes', async () => {
  const { services } = await openTask({ notes: 'See https://example.com/report.' });

  await pressControl('example.com/report');

  expect(services.system.openedUrls).toEqual(['https://example.com/report']);
});

test('"Add time" starts at 09:00 and lasts as long as the estimate', async () => {
  const { readTask } = await openTask({ estimateMin: 45 });

  await pressControl('Add time');
  await pressControl('Save time');

  expect(readTask()).toMatchObject(createInterval('09:00', '09:45'));
});

test.each([
  [/^Due/, 'Tomorrow', { due: '2027-03-11' }],
  [/^Estimate/, '1 h', { estimateMin: 60 }],
  [/^Status/, 'Someday', { status: 'someday' }],
  [/^Project/, 'Audit', { projectId: 'audit' }],
])('the row %s saves "%s"', async (rowLabel, optionLabel, expectedFields) => {
  const { readTask } = await openTask();

  await pressControl(rowLabel);
  await pressControl(optionLabel);

  expect(readTask()).toMatchObject(expectedFields);
});

test('creates and assigns an area', async () => {
  const { readTask, readRecords } = await openTask();

  await pressControl(/^Area/);
  await pressControl('New area');
  await typeText('Name', 'Work');
  await pressControl('Add area');

  expect(readRecords('area')).toMatchObject([{ title: 'Work', id: readTask().areaId }]);
});

test('deleting moves the task to the Trash', async () => {
  const { readTask } = await openTask();

  await pressControl('Delete task');

  expect(readTask().status).toBe('trashed');
});

test('closes when the task is deleted elsewhere', async () => {
  const { runtime, readTask } = await openTask();

  await act(async () =>
    commitChanges(runtime, [{ type: 'task', record: { ...readTask(), deletedAt: 1 } }], 'local'),
  );

  expect(screen.getByText('Wednesday 10 March')).toBeOnTheScreen();
});

test('a project created in the picker receives the task', async () => {
  await openTask();
  await pressControl('Project, None');
  await pressControl('New project');
  await typeText('Name', 'Tax return');

  await pressControl('Create project');

  expect(screen.getByLabelText('Project, Tax return')).toBeOnTheScreen();
});

test('the Defer sheet can change the due date instead', async () => {
  const { readTask } = await openTask({ due: '2027-03-10' });
  await pressControl('Defer');
  await pressControl('Change due date');

  await pressControl('Tomorrow');

  expect(readTask().due).toBe('2027-03-11');
});
