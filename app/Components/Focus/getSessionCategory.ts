import { CATEGORIES, type Category } from '@Constants/categories';
import type { FocusSession } from '@Domain/Focus/focusSession';

/** Returns the label, icon and color of an active session's state. */
export function getSessionCategory({ state }: FocusSession): Category {
  if (state === 'paused') return { label: 'Paused', icon: 'pause', color: 'textSecondary' };
  if (state === 'break') return { label: 'Break', icon: 'cafe', color: 'routine' };
  return CATEGORIES.focus;
}
