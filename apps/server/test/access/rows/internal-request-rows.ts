import { randomUUID } from 'node:crypto';
import * as internal from '@realtor/domain/internal-requests/endpoints';
import { signUploadEndpoint } from '@realtor/domain/uploads/endpoints';
import { createInternalRequest } from '../../factories/internal-requests.ts';
import { ALL_STAFF, defineRow, PAGE } from '../access-row.ts';
import type { Scenario } from '../scenario.ts';
import { createImage, createImageUpload, storeSmallImage } from '../scenario-files.ts';
import { REQUEST_OWNER_ONLY } from './request-rows.ts';

const AUTHOR_AND_LAWYER = { owner: 200, lawyer: 200, others: 404 };
const LAWYER_ONLY = { owner: 403, lawyer: 200, others: 404 };

function createLegalCheckInput() {
  return { id: randomUUID(), kind: 'legal_check', assigneeRole: 'lawyer', text: 'Check the deed' } as const;
}

function getOpenLegalCheck({ referredClient }: Scenario) {
  return { id: referredClient.legalCheckId };
}

async function createTakenLegalCheck({ api, staff }: Scenario) {
  const fields = { authorId: staff.owner.id, assigneeId: staff.lawyer.id, status: 'in_progress' } as const;
  return { id: (await createInternalRequest(api, fields)).id };
}

async function createFinishedRedraw(scenario: Scenario) {
  const { api, staff, propertyId } = scenario;
  const { id } = await createInternalRequest(api, {
    kind: 'plan_redraw',
    status: 'done',
    authorId: staff.owner.id,
    assigneeRole: 'drafter',
    assigneeId: staff.drafter.id,
    propertyId,
  });
  const objectKey = `internal-requests/${id}/result.jpg`;
  await storeSmallImage(scenario, objectKey);
  await api.database
    .insertInto('internalRequestFiles')
    .values({
      internalRequestId: id,
      purpose: 'result',
      objectKey,
      name: 'Plan.jpg',
      mime: 'image/jpeg',
      size: 1,
    })
    .execute();
  return { id };
}

export const INTERNAL_REQUEST_ROWS = [
  defineRow(internal.listInternalRequestsEndpoint, ALL_STAFF, () => ({ ...PAGE, status: 'open' as const })),
  defineRow(internal.listInternalRequestsEndpoint, ALL_STAFF, () => ({ status: 'done' as const }), 'done'),
  defineRow(internal.countInternalRequestsEndpoint, ALL_STAFF, () => ({})),
  defineRow(internal.getInternalRequestEndpoint, AUTHOR_AND_LAWYER, getOpenLegalCheck),
  defineRow(
    internal.getInternalRequestEndpoint,
    AUTHOR_AND_LAWYER,
    ({ privateClient }) => ({ id: privateClient.legalCheckId }),
    'done',
  ),
  defineRow(internal.createInternalRequestEndpoint, ALL_STAFF, ({ propertyId }) => ({
    ...createLegalCheckInput(),
    propertyId,
  })),
  defineRow(
    internal.createInternalRequestEndpoint,
    REQUEST_OWNER_ONLY,
    ({ referredClient }) => ({ ...createLegalCheckInput(), requestId: referredClient.requestId }),
    'about a request',
  ),
  defineRow(
    internal.createInternalRequestEndpoint,
    { owner: 200, others: 403 },
    async (scenario) => ({
      id: randomUUID(),
      kind: 'plan_redraw' as const,
      assigneeRole: 'drafter' as const,
      text: 'Remove the wall',
      propertyId: scenario.propertyId,
      sourceMediaId: (await createImage(scenario, 'plan')).id,
      sourceUploadId: null,
    }),
    'redraw',
  ),
  defineRow(
    signUploadEndpoint,
    ALL_STAFF,
    () => ({ target: 'internal_request', targetId: randomUUID(), contentType: 'image/png' }) as const,
    'internal request',
  ),
  defineRow(internal.addInternalCommentEndpoint, AUTHOR_AND_LAWYER, ({ referredClient }) => ({
    internalRequestId: referredClient.legalCheckId,
    id: randomUUID(),
    text: 'Any news?',
  })),
  defineRow(
    internal.withdrawInternalRequestEndpoint,
    { owner: 200, lawyer: 403, others: 404 },
    getOpenLegalCheck,
  ),
  defineRow(internal.takeInternalRequestEndpoint, LAWYER_ONLY, getOpenLegalCheck),
  defineRow(internal.releaseInternalRequestEndpoint, LAWYER_ONLY, createTakenLegalCheck),
  defineRow(internal.finishInternalRequestEndpoint, LAWYER_ONLY, async (scenario) => {
    const { id } = await createTakenLegalCheck(scenario);
    const uploadId = await createImageUpload(scenario, 'lawyer', 'internal_request', id);
    return { id, note: 'The title is clear', file: { uploadId, name: 'Opinion.jpg' } };
  }),
  defineRow(internal.addRedrawnPlanEndpoint, { owner: 200, drafter: 403, others: 404 }, createFinishedRedraw),
];
