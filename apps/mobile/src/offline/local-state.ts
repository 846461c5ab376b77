import { runInAction } from 'mobx';
import type { SqlExecutor, SqliteDatabase } from '../adapters/sqlite.ts';
import { SessionEndedError } from '../api/failures.ts';
import { SerialExecutor } from './serial-executor.ts';

/** One change to local state: first in SQLite, then in the observables that mirror it. */
export interface LocalChange {
  persist: (transaction: SqlExecutor) => Promise<void>;
  publish: () => void;
}

/** Keeps SQLite and its in-memory mirror in step, by running reads and commits one at a time. */
export class LocalState {
  /** While true, commits reject: another `LocalState` may be mirroring the same database. */
  isStopped = false;
  readonly #database: SqliteDatabase;
  readonly #executor = new SerialExecutor();
  #hasRead = false;

  constructor(database: SqliteDatabase) {
    this.#database = database;
  }

  read<Result>(run: (database: SqlExecutor) => Promise<Result>): Promise<Result> {
    return this.#executor.run(async () => {
      if (!this.#hasRead) {
        this.#hasRead = true;
        // The empty transaction queues behind one that a stopped instance has already begun.
        await this.#database.transaction(() => Promise.resolve());
      }
      return run(this.#database);
    });
  }

  /** Persists `changes` in one transaction and then publishes them in one action. */
  commit(...changes: LocalChange[]): Promise<void> {
    return this.#executor.run(async () => {
      await this.#database.transaction(async (transaction) => {
        if (this.isStopped) {
          throw new SessionEndedError('The offline store has stopped');
        }
        for (const change of changes) {
          await change.persist(transaction);
        }
      });
      runInAction(() => changes.forEach((change) => change.publish()));
    });
  }
}
