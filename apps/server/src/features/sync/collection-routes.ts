import {
  type CollectionContract,
  formatManifestEtag,
  type SyncedRecord,
} from '@realtor/domain/sync/collection';
import { type Expression, sql } from 'kysely';
import type { Database } from '../../database/database.ts';
import type { Router } from '../../http/router.ts';
import type { AuthenticatedUser } from '../auth/authenticate.ts';

interface CollectionSource<Item extends SyncedRecord> {
  /** Builds the query for `id` and `revision` of every record that `user` should hold. */
  selectManifest: (database: Database, user: AuthenticatedUser) => Expression<SyncedRecord>;
  /** Reads those of `ids` that the manifest of `user` lists. All queries on `snapshot` see one state. */
  readRecords: (snapshot: Database, user: AuthenticatedUser, ids: Item['id'][]) => Promise<Item[]>;
}

/** Serves the manifest and batch endpoints of `contract`. */
export function addCollectionRoutes<Item extends SyncedRecord>(
  router: Router,
  database: Database,
  contract: CollectionContract<Item>,
  { selectManifest, readRecords }: CollectionSource<NoInfer<Item>>,
): void {
  router.addRoute(contract.manifestEndpoint, async ({ user, request, reply }) => {
    const manifest = selectManifest(database, user);
    if (request.headers['if-none-match'] === (await readManifestEtag(database, manifest))) {
      reply.status(304);
      return { entries: [] };
    }
    const { rows } = await sql<SyncedRecord>`SELECT id, revision FROM ${manifest} manifest`.execute(database);
    return { entries: rows };
  });

  router.addRoute(contract.batchEndpoint, async ({ input, user }) => {
    const ids = input.ids.map((id) => contract.idSchema.assert(id));
    if (ids.length === 0) {
      return { records: [] };
    }
    const records = await database
      .transaction()
      .setIsolationLevel('repeatable read')
      .execute((snapshot) => readRecords(snapshot, user, ids));
    return { records };
  });
}

async function readManifestEtag(database: Database, manifest: Expression<SyncedRecord>): Promise<string> {
  const totals = await database
    .selectFrom(sql<SyncedRecord>`${manifest}`.as('manifest'))
    .select([
      sql<number>`count(*)`.as('recordCount'),
      sql<number>`coalesce(sum(revision), 0)`.as('revisionSum'),
    ])
    .executeTakeFirstOrThrow();
  return formatManifestEtag(totals);
}
