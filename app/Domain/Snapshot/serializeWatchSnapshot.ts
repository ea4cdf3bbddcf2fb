import type { Snapshot } from './snapshot';

const MAX_DAY_COUNT = 2;

/** An application context holds 262,144 bytes, and a string can take two bytes per code unit. */
const MAX_JSON_LENGTH = 130_000;

/** Omits days until the result fits. An oversized context is not sent, and acknowledges nothing. */
export function serializeWatchSnapshot(snapshot: Snapshot, dayCount = MAX_DAY_COUNT): string {
  const days = snapshot.days.slice(0, dayCount);
  const json = JSON.stringify({ ...snapshot, days, routineOptions: [] });
  if (json.length <= MAX_JSON_LENGTH || dayCount === 0) return json;
  return serializeWatchSnapshot(snapshot, dayCount - 1);
}
