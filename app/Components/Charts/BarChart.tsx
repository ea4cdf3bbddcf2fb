import type { ReactNode } from 'react';
import { View } from 'react-native';

import { GridText } from '@Components/TimeGrid/GridText';
import { SPACING, type ColorToken } from '@Constants/theme';
import { useTheme } from '@Contexts/ThemeContext';
import { createStyles } from '@Hooks/createStyles';

const PLOT_HEIGHT = 132;
const AXIS_HEIGHT = 24;
const MIN_BAR_HEIGHT = 3;

export interface Bar {
  value: number;
  /** Drawn as a track behind the bar. A bar below its target is paler. */
  target?: number;
  axisLabel?: string;
  accessibilityLabel: string;
}

interface BarChartProps {
  bars: readonly Bar[];
  gridLines: readonly { value: number; label: string }[];
  color: ColorToken;
}

export function BarChart({ bars, gridLines, color }: BarChartProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const maxValue = Math.max(
    ...gridLines.map((line) => line.value),
    ...bars.flatMap(({ value, target = 0 }) => [value, target]),
  );
  const getHeight = (value: number): number =>
    value === 0 ? 0 : Math.max((value / maxValue) * PLOT_HEIGHT, MIN_BAR_HEIGHT);

  return (
    <View style={styles.chart}>
      {[{ value: 0, label: '' }, ...gridLines].map(({ value, label }) => (
        <View
          key={value}
          aria-hidden
          style={[styles.gridLine, { bottom: AXIS_HEIGHT + getHeight(value) - 1 }]}
        >
          <GridText color="textSecondary">{label}</GridText>
        </View>
      ))}
      {bars.map(({ value, target = 0, axisLabel, accessibilityLabel }, index) => (
        <View key={index} accessible aria-label={accessibilityLabel} style={styles.column}>
          <View style={[styles.bar, styles.track, { height: getHeight(target) }]} />
          <View
            style={[
              styles.bar,
              value < target && styles.paleBar,
              { height: getHeight(value), backgroundColor: colors[color] },
            ]}
          />
          {axisLabel !== undefined && (
            <View style={styles.axisLabel}>
              <GridText color="textSecondary">{axisLabel}</GridText>
            </View>
          )}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  chart: { flexDirection: 'row', paddingTop: SPACING.xl, paddingRight: 38 },
  gridLine: {
    position: 'absolute',
    right: 0,
    left: 0,
    alignItems: 'flex-end',
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  column: { flex: 1, height: PLOT_HEIGHT + AXIS_HEIGHT, alignItems: 'center' },
  bar: {
    position: 'absolute',
    bottom: AXIS_HEIGHT,
    width: '68%',
    maxWidth: 40,
    borderTopLeftRadius: 5,
    borderTopRightRadius: 5,
  },
  track: { backgroundColor: colors.border },
  paleBar: { opacity: 0.45 },
  axisLabel: { position: 'absolute', bottom: 0, width: 56, alignItems: 'center' },
}));
