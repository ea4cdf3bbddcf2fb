import { useRuntime } from '@Contexts/RuntimeContext';
import { useSheet } from '@Contexts/SheetContext';
import { useToast } from '@Contexts/ToastContext';
import type { SyncConflict } from '@Domain/Sync/conflict';
import { useErrorToast } from '@Hooks/useErrorToast';
import { resolveConflict, undoResolution, type ConflictResolution } from '@Store/resolveConflict';

const RESULT_MESSAGES = { restore: 'Restored your edit', discard: 'Kept the current version' };

/** Returns a function that resolves `conflict`, closes the enclosing sheet and offers Undo. */
export function useConflictResolver(
  conflict: SyncConflict,
): (resolution: ConflictResolution) => void {
  const runtime = useRuntime();
  const { closeSheet } = useSheet();
  const showToast = useToast();
  const showError = useErrorToast();

  function runWrite(failureMessage: string, write: () => void): void {
    try {
      write();
    } catch (error) {
      showError(failureMessage, error);
    }
    runtime.syncEngine.refreshStatus();
  }

  return (resolution) =>
    runWrite('Couldn’t save', () => {
      const commit = resolveConflict(runtime, conflict, resolution);
      closeSheet();
      showToast({
        message: RESULT_MESSAGES[resolution],
        action: {
          label: 'Undo',
          onPress: () => runWrite('Couldn’t undo', () => undoResolution(runtime, conflict, commit)),
        },
      });
    });
}
