import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, type AppTextProps } from '@Components/Base/AppText';
import { COMPACT_FONT_SCALE } from '@Constants/theme';

export const CONDENSED_LINE_HEIGHT = 14;

export interface GridTextProps extends AppTextProps {
  isStruckThrough?: boolean;
  /** Fits more letters: tightens the spacing, and clips instead of adding an ellipsis. */
  isCondensed?: boolean;
}

/** One line of small text for cells of a fixed size. */
export function GridText({
  isStruckThrough,
  isCondensed,
  style,
  ...textProps
}: GridTextProps): ReactNode {
  return (
    <AppText
      variant="micro"
      numberOfLines={1}
      ellipsizeMode={isCondensed ? 'clip' : 'tail'}
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      style={[isStruckThrough && styles.struckThrough, isCondensed && styles.condensed, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  struckThrough: { textDecorationLine: 'line-through' },
  condensed: { lineHeight: CONDENSED_LINE_HEIGHT, letterSpacing: -0.3 },
});
