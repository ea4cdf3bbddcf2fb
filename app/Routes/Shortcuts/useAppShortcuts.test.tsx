import { screen } from '@testing-library/react-native';

import { createProject, createTask } from '@test/factories';
import { getPane, pressKey, renderTabletApp } from '@test/renderTabletApp';
import { pressControl } from '@test/userActions';

const records = {
  task: [
    createTask({ title: 'Pay rent', status: 'next', due: '2027-03-09' }),
    createTask({ title: 'Renew pass', status: 'next', due: '2027-03-10' }),
  ],
  project: [createProject({ title: 'Garden' })],
};

test('N opens Capture in a panel', async () => {
  await renderTabletApp();

  await pressKey('KeyN', { character: 'n' });

  expect(screen.getByTestId('panel-container')).toContainElement(screen.getByLabelText('New task'));
});

test('N in a text input opens nothing', async () => {
  await renderTabletApp();

  await pressKey('KeyN', { character: 'n', isTyping: true });

  expect(screen.queryByLabelText('New task')).toBeNull();
});

test('1 to 5 switch the list', async () => {
  await renderTabletApp();
  const selectedLabels = [];

  for (const digit of [5, 4, 3, 2, 1]) {
    await pressKey(`Digit${digit}`);
    const selectedTab = getPane('sidebar').getByRole('tab', { selected: true });
    selectedLabels.push(selectedTab.props.accessibilityLabel);
  }

  expect(selectedLabels).toEqual(['Calendar', 'Projects', 'Next Actions', 'Inbox', 'Today']);
});

test.each([
  [['ArrowDown', 'ArrowDown'], 'Renew pass'],
  [['ArrowDown', 'ArrowDown', 'ArrowUp'], 'Pay rent'],
  [['Digit4', 'ArrowDown'], 'Garden'],
])('%j opens %s', async (codes, expectedTitle) => {
  await renderTabletApp({ records });

  for (const code of codes) await pressKey(code);

  expect(getPane('detail-pane').getByText(expectedTitle)).toBeOnTheScreen();
});

test('Cmd+Enter completes the open task and selects the next one', async () => {
  const { readRecords } = await renderTabletApp({ records });
  await pressControl(/^Pay rent/);

  await pressKey('Enter', { hasCommandModifier: true });

  const completedTasks = readRecords('task').filter((task) => task.status === 'done');
  expect(completedTasks).toMatchObject([{ title: 'Pay rent' }]);
  expect(getPane('detail-pane').getByText('Renew pass')).toBeOnTheScreen();
});

test('Cmd+Enter does not reach a task behind a sheet', async () => {
  const { readRecords } = await renderTabletApp({ records });
  await pressControl(/^Pay rent/);
  await pressControl(/^Estimate/);

  await pressKey('Enter', { hasCommandModifier: true });

  expect(readRecords('task').map((task) => task.status)).toEqual(['next', 'next']);
});

test('Escape closes a sheet before the detail pane', async () => {
  await renderTabletApp({ records });
  await pressControl(/^Pay rent/);
  await pressControl(/^Estimate/);

  await pressKey('Escape');
  expect(getPane('detail-pane').getByText('Pay rent')).toBeOnTheScreen();

  await pressKey('Escape');
  expect(getPane('detail-pane').getByText('No task selected')).toBeOnTheScreen();
});

test('? lists the shortcuts', async () => {
  await renderTabletApp();

  await pressKey('Slash', { character: '?' });

  expect(screen.getByText('Complete the open task')).toBeOnTheScreen();
});

test('shortcuts are off during onboarding', async () => {
  await renderTabletApp({ scenario: 'first-launch' });

  await pressKey('KeyN', { character: 'n' });

  expect(screen.queryByLabelText('New task')).toBeNull();
});
