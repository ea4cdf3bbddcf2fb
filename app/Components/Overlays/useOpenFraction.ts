import { useEffect } from 'react';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

import { SHEET_ANIMATION } from './sheetContainer';

/** Animates from 0 to 1 on mount, and back to 0 once `isClosing`. */
export function useOpenFraction(isClosing: boolean): SharedValue<number> {
  const openFraction = useSharedValue(0);
  useEffect(
    () => openFraction.set(withTiming(isClosing ? 0 : 1, SHEET_ANIMATION)),
    [openFraction, isClosing],
  );
  return openFraction;
}
