import { readAllVersions } from '@Database/transferQueries';
import { planImport, type ImportPlan, type ImportSelection } from '@Domain/Import/planImport';
import { summarizeImport, type ImportSummary } from '@Domain/Import/summarizeImport';
import { countRemainingProjectSlots } from '@Domain/Subscription/projectLimit';

import { commitInBatches } from './commitInBatches';
import { createCommandContext } from './runCommand';
import type { StoreRuntime } from './storeRuntime';

/** Plans the import against the current records, and writes nothing. */
export function previewImport(runtime: StoreRuntime, selection: ImportSelection): ImportPlan {
  const { projects, contexts, areas } = runtime.recordStore.getState();
  const target = {
    tasks: readAllVersions(runtime.database, 'task'),
    projects: readAllVersions(runtime.database, 'project'),
    contexts,
    areas,
    activeSlotCount: countRemainingProjectSlots(
      projects,
      runtime.entitlementStore.getState().isPro,
    ),
    defaultEstimateMin: runtime.settingsStore.getState().defaultEstimateMin,
  };
  return planImport(selection, target, createCommandContext(runtime));
}

/**
 * Plans again, since sync can change records during the preview. After a failure, a second call
 * writes only what is missing. `onProgress` receives a fraction from 0 to 1.
 */
export async function importTasks(
  runtime: StoreRuntime,
  selection: ImportSelection,
  onProgress?: (progress: number) => void,
): Promise<ImportSummary> {
  const plan = previewImport(runtime, selection);
  await commitInBatches(runtime, plan.changes, 'local', {
    onProgress: (committedCount) => onProgress?.(committedCount / plan.changes.length),
  });
  return summarizeImport(plan);
}
