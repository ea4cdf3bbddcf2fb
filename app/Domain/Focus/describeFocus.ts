import { formatDuration } from '@Domain/Time/formatDuration';

import type { FocusPhase } from './focusPhases';
import type { FocusPlan } from './focusSession';

/** Formats as "Work · 2 of 4" or "Break". */
export function describePhase(phase: FocusPhase, { cyclesPlanned }: FocusPlan): string {
  if (phase.kind === 'break') return 'Break';
  return cyclesPlanned === 1 ? 'Work' : `Work · ${phase.cycleNumber} of ${cyclesPlanned}`;
}

/** Formats what follows `phase` as "Break at 10:38", "Work at 10:43" or "Ends at 11:08". */
export function describePhaseEnd(phase: FocusPhase, plan: FocusPlan, endTime: string): string {
  if (phase.kind === 'break') return `Work at ${endTime}`;
  return `${phase.cycleNumber === plan.cyclesPlanned ? 'Ends' : 'Break'} at ${endTime}`;
}

/** Formats as "32 of 45 min focused", or "32 min focused" without an estimate. */
export function describeFocusedTime(focusedMin: number, estimateMin: number | undefined): string {
  if (estimateMin === undefined) return `${formatDuration(focusedMin)} focused`;
  const hasSameUnit = Math.max(focusedMin, estimateMin) < 60;
  const focusedText = hasSameUnit ? focusedMin : formatDuration(focusedMin);
  return `${focusedText} of ${formatDuration(estimateMin)} focused`;
}
