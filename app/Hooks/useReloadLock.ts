import { useEffect } from 'react';

import { acquireReloadLock } from '@Services/System/reloadLock';

/** Postpones the reload that follows a time-zone change while the caller `hasUnsavedState`. */
export function useReloadLock(hasUnsavedState: boolean): void {
  useEffect(() => (hasUnsavedState ? acquireReloadLock() : undefined), [hasUnsavedState]);
}
