import { useDialog } from '@Contexts/DialogContext';
import { useServices } from '@Contexts/RuntimeContext';
import { getTimerElapsedMs, stopRoutineTimer } from '@Domain/Routines/logCommands';
import type { RoutineSummary } from '@Domain/Routines/routineSummary';
import { quoteTitle } from '@Domain/Text/quoteTitle';
import { formatDuration } from '@Domain/Time/formatDuration';
import { addMinutes, MINUTE_MS, toLocalDate, type Instant } from '@Domain/Time/instant';
import { useRoutineActions } from '@Hooks/useRoutineActions';
import { useDateFormatter } from '@Hooks/useTime';

const MAX_UNCONFIRMED_OVERRUN_MIN = 120;

/** Returns a function that stops the timer. Far past the target, it first asks how much to log. */
export function useTimerStopper({ routine, currentDay: { target } }: RoutineSummary): () => void {
  const { clock } = useServices();
  const showDialog = useDialog();
  const { formatInlineDate, formatTime } = useDateFormatter();
  const { executeRoutineCommand } = useRoutineActions();

  function stopTimerAt(stoppedAt: Instant): void {
    executeRoutineCommand(
      routine.id,
      (currentRoutine, { createId }) =>
        stopRoutineTimer(currentRoutine, { createId, now: stoppedAt }),
      stoppedAt === routine.timerStartedAt
        ? 'Timer stopped'
        : `Added the time to ${quoteTitle(routine.title)}`,
    );
  }

  async function confirmStopTime(startedAt: Instant, elapsedMin: number): Promise<void> {
    const choice = await showDialog({
      title: 'Was the timer left running?',
      message: `It started ${formatInlineDate(toLocalDate(startedAt))} at ${formatTime(startedAt)}. The time counts for that day.`,
      actions: [
        { value: 'target', label: `Log ${formatDuration(target)}` },
        { value: 'elapsed', label: `Log ${formatDuration(elapsedMin)}` },
        { value: 'none', label: 'Log nothing' },
      ],
    });
    if (choice)
      stopTimerAt(addMinutes(startedAt, { target, elapsed: elapsedMin, none: 0 }[choice]));
  }

  return () => {
    if (routine.timerStartedAt === undefined) return;
    const now = clock.getNow();
    const elapsedMin = Math.floor(getTimerElapsedMs(routine.timerStartedAt, now) / MINUTE_MS);
    if (elapsedMin <= target + MAX_UNCONFIRMED_OVERRUN_MIN) stopTimerAt(now);
    else void confirmStopTime(routine.timerStartedAt, elapsedMin);
  };
}
