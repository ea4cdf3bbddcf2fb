import uuid from 'react-native-uuid';

import { checkRecordChanges } from '@Domain/Records/checkRecordChanges';
import type { OpenRecords } from '@Domain/Records/openRecords';
import type { RecordChange } from '@Domain/Records/recordTypes';
import type { CommandContext } from '@Domain/Records/syncedRecord';

import type { Commit, CommitOptions } from './commit';
import { commitChanges } from './commitChanges';
import type { StoreRuntime } from './storeRuntime';

/** Receives the records as they are when it runs, so it never writes from stale props. */
export type Command = (records: OpenRecords, commandContext: CommandContext) => RecordChange[];

export function createCommandContext({ services }: StoreRuntime): CommandContext {
  return { now: services.clock.getNow(), createId: () => uuid.v4() };
}

export function runCommand(
  runtime: StoreRuntime,
  command: Command,
  options?: CommitOptions,
): Commit {
  const changes = command(runtime.recordStore.getState(), createCommandContext(runtime));
  checkRecordChanges(changes);
  return commitChanges(runtime, changes, 'local', options);
}
