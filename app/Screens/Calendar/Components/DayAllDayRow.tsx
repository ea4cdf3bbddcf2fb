import type { ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { Touchable } from '@Components/Base/Touchable';
import { useGridMetrics } from '@Components/TimeGrid/gridMetrics';
import { GridText } from '@Components/TimeGrid/GridText';
import { MIN_TOUCH_SIZE, SPACING } from '@Constants/theme';
import type { DayAgenda } from '@Domain/Agenda/dayAgenda';
import { createEventLabel, createTaskLabel } from '@Domain/CalendarGrid/itemLabels';
import { useAppNavigation } from '@Hooks/useAppNavigation';
import { useEventOpener } from '@Hooks/useEventOpener';

import { ItemPill } from './ItemPills';

/** The all-day events and due tasks of one day. */
export function DayAllDayRow({ agenda }: { agenda: DayAgenda }): ReactNode {
  const navigation = useAppNavigation();
  const openEvent = useEventOpener();
  const { columnsLeft } = useGridMetrics();
  const entries = [
    ...agenda.allDayEvents.map((event) => ({
      label: createEventLabel(event),
      prefix: undefined,
      onPress: () => openEvent(event),
    })),
    ...agenda.dueTasks.map((task) => ({
      label: createTaskLabel(task),
      prefix: 'Due',
      onPress: () => navigation.navigate('TaskDetail', { taskId: task.id }),
    })),
  ];
  if (entries.length === 0) return null;
  return (
    <View style={styles.row}>
      <GridText color="textSecondary" style={[styles.heading, { width: columnsLeft }]}>
        All day
      </GridText>
      <FlatList
        key={agenda.date}
        horizontal
        data={entries}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.entries}
        renderItem={({ item: { label, prefix, onPress } }) => (
          <Touchable
            aria-label={`${prefix ?? 'All day'}: ${label.title}`}
            style={styles.entry}
            onPress={onPress}
          >
            <ItemPill label={label} size="large" prefix={prefix} />
          </Touchable>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  heading: { flexShrink: 0, paddingRight: SPACING.md, textAlign: 'right' },
  entries: { gap: 6, paddingRight: SPACING.lg },
  entry: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
