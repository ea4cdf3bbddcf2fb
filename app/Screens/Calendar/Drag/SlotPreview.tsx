import type { ReactNode } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { getMinuteOffset, useGridMetrics } from '@Components/TimeGrid/gridMetrics';
import { GridText } from '@Components/TimeGrid/GridText';
import { RADII } from '@Constants/theme';
import { SLOT_STEP_MIN } from '@Domain/Agenda/freeTime';
import { addDays, type LocalDate } from '@Domain/Time/localDate';
import { createStyles } from '@Hooks/createStyles';

import { useDropTarget } from './useDropTarget';
import { useMinuteRangeFormatter } from './useMinuteRangeFormatter';
import type { TaskDrag } from './useTaskDrag';

interface SlotPreviewProps extends Pick<TaskDrag, 'dropTarget'> {
  /** The date of the first column. */
  startDate: LocalDate;
}

/** Outlines the slot that a drop would give. It is positioned within the scroll content. */
export function SlotPreview({ dropTarget, startDate }: SlotPreviewProps): ReactNode {
  const styles = useStyles();
  const metrics = useGridMetrics();
  const formatMinuteRange = useMinuteRangeFormatter();
  const target = useDropTarget(dropTarget);

  const positionStyle = useAnimatedStyle(() => {
    const slot = dropTarget.get();
    if (slot.kind !== 'slot') return { opacity: 0 };
    const top = getMinuteOffset(slot.startMin, metrics);
    const left = metrics.columnsLeft + slot.columnIndex * metrics.columnWidth;
    return {
      opacity: 1,
      height: getMinuteOffset(slot.endMin, metrics) - top,
      transform: [{ translateX: left }, { translateY: top }],
    };
  });

  return (
    <Animated.View
      aria-hidden
      style={[styles.preview, { width: metrics.columnWidth }, positionStyle]}
    >
      {target.kind === 'slot' && !metrics.isNarrow && (
        <GridText
          color="accentText"
          isTabular
          style={target.endMin - target.startMin > SLOT_STEP_MIN && styles.insetLabel}
        >
          {formatMinuteRange(target, addDays(startDate, target.columnIndex))}
        </GridText>
      )}
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors, tints }) => ({
  preview: {
    position: 'absolute',
    top: 0,
    left: 0,
    paddingLeft: 9,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.accentText,
    borderRadius: RADII.sm,
    backgroundColor: tints.accentText,
    pointerEvents: 'none',
  },
  insetLabel: { marginTop: 6 },
}));
