import type { StaffMember } from '@realtor/domain/staff/staff-member';
import type { CollectionContract, SyncedRecord } from '@realtor/domain/sync/collection';
import type { NetworkAdapter } from '../adapters/network.ts';
import type { SqliteDatabase } from '../adapters/sqlite.ts';
import type { ApiClient } from '../api/api-client.ts';
import { ConnectionError, SessionEndedError } from '../api/failures.ts';
import type { Clock } from './clock.ts';
import type { CollectionDefinition, Mutation } from './collection-definition.ts';
import { CollectionStore } from './collection-store.ts';
import { ConflictLog, type ConflictReport } from './conflict-log.ts';
import { LiveConnection } from './live-connection.ts';
import { LocalState } from './local-state.ts';
import { getSendableMutations, MutationQueue } from './mutation-queue.ts';
import { MutationSender } from './mutation-sender.ts';
import { RecordCache } from './record-cache.ts';
import { SerialExecutor } from './serial-executor.ts';
import { SyncLoop } from './sync-loop.ts';

export interface OfflineStoreDependencies {
  user: StaffMember;
  api: ApiClient;
  database: SqliteDatabase;
  network: Pick<NetworkAdapter, 'apiUrl' | 'openSocket'>;
  clock: Clock;
  createId: () => string;
  /** Pulled in this order. */
  collections: CollectionDefinition[];
  /** The user has to sign in again: the cache can be read, and nothing is sent or queued. */
  isReadOnly: boolean;
  onConflict: (report: ConflictReport) => void;
}

/** The cache, the mutation queue and their synchronization for one signed-in user. */
export class OfflineStore {
  readonly queue: MutationQueue;
  readonly conflictLog: ConflictLog;
  readonly loop: SyncLoop;
  readonly live: LiveConnection;
  readonly isReadOnly: boolean;
  readonly #dependencies: OfflineStoreDependencies;
  readonly #localState: LocalState;
  readonly #stores: CollectionStore[];
  readonly #enqueueExecutor = new SerialExecutor();

  constructor(dependencies: OfflineStoreDependencies) {
    const { user, api, database, network, clock, collections, onConflict } = dependencies;
    const localState = new LocalState(database);
    const queue = new MutationQueue(localState);
    const conflictLog = new ConflictLog(localState);
    const caches = collections.map((definition) => new RecordCache(definition, localState));
    const getCache = (name: string): RecordCache => this.getStoreByName(name).cache;
    const sender = new MutationSender({ api, clock, localState, queue, conflictLog, getCache, onConflict });

    this.#dependencies = dependencies;
    this.#localState = localState;
    this.#stores = caches.map((cache) => new CollectionStore(cache, queue, user));
    this.isReadOnly = dependencies.isReadOnly;
    this.queue = queue;
    this.conflictLog = conflictLog;
    this.loop = new SyncLoop({ api, clock, sender, caches });
    this.live = new LiveConnection({
      network,
      api,
      clock,
      onRecordChange: (name, id) => {
        // A newer server may announce a collection that this app does not hold.
        const cache = caches.find(({ definition }) => definition.contract.name === name);
        if (cache) {
          void this.loop.fetchRecord(cache, id);
        }
      },
      onStateChange: () => void this.loop.sync(),
      onError: (error) => this.loop.reportFailure(error),
    });
  }

  /** Reads the queue and allows syncing. `resume` then connects. */
  async start(): Promise<void> {
    this.#localState.isStopped = false;
    if (!this.isReadOnly) {
      this.loop.start();
    }
    await this.queue.load();
    await this.conflictLog.load();
  }

  stop(): void {
    this.live.close();
    this.loop.stop();
    this.#localState.isStopped = true;
  }

  /** Call when the app is in the foreground and when the network returns. */
  resume(): void {
    if (!this.isReadOnly) {
      this.live.open();
      void this.loop.sync();
    }
  }

  getStoreByName(name: string): CollectionStore {
    const store = this.#stores.find(({ definition }) => definition.contract.name === name);
    if (!store) {
      throw new Error(`Collection ${name} is not in the list that was passed to OfflineStore`);
    }
    return store;
  }

  getStore<Item extends SyncedRecord, Summary, Change extends Mutation>(
    definition: CollectionDefinition<Item, Summary, Change>,
  ): CollectionStore<Item, Summary, Change> {
    // oxlint-disable-next-line typescript/consistent-type-assertions -- the store was built from this definition
    return this.getStoreByName(definition.contract.name) as CollectionStore<Item, Summary, Change>;
  }

  /** Resolves once `change` is saved in SQLite and visible in the stores. It is sent in the background. */
  async enqueue<Item extends SyncedRecord, Summary, Change extends Mutation>(
    definition: CollectionDefinition<Item, Summary, Change>,
    change: NoInfer<Change>,
  ): Promise<void> {
    const { user, clock, createId } = this.#dependencies;
    const { contract, mutations: rules } = definition;
    this.#assertWritable();
    if (!rules) {
      throw new Error(`Collection ${contract.name} has no mutations`);
    }
    const createdAt = clock.getNow().toISOString();
    await this.#enqueueExecutor.run(async () => {
      const record = await this.getStore(definition).loadRecord(change.recordId);
      const titledRecord = rules.applyMutation(record, change, { user, createdAt }) ?? record;
      const title = titledRecord ? rules.getTitle(titledRecord) : '';
      const collection = contract.name;
      await this.queue.add({ id: createId(), collection, title, createdAt, change, errorCode: null });
    });
    void this.loop.push();
  }

  async retry(mutationId: string): Promise<void> {
    this.#assertWritable();
    await this.queue.setErrorCode(mutationId, null);
    await this.loop.push();
  }

  async discard(mutationId: string): Promise<void> {
    this.#assertWritable();
    await this.#localState.commit(this.queue.prepareRemoval(mutationId));
    await this.loop.push();
  }

  /**
   * Runs an online-only write to a record or its children after the record's pending mutations, and then
   * updates the cached record. Rejects without calling `write` when those mutations cannot be delivered.
   */
  async writeOnline<Result>(
    contract: CollectionContract,
    recordId: string,
    write: () => Promise<Result>,
  ): Promise<Result> {
    this.#assertWritable();
    await this.loop.push();
    if (getSendableMutations(this.queue.mutations).some(({ change }) => change.recordId === recordId)) {
      throw this.loop.lastError ?? new ConnectionError(`Record ${recordId} has undelivered mutations`);
    }
    const result = await write();
    await this.loop.fetchRecord(this.getStoreByName(contract.name).cache, recordId);
    return result;
  }

  #assertWritable(): void {
    if (this.isReadOnly) {
      throw new SessionEndedError('The cache is read-only until the user signs in again');
    }
  }
}
