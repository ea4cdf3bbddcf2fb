import uuid from 'react-native-uuid';

import { SyncError, type SyncFailure } from '@Domain/Sync/syncError';
import type { SyncLocationKind } from '@Domain/Sync/syncStatus';
import type { SyncTransport } from '@Services/SyncTransport/SyncTransport';

import type { FakeNetwork } from './FakeNetwork';

const SLOW_LATENCY_MS = 4_000;

/** Devices that are given the same account sync with each other. */
export interface FakeCloudAccount {
  id: string;
  /** Batch content by name. */
  batches: Map<string, string>;
}

/** An in-memory cloud that can delay, fail or refuse requests. */
export class FakeSyncTransport implements SyncTransport {
  account: FakeCloudAccount = { id: 'account', batches: new Map() };
  installationId: string = uuid.v4();
  locationKind: SyncLocationKind;
  latencyMs: number;
  /** While set, every request is refused with this cause. */
  failure: SyncFailure | undefined;

  constructor(
    cloudState: 'available' | 'slow' | SyncFailure,
    private readonly network: FakeNetwork,
  ) {
    this.locationKind = cloudState.startsWith('directory') ? 'directory' : 'iCloud';
    this.latencyMs = cloudState === 'slow' ? SLOW_LATENCY_MS : 0;
    this.failure = cloudState === 'available' || cloudState === 'slow' ? undefined : cloudState;
  }

  getInstallationId(): string {
    return this.installationId;
  }

  async getLocationId(): Promise<string> {
    await this.simulateRequest();
    return this.account.id;
  }

  async setUpLocation(): Promise<boolean> {
    this.failure = undefined;
    await this.simulateRequest();
    return true;
  }

  async listBatchNames(): Promise<string[]> {
    await this.simulateRequest();
    return [...this.account.batches.keys()];
  }

  async readBatch(name: string): Promise<string> {
    await this.simulateRequest();
    const content = this.account.batches.get(name);
    if (content === undefined) throw new Error(`Batch ${name} does not exist`);
    return content;
  }

  async saveBatch(name: string, content: string): Promise<void> {
    await this.simulateRequest();
    if (this.account.batches.has(name)) throw new Error(`Batch ${name} already exists`);
    this.account.batches.set(name, content);
  }

  async deleteBatches(names: string[]): Promise<void> {
    await this.simulateRequest();
    for (const name of names) this.account.batches.delete(name);
  }

  protected async simulateRequest(): Promise<void> {
    if (this.latencyMs > 0) await new Promise((resolve) => setTimeout(resolve, this.latencyMs));
    if (!this.network.isOnline) throw new SyncError('offline');
    if (this.failure) throw new SyncError(this.failure);
  }
}
