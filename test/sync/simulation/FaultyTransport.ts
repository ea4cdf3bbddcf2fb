import type { FakeNetwork } from '@dev/Fakes/FakeNetwork';
import { FakeSyncTransport } from '@dev/Fakes/FakeSyncTransport';

import type { TransportFault } from './simulationSteps';

function truncateContent(content: string) {
  return content.slice(0, content.length / 2);
}

export class FaultyTransport extends FakeSyncTransport {
  readonly pendingFaults = new Set<TransportFault>();
  targetIndex = 0;

  constructor(
    network: FakeNetwork,
    private readonly onBeforeWrite: () => void,
  ) {
    super('available', network);
  }

  override async listBatchNames() {
    const names = await super.listBatchNames();
    const targetName = names[this.targetIndex % names.length];
    if (this.account.batches.has(targetName) && this.pendingFaults.delete('duplicateBatch')) {
      this.account.batches.set(`copy-${targetName}`, this.account.batches.get(targetName));
    }
    // A delayed batch is applied after batches that were written later.
    if (this.pendingFaults.delete('delayBatch')) return names.filter((name) => name !== targetName);
    return names;
  }

  override async readBatch(name: string) {
    const content = await super.readBatch(name);
    return this.pendingFaults.delete('truncateRead') ? truncateContent(content) : content;
  }

  override async saveBatch(name: string, content: string) {
    this.onBeforeWrite();
    const isTruncated = this.pendingFaults.delete('truncateWrite');
    await super.saveBatch(name, isTruncated ? truncateContent(content) : content);
    if (this.pendingFaults.delete('loseAcknowledgement')) throw new Error('Connection reset');
  }

  override async deleteBatches(names: string[]) {
    for (const name of names) {
      this.onBeforeWrite();
      await super.deleteBatches([name]);
    }
  }
}
