import { markCommandApplied } from '@Database/appliedCommandQueries';
import { commandHeaderSchema } from '@Domain/ExternalCommands/externalCommand';
import type { QueueEntry } from '@Services/CommandQueue/CommandQueue';
import type { StoreRuntime } from '@Store/storeRuntime';

import { applyExternalCommand } from './applyExternalCommand';

function parseEntry({ json }: QueueEntry): unknown {
  try {
    return JSON.parse(json);
  } catch {
    return undefined;
  }
}

/**
 * Applies the queued commands, oldest first, and returns the entries that can be removed. A command
 * whose write fails is reported to the user and stays queued.
 */
export function applyQueuedCommands(runtime: StoreRuntime): QueueEntry[] {
  const { commandQueue, clock } = runtime.services;
  const queuedCommands = commandQueue
    .listEntries()
    .map((entry) => {
      const input = parseEntry(entry);
      return { entry, input, header: commandHeaderSchema.safeParse(input).data };
    })
    .sort((first, second) => (first.header?.createdAt ?? 0) - (second.header?.createdAt ?? 0));

  const processedEntries: QueueEntry[] = [];
  for (const { entry, input, header } of queuedCommands) {
    try {
      const result = applyExternalCommand(runtime, input);
      // The watch resends a command until a snapshot lists its id among the most recent ones.
      if (result !== 'applied' && header)
        markCommandApplied(runtime.database, header.id, clock.getNow());
      processedEntries.push(entry);
    } catch (error) {
      runtime.overlayRequestStore.setState({
        pendingRequest: { kind: 'error', message: 'Couldn’t save', error },
      });
    }
  }
  return processedEntries;
}
