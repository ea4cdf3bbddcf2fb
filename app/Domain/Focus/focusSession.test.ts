import fc from 'fast-check';

import { createFocusSession } from '@dev/Scenarios/routineFactories';
import { MINUTE_MS, toClockTime } from '@Domain/Time/instant';
import { parseInstant } from '@test/factories';

import { advanceSession } from './advanceSession';
import {
  abandonSession,
  pauseSession,
  resumeSession,
  skipPhase,
  startSession,
  updateActiveSession,
} from './focusCommands';
import { buildFocusNotifications } from './focusNotifications';
import { getRemainingMs } from './focusPhases';
import { focusSessionSchema } from './focusSession';
import { listFocusDays, listWorkIntervals } from './focusStats';

const MONDAY = '2027-01-11';
const TUESDAY = '2027-01-12';

function parseTime(time, date = MONDAY) {
  return parseInstant(`${date}T${time}`);
}

function createSession(fields = {}) {
  return createFocusSession({ startedAt: parseTime('10:00'), ...fields });
}

function applyTransition(session, transition, now) {
  return updateActiveSession([session], transition, now)[0]?.record ?? session;
}

function getStatus(storedSession, now) {
  const session = advanceSession(storedSession, now);
  const { state, focusedMin } = session;
  return { state, focusedMin, remainingMin: getRemainingMs(session) / MINUTE_MS };
}

function listDailyMinutes(session, now) {
  const days = listFocusDays(listWorkIntervals([session], now), [MONDAY, TUESDAY]);
  return days.map((day) => day.focusedMin);
}

function listNotifications(session, kind) {
  return buildFocusNotifications(session, { formatTime: toClockTime }).filter(
    (notification) => notification.kind === kind,
  );
}

test.each([
  ['10:05', { state: 'running', focusedMin: 5, remainingMin: 20 }],
  ['10:25', { state: 'break', focusedMin: 25, remainingMin: 5 }],
  ['10:27', { state: 'break', focusedMin: 25, remainingMin: 3 }],
  ['10:30', { state: 'running', focusedMin: 25, remainingMin: 25 }],
  ['11:55', { state: 'finished', focusedMin: 100, remainingMin: 0 }],
  ['18:00', { state: 'finished', focusedMin: 100, remainingMin: 0 }],
])('a 25/5 x4 session from 10:00 is at %s %j', (time, expected) => {
  expect(getStatus(createSession(), parseTime(time))).toEqual(expected);
});

test('a clock moved backward gives no negative time', () => {
  expect(getStatus(createSession(), parseTime('09:00'))).toEqual({
    state: 'running',
    focusedMin: 0,
    remainingMin: 25,
  });
});

describe('a pause from 10:10 until the next morning', () => {
  const resumedAt = parseTime('08:00', TUESDAY);
  const pausedSession = applyTransition(createSession(), pauseSession, parseTime('10:10'));
  const session = applyTransition(pausedSession, resumeSession, resumedAt);

  test('leaves 15 minutes', () => {
    expect(getStatus(session, resumedAt).remainingMin).toBe(15);
  });

  test('credits each day with its own minutes', () => {
    expect(listDailyMinutes(session, parseTime('08:04', TUESDAY))).toEqual([10, 4]);
  });
});

test('work across midnight is split between the days', () => {
  const session = createSession({ startedAt: parseTime('23:50'), cyclesPlanned: 1 });

  expect(listDailyMinutes(session, parseTime('09:00', TUESDAY))).toEqual([10, 15]);
});

test('skipping work starts the break and credits only the elapsed minutes', () => {
  const session = applyTransition(createSession(), skipPhase, parseTime('10:07'));

  expect(session).toMatchObject({ state: 'break', focusedMin: 7, cyclesDone: 0 });
});

test('skipping the last work phase finishes the session', () => {
  const session = createSession({ cyclesPlanned: 1 });

  expect(applyTransition(session, skipPhase, parseTime('10:07')).state).toBe('finished');
});

test('an abandoned session keeps its minutes and gains no more', () => {
  const session = applyTransition(createSession(), abandonSession, parseTime('10:42'));

  expect(advanceSession(session, parseTime('15:00'))).toMatchObject({
    focusedMin: 37,
    cyclesDone: 1,
  });
});

describe('startSession', () => {
  const plan = { workMin: 50, breakMin: 10, cyclesPlanned: 1 };
  const createId = () => 'second';

  test('changes nothing while a session is active', () => {
    expect(startSession([createSession()], plan, { now: parseTime('10:30'), createId })).toEqual(
      [],
    );
  });

  test('stores the result of a session that finished unattended', () => {
    const changes = startSession([createSession()], plan, { now: parseTime('13:00'), createId });

    expect(changes.map((change) => change.record)).toMatchObject([
      { state: 'finished', focusedMin: 100, cyclesDone: 4, isClosed: true },
      { id: 'second', state: 'running' },
    ]);
  });
});

describe('notifications', () => {
  const session = createSession({ cyclesPlanned: 2 });

  test('mark each boundary', () => {
    const notifications = listNotifications(session, 'focusBoundary');

    expect(notifications.map(({ triggerAt, title }) => [toClockTime(triggerAt), title])).toEqual([
      ['10:25', 'Time for a break'],
      ['10:30', 'Back to work'],
      ['10:55', 'Session complete'],
    ]);
  });

  test('include a countdown for each phase', () => {
    const notifications = listNotifications(session, 'focusCountdown');

    expect(notifications.map(({ countdownEndsAt }) => toClockTime(countdownEndsAt))).toEqual([
      '10:25',
      '10:30',
      '10:55',
    ]);
  });

  test('do not change as time passes within a phase', () => {
    const laterSession = advanceSession(session, parseTime('10:13'));

    expect(listNotifications(laterSession, 'focusCountdown')).toEqual(
      listNotifications(session, 'focusCountdown'),
    );
  });
});

test('any sequence of actions and clock changes leaves a valid session within its plan', () => {
  const stepArbitrary = fc.tuple(
    fc.constantFrom(pauseSession, resumeSession, skipPhase),
    fc.integer({ min: -30 * MINUTE_MS, max: 40 * MINUTE_MS }),
  );
  fc.assert(
    fc.property(fc.array(stepArbitrary, { maxLength: 20 }), (steps) => {
      let now = parseTime('10:00');
      let session = createSession();
      for (const [transition, clockChangeMs] of steps) {
        now += clockChangeMs;
        session = applyTransition(session, transition, now);
      }
      const finalSession = focusSessionSchema.parse(advanceSession(session, Infinity));
      expect(finalSession.focusedMin).toBeLessThanOrEqual(100);
    }),
    { seed: 1 },
  );
});
