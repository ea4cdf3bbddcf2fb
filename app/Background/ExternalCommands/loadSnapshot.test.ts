import {
  createFocusSession,
  createRoutine,
  createRoutineLog,
} from '@dev/Scenarios/routineFactories';
import { selectVisibleRows } from '@Domain/Snapshot/agendaContent';
import { findSnapshotDay } from '@Domain/Snapshot/buildSnapshot';
import { serializeWatchSnapshot } from '@Domain/Snapshot/serializeWatchSnapshot';
import { createTestRuntime } from '@test/createTestServices';
import { createEvent, createInterval, createTask, parseInstant } from '@test/factories';

import { applyExternalCommand } from './applyExternalCommand';
import { loadSnapshot } from './loadSnapshot';

const NOW = '2027-03-10T08:50';
const CREATED_AT = parseInstant('2027-03-01T08:00');

async function createSnapshot(options) {
  return loadSnapshot(await createTestRuntime({ now: NOW, ...options }));
}

function listAgendaTexts(snapshot, localDateTime) {
  const now = parseInstant(localDateTime);
  return selectVisibleRows(findSnapshotDay(snapshot, now), now).map(
    (row) => `${row.title}: ${row.detail}`,
  );
}

describe('the agenda', () => {
  const options = {
    events: [
      createEvent({ title: 'Stand-up', ...createInterval('09:00', '09:30') }),
      createEvent({ title: 'Call', ...createInterval('14:00', '15:00') }),
    ],
    records: {
      task: [
        createTask({ title: 'Budget', status: 'next', ...createInterval('10:00', '11:00') }),
        createTask({ title: 'Insurance', due: '2027-03-10' }),
        createTask({ title: 'Deposit', flagged: true }),
        createTask({ title: 'Undated' }),
      ],
    },
  };

  test('lists timed items, then due and flagged tasks', async () => {
    expect(listAgendaTexts(await createSnapshot(options), NOW)).toEqual([
      'Stand-up: 09:00–09:30',
      'Budget: 10:00–11:00',
      'Call: 14:00–15:00',
      'Insurance: Due today',
      'Deposit: Flagged',
    ]);
  });

  test('drops an ended event and moves an ended task behind the next event', async () => {
    expect(listAgendaTexts(await createSnapshot(options), '2027-03-10T11:00').slice(0, 2)).toEqual([
      'Call: 14:00–15:00',
      'Budget: Today 10:00',
    ]);
  });

  test('words a later day relative to that day', async () => {
    expect(listAgendaTexts(await createSnapshot(options), '2027-03-11T00:00')).toEqual([
      'Insurance: Due yesterday',
      'Deposit: Flagged',
      'Budget: Yesterday 10:00',
    ]);
  });

  test('ends after four days, also across a clock change', async () => {
    const snapshot = await createSnapshot({ now: '2027-03-12T12:00' });

    expect(findSnapshotDay(snapshot, parseInstant('2027-03-15T23:59')).agendaSection.title).toBe(
      'Mon 15 Mar',
    );
    expect(findSnapshotDay(snapshot, parseInstant('2027-03-16T00:00'))).toBeUndefined();
  });

  test('counts the tasks that exceed the row limit', async () => {
    const task = Array.from({ length: 50 }, () => createTask({ flagged: true }));

    const [day] = (await createSnapshot({ records: { task } })).days;

    expect([day.agendaRows.length, day.agendaSection.subtitle]).toEqual([20, '50 tasks']);
  });

  test('reports a failed calendar read instead of a clear day', async () => {
    const runtime = await createTestRuntime();
    jest.spyOn(runtime.services.deviceCalendar, 'listEvents').mockRejectedValue(new Error());

    expect((await loadSnapshot(runtime)).days[0].agendaSection.subtitle).toBe('Events unavailable');
  });

  test('removes an unpaired surrogate from a title', async () => {
    const task = [createTask({ title: 'Seeds 🌱\ud83c', flagged: true })];

    expect(listAgendaTexts(await createSnapshot({ records: { task } }), NOW)).toEqual([
      'Seeds 🌱: Flagged',
    ]);
  });
});

describe('routines', () => {
  function createRecords(fields) {
    return {
      routine: [createRoutine({ id: 'routine', createdAt: CREATED_AT, ...fields })],
      routineLog: [createRoutineLog('routine', '2027-03-09', { value: fields.target ?? 1 })],
    };
  }

  test('a yes/no row has a state before and after the press', async () => {
    const snapshot = await createSnapshot({ records: createRecords({ type: 'yesno' }) });

    expect(snapshot.days[0].routineRows[0].states).toEqual([
      { detail: 'To do · 1 day', compactDetail: 'To do', progress: 0, isDone: false, canLog: true },
      { detail: 'Done · 2 days', compactDetail: 'Done', progress: 1, isDone: true, canLog: false },
    ]);
  });

  describe.each([NOW, '2027-03-12T12:00'])('with two presses at %s', (pressTime) => {
    test.each([
      { type: 'yesno' },
      { type: 'yesno', days: [2, 3, 5] },
      { type: 'quantity', target: 0.2, increment: 0.1, unit: 'l' },
      { type: 'duration', target: 20 },
      { type: 'avoid' },
    ])('the predicted state of %j equals the applied one', async (fields) => {
      const runtime = await createTestRuntime({ now: NOW, records: createRecords(fields) });
      const createdAt = parseInstant(pressTime);
      const { states } = findSnapshotDay(await loadSnapshot(runtime), createdAt).routineRows[0];

      runtime.services.clock.setNow(createdAt);
      for (const id of ['first', 'second'])
        applyExternalCommand(runtime, {
          id,
          createdAt,
          type: 'logRoutine',
          payload: { routineId: 'routine' },
        });

      expect((await loadSnapshot(runtime)).days[0].routineRows[0].states[0]).toEqual(
        states.slice(0, 3).at(-1),
      );
    });
  });

  test('a row appears only on the days that its routine is due', async () => {
    const snapshot = await createSnapshot({ records: createRecords({ days: [4, 6] }) });

    expect(snapshot.days.map((day) => day.routineRows.length)).toEqual([0, 1, 0, 1]);
  });

  test('Siri is not offered an avoid routine', async () => {
    const routine = [
      createRoutine({ id: 'read', title: 'Read' }),
      createRoutine({ type: 'avoid' }),
    ];

    expect((await createSnapshot({ records: { routine } })).routineOptions).toEqual([
      { id: 'read', title: 'Read', reply: 'Logged Read.' },
    ]);
  });
});

test.each([
  [8, 2],
  [80, 1],
])(
  'with 20 routines whose unit has %d characters, the watch receives %d days',
  async (unitLength, expectedDayCount) => {
    const fields = { type: 'quantity', target: 8, unit: 'u'.repeat(unitLength) };
    const routine = Array.from({ length: 20 }, () => createRoutine(fields));

    const json = serializeWatchSnapshot(await createSnapshot({ records: { routine } }));

    expect(JSON.parse(json).days).toHaveLength(expectedDayCount);
  },
);

describe('the countdown', () => {
  async function createCountdown(startTime, fields = {}) {
    const startedAt = parseInstant(`2027-03-10T${startTime}`);
    const records = {
      task: [createTask({ id: 'task', title: 'Budget' })],
      focusSession: [
        createFocusSession({ startedAt, cyclesPlanned: 2, taskId: 'task', ...fields }),
      ],
    };
    return (await createSnapshot({ records })).countdown;
  }

  test('has the current and later phases', async () => {
    expect(await createCountdown('08:22')).toMatchObject({
      title: 'Budget',
      summary: 'Session ends at 09:17',
      phases: [
        { label: 'Break', detail: 'Work at 08:52', ...createInterval('08:47', '08:52') },
        { label: 'Work · 2 of 2', detail: 'Ends at 09:17', ...createInterval('08:52', '09:17') },
      ],
    });
  });

  test('has a fixed time and a Resume action while paused', async () => {
    expect(await createCountdown('08:00', { state: 'paused', offsetMs: 90_000 })).toMatchObject({
      phases: [{ pausedTime: '23:30' }],
      actions: [{ transition: 'resume' }, { transition: 'skip' }],
    });
  });

  test('is absent once the session is over', async () => {
    expect(await createCountdown('07:00')).toBeUndefined();
  });
});
