import { screen } from '@testing-library/react-native';

import { createTask } from '@test/factories';
import { renderApp } from '@test/renderApp';
import { pressControl } from '@test/userActions';

test('with only events planned, Today shows the first next action', async () => {
  const task = [
    createTask({ title: 'Tidy the shed', status: 'next' }),
    createTask({ title: 'File taxes', status: 'next', due: '2027-04-01' }),
  ];

  await renderApp({ eventFixture: 'morning', records: { task } });

  expect(screen.getByText('File taxes')).toBeOnTheScreen();
  expect(screen.queryByText('Tidy the shed')).toBeNull();
});

test('with a task due today, Today suggests no next step', async () => {
  await renderApp({ records: { task: [createTask({ status: 'next', due: '2027-03-10' })] } });

  expect(screen.queryByText('Your next step')).toBeNull();
});

test('without a next action, the card leads to the Inbox items', async () => {
  await renderApp({ records: { task: [createTask()] } });

  await pressControl('Clarify your Inbox');

  expect(screen.getByText('What is it?')).toBeOnTheScreen();
});

test('without any task, the card leads to capture', async () => {
  await renderApp();

  await pressControl('Capture what’s on your mind');

  expect(screen.getByLabelText('New task')).toBeOnTheScreen();
});
