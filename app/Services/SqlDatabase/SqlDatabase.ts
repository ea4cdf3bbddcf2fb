export type SqlValue = string | number | null;

/** A synchronous SQLite connection. */
export interface SqlDatabase {
  /** Runs one or more statements that have no parameters. */
  executeScript(sql: string): void;
  /** Prepares `sql` once and runs it with each element of `parameterRows`. */
  executeMany(sql: string, parameterRows: readonly SqlValue[][]): void;
  queryRows<Row>(sql: string, parameters?: SqlValue[]): Row[];
  /** Rolls back and rethrows if `operation` throws. Transactions do not nest. */
  runTransaction(operation: () => void): void;
}

export interface DatabaseFile {
  openConnection(): SqlDatabase;
  /** Offers the raw file through the share sheet, for recovery when it cannot be opened. */
  shareFile(): Promise<void>;
}
