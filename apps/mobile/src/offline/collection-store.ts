import type { StaffMember } from '@realtor/domain/staff/staff-member';
import type { RecordId, SyncedRecord } from '@realtor/domain/sync/collection';
import { computed, type IComputedValue } from 'mobx';
import type { CollectionDefinition, ListEntry, Mutation, QueuedMutation } from './collection-definition.ts';
import { mergeEntries } from './list-entries.ts';
import { isPending, type MutationQueue } from './mutation-queue.ts';
import type { RecordCache } from './record-cache.ts';

export interface RecordView<Item, Change extends Mutation> {
  /** With pending mutations applied. Null when the phone does not hold the record. */
  record: Item | null;
  /** The record's pending and failed mutations, oldest first. */
  mutations: QueuedMutation<Change>[];
}

/** One collection as screens see it: the cached server records with pending mutations applied on top. */
export class CollectionStore<
  Item extends SyncedRecord = SyncedRecord,
  Summary = unknown,
  Change extends Mutation = Mutation,
> {
  readonly definition: CollectionDefinition<Item, Summary, Change>;
  readonly cache: RecordCache<Item, Summary>;
  readonly #queue: MutationQueue;
  readonly #user: StaffMember;
  readonly #views = new Map<RecordId, IComputedValue<RecordView<Item, Change> | null>>();
  // keepAlive gives the same array to callers outside a reaction, which React compares by identity.
  readonly #entries = computed(() => this.#applyToEntries(this.cache.entries ?? this.cache.firstEntries), {
    keepAlive: true,
  });

  constructor(cache: RecordCache<Item, Summary>, queue: MutationQueue, user: StaffMember) {
    this.definition = cache.definition;
    this.cache = cache;
    this.#queue = queue;
    this.#user = user;
  }

  /** Sorted. Null until `loadEntries` has finished. */
  get entries(): readonly ListEntry<Summary>[] | null {
    return this.cache.entries && this.#entries.get();
  }

  /** Like `entries`, but the start of the list while the rest is loading. */
  get loadedEntries(): readonly ListEntry<Summary>[] {
    return this.#entries.get();
  }

  async loadEntries(): Promise<void> {
    await this.#queue.load();
    await Promise.all(this.#getMutations().map(({ change }) => this.cache.loadRecord(change.recordId)));
    await this.cache.loadEntries();
  }

  /** Null until `loadRecord` has finished for `id`. */
  getView(id: RecordId): RecordView<Item, Change> | null {
    const view = this.#views.get(id) ?? computed(() => this.#computeView(id), { keepAlive: true });
    this.#views.set(id, view);
    return view.get();
  }

  /** Returns the record with pending mutations applied, and keeps it current in memory from then on. */
  async loadRecord(id: RecordId): Promise<Item | null> {
    await this.#queue.load();
    await this.cache.loadRecord(id);
    return this.getView(id)?.record ?? null;
  }

  #getMutations(): QueuedMutation<Change>[] {
    return this.#queue.mutations.filter(
      (mutation): mutation is QueuedMutation<Change> => mutation.collection === this.definition.contract.name,
    );
  }

  #applyMutation(record: Item | null, { change, createdAt }: QueuedMutation<Change>): Item | null {
    return this.definition.mutations?.applyMutation(record, change, { user: this.#user, createdAt }) ?? null;
  }

  #computeView(id: RecordId): RecordView<Item, Change> | null {
    let record = this.cache.records.get(id);
    if (record === undefined) {
      return null;
    }
    const mutations = this.#getMutations().filter(({ change }) => change.recordId === id);
    for (const mutation of mutations.filter(isPending)) {
      record = this.#applyMutation(record, mutation);
    }
    return { record, mutations };
  }

  #applyToEntries(entries: readonly ListEntry<Summary>[]): readonly ListEntry<Summary>[] {
    const changedRecords = new Map<RecordId, Item | null>();
    for (const mutation of this.#getMutations().filter(isPending)) {
      const { recordId } = mutation.change;
      const records = changedRecords.has(recordId) ? changedRecords : this.cache.records;
      changedRecords.set(recordId, this.#applyMutation(records.get(recordId) ?? null, mutation));
    }
    const upserts = [...changedRecords.values()].flatMap((record) =>
      record ? [this.cache.createEntry(record)] : [],
    );
    const deletedIds = [...changedRecords.keys()].filter((id) => changedRecords.get(id) === null);
    return mergeEntries(entries, { upserts, deletedIds }, this.definition.sortOrder);
  }
}
