import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@Components/Base/AppText';
import { Card } from '@Components/Base/Card';
import { IntervalBar } from '@Components/Charts/IntervalBar';
import { MAX_FONT_SCALE, RADII, SPACING, type ThemeColors } from '@Constants/theme';
import { useTheme } from '@Contexts/ThemeContext';
import { listItemKinds, selectBusyItems, type DayAgenda } from '@Domain/Agenda/dayAgenda';
import {
  createEventLabel,
  createItemLabel,
  createTaskLabel,
  type ItemLabel,
} from '@Domain/CalendarGrid/itemLabels';
import type { Interval } from '@Domain/Time/interval';
import { useDateFormatter, useLocalePreferences } from '@Hooks/useTime';

const MAX_DUE_TASK_COUNT = 5;

function getMarkColor(label: ItemLabel, colors: ThemeColors): string {
  return label.calendarColor ?? colors[label.color];
}

function ItemLine({ label, timeText }: { label: ItemLabel; timeText: string }): ReactNode {
  const { colors } = useTheme();
  const { uses24HourClock } = useLocalePreferences();
  const textScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const markColor = getMarkColor(label, colors);
  return (
    <View style={styles.line}>
      <AppText
        variant="caption"
        color="textSecondary"
        isTabular
        style={{ minWidth: (uses24HourClock ? 42 : 58) * textScale }}
      >
        {timeText}
      </AppText>
      <View
        style={[
          styles.mark,
          { borderColor: markColor },
          label.kind !== 'task' && { backgroundColor: markColor },
        ]}
      />
      <AppText
        variant="callout"
        numberOfLines={2}
        style={[styles.title, label.isDeclined && styles.declinedTitle]}
      >
        {label.title}
      </AppText>
    </View>
  );
}

interface DaySummaryProps {
  agenda: DayAgenda;
  barRange: Interval;
  isLoadingEvents: boolean;
}

/** The busy part of `barRange` as a bar, above one line per item. */
export function DaySummary({ agenda, barRange, isLoadingEvents }: DaySummaryProps): ReactNode {
  const { colors } = useTheme();
  const { formatTime } = useDateFormatter();
  const { dayInterval, allDayEvents, timedItems, dueTasks } = agenda;
  const hiddenTaskCount = dueTasks.length - MAX_DUE_TASK_COUNT;

  if (listItemKinds(agenda).length === 0) {
    return (
      <Card style={styles.card}>
        <AppText variant="caption" color="textSecondary">
          {isLoadingEvents ? 'Checking your calendar…' : 'Nothing planned'}
        </AppText>
      </Card>
    );
  }
  return (
    <Card style={styles.card}>
      <IntervalBar
        range={barRange}
        segments={selectBusyItems(agenda).map((item) => ({
          interval: item,
          color: getMarkColor(createItemLabel(item), colors),
        }))}
        style={styles.bar}
      />
      {allDayEvents.map((event, index) => (
        <ItemLine key={index} label={createEventLabel(event)} timeText="All day" />
      ))}
      {timedItems.map((item) => (
        <ItemLine
          key={item.key}
          label={createItemLabel(item)}
          timeText={formatTime(Math.max(item.start, dayInterval.start))}
        />
      ))}
      {dueTasks.slice(0, MAX_DUE_TASK_COUNT).map((task) => (
        <ItemLine key={task.id} label={createTaskLabel(task)} timeText="Due" />
      ))}
      {hiddenTaskCount > 0 && (
        <AppText variant="caption" color="textSecondary">
          and {hiddenTaskCount} more due
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, justifyContent: 'center', gap: 2, padding: SPACING.md, paddingVertical: 10 },
  bar: { height: 6, marginTop: 2, marginBottom: 5 },
  line: { flexDirection: 'row', alignItems: 'baseline', gap: 7 },
  mark: { width: 9, height: 9, borderWidth: 1.5, borderRadius: RADII.full },
  title: { flex: 1 },
  declinedTitle: { textDecorationLine: 'line-through' },
});
