import type { Reaction } from '@realtor/domain/selections/selection';
import type { DemoContext } from './demo-context.ts';
import { selectSuitableListings } from './suitable-listings.ts';
import { getTimeHoursAgo } from './lookups.ts';

interface DemoSelection {
  clientName: string;
  channel: 'email' | 'share';
  hoursAgo: number;
  message: string;
  /** One entry for each listing. */
  responses: { reaction?: Reaction; note?: string }[];
  isRevoked?: boolean;
}

const DEMO_SELECTIONS: DemoSelection[] = [
  {
    clientName: 'Maria Kuznetsova',
    channel: 'email',
    hoursAgo: 22,
    message: 'Maria, here are three flats close to the school. Mark the ones you would like to see.',
    responses: [
      { reaction: 'liked', note: 'This one looks just right. Could we see it this week?' },
      {},
      { reaction: 'declined', note: 'The kitchen is too small for us.' },
    ],
  },
  {
    clientName: 'Elena Volkova',
    channel: 'share',
    hoursAgo: 27,
    message: 'Elena, all of these landlords are fine with a cat.',
    responses: [
      { reaction: 'liked' },
      { reaction: 'liked', note: 'Is there a balcony?' },
      {},
      {},
      { reaction: 'declined' },
    ],
  },
  {
    clientName: 'Daria Belova',
    channel: 'share',
    hoursAgo: 96,
    message: '',
    responses: [{ reaction: 'liked' }, {}, {}, {}],
  },
  {
    clientName: 'Sergei Antonov',
    channel: 'email',
    hoursAgo: 120,
    message: 'Sergei, a first look at what is on the market in your budget.',
    responses: [{ reaction: 'declined' }, { reaction: 'declined', note: 'Too close to the ring road.' }],
    isRevoked: true,
  },
];

export async function seedSelections(context: DemoContext): Promise<void> {
  for (const selection of DEMO_SELECTIONS) {
    await seedSelection(context, selection);
  }
}

async function seedSelection(context: DemoContext, demo: DemoSelection): Promise<void> {
  const { database, staffIds } = context;
  const { clientName, channel, hoursAgo, message, responses, isRevoked } = demo;
  const addHoursSinceSending = (hours: number): string => getTimeHoursAgo(context, hoursAgo - hours);
  const { requestId, listingsQuery } = await selectSuitableListings(context, clientName);
  const listings = await listingsQuery.limit(responses.length).execute();
  const { id: selectionId } = await database
    .insertInto('selections')
    .values({
      ownerId: staffIds.agent,
      requestId,
      channel,
      message,
      createdAt: addHoursSinceSending(0),
      sentAt: addHoursSinceSending(0),
      revokedAt: isRevoked ? addHoursSinceSending(48) : null,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  const items = listings.map(({ id: propertyId }, position) => ({
    selectionId,
    propertyId,
    position,
    ...responses[position],
    reactedAt: responses[position]?.reaction ? addHoursSinceSending(19 + position / 10) : null,
  }));
  await database.insertInto('selectionItems').values(items).execute();
}
