import type { Area } from '@Domain/Areas/area';
import { buildContext, type Context } from '@Domain/Contexts/context';
import { buildProject, type Project } from '@Domain/Projects/project';
import { createLastOrder } from '@Domain/Records/order';
import {
  RECORD_TYPES,
  type RecordByType,
  type RecordChange,
  type RecordType,
} from '@Domain/Records/recordTypes';
import { createSyncedRecord, type CommandContext } from '@Domain/Records/syncedRecord';
import { buildTask, type Task } from '@Domain/Tasks/task';
import { commitChanges } from '@Store/commitChanges';
import type { StoreRuntime } from '@Store/storeRuntime';

export type SeedRecords = { [Type in RecordType]?: RecordByType[Type][] };

let recordCount = 0;
let lastOrder = 'a0';

/** Gives sequential ids, and a fixed creation time that precedes every scenario and test. */
export const SEED_COMMAND_CONTEXT: CommandContext = {
  now: Date.UTC(2026, 0, 1, 12),
  createId: () => `record-${++recordCount}`,
};

function createNextOrder(): string {
  lastOrder = createLastOrder([{ order: lastOrder }]);
  return lastOrder;
}

export function createTask(fields: Partial<Task> = {}): Task {
  return buildTask({ title: 'Task', order: createNextOrder(), ...fields }, SEED_COMMAND_CONTEXT);
}

export function createProject(fields: Partial<Project> = {}): Project {
  return buildProject(
    { title: 'Project', order: createNextOrder(), ...fields },
    SEED_COMMAND_CONTEXT,
  );
}

export function createArea(fields: Partial<Area> = {}): Area {
  return {
    ...createSyncedRecord(SEED_COMMAND_CONTEXT),
    title: 'Area',
    order: createNextOrder(),
    ...fields,
  };
}

/** The id defaults to `name`. */
export function createContext(name: string, fields: Partial<Context> = {}): Context {
  return { ...buildContext(name, SEED_COMMAND_CONTEXT), id: name, ...fields };
}

/** Stores `records` with their own timestamps, and without queueing them for sync. */
export function seedRecords(runtime: StoreRuntime, records: SeedRecords): void {
  const changes = RECORD_TYPES.flatMap(
    (type) => records[type]?.map((record) => ({ type, record }) as RecordChange) ?? [],
  );
  commitChanges(runtime, changes, 'remote');
}
