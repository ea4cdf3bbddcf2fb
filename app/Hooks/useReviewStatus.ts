import { useMemo } from 'react';

import {
  findCurrentRun,
  listPendingSteps,
  REVIEW_STEPS,
  type ReviewStep,
} from '@Domain/Review/reviewProgress';
import { findLastCompletedAt, getReviewDueDate } from '@Domain/Review/reviewSchedule';
import type { Instant } from '@Domain/Time/instant';
import type { LocalDate } from '@Domain/Time/localDate';

import { useRecords } from './useRecords';
import { useSettings } from './useSettings';
import { useToday } from './useTime';

interface ReviewStatus {
  pendingSteps: ReviewStep[];
  completedStepCount: number;
  dueDate: LocalDate;
  lastCompletedAt: Instant | undefined;
}

export function useReviewStatus(): ReviewStatus {
  const today = useToday();
  const { reviewWeekday } = useSettings();
  const reviewRuns = useRecords((records) => records.reviewRuns);
  return useMemo(() => {
    const pendingSteps = listPendingSteps(findCurrentRun(reviewRuns, today)?.stepsDone ?? []);
    return {
      pendingSteps,
      completedStepCount: REVIEW_STEPS.length - pendingSteps.length,
      dueDate: getReviewDueDate(reviewRuns, reviewWeekday, today),
      lastCompletedAt: findLastCompletedAt(reviewRuns),
    };
  }, [reviewRuns, reviewWeekday, today]);
}
