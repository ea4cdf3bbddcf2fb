import { fireEvent, screen } from '@testing-library/react-native';

import {
  createEvent,
  createInterval,
  createProject,
  createTask,
  parseInstant,
} from '@test/factories';
import { renderApp, restartApp } from '@test/renderApp';
import { pressControl, typeText } from '@test/userActions';

async function openReview(options = {}) {
  const app = await renderApp({ entitlement: 'lapsed', ...options });
  await pressControl('Browse');
  await pressControl('Review');
  return app;
}

test('clarifying an item returns to an empty Inbox step', async () => {
  await openReview({ records: { task: [createTask({ title: 'Kayak' })] } });

  for (const label of ['Start review', 'Clarify Kayak', 'Someday', 'Done'])
    await pressControl(label);

  expect(screen.getByText(/^Anything still on your mind/)).toBeOnTheScreen();
});

test('gives a stuck project a next action', async () => {
  await openReview({ records: { project: [createProject({ title: 'Trip' })] } });

  await pressControl('Get projects moving, 1 project without a next action');
  await pressControl('Add action: Trip');
  await typeText('Next action', 'Book flights');
  await pressControl('Add action');

  expect(screen.getByLabelText('Trip, Next: Book flights')).toBeOnTheScreen();
});

test.each([
  [
    'waiting',
    [/^Check Waiting For/, 'Follow up: Kayak', 'Tomorrow'],
    { followUpDate: '2027-03-11' },
  ],
  ['someday', [/^Revisit Someday/, 'Activate Kayak'], { status: 'next' }],
])('acts on a %s item inside its step', async (status, labels, expectedFields) => {
  const { readRecords } = await openReview({
    records: { task: [createTask({ title: 'Kayak', status })] },
  });

  for (const label of labels) await pressControl(label);

  expect(readRecords('task')).toMatchObject([expectedFields]);
});

test('lists next week’s events on the free tier', async () => {
  await openReview({
    events: [createEvent({ title: 'Dentist', ...createInterval('10:00', '11:00', '2027-03-19') })],
  });

  await pressControl(/^Look at next week/);

  expect(screen.getByText('Friday 19 March')).toBeOnTheScreen();
  expect(screen.getByText('Dentist')).toBeOnTheScreen();
});

test('a double tap completes one step', async () => {
  const { readRecords } = await openReview();
  await pressControl('Start review');

  fireEvent.press(screen.getByLabelText('Next step'));
  await pressControl('Next step');

  expect(readRecords('reviewRun')).toMatchObject([{ stepsDone: ['inbox'] }]);
});

test('resumes at the next step after a restart', async () => {
  const app = await openReview();
  for (const label of ['Start review', 'Next step', 'Next step']) await pressControl(label);

  await restartApp(app);
  for (const label of ['Browse', '2 of 5 done', 'Continue review']) await pressControl(label);

  expect(screen.getByText('Check Waiting For')).toBeOnTheScreen();
});

describe('finishing the review', () => {
  beforeEach(async () => {
    const task = ['2027-03-03T12:00', '2027-03-04T12:00', '2027-03-10T08:00'].map((time) =>
      createTask({ status: 'done', completedAt: parseInstant(time) }),
    );
    await openReview({ records: { task } });
    for (const label of ['Start review', ...Array(4).fill('Next step'), 'Finish review'])
      await pressControl(label);
  });

  test('summarizes the week', () => {
    expect(screen.getByText('2 tasks done in the last 7 days')).toBeOnTheScreen();
  });

  test('moves the due date in Browse to the following week', async () => {
    await pressControl('Done');

    expect(screen.getByText('Due Fri 19 Mar')).toBeOnTheScreen();
  });
});
