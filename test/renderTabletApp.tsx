import { act, screen, within } from '@testing-library/react-native';
import { useEffect } from 'react';

import type { KeyPress } from '@Domain/Shortcuts/shortcut';
import type { KeyListenerProps } from '@Services/KeyListener/KeyListener';

import { createKeyPress } from './createKeyPress';
import { createTestServices, type TestOptions } from './createTestServices';
import { startApp } from './renderApp';
import { advanceTime } from './userActions';
import { setWindowSize, type WindowSizeName } from './windowSizes';

const ANIMATION_DURATION_MS = 300;

let keyPressListener: KeyListenerProps['onKeyPress'] | undefined;

function TestKeyListener({ onKeyPress }: KeyListenerProps) {
  useEffect(() => {
    keyPressListener = onKeyPress;
  });
  return null;
}

/** Renders the real app in a landscape tablet window, with a keyboard for `pressKey`. */
export async function renderTabletApp(options?: TestOptions) {
  setWindowSize('tabletLandscape');
  return startApp({ ...(await createTestServices(options)), KeyListener: TestKeyListener });
}

export async function pressKey(code: string, overrides?: Partial<KeyPress>) {
  await act(async () => keyPressListener?.(createKeyPress(code, overrides)));
  await advanceTime(ANIMATION_DURATION_MS);
}

export async function resizeWindow(name: WindowSizeName) {
  await act(async () => setWindowSize(name));
  await advanceTime(0);
}

export function getPane(testId: 'sidebar' | 'list-pane' | 'detail-pane') {
  return within(screen.getByTestId(testId));
}
