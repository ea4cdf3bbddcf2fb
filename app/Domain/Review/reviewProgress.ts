import type { OpenRecords } from '@Domain/Records/openRecords';
import type { RecordChange } from '@Domain/Records/recordTypes';
import { createSyncedRecord, type CommandContext } from '@Domain/Records/syncedRecord';
import { toInstant, toLocalDate } from '@Domain/Time/instant';
import type { LocalDate } from '@Domain/Time/localDate';

import type { ReviewRun } from './reviewRun';
import { findLastCompletedAt, getPastWeekRange } from './reviewSchedule';

export const REVIEW_STEPS = ['inbox', 'projects', 'waiting', 'someday', 'calendar'] as const;

export type ReviewStep = (typeof REVIEW_STEPS)[number];

/** Returns the run to resume. A run expires after a week, or when another run is finished. */
export function findCurrentRun(
  reviewRuns: OpenRecords['reviewRuns'],
  today: LocalDate,
): ReviewRun | undefined {
  const minStartedAt = Math.max(
    toInstant(getPastWeekRange(today).startDate),
    findLastCompletedAt(reviewRuns) ?? 0,
  );
  return [...reviewRuns.values()]
    .filter((run) => run.completedAt === undefined && run.startedAt >= minStartedAt)
    .sort((first, second) => second.updatedAt - first.updatedAt)[0];
}

export function listPendingSteps(stepsDone: readonly string[]): ReviewStep[] {
  return REVIEW_STEPS.filter((step) => !stepsDone.includes(step));
}

/** Returns the pending step that follows `currentStep`, wrapping around to skipped ones. */
export function findNextStep(
  pendingSteps: readonly ReviewStep[],
  currentStep: ReviewStep,
): ReviewStep | undefined {
  const index = REVIEW_STEPS.indexOf(currentStep);
  return [...REVIEW_STEPS.slice(index + 1), ...REVIEW_STEPS.slice(0, index)].find((step) =>
    pendingSteps.includes(step),
  );
}

/** Starts a run if there is none to resume, and finishes the run with its last pending step. */
export function completeReviewStep(
  step: ReviewStep,
  reviewRuns: OpenRecords['reviewRuns'],
  commandContext: CommandContext,
): [RecordChange<'reviewRun'>] {
  const { now } = commandContext;
  const run = findCurrentRun(reviewRuns, toLocalDate(now)) ?? {
    ...createSyncedRecord(commandContext),
    startedAt: now,
    stepsDone: [],
  };
  const stepsDone = [...new Set([...run.stepsDone, step])];
  const completedAt = listPendingSteps(stepsDone).length === 0 ? now : undefined;
  return [{ type: 'reviewRun', record: { ...run, stepsDone, completedAt } }];
}
