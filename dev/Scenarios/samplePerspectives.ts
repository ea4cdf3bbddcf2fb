import {
  EMPTY_FILTER,
  type Perspective,
  type PerspectiveFilter,
} from '@Domain/Perspectives/perspective';
import { createSyncedRecord } from '@Domain/Records/syncedRecord';

import { SEED_COMMAND_CONTEXT } from './recordFactories';

export function createPerspective(name: string, filter: Partial<PerspectiveFilter>): Perspective {
  return {
    ...createSyncedRecord(SEED_COMMAND_CONTEXT),
    name,
    filter: { ...EMPTY_FILTER, ...filter },
  };
}

export function createSamplePerspectives(): Perspective[] {
  return [
    createPerspective('Quick calls', { contextIds: ['calls'], maxEstimate: 15 }),
    createPerspective('This week', { dueWithinDays: 7 }),
  ];
}
