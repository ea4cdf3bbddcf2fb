import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useDialog } from '@Contexts/DialogContext';

import { useAppNavigation } from './useAppNavigation';

/**
 * Asks before the screen closes while `hasUnsavedInput`. Returns a function to call after saving,
 * which lets the screen close without the question.
 */
export function useDiscardConfirmation(hasUnsavedInput: boolean): () => void {
  const navigation = useAppNavigation();
  const showDialog = useDialog();
  const isSaved = useRef(false);

  function confirmDiscard(): Promise<'discard' | undefined> {
    return showDialog({
      title: 'Discard your changes?',
      actions: [{ value: 'discard', label: 'Discard', isDestructive: true }],
      cancelLabel: 'Keep editing',
    });
  }

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    if (isSaved.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return () => {
    isSaved.current = true;
  };
}
