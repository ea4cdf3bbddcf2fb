import { useState, type ReactNode } from 'react';

import type { AppRuntime } from '@Background/appRuntime';
import { ThemedRoot } from '@Components/Layout/ThemedRoot';
import { settingsSchema } from '@Domain/Settings/settings';
import { FailureScreen } from '@Screens/Failure/FailureScreen';
import type { Services } from '@Services/Services';

import { App } from './App';

interface AppLauncherProps {
  services: Services;
  getRuntime: () => AppRuntime;
}

/** Renders the app, or the cause and a retry if its database cannot be opened. */
export function AppLauncher({ services, getRuntime }: AppLauncherProps): ReactNode {
  function loadRuntime(): { runtime?: AppRuntime; error?: unknown } {
    try {
      return { runtime: getRuntime() };
    } catch (error) {
      return { error };
    }
  }

  const [result, setResult] = useState(loadRuntime);
  if (result.runtime) return <App runtime={result.runtime} />;
  return (
    <ThemedRoot settings={settingsSchema.parse({})} system={services.system}>
      <FailureScreen
        title="Couldn’t open your data"
        error={result.error}
        databaseFile={services.databaseFile}
        onRetry={() => setResult(loadRuntime())}
      />
    </ThemedRoot>
  );
}
