import type { IconName } from '@Constants/icons';
import { useServices } from '@Contexts/RuntimeContext';
import { getCheckInAmount, startRoutineTimer } from '@Domain/Routines/logCommands';
import type { RoutineSummary } from '@Domain/Routines/routineSummary';
import { quoteTitle } from '@Domain/Text/quoteTitle';
import { useRoutineActions } from '@Hooks/useRoutineActions';

import { useTimerStopper } from './useTimerStopper';

interface RoutineControl {
  label: string;
  /** A control without an icon always shows its label. */
  icon?: IconName;
  isHighlighted?: boolean;
  onPress: () => void;
}

/** Returns the one-tap controls that log the routine's current day, the main one first. */
export function useRoutineControls(summary: RoutineSummary): RoutineControl[] {
  const { routine, currentDay } = summary;
  const { haptics } = useServices();
  const { executeRoutineCommand, addCheckIn, replaceDay } = useRoutineActions();
  const stopTimer = useTimerStopper(summary);
  const title = quoteTitle(routine.title);
  const amount = getCheckInAmount(routine, currentDay);
  const isTargetReached = currentDay.value >= currentDay.target;

  function logCheckIn(undoMessage: string): void {
    if (!addCheckIn(routine.id, currentDay.date, undoMessage)) return;
    const reachesTarget = !isTargetReached && currentDay.value + amount >= currentDay.target;
    if (reachesTarget) haptics.playSuccess();
    else haptics.playImpact();
  }

  function setValue(value: number, undoMessage: string): void {
    replaceDay(routine.id, currentDay.date, { value }, undoMessage);
  }

  if (routine.type === 'avoid') {
    return currentDay.value === 0
      ? [{ label: 'I slipped', onPress: () => setValue(1, `Logged a slip for ${title}`) }]
      : [{ label: 'Remove slip', onPress: () => setValue(0, `Removed the slip from ${title}`) }];
  }
  if (routine.type === 'quantity') {
    const onPress = (): void => logCheckIn(`Added ${amount} to ${title}`);
    return [{ label: `Add ${amount}`, icon: 'add', isHighlighted: isTargetReached, onPress }];
  }
  if (routine.timerStartedAt !== undefined) {
    return [{ label: 'Stop timer', icon: 'stop', isHighlighted: true, onPress: stopTimer }];
  }

  const doneControl: RoutineControl = {
    label: isTargetReached ? 'Mark not done' : 'Mark done',
    icon: 'checkmark-sharp',
    isHighlighted: isTargetReached,
    onPress: () =>
      isTargetReached ? setValue(0, `Marked ${title} not done`) : logCheckIn(`Completed ${title}`),
  };
  const startControl: RoutineControl = {
    label: 'Start timer',
    icon: 'play',
    onPress: () => executeRoutineCommand(routine.id, startRoutineTimer),
  };
  return routine.type === 'duration' ? [startControl, doneControl] : [doneControl];
}
