import { useState } from 'react';

import { useRuntime } from '@Contexts/RuntimeContext';
import type { CaptureDraft } from '@Domain/Capture/captureDraft';
import { describeError } from '@Domain/Errors/userFacingError';

interface CaptureDraftState {
  draft: CaptureDraft;
  /** Why the draft could not be stored. It is then still in the field. */
  storageErrorMessage: string | undefined;
  changeDraft: (draft: CaptureDraft) => void;
}

/** The capture field's state, which survives closing the sheet and restarting the app. */
export function useCaptureDraft(): CaptureDraftState {
  const { captureDraftStore } = useRuntime();
  const [draft, setDraft] = useState(captureDraftStore.getState);
  const [storageErrorMessage, setStorageErrorMessage] = useState<string>();

  function changeDraft(newDraft: CaptureDraft): void {
    setDraft(newDraft);
    try {
      captureDraftStore.updateState(newDraft);
      setStorageErrorMessage(undefined);
    } catch (error) {
      setStorageErrorMessage(describeError(error));
    }
  }

  return { draft, storageErrorMessage, changeDraft };
}
