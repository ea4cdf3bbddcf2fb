import { readOpenRecords } from '@Database/recordQueries';
import { createSyncedRecord } from '@Domain/Records/syncedRecord';
import type { Commit } from '@Store/commit';
import { runCommand } from '@Store/runCommand';
import type { StoreRuntime } from '@Store/storeRuntime';

import type { BackgroundTask } from '../backgroundTask';

function ensureTrialRecord(runtime: StoreRuntime): void {
  const startedAt = runtime.services.billing.getEntitlement().trialStartedAt;
  const trials = readOpenRecords(runtime.database, 'trial');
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
    ensureTrialRecord(runtime);
  } catch {
    // A full disk must not prevent the app from starting. The next start writes the record.
  }
  runtime.events.on('commit', adoptTrialStarts);
  return { stop: () => void runtime.events.off('commit', adoptTrialStarts) };
}
