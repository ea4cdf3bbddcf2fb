import { useRef } from 'react';

/** Ignores further calls once `submitForm` has returned true, so a double tap saves once. */
export function useSingleSubmit(submitForm: () => boolean): () => void {
  const hasSucceeded = useRef(false);
  return () => {
    if (!hasSucceeded.current) hasSucceeded.current = submitForm();
  };
}
