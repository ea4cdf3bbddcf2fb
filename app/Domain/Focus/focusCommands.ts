import type { RecordChange } from '@Domain/Records/recordTypes';
import type { CommandContext } from '@Domain/Records/syncedRecord';
import type { Instant } from '@Domain/Time/instant';

import { advanceSession, findCurrentSession, getUnpausedState } from './advanceSession';
import { getRemainingMs } from './focusPhases';
import {
  buildFocusSession,
  isSessionActive,
  type FocusSession,
  type FocusSetup,
} from './focusSession';

type SessionChange = RecordChange<'focusSession'>;

/** Receives an active session that has been advanced to `now`. */
export type SessionTransition = (session: FocusSession, now: Instant) => FocusSession;

export function pauseSession(session: FocusSession): FocusSession {
  return { ...session, state: 'paused' };
}

export function resumeSession(session: FocusSession, now: Instant): FocusSession {
  return { ...session, state: getUnpausedState(session), checkpointAt: now };
}

/** Starts the next phase. The rest of a skipped work phase is not credited. */
export function skipPhase(session: FocusSession, now: Instant): FocusSession {
  return resumeSession({ ...session, offsetMs: session.offsetMs + getRemainingMs(session) }, now);
}

export function abandonSession(session: FocusSession): FocusSession {
  return { ...session, state: 'abandoned' };
}

/** Changes nothing if no session of `openSessions` is active at `now`. */
export function updateActiveSession(
  openSessions: readonly FocusSession[],
  transition: SessionTransition,
  now: Instant,
): SessionChange[] {
  const session = findCurrentSession(openSessions, now);
  if (!session || !isSessionActive(session)) return [];
  return [{ type: 'focusSession', record: transition(session, now) }];
}

/** Stores the final state of each session that is over at `now`. */
export function closeEndedSessions(
  openSessions: readonly FocusSession[],
  now: Instant,
): SessionChange[] {
  return openSessions
    .map((session) => advanceSession(session, now))
    .filter((session) => !isSessionActive(session))
    .map((session) => ({ type: 'focusSession', record: { ...session, isClosed: true } }));
}

/** Changes nothing while a session is active, so starting again only returns to that one. */
export function startSession(
  openSessions: readonly FocusSession[],
  setup: FocusSetup,
  commandContext: CommandContext,
): SessionChange[] {
  const currentSession = findCurrentSession(openSessions, commandContext.now);
  if (currentSession && isSessionActive(currentSession)) return [];
  return [
    ...closeEndedSessions(openSessions, commandContext.now),
    { type: 'focusSession', record: buildFocusSession(setup, commandContext) },
  ];
}
