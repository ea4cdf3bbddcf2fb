import fc from 'fast-check';
import initSqlJs from 'sql.js';

import { readConflicts } from '@Database/conflictQueries';
import { queryRecords } from '@Database/recordQueries';
import { createTestServices } from '@test/createTestServices';

import { Simulation } from './Simulation';
import { MAX_WRITE_COUNT_BEFORE_CRASH, stepsArbitrary } from './simulationSteps';

const RUN_COUNT = Number(process.env.SYNC_RUN_COUNT ?? 25);
const SEED = Number(process.env.SYNC_SEED ?? 1);
const TIMEOUT_MS = 60_000 + RUN_COUNT * 1_000;

// A run has too few uploads to reach the production threshold.
jest.mock('@Domain/Sync/compaction', () => ({
  selectBatchesToCompact: (batches) =>
    jest.requireActual('@Domain/Sync/compaction').selectBatchesToCompact(batches, 2),
}));

let sqlJs, baseServices;

function readTasks(replica) {
  return queryRecords(replica.runtime.database, 'task', 'ORDER BY id');
}

function expectConvergence({ replicas }) {
  for (const replica of replicas) {
    expect(readTasks(replica)).toEqual(readTasks(replicas[0]));
    expect(replica.runtime.syncQueue.listKeys()).toEqual([]);
  }
}

/** A write survives in the current version of its task, or in a conflict that can restore it. */
function expectNoLostWrite({ replicas, writeIdsByTaskId }) {
  const { tasks } = replicas[0].runtime.recordStore.getState();
  const conflicts = replicas.flatMap((replica) => readConflicts(replica.runtime.database, 1_000));
  const conflictNotes = conflicts.map((conflict) => conflict.record.notes).join();
  for (const [taskId, writeIds] of writeIdsByTaskId) {
    expect([...tasks.keys()]).toContain(taskId);
    const survivingNotes = tasks.get(taskId).notes + conflictNotes;
    expect(writeIds.filter((writeId) => !survivingNotes.includes(writeId))).toEqual([]);
  }
}

async function runSimulation(steps) {
  const simulation = new Simulation(sqlJs, baseServices);
  try {
    for (const step of steps) await simulation.runStep(step);
    await simulation.syncWithoutFaults();
    // A new device verifies that the compacted cloud is complete by itself.
    await simulation.addReplica(0).engine.requestSync();

    expectConvergence(simulation);
    expectNoLostWrite(simulation);
  } finally {
    simulation.releaseResources();
  }
}

function createStep(replicaIndex, action, writeCountBeforeCrash) {
  return { replicaIndex, action, writeCountBeforeCrash, targetIndex: 0, microtaskCount: 0 };
}

beforeAll(async () => {
  sqlJs = await initSqlJs();
  baseServices = await createTestServices();
});

test(
  'replicas converge and lose no committed write under random faults',
  () =>
    fc.assert(fc.asyncProperty(stepsArbitrary, runSimulation), {
      numRuns: RUN_COUNT,
      seed: SEED,
      // Shrinking a counterexample takes minutes.
      endOnFailure: true,
    }),
  TIMEOUT_MS,
);

test('replicas converge after a crash at each write of an edit and a cycle', async () => {
  for (let writeCount = 0; writeCount <= MAX_WRITE_COUNT_BEFORE_CRASH; writeCount += 1) {
    await runSimulation([
      createStep(0, 'capture'),
      createStep(0, 'sync'),
      createStep(1, 'sync'),
      createStep(1, 'edit'),
      createStep(1, 'sync'),
      createStep(0, 'edit', writeCount),
      createStep(0, 'capture'),
      createStep(0, 'sync'),
    ]);
  }
});
