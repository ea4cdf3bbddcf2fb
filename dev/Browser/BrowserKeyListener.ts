import { useEffect, useEffectEvent } from 'react';

import type { KeyListenerProps } from '@Services/KeyListener/KeyListener';

// The Modal of react-native-web closes when Escape is released, even if that key press opened it.
function stopEscapeRelease(event: KeyboardEvent): void {
  if (event.code === 'Escape') event.stopPropagation();
}

export function BrowserKeyListener({ onKeyPress }: KeyListenerProps): null {
  const handleKeyDown = useEffectEvent((event: KeyboardEvent) => {
    const isHandled = onKeyPress({
      code: event.code,
      character: event.key,
      hasCommandModifier: event.metaKey || event.ctrlKey,
      isRepeat: event.repeat,
      isTyping: event.target instanceof Element && event.target.matches('input, textarea'),
    });
    if (!isHandled) return;
    event.preventDefault();
    event.stopPropagation();
  });

  useEffect(() => {
    const controller = new AbortController();
    const options = { capture: true, signal: controller.signal };
    window.addEventListener('keydown', (event) => handleKeyDown(event), options);
    window.addEventListener('keyup', stopEscapeRelease, options);
    return () => controller.abort();
  }, []);
  return null;
}
