import { makeObservable, observableRef, runInAction } from 'mobx';
import type { Mutation, QueuedMutation } from './collection-definition.ts';
import type { LocalChange, LocalState } from './local-state.ts';

export type SyncState = 'pending' | 'failed';

export function isPending(mutation: QueuedMutation): boolean {
  return mutation.errorCode === null;
}

/** Returns the mark for a record with these `mutations`, or null when it is in sync. */
export function getSyncState(mutations: readonly QueuedMutation[]): SyncState | null {
  if (mutations.length === 0) {
    return null;
  }
  return mutations.every(isPending) ? 'pending' : 'failed';
}

/** Returns the pending mutations that can be sent: those that depend on no failed or waiting create. */
export function getSendableMutations(mutations: readonly QueuedMutation[]): QueuedMutation[] {
  const uncreatedIds = new Set<string>();
  const sendable: QueuedMutation[] = [];
  for (const mutation of mutations) {
    const { kind, recordId, dependsOn = [] } = mutation.change;
    if (isPending(mutation) && ![recordId, ...dependsOn].some((id) => uncreatedIds.has(id))) {
      sendable.push(mutation);
    } else if (kind === 'create') {
      uncreatedIds.add(recordId);
    }
  }
  return sendable;
}

/** The changes that the server has not accepted yet, oldest first. */
export class MutationQueue {
  mutations: readonly QueuedMutation[] = [];
  readonly #localState: LocalState;
  #isLoaded = false;

  constructor(localState: LocalState) {
    this.#localState = localState;
    makeObservable(this, { mutations: observableRef });
  }

  load(): Promise<void> {
    return this.#localState.read(async (database) => {
      if (this.#isLoaded) {
        return;
      }
      const rows = await database.query<Omit<QueuedMutation, 'change'> & { change: string }>(
        `SELECT id, collection, title, created_at AS createdAt, change, error_code AS errorCode
         FROM pending_mutations ORDER BY position`,
      );
      runInAction(() => {
        this.mutations = rows.map((row) => ({ ...row, change: JSON.parse(row.change) }));
      });
      this.#isLoaded = true;
    });
  }

  add(mutation: QueuedMutation): Promise<void> {
    const { id, collection, title, createdAt } = mutation;
    const changeJson = JSON.stringify(mutation.change);
    // The round trip drops undefined fields, so the mutation reads the same before and after a restart.
    const change: Mutation = JSON.parse(changeJson);
    return this.#localState.commit({
      persist: async (transaction) => {
        await transaction.query(
          'INSERT INTO pending_mutations (id, collection, title, created_at, change) VALUES (?, ?, ?, ?, ?)',
          [id, collection, title, createdAt, changeJson],
        );
      },
      publish: () => {
        this.mutations = [...this.mutations, { ...mutation, change }];
      },
    });
  }

  /** Marks a mutation failed, or pending again when `errorCode` is null. */
  setErrorCode(id: string, errorCode: string | null): Promise<void> {
    return this.#localState.commit({
      persist: async (transaction) => {
        await transaction.query('UPDATE pending_mutations SET error_code = ? WHERE id = ?', [errorCode, id]);
      },
      publish: () => {
        this.mutations = this.mutations.map((mutation) =>
          mutation.id === id ? { ...mutation, errorCode } : mutation,
        );
      },
    });
  }

  prepareRemoval(id: string): LocalChange {
    return {
      persist: async (transaction) => {
        await transaction.query('DELETE FROM pending_mutations WHERE id = ?', [id]);
      },
      publish: () => {
        this.mutations = this.mutations.filter((mutation) => mutation.id !== id);
      },
    };
  }
}
