import { suggestStartTime } from '@realtor/domain/showings/schedule';
import type { ShowingOutcome } from '@realtor/domain/showings/showing';
import { sql } from 'kysely';
import { DateTime } from 'luxon';
import type { DemoContext } from './demo-context.ts';
import { selectSuitableListings } from './suitable-listings.ts';

interface DemoShowing {
  clientName: string;
  startsAt: DateTime;
  /** Without an address, the showing is of a listing that suits the client. */
  address?: string;
  notes?: string;
  result?: [outcome: ShowingOutcome, resultNote: string];
  isCancelled?: boolean;
}

function listDemoShowings(now: Date): DemoShowing[] {
  const getTime = (days: number, hour: number, minute = 0): DateTime =>
    DateTime.fromJSDate(now).plus({ days }).startOf('day').set({ hour, minute });
  // The two nearest showings are ahead at whatever hour the seed runs.
  const nearestStart = DateTime.fromJSDate(suggestStartTime(now));
  const secondStart = DateTime.fromJSDate(suggestStartTime(nearestStart.toJSDate())).plus({ minutes: 30 });
  return [
    { clientName: 'Elena Volkova', startsAt: nearestStart, notes: 'Confirm that the cat is welcome.' },
    { clientName: 'Maria Kuznetsova', startsAt: secondStart, address: '11 Usacheva St' },
    {
      clientName: 'Maria Kuznetsova',
      startsAt: getTime(2, 11),
      address: '10 Efremova St',
      notes: 'Her husband is coming too. Walk past the school on the way.',
    },
    { clientName: 'Sergei Antonov', startsAt: getTime(2, 19, 30) },
    { clientName: 'Andrei Voronin', startsAt: getTime(4, 12), address: '4 Sosnovaya St' },
    {
      clientName: 'Oksana Rudenko',
      startsAt: getTime(5, 15),
      address: '17 Butyrsky Val, unit 2',
      notes: 'Listed by another agency. Ask for Denis at the entrance.',
    },
    { clientName: 'Daria Belova', startsAt: getTime(-1, 17) },
    {
      clientName: 'Maria Kuznetsova',
      startsAt: getTime(-2, 13),
      address: '8 Mantulinskaya St',
      result: ['not_liked', 'The windows face the main road.'],
    },
    {
      clientName: 'Elena Volkova',
      startsAt: getTime(-2, 18, 30),
      result: ['liked', 'Wants to compare it with one more flat.'],
    },
    { clientName: 'Sergei Antonov', startsAt: getTime(-3, 19), isCancelled: true },
    {
      clientName: 'Kirill Yermakov',
      startsAt: getTime(-5, 12),
      result: ['offer_made', 'Offered 200 000 below the asking price, subject to the mortgage.'],
    },
    { clientName: 'Daria Belova', startsAt: getTime(-6, 16), result: ['no_show', ''] },
    {
      clientName: 'Kirill Yermakov',
      startsAt: getTime(-8, 11),
      result: ['not_liked', 'Too far from the metro.'],
    },
  ];
}

export async function seedShowings(context: DemoContext): Promise<void> {
  for (const showing of listDemoShowings(context.now)) {
    await seedShowing(context, showing);
  }
}

async function seedShowing(context: DemoContext, demo: DemoShowing): Promise<void> {
  const { database, staffIds } = context;
  const { clientName, address, notes, result, isCancelled } = demo;
  const { requestId, listingsQuery } = await selectSuitableListings(context, clientName);
  const isUnshown = sql<boolean>`NOT EXISTS (SELECT FROM showings WHERE property_id = properties.id)`;
  const property = await listingsQuery
    .where((builder) => (address ? builder('address', '=', address) : isUnshown))
    .executeTakeFirst();
  await database
    .insertInto('showings')
    .values({
      ownerId: staffIds.agent,
      requestId,
      propertyId: property?.id,
      address: property?.address ?? address ?? '',
      startsAt: demo.startsAt.toJSDate().toISOString(),
      notes,
      ...(result && { status: 'done', outcome: result[0], resultNote: result[1] }),
      ...(isCancelled && { status: 'cancelled' }),
    })
    .execute();
}
