import type { RecordId, SyncedRecord } from '@realtor/domain/sync/collection';
import { makeObservable, observable, observableRef, runInAction } from 'mobx';
import type { CollectionDefinition, ListEntry } from './collection-definition.ts';
import { mergeEntries } from './list-entries.ts';
import type { LocalChange, LocalState } from './local-state.ts';
import {
  readEtag,
  readHasPulled,
  readListEntries,
  readManifest,
  readRecord,
  writeHasPulled,
  writeRecordChanges,
} from './record-tables.ts';

const FIRST_PAGE_SIZE = 50;

/** The server's records of one collection, as last received. They enter memory on demand. */
export class RecordCache<Item extends SyncedRecord = SyncedRecord, Summary = unknown> {
  /** Null until `loadEntries` has finished. */
  entries: readonly ListEntry<Summary>[] | null = null;
  /** The start of the list, which a screen can show while `loadEntries` reads the rest. */
  firstEntries: readonly ListEntry<Summary>[] = [];
  hasPulled = false;
  /** Has a key for each record that `loadRecord` has read; the value is null for an absent record. */
  readonly records = observable.map<RecordId, Item | null>([], { deep: false });
  readonly definition: CollectionDefinition<Item, Summary>;
  readonly #localState: LocalState;
  readonly #name: string;

  constructor(definition: CollectionDefinition<Item, Summary>, localState: LocalState) {
    this.definition = definition;
    this.#localState = localState;
    this.#name = definition.contract.name;
    makeObservable(this, { entries: observableRef, firstEntries: observableRef, hasPulled: observableRef });
  }

  loadEntries(): Promise<void> {
    return this.#localState.read(async (database) => {
      if (this.entries === null) {
        const firstEntries = await readListEntries<Summary>(database, this.definition, FIRST_PAGE_SIZE);
        runInAction(() => {
          this.firstEntries = firstEntries;
        });
        const entries = await readListEntries<Summary>(database, this.definition);
        const hasPulled = await readHasPulled(database, this.#name);
        runInAction(() => {
          this.entries = entries;
          this.hasPulled = hasPulled;
        });
      }
    });
  }

  loadRecord(id: RecordId): Promise<void> {
    return this.#localState.read(async (database) => {
      if (!this.records.has(id)) {
        const record = await readRecord<Item>(database, this.#name, id);
        const hasPulled = await readHasPulled(database, this.#name);
        runInAction(() => {
          this.records.set(id, record);
          this.hasPulled = hasPulled;
        });
      }
    });
  }

  readEtag(): Promise<string> {
    return this.#localState.read((database) => readEtag(database, this.#name));
  }

  readManifest(): Promise<SyncedRecord[]> {
    return this.#localState.read((database) => readManifest(database, this.#name));
  }

  createEntry(record: Item): ListEntry<Summary> {
    return { id: record.id, ...this.definition.summarize(record) };
  }

  /** Stores `records`, and deletes each of `ids` that is not among them. */
  prepareReplacement(ids: RecordId[], records: Item[]): LocalChange {
    const recordsById = new Map<RecordId, Item>(records.map((record) => [record.id, record]));
    const deletedIds = ids.filter((id) => !recordsById.has(id));
    const upserts = records.map((record) => ({ record, entry: this.createEntry(record) }));
    return {
      persist: (transaction) => writeRecordChanges(transaction, this.#name, { upserts, deletedIds }),
      publish: () => {
        const entryChanges = { upserts: upserts.map(({ entry }) => entry), deletedIds };
        this.entries &&= mergeEntries(this.entries, entryChanges, this.definition.sortOrder);
        for (const id of ids.filter((changedId) => this.records.has(changedId))) {
          this.records.set(id, recordsById.get(id) ?? null);
        }
      },
    };
  }

  replace(ids: RecordId[], records: Item[]): Promise<void> {
    return this.#localState.commit(this.prepareReplacement(ids, records));
  }

  async markPulled(): Promise<void> {
    if (!this.hasPulled) {
      await this.#localState.commit({
        persist: (transaction) => writeHasPulled(transaction, this.#name),
        publish: () => {
          this.hasPulled = true;
        },
      });
    }
  }
}
