import { createContext } from 'react';

import type { Shortcut } from '@Domain/Shortcuts/shortcut';

/** Returns whether it handled `shortcut`. If not, the handler added before it is called. */
export type ShortcutHandler = (shortcut: Shortcut) => boolean;

/** Adds a handler, and returns a function that removes it. */
export const ShortcutContext = createContext<
  ((handler: ShortcutHandler) => () => void) | undefined
>(undefined);
