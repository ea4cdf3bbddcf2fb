'use no memo'; // Widget components run outside React, where compiled memoization throws.

import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { TextWidget, type HexColor } from 'react-native-android-widget';

import type { IconName } from '@Constants/icons';

interface WidgetIconProps {
  /** A name that Ionicons lacks, as a restored routine can have, draws the routine icon. */
  name: string;
  size: number;
  color: HexColor;
}

export function WidgetIcon({ name, size, color }: WidgetIconProps): ReactElement {
  const codePoint = Number(Ionicons.glyphMap[name as IconName] ?? Ionicons.glyphMap.repeat);
  // `IconWidget` always scales with the system font size, and would overflow a ring or button.
  return (
    <TextWidget
      text={String.fromCodePoint(codePoint)}
      allowFontScaling={false}
      style={{ fontFamily: 'Ionicons', fontSize: size, color }}
    />
  );
}
