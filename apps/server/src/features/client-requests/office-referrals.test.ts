import { getRequestEndpoint } from '@realtor/domain/client-requests/endpoints';
import type { OfficeRole } from '@realtor/domain/staff/staff-member';
import { expect, test } from 'vitest';
import { createClientRequest } from '../../../test/factories/client-requests.ts';
import { createInternalRequest } from '../../../test/factories/internal-requests.ts';
import { createApplication } from '../../../test/factories/mortgages.ts';
import { createStaff } from '../../../test/factories/staff.ts';
import { setUpTestApi } from '../../../test/test-api.ts';

const api = setUpTestApi();

async function findReaderRoles(requestId: string) {
  const readerRoles: OfficeRole[] = [];
  for (const officeRole of ['drafter', 'broker', 'lawyer'] as const) {
    const user = await createStaff(api, { role: 'staff', officeRole });
    if ((await api.callAs(user, getRequestEndpoint, { id: requestId })).status === 200) {
      readerRoles.push(officeRole);
    }
  }
  return readerRoles;
}

test('a submitted application opens its request to brokers', async () => {
  const request = await createClientRequest(api);
  await createApplication(api, request);

  expect(await findReaderRoles(request.id)).toEqual(['broker']);
});

test('a decided application opens its request to nobody', async () => {
  const request = await createClientRequest(api);
  const decidedById = (await createStaff(api, { role: 'staff', officeRole: 'broker' })).id;
  await createApplication(api, request, { status: 'approved', decidedById, decidedAt: request.createdAt });

  expect(await findReaderRoles(request.id)).toEqual([]);
});

test.each([
  ['lawyer', ['lawyer']],
  ['broker', ['broker']],
  ['drafter', []],
] as const)(
  'an open internal request for a %s opens its request to %j',
  async (assigneeRole, expectedRoles) => {
    const request = await createClientRequest(api);
    await createInternalRequest(api, { requestId: request.id, assigneeRole });

    expect(await findReaderRoles(request.id)).toEqual(expectedRoles);
  },
);

test('a finished internal request opens its request to nobody', async () => {
  const request = await createClientRequest(api);
  const assigneeId = (await createStaff(api, { role: 'staff', officeRole: 'lawyer' })).id;
  await createInternalRequest(api, { requestId: request.id, status: 'done', assigneeId });

  expect(await findReaderRoles(request.id)).toEqual([]);
});
