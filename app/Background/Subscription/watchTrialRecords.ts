import { readOpenRecords } from '@Database/recordQueries';
import { createSyncedRecord } from '@Domain/Records/syncedRecord';
import type { Commit } from '@Store/commit';
import { runCommand } from '@Store/runCommand';
import type { StoreRuntime } from '@Store/storeRuntime';

import type { BackgroundTask } from '../backgroundTask';

/** The database and the key-value store each restore the start if the other has lost it. */
function reconcileTrialStart(runtime: StoreRuntime): void {
  const { billing } = runtime.services;
  const trials = readOpenRecords(runtime.database, 'trial');
  for (const trial of trials) billing.backdateTrial(trial.startedAt);
  const startedAt = billing.getEntitlement().trialStartedAt;
  if (trials.some((trial) => trial.startedAt <= startedAt)) return;
  runCommand(runtime, (_records, commandContext) => [
    { type: 'trial', record: { ...createSyncedRecord(commandContext), startedAt } },
  ]);
}

/** Stores the start of the trial as a record, and adopts an earlier one from sync or a backup. */
export function watchTrialRecords(runtime: StoreRuntime): BackgroundTask {
  function adoptTrialStarts({ changes }: Commit): void {
    for (const { type, record } of changes) {
      if (type === 'trial') runtime.services.billing.backdateTrial(record.startedAt);
    }
  }

  try {
    reconcileTrialStart(runtime);
  } catch {
    // A full disk must not prevent the app from starting. The next start writes the record.
  }
  runtime.events.on('commit', adoptTrialStarts);
  return { stop: () => void runtime.events.off('commit', adoptTrialStarts) };
}
