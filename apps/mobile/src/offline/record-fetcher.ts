import type { RecordId } from '@realtor/domain/sync/collection';
import type { ApiClient } from '../api/api-client.ts';
import type { RecordCache } from './record-cache.ts';

/** Compares `cache` with the server's manifest, deletes the unlisted records and returns the ids to fetch. */
export async function reconcileManifest(api: ApiClient, cache: RecordCache): Promise<RecordId[]> {
  const { manifestEndpoint } = cache.definition.contract;
  const manifest = await api.callIfModified(manifestEndpoint, {}, await cache.readEtag());
  if (manifest === null) {
    return [];
  }
  const cachedRevisions = new Map((await cache.readManifest()).map(({ id, revision }) => [id, revision]));
  const listedIds = new Set(manifest.entries.map(({ id }) => id));
  const unlistedIds = [...cachedRevisions.keys()].filter((id) => !listedIds.has(id));
  if (unlistedIds.length > 0) {
    await cache.replace(unlistedIds, []);
  }
  return manifest.entries
    .filter(({ id, revision }) => cachedRevisions.get(id) !== revision)
    .map(({ id }) => id);
}

/** Stores the server's version of each of `ids`, and deletes those that the server omits. */
export async function fetchBatch(api: ApiClient, cache: RecordCache, ids: RecordId[]): Promise<void> {
  const { records } = await api.call(
    cache.definition.contract.batchEndpoint,
    { ids },
    { maxAttemptCount: 1 },
  );
  await cache.replace(ids, records);
}

export function splitIntoBatches(ids: RecordId[], batchSize: number): RecordId[][] {
  return Array.from({ length: Math.ceil(ids.length / batchSize) }, (_value, index) =>
    ids.slice(index * batchSize, (index + 1) * batchSize),
  );
}
