import { useKeyEventListener } from 'expo-key-event';
import { useEffect, useState } from 'react';
import { Platform, TextInput } from 'react-native';

import type { KeyListenerProps } from './KeyListener';

const FOCUS_POLL_INTERVAL_MS = 300;

function isTextInputFocused(): boolean {
  return Boolean(TextInput.State.currentlyFocusedInput());
}

/**
 * expo-key-event receives keys through a hidden view that takes focus when listening starts, so
 * listening restarts after a text input has had the focus.
 */
export function DeviceKeyListener({ onKeyPress }: KeyListenerProps): null {
  const [isSuspended, setIsSuspended] = useState(isTextInputFocused);
  const [restartCount, setRestartCount] = useState(0);

  // No event covers every loss of focus: an input that unmounts emits no blur event, and with a
  // hardware keyboard Android emits no keyboard events.
  useEffect(() => {
    const timer = setInterval(() => setIsSuspended(isTextInputFocused()), FOCUS_POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  const { startListening, stopListening } = useKeyEventListener(
    (event) => {
      onKeyPress({
        code: event.key,
        character: event.character ?? '',
        hasCommandModifier: Boolean(event.metaKey || event.ctrlKey),
        isRepeat: Boolean(event.repeat),
        isTyping: isTextInputFocused(),
      });
      if (Platform.OS === 'android' && event.key.startsWith('Arrow'))
        setRestartCount((count) => count + 1);
    },
    { listenOnMount: !isSuspended, captureModifiers: true, preventReload: true },
  );

  // The library does not consume arrow keys, so Android can move the focus away from its view.
  useEffect(() => {
    if (restartCount === 0) return;
    stopListening();
    startListening();
  }, [restartCount, startListening, stopListening]);

  return null;
}
