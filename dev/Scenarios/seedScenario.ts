import { toLocalDate } from '@Domain/Time/instant';
import type { LocalDate } from '@Domain/Time/localDate';
import type { Services } from '@Services/Services';
import { createStoreRuntime } from '@Store/storeRuntime';

import type { DevOptions } from '../devOptions';
import { createLargeTaskRecords } from './largeDataset';
import { seedRecords, type SeedRecords } from './recordFactories';
import { createSampleTaskRecords } from './sampleTasks';

function createScenarioRecords(scenario: DevOptions['scenario'], today: LocalDate): SeedRecords {
  if (scenario === 'sample') return createSampleTaskRecords(today);
  if (scenario === 'large') return createLargeTaskRecords(10_000, today);
  return {};
}

/** Seeds only a database that has no tables yet, so edits survive a reload. */
export function seedScenarioOnce(scenario: DevOptions['scenario'], services: Services): void {
  if (services.databaseFile.openConnection().queryRows('SELECT name FROM sqlite_master').length > 0)
    return;
  const runtime = createStoreRuntime(services);
  seedRecords(runtime, createScenarioRecords(scenario, toLocalDate(services.clock.getNow())));
}
