import { formatNumber } from '@Domain/Text/formatNumber';

import { hasTarget, type Routine } from './routine';
import type { RoutineDay } from './routineDay';
import { countDays } from './routineStats';
import { countRequiredDays, type RoutineSummary } from './routineSummary';

/** Formats as "8 glasses", "20 min" or "8". */
export function formatAmount({ type, unit }: Routine, amount: number): string {
  const unitLabel = type === 'duration' ? 'min' : unit;
  return unitLabel ? `${formatNumber(amount)} ${unitLabel}` : formatNumber(amount);
}

/** Formats as "5 of 8 glasses", "Done", "On track" and so on. */
export function describeRoutineDay(
  routine: Routine,
  { status, value, target }: RoutineDay,
): string {
  if (status === 'skipped' && value === 0) return 'Skipped';
  if (status === 'notDue' && value === 0) return 'Not due';
  if (hasTarget(routine.type)) {
    // A timer logs fractions of a minute.
    const hidesFraction = routine.type === 'duration' && Number.isInteger(target);
    return `${formatNumber(hidesFraction ? Math.floor(value) : value)} of ${formatAmount(routine, target)}`;
  }
  const isAvoid = routine.type === 'avoid';
  if (value > 0) return isAvoid ? 'Slipped' : 'Done';
  if (status === 'pending') return isAvoid ? 'On track' : 'To do';
  return isAvoid ? 'No slip' : 'Missed';
}

/** Formats today's routines together, as "1 of 4 done", "All done" and so on. */
export function describeTodayProgress(summaries: readonly RoutineSummary[]): string {
  const days = summaries.map((summary) => summary.currentDay);
  const requiredCount = countRequiredDays(days);
  const successCount = countDays(days, 'success');
  const onTrackCount = summaries.filter(
    ({ routine, currentDay }) => routine.type === 'avoid' && currentDay.status === 'pending',
  ).length;
  if (requiredCount === 0) return 'Nothing due';
  if (successCount === requiredCount) return 'All done';
  if (successCount + onTrackCount === requiredCount) return 'All on track';
  return `${successCount} of ${requiredCount} done`;
}
