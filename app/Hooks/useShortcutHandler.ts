import { useContext, useEffect, useEffectEvent } from 'react';

import { ShortcutContext, type ShortcutHandler } from '@Contexts/ShortcutContext';

/** Handles keyboard shortcuts while `isEnabled`. The handler enabled last takes precedence. */
export function useShortcutHandler(isEnabled: boolean, handler: ShortcutHandler): void {
  const addHandler = useContext(ShortcutContext);
  const handleShortcut = useEffectEvent(handler);
  useEffect(
    () => (isEnabled ? addHandler?.((shortcut) => handleShortcut(shortcut)) : undefined),
    [isEnabled, addHandler],
  );
}

/** Keeps every shortcut except Escape from the screens behind an overlay, while `isEnabled`. */
export function useShortcutBlocker(isEnabled: boolean): void {
  useShortcutHandler(isEnabled, ({ type }) => type !== 'close');
}
