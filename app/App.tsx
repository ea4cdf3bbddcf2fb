import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';

import type { AppRuntime } from '@Background/appRuntime';
import { ErrorBoundary } from '@Components/Feedback/ErrorBoundary';
import { ThemedRoot } from '@Components/Layout/ThemedRoot';
import { DialogProvider } from '@Components/Overlays/DialogProvider';
import { ToastProvider } from '@Components/Overlays/ToastProvider';
import { ShortcutProvider } from '@Components/Shortcuts/ShortcutProvider';
import { RuntimeContext } from '@Contexts/RuntimeContext';
import { Navigation } from '@Routes/Navigation';
import { FailureScreen } from '@Screens/Failure/FailureScreen';

export function App({ runtime }: { runtime: AppRuntime }): ReactNode {
  const settings = useStore(runtime.settingsStore);
  const { system, databaseFile } = runtime.services;
  return (
    <RuntimeContext value={runtime}>
      <ThemedRoot settings={settings} system={system}>
        <ErrorBoundary
          renderFallback={(error, retry) => (
            <FailureScreen
              title="Something went wrong"
              error={error}
              databaseFile={databaseFile}
              onRetry={retry}
            />
          )}
        >
          <GestureHandlerRootView>
            <KeyboardProvider>
              <ShortcutProvider>
                <DialogProvider>
                  <ToastProvider>
                    <Navigation />
                  </ToastProvider>
                </DialogProvider>
              </ShortcutProvider>
            </KeyboardProvider>
          </GestureHandlerRootView>
        </ErrorBoundary>
      </ThemedRoot>
    </RuntimeContext>
  );
}
