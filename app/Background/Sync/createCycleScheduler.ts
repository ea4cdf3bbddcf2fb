import { calculateRetryDelayMs } from '@Domain/Sync/retryDelay';
import type { SyncError } from '@Domain/Sync/syncError';
import { MINUTE_MS } from '@Domain/Time/instant';

const POLL_INTERVAL_MS = 2 * MINUTE_MS;

export interface CycleScheduler {
  /** Resolves when a cycle that started after this call has ended, or has been skipped. */
  requestCycle: () => Promise<void>;
  /** Aborts the current cycle and cancels the timers. */
  cancelCycles: () => void;
}

/**
 * Runs one cycle at a time, then polls or backs off. `runCycle` resolves with the cause of a
 * failure, and is called only while `isActive` returns true.
 */
export function createCycleScheduler(
  runCycle: (signal: AbortSignal) => Promise<SyncError | undefined>,
  isActive: () => boolean,
): CycleScheduler {
  let lastCycle = Promise.resolve();
  let isCycleQueued = false;
  let isRateLimited = false;
  let failureCount = 0;
  let abortController: AbortController | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function scheduleNextCycle(error: SyncError | undefined): void {
    failureCount = error ? failureCount + 1 : 0;
    isRateLimited = error !== undefined && error.retryAfterMs > 0;
    const delayMs = error
      ? Math.max(calculateRetryDelayMs(failureCount), error.retryAfterMs)
      : POLL_INTERVAL_MS;
    timer = setTimeout(() => {
      isRateLimited = false;
      void requestCycle();
    }, delayMs);
  }

  async function runQueuedCycle(): Promise<void> {
    isCycleQueued = false;
    if (isRateLimited || !isActive()) return;
    clearTimeout(timer);
    abortController = new AbortController();
    const error = await runCycle(abortController.signal);
    if (!abortController.signal.aborted) scheduleNextCycle(error);
  }

  function requestCycle(): Promise<void> {
    if (!isCycleQueued) lastCycle = lastCycle.then(runQueuedCycle);
    isCycleQueued = true;
    return lastCycle;
  }

  function cancelCycles(): void {
    abortController?.abort();
    clearTimeout(timer);
    isRateLimited = false;
  }

  return { requestCycle, cancelCycles };
}
