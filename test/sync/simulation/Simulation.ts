import type { Database, SqlJsStatic } from 'sql.js';

import type { Task } from '@Domain/Tasks/task';
import { HOUR_MS } from '@Domain/Time/instant';
import type { Services } from '@Services/Services';
import { commitChanges } from '@Store/commitChanges';
import { createTask } from '@test/factories';

import { createAccount } from '../syncDevices';
import { CrashError, Replica } from './Replica';
import type { SimulationStep } from './simulationSteps';

const CLOCK_OFFSETS_MS = [-24 * HOUR_MS, 0, 24 * HOUR_MS];
/** The first round repairs batches and pushes, and the second pulls. */
const FINAL_ROUND_COUNT = 2;

/** Each write appends a unique id to the task's notes, so a lost write is detectable. */
export class Simulation {
  readonly replicas: Replica[] = [];
  /** The committed writes of each captured task that no replica has deleted. */
  readonly writeIdsByTaskId = new Map<string, string[]>();
  private readonly account = createAccount();
  private readonly connections: Database[] = [];
  private now = Date.UTC(2027, 2, 10);

  constructor(
    private readonly sqlJs: SqlJsStatic,
    private readonly baseServices: Services,
  ) {
    for (const clockOffsetMs of CLOCK_OFFSETS_MS) this.addReplica(clockOffsetMs);
  }

  addReplica(clockOffsetMs: number) {
    const connection = new this.sqlJs.Database();
    // Avoids the slow file system emulation of sql.js.
    connection.run('PRAGMA journal_mode = MEMORY; PRAGMA locking_mode = EXCLUSIVE');
    const clock = { getNow: () => this.now + clockOffsetMs, getUtcOffsetMin: () => 0 };
    const id = `replica${this.replicas.length}`;
    const replica = new Replica(id, this.account, connection, { ...this.baseServices, clock });
    this.connections.push(connection);
    this.replicas.push(replica);
    return replica;
  }

  async runStep(step: SimulationStep) {
    const replica = this.replicas[step.replicaIndex];
    this.now += 1;
    replica.transport.targetIndex = step.targetIndex;
    if (step.fault) replica.transport.pendingFaults.add(step.fault);
    if (replica.hasCrashed()) replica.restartProcess();
    replica.remainingWriteCount = step.writeCountBeforeCrash ?? replica.remainingWriteCount;
    try {
      await this.runAction(replica, step);
    } catch (error) {
      if (!(error instanceof CrashError)) throw error;
    }
    for (let index = 0; index < step.microtaskCount; index += 1) await Promise.resolve();
  }

  async syncWithoutFaults() {
    for (const replica of this.replicas) {
      if (replica.hasCrashed()) replica.restartProcess();
      replica.remainingWriteCount = Infinity;
      replica.transport.pendingFaults.clear();
      replica.network.setOnline(true);
    }
    for (let round = 0; round < FINAL_ROUND_COUNT; round += 1) {
      for (const replica of this.replicas) await replica.engine.requestSync();
    }
  }

  releaseResources() {
    for (const replica of this.replicas) replica.engine.stop();
    for (const connection of this.connections) connection.close();
  }

  private runAction(replica: Replica, { action, targetIndex }: SimulationStep) {
    const tasks = [...replica.runtime.recordStore.getState().tasks.values()];
    const task = tasks[targetIndex % tasks.length];
    const actions = {
      capture: () => this.captureTask(replica),
      edit: () => task && this.editTask(replica, task),
      delete: () => task && this.deleteTask(replica, task),
      sync: () => replica.engine.requestSync(),
      startSync: () => void replica.engine.requestSync(),
      toggleNetwork: () => replica.network.setOnline(!replica.network.isOnline),
      clearCursor: () => replica.clearCursor(),
      restoreSystemBackup: () => replica.restoreSystemBackup(),
    };
    return actions[action]();
  }

  private writeTask(replica: Replica, task: Task) {
    const writeId = `[${this.now}]`;
    const record = { ...task, notes: task.notes + writeId };
    commitChanges(replica.runtime, [{ type: 'task', record }], 'local');
    return writeId;
  }

  private captureTask(replica: Replica) {
    const task = createTask({ id: `task-${this.now}` });
    this.writeIdsByTaskId.set(task.id, [this.writeTask(replica, task)]);
  }

  private editTask(replica: Replica, task: Task) {
    const writeId = this.writeTask(replica, task);
    this.writeIdsByTaskId.get(task.id)?.push(writeId);
  }

  private deleteTask(replica: Replica, task: Task) {
    this.writeTask(replica, { ...task, deletedAt: this.now });
    this.writeIdsByTaskId.delete(task.id);
  }
}
