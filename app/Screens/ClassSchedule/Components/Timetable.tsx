import { useContext, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { GridBlock } from '@Components/TimeGrid/GridBlock';
import { GridColumn } from '@Components/TimeGrid/GridColumn';
import {
  getBlockFrame,
  GridMetricsContext,
  isFrameNarrow,
  useGridLayout,
} from '@Components/TimeGrid/gridMetrics';
import { HourLabels } from '@Components/TimeGrid/HourLabels';
import { SPACING } from '@Constants/theme';
import { ContentInsetsContext } from '@Contexts/ScreenLayoutContext';
import type { Block } from '@Domain/CalendarGrid/blockLayout';
import { createClassLabel } from '@Domain/CalendarGrid/itemLabels';
import type { ClassEntry } from '@Domain/Classes/classEntry';
import { describeWeekInterval, type ClassTimetable } from '@Domain/Classes/classTimetable';
import { formatWeekday } from '@Domain/Time/dateFormatter';
import { createClockTime } from '@Domain/Time/instant';
import { useAppNavigation } from '@Hooks/useAppNavigation';
import { useLayoutWidth } from '@Hooks/useLayoutWidth';
import { useDateFormatter } from '@Hooks/useTime';

import { ClassList } from './ClassList';
import { formatClassTime } from './formatClassTime';
import { WeekdayHeader } from './WeekdayHeader';

export function Timetable({ timetable }: { timetable: ClassTimetable }): ReactNode {
  const navigation = useAppNavigation();
  const { paddingBottom } = useContext(ContentInsetsContext);
  const dateFormatter = useDateFormatter();
  const { width, onLayout } = useLayoutWidth();
  const { columns, startHour, endHour, endedClasses } = timetable;
  const metrics = useGridLayout({ width, columnCount: columns.length, startHour, endHour });

  function editClass({ id }: ClassEntry): void {
    navigation.navigate('ClassForm', { classEntryId: id });
  }

  function renderBlock({ item: classEntry, ...position }: Block<ClassEntry>): ReactNode {
    const { id, weekday, start, location, weekInterval } = classEntry;
    const frame = getBlockFrame(position, metrics);
    return (
      <GridBlock
        key={id}
        label={createClassLabel(classEntry)}
        frame={frame}
        timeRange={formatClassTime(classEntry, dateFormatter)}
        details={[
          isFrameNarrow(frame) ? dateFormatter.formatClockTime(start) : undefined,
          location,
          weekInterval > 1 ? describeWeekInterval(weekInterval) : undefined,
        ]}
        accessibilityHint={formatWeekday(weekday)}
        onPress={() => editClass(classEntry)}
      />
    );
  }

  return (
    <GridMetricsContext value={metrics}>
      <WeekdayHeader weekdays={columns.map(({ weekday }) => weekday)} />
      <ScrollView contentContainerStyle={{ paddingBottom }} onLayout={onLayout}>
        <View style={styles.grid}>
          <HourLabels />
          {columns.map(({ weekday, blocks }) => (
            <GridColumn
              key={weekday}
              hourActionLabel={`Add a class on ${formatWeekday(weekday)}`}
              onPressHour={(hour) =>
                navigation.navigate('ClassForm', { weekday, startTime: createClockTime(hour, 0) })
              }
            >
              {blocks.map(renderBlock)}
            </GridColumn>
          ))}
        </View>
        <View style={styles.lists}>
          <ClassList
            title="Your classes"
            classEntries={columns.flatMap(({ blocks }) => blocks.map(({ item }) => item))}
            onPress={editClass}
          />
          <ClassList title="Past terms" classEntries={endedClasses} onPress={editClass} />
        </View>
      </ScrollView>
    </GridMetricsContext>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', paddingTop: SPACING.sm },
  lists: { paddingHorizontal: SPACING.lg },
});
