import { randomUUID } from 'node:crypto';
import {
  addRedrawnPlanEndpoint,
  createInternalRequestEndpoint,
  finishInternalRequestEndpoint,
  getInternalRequestEndpoint,
  takeInternalRequestEndpoint,
} from '@realtor/domain/internal-requests/endpoints';
import { MAX_MEDIA_COUNTS } from '@realtor/domain/media/image';
import type { StaffMember } from '@realtor/domain/staff/staff-member';
import { beforeEach, expect, test } from 'vitest';
import { createJpeg, createMedia, createProperty } from '../../../test/factories/properties.ts';
import { createStaff } from '../../../test/factories/staff.ts';
import { createPdf, createUpload } from '../../../test/factories/uploads.ts';
import { setUpTestApi } from '../../../test/test-api.ts';
import { deleteUnusedFilesJob } from '../uploads/jobs.ts';

const api = setUpTestApi();
let agent: StaffMember;
let drafter: StaffMember;
let id: string;
let propertyId: string;
let planId: string;

beforeEach(async () => {
  agent = await createStaff(api);
  drafter = await createStaff(api, { role: 'staff', officeRole: 'drafter' });
  id = randomUUID();
  propertyId = (await createProperty(api, { ownerId: agent.id })).id;
  planId = (await createMedia(api, { propertyId, kind: 'plan' })).id;
});

function requestRedraw(source: { sourceMediaId?: string; sourceUploadId?: string }, author = agent) {
  const fields = { kind: 'plan_redraw', assigneeRole: 'drafter', text: 'Add the balcony' } as const;
  return api.callAs(author, createInternalRequestEndpoint, { id, propertyId, ...fields, ...source });
}

async function uploadFile(user: StaffMember, contentType: 'image/jpeg' | 'application/pdf' = 'image/jpeg') {
  const content = contentType === 'image/jpeg' ? await createJpeg(800, 600) : createPdf();
  return (await createUpload(api, user, { target: 'internal_request', targetId: id, contentType, content }))
    .uploadId;
}

async function completeRedraw(contentType?: 'application/pdf') {
  await requestRedraw({ sourceMediaId: planId });
  await api.callAs(drafter, takeInternalRequestEndpoint, { id });
  const file = { uploadId: await uploadFile(drafter, contentType), name: 'Plan' };
  return api.callAs(drafter, finishInternalRequestEndpoint, { id, file });
}

async function readPlanWidths() {
  const plans = await api.database
    .selectFrom('media')
    .select('width')
    .where('propertyId', '=', propertyId)
    .orderBy('position')
    .execute();
  return plans.map(({ width }) => width);
}

test('a new photo can be the source', async () => {
  const { body } = await requestRedraw({ sourceUploadId: await uploadFile(agent) });

  expect((await fetch(String(body?.sourceFile?.url))).headers.get('content-type')).toBe('image/jpeg');
});

test('the source outlives the plan that it was taken from', async () => {
  await requestRedraw({ sourceMediaId: planId });
  await api.database.deleteFrom('media').where('id', '=', planId).execute();
  await deleteUnusedFilesJob.run(api.dependencies, {});

  const { body } = await api.callAs(drafter, getInternalRequestEndpoint, { id });

  expect((await fetch(String(body?.sourceFile?.url))).status).toBe(200);
});

test('a redraw needs a source', async () => {
  expect((await requestRedraw({})).error?.fieldErrors).toEqual({ sourceMediaId: 'invalid_source' });
});

test("another property's plan cannot be the source", async () => {
  const otherPlan = await createMedia(api, { propertyId: (await createProperty(api)).id, kind: 'plan' });

  expect((await requestRedraw({ sourceMediaId: otherPlan.id })).error?.code).toBe('plan_not_found');
});

test('only the owner of the property can request a redraw', async () => {
  expect((await requestRedraw({ sourceMediaId: planId }, await createStaff(api))).status).toBe(403);
});

test('the result of a redraw cannot be a PDF', async () => {
  expect((await completeRedraw('application/pdf')).error?.code).toBe('plan_not_image');
});

test('the result is added after the existing plans', async () => {
  await completeRedraw();

  const { body } = await api.callAs(agent, addRedrawnPlanEndpoint, { id });

  expect(body?.isPlanAdded).toBe(true);
  expect(await readPlanWidths()).toEqual([1200, 800]);
});

test('two concurrent calls add the result once', async () => {
  await completeRedraw();

  await Promise.all([1, 2].map(() => api.callAs(agent, addRedrawnPlanEndpoint, { id })));

  expect(await readPlanWidths()).toHaveLength(2);
});

test('the result is not added past the limit of plans', async () => {
  await completeRedraw();
  for (let position = 1; position < MAX_MEDIA_COUNTS.plan; position += 1) {
    await createMedia(api, { propertyId, kind: 'plan', position });
  }

  expect((await api.callAs(agent, addRedrawnPlanEndpoint, { id })).error?.code).toBe('too_many_plans');
});

test('the drafter cannot add the result to the listing', async () => {
  await completeRedraw();

  expect((await api.callAs(drafter, addRedrawnPlanEndpoint, { id })).status).toBe(403);
});

test('an unfinished redraw has no plan to add', async () => {
  await requestRedraw({ sourceMediaId: planId });

  expect((await api.callAs(agent, addRedrawnPlanEndpoint, { id })).error?.code).toBe('no_redrawn_plan');
});
