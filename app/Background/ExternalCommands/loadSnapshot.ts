import { readRecentCommandIds } from '@Database/appliedCommandQueries';
import { readOpenSessions } from '@Database/focusQueries';
import { findCurrentSession } from '@Domain/Focus/advanceSession';
import { buildSnapshot, getSnapshotRange } from '@Domain/Snapshot/buildSnapshot';
import type { Snapshot } from '@Domain/Snapshot/snapshot';
import { loadCalendarEvents } from '@Store/loadCalendarEvents';
import type { StoreRuntime } from '@Store/storeRuntime';

const ACKNOWLEDGED_COMMAND_COUNT = 100;

export async function loadSnapshot(runtime: StoreRuntime): Promise<Snapshot> {
  const { database, services } = runtime;
  const now = services.clock.getNow();
  const range = getSnapshotRange(now);
  const { events, status } = await loadCalendarEvents(runtime, range);

  // No `await` may follow: `appliedCommandIds` must describe exactly the records that are read here.
  const records = runtime.recordStore.getState();
  return buildSnapshot({
    now,
    records,
    events,
    hasCalendarFailed: status === 'failed',
    locale: runtime.timeStore.getState().locale,
    accent: runtime.settingsStore.getState().accent,
    isPro: runtime.entitlementStore.getState().isPro,
    routineSummaries: runtime.routineSummaryCache.listSummaries(records.routines, range.startDate),
    focusSession: findCurrentSession(readOpenSessions(database), now),
    appliedCommandIds: readRecentCommandIds(database, ACKNOWLEDGED_COMMAND_COUNT),
  });
}
