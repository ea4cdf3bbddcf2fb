import { act, screen } from '@testing-library/react-native';

import { parseAppLink } from '@Domain/ExternalCommands/appLink';
import { createTask } from '@test/factories';
import { renderApp } from '@test/renderApp';
import { advanceTime, pressControl, typeText } from '@test/userActions';

async function sendCommand({ services }, body) {
  await act(async () => services.commandQueue.enqueueCommand(body));
  await advanceTime(600);
}

test('a share on a cold start during onboarding is stored and can be edited', async () => {
  const sharedText = 'Tiling a wall\nhttps://example.com/@tiles';
  const app = await renderApp({ scenario: 'first-launch', sharedText });
  expect(app.readRecords('task')).toMatchObject([{ title: 'Tiling a wall', status: 'inbox' }]);

  await typeText('Title', 'Read the tiling guide');
  await pressControl('Done');

  expect(app.readRecords('task')).toMatchObject([
    { title: 'Read the tiling guide', notes: sharedText },
  ]);
});

test('a second share replaces the open sheet, and Discard trashes only that one', async () => {
  const app = await renderApp({ sharedText: 'First' });
  await sendCommand(app, { type: 'captureShare', payload: { text: 'Second' } });

  await pressControl('Discard');

  expect(app.readRecords('task')).toMatchObject([
    { title: 'First', status: 'inbox' },
    { title: 'Second', status: 'trashed' },
  ]);
});

test('a refused share on a cold start shows the reason', async () => {
  await renderApp({ sharedText: ' ' });
  await advanceTime(600);

  expect(screen.getByText('There was no text or link to save.')).toBeOnTheScreen();
});

test('a capture link extends the draft in the open capture sheet', async () => {
  const app = await renderApp({ link: 'daybraid://capture' });
  await typeText('New task', 'Buy');

  await sendCommand(app, parseAppLink('daybraid://capture?text=stamps'));

  await pressControl('Add to Inbox');
  expect(app.readRecords('task')).toMatchObject([{ title: 'Buy stamps' }]);
});

test('a task link on a cold start opens the task', async () => {
  await renderApp({
    link: 'daybraid://task?id=budget',
    records: { task: [createTask({ id: 'budget', title: 'Draft budget' })] },
  });
  await advanceTime(600);

  expect(screen.getByLabelText('Title')).toHaveTextContent('Draft budget');
});

test('Start Pomodoro opens the running timer', async () => {
  const app = await renderApp();

  await sendCommand(app, { type: 'startFocus', payload: {} });

  expect(screen.getByText('Break at 09:15')).toBeOnTheScreen();
});
