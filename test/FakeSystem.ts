import type { LocalePreferences } from '@Domain/Time/dateFormatter';
import type { System } from '@Services/System/System';

export class FakeSystem implements System {
  appVersion = '1.0.0';
  locale: LocalePreferences = { dateOrder: 'dayFirst', firstWeekday: 1, uses24HourClock: true };
  openedUrls: string[] = [];
  settingsOpenCount = 0;
  windowBackgroundColor?: string;
  isSplashScreenVisible = true;
  private readonly foregroundListeners = new Set<(isForeground: boolean) => void>();

  setForeground(isForeground: boolean) {
    this.foregroundListeners.forEach((listener) => listener(isForeground));
  }

  getLocalePreferences() {
    return this.locale;
  }

  onForegroundChange(listener: (isForeground: boolean) => void) {
    this.foregroundListeners.add(listener);
    return () => void this.foregroundListeners.delete(listener);
  }

  async openAppSettings() {
    this.settingsOpenCount += 1;
  }

  async openUrl(url: string) {
    this.openedUrls.push(url);
  }

  setWindowAppearance(_theme: string, backgroundColor: string) {
    this.windowBackgroundColor = backgroundColor;
  }

  hideSplashScreen() {
    this.isSplashScreenVisible = false;
  }
}
