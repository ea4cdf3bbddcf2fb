import { createSyncedRecord } from '@Domain/Records/syncedRecord';
import { REVIEW_STEPS } from '@Domain/Review/reviewProgress';
import { toInstant } from '@Domain/Time/instant';
import { addDays, findNextWeekday, type LocalDate } from '@Domain/Time/localDate';

import {
  createProject,
  createTask,
  SEED_COMMAND_CONTEXT,
  type SeedRecords,
} from './recordFactories';

const FRIDAY = 5;

/** Last Friday's review, and the projects that were closed recently. */
export function createSampleReviewRecords(today: LocalDate): SeedRecords {
  const reviewDate = findNextWeekday(addDays(today, -8), FRIDAY);
  const reviewedAt = toInstant(reviewDate, '16:25');
  const completedAt = toInstant(addDays(today, -2), '11:00');
  return {
    reviewRun: [
      {
        ...createSyncedRecord(SEED_COMMAND_CONTEXT),
        startedAt: toInstant(reviewDate, '16:00'),
        completedAt: reviewedAt,
        stepsDone: [...REVIEW_STEPS],
      },
    ],
    project: [
      createProject({
        id: 'tax',
        title: 'File the tax return',
        status: 'completed',
        closedAt: completedAt,
      }),
      createProject({ title: 'Start a podcast', status: 'dropped', closedAt: reviewedAt }),
    ],
    task: [
      createTask({
        title: 'Gather the receipts',
        projectId: 'tax',
        status: 'done',
        completedAt: toInstant(addDays(today, -5), '18:00'),
      }),
      createTask({ title: 'Submit the tax form', projectId: 'tax', status: 'done', completedAt }),
    ],
  };
}
