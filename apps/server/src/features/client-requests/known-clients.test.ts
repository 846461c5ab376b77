import { checkKnownClientEndpoint } from '@realtor/domain/client-requests/endpoints';
import { expect, test } from 'vitest';
import { createClientRequest } from '../../../test/factories/client-requests.ts';
import { createStaff } from '../../../test/factories/staff.ts';
import { setUpTestApi } from '../../../test/test-api.ts';
import { KNOWN_CLIENT_LIMIT } from './known-clients.ts';

const api = setUpTestApi();

test("a colleague's open request is reported by the colleague's name alone", async () => {
  const colleague = await createStaff(api, { fullName: 'Olga Sokolova' });
  await createClientRequest(api, { ownerId: colleague.id, clientPhone: '+79123456789' });

  const phone = '8 (912) 345-67-89';
  const { body } = await api.callAs(await createStaff(api), checkKnownClientEndpoint, { phone });

  expect(body).toEqual({ colleagueNames: ['Olga Sokolova'] });
});

test("closed requests and the caller's own are not reported", async () => {
  const agent = await createStaff(api);
  const clientPhone = '+79123450000';
  await createClientRequest(api, { clientPhone, status: 'done' });
  await createClientRequest(api, { clientPhone, ownerId: agent.id });

  const { body } = await api.callAs(agent, checkKnownClientEndpoint, { phone: clientPhone });

  expect(body).toEqual({ colleagueNames: [] });
});

test('checks past the hourly limit are refused', async () => {
  const agent = await createStaff(api);
  for (let count = 0; count < KNOWN_CLIENT_LIMIT.maxCount; count += 1) {
    await api.dependencies.rateLimiter.consume(KNOWN_CLIENT_LIMIT, agent.id);
  }

  expect((await api.callAs(agent, checkKnownClientEndpoint, { phone: '+79123456789' })).status).toBe(429);
});
