import type { ComponentType } from 'react';

import type { KeyPress } from '@Domain/Shortcuts/shortcut';

export interface KeyListenerProps {
  /** Returns whether the app handled the key. */
  onKeyPress: (keyPress: KeyPress) => boolean;
}

/** Reports the keys of a hardware keyboard while it is mounted. It renders nothing. */
export type KeyListener = ComponentType<KeyListenerProps>;
