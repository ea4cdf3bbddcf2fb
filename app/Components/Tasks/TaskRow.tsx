import { memo, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@Components/Base/Icon';
import { Touchable, type TouchableProps } from '@Components/Base/Touchable';
import { DeferSheet } from '@Components/Defer/DeferSheet';
import { useRowSelection } from '@Components/Selection/useRowSelection';
import { MIN_TOUCH_SIZE, SPACING } from '@Constants/theme';
import { useSheet } from '@Contexts/SheetContext';
import type { MetadataField } from '@Domain/Tasks/describeTask';
import { isTaskOpen, type Task } from '@Domain/Tasks/task';
import { isTaskActionable } from '@Domain/Tasks/taskCommands';
import { hasTimeSlot } from '@Domain/Tasks/timeSlot';
import { createStyles } from '@Hooks/createStyles';
import { useAppNavigation } from '@Hooks/useAppNavigation';
import { useIsLargeText } from '@Hooks/useIsLargeText';
import { useIsOpenInDetailPane } from '@Hooks/useListPane';
import { useTaskActions } from '@Hooks/useTaskActions';

import { Checkbox } from './Checkbox';
import { RowChips } from './RowChips';
import { hasCheckbox, StatusIcon } from './StatusIcon';
import { SwipeableRow } from './SwipeableRow';
import { TaskSummary } from './TaskSummary';
import { useAnimatedCompletion } from './useAnimatedCompletion';

/** Pass module-level constants, so that the row renders only when its task changes. */
export interface TaskRowOptions {
  /** Metadata that the surrounding list already shows. */
  hiddenFields?: readonly MetadataField[];
  /** A control at the end of the row. */
  Accessory?: (props: { task: Task }) => ReactNode;
  /** Controls below the metadata line. */
  Footer?: (props: { task: Task }) => ReactNode;
}

const COMPLETE_SWIPE = { label: 'Done', icon: 'checkmark', color: 'routine' } as const;
const DEFER_SWIPE = { label: 'Defer', icon: 'pause-circle-outline', color: 'focus' } as const;

/** Exposes each of `handlers` to screen readers as a custom action, labeled with its key. */
function createAccessibilityActionProps(handlers: Record<string, () => void>): TouchableProps {
  return {
    accessibilityActions: Object.keys(handlers).map((name) => ({ name, label: name })),
    onAccessibilityAction: (event) => handlers[event.nativeEvent.actionName]?.(),
  };
}

/** Inside a `TaskList`, the row can also be swiped, and selected with a long press. */
export const TaskRow = memo(function TaskRow({
  task,
  hiddenFields,
  Accessory,
  Footer,
}: TaskRowOptions & { task: Task }): ReactNode {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { showSheet } = useSheet();
  const { reopenTask } = useTaskActions();
  const { isInList, isSelecting, isSelected, toggleSelection } = useRowSelection(task.id);
  const { isCompleting, collapseStyle, measureRow, startCompletion } = useAnimatedCompletion(task);
  const [isSwiping, setIsSwiping] = useState(false);
  const isInDetailPane = useIsOpenInDetailPane(task.id);
  const isHighlighted = isSelecting ? isSelected : isInDetailPane;
  const isLargeText = useIsLargeText();
  const accessory = Accessory && !isSelecting && <Accessory task={task} />;
  const isOpen = isTaskOpen(task);
  const isActionable = isTaskActionable(task);

  function showDeferSheet(): void {
    showSheet(<DeferSheet tasks={[task]} />);
  }

  function getSummaryProps(): TouchableProps {
    // The row follows the pointer, so releasing a swipe could count as a press.
    if (isSwiping) return {};
    if (isSelecting)
      return {
        role: 'checkbox',
        'aria-checked': isSelected,
        onPress: toggleSelection,
        onLongPress: toggleSelection,
      };
    return {
      'aria-selected': isInDetailPane,
      onPress: () => navigation.navigate('TaskDetail', { taskId: task.id }),
      onLongPress: isInList ? toggleSelection : undefined,
      ...createAccessibilityActionProps({
        ...(isActionable && { Complete: startCompletion, Defer: showDeferSheet }),
        ...(isInList && { Select: toggleSelection }),
      }),
    };
  }

  function renderLeadingControl(): ReactNode {
    if (isSelecting) {
      return (
        <Touchable aria-hidden style={styles.selectionMark} onPress={toggleSelection}>
          <Icon
            name={isSelected ? 'checkbox' : 'square-outline'}
            color={isSelected ? 'accentText' : 'textSecondary'}
            size={26}
          />
        </Touchable>
      );
    }
    if (!hasCheckbox(task)) return <StatusIcon task={task} />;
    return (
      <Checkbox
        // A recycled row must not animate the check of its new task.
        key={task.id}
        label={`${isOpen ? 'Complete' : 'Reopen'} ${task.title}`}
        isChecked={isCompleting || !isOpen}
        color={hasTimeSlot(task) ? 'accentText' : 'textSecondary'}
        onPress={isOpen ? startCompletion : () => reopenTask(task)}
      />
    );
  }

  return (
    <SwipeableRow
      testId={`swipe-${task.id}`}
      isEnabled={isInList && isActionable && !isSelecting}
      isSwiping={isSwiping}
      onSwipingChange={setIsSwiping}
      leftAction={{ ...COMPLETE_SWIPE, onTrigger: startCompletion }}
      rightAction={{ ...DEFER_SWIPE, onTrigger: showDeferSheet }}
      style={collapseStyle}
      onLayout={measureRow}
    >
      <View style={[styles.row, isHighlighted && styles.selectedRow]}>
        {renderLeadingControl()}
        <TaskSummary
          task={task}
          hiddenFields={hiddenFields}
          isDimmed={!isOpen || isCompleting}
          {...getSummaryProps()}
        />
        {!isLargeText && accessory}
      </View>
      {isLargeText && accessory && <RowChips>{accessory}</RowChips>}
      {Footer && !isSelecting && <Footer task={task} />}
    </SwipeableRow>
  );
});

const useStyles = createStyles(({ tints }) => ({
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: SPACING.xs, paddingRight: 6 },
  selectedRow: { backgroundColor: tints.accentText },
  selectionMark: {
    width: MIN_TOUCH_SIZE,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
