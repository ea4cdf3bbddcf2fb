import type { ReactNode } from 'react';
import { View } from 'react-native';

import { TaskRow, type TaskRowOptions } from '@Components/Tasks/TaskRow';
import { RADII } from '@Constants/theme';
import type { AgendaItem, DayAgenda } from '@Domain/Agenda/dayAgenda';
import { buildTimelineRows, type TimelineRow } from '@Domain/Agenda/timeline';
import type { Interval } from '@Domain/Time/interval';
import { createStyles } from '@Hooks/createStyles';
import { useIsLargeText } from '@Hooks/useIsLargeText';
import { useSettings } from '@Hooks/useSettings';
import { useCurrentMinute, useDateFormatter } from '@Hooks/useTime';

import { ClassCard } from './ClassCard';
import { CurrentTimeMarker } from './CurrentTimeMarker';
import { EventCard } from './EventCard';
import { TimelineEntry } from './TimelineEntry';

const HIDDEN_TASK_FIELDS = ['timeSlot'] as const;

interface TimelineProps {
  agenda: DayAgenda;
  /** Free intervals are listed only if this is given. */
  FreeInterval?: (props: { interval: Interval }) => ReactNode;
  TaskAccessory?: TaskRowOptions['Accessory'];
}

/** A task's card shows no time, so it shares a row only if it starts at the row's time. */
function splitSharedRow(row: TimelineRow, isLargeText: boolean): TimelineRow[] {
  if (row.kind !== 'items') return [row];
  const shouldSplit =
    isLargeText || row.items.some((item) => item.kind === 'task' && item.start !== row.start);
  return shouldSplit
    ? row.items.map((item) => ({ ...row, key: item.key, start: item.start, items: [item] }))
    : [row];
}

/** A day's all-day events and timed items, with the current time if the day is today. */
export function Timeline({ agenda, FreeInterval, TaskAccessory }: TimelineProps): ReactNode {
  const styles = useStyles();
  const { formatTime } = useDateFormatter();
  const isLargeText = useIsLargeText();
  const rows = buildTimelineRows(agenda, useCurrentMinute(), useSettings())
    .flatMap((row) => splitSharedRow(row, isLargeText))
    .sort((first, second) => first.start - second.start);

  function renderItem(item: AgendaItem, isNarrow: boolean): ReactNode {
    if (item.kind === 'event') return <EventCard event={item.event} isNarrow={isNarrow} />;
    if (item.kind === 'classEntry') return <ClassCard item={item} isNarrow={isNarrow} />;
    return (
      <View style={styles.taskCard}>
        <TaskRow
          task={item.task}
          hiddenFields={HIDDEN_TASK_FIELDS}
          Accessory={isNarrow ? undefined : TaskAccessory}
        />
      </View>
    );
  }

  function renderRow(row: TimelineRow): ReactNode {
    switch (row.kind) {
      case 'currentTime':
        return (
          <TimelineEntry key={row.key} label={formatTime(row.start)} labelColor="danger">
            <CurrentTimeMarker />
          </TimelineEntry>
        );
      case 'freeInterval':
        return (
          FreeInterval && (
            <TimelineEntry key={row.key}>
              <FreeInterval interval={row.interval} />
            </TimelineEntry>
          )
        );
      case 'items':
        return (
          <TimelineEntry
            key={row.key}
            label={formatTime(Math.max(row.start, agenda.dayInterval.start))}
          >
            <View style={styles.columns}>
              {row.items.map((item) => (
                <View key={item.key} style={styles.column}>
                  {renderItem(item, isLargeText || row.items.length > 1)}
                </View>
              ))}
            </View>
          </TimelineEntry>
        );
    }
  }

  return (
    <View style={styles.timeline}>
      {agenda.allDayEvents.map((event, index) => (
        <TimelineEntry key={index} label={index === 0 ? 'All day' : undefined}>
          <EventCard event={event} />
        </TimelineEntry>
      ))}
      {rows.map(renderRow)}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  timeline: { gap: 6 },
  columns: { flexDirection: 'row', gap: 6 },
  column: { flex: 1 },
  taskCard: {
    flexGrow: 1,
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
}));
