import type { Snapshot } from '@Domain/Snapshot/snapshot';

export interface SnapshotPublisher {
  /** Updates the widgets and quick actions, and on iOS also the Live Activity, Siri and the watch. */
  publishSnapshot(snapshot: Snapshot): Promise<void>;
}
