import {
  ACTIVE_FIELDS,
  createPostponedFields,
  createRefusedFields,
  DONE_FIELDS,
  getStatusEventKind,
  type StatusFields,
} from '@realtor/domain/client-requests/status-transitions';
import type { Insertable } from 'kysely';
import { DateTime } from 'luxon';
import type { RequestEvents } from '../../src/database/generated-types.ts';
import { AGENT_CLOSED_REQUESTS } from './client-requests/closed-requests.ts';
import type { DemoRequest } from './client-requests/demo-request.ts';
import { AGENT_OPEN_REQUESTS, COLLEAGUE_OPEN_REQUESTS } from './client-requests/open-requests.ts';
import type { DemoContext } from './demo-context.ts';
import { getTimeHoursAgo, readDistrictIds } from './lookups.ts';

const DAYS_UNTIL_STATUS_CHANGE = 10;

export async function seedClientRequests(context: DemoContext): Promise<void> {
  for (const request of COLLEAGUE_OPEN_REQUESTS) {
    await seedRequest(context, context.staffIds.colleague, request);
  }
  for (const request of [...AGENT_CLOSED_REQUESTS, ...AGENT_OPEN_REQUESTS]) {
    await seedRequest(context, context.staffIds.agent, request);
  }
}

function getStatusFields({ closedAs, postponedForDays }: DemoRequest, now: Date): StatusFields {
  if (closedAs) {
    return closedAs === 'done' ? DONE_FIELDS : createRefusedFields(closedAs, '');
  }
  if (postponedForDays) {
    const date = DateTime.fromJSDate(now).plus({ days: postponedForDays }).toFormat('yyyy-MM-dd');
    return createPostponedFields({ date, timeZone: 'system' }, now);
  }
  return ACTIVE_FIELDS;
}

function getFollowUpFields({ followUp }: DemoRequest, now: Date) {
  if (!followUp) {
    return {};
  }
  const dueAt = DateTime.fromJSDate(now).startOf('day').plus({ days: followUp.inDays, hours: followUp.hour });
  return { followUpAt: dueAt.toJSDate().toISOString(), followUpText: followUp.text };
}

async function seedRequest(context: DemoContext, ownerId: string, demo: DemoRequest): Promise<void> {
  const { database, now, staffIds } = context;
  const { number, type, propertyType, clientName, clientPhone, clientEmail, budget, rooms, notes } = demo;
  const { address = '', districtNames = [], comments = [], transfer } = demo;
  const creatorId = transfer ? staffIds[transfer.from] : ownerId;
  const statusFields = getStatusFields(demo, now);

  if (number !== undefined) {
    await database
      .insertInto('requestCounters')
      .values({ creatorId, lastNumber: number - 1 })
      .onConflict((conflict) => conflict.column('creatorId').doUpdateSet({ lastNumber: number - 1 }))
      .execute();
  }
  const { id: requestId, createdAt } = await database
    .insertInto('clientRequests')
    .values({
      creatorId,
      ownerId,
      type,
      propertyType,
      clientName,
      clientPhone,
      clientEmail,
      budget,
      rooms,
      address,
      notes,
      districtIds: await readDistrictIds(context, districtNames),
      propertyId: database
        .selectFrom('properties')
        .select('id')
        .where((builder) => builder.and({ ownerId, address }))
        .limit(1),
      createdAt: getTimeHoursAgo(context, demo.createdDaysAgo * 24),
      ...statusFields,
      ...getFollowUpFields(demo, now),
    })
    .returning(['id', 'createdAt'])
    .executeTakeFirstOrThrow();

  const events: Insertable<RequestEvents>[] = [{ requestId, kind: 'created', actorId: creatorId, createdAt }];
  if (transfer) {
    const parties = { actorId: creatorId, fromId: creatorId, toId: ownerId };
    events.push({
      requestId,
      kind: 'transferred',
      ...parties,
      createdAt: getTimeHoursAgo(context, transfer.daysAgo * 24),
    });
  }
  if (statusFields.status !== 'active') {
    events.push({
      requestId,
      kind: getStatusEventKind(statusFields.status),
      actorId: ownerId,
      postponedUntil: statusFields.postponedUntil,
      createdAt: getTimeHoursAgo(context, (demo.createdDaysAgo - DAYS_UNTIL_STATUS_CHANGE) * 24),
    });
  }
  await database.insertInto('requestEvents').values(events).execute();

  for (const [hoursAgo, text, author] of comments) {
    const authorId = author ? staffIds[author] : ownerId;
    await database
      .insertInto('requestComments')
      .values({ requestId, authorId, text, createdAt: getTimeHoursAgo(context, hoursAgo) })
      .execute();
  }
}
