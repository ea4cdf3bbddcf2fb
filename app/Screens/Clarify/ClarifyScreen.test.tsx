import { fireEvent, screen } from '@testing-library/react-native';

import { createContext, createTask } from '@test/factories';
import { renderApp } from '@test/renderApp';
import { advanceTime, pressControl, typeText } from '@test/userActions';

async function openClarify() {
  const task = [createTask({ id: 'first', title: 'Passport' }), createTask({ title: 'Gutters' })];
  const app = await renderApp({ records: { task, context: [createContext('calls')] } });
  await pressControl('Clarify your Inbox');
  return { ...app, readFirstTask: () => app.readRecords('task').find(({ id }) => id === 'first') };
}

test.each([
  ['Someday', 'someday'],
  ['Reference', 'reference'],
  ['Trash', 'trashed'],
])('%s sets the status "%s"', async (outcome, expectedStatus) => {
  const { readFirstTask } = await openClarify();

  await pressControl(outcome);

  expect(readFirstTask().status).toBe(expectedStatus);
});

test('Next action saves the context and estimate', async () => {
  const { readFirstTask } = await openClarify();

  await pressControl('Next action');
  await pressControl('@calls');
  await pressControl('15 min');
  await pressControl('Add to Next Actions');

  expect(readFirstTask()).toMatchObject({ status: 'next', contextIds: ['calls'], estimateMin: 15 });
});

test('Project creates the project with its first action', async () => {
  const { readFirstTask, readRecords } = await openClarify();

  await pressControl('Project');
  await typeText('What is the first action?', 'Get photos');
  await pressControl('Create project');

  expect(readFirstTask()).toMatchObject({ title: 'Get photos', status: 'next' });
  expect(readRecords('project')).toMatchObject([
    { title: 'Passport', id: readFirstTask().projectId },
  ]);
});

test('Project asks for a missing first action', async () => {
  await openClarify();

  await pressControl('Project');
  await pressControl('Create project');

  expect(screen.getByText('Enter the first thing to do.')).toBeOnTheScreen();
});

test('Delegate saves who and when to follow up', async () => {
  const { readFirstTask } = await openClarify();

  await pressControl('Delegate');
  await typeText('Who will do it?', 'Travel agent');
  await pressControl('Move to Waiting For');

  expect(readFirstTask()).toMatchObject({
    status: 'waiting',
    assigneeName: 'Travel agent',
    waitingSince: '2027-03-10',
    followUpDate: '2027-03-17',
  });
});

test('Do now completes on Done, not when the timer ends', async () => {
  const { readFirstTask } = await openClarify();
  await pressControl('Do now');
  await advanceTime(121_000);
  expect(readFirstTask().status).toBe('inbox');

  await pressControl('Done');

  expect(readFirstTask().status).toBe('done');
});

test('Skip moves on and leaves the item in the Inbox', async () => {
  const { readFirstTask } = await openClarify();

  await pressControl('Skip');

  expect(screen.getByLabelText('Title')).toHaveTextContent('Gutters');
  expect(readFirstTask().status).toBe('inbox');
});

test('Back undoes the decision and keeps a title typed just before it', async () => {
  const { readFirstTask } = await openClarify();
  fireEvent.changeText(screen.getByLabelText('Title'), 'Renew passport');
  await pressControl('Trash');

  await pressControl('Back to the last item');

  expect(readFirstTask()).toMatchObject({ title: 'Renew passport', status: 'inbox' });
});

test('a double tap on an outcome does not decide the following item', async () => {
  const { runtime } = await openClarify();

  fireEvent.press(screen.getByLabelText('Trash'));
  await advanceTime(150);
  await pressControl('Trash');

  expect(runtime.recordStore.getState().tasks.size).toBe(1);
});

test('Back asks before it discards a typed first action', async () => {
  await openClarify();
  await pressControl('Project');
  await typeText('What is the first action?', 'Take photos');

  await pressControl('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
