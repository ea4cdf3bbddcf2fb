'use no memo'; // Widget components run outside React, where compiled memoization throws.

import type { ReactElement } from 'react';
import { TextWidget, type HexColor } from 'react-native-android-widget';

import { TYPOGRAPHY, type TextVariant } from '@Constants/theme';

interface WidgetTextProps {
  text: string;
  variant: TextVariant;
  color: HexColor;
  /** Centered text wraps. Other text is cut to one line. */
  isCentered?: boolean;
}

export function WidgetText({ text, variant, color, isCentered }: WidgetTextProps): ReactElement {
  const { fontFamily, fontSize } = TYPOGRAPHY[variant];
  return (
    <TextWidget
      text={text}
      maxLines={isCentered ? 3 : 1}
      truncate="END"
      style={{ fontFamily, fontSize, color, textAlign: isCentered ? 'center' : 'left' }}
    />
  );
}
