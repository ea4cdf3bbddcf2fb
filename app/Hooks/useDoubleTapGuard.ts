import { useRef } from 'react';

const DOUBLE_TAP_INTERVAL_MS = 350;

interface DoubleTapGuard {
  /** Call when a tap replaces the content under the finger. */
  recordTap: () => void;
  /** True briefly after `recordTap`, when a second tap would land on the new content. */
  isDoubleTap: () => boolean;
}

export function useDoubleTapGuard(): DoubleTapGuard {
  const hasRecentTap = useRef(false);
  return {
    recordTap() {
      hasRecentTap.current = true;
      setTimeout(() => (hasRecentTap.current = false), DOUBLE_TAP_INTERVAL_MS);
    },
    isDoubleTap: () => hasRecentTap.current,
  };
}
