import type { Database } from '../../database/database.ts';
import { cleanCell } from './cell-values.ts';
import { type ParsedListing, parseListing } from './parse-listing.ts';
import { quoteValue, Rejection, type SourceRecord } from './source-record.ts';

export interface ValidListing extends ParsedListing {
  /** The agent whom the record itself names. */
  ownerId: string | undefined;
}

/** Returns the ids of the staff who may own listings, by e-mail address. */
export async function readAgentIds(database: Database): Promise<Map<string, string>> {
  const agents = await database
    .selectFrom('staff')
    .select(['email', 'id'])
    .where('isActive', '=', true)
    .where('role', '<>', 'staff')
    .execute();
  return new Map(agents.map(({ email, id }) => [email, id]));
}

/** Validates the records of one file: each by itself, against the staff, and against the earlier ones. */
export class ListingValidator {
  readonly #agentIds: Map<string, string>;
  readonly #linesByExternalId = new Map<string, number>();

  constructor(agentIds: Map<string, string>) {
    this.#agentIds = agentIds;
  }

  findAgentId(email = ''): string | undefined {
    return this.#agentIds.get(email.trim().toLowerCase());
  }

  validateRecord(record: SourceRecord): ValidListing | Rejection {
    const listing = parseListing(record);
    if (listing instanceof Rejection) {
      return listing;
    }

    const ownerEmail = cleanCell(record.cells.owner_email);
    const ownerId = this.findAgentId(ownerEmail || record.contactEmail);
    if (ownerEmail !== '' && ownerId === undefined) {
      return new Rejection(
        record.line,
        `owner_email ${quoteValue(ownerEmail)} is not an active agent's address`,
      );
    }

    const { externalId } = listing.fields;
    const earlierLine = this.#linesByExternalId.get(externalId);
    if (earlierLine !== undefined) {
      return new Rejection(
        record.line,
        `external_id ${quoteValue(externalId)} is already on line ${earlierLine}`,
      );
    }
    // A copy, because a V8 substring keeps the whole chunk of the file that it came from in memory.
    this.#linesByExternalId.set(Buffer.from(externalId).toString(), record.line);
    return { ...listing, ownerId };
  }
}
