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

const MIN_WIDTH_WITH_CHECKBOX = 130;

interface TaskBlockProps {
  task: ScheduledTask;
  frame: BlockFrame;
  dayInterval: Interval;
}

export function TaskBlock({ task, frame, dayInterval }: TaskBlockProps): ReactNode {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { showSheet } = useSheet();
  const { formatTimeRange } = useDateFormatter();
  const { completeTask, accessibilityProps } = useTaskBlockActions(task);
  const { lineCount, paddingTop } = useBlockLines(frame.height);
  const range = toMinuteRange(task, dayInterval);
  const hasCheckbox = frame.width >= MIN_WIDTH_WITH_CHECKBOX;
  const hasResizeHandle = !isFrameNarrow(frame) && task.end <= dayInterval.end;

  return (
    <View style={[styles.container, frame]}>
      <DragSource mode="move" taskId={task.id} {...range} style={styles.body}>
        <GridBlock
          {...accessibilityProps}
          {...DRAGGABLE_PRESS_PROPS}
          label={createTaskLabel(task)}
          frame={{ ...frame, top: 0, left: 0 }}
          timeRange={formatTimeRange(task)}
          style={[
            hasCheckbox && styles.checkboxInset,
            hasResizeHandle && lineCount === 1 && styles.handleInset,
          ]}
          onPress={() => navigation.navigate('TaskDetail', { taskId: task.id })}
        />
        {hasCheckbox && (
          <Touchable
            {...DRAGGABLE_PRESS_PROPS}
            role="checkbox"
            aria-label={`Complete ${task.title}`}
            aria-checked={false}
            style={[styles.checkbox, { paddingTop }]}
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
            style={styles.resizeButton}
            onPress={() => showSheet(<TimeSlotSheet task={task} />)}
          >
            <Icon name="chevron-expand" size={15} color="accentText" />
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
    height: '100%',
    maxHeight: MIN_TOUCH_SIZE,
  },
  resizeButton: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    paddingRight: 6,
    paddingBottom: 2,
  },
}));
