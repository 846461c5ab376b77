import { type Caller, serializeCallerIdEntries } from '@realtor/domain/caller-id/entries';
import { type } from 'arktype';
import { makeObservable, observableRef, runInAction } from 'mobx';
import { createContext } from 'react';
import type { Adapters } from '../../adapters/adapters.ts';
import type { SqliteDatabase } from '../../adapters/sqlite.ts';
import { deleteValue, readValue, writeValue } from '../../offline/key-values.ts';
import { SerialExecutor } from '../../offline/serial-executor.ts';
import { useRequiredContext } from '../../required-context.ts';

const HASH_KEY = 'caller-id-hash';
const MAX_ATTEMPT_COUNT = 3;
const RETRY_DELAY_MS = 2000;
const hashSchema = type('string');

/** Keeps the system's list of callers current. It reloads one list at a time, and only one that has changed. */
export class CallerIdStore {
  /** True when the system refused the last list. The next launch or change tries again. */
  hasFailed = false;
  readonly #adapters: Pick<Adapters, 'callerId' | 'hashText'>;
  readonly #deviceDatabase: SqliteDatabase;
  readonly #executor = new SerialExecutor();

  constructor(adapters: Pick<Adapters, 'callerId' | 'hashText'>, deviceDatabase: SqliteDatabase) {
    this.#adapters = adapters;
    this.#deviceDatabase = deviceDatabase;
    makeObservable(this, { hasFailed: observableRef });
  }

  /** Never rejects: a failure sets `hasFailed`. */
  replaceCallers(callers: readonly Caller[]): Promise<void> {
    return this.#executor
      .run(() => this.#replaceIfChanged(serializeCallerIdEntries(callers)))
      .then(
        () => this.#setHasFailed(false),
        () => this.#setHasFailed(true),
      );
  }

  async #replaceIfChanged(entries: string): Promise<void> {
    const hash = await this.#adapters.hashText(entries);
    if (hash === (await readValue(this.#deviceDatabase, HASH_KEY, hashSchema))) {
      return;
    }
    // A failed reload leaves the system's list unknown.
    await deleteValue(this.#deviceDatabase, HASH_KEY);
    for (
      let attemptCount = 1;
      (await this.#adapters.callerId.replaceEntries(entries)) === 'busy';
      attemptCount += 1
    ) {
      if (attemptCount === MAX_ATTEMPT_COUNT) {
        throw new Error(`The system was still loading caller ID after ${MAX_ATTEMPT_COUNT} attempts`);
      }
      await new Promise<void>((resolve) => setTimeout(resolve, RETRY_DELAY_MS));
    }
    await writeValue(this.#deviceDatabase, HASH_KEY, hash);
  }

  #setHasFailed(hasFailed: boolean): void {
    runInAction(() => {
      this.hasFailed = hasFailed;
    });
  }
}

export const CallerIdContext = createContext<CallerIdStore | null>(null);

export function useCallerId(): CallerIdStore {
  return useRequiredContext(CallerIdContext, 'CallerIdContext');
}
