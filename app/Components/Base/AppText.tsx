import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { getMaxFontScale, TYPOGRAPHY, type ColorToken, type TextVariant } from '@Constants/theme';
import { useTheme } from '@Contexts/ThemeContext';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorToken;
  /** Uses digits of equal width, for times and counters. */
  isTabular?: boolean;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isTabular,
  isCentered,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[
        TYPOGRAPHY[variant],
        { color: colors[color] },
        isTabular && styles.tabular,
        isCentered && styles.centered,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
});
