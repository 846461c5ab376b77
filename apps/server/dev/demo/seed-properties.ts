import { SimpleFaker } from '@faker-js/faker';
import type { DemoContext } from './demo-context.ts';
import { createAgentListings } from './properties/agent-listings.ts';
import type { DemoListing } from './properties/demo-listing.ts';
import { createDevelopments } from './properties/developments.ts';
import { CITY_DISTRICTS, SUBURBAN_DISTRICTS } from './properties/districts.ts';
import { createResaleListings } from './properties/resale-listings.ts';
import { seedMedia } from './properties/seed-media.ts';

const RANDOM_SEED = 7;
const LISTING_INTERVAL_MS = 4 * 3_600_000;
/** One in this many of the newest listings belongs to the `agent` account. */
const AGENT_LISTING_INTERVAL = 7;

async function readOtherAgentIds({ database, staffIds }: DemoContext): Promise<string[]> {
  const agents = await database
    .selectFrom('staff')
    .select('id')
    .where('role', '=', 'agent')
    .where('id', 'not in', [staffIds.agent, staffIds['new-agent']])
    .orderBy('email')
    .execute();
  return agents.map(({ id }) => id);
}

/** Inserts `listings`, given newest first, so that numbers and creation times rise together. */
async function insertListings({ database, now }: DemoContext, listings: DemoListing[]): Promise<void> {
  const rows = listings.map(
    ({ districtName, exteriorPhotoName: _exterior, photoNames: _photos, ...columns }, index) => {
      const createdAt = new Date(now.getTime() - (index + 1) * LISTING_INTERVAL_MS).toISOString();
      const districtId = database.selectFrom('districts').select('id').where('name', '=', districtName);
      return { ...columns, districtId, createdAt, updatedAt: createdAt };
    },
  );
  await database.insertInto('properties').values(rows.toReversed()).execute();
}

export async function seedProperties(context: DemoContext): Promise<void> {
  const { database, staffIds, now } = context;
  const random = new SimpleFaker({ seed: RANDOM_SEED });
  const ownerIds = await readOtherAgentIds(context);
  const developments = createDevelopments(random, ownerIds, now);
  const listings = random.helpers.shuffle([
    ...createResaleListings(random, ownerIds),
    ...developments.flatMap((development) => development.listings),
  ]);
  for (const [index, listing] of createAgentListings(random, staffIds.agent).entries()) {
    listings.splice(index * AGENT_LISTING_INTERVAL, 0, listing);
  }

  const districts = [...CITY_DISTRICTS, ...SUBURBAN_DISTRICTS].map(({ name }) => ({ name }));
  await database.insertInto('districts').values(districts).execute();
  await database
    .insertInto('developments')
    .values(developments.map(({ development }) => development))
    .execute();
  await insertListings(context, listings);
  await database
    .insertInto('units')
    .values(developments.flatMap(({ units }) => units))
    .execute();
  await seedMedia(context, listings);
}
