import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { useAppNavigation } from './useAppNavigation';

/** Closes the screen once `record` is `undefined`, as soon as the screen is the visible one. */
export function useCloseWhenDeleted(record: object | undefined): void {
  const navigation = useAppNavigation();
  const shouldClose = useIsFocused() && record === undefined;
  useEffect(() => {
    if (shouldClose && navigation.canGoBack()) navigation.goBack();
  }, [shouldClose, navigation]);
}
