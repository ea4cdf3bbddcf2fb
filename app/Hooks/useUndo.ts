import { useCallback } from 'react';

import { useRuntime } from '@Contexts/RuntimeContext';
import type { Commit } from '@Store/commit';
import { undoCommit } from '@Store/undoCommit';

import { useErrorToast } from './useErrorToast';

export function useUndo(): (commit: Commit) => void {
  const runtime = useRuntime();
  const showError = useErrorToast();
  return useCallback(
    (commit) => {
      try {
        undoCommit(runtime, commit);
      } catch (error) {
        showError('Couldn’t undo', error);
      }
    },
    [runtime, showError],
  );
}
