import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';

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

/** Decorative: the enclosing control carries the accessibility label. */
export function Icon({ name, size = 20, color = 'text', customColor }: IconProps): ReactNode {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={customColor ?? colors[color]} />;
}

/** A stored icon name can come from a newer release that has more icons. */
export function resolveIconName(storedName: string): IconName {
  return Object.hasOwn(Ionicons.glyphMap, storedName) ? (storedName as IconName) : 'pricetag';
}
