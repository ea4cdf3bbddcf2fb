import { useDialog } from '@Contexts/DialogContext';

/** Returns a function that asks about unsaved input, and resolves to whether to discard it. */
export function useDiscardDialog(): () => Promise<boolean> {
  const showDialog = useDialog();
  return async () => {
    const answer = await showDialog({
      title: 'Discard your changes?',
      actions: [{ value: 'discard', label: 'Discard', isDestructive: true }],
      cancelLabel: 'Keep editing',
    });
    return answer === 'discard';
  };
}
