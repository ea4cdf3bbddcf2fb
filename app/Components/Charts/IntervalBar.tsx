import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useTheme } from '@Contexts/ThemeContext';
import { hasOverlap, type Interval } from '@Domain/Time/interval';

interface Segment {
  interval: Interval;
  color: string;
  isDimmed?: boolean;
}

interface IntervalBarProps {
  /** The time that the full width stands for. Segments are clipped to it. */
  range: Interval;
  segments: readonly Segment[];
  /** Must set the height. */
  style: StyleProp<ViewStyle>;
}

function getSegmentPosition(interval: Interval, { start, end }: Interval): ViewStyle {
  return {
    left: `${(100 * Math.max(0, interval.start - start)) / (end - start)}%`,
    right: `${(100 * Math.max(0, end - interval.end)) / (end - start)}%`,
  };
}

/** Draws intervals to scale, so that the free time between them shows as gaps. */
export function IntervalBar({ range, segments, style }: IntervalBarProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.track, { backgroundColor: colors.surfaceRaised }, style]}>
      {segments
        .filter(({ interval }) => hasOverlap(interval, range))
        .map(({ interval, color, isDimmed }, index) => (
          <View
            key={index}
            style={[
              styles.segment,
              isDimmed && styles.dimmed,
              getSegmentPosition(interval, range),
              { backgroundColor: color },
            ]}
          />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { overflow: 'hidden', borderRadius: 4 },
  segment: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    minWidth: 2,
    marginRight: 1,
    borderRadius: 3,
  },
  dimmed: { opacity: 0.5 },
});
