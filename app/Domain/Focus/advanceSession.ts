import { MINUTE_MS, type Instant } from '@Domain/Time/instant';
import type { Interval } from '@Domain/Time/interval';

import { getCurrentPhase, listScheduledPhases } from './focusPhases';
import { isSessionActive, type FocusSession } from './focusSession';

/** Rounds down, because a minute is credited only when it has elapsed. */
export function sumWholeMinutes(intervals: readonly Interval[]): number {
  const totalMs = intervals.reduce((sumMs, { start, end }) => sumMs + end - start, 0);
  return Math.floor(totalMs / MINUTE_MS);
}

/** Returns the state that an active `session` has at its `offsetMs` if it is not paused. */
export function getUnpausedState(session: FocusSession): FocusSession['state'] {
  const phase = getCurrentPhase(session);
  if (!phase) return 'finished';
  return phase.kind === 'work' ? 'running' : 'break';
}

/**
 * Returns `session` as it is at `now`, with the elapsed work credited. If `now` precedes
 * `checkpointAt`, because the clock moved backward, no time has elapsed.
 */
export function advanceSession(session: FocusSession, now: Instant): FocusSession {
  const phases = listScheduledPhases(session);
  const lastPhase = phases.at(-1);
  if (!lastPhase || now <= session.checkpointAt) return session;

  const checkpointAt = Math.min(now, lastPhase.end);
  const offsetMs = session.offsetMs + checkpointAt - session.checkpointAt;
  const workPhases = phases.filter(({ kind, start }) => kind === 'work' && start < checkpointAt);
  const workIntervals = [
    ...session.workIntervals,
    ...workPhases.map(({ start, end }) => ({
      start: Math.max(start, session.checkpointAt),
      end: Math.min(end, checkpointAt),
      taskId: session.taskId,
    })),
  ];
  return {
    ...session,
    checkpointAt,
    offsetMs,
    workIntervals,
    state: getUnpausedState({ ...session, offsetMs }),
    cyclesDone: session.cyclesDone + workPhases.filter(({ end }) => end <= checkpointAt).length,
    focusedMin: sumWholeMinutes(workIntervals),
  };
}

/**
 * Returns the last active session of `openSessions`, or else the last one, as it is at `now`.
 * Several are open only if two devices each started one while offline.
 */
export function findCurrentSession(
  openSessions: readonly FocusSession[],
  now: Instant,
): FocusSession | undefined {
  const sessions = openSessions.map((session) => advanceSession(session, now));
  return sessions.findLast(isSessionActive) ?? sessions.at(-1);
}
