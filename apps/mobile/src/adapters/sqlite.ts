export type SqlValue = string | number | null;

export interface SqlExecutor {
  /** Runs one statement. `Row` is the caller's declaration of the selected columns. */
  query: <Row = never>(statement: string, parameters?: SqlValue[]) => Promise<Row[]>;
}

export interface SqliteDatabase extends SqlExecutor {
  /**
   * Runs `run` after earlier transactions, commits when it resolves and rolls back when it throws.
   * Every write goes through here. `run` must not start another transaction or wait for the network.
   */
  transaction: (run: (transaction: SqlExecutor) => Promise<void>) => Promise<void>;
  /** Waits for queued transactions. Later calls on this database reject. */
  close: () => Promise<void>;
}

export interface SqliteAdapter {
  openDatabase: (name: string) => Promise<SqliteDatabase>;
  /** The database must be closed. */
  deleteDatabase: (name: string) => Promise<void>;
}
