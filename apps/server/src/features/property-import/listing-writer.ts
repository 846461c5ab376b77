import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { sql } from 'kysely';
import type { Database } from '../../database/database.ts';
import { enqueueImages } from './images/image-queue.ts';
import { readImportedRows, storeImportedRows } from './imported-rows.ts';
import type { ValidListing } from './listing-validator.ts';
import { applyFileChanges, fillAbsentColumns } from './merge-rows.ts';
import { storeCompletion, storeDevelopments, storeDistricts } from './named-records.ts';
import {
  insertPropertyRows,
  lockPropertyRows,
  type PropertyRow,
  updatePropertyRows,
} from './property-rows.ts';

export interface WriteCounts {
  createdCount: number;
  updatedCount: number;
  unchangedCount: number;
}

interface ListingEntry {
  /** What the property should hold. */
  row: PropertyRow;
  /** What it holds now. */
  storedRow?: PropertyRow;
  /** What this file gives for it. */
  fileRow: PropertyRow;
  /** What the previous import gave. */
  importedRow?: PropertyRow;
  images: ValidListing['images'];
}

/** Stores the listings of one file, a batch in each transaction. */
export class ListingWriter {
  /** Marks the images that this import queued. */
  readonly importId = randomUUID();
  readonly #database: Database;
  readonly #defaultOwnerId: string;
  /** Rows of one development can disagree on its completion; the first one of the file wins. */
  readonly #datedDevelopmentIds = new Set<string>();

  constructor(database: Database, defaultOwnerId: string) {
    this.#database = database;
    this.#defaultOwnerId = defaultOwnerId;
  }

  writeBatch(listings: ValidListing[]): Promise<WriteCounts> {
    return this.#database.transaction().execute(async (transaction) => {
      // Two imports at once would otherwise both insert a new external_id.
      await sql`SELECT pg_advisory_xact_lock(hashtext('property-import'))`.execute(transaction);
      const entries = await this.#createEntries(transaction, listings);
      const newRows = entries.filter(({ storedRow }) => !storedRow).map(({ row }) => row);
      const changedRows = entries
        .filter(({ row, storedRow }) => storedRow && !isDeepStrictEqual(row, storedRow))
        .map(({ row }) => row);
      const changedFileRows = entries
        .filter(({ fileRow, importedRow }) => !isDeepStrictEqual(fileRow, importedRow))
        .map(({ fileRow }) => fileRow);

      await insertPropertyRows(transaction, newRows);
      await updatePropertyRows(transaction, changedRows);
      await storeImportedRows(transaction, changedFileRows);
      await enqueueImages(
        transaction,
        this.importId,
        entries.map(({ row, images }) => ({ propertyId: row.id, images })),
      );
      return {
        createdCount: newRows.length,
        updatedCount: changedRows.length,
        unchangedCount: listings.length - newRows.length - changedRows.length,
      };
    });
  }

  async #createEntries(transaction: Database, listings: ValidListing[]): Promise<ListingEntry[]> {
    const districtIds = await storeDistricts(transaction, listings);
    const developmentIds = await storeDevelopments(transaction, listings);
    await this.#storeCompletions(transaction, listings, developmentIds);
    const storedRows = await lockPropertyRows(
      transaction,
      listings.map(({ fields }) => fields.externalId),
    );
    const importedRows = await readImportedRows(
      transaction,
      [...storedRows.values()].map(({ id }) => id),
    );

    return listings.map((listing) => {
      const { district, development, completion: _completion, ...columns } = listing.fields;
      const districtId = districtIds.get(district);
      if (districtId === undefined) {
        throw new Error(`line ${listing.line}: district ${district} was deleted during the import`);
      }
      const newRow: PropertyRow = {
        ...columns,
        id: randomUUID(),
        ownerId: listing.ownerId ?? this.#defaultOwnerId,
        districtId,
        developmentId: developmentIds.get(development) ?? null,
      };
      const storedRow = storedRows.get(columns.externalId);
      if (!storedRow) {
        return { row: newRow, fileRow: newRow, images: listing.images };
      }
      const importedRow = importedRows.get(storedRow.id);
      // A property whose external_id was set in SQL has no imported row.
      const previousFileRow = importedRow ?? storedRow;
      const fileRow = fillAbsentColumns(newRow, previousFileRow, listing);
      const row = applyFileChanges(storedRow, previousFileRow, fileRow);
      return { row, storedRow, fileRow, importedRow, images: listing.images };
    });
  }

  async #storeCompletions(
    transaction: Database,
    listings: ValidListing[],
    developmentIds: Map<string, string>,
  ): Promise<void> {
    for (const { fields } of listings) {
      const developmentId = developmentIds.get(fields.development);
      if (developmentId && fields.completion !== '' && !this.#datedDevelopmentIds.has(developmentId)) {
        this.#datedDevelopmentIds.add(developmentId);
        await storeCompletion(transaction, developmentId, fields.completion);
      }
    }
  }
}
