import uuid from 'react-native-uuid';

import type { CommandBody } from '@Domain/ExternalCommands/externalCommand';

import type { CommandQueue, QueueEntry } from './CommandQueue';
import type { Clock } from '../Clock/Clock';

/** Holds the commands that arrive as JavaScript events. */
export class MemoryCommandQueue implements CommandQueue {
  private readonly entries = new Set<QueueEntry>();
  private readonly listeners = new Set<() => void>();

  constructor(private readonly clock: Clock) {}

  enqueueCommand(body: CommandBody): void {
    this.enqueueJson(JSON.stringify({ ...body, id: uuid.v4(), createdAt: this.clock.getNow() }));
  }

  enqueueJson(json: string): void {
    const entry: QueueEntry = { json, remove: () => this.entries.delete(entry) };
    this.entries.add(entry);
    for (const listener of this.listeners) listener();
  }

  listEntries(): QueueEntry[] {
    return [...this.entries];
  }

  subscribe(onChange: () => void): () => void {
    this.listeners.add(onChange);
    return () => this.listeners.delete(onChange);
  }
}
