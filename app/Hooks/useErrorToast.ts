import { useCallback } from 'react';

import { useToast } from '@Contexts/ToastContext';
import { describeError } from '@Domain/Errors/userFacingError';

/** Returns a function that shows what failed, with the cause of `error` below it. */
export function useErrorToast(): (message: string, error: unknown) => void {
  const showToast = useToast();
  return useCallback(
    (message, error) => showToast({ message, description: describeError(error), isError: true }),
    [showToast],
  );
}
