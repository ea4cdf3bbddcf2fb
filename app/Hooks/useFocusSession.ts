import { useCallback, useMemo, useSyncExternalStore } from 'react';

import { useServices } from '@Contexts/RuntimeContext';
import { readOpenSessions } from '@Database/focusQueries';
import { advanceSession, findCurrentSession } from '@Domain/Focus/advanceSession';
import { listScheduledPhases } from '@Domain/Focus/focusPhases';
import type { FocusSession } from '@Domain/Focus/focusSession';
import { SECOND_MS, type Instant } from '@Domain/Time/instant';
import type { SqlDatabase } from '@Services/SqlDatabase/SqlDatabase';

import { useDatabaseQuery } from './useDatabaseQuery';
import { useCurrentMinute } from './useTime';

/**
 * Returns the active session, or else an ended one whose summary is still open. It renders the
 * caller after a commit and at a phase boundary, never on a tick.
 */
export function useFocusSession(): FocusSession | undefined {
  const { clock } = useServices();
  const query = useCallback(
    (database: SqlDatabase) => findCurrentSession(readOpenSessions(database), clock.getNow()),
    [clock],
  );
  const session = useDatabaseQuery('focusSession', query);
  const phases = useMemo(() => (session ? listScheduledPhases(session) : []), [session]);

  // Polling, unlike one timeout per boundary, also follows suspension and clock changes.
  const subscribe = useCallback(
    (listener: () => void) => {
      const timer = phases.length > 0 ? setInterval(listener, SECOND_MS) : undefined;
      return () => clearInterval(timer);
    },
    [phases],
  );
  const lastBoundary = useSyncExternalStore(
    subscribe,
    () => phases.findLast((phase) => phase.end <= clock.getNow())?.end,
  );
  return useMemo(
    () => session && advanceSession(session, lastBoundary ?? session.checkpointAt),
    [session, lastBoundary],
  );
}

/** Returns the time up to which statistics count work. It changes each minute and at a boundary. */
export function useFocusCutoff(): Instant {
  return Math.max(useCurrentMinute(), useFocusSession()?.checkpointAt ?? 0);
}
