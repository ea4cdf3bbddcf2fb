import { act, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { commitChanges } from '@Store/commitChanges';
import { createProject, createTask } from '@test/factories';
import { failNextWrite } from '@test/failNextWrite';
import { renderApp } from '@test/renderApp';
import { advanceTime, pressControl, typeText } from '@test/userActions';

const trip = createProject({ id: 'trip', title: 'Trip' });

async function openProjects() {
  const task = [
    createTask({ id: 'flights', title: 'Book flights', status: 'next', projectId: 'trip' }),
    createTask({ title: 'Pack', status: 'next', projectId: 'trip' }),
    createTask({ title: 'Pick dates', status: 'done', completedAt: 1, projectId: 'trip' }),
  ];
  const app = await renderApp({ records: { project: [trip], task } });
  await pressControl('Browse');
  await pressControl('See all');
  const readTaskStatuses = () =>
    Object.fromEntries(app.readRecords('task').map(({ title, status }) => [title, status]));
  return { ...app, readTaskStatuses };
}

async function openTrip() {
  const app = await openProjects();
  await pressControl('Trip, Next: Book flights');
  return app;
}

test('creates a project with its next action', async () => {
  await openProjects();

  await pressControl('New project');
  await typeText('Name', 'Move house');
  await typeText('Next action', 'Get quotes');
  await pressControl('Create project');
  await pressControl('Back');

  expect(screen.getByLabelText('Move house, Next: Get quotes')).toBeOnTheScreen();
});

test.each([
  [' ', 'Enter a name.'],
  ['TRIP ', 'That name is already in use.'],
])('refuses the project name "%s"', async (name, expectedMessage) => {
  const { readRecords } = await openProjects();

  await pressControl('New project');
  await typeText('Name', name);
  await pressControl('Create project');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(readRecords('project')).toHaveLength(1);
});

test('saves edits made on the project page', async () => {
  const { readRecords } = await openTrip();

  await typeText('Name', 'Lisbon');
  await typeText('Notes', 'Five nights');
  for (const label of ['Due date', 'Tomorrow', /^Order of actions/, /^Sequential/, 'Back'])
    await pressControl(label);

  expect(readRecords('project')).toMatchObject([
    { title: 'Lisbon', notes: 'Five nights', due: '2027-03-11', isSequential: true },
  ]);
});

test('inline add creates a parsed next action in the project', async () => {
  const { readRecords } = await openTrip();

  await typeText('New action', 'Buy a map tomorrow');
  await pressControl('Add action');

  expect(readRecords('task').at(-1)).toMatchObject({
    title: 'Buy a map',
    status: 'next',
    projectId: 'trip',
    due: '2027-03-11',
  });
});

test('inline add keeps the text when saving fails', async () => {
  const { runtime } = await openTrip();
  await typeText('New action', 'Buy a map');

  failNextWrite(runtime);
  await pressControl('Add action');

  expect(screen.getByLabelText('New action')).toHaveDisplayValue('Buy a map');
});

test('moving an action to the top makes it the next action', async () => {
  await openTrip();

  for (const label of ['Reorder', 'Pack, 2 of 2', 'Move to top', 'Back', 'Back'])
    await pressControl(label);

  expect(screen.getByLabelText('Trip, Next: Pack')).toBeOnTheScreen();
});

test('dragging a row past the next one swaps them', async () => {
  await openTrip();
  await pressControl('Reorder');

  act(() =>
    fireGestureHandler(
      getByGestureTestId('drag:flights'),
      [0, 150].map((translationY) => ({ translationY })),
    ),
  );
  await advanceTime(500);

  expect(screen.getByLabelText('Book flights, 2 of 2')).toBeOnTheScreen();
});

test('completing a project can complete its open tasks', async () => {
  const { readTaskStatuses } = await openTrip();

  for (const label of [/^Status/, /^Completed/, 'Complete them too']) await pressControl(label);

  expect(screen.getByLabelText('Status, Completed')).toBeOnTheScreen();
  expect(readTaskStatuses()).toEqual({
    'Book flights': 'done',
    Pack: 'done',
    'Pick dates': 'done',
  });
});

test.each([
  ['Delete', 'inbox'],
  ['Cancel', 'next'],
])(
  '"%s" in the deletion dialog leaves open tasks with status %s',
  async (answer, expectedStatus) => {
    const { readTaskStatuses } = await openTrip();

    await pressControl('Delete project');
    await pressControl(answer);

    expect(readTaskStatuses()).toEqual({
      'Book flights': expectedStatus,
      Pack: expectedStatus,
      'Pick dates': 'done',
    });
  },
);

test('closes the page when the project is deleted elsewhere, even during typing', async () => {
  const { runtime } = await openTrip();
  await typeText('Name', 'Lisbon');
  await typeText('New action', 'Buy a map');

  act(
    () =>
      void commitChanges(
        runtime,
        [{ type: 'project', record: { ...trip, deletedAt: 1 } }],
        'local',
      ),
  );
  await advanceTime(500);

  expect(screen.getByText('No active projects')).toBeOnTheScreen();
});

test.each([
  [2, 'active'],
  [3, 'onHold'],
])(
  'with %i active projects on the free tier, Resume results in status %s',
  async (activeCount, expectedStatus) => {
    const activeProjects = Array.from({ length: activeCount }, () => createProject());
    const project = [{ ...trip, status: 'onHold' }, ...activeProjects];
    const { readRecords } = await renderApp({ entitlement: 'lapsed', records: { project } });

    for (const label of ['Browse', 'See all', 'On hold 1', 'Trip, On hold', 'Resume'])
      await pressControl(label);

    expect(readRecords('project').find(({ id }) => id === 'trip').status).toBe(expectedStatus);
  },
);
