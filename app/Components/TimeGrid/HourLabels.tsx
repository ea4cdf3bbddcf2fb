import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@Constants/theme';
import { createClockTime } from '@Domain/Time/instant';
import { useDateFormatter, useLocalePreferences } from '@Hooks/useTime';

import { listHours, useGridMetrics } from './gridMetrics';
import { GridText } from './GridText';

export const HourLabels = memo(function HourLabels(): ReactNode {
  const metrics = useGridMetrics();
  const { uses24HourClock } = useLocalePreferences();
  const { formatClockTime } = useDateFormatter();

  function formatHour(hour: number): string {
    const time = formatClockTime(createClockTime(hour, 0));
    return uses24HourClock && !metrics.isNarrow ? time : time.replace(':00', '');
  }

  return (
    <View
      aria-hidden
      style={{
        width: metrics.columnsLeft,
        paddingRight: metrics.isNarrow ? SPACING.xs : SPACING.md,
      }}
    >
      {listHours(metrics).map((hour) => (
        <View key={hour} style={{ height: metrics.hourHeight }}>
          {hour > 0 && (
            <GridText color="textSecondary" isTabular style={styles.label}>
              {formatHour(hour)}
            </GridText>
          )}
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({ label: { top: -SPACING.sm, textAlign: 'right' } });
