import fc from 'fast-check';

const REPLICA_COUNT = 3;
/** More writes than two commits and a cycle that pulls, pushes and deletes. */
export const MAX_WRITE_COUNT_BEFORE_CRASH = 18;

export type TransportFault =
  'duplicateBatch' | 'delayBatch' | 'truncateRead' | 'truncateWrite' | 'loseAcknowledgement';

export interface SimulationStep {
  action:
    | 'capture'
    | 'edit'
    | 'delete'
    | 'sync'
    | 'startSync'
    | 'toggleNetwork'
    | 'clearCursor'
    | 'restoreSystemBackup';
  replicaIndex: number;
  /** Selects the task or the batch that the step affects, modulo their count. */
  targetIndex: number;
  /** Applies to the replica's next request of the matching kind. */
  fault?: TransportFault;
  /** The number of storage or cloud writes after which the replica's process ends. */
  writeCountBeforeCrash?: number;
  /** How far cycles that are in progress advance before the next step. */
  microtaskCount: number;
}

const stepArbitrary = fc.record<SimulationStep>({
  action: fc.oneof(
    { weight: 9, arbitrary: fc.constantFrom('sync', 'startSync') },
    { weight: 9, arbitrary: fc.constantFrom('capture', 'edit') },
    { weight: 2, arbitrary: fc.constantFrom('delete', 'toggleNetwork') },
    { weight: 1, arbitrary: fc.constantFrom('clearCursor', 'restoreSystemBackup') },
  ),
  replicaIndex: fc.nat(REPLICA_COUNT - 1),
  targetIndex: fc.nat(20),
  fault: fc.option(
    fc.constantFrom(
      'duplicateBatch',
      'delayBatch',
      'truncateRead',
      'truncateWrite',
      'loseAcknowledgement',
    ),
    { freq: 2, nil: undefined },
  ),
  writeCountBeforeCrash: fc.oneof(
    { weight: 5, arbitrary: fc.constant(undefined) },
    { weight: 1, arbitrary: fc.nat(MAX_WRITE_COUNT_BEFORE_CRASH) },
  ),
  microtaskCount: fc.nat(80),
});

export const stepsArbitrary = fc.array(stepArbitrary, {
  minLength: 10,
  maxLength: 50,
  size: 'max',
});
