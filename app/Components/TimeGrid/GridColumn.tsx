import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { createClockTime } from '@Domain/Time/instant';
import { createStyles } from '@Hooks/createStyles';
import { useDateFormatter } from '@Hooks/useTime';

import { listHours, useGridMetrics } from './gridMetrics';

interface GridColumnProps {
  /** Each hour's accessibility label is this text followed by the time. */
  hourActionLabel: string;
  onPressHour: (hour: number) => void;
  /** Absolutely positioned blocks. */
  children: ReactNode;
}

/** One day of a time grid: a pressable cell per hour, under the day's blocks. */
export function GridColumn({ hourActionLabel, onPressHour, children }: GridColumnProps): ReactNode {
  const styles = useStyles();
  const metrics = useGridMetrics();
  const { formatClockTime } = useDateFormatter();
  const cellStyle = [
    styles.cell,
    metrics.columnCount > 1 && styles.dividedCell,
    { height: metrics.hourHeight },
  ];
  return (
    <View style={{ width: metrics.columnWidth }}>
      {listHours(metrics).map((hour) => (
        <Pressable
          key={hour}
          role="button"
          aria-label={`${hourActionLabel} at ${formatClockTime(createClockTime(hour, 0))}`}
          style={({ pressed }) => [cellStyle, pressed && styles.pressedCell]}
          onPress={() => onPressHour(hour)}
        />
      ))}
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  cell: { borderTopWidth: StyleSheet.hairlineWidth, borderColor: colors.border },
  dividedCell: { borderLeftWidth: StyleSheet.hairlineWidth },
  pressedCell: { backgroundColor: colors.surface },
}));
