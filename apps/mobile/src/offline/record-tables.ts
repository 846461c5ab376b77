import { formatManifestEtag, type RecordId, type SyncedRecord } from '@realtor/domain/sync/collection';
import type { SqlExecutor, SqlValue } from '../adapters/sqlite.ts';
import type { CollectionDefinition, ListEntry } from './collection-definition.ts';

const NO_LIMIT = -1;

interface RecordChanges<Item = SyncedRecord, Summary = unknown> {
  upserts: { record: Item; entry: ListEntry<Summary> }[];
  deletedIds: RecordId[];
}

export async function readEtag(database: SqlExecutor, collection: string): Promise<string> {
  const [totals = { recordCount: 0, revisionSum: 0 }] = await database.query<{
    recordCount: number;
    revisionSum: number;
  }>(
    'SELECT count(*) AS recordCount, total(revision) AS revisionSum FROM list_entries WHERE collection = ?',
    [collection],
  );
  return formatManifestEtag(totals);
}

export function readManifest(database: SqlExecutor, collection: string): Promise<SyncedRecord[]> {
  return database.query('SELECT id, revision FROM list_entries WHERE collection = ?', [collection]);
}

/** Reads the first `limit` entries in list order, or all of them when `limit` is omitted. */
export async function readListEntries<Summary>(
  database: SqlExecutor,
  { contract, sortOrder }: CollectionDefinition,
  limit?: number,
): Promise<ListEntry<Summary>[]> {
  const direction = sortOrder === 'ascending' ? 'ASC' : 'DESC';
  const rows = await database.query<{ entry: string }>(
    `SELECT entry FROM list_entries WHERE collection = ? ORDER BY sort_key ${direction}, id ${direction} LIMIT ?`,
    [contract.name, limit ?? NO_LIMIT],
  );
  return rows.map((row) => JSON.parse(row.entry));
}

export async function readRecord<Item>(
  database: SqlExecutor,
  collection: string,
  id: RecordId,
): Promise<Item | null> {
  const [row] = await database.query<{ record: string }>(
    'SELECT record FROM records WHERE collection = ? AND id = ?',
    [collection, id],
  );
  return row ? JSON.parse(row.record) : null;
}

export async function writeRecordChanges(
  transaction: SqlExecutor,
  collection: string,
  { upserts, deletedIds }: RecordChanges,
): Promise<void> {
  if (deletedIds.length > 0) {
    for (const table of ['records', 'list_entries']) {
      await transaction.query(
        `DELETE FROM ${table} WHERE collection = ? AND id IN (SELECT value FROM json_each(?))`,
        [collection, JSON.stringify(deletedIds)],
      );
    }
  }
  if (upserts.length > 0) {
    await replaceRows(
      transaction,
      'records (collection, id, record)',
      upserts.map(({ record }) => [collection, record.id, JSON.stringify(record)]),
    );
    await replaceRows(
      transaction,
      'list_entries (collection, id, revision, sort_key, entry)',
      upserts.map(({ record, entry }) => [
        collection,
        record.id,
        record.revision,
        entry.sortKey,
        JSON.stringify(entry),
      ]),
    );
  }
}

async function replaceRows(transaction: SqlExecutor, target: string, rows: SqlValue[][]): Promise<void> {
  const placeholders = rows.map((row) => `(${row.map(() => '?').join(', ')})`).join(', ');
  await transaction.query(`REPLACE INTO ${target} VALUES ${placeholders}`, rows.flat());
}

/** Distinguishes an empty collection from one that has never been downloaded. */
export async function readHasPulled(database: SqlExecutor, collection: string): Promise<boolean> {
  const rows = await database.query('SELECT 1 FROM pulled_collections WHERE collection = ?', [collection]);
  return rows.length > 0;
}

export async function writeHasPulled(transaction: SqlExecutor, collection: string): Promise<void> {
  await transaction.query('REPLACE INTO pulled_collections VALUES (?)', [collection]);
}
