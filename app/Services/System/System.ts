import type { Settings } from '@Domain/Settings/settings';
import type { LocalePreferences } from '@Domain/Time/dateFormatter';

export type PermissionStatus = 'undetermined' | 'granted' | 'denied';

/** The operating system's settings, app life cycle and window. */
export interface System {
  appVersion: string;
  getLocalePreferences(): LocalePreferences;
  /** Returns a function that removes the listener. */
  onForegroundChange(listener: (isForeground: boolean) => void): () => void;
  openAppSettings(): Promise<void>;
  openUrl(url: string): Promise<void>;
  /** Applies the theme to native views: the root view, keyboard and pickers. */
  setWindowAppearance(theme: Settings['theme'], backgroundColor: string): void;
  hideSplashScreen(): void;
}
