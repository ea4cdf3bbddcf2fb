import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { blendColors, type ColorToken } from '@Constants/theme';
import { useTheme } from '@Contexts/ThemeContext';

const STRANDS: { color: ColorToken; path: string }[] = [
  { color: 'event', path: 'M0 22C50 22 55 72 105 72S150 34 200 34 245 72 295 72 350 22 400 22' },
  {
    color: 'routine',
    path: 'M0 50C20 66 25 78 50 78 90 78 100 26 140 26S170 48 200 48 220 26 260 26 310 78 350 78C375 78 380 66 400 50',
  },
  {
    color: 'accentText',
    path: 'M0 76C35 76 40 20 78 20S130 66 170 66H230C270 66 284 20 322 20S365 76 400 76',
  },
];

/** Three interlaced strands that fill their parent and fade out at both sides. */
export function Strands(): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 400 96">
        <Defs>
          <LinearGradient id="edgeFade" x1="0" y1="0" x2="1" y2="0">
            {[1, 0, 0, 1].map((opacity, index) => (
              <Stop
                key={index}
                offset={index / 3}
                stopColor={colors.background}
                stopOpacity={opacity}
              />
            ))}
          </LinearGradient>
        </Defs>
        {STRANDS.map(({ color, path }) => (
          <G key={color} fill="none">
            <Path d={path} stroke={colors.background} strokeWidth={13} />
            <Path
              d={path}
              stroke={blendColors(colors[color], colors.background, 0.65)}
              strokeWidth={7}
            />
          </G>
        ))}
        <Rect x={-4} width={408} height={96} fill="url(#edgeFade)" />
      </Svg>
    </View>
  );
}
