import { screen } from '@testing-library/react-native';

import { createContext, createTask } from '@test/factories';
import { renderApp } from '@test/renderApp';
import { pressControl, typeText } from '@test/userActions';

async function openContexts(options = {}) {
  const records = {
    context: [createContext('calls'), createContext('home')],
    task: [createTask({ title: 'Ring the vet', status: 'next', contextIds: ['calls'] })],
  };
  const app = await renderApp({ records, ...options });
  await pressControl('Browse');
  await pressControl('Contexts, 2');
  return app;
}

async function editCalls(options = {}) {
  const app = await openContexts(options);
  await pressControl('@calls, 1 task');
  await pressControl('Edit context');
  return app;
}

test('creates a context with an icon', async () => {
  const { readRecords } = await openContexts();

  await pressControl('New context');
  await typeText('Name', '@Back Yard');
  await pressControl('Garden icon');
  await pressControl('Add context');

  expect(readRecords('context').at(-1)).toMatchObject({ name: 'back-yard', icon: 'leaf' });
});

test('saves a new name and hours', async () => {
  await editCalls();

  await typeText('Name', 'phone');
  await pressControl('Only at certain hours');
  await typeText('Until', '12:30');
  await pressControl('Save');
  await pressControl('Back');

  expect(screen.getByLabelText('@phone, 1 task · Weekdays 09:00–12:30')).toBeOnTheScreen();
});

test.each([
  ['Name', '@Home', 'That name is already in use.'],
  ['Until', '08:00', 'The end must be after the start.'],
])('refuses %s "%s"', async (label, text, expectedMessage) => {
  await editCalls();
  await pressControl('Only at certain hours');

  await typeText(label, text);
  await pressControl('Save');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('hours stay off when a free user closes the paywall', async () => {
  await editCalls({ entitlement: 'lapsed' });

  await pressControl('Only at certain hours');
  await pressControl('Close');

  expect(screen.getByLabelText('Only at certain hours')).not.toBeChecked();
});

test('deleting a context removes it from its tasks', async () => {
  await editCalls();

  for (const label of ['Delete context', 'Back', 'Today', /^Ring the vet/])
    await pressControl(label);

  expect(screen.getByLabelText('Contexts, None')).toBeOnTheScreen();
});
