import { randomUUID } from 'node:crypto';
import * as requests from '@realtor/domain/client-requests/endpoints';
import { addRequestCommentEndpoint } from '@realtor/domain/comments/endpoints';
import * as documents from '@realtor/domain/documents/endpoints';
import { listRequestShowingsEndpoint } from '@realtor/domain/showings/endpoints';
import { signUploadEndpoint } from '@realtor/domain/uploads/endpoints';
import { getTimeInHours } from '../../factories/showings.ts';
import { AGENTS_ONLY, ALL_STAFF, defineRow, type EndpointRow, PAGE } from '../access-row.ts';
import { PRIVATE_MARKERS } from '../markers.ts';
import type { Scenario } from '../scenario.ts';
import { createImageUpload } from '../scenario-files.ts';

/** For a write that only the owner may make to the referred request: its other readers get 403. */
export const REQUEST_OWNER_ONLY = { owner: 200, manager: 403, broker: 403, lawyer: 403, others: 404 };

const CLIENT_FIELDS = {
  type: 'buy' as const,
  propertyType: 'house' as const,
  clientName: 'Anna Orlova',
  clientPhone: '+79165550100',
  clientEmail: 'anna@example.com',
  budget: 20_000_000,
  rooms: [2],
  districtIds: [1],
  address: '5 Arbat St',
  notes: 'Near a school',
};

function defineReaderRows(client: 'privateClient' | 'referredClient', officeStatus: number): EndpointRow[] {
  const expected = { owner: 200, manager: 200, broker: officeStatus, lawyer: officeStatus, others: 404 };
  const rows = [
    defineRow(requests.getRequestEndpoint, expected, (scenario) => ({ id: scenario[client].requestId })),
    defineRow(listRequestShowingsEndpoint, expected, (scenario) => ({
      ...PAGE,
      requestId: scenario[client].requestId,
    })),
    defineRow(documents.getDocumentUrlEndpoint, expected, (scenario) => ({
      requestId: scenario[client].requestId,
      documentId: scenario[client].documentId,
    })),
    defineRow(addRequestCommentEndpoint, expected, (scenario) => ({
      requestId: scenario[client].requestId,
      id: randomUUID(),
      text: 'Call back',
      ageMs: 0,
    })),
  ];
  return rows.map((row) => ({ ...row, variant: client }));
}

function getMutationFields({ referredClient }: Scenario) {
  return { id: referredClient.requestId, ageMs: 0 };
}

export const REQUEST_ROWS = [
  ...defineReaderRows('privateClient', 404),
  ...defineReaderRows('referredClient', 200),
  defineRow(requests.searchRequestsEndpoint, ALL_STAFF, ({ staff }) => ({
    ...PAGE,
    query: 'marker',
    statusGroup: 'active' as const,
    types: ['sell' as const],
    createdFrom: getTimeInHours(-1),
    createdBefore: getTimeInHours(1),
    ownerId: staff.owner.id,
    formerStaffOnly: false,
  })),
  defineRow(requests.checkKnownClientEndpoint, AGENTS_ONLY, () => ({ phone: PRIVATE_MARKERS.clientPhone })),
  defineRow(requests.createRequestEndpoint, AGENTS_ONLY, () => ({
    ...CLIENT_FIELDS,
    id: randomUUID(),
    ageMs: 0,
  })),
  defineRow(requests.editRequestEndpoint, REQUEST_OWNER_ONLY, (scenario) => ({
    ...getMutationFields(scenario),
    changes: { ...CLIENT_FIELDS, followUpAt: getTimeInHours(1), followUpText: 'Call' },
    previous: { ...CLIENT_FIELDS, followUpAt: null, followUpText: '' },
  })),
  defineRow(
    requests.editRequestEndpoint,
    REQUEST_OWNER_ONLY,
    async ({ api, referredClient: { requestId: id } }) => {
      const fieldEditTimes = JSON.stringify({ notes: new Date() });
      await api.database.updateTable('clientRequests').set({ fieldEditTimes }).where('id', '=', id).execute();
      return { id, changes: { notes: 'Earlier' }, previous: { notes: '' }, ageMs: 60_000 };
    },
    'losing a conflict',
  ),
  defineRow(requests.postponeRequestEndpoint, REQUEST_OWNER_ONLY, (scenario) => ({
    ...getMutationFields(scenario),
    date: '2099-01-01',
    timeZone: 'Europe/Moscow',
    previousDate: '2098-01-01',
  })),
  defineRow(requests.resumeRequestEndpoint, REQUEST_OWNER_ONLY, (scenario) => ({
    ...getMutationFields(scenario),
    previousDate: '2098-01-01',
  })),
  defineRow(requests.refuseRequestEndpoint, REQUEST_OWNER_ONLY, (scenario) => ({
    ...getMutationFields(scenario),
    reason: 'other' as const,
    note: 'Moved away',
  })),
  defineRow(requests.completeRequestEndpoint, REQUEST_OWNER_ONLY, getMutationFields),
  defineRow(requests.transferRequestEndpoint, { ...REQUEST_OWNER_ONLY, manager: 200 }, (scenario) => ({
    ...getMutationFields(scenario),
    toId: scenario.staff.otherAgent.id,
  })),
  defineRow(
    signUploadEndpoint,
    REQUEST_OWNER_ONLY,
    ({ referredClient: { requestId } }) =>
      ({ target: 'client_request', targetId: requestId, contentType: 'application/pdf' }) as const,
    'document',
  ),
  defineRow(documents.attachDocumentEndpoint, REQUEST_OWNER_ONLY, async (scenario) => {
    const { requestId } = scenario.referredClient;
    const uploadId = await createImageUpload(scenario, 'owner', 'client_request', requestId);
    return { requestId, uploadId, name: 'Scan.jpg' };
  }),
  defineRow(documents.deleteDocumentEndpoint, REQUEST_OWNER_ONLY, ({ referredClient }) => ({
    requestId: referredClient.requestId,
    documentId: referredClient.documentId,
  })),
];
