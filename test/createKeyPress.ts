import type { KeyPress } from '@Domain/Shortcuts/shortcut';

export function createKeyPress(code: string, overrides?: Partial<KeyPress>): KeyPress {
  return {
    code,
    character: '',
    hasCommandModifier: false,
    isRepeat: false,
    isTyping: false,
    ...overrides,
  };
}
