export interface KeyPress {
  /** The physical key, as a W3C `KeyboardEvent.code`. */
  code: string;
  /** The text that the key produces in the active keyboard layout. */
  character: string;
  /** Command or Control. */
  hasCommandModifier: boolean;
  isRepeat: boolean;
  /** Whether a text input has the focus. */
  isTyping: boolean;
}

export type Shortcut =
  | { type: 'capture' | 'complete' | 'close' | 'showHelp' }
  | { type: 'switchList'; listIndex: number }
  | { type: 'moveSelection'; offset: 1 | -1 };

// Matched by physical key, because AZERTY layouts need Shift to produce a digit.
export const LIST_KEY_CODES = ['Digit1', 'Digit2', 'Digit3', 'Digit4', 'Digit5'];

function matchPlainKey({ code, character }: KeyPress): Shortcut | undefined {
  if (character === '?') return { type: 'showHelp' };
  if (character.toLowerCase() === 'n') return { type: 'capture' };
  if (code === 'ArrowDown') return { type: 'moveSelection', offset: 1 };
  if (code === 'ArrowUp') return { type: 'moveSelection', offset: -1 };
  const listIndex = LIST_KEY_CODES.indexOf(code);
  return listIndex >= 0 ? { type: 'switchList', listIndex } : undefined;
}

function matchKey(keyPress: KeyPress): Shortcut | undefined {
  const { code, hasCommandModifier, isTyping } = keyPress;
  if (hasCommandModifier) return code === 'Enter' ? { type: 'complete' } : undefined;
  if (code === 'Escape') return { type: 'close' };
  return isTyping ? undefined : matchPlainKey(keyPress);
}

/** Only the arrow keys repeat while they are held. */
export function findShortcut(keyPress: KeyPress): Shortcut | undefined {
  const shortcut = matchKey(keyPress);
  return keyPress.isRepeat && shortcut?.type !== 'moveSelection' ? undefined : shortcut;
}
