import { createRoutine } from '@dev/Scenarios/routineFactories';
import { parseInstant, SEED_COMMAND_CONTEXT } from '@test/factories';

import { archiveRoutine, updateRoutine } from './routineCommands';
import { getFirstScoredDate, listRoutineDays } from './routineDay';
import { calculateBestStreak, calculateCompletionPercent, calculateStreak } from './routineStats';

const MONDAY = '2027-01-11';

/** `valuesByDate` holds each logged date's value, or `'skipped'`. */
function scoreDays(routine, valuesByDate, today = MONDAY) {
  const dailyTotals = new Map(
    Object.entries(valuesByDate).map(([date, value]) => [
      date,
      value === 'skipped' ? { value: 0, isSkipped: true } : { value },
    ]),
  );
  const firstDate = getFirstScoredDate(routine, Object.keys(valuesByDate)[0]);
  const history = { routine, dailyTotals, firstDate, today };
  return listRoutineDays(history, { startDate: firstDate, endDate: today });
}

function createRoutineOn(date, fields = {}) {
  return createRoutine({ createdAt: parseInstant(`${date}T12:00`), ...fields });
}

describe('calculateStreak', () => {
  test('passes over a skipped day', () => {
    const values = { '2027-01-08': 1, '2027-01-09': 1, '2027-01-10': 'skipped', '2027-01-11': 1 };

    expect(calculateStreak(scoreDays(createRoutine(), values))).toBe(3);
  });

  test('is not broken by an unfinished today', () => {
    const values = { '2027-01-09': 1, '2027-01-10': 1 };

    expect(calculateStreak(scoreDays(createRoutine(), values))).toBe(2);
  });

  test('restarts after a day below the target', () => {
    const routine = createRoutine({ type: 'duration', target: 20 });
    const values = { '2027-01-09': 20, '2027-01-10': 19.99, '2027-01-11': 45 };

    expect(calculateStreak(scoreDays(routine, values))).toBe(1);
  });

  test('ignores a log on a day that is not due', () => {
    const values = { '2027-01-04': 1, '2027-01-06': 1, '2027-01-11': 1 };

    expect(calculateStreak(scoreDays(createRoutine({ days: [1] }), values))).toBe(2);
  });

  test('includes days that were logged before the creation date', () => {
    const values = { '2027-01-10': 1, '2027-01-11': 1 };

    expect(calculateStreak(scoreDays(createRoutineOn(MONDAY), values))).toBe(2);
  });

  test('counts each date once across a year of DST changes', () => {
    const routine = createRoutineOn('2026-01-11', { type: 'avoid' });

    expect(calculateStreak(scoreDays(routine, {}))).toBe(365);
  });
});

describe('an avoid routine', () => {
  const routine = createRoutineOn('2027-01-06', { type: 'avoid' });

  test('counts from its creation, with today pending', () => {
    const days = scoreDays(routine, {});

    expect([calculateStreak(days), days.at(-1).status]).toEqual([5, 'pending']);
  });

  test('loses its streak at once with a slip today', () => {
    expect(calculateStreak(scoreDays(routine, { [MONDAY]: 1 }))).toBe(0);
  });
});

describe('a schedule change', () => {
  test('from Mondays to daily keeps a streak of four Mondays', () => {
    const values = { '2026-12-21': 1, '2026-12-28': 1, '2027-01-04': 1, '2027-01-11': 1 };

    const [{ record }] = updateRoutine(
      createRoutine({ days: [1] }),
      { days: [0, 1, 2, 3, 4, 5, 6] },
      { date: MONDAY, status: 'success' },
    );

    expect(calculateStreak(scoreDays(record, values, '2027-01-12'))).toBe(4);
  });

  test.each([
    ['pending', [8, 10, 10]],
    ['success', [8, 8, 10]],
  ])('on a %s day gives yesterday, that day and the next the targets %j', (status, expected) => {
    const routine = createRoutineOn('2027-01-10', { type: 'quantity', target: 8 });

    const [{ record }] = updateRoutine(routine, { target: 10 }, { date: MONDAY, status });

    expect(scoreDays(record, {}, '2027-01-12').map((day) => day.target)).toEqual(expected);
  });

  test('is not recorded for a rename', () => {
    const currentDay = { date: MONDAY, status: 'pending' };

    const [{ record }] = updateRoutine(createRoutine(), { title: 'Walk' }, currentDay);

    expect(record.scheduleHistory).toHaveLength(1);
  });

  test('by archiving and restoring leaves the days between unscored', () => {
    const routine = createRoutineOn('2027-01-01', { type: 'avoid' });
    const archiveDay = { date: '2027-01-04', status: 'pending' };
    const [{ record: archivedRoutine }] = archiveRoutine(routine, SEED_COMMAND_CONTEXT, archiveDay);

    const restoreDay = { date: '2027-01-10', status: 'notDue' };
    const [{ record }] = updateRoutine(archivedRoutine, { archived: false }, restoreDay);

    expect(calculateStreak(scoreDays(record, {}))).toBe(4);
  });
});

test('the best streak is the longest run of successes', () => {
  const values = { '2027-01-05': 1, '2027-01-06': 1, '2027-01-07': 1, '2027-01-10': 1 };

  expect(calculateBestStreak(scoreDays(createRoutine(), values))).toBe(3);
});

test('the completion rate leaves out skipped and pending days', () => {
  const values = { '2027-01-07': 1, '2027-01-08': 'skipped', '2027-01-10': 1 };

  expect(calculateCompletionPercent(scoreDays(createRoutineOn('2027-01-07'), values))).toBe(66);
});

test('a new routine has no completion rate', () => {
  expect(calculateCompletionPercent(scoreDays(createRoutineOn(MONDAY), {}))).toBeUndefined();
});
