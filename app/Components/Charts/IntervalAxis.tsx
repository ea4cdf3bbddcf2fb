import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { GridText } from '@Components/TimeGrid/GridText';
import { SPACING } from '@Constants/theme';
import type { Interval } from '@Domain/Time/interval';
import { useDateFormatter } from '@Hooks/useTime';

interface IntervalAxisProps {
  range: Interval;
  hasMidpoint?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The time labels of an `IntervalBar` with the same `range`. */
export function IntervalAxis({
  range: { start, end },
  hasMidpoint,
  style,
}: IntervalAxisProps): ReactNode {
  const { formatTime } = useDateFormatter();
  const instants = hasMidpoint ? [start, (start + end) / 2, end] : [start, end];
  return (
    <View aria-hidden style={[styles.axis, style]}>
      {instants.map((instant, index) => (
        <GridText key={index} color="textSecondary" isTabular>
          {formatTime(instant)}
        </GridText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { flexDirection: 'row', justifyContent: 'space-between', marginTop: SPACING.xs },
});
