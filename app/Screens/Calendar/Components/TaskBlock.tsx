import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@Components/Base/Icon';
import { Touchable } from '@Components/Base/Touchable';
import { TimeSlotSheet } from '@Components/Tasks/TimeSlotSheet';
import { useBlockLines } from '@Components/TimeGrid/BlockText';
import { GridBlock } from '@Components/TimeGrid/GridBlock';
import { isFrameNarrow, type BlockFrame } from '@Components/TimeGrid/gridMetrics';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@Constants/theme';
import { useSheet } from '@Contexts/SheetContext';
import { createTaskLabel } from '@Domain/CalendarGrid/itemLabels';
import { toMinuteRange } from '@Domain/CalendarGrid/minuteRange';
import type { ScheduledTask } from '@Domain/Tasks/timeSlot';
import type { Interval } from '@Domain/Time/interval';
import { createStyles } from '@Hooks/createStyles';
import { useAppNavigation } from '@Hooks/useAppNavigation';
import { useDateFormatter } from '@Hooks/useTime';

import { DRAGGABLE_PRESS_PROPS } from '../Drag/DragContext';
import { DragSource } from '../Drag/DragSource';
import { useTaskBlockActions } from '../hooks/useTaskBlockActions';

/** A narrower block has no checkbox, and its resize handle is below the title instead of beside it. */
const MIN_WIDE_BLOCK_WIDTH = 130;
const MIN_HEIGHT_FOR_HANDLE_BELOW_TITLE = 32;

interface TaskBlockProps {
  task: ScheduledTask;
  frame: BlockFrame;
  touchFrame: BlockFrame;
  dayInterval: Interval;
}

export function TaskBlock({ task, frame, touchFrame, dayInterval }: TaskBlockProps): ReactNode {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { showSheet } = useSheet();
  const { formatTimeRange } = useDateFormatter();
  const { completeTask, accessibilityProps } = useTaskBlockActions(task);
  const { lineCount, paddingTop } = useBlockLines(frame.height);
  const range = toMinuteRange(task, dayInterval);
  const topInset = frame.top - touchFrame.top;
  const bottomInset = touchFrame.height - frame.height - topInset;
  const isWide = frame.width >= MIN_WIDE_BLOCK_WIDTH;
  const hasRoomForHandle =
    isWide || (!isFrameNarrow(frame) && frame.height >= MIN_HEIGHT_FOR_HANDLE_BELOW_TITLE);
  const hasResizeHandle = hasRoomForHandle && task.end <= dayInterval.end;

  return (
    <View style={[styles.container, touchFrame]}>
      <DragSource mode="move" taskId={task.id} {...range} style={styles.body}>
        <GridBlock
          {...accessibilityProps}
          {...DRAGGABLE_PRESS_PROPS}
          label={createTaskLabel(task)}
          frame={{ ...frame, top: topInset, left: 0 }}
          touchFrame={{ ...touchFrame, top: 0, left: 0 }}
          timeRange={formatTimeRange(task)}
          style={[isWide && styles.checkboxInset, isWide && lineCount === 1 && styles.handleInset]}
          onPress={() => navigation.navigate('TaskDetail', { taskId: task.id })}
        />
        {isWide && (
          <Touchable
            {...DRAGGABLE_PRESS_PROPS}
            role="checkbox"
            aria-label={`Complete ${task.title}`}
            aria-checked={false}
            style={[styles.checkbox, { paddingTop: topInset + paddingTop }]}
            onPress={completeTask}
          >
            <View style={styles.ring} />
          </Touchable>
        )}
      </DragSource>
      {hasResizeHandle && (
        <DragSource mode="resize" taskId={task.id} {...range} style={styles.resizeHandle}>
          <Touchable
            {...DRAGGABLE_PRESS_PROPS}
            aria-label={`Change time of ${task.title}`}
            style={[styles.resizeButton, { paddingBottom: bottomInset + 1 }]}
            onPress={() => showSheet(<TimeSlotSheet task={task} />)}
          >
            <Icon name="chevron-expand" size={isWide ? 15 : 11} color="accentText" />
          </Touchable>
        </DragSource>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { position: 'absolute' },
  body: { flex: 1 },
  checkboxInset: { paddingLeft: SPACING.xxl },
  handleInset: { paddingRight: SPACING.xl },
  checkbox: { width: SPACING.xxl, height: '100%', maxHeight: MIN_TOUCH_SIZE, paddingLeft: 10 },
  ring: {
    width: 16,
    height: 16,
    borderWidth: 2,
    borderColor: colors.accentText,
    borderRadius: RADII.full,
  },
  resizeHandle: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    width: MIN_TOUCH_SIZE,
    maxWidth: '33%',
    height: '100%',
    maxHeight: MIN_TOUCH_SIZE,
  },
  resizeButton: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    paddingRight: SPACING.xs,
  },
}));
