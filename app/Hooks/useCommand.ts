import { startTransition, useCallback } from 'react';

import { useRuntime } from '@Contexts/RuntimeContext';
import { useToast } from '@Contexts/ToastContext';
import type { Commit } from '@Store/commit';
import { runCommand, type Command } from '@Store/runCommand';

import { useErrorToast } from './useErrorToast';
import { useUndo } from './useUndo';

/**
 * Commits the changes of `command`. With `undoMessage`, shows that message with Undo.
 * On failure, shows the cause and returns `undefined`; the caller then keeps the user's input.
 */
type ExecuteCommand = (command: Command, undoMessage?: string) => Commit | undefined;

export function useCommand(): ExecuteCommand {
  const runtime = useRuntime();
  const showToast = useToast();
  const showError = useErrorToast();
  const undoCommit = useUndo();
  return useCallback(
    (command, undoMessage) => {
      // Text that was saved after the command would count as a later change and prevent Undo.
      if (undoMessage !== undefined) runtime.events.emit('flushDrafts');
      try {
        const commit = runCommand(runtime, command);
        if (undoMessage !== undefined && commit.changes.length > 0) {
          showToast({
            message: undoMessage,
            action: { label: 'Undo', onPress: () => startTransition(() => undoCommit(commit)) },
          });
        }
        return commit;
      } catch (error) {
        showError('Couldn’t save', error);
        return undefined;
      }
    },
    [runtime, showToast, showError, undoCommit],
  );
}
