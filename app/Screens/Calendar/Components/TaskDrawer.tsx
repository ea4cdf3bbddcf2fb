import { memo, useMemo, useState, type ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@Components/Base/Icon';
import { Touchable } from '@Components/Base/Touchable';
import { GridText } from '@Components/TimeGrid/GridText';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@Constants/theme';
import { selectDrawerTasks } from '@Domain/CalendarGrid/drawerTasks';
import { formatCount } from '@Domain/Text/formatCount';
import type { LocalDate } from '@Domain/Time/localDate';
import { createStyles } from '@Hooks/createStyles';
import { useIsLargeText } from '@Hooks/useIsLargeText';
import { useRecords } from '@Hooks/useRecords';
import { useToday } from '@Hooks/useTime';

import { DrawerCard } from './DrawerCard';
import { PlanDayChip } from './PlanDayChip';
import { useDragControls } from '../Drag/DragContext';

/** The tasks without a time slot. It is also the drop target that unschedules a block. */
export const TaskDrawer = memo(function TaskDrawer({
  selectedDate,
}: {
  selectedDate: LocalDate;
}): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isLargeText = useIsLargeText();
  const [isExpanded, setIsExpanded] = useState(true);
  const isMovingBlock = useDragControls().activeSubject?.mode === 'move';
  const today = useToday();
  const date = selectedDate < today ? today : selectedDate;
  const tasks = useRecords((records) => records.tasks);
  const projects = useRecords((records) => records.projects);
  const drawerTasks = useMemo(
    () => selectDrawerTasks({ tasks, projects }, date),
    [tasks, projects, date],
  );
  const countLabel = formatCount(drawerTasks.length, 'task');
  const hasTasks = drawerTasks.length > 0;

  return (
    <View style={[styles.drawer, { paddingBottom: Math.max(insets.bottom, SPACING.md) }]}>
      <View style={styles.header}>
        {hasTasks ? (
          <Touchable
            aria-label={`${countLabel} to schedule`}
            aria-expanded={isExpanded}
            style={styles.labels}
            onPress={() => setIsExpanded(!isExpanded)}
          >
            <View style={styles.title}>
              <GridText variant="bodyStrong" style={styles.titleText}>
                {isLargeText ? countLabel : `${countLabel} to schedule`}
              </GridText>
              <Icon
                name={isExpanded ? 'chevron-down' : 'chevron-up'}
                size={15}
                color="textSecondary"
              />
            </View>
            {isExpanded && (
              <GridText variant="caption" color="textSecondary" numberOfLines={2}>
                Hold and drag onto a time
              </GridText>
            )}
          </Touchable>
        ) : (
          <View style={styles.labels}>
            <GridText variant="bodyStrong">Nothing to schedule</GridText>
            <GridText variant="caption" color="textSecondary" numberOfLines={2}>
              Tasks you capture appear here
            </GridText>
          </View>
        )}
        <PlanDayChip date={date} />
      </View>
      {hasTasks && isExpanded && (
        <FlatList
          horizontal
          data={drawerTasks}
          initialNumToRender={3}
          maxToRenderPerBatch={3}
          windowSize={3}
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.cards}
          keyExtractor={(task) => task.id}
          renderItem={({ item }) => <DrawerCard task={item} date={date} />}
        />
      )}
      {isMovingBlock && (
        <View style={[styles.dropZone, { paddingBottom: insets.bottom }]}>
          <Icon name="file-tray-outline" size={24} color="accentText" />
          <GridText variant="callout" color="accentText">
            Drop here to unschedule
          </GridText>
        </View>
      )}
    </View>
  );
});

const TOP_CORNERS = { borderTopLeftRadius: RADII.sheet, borderTopRightRadius: RADII.sheet };

const useStyles = createStyles(({ colors, tints }) => ({
  drawer: {
    ...TOP_CORNERS,
    gap: SPACING.sm,
    paddingTop: SPACING.md,
    backgroundColor: colors.surface,
    boxShadow: `0 2px 14px ${colors.shadow}`,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
  labels: { flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  title: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  titleText: { flexShrink: 1 },
  cards: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  dropZone: {
    ...TOP_CORNERS,
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    backgroundColor: tints.accentText,
  },
}));
