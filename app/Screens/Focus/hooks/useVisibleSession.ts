import { useState } from 'react';

import { isSessionActive, type FocusSession } from '@Domain/Focus/focusSession';
import { useFocusSession } from '@Hooks/useFocusSession';

/** Opening Focus for a task leads to setup, past the summary of a session that had already ended. */
export function useVisibleSession(requestedTaskId: string | undefined): FocusSession | undefined {
  const session = useFocusSession();
  const [hiddenSessionId] = useState(
    requestedTaskId !== undefined && session && !isSessionActive(session) ? session.id : undefined,
  );
  return session?.id === hiddenSessionId ? undefined : session;
}
