import type { RoutineDay } from './routineDay';

export function countDays(days: readonly RoutineDay[], status: RoutineDay['status']): number {
  return days.filter((day) => day.status === status).length;
}

/** Counts the successes since the last failure. `days` is in date order. */
export function calculateStreak(days: readonly RoutineDay[]): number {
  const lastFailureIndex = days.findLastIndex((day) => day.status === 'failure');
  return countDays(days.slice(lastFailureIndex + 1), 'success');
}

export function calculateBestStreak(days: readonly RoutineDay[]): number {
  let streak = 0;
  let bestStreak = 0;
  for (const { status } of days) {
    if (status === 'failure') streak = 0;
    if (status === 'success') streak += 1;
    bestStreak = Math.max(bestStreak, streak);
  }
  return bestStreak;
}

/**
 * Returns the successes as a percentage of successes and failures, or `undefined` without either.
 * It rounds down, so that 100 means no failure.
 */
export function calculateCompletionPercent(days: readonly RoutineDay[]): number | undefined {
  const successCount = countDays(days, 'success');
  const scoredCount = successCount + countDays(days, 'failure');
  return scoredCount === 0 ? undefined : Math.floor((100 * successCount) / scoredCount);
}
