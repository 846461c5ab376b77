import { ApiError } from '@realtor/domain/api/api-error';
import { type } from 'arktype';
import Fastify from 'fastify';
import { beforeAll, expect, test } from 'vitest';
import { createStaff } from '../../test/factories/staff.ts';
import { setUpTestApi } from '../../test/test-api.ts';
import { registerErrorHandlers } from './error-handlers.ts';
import { Router } from './router.ts';

const api = setUpTestApi();
const server = Fastify();

const echoSchema = type({ 'rooms?': 'number[]', 'isNew?': 'boolean', 'text?': 'string' });

beforeAll(() => {
  registerErrorHandlers(server);
  const router = new Router(server, api.dependencies);
  router.addPublicRoute(
    { method: 'GET', path: '/echo', input: echoSchema.onUndeclaredKey('reject'), output: echoSchema },
    async ({ input }) => ({ ...input, secret: 'undeclared' }),
  );
  router.addWriteRoute(
    {
      method: 'POST',
      path: '/districts/:name',
      input: type({ name: 'string' }),
      output: type({ id: 'number' }),
    },
    {
      apply: async ({ input, transaction }) => {
        const district = await transaction
          .insertInto('districts')
          .values(input)
          .returning('id')
          .executeTakeFirst();
        if (input.name === 'refused') {
          throw new ApiError(409, 'refused', 'Refused after the insert');
        }
        return district;
      },
      respond: ({ outcome }) => outcome,
    },
  );
});

async function postDistrict(user, name, key) {
  const headers = { authorization: `Bearer ${await api.getAccessToken(user)}`, 'idempotency-key': key };
  return server.inject({ method: 'POST', url: `/districts/${name}`, headers });
}

test('converts query values to the declared types', async () => {
  const response = await server.inject('/echo?rooms=2&isNew=true&text=12');

  expect(response.json()).toEqual({ rooms: [2], isNew: true, text: '12' });
});

test('names the field of invalid input', async () => {
  const response = await server.inject('/echo?rooms=two');

  expect(response.json()).toMatchObject({ code: 'invalid_input', message: 'rooms.0 must be a number' });
});

test('removes undeclared keys from the output', async () => {
  expect((await server.inject('/echo')).json()).toEqual({});
});

test('applies concurrent writes with one idempotency key once', async () => {
  const user = await createStaff(api);

  const responses = await Promise.all([1, 2, 3].map(() => postDistrict(user, 'Arbat', 'key-1')));

  const district = await api.database
    .selectFrom('districts')
    .select('id')
    .where('name', '=', 'Arbat')
    .executeTakeFirst();
  expect(responses.map((response) => response.json())).toEqual([district, district, district]);
});

test('keeps idempotency keys separate for each user', async () => {
  await postDistrict(await createStaff(api), 'Sokol', 'key-2');

  const response = await postDistrict(await createStaff(api), 'Tverskoy', 'key-2');

  expect(response.statusCode).toBe(200);
});

test('rejects an idempotency key that was used for another target', async () => {
  const user = await createStaff(api);
  await postDistrict(user, 'Yakimanka', 'key-3');

  const response = await postDistrict(user, 'Basmanny', 'key-3');

  expect(response.json().code).toBe('idempotency_key_reused');
});

test('rolls back a write that fails', async () => {
  await postDistrict(await createStaff(api), 'refused', 'key-4');

  expect(
    await api.database.selectFrom('districts').select('id').where('name', '=', 'refused').execute(),
  ).toEqual([]);
});

test('documents each endpoint with its body in OpenAPI', async () => {
  const document = await (await fetch(`${api.url}/openapi.json`)).json();

  const { schema } = document.paths['/auth/sign-in'].post.requestBody.content['application/json'];
  expect(schema.required).toEqual(['email', 'password']);
});
