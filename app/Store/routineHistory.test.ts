import { createRoutine, createRoutineLog } from '@dev/Scenarios/routineFactories';
import { stopRoutineTimer } from '@Domain/Routines/logCommands';
import { buildRoutineOverview } from '@Domain/Routines/routineSummary';
import { listDates } from '@Domain/Time/localDate';
import { createTestRuntime } from '@test/createTestServices';
import { parseInstant } from '@test/factories';

import { createCheckInCommand, createReplaceDayCommand } from './routineLogging';
import { runCommand } from './runCommand';

const TODAY = '2027-03-10';

function createRuntime(routineFields, routineLog = []) {
  const routine = [createRoutine({ id: 'a', ...routineFields }), createRoutine({ id: 'b' })];
  return createTestRuntime({ now: `${TODAY}T00:10`, records: { routine, routineLog } });
}

function listSummaries({ routineSummaryCache, recordStore }) {
  return routineSummaryCache.listSummaries(recordStore.getState().routines, TODAY);
}

function runCheckIn(runtime) {
  return runCommand(runtime, createCheckInCommand(runtime.database, 'a', TODAY));
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] }));

test('fractional check-ins add up without floating-point error', async () => {
  const logs = [0.7, 0.1].map((value) => createRoutineLog('a', TODAY, { value }));

  const runtime = await createRuntime({ type: 'quantity', target: 0.8 }, logs);

  expect(listSummaries(runtime)[0].currentDay).toMatchObject({ value: 0.8, status: 'success' });
});

test('a streak longer than the recent days is counted in full', async () => {
  const dates = listDates({ startDate: '2026-03-11', endDate: TODAY });
  const logs = dates.map((date) => createRoutineLog('a', date));

  expect(listSummaries(await createRuntime({}, logs))[0].streak).toBe(365);
});

test.each([
  [{ type: 'yesno' }, 1],
  [{ type: 'quantity', target: 2, increment: 0.25 }, 0.5],
  [{ type: 'duration', target: 20 }, 20],
  [{ type: 'avoid' }, 0],
])('two check-ins of %j give the value %d', async (routineFields, expected) => {
  const runtime = await createRuntime(routineFields);

  runCheckIn(runtime);
  runCheckIn(runtime);

  expect(listSummaries(runtime)[0].currentDay.value).toBe(expected);
});

test('a check-in of an archived routine changes nothing', async () => {
  expect(runCheckIn(await createRuntime({ archived: true })).changes).toEqual([]);
});

test('a check-in replaces only the summary of its own routine', async () => {
  const runtime = await createRuntime({});
  const previousSummaries = listSummaries(runtime);

  runCheckIn(runtime);

  expect(listSummaries(runtime).map((summary) => previousSummaries.includes(summary))).toEqual([
    false,
    true,
  ]);
});

test('replacing a day discards its earlier check-ins', async () => {
  const logs = [createRoutineLog('a', TODAY, { value: 5 })];
  const runtime = await createRuntime({ type: 'quantity', target: 8 }, logs);

  runCommand(runtime, createReplaceDayCommand(runtime.database, 'a', TODAY, { value: 2 }));

  expect(listSummaries(runtime)[0].currentDay.value).toBe(2);
});

test('the overview ends with the share of routines that succeeded today', async () => {
  const runtime = await createRuntime({}, [createRoutineLog('a', TODAY)]);

  const { successRatios } = buildRoutineOverview(listSummaries(runtime), TODAY, 1);

  expect(successRatios.slice(16 * 7)).toEqual([0, 0, 0.5]);
});

describe('stopping a timer at 00:10', () => {
  async function stopTimer(startDateTime, stopCount = 1) {
    const timerStartedAt = parseInstant(startDateTime);
    const runtime = await createRuntime({ type: 'duration', target: 20, timerStartedAt });
    const routine = runtime.recordStore.getState().routines.get('a');
    for (let index = 0; index < stopCount; index += 1) {
      runCommand(runtime, (_records, commandContext) => stopRoutineTimer(routine, commandContext));
    }
    const [yesterday, today] = listSummaries(runtime)[0].recentDays.slice(-2);
    return { yesterday: yesterday.value, today: today.value };
  }

  test('logs the minutes on the date that it started', async () => {
    expect(await stopTimer('2027-03-09T23:50')).toEqual({ yesterday: 20, today: 0 });
  });

  test('twice logs the minutes once', async () => {
    expect(await stopTimer('2027-03-10T00:04', 2)).toEqual({ yesterday: 0, today: 6 });
  });

  test('logs nothing if the clock moved backward', async () => {
    expect(await stopTimer('2027-03-10T01:00')).toEqual({ yesterday: 0, today: 0 });
  });
});
