import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useAppNavigation } from './useAppNavigation';
import { useDiscardDialog } from './useDiscardDialog';
import { useReloadLock } from './useReloadLock';

/**
 * Asks before the screen closes while `hasUnsavedInput`. Returns a function to call after saving,
 * which lets the screen close without the question.
 */
export function useDiscardConfirmation(hasUnsavedInput: boolean): () => void {
  const navigation = useAppNavigation();
  const confirmDiscard = useDiscardDialog();
  const isSaved = useRef(false);
  useReloadLock(hasUnsavedInput);

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    if (isSaved.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return () => {
    isSaved.current = true;
  };
}
