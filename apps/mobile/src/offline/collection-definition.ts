import type { Endpoint } from '@realtor/domain/api/endpoint';
import type { Language } from '@realtor/domain/formats/language';
import type { StaffMember } from '@realtor/domain/staff/staff-member';
import type { CollectionContract, RecordId, SyncedRecord } from '@realtor/domain/sync/collection';
import type { FieldConflict } from '@realtor/domain/sync/merge-edit';

/** A change to one record, stored as JSON. A feature may add fields that `applyMutation` needs; only `input` is sent. */
export interface Mutation {
  /** While a mutation of kind `create` is failed, the mutations that depend on its record wait. */
  kind: string;
  recordId: string;
  /** The endpoint's input without `ageMs`. */
  input: object;
  /** Ids of other records that `input` refers to and that may not have reached the server. */
  dependsOn?: string[];
}

export interface QueuedMutation<Change extends Mutation = Mutation> {
  /** Also the `Idempotency-Key`. */
  id: string;
  collection: string;
  /** The record's title when the change was made, which outlives access to the record. */
  title: string;
  createdAt: string;
  change: Change;
  /** The API's error code when the mutation has failed, and null while it is pending. */
  errorCode: string | null;
}

export interface MutationContext {
  user: StaffMember;
  /** When the user made the change. */
  createdAt: string;
}

/** What the Sync screen shows. `text` is the user's own content, or empty. */
export interface ChangeDescription {
  label: string;
  text: string;
}

export interface DescriptionContext {
  language: Language;
  getDistrictNames: (districtIds: readonly number[]) => string[];
}

interface MutationRules<Item, Change extends Mutation> {
  /** Each endpoint accepts `queuedFields` and returns a `MutationReply`. */
  getEndpoint(change: Change): Endpoint;
  /**
   * Returns `record` as it will be after `change`; null means absent. Must be pure and idempotent:
   * after a lost response, `record` already contains the change.
   */
  applyMutation(record: Item | null, change: Change, context: MutationContext): Item | null;
  getTitle(record: Item): string;
  describeMutation(change: Change, context: DescriptionContext): ChangeDescription;
  /** Names the field and formats `losingValue`. Needed when an endpoint reports conflicts. */
  describeConflict?(conflict: FieldConflict, context: DescriptionContext): ChangeDescription;
}

/** What a list needs of a record. It is stored at sync time, so lists never parse whole records. */
export interface ListEntry<Summary = unknown> {
  id: RecordId;
  summary: Summary;
  /** Normalized with `normalizeSearchText`. */
  searchText: string;
  /** For records that a search finds by an E.164 phone number or by their own number. */
  phone?: string;
  number?: number | null;
  /** Compared by code unit. */
  sortKey: string;
}

export interface CollectionDefinition<
  Item extends SyncedRecord = SyncedRecord,
  Summary = unknown,
  Change extends Mutation = Mutation,
> {
  contract: CollectionContract<Item>;
  /** Must depend on `record` alone: not on the language or the time. */
  summarize(record: Item): Omit<ListEntry<Summary>, 'id'>;
  sortOrder: 'ascending' | 'descending';
  /** Records per fetch, up to `MAX_BATCH_SIZE`. */
  batchSize: number;
  /** For a large collection without live updates: automatic pulls are at least this far apart. */
  minPullIntervalMs?: number;
  /** Absent for a read-only collection. */
  mutations?: MutationRules<Item, Change>;
}
