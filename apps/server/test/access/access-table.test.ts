import { randomUUID } from 'node:crypto';
import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { CLOSE_CODES, LIVE_PATH } from '@realtor/domain/sync/live-messages';
import type { FastifyInstance } from 'fastify';
import { beforeAll, expect, test } from 'vitest';
import { openAuthenticatedSocket, openLiveSocket } from '../live-socket.ts';
import { sendRawRequest } from '../raw-request.ts';
import { drainWriteLog } from '../write-log.ts';
import { type AccessRow, formatRowName, getExpectedStatus } from './access-row.ts';
import { ACCESS_TABLE } from './access-table.ts';
import { findLeakedMarkers } from './markers.ts';
import { ACTIVE_ROLES, type Role, ROLES } from './roles.ts';
import { type Scenario, setUpScenarios } from './scenario.ts';

/** Writes after which the next role needs a fresh scenario. A write to a request's child updates the request too. */
const SCENARIO_WRITE_PATTERN = /client_requests|internal_requests|properties|(UPDATE|DELETE) showings/;

const registeredRoutes = new Set<string>();

function recordRoutes(message: unknown): void {
  // oxlint-disable-next-line typescript/consistent-type-assertions -- Node leaves channel messages untyped.
  const { fastify } = message as { fastify: FastifyInstance };
  fastify.addHook('onRoute', ({ method, url }) => {
    // Fastify answers HEAD with the handler of GET, and OPTIONS is the dev server's CORS preflight.
    if (method !== 'OPTIONS' && !(method === 'HEAD' && registeredRoutes.has(`GET ${url}`))) {
      registeredRoutes.add(`${String(method)} ${url}`);
    }
  });
}

beforeAll(() => {
  subscribe('fastify.initialization', recordRoutes);
  return () => unsubscribe('fastify.initialization', recordRoutes);
});

const { api, resetScenario } = setUpScenarios();

async function callRoute(row: AccessRow, scenario: Scenario, role: Role) {
  const caller = scenario.staff[role];
  const request = await row.createRequest(scenario, caller);
  const accessToken = role === 'signedOut' ? null : await api.getAccessToken(caller);
  await drainWriteLog(api);
  const headers = { ...request.headers, 'idempotency-key': randomUUID() };
  const response = await sendRawRequest(api, { ...request, headers }, accessToken);
  return { ...response, writes: await drainWriteLog(api) };
}

test('has a row for every registered route', () => {
  const testedRoutes = new Set([...ACCESS_TABLE.map(({ route }) => route), `GET ${LIVE_PATH}`]);

  expect(testedRoutes).toEqual(registeredRoutes);
});

test.for(ACCESS_TABLE.map((row) => [formatRowName(row), row] as const))('%s', async ([, row]) => {
  let scenario = await resetScenario();

  for (const role of ROLES) {
    const { status, text, writes } = await callRoute(row, scenario, role);

    expect
      .soft(status, `status for ${role}: ${text.slice(0, 200)}`)
      .toBe(getExpectedStatus(row.expected, role));
    expect.soft(findLeakedMarkers(text, role), `markers shown to ${role}`).toEqual([]);
    if (status >= 400) {
      expect.soft(writes, `writes of the refused call by ${role}`).toEqual([]);
    } else if (writes.some((write) => SCENARIO_WRITE_PATTERN.test(write))) {
      scenario = await resetScenario();
    }
  }
  expect(findLeakedMarkers(api.readLog(), 'signedOut'), 'markers in the log').toEqual([]);
});

test.for(ACTIVE_ROLES)('the WebSocket accepts %s', async (role) => {
  const { staff } = await resetScenario();

  const { socket } = await openAuthenticatedSocket(api, await api.getAccessToken(staff[role]));

  expect(socket.readyState).toBe(socket.OPEN);
});

test.for(['deactivated', 'signedOut'] as const)('the WebSocket refuses %s', async (role) => {
  const { staff } = await resetScenario();
  const accessToken = role === 'signedOut' ? '' : await api.getAccessToken(staff[role]);
  const liveSocket = await openLiveSocket(api);

  await liveSocket.send({ type: 'authenticate', accessToken });

  expect(await liveSocket.closeCode).toBe(CLOSE_CODES.unauthenticated);
});
