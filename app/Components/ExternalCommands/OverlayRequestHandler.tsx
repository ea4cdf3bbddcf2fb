import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';

import { CaptureSheet } from '@Components/Capture/CaptureSheet';
import { useRuntime } from '@Contexts/RuntimeContext';
import { useSheet } from '@Contexts/SheetContext';
import { setDraftText } from '@Domain/Capture/captureDraft';
import { useErrorToast } from '@Hooks/useErrorToast';
import type { OverlayRequest } from '@Store/overlayRequestStore';

import { SharedTaskSheet } from './SharedTaskSheet';

/** Shows the sheet or toast that an external command asked for, also during onboarding. */
export function OverlayRequestHandler(): null {
  const { overlayRequestStore, captureDraftStore } = useRuntime();
  const { showSheet, closeAllSheets } = useSheet();
  const showError = useErrorToast();
  const pendingRequest = useStore(overlayRequestStore, (state) => state.pendingRequest);

  function appendToDraft(text: string): void {
    const draft = captureDraftStore.getState();
    if (draft.text.endsWith(text)) return;
    captureDraftStore.updateState(setDraftText(draft, `${draft.text} ${text}`.trimStart()));
  }

  function openCapture(text: string | undefined): void {
    try {
      if (text) appendToDraft(text);
      // An open capture sheet would not show the changed draft.
      closeAllSheets();
      showSheet(<CaptureSheet />);
    } catch (error) {
      showError('Couldn’t open the link', error);
    }
  }

  const showOverlay = useEffectEvent((request: OverlayRequest) => {
    switch (request.kind) {
      case 'capture':
        return openCapture(request.text);
      case 'sharedTask':
        closeAllSheets();
        return showSheet(<SharedTaskSheet taskId={request.taskId} />);
      case 'error':
        return showError(request.message, request.error);
    }
  });

  useEffect(() => {
    if (!pendingRequest) return;
    overlayRequestStore.setState({ pendingRequest: undefined });
    showOverlay(pendingRequest);
  }, [pendingRequest, overlayRequestStore]);
  return null;
}
