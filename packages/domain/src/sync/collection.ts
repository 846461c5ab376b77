import { type Type, type } from 'arktype';
import type { Endpoint } from '../api/endpoint.ts';
import { emptySchema } from '../validation/field-schemas.ts';

export const MAX_BATCH_SIZE = 500;

export type RecordId = string | number;

/** `revision` changes whenever the record or one of its children does. Only equality is meaningful. */
export interface SyncedRecord<Id extends RecordId = RecordId> {
  id: Id;
  revision: number;
}

const manifestSchema = type({ entries: type({ id: 'string | number', revision: 'number' }).array() });

/** The two endpoints through which a phone mirrors a collection. */
export interface CollectionContract<Item extends SyncedRecord = SyncedRecord> {
  name: string;
  idSchema: { assert: (id: unknown) => Item['id'] };
  recordSchema: { infer: Item };
  manifestEndpoint: Endpoint & { input: typeof emptySchema; output: typeof manifestSchema };
  batchEndpoint: Endpoint & { input: Type<{ ids: RecordId[] }>; output: Type<{ records: SyncedRecord[] }> };
}

/** `name` is the path segment of the endpoints and the first argument of the `notify_record_change` trigger. */
export function defineCollection<Item extends SyncedRecord>(
  name: string,
  idSchema: type.Any<RecordId> & { assert: (id: unknown) => NoInfer<Item>['id'] },
  recordSchema: type.Any<SyncedRecord> & { infer: Item },
): CollectionContract<Item> {
  const anyIdSchema: type.Any<RecordId> = idSchema;
  const anyRecordSchema: type.Any<SyncedRecord> = recordSchema;
  return {
    name,
    idSchema,
    recordSchema,
    manifestEndpoint: {
      method: 'GET',
      path: `/sync/${name}/manifest`,
      summary: `List the id and revision of the caller's ${name}; 304 when If-None-Match is "<count>-<revision sum>"`,
      input: emptySchema,
      output: manifestSchema,
    },
    batchEndpoint: {
      method: 'POST',
      path: `/sync/${name}/batch`,
      summary: `Read ${name} by id, omitting those that are not in the caller's manifest`,
      input: type({ ids: anyIdSchema.array().atMostLength(MAX_BATCH_SIZE), '+': 'reject' }),
      output: type({ records: anyRecordSchema.array() }),
    },
  };
}

/** Identifies the content of a manifest. Revisions are random, so any change alters the sum. */
export function formatManifestEtag(totals: { recordCount: number; revisionSum: number }): string {
  return `"${totals.recordCount}-${totals.revisionSum}"`;
}
