import type { RecordByType, RecordType } from '@Domain/Records/recordTypes';
import type { ChangeOrigin } from '@Domain/Records/resolveVersion';

export type AppliedChange<Types extends RecordType = RecordType> = {
  [Type in Types]: {
    type: Type;
    record: RecordByType[Type];
    previousRecord: RecordByType[Type] | undefined;
  };
}[Types];

export interface Commit {
  origin: ChangeOrigin;
  /** One per stored record. Changes that lost to a newer stored version are omitted. */
  changes: AppliedChange[];
}

export interface CommitOptions {
  /** Runs inside the transaction, to write local-only rows atomically with the records. */
  writeLocalRows?: (commit: Commit) => void;
}
