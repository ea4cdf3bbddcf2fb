import { useCallback, useRef, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import FlashMessage from 'react-native-flash-message';
import { useReducedMotion } from 'react-native-reanimated';

import { ToastContext, type ToastRequest } from '@Contexts/ToastContext';

import { Toast } from './Toast';

const TOAST_DURATION_MS = 5_000;
const ERROR_TOAST_DURATION_MS = 8_000;

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const flashMessageRef = useRef<FlashMessage>(null);
  const isMotionReduced = useReducedMotion();

  const showToast = useCallback((request: ToastRequest) => {
    const duration = request.isError ? ERROR_TOAST_DURATION_MS : TOAST_DURATION_MS;
    flashMessageRef.current?.showMessage({ ...request, duration });
    AccessibilityInfo.announceForAccessibility(
      [request.message, request.description].filter(Boolean).join('. '),
    );
  }, []);

  return (
    <ToastContext value={showToast}>
      <View style={styles.content}>{children}</View>
      <FlashMessage
        ref={flashMessageRef}
        position="bottom"
        animated={!isMotionReduced}
        MessageComponent={Toast}
      />
    </ToastContext>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
