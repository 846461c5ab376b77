import { sql } from 'kysely';
import type { Database } from '../../database/database.ts';
import { ListingValidator, readAgentIds, type ValidListing } from './listing-validator.ts';
import { ListingWriter, type WriteCounts } from './listing-writer.ts';
import { Rejection, type SourceRecord } from './source-record.ts';

const BATCH_SIZE = 500;

export interface ImportCounts extends WriteCounts {
  rejectedCount: number;
}

export interface ImportResult extends ImportCounts {
  importId: string;
  /** Why the file could not be read to its end. The records before that point are imported. */
  readError: Error | null;
}

interface ImportOptions {
  /** The owner of each new listing whose record names none. */
  ownerEmail: string;
  reportRejection: (rejection: Rejection) => void;
  reportProgress: (counts: ImportCounts) => void;
}

/** Yields the error that ends `records` instead of throwing it, so that the unfinished batch is still written. */
async function* yieldReadError<Item>(records: AsyncIterable<Item>): AsyncGenerator<Item | Error> {
  try {
    yield* records;
  } catch (error) {
    yield error instanceof Error ? error : new Error(String(error));
  }
}

/** Creates or updates a listing for each valid record, and queues its images. */
export async function importListings(
  database: Database,
  records: AsyncIterable<SourceRecord | Rejection>,
  { ownerEmail, reportRejection, reportProgress }: ImportOptions,
): Promise<ImportResult> {
  const validator = new ListingValidator(await readAgentIds(database));
  const defaultOwnerId = validator.findAgentId(ownerEmail);
  if (defaultOwnerId === undefined) {
    throw new Error(`--owner ${ownerEmail} is not an active agent's address`);
  }
  const writer = new ListingWriter(database, defaultOwnerId);
  const counts: ImportCounts = { createdCount: 0, updatedCount: 0, unchangedCount: 0, rejectedCount: 0 };
  const batch: ValidListing[] = [];
  let readError: Error | null = null;

  async function flushBatch(): Promise<void> {
    const { createdCount, updatedCount, unchangedCount } = await writer.writeBatch(batch.splice(0));
    counts.createdCount += createdCount;
    counts.updatedCount += updatedCount;
    counts.unchangedCount += unchangedCount;
  }

  for await (const record of yieldReadError(records)) {
    if (record instanceof Error) {
      readError = record;
      break;
    }
    const listing = record instanceof Rejection ? record : validator.validateRecord(record);
    if (listing instanceof Rejection) {
      counts.rejectedCount += 1;
      reportRejection(listing);
    } else {
      batch.push(listing);
    }
    if (batch.length === BATCH_SIZE) {
      await flushBatch();
      reportProgress(counts);
    }
  }
  await flushBatch();

  if (counts.createdCount + counts.updatedCount > 0) {
    // Search plans by these statistics, and autovacuum may take a minute to renew them.
    await sql`ANALYZE properties`.execute(database);
  }
  return { ...counts, importId: writer.importId, readError };
}
