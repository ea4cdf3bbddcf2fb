import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { RADII } from '@Constants/theme';
import { useTheme } from '@Contexts/ThemeContext';

const NOTCH_HALF_WIDTH = 58;
const NOTCH_DEPTH = 41;

/** The tab bar's background, with a notch for the center button. */
export function TabBarShape({ width, height }: { width: number; height: number }): ReactNode {
  const { colors } = useTheme();
  const radius = RADII.sheet;
  const center = width / 2;
  const path = [
    `M0 ${height} V${radius} Q0 0 ${radius} 0`,
    `H${center - NOTCH_HALF_WIDTH}`,
    `C${center - 32} 0 ${center - 42} ${NOTCH_DEPTH} ${center} ${NOTCH_DEPTH}`,
    `S${center + 32} 0 ${center + NOTCH_HALF_WIDTH} 0`,
    `H${width - radius} Q${width} 0 ${width} ${radius} V${height} Z`,
  ].join(' ');
  return (
    <View>
      <Svg width={width} height={height}>
        <Path d={path} fill={colors.tabBar} />
      </Svg>
    </View>
  );
}
