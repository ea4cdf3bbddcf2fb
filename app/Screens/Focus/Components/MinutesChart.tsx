import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@Components/Base/AppText';
import { Card } from '@Components/Base/Card';
import { Chip } from '@Components/Base/Chip';
import { IconButton } from '@Components/Base/IconButton';
import { BarChart } from '@Components/Charts/BarChart';
import { SPACING } from '@Constants/theme';
import { sumFocusedMin, type FocusDay } from '@Domain/Focus/focusStats';
import { formatWeekday } from '@Domain/Time/dateFormatter';
import { formatDuration } from '@Domain/Time/formatDuration';
import { DAYS_PER_WEEK, getWeekday } from '@Domain/Time/localDate';
import { useDateFormatter } from '@Hooks/useTime';

import type { StatsPeriod } from '../hooks/useStatsPeriod';

const UNIT_OPTIONS = [
  { unit: 'week', label: 'Week' },
  { unit: 'month', label: 'Month' },
] as const;

/** Returns a line at the whole hour that covers the longest day, and one at half of that. */
function createGridLines(days: readonly FocusDay[]): { value: number; label: string }[] {
  const maxHourCount = Math.max(1, ...days.map((day) => Math.ceil(day.focusedMin / 60)));
  return [maxHourCount / 2, maxHourCount].map((hourCount) => ({
    value: hourCount * 60,
    label: `${hourCount} h`,
  }));
}

interface MinutesChartProps {
  period: StatsPeriod;
  days: readonly FocusDay[];
}

export function MinutesChart({ period, days }: MinutesChartProps): ReactNode {
  const { formatLongDate } = useDateFormatter();
  const { unit, offset, title, selectPeriod } = period;

  function getAxisLabel({ date }: FocusDay, index: number): string | undefined {
    if (unit === 'week') return formatWeekday(getWeekday(date), 'short');
    return index % DAYS_PER_WEEK === 0 ? String(index + 1) : undefined;
  }

  return (
    <Card style={styles.card}>
      <View style={styles.toolbar}>
        <View style={styles.units}>
          {UNIT_OPTIONS.map((option) => (
            <Chip
              key={option.unit}
              label={option.label}
              isSelected={option.unit === unit}
              onPress={() => selectPeriod({ unit: option.unit, offset: 0 })}
            />
          ))}
        </View>
        <IconButton
          icon="chevron-back"
          label={`Previous ${unit}`}
          backgroundColor="none"
          onPress={() => selectPeriod({ unit, offset: offset - 1 })}
        />
        <IconButton
          icon="chevron-forward"
          label={`Next ${unit}`}
          backgroundColor="none"
          disabled={offset === 0}
          onPress={() => selectPeriod({ unit, offset: offset + 1 })}
        />
      </View>
      <View accessible aria-live="polite">
        <AppText variant="largeTitle">{formatDuration(sumFocusedMin(days))}</AppText>
        <AppText variant="caption" color="textSecondary">
          {title}
        </AppText>
      </View>
      <BarChart
        bars={days.map((day, index) => ({
          value: day.focusedMin,
          axisLabel: getAxisLabel(day, index),
          accessibilityLabel: `${formatLongDate(day.date)}: ${formatDuration(day.focusedMin)}`,
        }))}
        gridLines={createGridLines(days)}
        color="focus"
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingTop: 10 },
  toolbar: { flexDirection: 'row', marginRight: -SPACING.md },
  units: { flex: 1, flexDirection: 'row', flexWrap: 'wrap' },
});
