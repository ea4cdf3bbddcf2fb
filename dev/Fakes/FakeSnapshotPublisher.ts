import type { Snapshot } from '@Domain/Snapshot/snapshot';
import type { SnapshotPublisher } from '@Services/SnapshotPublisher/SnapshotPublisher';

export class FakeSnapshotPublisher implements SnapshotPublisher {
  lastSnapshot?: Snapshot;

  async publishSnapshot(snapshot: Snapshot): Promise<void> {
    this.lastSnapshot = snapshot;
  }
}
