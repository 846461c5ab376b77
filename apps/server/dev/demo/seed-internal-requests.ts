import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { DEFAULT_ROLE_BY_KIND } from '@realtor/domain/internal-requests/internal-request';
import type { InternalFilePurpose } from '../../src/database/generated-types.ts';
import { createObjectKey } from '../../src/features/uploads/object-keys.ts';
import type { DemoContext } from './demo-context.ts';
import {
  DEMO_INTERNAL_REQUESTS,
  type DemoInternalRequest,
} from './internal-requests/demo-internal-requests.ts';
import { getRequestByClient, getTimeHoursAgo } from './lookups.ts';

export async function seedInternalRequests(context: DemoContext): Promise<void> {
  for (const request of DEMO_INTERNAL_REQUESTS) {
    const internalRequestId = await insertRequest(context, request);
    if (request.sourcePlan) {
      await insertPlanFile(context, internalRequestId, 'source', request.sourcePlan);
    }
    if (request.result?.plan) {
      await insertPlanFile(context, internalRequestId, 'result', request.result.plan);
    }
    for (const [hoursAgo, author, text] of request.comments ?? []) {
      const createdAt = getTimeHoursAgo(context, hoursAgo);
      await context.database
        .insertInto('internalRequestComments')
        .values({ internalRequestId, authorId: context.staffIds[author], text, createdAt })
        .execute();
    }
  }
}

async function insertRequest(context: DemoContext, request: DemoInternalRequest): Promise<string> {
  const { database, staffIds } = context;
  const { kind, text, address, clientName, takenHoursAgo, result } = request;
  const authorId = staffIds[request.author];
  const assigneeRole = DEFAULT_ROLE_BY_KIND[kind];
  const { id } = await database
    .insertInto('internalRequests')
    .values({
      kind,
      text,
      authorId,
      assigneeRole,
      propertyId:
        address &&
        database
          .selectFrom('properties')
          .select('id')
          .where('ownerId', '=', authorId)
          .where('address', '=', address),
      requestId: clientName && (await getRequestByClient(context, clientName)).id,
      createdAt: getTimeHoursAgo(context, request.hoursAgo),
      ...(takenHoursAgo && {
        status: 'in_progress',
        assigneeId: staffIds[assigneeRole],
        takenAt: getTimeHoursAgo(context, takenHoursAgo),
      }),
      ...(result && {
        status: 'done',
        resultNote: result.note,
        finishedAt: getTimeHoursAgo(context, result.hoursAgo),
      }),
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

async function insertPlanFile(
  { database, mediaStorage }: DemoContext,
  internalRequestId: string,
  purpose: InternalFilePurpose,
  name: string,
): Promise<void> {
  const content = await readFile(join(import.meta.dirname, 'media/plans', name));
  const id = randomUUID();
  const mime = 'image/png';
  const objectKey = createObjectKey({
    id,
    target: 'internal_request',
    targetId: internalRequestId,
    contentType: mime,
  });
  await mediaStorage.writeObject(objectKey, content);
  await database
    .insertInto('internalRequestFiles')
    .values({ id, internalRequestId, purpose, objectKey, name, mime, size: content.length })
    .execute();
}
