import { TextInput } from 'react-native';

import { deviceSystem } from '@Services/System/deviceSystem';
import type { System } from '@Services/System/System';

import type { DevHost } from '../DevHost';
import { devOptionsSchema } from '../devOptions';
import { browserFiles } from './browserFiles';
import { BrowserInkCanvas } from './BrowserInkCanvas';
import { BrowserKeyListener } from './BrowserKeyListener';
import { BrowserStyledTextInput } from './BrowserStyledTextInput';
import { BrowserTimePicker } from './BrowserTimePicker';
import { createBrowserKeyValueStore } from './createBrowserKeyValueStore';
import { loadBrowserDatabaseFile } from './loadBrowserDatabaseFile';
import { silentHaptics } from '../Fakes/silentHaptics';

const browserSystem: System = {
  ...deviceSystem,
  openAppSettings: async () =>
    window.alert('On a phone, this opens the system settings for Daybraid.'),
  setWindowAppearance(_theme, backgroundColor) {
    document.body.style.backgroundColor = backgroundColor;
  },
};

/** A browser scrolls a clipping view to reveal a focused field, which displaces a sliding sheet. */
function resetClippedScroll({ target }: Event): void {
  if (target instanceof HTMLDivElement && getComputedStyle(target).overflowY === 'hidden')
    target.scrollTop = 0;
}

export async function createHost(): Promise<DevHost> {
  // BottomSheetTextInput calls this method, which react-native-web lacks.
  Object.assign(TextInput.State, {
    currentlyFocusedInput: () => TextInput.State.currentlyFocusedField(),
  });

  document.addEventListener('scroll', resetClippedScroll, { capture: true });

  // After a field closes, Chromium would search the hidden screens for its caret on every frame.
  document.addEventListener('pointerdown', () => {
    if (!document.activeElement?.matches('input, textarea')) getSelection()?.removeAllRanges();
  });

  const options = devOptionsSchema.parse(Object.fromEntries(new URLSearchParams(location.search)));
  return {
    options,
    services: {
      databaseFile: await loadBrowserDatabaseFile(options.scenario),
      keyValueStore: createBrowserKeyValueStore(options.scenario),
      files: browserFiles,
      haptics: silentHaptics,
      system: browserSystem,
      InkCanvas: BrowserInkCanvas,
      KeyListener: BrowserKeyListener,
      StyledTextInput: BrowserStyledTextInput,
      TimePicker: BrowserTimePicker,
    },
  };
}
