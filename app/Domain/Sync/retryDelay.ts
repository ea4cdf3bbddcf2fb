import { MINUTE_MS, SECOND_MS } from '@Domain/Time/instant';

const INITIAL_RETRY_DELAY_MS = 5 * SECOND_MS;
const MAX_RETRY_DELAY_MS = 15 * MINUTE_MS;

/** Exponential backoff. `failureCount` is the number of consecutive failures, starting at 1. */
export function calculateRetryDelayMs(failureCount: number): number {
  return Math.min(INITIAL_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
}
