import { screen } from '@testing-library/react-native';

import { createArea, createProject } from '@test/factories';
import { renderApp } from '@test/renderApp';
import { pressControl, typeText } from '@test/userActions';

beforeEach(async () => {
  const area = [createArea({ id: 'home', title: 'Home' }), createArea({ title: 'Work' })];
  await renderApp({
    records: { area, project: [createProject({ title: 'Roof', areaId: 'home' })] },
  });
  await pressControl('Browse');
  await pressControl('Areas, 2');
  await pressControl('Home, 1 project');
});

test('inline add creates a task in the area', async () => {
  await typeText('New action', 'Change the filter');
  await pressControl('Add action');
  await pressControl('Back');

  expect(screen.getByLabelText('Home, 1 project · 1 task')).toBeOnTheScreen();
});

test('renames an area', async () => {
  await typeText('Name', 'House');
  await pressControl('Back');

  expect(screen.getByLabelText('House, 1 project')).toBeOnTheScreen();
});

test('refuses the name of another area', async () => {
  await typeText('Name', 'work');
  expect(screen.getByText('That name is already in use.')).toBeOnTheScreen();

  await pressControl('Back');
  expect(screen.getByLabelText('Home, 1 project')).toBeOnTheScreen();
});

test('the project of a deleted area is listed under "No area"', async () => {
  for (const label of ['Delete area', 'Back', 'See all']) await pressControl(label);

  expect(screen.getByText('No area')).toBeOnTheScreen();
  expect(screen.getByLabelText('Roof, Needs a next action')).toBeOnTheScreen();
});
