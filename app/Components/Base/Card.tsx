import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { RADII, SPACING, type ColorToken } from '@Constants/theme';
import { useTheme } from '@Contexts/ThemeContext';

import { Touchable } from './Touchable';

interface CardProps extends ViewProps {
  tint?: ColorToken;
  onPress?: () => void;
}

export function Card({ tint, onPress, style, ...viewProps }: CardProps): ReactNode {
  const { colors, tints } = useTheme();
  const cardStyle = [styles.card, { backgroundColor: tint ? tints[tint] : colors.surface }, style];
  return onPress ? (
    <Touchable style={cardStyle} onPress={onPress} {...viewProps} />
  ) : (
    <View style={cardStyle} {...viewProps} />
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.lg, borderRadius: RADII.card },
});
