import { toLocalDate } from '@Domain/Time/instant';
import type { LocalDate } from '@Domain/Time/localDate';
import type { Services } from '@Services/Services';
import { createStoreRuntime } from '@Store/storeRuntime';

import type { DevOptions } from '../devOptions';
import { createLargeTaskRecords } from './largeDataset';
import { seedRecords, type SeedRecords } from './recordFactories';
import { createSampleClassRecords } from './sampleClasses';
import { seedSampleConflict } from './sampleConflicts';
import { createSampleInk } from './sampleInk';
import { createSamplePerspectives } from './samplePerspectives';
import { createSampleReviewRecords } from './sampleReview';
import {
  createLargeRoutineRecords,
  createSampleRoutineRecords,
  seedSampleFocusSessions,
} from './sampleRoutines';
import { createSampleTaskRecords } from './sampleTasks';

function createScenarioRecords(scenario: DevOptions['scenario'], today: LocalDate): SeedRecords {
  if (scenario === 'sample') {
    return {
      ...createSampleTaskRecords(today),
      ...createSampleRoutineRecords(today),
      ...createSampleClassRecords(today),
      perspective: createSamplePerspectives(),
      ink: [createSampleInk('budget')],
    };
  }
  if (scenario === 'large') {
    return {
      ...createLargeTaskRecords(10_000, today),
      ...createLargeRoutineRecords(25, 365, today),
    };
  }
  return {};
}

/** Seeds only a database that has no tables yet, so edits survive a reload. */
export function seedScenarioOnce(scenario: DevOptions['scenario'], services: Services): void {
  if (services.databaseFile.openConnection().queryRows('SELECT name FROM sqlite_master').length > 0)
    return;
  const runtime = createStoreRuntime(services);
  if (scenario === 'sample')
    seedRecords(runtime, createSampleReviewRecords(toLocalDate(services.clock.getNow())));
  if (scenario === 'sample') seedSampleConflict(runtime);
  if (scenario !== 'first-launch') runtime.onboardingStore.updateState({ step: 'complete' });
  seedRecords(runtime, createScenarioRecords(scenario, toLocalDate(services.clock.getNow())));
  if (scenario === 'sample') seedSampleFocusSessions(runtime);
}
