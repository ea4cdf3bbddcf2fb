import Ionicons from '@expo/vector-icons/Ionicons';
import { FunnelDisplay_400Regular } from '@expo-google-fonts/funnel-display/400Regular';
import { FunnelDisplay_500Medium } from '@expo-google-fonts/funnel-display/500Medium';
import { FunnelDisplay_600SemiBold } from '@expo-google-fonts/funnel-display/600SemiBold';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { createTheme } from '@Constants/theme';
import { ThemeContext } from '@Contexts/ThemeContext';
import type { Settings } from '@Domain/Settings/settings';
import type { System } from '@Services/System/System';

const FONTS = {
  FunnelDisplay_400Regular,
  FunnelDisplay_500Medium,
  FunnelDisplay_600SemiBold,
  ...Ionicons.font,
};

interface ThemedRootProps {
  settings: Pick<Settings, 'theme' | 'accent'>;
  system: System;
  children: ReactNode;
}

/** Provides the theme and safe areas, and keeps the splash screen until the fonts have loaded. */
export function ThemedRoot({ settings, system, children }: ThemedRootProps): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const isReady = areFontsLoaded || fontError !== null;
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = settings.theme === 'system' ? systemColorScheme : settings.theme;
  const theme = useMemo(
    () => createTheme(colorScheme, settings.accent),
    [colorScheme, settings.accent],
  );

  useEffect(
    () => system.setWindowAppearance(settings.theme, theme.colors.background),
    [system, settings.theme, theme],
  );
  useEffect(() => {
    if (isReady) system.hideSplashScreen();
  }, [system, isReady]);

  if (!isReady) return null;
  return (
    <ThemeContext value={theme}>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>{children}</SafeAreaProvider>
    </ThemeContext>
  );
}
