import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@Components/Base/AppText';
import { SPACING } from '@Constants/theme';
import { useTheme } from '@Contexts/ThemeContext';

export function CalendarLoadingView(): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <ActivityIndicator color={colors.accentText} />
      <AppText variant="callout" color="textSecondary">
        Checking your calendar…
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.md },
});
