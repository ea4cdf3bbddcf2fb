import { createFinishedFocusSession, createFocusSession } from '@dev/Scenarios/routineFactories';
import { advanceSession } from '@Domain/Focus/advanceSession';
import { listDates } from '@Domain/Time/localDate';
import { createTestRuntime } from '@test/createTestServices';
import { createProject, createTask, parseInstant } from '@test/factories';

import {
  loadFocusDays,
  loadFocusStreak,
  loadProjectFocus,
  loadTaskFocusedMin,
} from './focusHistory';

const NOW = parseInstant('2027-03-10T12:00');

function createSessionOn(date, fields = {}) {
  const startedAt = parseInstant(`${date}T09:00`);
  return createFinishedFocusSession({ startedAt, cyclesPlanned: 1, ...fields });
}

test.each([
  ['includes today', ['2027-03-09', '2027-03-10'], 2],
  ['is not broken by an empty today', ['2027-03-08', '2027-03-09'], 2],
  ['ends at an empty day', ['2027-03-07', '2027-03-08'], 0],
  ['spans several pages', listDates({ startDate: '2026-03-11', endDate: '2027-03-10' }), 365],
])('the focus streak %s', async (_title, dates, expected) => {
  const focusSession = dates.map((date) => createSessionOn(date));
  const { database } = await createTestRuntime({ records: { focusSession } });

  expect(loadFocusStreak(database, NOW)).toBe(expected);
});

test('switching tasks during a session credits each with its own minutes', async () => {
  const session = createFocusSession({ startedAt: parseInstant('2027-03-10T11:40'), taskId: 'a' });
  const switchedSession = {
    ...advanceSession(session, parseInstant('2027-03-10T11:55')),
    taskId: 'b',
  };
  const { database } = await createTestRuntime({ records: { focusSession: [switchedSession] } });

  expect(['a', 'b'].map((taskId) => loadTaskFocusedMin(database, taskId, NOW))).toEqual([15, 5]);
});

test('minutes per project include done tasks and sessions without a task', async () => {
  const { database, recordStore } = await createTestRuntime({
    records: {
      project: [createProject({ id: 'thesis', title: 'Thesis' })],
      task: [createTask({ id: 'outline', projectId: 'thesis', status: 'done' })],
      focusSession: [
        createSessionOn('2027-03-08'),
        createSessionOn('2027-03-09', { taskId: 'outline', cyclesPlanned: 2 }),
      ],
    },
  });
  const days = loadFocusDays(database, { startDate: '2027-03-08', endDate: '2027-03-14' }, NOW);

  expect(loadProjectFocus(database, days, recordStore.getState().projects)).toMatchObject([
    { project: { title: 'Thesis' }, focusedMin: 50 },
    { project: undefined, focusedMin: 25 },
  ]);
});
