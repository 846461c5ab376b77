import { randomUUID } from 'node:crypto';
import { createRequestEndpoint } from '@realtor/domain/client-requests/endpoints';
import { addRequestCommentEndpoint } from '@realtor/domain/comments/endpoints';
import {
  addInternalCommentEndpoint,
  createInternalRequestEndpoint,
} from '@realtor/domain/internal-requests/endpoints';
import { submitApplicationEndpoint } from '@realtor/domain/mortgages/endpoints';
import { createPropertyEndpoint } from '@realtor/domain/my-properties/endpoints';
import { createSelectionEndpoint } from '@realtor/domain/selections/endpoints';
import { createShowingEndpoint } from '@realtor/domain/showings/endpoints';
import { expect, test } from 'vitest';
import { createClientRequest } from '../factories/client-requests.ts';
import { createInternalRequest } from '../factories/internal-requests.ts';
import { getTimeInHours } from '../factories/showings.ts';
import { sendRawRequest } from '../raw-request.ts';
import { drainWriteLog } from '../write-log.ts';
import { defineRow } from './access-row.ts';
import { findLeakedMarkers } from './markers.ts';
import { createListing } from './rows/property-rows.ts';
import { setUpScenarios } from './scenario.ts';

const { api, resetScenario } = setUpScenarios();

const CONFLICT = { others: 409 };

// Each input is valid for the caller, except that its `id` is that of a record of the owner.
const COLLISION_ROWS = [
  defineRow(createRequestEndpoint, CONFLICT, ({ privateClient }) => ({
    id: privateClient.requestId,
    type: 'buy' as const,
    clientName: 'Anna Orlova',
    clientPhone: '+79165550100',
  })),
  defineRow(addRequestCommentEndpoint, CONFLICT, async ({ privateClient }, caller) => ({
    id: privateClient.commentId,
    requestId: (await createClientRequest(api, { ownerId: caller.id })).id,
    text: 'Call back',
  })),
  defineRow(createShowingEndpoint, CONFLICT, ({ privateClient }) => ({
    id: privateClient.showingId,
    startsAt: getTimeInHours(1),
    address: '5 Arbat St',
  })),
  defineRow(createSelectionEndpoint, { others: 404 }, ({ privateClient, propertyId }) => ({
    id: privateClient.selectionId,
    propertyIds: [propertyId],
  })),
  defineRow(createPropertyEndpoint, { others: 403 }, async (scenario, caller) => ({
    ...createListing(scenario),
    id: scenario.propertyId,
    requestId: (await createClientRequest(api, { ownerId: caller.id, type: 'sell' })).id,
  })),
  defineRow(createInternalRequestEndpoint, CONFLICT, ({ privateClient }) => ({
    id: privateClient.legalCheckId,
    kind: 'other' as const,
    assigneeRole: 'manager' as const,
    text: 'Please call me',
  })),
  defineRow(addInternalCommentEndpoint, CONFLICT, async ({ privateClient, staff }, caller) => {
    const comment = { id: randomUUID(), text: 'Any news?' };
    await api.database
      .insertInto('internalRequestComments')
      .values({ ...comment, internalRequestId: privateClient.legalCheckId, authorId: staff.owner.id })
      .execute();
    return { ...comment, internalRequestId: (await createInternalRequest(api, { authorId: caller.id })).id };
  }),
  defineRow(submitApplicationEndpoint, CONFLICT, async ({ privateClient, programId }, caller) => ({
    id: privateClient.applicationId,
    requestId: (await createClientRequest(api, { ownerId: caller.id })).id,
    programId,
    price: 10_000_000,
    downPayment: 2_000_000,
    termYears: 20,
  })),
];

test.for(COLLISION_ROWS)(
  "$route neither changes nor reveals a colleague's record with that id",
  async (row) => {
    const scenario = await resetScenario();
    const request = await row.createRequest(scenario, scenario.staff.otherAgent);
    const headers = { ...request.headers, 'idempotency-key': randomUUID() };
    const accessToken = await api.getAccessToken(scenario.staff.otherAgent);
    await drainWriteLog(api);

    const { status, text } = await sendRawRequest(api, { ...request, headers }, accessToken);

    expect(status).toBe(row.expected.others);
    expect(findLeakedMarkers(text, 'otherAgent')).toEqual([]);
    expect(await drainWriteLog(api)).toEqual([]);
  },
);
