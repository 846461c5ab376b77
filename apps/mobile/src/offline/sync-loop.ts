import type { RecordId } from '@realtor/domain/sync/collection';
import { makeObservable, observableRef, runInAction } from 'mobx';
import type { ApiClient } from '../api/api-client.ts';
import { ConnectionError, isTransientFailure, SessionEndedError } from '../api/failures.ts';
import type { Clock } from './clock.ts';
import type { MutationSender } from './mutation-sender.ts';
import type { RecordCache } from './record-cache.ts';
import { fetchBatch, reconcileManifest, splitIntoBatches } from './record-fetcher.ts';
import { RetryTimer } from './retry-timer.ts';
import { SerialExecutor } from './serial-executor.ts';

interface SyncLoopDependencies {
  api: ApiClient;
  clock: Clock;
  sender: MutationSender;
  caches: RecordCache[];
}

/**
 * Pushes and pulls. Each exchange with the server, with the storing of its reply, is one step, and steps
 * never overlap, so an older reply cannot overwrite a newer one. No method rejects: a failure is kept in
 * `lastError` and schedules another sync.
 */
export class SyncLoop {
  /** Null when the last sync succeeded. */
  lastError: unknown = null;
  isOffline = false;
  lastSyncedAt: Date | null = null;
  readonly #dependencies: SyncLoopDependencies;
  readonly #steps = new SerialExecutor();
  readonly #syncs = new SerialExecutor();
  readonly #retryTimer: RetryTimer;
  readonly #pullTimes = new Map<RecordCache, Date>();
  readonly #changedIds = new Map<RecordCache, Set<RecordId>>();
  #failureCount = 0;
  #isRunning = false;

  constructor(dependencies: SyncLoopDependencies) {
    this.#dependencies = dependencies;
    this.#retryTimer = new RetryTimer(dependencies.clock, () => void this.sync());
    makeObservable(this, { lastError: observableRef, isOffline: observableRef, lastSyncedAt: observableRef });
  }

  /** True when the last sync failed for a reason other than the connection. */
  get hasUnexpectedError(): boolean {
    return this.lastError !== null && !isTransientFailure(this.lastError);
  }

  start(): void {
    this.#isRunning = true;
  }

  stop(): void {
    this.#isRunning = false;
    this.#retryTimer.reset();
  }

  /** Pushes, then pulls even when the push is stalled. */
  sync(): Promise<void> {
    return this.#syncs.runCoalesced('sync', async () => {
      const initialFailureCount = this.#failureCount;
      await this.push();
      await this.#attempt(() => this.#pullAll());
      if (this.#isRunning && this.#failureCount === initialFailureCount) {
        this.#retryTimer.reset();
        runInAction(() => {
          this.lastError = null;
          this.lastSyncedAt = this.#dependencies.clock.getNow();
        });
      }
    });
  }

  /** Syncs without regard to `minPullIntervalMs`. */
  refresh(): Promise<void> {
    this.#pullTimes.clear();
    return this.sync();
  }

  push(): Promise<void> {
    return this.#steps.runCoalesced('push', () => this.#attempt(() => this.#dependencies.sender.sendAll()));
  }

  /** Fetches one record. Ids that arrive before the fetch starts share its batches. */
  fetchRecord(cache: RecordCache, id: RecordId): Promise<void> {
    const ids = (this.#changedIds.get(cache) ?? new Set()).add(id);
    this.#changedIds.set(cache, ids);
    return this.#steps.runCoalesced(`fetch ${cache.definition.contract.name}`, () => {
      this.#changedIds.delete(cache);
      return this.#attempt(async () => {
        for (const batch of splitIntoBatches([...ids], cache.definition.batchSize)) {
          await fetchBatch(this.#dependencies.api, cache, batch);
        }
      });
    });
  }

  reportFailure(error: unknown): void {
    this.#failureCount += 1;
    if (!this.#isRunning || error instanceof SessionEndedError) {
      return;
    }
    runInAction(() => {
      this.lastError = error;
      this.isOffline ||= isTransientFailure(error);
    });
    this.#retryTimer.schedule();
  }

  async #attempt(work: () => Promise<void>): Promise<void> {
    try {
      if (this.#isRunning) {
        await work();
      }
    } catch (error) {
      this.reportFailure(error);
    }
  }

  async #pullAll(): Promise<void> {
    for (const cache of this.#dependencies.caches.filter((candidate) => this.#isPullDue(candidate))) {
      try {
        await this.#pull(cache);
      } catch (error) {
        // Without a connection the other collections would each wait for a timeout.
        if (error instanceof ConnectionError || !this.#isRunning) {
          throw error;
        }
        this.reportFailure(error);
      }
    }
  }

  #isPullDue(cache: RecordCache): boolean {
    const pulledAt = this.#pullTimes.get(cache);
    const elapsedMs = pulledAt ? this.#dependencies.clock.getNow().getTime() - pulledAt.getTime() : Infinity;
    return Math.abs(elapsedMs) >= (cache.definition.minPullIntervalMs ?? 0);
  }

  /** Each batch is its own step, so that a push or a live update need not wait for a long download. */
  async #pull(cache: RecordCache): Promise<void> {
    const { api, clock } = this.#dependencies;
    const staleIds = await this.#steps.run(() => reconcileManifest(api, cache));
    runInAction(() => {
      this.isOffline = false;
    });
    for (const batch of splitIntoBatches(staleIds, cache.definition.batchSize)) {
      await this.#steps.run(() => fetchBatch(api, cache, batch));
    }
    await cache.markPulled();
    this.#pullTimes.set(cache, clock.getNow());
  }
}
