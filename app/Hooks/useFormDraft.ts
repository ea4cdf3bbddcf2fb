import { useState } from 'react';

import type { Commit } from '@Store/commit';

import { useAppNavigation } from './useAppNavigation';
import { useDiscardConfirmation } from './useDiscardConfirmation';

interface FormDraft<Draft> {
  initialDraft: Draft;
  draft: Draft;
  updateDraft: (patch: Partial<Draft>) => void;
  /** Closes the screen and returns true, unless `commit` is unset because the write failed. */
  closeIfCommitted: (commit: Commit | undefined) => boolean;
}

/** Holds the input of a form screen, and asks before the screen closes with unsaved changes. */
export function useFormDraft<Draft extends object>(createDraft: () => Draft): FormDraft<Draft> {
  const navigation = useAppNavigation();
  const [initialDraft] = useState(createDraft);
  const [draft, setDraft] = useState(initialDraft);
  const markSaved = useDiscardConfirmation(JSON.stringify(draft) !== JSON.stringify(initialDraft));
  return {
    initialDraft,
    draft,
    updateDraft: (patch) => setDraft((currentDraft) => ({ ...currentDraft, ...patch })),
    closeIfCommitted(commit) {
      if (!commit) return false;
      markSaved();
      navigation.goBack();
      return true;
    },
  };
}
