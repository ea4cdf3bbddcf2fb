import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@Constants/icons';
import { RADII, type ColorToken } from '@Constants/theme';
import { useTheme } from '@Contexts/ThemeContext';

import { Icon } from './Icon';

interface IconBadgeProps {
  icon: IconName;
  color: ColorToken;
  size?: number;
}

/** An icon on a translucent square of its own color. */
export function IconBadge({ icon, color, size = 38 }: IconBadgeProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { width: size, height: size }]}>
      <View style={[styles.background, { backgroundColor: colors[color] }]} />
      <Icon name={icon} color={color} size={Math.round(size / 2)} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center' },
  background: { position: 'absolute', inset: 0, borderRadius: RADII.md, opacity: 0.16 },
});
