import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

import { useShortcutHandler } from './useShortcutHandler';

/**
 * Handles Android's back button and the Escape key while `isEnabled`. The handler enabled last
 * takes precedence.
 */
export function useHardwareBack(isEnabled: boolean, onBack: () => void): void {
  useShortcutHandler(isEnabled, ({ type }) => {
    if (type === 'close') onBack();
    return type === 'close';
  });

  const handleBack = useEffectEvent(onBack);
  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled]);
}
