import { useEffect, type ReactNode } from 'react';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { useGridMetrics } from '@Components/TimeGrid/gridMetrics';
import { GridText } from '@Components/TimeGrid/GridText';
import { RADII, SPACING } from '@Constants/theme';
import { useServices } from '@Contexts/RuntimeContext';
import { clampValue, type DragSubject } from '@Domain/CalendarGrid/dragGeometry';
import { formatWeekday } from '@Domain/Time/dateFormatter';
import { formatDuration } from '@Domain/Time/formatDuration';
import { addDays, getWeekday, type LocalDate } from '@Domain/Time/localDate';
import { createStyles } from '@Hooks/createStyles';
import { useRecords } from '@Hooks/useRecords';

import { useAutoScroll } from './useAutoScroll';
import { useDropTarget } from './useDropTarget';
import { useMinuteRangeFormatter } from './useMinuteRangeFormatter';
import type { TaskDrag } from './useTaskDrag';

/** Keeps the card visible above the finger. */
const POINTER_OFFSET_Y = 58;

interface DraggedCardProps {
  subject: DragSubject;
  taskDrag: TaskDrag;
  /** The date of the first column. */
  startDate: LocalDate;
}

/** Follows the pointer, and scrolls the grid at its edges. Mount it only during a drag. */
export function DraggedCard({ subject, taskDrag, startDate }: DraggedCardProps): ReactNode {
  const styles = useStyles();
  const { haptics } = useServices();
  const { columnCount } = useGridMetrics();
  const formatMinuteRange = useMinuteRangeFormatter();
  const title = useRecords((records) => records.tasks.get(subject.taskId)?.title);
  const { dragState, dropTarget } = taskDrag;
  const target = useDropTarget(dropTarget);
  const cardWidth = useSharedValue(0);

  useAutoScroll(taskDrag);
  useEffect(() => {
    if (target.kind !== 'none') haptics.playSelection();
  }, [target, haptics]);

  const positionStyle = useAnimatedStyle(() => {
    const drag = dragState.get();
    if (!drag || cardWidth.get() === 0) return { opacity: 0 };
    const maxLeft = drag.viewport.width - cardWidth.get() - SPACING.sm;
    return {
      opacity: 1,
      transform: [
        { translateX: clampValue(drag.pointer.x - cardWidth.get() / 2, SPACING.sm, maxLeft) },
        { translateY: drag.pointer.y - POINTER_OFFSET_Y },
        { rotate: '-2deg' },
      ],
    };
  });

  function describeTarget(): string {
    if (target.kind === 'drawer') return 'Unschedule';
    if (target.kind === 'none') return formatDuration(subject.endMin - subject.startMin);
    const date = addDays(startDate, target.columnIndex);
    const timeRange = formatMinuteRange(target, date);
    return columnCount > 1 ? `${formatWeekday(getWeekday(date), 'short')} ${timeRange}` : timeRange;
  }

  return (
    <Animated.View
      aria-hidden
      style={[styles.card, positionStyle]}
      onLayout={(event) => cardWidth.set(event.nativeEvent.layout.width)}
    >
      <GridText variant="callout" color="onAccent" style={styles.title}>
        {title}
      </GridText>
      <GridText variant="caption" color="onAccent" isTabular>
        {describeTarget()}
      </GridText>
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    position: 'absolute',
    top: 0,
    left: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: RADII.md,
    backgroundColor: colors.accent,
    boxShadow: `0 8px 20px ${colors.shadow}`,
    pointerEvents: 'none',
  },
  title: { maxWidth: 160 },
}));
