import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@Contexts/ThemeContext';
import type { Size } from '@Domain/Ink/geometry';

const DOT_SPACING = 20;
const DOT_DIAMETER = 2.5;

/** Each row is one line whose very short dashes have round caps. */
export function DotGrid({ width, height }: Size): ReactNode {
  const { colors } = useTheme();
  const left = ((width % DOT_SPACING) + DOT_SPACING) / 2;
  const top = ((height % DOT_SPACING) + DOT_SPACING) / 2;
  const rowPaths = Array.from(
    { length: Math.floor(height / DOT_SPACING) },
    (_, rowIndex) => `M${left} ${top + rowIndex * DOT_SPACING}H${width - DOT_DIAMETER}`,
  );
  return (
    <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
      <Path
        d={rowPaths.join('')}
        stroke={colors.border}
        strokeWidth={DOT_DIAMETER}
        strokeDasharray={[0.01, DOT_SPACING]}
        strokeLinecap="round"
      />
    </Svg>
  );
}
