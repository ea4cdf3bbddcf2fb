import { screen } from '@testing-library/react-native';

import { createProject, createTask } from '@test/factories';
import { renderApp, restartApp } from '@test/renderApp';
import { captureText, pressControl, returnToApp, typeText } from '@test/userActions';

const PAYWALL_REASON = 'The free plan has room for 3 active projects';

function renderWithProjects({
  titles = ['Garden', 'Taxes', 'Move'],
  entitlement = 'none',
  task = [],
} = {}) {
  return renderApp({
    entitlement,
    records: { project: titles.map((title) => createProject({ id: title, title })), task },
  });
}

async function startNewProject() {
  await pressControl('Browse');
  await pressControl('See all');
  await pressControl('New project');
}

test('a fourth project on the free tier opens the paywall and is not saved', async () => {
  const { readRecords } = await renderWithProjects();

  await startNewProject();
  expect(screen.getByText(PAYWALL_REASON)).toBeOnTheScreen();
  await pressControl('Close');

  expect(screen.queryByLabelText('Create project')).toBeNull();
  expect(readRecords('project')).toHaveLength(3);
});

test('a third project on the free tier is saved', async () => {
  const { readRecords } = await renderWithProjects({ titles: ['Garden', 'Taxes'] });

  await startNewProject();
  await typeText('Name', 'Move');
  await pressControl('Create project');

  expect(readRecords('project')).toHaveLength(3);
});

test('after a purchase, Clarify saves the project that was typed', async () => {
  const { readRecords } = await renderWithProjects({ task: [createTask({ title: 'Wedding' })] });
  await pressControl('Inbox');
  await pressControl('Clarify Wedding');
  await pressControl('Project');
  await typeText('What is the first action?', 'List guests');
  await pressControl('Create project');

  await pressControl('Subscribe');
  await pressControl('Continue');

  expect(readRecords('project').slice(3)).toMatchObject([{ title: 'Wedding', status: 'active' }]);
  expect(readRecords('task')).toMatchObject([{ title: 'List guests', status: 'next' }]);
});

test('at the limit, capture keeps a new project name as text and says why', async () => {
  const { readRecords } = await renderWithProjects();

  await pressControl('Capture');
  await typeText('New task', 'Order tiles +Bathroom tomorrow');
  expect(screen.getByText(/free plan/i)).toBeOnTheScreen();
  await pressControl('Add to Inbox');

  expect(readRecords('task')).toMatchObject([
    { title: 'Order tiles +Bathroom', due: '2027-03-11' },
  ]);
  expect(readRecords('project')).toHaveLength(3);
});

test('at the limit, capture still adds to an existing project', async () => {
  const { readRecords } = await renderWithProjects();

  await captureText('Buy seeds +Garden');

  expect(readRecords('task')).toMatchObject([{ title: 'Buy seeds', projectId: 'Garden' }]);
});

test('a lapse keeps all projects active and blocks a new one', async () => {
  const app = await renderWithProjects({
    titles: ['Garden', 'Taxes', 'Move', 'Wedding'],
    entitlement: 'paid',
  });
  app.services.billing.store.purchases = [];
  await returnToApp(app.services);
  const { readRecords } = await restartApp(app);

  await startNewProject();

  expect(screen.getByText(PAYWALL_REASON)).toBeOnTheScreen();
  expect(readRecords('project').map(({ status }) => status)).toEqual([
    'active',
    'active',
    'active',
    'active',
  ]);
});
