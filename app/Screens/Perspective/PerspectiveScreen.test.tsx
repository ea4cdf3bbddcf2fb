import { screen } from '@testing-library/react-native';

import { createPerspective } from '@dev/Scenarios/samplePerspectives';
import { createContext, createTask } from '@test/factories';
import { renderApp } from '@test/renderApp';
import { pressControl, typeText } from '@test/userActions';

async function openBrowse(...perspective) {
  const task = [
    { title: 'Call the bank', contextIds: ['calls'], estimateMin: 10 },
    { title: 'Call the insurer', contextIds: ['calls'], estimateMin: 45 },
    { title: 'Water the plants', estimateMin: 5, flagged: true },
  ].map((fields) => createTask({ status: 'next', ...fields }));
  const app = await renderApp({
    records: { task, perspective, context: [createContext('calls')] },
  });
  await pressControl('Browse');
  return app;
}

test('builds a perspective with a live match count', async () => {
  const { readRecords } = await openBrowse();
  await pressControl('New perspective');
  await typeText('Name', 'Quick calls');
  await pressControl('Context, Any');
  await pressControl('@calls');
  expect(screen.getByText('2 tasks match')).toBeOnTheScreen();
  await pressControl('Done');
  await pressControl('Takes at most: 15 min');
  expect(screen.getByText('1 task matches')).toBeOnTheScreen();

  await pressControl('Save perspective');

  expect(readRecords('perspective')).toMatchObject([
    { name: 'Quick calls', filter: { contextIds: ['calls'], maxEstimate: 15 } },
  ]);
  expect(screen.getByLabelText('Quick calls, @calls · Up to 15 min, 1')).toBeOnTheScreen();
});

test('a perspective without a name is refused beside the field', async () => {
  const { readRecords } = await openBrowse();
  await pressControl('New perspective');

  await pressControl('Save perspective');

  expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
  expect(readRecords('perspective')).toEqual([]);
});

test('an edit changes the listed tasks', async () => {
  await openBrowse(createPerspective('Quick wins', { maxEstimate: 15 }));
  await pressControl(/^Quick wins/);
  await pressControl('Edit perspective');

  await pressControl('Flagged only');
  await pressControl('Save perspective');

  expect(screen.getByText('Water the plants')).toBeOnTheScreen();
  expect(screen.queryByText('Call the bank')).toBeNull();
});

test('deleting returns to Browse, where Undo restores the perspective', async () => {
  await openBrowse(createPerspective('Everything', {}));
  await pressControl(/^Everything/);
  await pressControl('Edit perspective');

  await pressControl('Delete perspective');
  expect(screen.queryByText('Everything')).toBeNull();

  await pressControl('Undo');
  expect(screen.getByLabelText('Everything, All tasks, 3')).toBeOnTheScreen();
});

test('a perspective on a deleted context lists no tasks and says why', async () => {
  await openBrowse(createPerspective('Errands', { contextIds: ['deleted'] }));

  await pressControl(/^Errands/);

  expect(screen.getByText('This filter uses a deleted context')).toBeOnTheScreen();
  expect(screen.getByText('No tasks match')).toBeOnTheScreen();
});
