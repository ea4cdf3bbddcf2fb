import { useRuntime } from '@Contexts/RuntimeContext';
import { readOpenSessions } from '@Database/focusQueries';
import {
  closeEndedSessions,
  startSession,
  updateActiveSession,
  type SessionTransition,
} from '@Domain/Focus/focusCommands';
import type { FocusSetup } from '@Domain/Focus/focusSession';
import { useCommand } from '@Hooks/useCommand';

interface FocusActions {
  startSession: (setup: FocusSetup) => void;
  applyTransition: (transition: SessionTransition, undoMessage?: string) => void;
  closeSummary: () => void;
}

export function useFocusActions(): FocusActions {
  const { database, services } = useRuntime();
  const executeCommand = useCommand();
  return {
    startSession(setup) {
      services.haptics.playImpact();
      executeCommand((_records, commandContext) =>
        startSession(readOpenSessions(database), setup, commandContext),
      );
    },
    applyTransition(transition, undoMessage) {
      services.haptics.playImpact();
      executeCommand(
        (_records, { now }) => updateActiveSession(readOpenSessions(database), transition, now),
        undoMessage,
      );
    },
    closeSummary() {
      executeCommand((_records, { now }) => closeEndedSessions(readOpenSessions(database), now));
    },
  };
}
