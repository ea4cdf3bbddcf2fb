import { deleteAppliedCommands } from '@Database/appliedCommandQueries';
import { WATCH_ID_PREFIX } from '@Domain/ExternalCommands/externalCommand';
import { HOUR_MS } from '@Domain/Time/instant';
import type { QueueEntry } from '@Services/CommandQueue/CommandQueue';
import { withTimeout } from '@Services/withTimeout';
import type { Commit } from '@Store/commit';
import type { StoreRuntime } from '@Store/storeRuntime';

import { applyQueuedCommands } from './applyQueuedCommands';
import { loadSnapshot } from './loadSnapshot';
import type { BackgroundTask } from '../backgroundTask';
import { createDebouncedRunner } from '../createDebouncedRunner';

const DEBOUNCE_DELAY_MS = 1_000;
const PUBLISH_TIMEOUT_MS = 10_000;
const ID_RETENTION_MS = 30 * 24 * HOUR_MS;

/** An id is needed only while its command can arrive again: from the queue, or from the watch. */
function pruneAppliedCommands({ database, services }: StoreRuntime): void {
  if (services.commandQueue.listEntries().length > 0) return;
  deleteAppliedCommands(database, services.clock.getNow() - ID_RETENTION_MS, WATCH_ID_PREFIX);
}

/** The app must start and run even if the queue's storage fails. */
function runQueueOperation<Result>(operation: () => Result): Result | undefined {
  try {
    return operation();
  } catch (error) {
    console.warn('Failed to access commandQueue', error);
    return undefined;
  }
}

/** Applies queued commands as they arrive, and publishes a snapshot whenever its inputs change. */
export function watchExternalCommands(runtime: StoreRuntime): BackgroundTask {
  const { events, settingsStore, entitlementStore } = runtime;
  const { commandQueue, snapshotPublisher } = runtime.services;
  let processedEntries: QueueEntry[] = [];

  // An iOS widget shows a press from its queue entry until a snapshot includes it.
  async function publishAndRemoveEntries(): Promise<void> {
    const entries = processedEntries.splice(0);
    const snapshot = await loadSnapshot(runtime);
    await withTimeout(snapshotPublisher.publishSnapshot(snapshot), PUBLISH_TIMEOUT_MS);
    for (const entry of entries) entry.remove();
  }

  const runner = createDebouncedRunner(publishAndRemoveEntries, DEBOUNCE_DELAY_MS, (error) =>
    console.warn('Failed to publish the snapshot', error),
  );

  function processQueue(): void {
    processedEntries = runQueueOperation(() => applyQueuedCommands(runtime)) ?? [];
    if (processedEntries.length > 0) runner.schedule();
  }

  function flush(): Promise<void> {
    processQueue();
    runner.schedule();
    return runner.flush();
  }

  function handleCommit({ changes }: Commit): void {
    runner.schedule();
    // A Live Activity can start only in the foreground, and the user may lock the phone at once.
    if (changes.some((change) => change.type === 'focusSession')) void runner.flush();
  }

  runQueueOperation(() => pruneAppliedCommands(runtime));
  const unsubscribeFunctions = [
    runQueueOperation(() => commandQueue.subscribe(processQueue)),
    settingsStore.subscribe(runner.schedule),
    entitlementStore.subscribe(runner.schedule),
  ];
  const debouncedEvents = ['dayChange', 'calendarChange'] as const;
  const immediateEvents = ['foreground', 'background'] as const;
  for (const eventName of debouncedEvents) events.on(eventName, runner.schedule);
  for (const eventName of immediateEvents) events.on(eventName, flush);
  events.on('commit', handleCommit);
  processQueue();
  runner.schedule();

  return {
    flush,
    stop() {
      runner.cancel();
      for (const unsubscribe of unsubscribeFunctions) unsubscribe?.();
      for (const eventName of debouncedEvents) events.off(eventName, runner.schedule);
      for (const eventName of immediateEvents) events.off(eventName, flush);
      events.off('commit', handleCommit);
    },
  };
}
