import { useCallback, useRef, type ReactNode } from 'react';

import { useServices } from '@Contexts/RuntimeContext';
import { ShortcutContext, type ShortcutHandler } from '@Contexts/ShortcutContext';
import { findShortcut, type KeyPress } from '@Domain/Shortcuts/shortcut';
import { useIsLargeDisplay } from '@Hooks/useSizeClass';

/** On a tablet, delivers the hardware keyboard's shortcuts to the handlers in `children`. */
export function ShortcutProvider({ children }: { children: ReactNode }): ReactNode {
  const { KeyListener } = useServices();
  const isLargeDisplay = useIsLargeDisplay();
  const handlers = useRef<ShortcutHandler[]>([]);

  const addHandler = useCallback((handler: ShortcutHandler) => {
    handlers.current = [handler, ...handlers.current];
    return () => {
      handlers.current = handlers.current.filter((other) => other !== handler);
    };
  }, []);

  function handleKeyPress(keyPress: KeyPress): boolean {
    const shortcut = findShortcut(keyPress);
    return shortcut !== undefined && handlers.current.some((handler) => handler(shortcut));
  }

  return (
    <ShortcutContext value={addHandler}>
      {children}
      {isLargeDisplay && <KeyListener onKeyPress={handleKeyPress} />}
    </ShortcutContext>
  );
}
