import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { RADII, type ColorToken } from '@Constants/theme';
import { useTheme } from '@Contexts/ThemeContext';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  color: ColorToken;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({ progress, color, style }: ProgressBarProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.track, { backgroundColor: colors.border }, style]}>
      <View style={{ width: `${progress * 100}%`, backgroundColor: colors[color] }} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, flexDirection: 'row', overflow: 'hidden', borderRadius: RADII.full },
});
