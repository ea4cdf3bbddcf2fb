import { createContext } from 'react';

/** Disables the enclosing scroll view while a descendant handles a drag of its own. */
export const ScrollLockContext = createContext<(isLocked: boolean) => void>(() => undefined);
