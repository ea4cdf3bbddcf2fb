import type { Network } from '@Services/Network/Network';

export class FakeNetwork implements Network {
  private readonly listeners = new Set<() => void>();

  constructor(public isOnline: boolean) {}

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    if (isOnline) this.listeners.forEach((listener) => listener());
  }

  onReconnect(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }
}
