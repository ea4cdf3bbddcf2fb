import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AppLogo } from '@Components/Base/AppLogo';
import { SPACING } from '@Constants/theme';
import { useTheme } from '@Contexts/ThemeContext';
import { useLayoutWidth } from '@Hooks/useLayoutWidth';

const HEIGHT = 112;
const AMPLITUDE = 24;
const WAVELENGTH = 168;
const STRAND_COLORS = ['event', 'routine', 'focus'] as const;

/** Returns SVG path data for a wave that covers `width`, shifted left by `phaseOffset`. */
function createWavePath(width: number, phaseOffset: number): string {
  const halfWaveCount = Math.ceil((2 * (width + phaseOffset)) / WAVELENGTH);
  const firstHalfWave = `q${WAVELENGTH / 4} ${-2 * AMPLITUDE} ${WAVELENGTH / 2} 0`;
  return `M${-phaseOffset} ${HEIGHT / 2}${firstHalfWave}${`t${WAVELENGTH / 2} 0`.repeat(halfWaveCount)}`;
}

/** The logo on three interlaced strands that extend over the screen gutters. */
export function WelcomeHero(): ReactNode {
  const { colors, colorsOnDark } = useTheme();
  const { width, onLayout } = useLayoutWidth();
  return (
    <View aria-hidden style={styles.container} onLayout={onLayout}>
      <View style={styles.strands}>
        <Svg width={width} height={HEIGHT}>
          {STRAND_COLORS.map((color, index) => (
            <Path
              key={color}
              d={createWavePath(width, ((index + 1) * WAVELENGTH) / STRAND_COLORS.length)}
              fill="none"
              stroke={colorsOnDark[color]}
              strokeOpacity={0.7}
              strokeWidth={10}
            />
          ))}
        </Svg>
      </View>
      <View style={[styles.logo, { backgroundColor: colors.background }]}>
        <AppLogo size={HEIGHT - 2 * SPACING.sm} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'stretch', alignItems: 'center', marginHorizontal: -SPACING.lg },
  strands: { position: 'absolute', inset: 0, overflow: 'hidden' },
  logo: { padding: SPACING.sm, borderRadius: SPACING.xxl },
});
