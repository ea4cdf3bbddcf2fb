import { MINUTE_MS } from '@Domain/Time/instant';
import type { SyncTransport } from '@Services/SyncTransport/SyncTransport';
import { withTimeout } from '@Services/withTimeout';
import type { StoreRuntime } from '@Store/storeRuntime';

import type { SyncStateStore } from './syncState';

const REQUEST_TIMEOUT_MS = MINUTE_MS;

export interface CycleContext {
  runtime: StoreRuntime;
  stateStore: SyncStateStore;
  signal: AbortSignal;
}

// React Native's AbortSignal has no `throwIfAborted`.
function assertNotAborted(signal: AbortSignal): void {
  if (signal.aborted) throw new Error('The sync cycle was aborted');
}

/** Applies the timeout. An aborted cycle neither sends a request nor uses a late response. */
export async function sendRequest<Result>(
  { runtime, signal }: CycleContext,
  request: (transport: SyncTransport) => Promise<Result>,
): Promise<Result> {
  assertNotAborted(signal);
  const result = await withTimeout(request(runtime.services.syncTransport), REQUEST_TIMEOUT_MS);
  assertNotAborted(signal);
  return result;
}
