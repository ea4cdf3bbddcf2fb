import type { AccessibilityProps } from 'react-native';

import { useServices } from '@Contexts/RuntimeContext';
import { SLOT_STEP_MIN } from '@Domain/Agenda/freeTime';
import type { ScheduledTask } from '@Domain/Tasks/timeSlot';
import { addMinutes } from '@Domain/Time/instant';
import { useTaskActions } from '@Hooks/useTaskActions';

import { useSlotActions } from './useSlotActions';

interface TaskBlockActions {
  completeTask: () => void;
  /** Gives a screen reader an action for each result of a drag. */
  accessibilityProps: AccessibilityProps;
}

export function useTaskBlockActions(task: ScheduledTask): TaskBlockActions {
  const { haptics } = useServices();
  const taskActions = useTaskActions();
  const { scheduleTask, unscheduleTask } = useSlotActions();

  function completeTask(): void {
    if (taskActions.completeTask(task)) haptics.playImpact();
  }

  function shiftSlot(startStepCount: number, endStepCount: number): void {
    scheduleTask(task.id, {
      start: addMinutes(task.start, startStepCount * SLOT_STEP_MIN),
      end: addMinutes(task.end, endStepCount * SLOT_STEP_MIN),
    });
  }

  const step = `${SLOT_STEP_MIN} minutes`;
  const actions = [
    { name: 'moveEarlier', label: `Move ${step} earlier`, runAction: () => shiftSlot(-1, -1) },
    { name: 'moveLater', label: `Move ${step} later`, runAction: () => shiftSlot(1, 1) },
    { name: 'lengthen', label: `Make ${step} longer`, runAction: () => shiftSlot(0, 1) },
    { name: 'shorten', label: `Make ${step} shorter`, runAction: () => shiftSlot(0, -1) },
    { name: 'unschedule', label: 'Unschedule', runAction: () => unscheduleTask(task.id) },
    { name: 'complete', label: 'Complete', runAction: completeTask },
  ];
  return {
    completeTask,
    accessibilityProps: {
      accessibilityActions: actions.map(({ name, label }) => ({ name, label })),
      onAccessibilityAction: ({ nativeEvent }) =>
        actions.find(({ name }) => name === nativeEvent.actionName)?.runAction(),
    },
  };
}
