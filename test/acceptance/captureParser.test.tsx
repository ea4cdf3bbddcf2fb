import { act, fireEvent, screen } from '@testing-library/react-native';

import { createContext, createProject, parseInstant } from '@test/factories';
import { failNextWrite } from '@test/failNextWrite';
import { renderApp, restartApp } from '@test/renderApp';
import { captureText, pressControl, typeText } from '@test/userActions';

async function typeCapture(text: string) {
  await pressControl('Capture');
  await typeText('New task', text);
}

test('the Inbox shows a captured task with its time and context', async () => {
  const { readRecords } = await renderApp();

  await captureText('call dentist tomorrow 2pm @calls');
  await pressControl('Inbox');

  expect(screen.getByLabelText('call dentist, Tomorrow 14:00, 30 min, @calls')).toBeOnTheScreen();
  expect(readRecords('task')).toMatchObject([
    { status: 'inbox', start: parseInstant('2027-03-11T14:00') },
  ]);
});

test('removing a chip turns its token back into text', async () => {
  const { readRecords } = await renderApp();
  await typeCapture('watch Freaky Friday');

  await pressControl('Remove Fri 12 Mar');
  await pressControl('Add to Inbox');

  expect(readRecords('task')[0].title).toBe('watch Freaky Friday');
});

test('a suggestion completes a context name', async () => {
  const { readRecords } = await renderApp({ records: { context: [createContext('garage')] } });
  await typeCapture('sweep @ga');

  await pressControl('Use context garage');
  await pressControl('Add to Inbox');

  expect(readRecords('task')).toMatchObject([{ title: 'sweep', contextIds: ['garage'] }]);
});

test('an unknown project is created on save', async () => {
  const { readRecords } = await renderApp({
    records: { project: [createProject({ title: 'Garden' })] },
  });

  await captureText('choose tiles +Kitchen');

  expect(readRecords('project')[1]).toMatchObject({
    title: 'Kitchen',
    id: readRecords('task')[0].projectId,
  });
});

test('in a month-first region, the chosen reading of an ambiguous date is remembered', async () => {
  const { runtime, readRecords } = await renderApp({
    locale: { dateOrder: 'monthFirst', firstWeekday: 0, uses24HourClock: false },
  });
  await typeCapture('pay rent 4/5');

  await pressControl('Mon, Apr 5?');
  await pressControl('Add to Inbox');

  expect(readRecords('task')[0].due).toBe('2027-04-05');
  expect(runtime.settingsStore.getState().dateOrder).toBe('monthFirst');
});

test('a draft survives a restart', async () => {
  const app = await renderApp();
  await typeCapture('half a thought');

  await restartApp(app);
  await pressControl('Capture');

  expect(screen.getByLabelText('New task')).toHaveTextContent('half a thought');
});

test('Undo removes a captured task', async () => {
  const { readRecords } = await renderApp();
  await captureText('buy milk');

  await pressControl('Undo');

  expect(readRecords('task')).toEqual([]);
});

test('blank text saves nothing', async () => {
  const { readRecords } = await renderApp();
  await typeCapture('   ');

  fireEvent(screen.getByLabelText('New task'), 'submitEditing');

  expect(readRecords('task')).toEqual([]);
});

test('a 100,000-character paste is kept whole', async () => {
  const { readRecords } = await renderApp();
  const text = 'abcdefghij'.repeat(10_000);

  await captureText(text);

  const [{ title, notes }] = readRecords('task');
  expect(title + notes).toBe(text);
});

test('a double tap saves once', async () => {
  const { readRecords } = await renderApp();
  await typeCapture('buy milk');
  const button = screen.getByLabelText('Add to Inbox');

  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  expect(readRecords('task')).toHaveLength(1);
});

test('a failed write shows its cause and keeps the text', async () => {
  const { runtime } = await renderApp();
  await typeCapture('buy milk');
  failNextWrite(runtime);

  await pressControl('Add to Inbox');

  expect(screen.getByText(/out of storage/)).toBeOnTheScreen();
  expect(screen.getByLabelText('New task')).toHaveTextContent('buy milk');
});
