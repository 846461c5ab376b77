import { mkdir } from 'node:fs/promises';
import { sql } from 'kysely';
import { withDatabase } from '../../src/database/with-database.ts';
import { MediaStorage } from '../../src/features/media/media-storage.ts';
import { seedClientRequests } from './seed-client-requests.ts';
import { seedDocuments } from './seed-documents.ts';
import { seedFavourites } from './seed-favourites.ts';
import { seedInternalRequests } from './seed-internal-requests.ts';
import { seedMortgages } from './seed-mortgages.ts';
import { seedNews } from './seed-news.ts';
import { seedNotifications } from './seed-notifications.ts';
import { seedProperties } from './seed-properties.ts';
import { seedRatings } from './seed-ratings.ts';
import { seedSearchHistory } from './seed-search-history.ts';
import { seedSelections } from './seed-selections.ts';
import { seedShowings } from './seed-showings.ts';
import { seedStaff } from './seed-staff.ts';

/** Each step may read what the earlier ones inserted. */
const SEED_STEPS = [
  seedProperties,
  seedSearchHistory,
  seedFavourites,
  seedClientRequests,
  seedDocuments,
  seedSelections,
  seedShowings,
  seedInternalRequests,
  seedMortgages,
  seedNews,
  seedRatings,
  seedNotifications,
];

/** Adds the demo data in one transaction. Returns false, and changes nothing, when the database has staff. */
export function seedEmptyDatabase(databaseUrl: string, mediaDirectory: string): Promise<boolean> {
  return withDatabase(databaseUrl, (connection) =>
    connection.transaction().execute(async (database) => {
      if (await database.selectFrom('staff').select('id').limit(1).executeTakeFirst()) {
        return false;
      }
      await mkdir(mediaDirectory, { recursive: true });
      const staffIds = await seedStaff(database);
      const context = { database, staffIds, mediaStorage: new MediaStorage(mediaDirectory), now: new Date() };
      for (const seedStep of SEED_STEPS) {
        await seedStep(context);
      }
      await sql`ANALYZE`.execute(database);
      return true;
    }),
  );
}
