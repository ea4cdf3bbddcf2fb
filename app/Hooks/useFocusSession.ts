import { useCallback, useMemo, useSyncExternalStore } from 'react';

import { useServices } from '@Contexts/RuntimeContext';
import { readOpenSessions } from '@Database/focusQueries';
import { advanceSession, findCurrentSession } from '@Domain/Focus/advanceSession';
import { getInstantAtOffset } from '@Domain/Focus/focusPhases';
import { isCountingDown, type FocusSession } from '@Domain/Focus/focusSession';
import { MINUTE_MS, SECOND_MS, type Instant } from '@Domain/Time/instant';
import type { SqlDatabase } from '@Services/SqlDatabase/SqlDatabase';

import { useDatabaseQuery } from './useDatabaseQuery';
import { useCurrentMinute } from './useTime';

/**
 * Returns the active session, or else an ended one whose summary is still open. It renders the
 * caller after a commit and at each whole minute of the session, which includes every boundary.
 */
export function useFocusSession(): FocusSession | undefined {
  const { clock } = useServices();
  const query = useCallback(
    (database: SqlDatabase) => findCurrentSession(readOpenSessions(database), clock.getNow()),
    [clock],
  );
  const session = useDatabaseQuery('focusSession', query);
  const isPolling = session !== undefined && isCountingDown(session);

  // Polling, unlike one timeout per minute, also follows suspension and clock changes.
  const subscribe = useCallback(
    (listener: () => void) => {
      const timer = isPolling ? setInterval(listener, SECOND_MS) : undefined;
      return () => clearInterval(timer);
    },
    [isPolling],
  );
  const offsetMin = useSyncExternalStore(subscribe, () =>
    session ? Math.floor(advanceSession(session, clock.getNow()).offsetMs / MINUTE_MS) : 0,
  );
  return useMemo(
    () => session && advanceSession(session, getInstantAtOffset(session, offsetMin * MINUTE_MS)),
    [session, offsetMin],
  );
}

/** Returns the time up to which statistics count work. It does not change on a tick. */
export function useFocusCutoff(): Instant {
  return Math.max(useCurrentMinute(), useFocusSession()?.checkpointAt ?? 0);
}
