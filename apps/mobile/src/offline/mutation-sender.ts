import { ApiError } from '@realtor/domain/api/api-error';
import type { SyncedRecord } from '@realtor/domain/sync/collection';
import { calculateAgeMs, type MutationReply } from '@realtor/domain/sync/queued-mutation';
import type { ApiClient } from '../api/api-client.ts';
import { isTransientFailure } from '../api/failures.ts';
import type { Clock } from './clock.ts';
import type { QueuedMutation } from './collection-definition.ts';
import type { ConflictLog, ConflictReport } from './conflict-log.ts';
import type { LocalState } from './local-state.ts';
import { getSendableMutations, type MutationQueue } from './mutation-queue.ts';
import type { RecordCache } from './record-cache.ts';

export const MAX_SERVER_ERROR_COUNT = 5;
const RETRIED_STATUSES = new Set([401, 429]);

interface MutationSenderDependencies {
  api: ApiClient;
  clock: Clock;
  localState: LocalState;
  queue: MutationQueue;
  conflictLog: ConflictLog;
  getCache: (collection: string) => RecordCache;
  onConflict: (report: ConflictReport) => void;
}

function isMutationReply(reply: unknown): reply is MutationReply<SyncedRecord> {
  return typeof reply === 'object' && reply !== null && 'record' in reply && 'conflicts' in reply;
}

/** Delivers the mutation queue in order. */
export class MutationSender {
  readonly #dependencies: MutationSenderDependencies;
  /** Consecutive 500 replies to the mutation at the head of the queue. */
  #serverErrorCount = 0;

  constructor(dependencies: MutationSenderDependencies) {
    this.#dependencies = dependencies;
  }

  /** Resolves when nothing is left to send. Rejects when the next mutation must be retried later. */
  async sendAll(): Promise<void> {
    const { queue } = this.#dependencies;
    await queue.load();
    let [mutation] = getSendableMutations(queue.mutations);
    while (mutation) {
      try {
        await this.#send(mutation);
      } catch (error) {
        await this.#markFailedOrRethrow(mutation, error);
      }
      this.#serverErrorCount = 0;
      [mutation] = getSendableMutations(queue.mutations);
    }
  }

  async #send({ id, collection, title, createdAt, change }: QueuedMutation): Promise<void> {
    const { api, clock, localState, queue, conflictLog, getCache, onConflict } = this.#dependencies;
    const cache = getCache(collection);
    const endpoint = cache.definition.mutations?.getEndpoint(change);
    if (!endpoint) {
      throw new Error(`Collection ${collection} has no endpoint for mutation kind ${change.kind}`);
    }
    const input = { ...change.input, ageMs: calculateAgeMs(new Date(createdAt), clock.getNow()) };
    const reply = await api.call(endpoint, input, { idempotencyKey: id, maxAttemptCount: 1 });
    if (!isMutationReply(reply)) {
      throw new Error(`${endpoint.method} ${endpoint.path} did not return a MutationReply`);
    }

    const { record, conflicts } = reply;
    const reports = conflicts.length > 0 ? [{ mutationId: id, collection, title, createdAt, conflicts }] : [];
    await localState.commit(
      cache.prepareReplacement([change.recordId], record ? [record] : []),
      queue.prepareRemoval(id),
      ...reports.map((report) => conflictLog.prepareAddition(report)),
    );
    reports.forEach((report) => onConflict(report));
  }

  async #markFailedOrRethrow(mutation: QueuedMutation, error: unknown): Promise<void> {
    if (!(error instanceof ApiError) || isTransientFailure(error) || RETRIED_STATUSES.has(error.status)) {
      this.#serverErrorCount = 0;
      throw error;
    }
    if (error.status >= 500) {
      this.#serverErrorCount += 1;
      if (this.#serverErrorCount < MAX_SERVER_ERROR_COUNT) {
        throw error;
      }
    }
    await this.#dependencies.queue.setErrorCode(mutation.id, error.code);
  }
}
