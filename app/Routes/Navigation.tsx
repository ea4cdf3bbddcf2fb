import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';

import { OverlayRequestHandler } from '@Components/ExternalCommands/OverlayRequestHandler';
import { SheetProvider } from '@Components/Overlays/SheetProvider';
import { useTheme } from '@Contexts/ThemeContext';
import { PaywallProvider } from '@Screens/Paywall/PaywallProvider';

import { RootStack } from './RootStack';

export function Navigation(): ReactNode {
  const { colors, colorScheme } = useTheme();
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: colorScheme === 'dark',
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [colors, colorScheme],
  );
  return (
    <NavigationContainer theme={navigationTheme}>
      <PaywallProvider>
        <SheetProvider>
          <RootStack />
          <OverlayRequestHandler />
        </SheetProvider>
      </PaywallProvider>
    </NavigationContainer>
  );
}
