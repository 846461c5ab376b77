import type { FieldConflict } from '@realtor/domain/sync/merge-edit';
import { makeObservable, observableRef, runInAction } from 'mobx';
import type { LocalChange, LocalState } from './local-state.ts';

/** The conflicts that one mutation met. */
export interface ConflictReport {
  mutationId: string;
  collection: string;
  title: string;
  createdAt: string;
  conflicts: FieldConflict[];
}

/** Keeps the values that lost a conflict, newest first, until the user dismisses them. */
export class ConflictLog {
  reports: readonly ConflictReport[] = [];
  readonly #localState: LocalState;

  constructor(localState: LocalState) {
    this.#localState = localState;
    makeObservable(this, { reports: observableRef });
  }

  load(): Promise<void> {
    return this.#localState.read(async (database) => {
      const rows = await database.query<{ report: string }>(
        'SELECT report FROM conflict_reports ORDER BY rowid DESC',
      );
      runInAction(() => {
        this.reports = rows.map((row) => JSON.parse(row.report));
      });
    });
  }

  prepareAddition(report: ConflictReport): LocalChange {
    return {
      persist: async (transaction) => {
        await transaction.query('REPLACE INTO conflict_reports VALUES (?, ?)', [
          report.mutationId,
          JSON.stringify(report),
        ]);
      },
      publish: () => {
        this.reports = [report, ...this.reports];
      },
    };
  }

  dismiss(mutationId: string): Promise<void> {
    return this.#localState.commit({
      persist: async (transaction) => {
        await transaction.query('DELETE FROM conflict_reports WHERE mutation_id = ?', [mutationId]);
      },
      publish: () => {
        this.reports = this.reports.filter((report) => report.mutationId !== mutationId);
      },
    });
  }
}
