import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';

import type { IconName } from '@Constants/icons';
import type { ColorToken } from '@Constants/theme';
import { useTheme } from '@Contexts/ThemeContext';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
  /** Overrides `color` with one from outside the theme, such as a device calendar's. */
  customColor?: string;
}

/**
 * Decorative: the enclosing control carries the accessibility label. `ThemedRoot` has loaded the
 * font, so the glyph needs none of the wrapper components of `<Ionicons>`.
 */
export function Icon({ name, size = 20, color = 'text', customColor }: IconProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[styles.glyph, { fontSize: size, color: customColor ?? colors[color] }]}
    >
      {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </Text>
  );
}

/** A stored icon name can come from a newer release that has more icons. */
export function resolveIconName(storedName: string): IconName {
  return Object.hasOwn(Ionicons.glyphMap, storedName) ? (storedName as IconName) : 'pricetag';
}

const styles = StyleSheet.create({
  glyph: { fontFamily: Ionicons.getFontFamily(), fontWeight: 'normal', fontStyle: 'normal' },
});
