import { useContext, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ListGroup } from '@Components/Base/ListGroup';
import { ListRow } from '@Components/Base/ListRow';
import { SectionHeader } from '@Components/Base/SectionHeader';
import { GridBlock } from '@Components/TimeGrid/GridBlock';
import { GridColumn } from '@Components/TimeGrid/GridColumn';
import {
  getBlockFrame,
  GridMetricsContext,
  isFrameNarrow,
  useGridLayout,
} from '@Components/TimeGrid/gridMetrics';
import { HourLabels } from '@Components/TimeGrid/HourLabels';
import { CATEGORIES } from '@Constants/categories';
import { SPACING } from '@Constants/theme';
import { ContentInsetsContext } from '@Contexts/ScreenLayoutContext';
import type { Block } from '@Domain/CalendarGrid/blockLayout';
import { createClassLabel } from '@Domain/CalendarGrid/itemLabels';
import { getClassColorToken } from '@Domain/Classes/classColors';
import type { ClassEntry } from '@Domain/Classes/classEntry';
import { describeWeekInterval, type ClassTimetable } from '@Domain/Classes/classTimetable';
import { formatWeekday } from '@Domain/Time/dateFormatter';
import { createClockTime } from '@Domain/Time/instant';
import { useAppNavigation } from '@Hooks/useAppNavigation';
import { useLayoutWidth } from '@Hooks/useLayoutWidth';
import { useDateFormatter } from '@Hooks/useTime';

import { WeekdayHeader } from './WeekdayHeader';

export function Timetable({ timetable }: { timetable: ClassTimetable }): ReactNode {
  const navigation = useAppNavigation();
  const { paddingBottom } = useContext(ContentInsetsContext);
  const { formatClockTime } = useDateFormatter();
  const { width, onLayout } = useLayoutWidth();
  const { columns, startHour, endHour, endedClasses } = timetable;
  const metrics = useGridLayout({ width, columnCount: columns.length, startHour, endHour });

  function editClass({ id }: ClassEntry): void {
    navigation.navigate('ClassForm', { classEntryId: id });
  }

  function formatClassTime({ start, end }: ClassEntry): string {
    return `${formatClockTime(start)}–${formatClockTime(end)}`;
  }

  function renderBlock({ item: classEntry, ...position }: Block<ClassEntry>): ReactNode {
    const { id, weekday, start, location, weekInterval } = classEntry;
    const frame = getBlockFrame(position, metrics);
    return (
      <GridBlock
        key={id}
        label={createClassLabel(classEntry)}
        frame={frame}
        timeRange={formatClassTime(classEntry)}
        details={[
          isFrameNarrow(frame) ? formatClockTime(start) : undefined,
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
        {endedClasses.length > 0 && (
          <View style={styles.endedClasses}>
            <SectionHeader title="Past terms" detail={String(endedClasses.length)} />
            <ListGroup>
              {endedClasses.map((classEntry) => (
                <ListRow
                  key={classEntry.id}
                  title={classEntry.title}
                  subtitle={`${formatWeekday(classEntry.weekday)} ${formatClassTime(classEntry)}`}
                  icon={CATEGORIES.classEntry.icon}
                  iconColor={getClassColorToken(classEntry.color)}
                  onPress={() => editClass(classEntry)}
                />
              ))}
            </ListGroup>
          </View>
        )}
      </ScrollView>
    </GridMetricsContext>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', paddingTop: SPACING.sm },
  endedClasses: { paddingHorizontal: SPACING.lg },
});
