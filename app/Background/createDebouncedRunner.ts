export interface DebouncedRunner {
  /** Runs the operation after the delay. Calls during the delay restart it. */
  schedule: () => void;
  /** Starts a scheduled run now, and resolves when no run is in progress. */
  flush: () => Promise<void>;
  cancel: () => void;
}

/** Runs never overlap: one that is due during another starts after it. */
export function createDebouncedRunner(
  operation: () => Promise<void>,
  delayMs: number,
  onError: (error: unknown) => void,
): DebouncedRunner {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let lastRun = Promise.resolve();

  function cancel(): void {
    clearTimeout(timer);
    timer = undefined;
  }

  function flush(): Promise<void> {
    if (timer !== undefined) lastRun = lastRun.then(operation).catch(onError);
    cancel();
    return lastRun;
  }

  function schedule(): void {
    cancel();
    timer = setTimeout(flush, delayMs);
  }

  return { schedule, flush, cancel };
}
