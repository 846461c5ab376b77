import { randomUUID } from 'node:crypto';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { type AccessRow, type EndpointRow, formatRowName, getExpectedStatus } from '../access/access-row.ts';
import { ENDPOINT_ROWS } from '../access/access-table.ts';
import { findLeakedMarkers } from '../access/markers.ts';
import { ACTIVE_ROLES, type Role } from '../access/roles.ts';
import { NON_JSON_ROWS } from '../access/rows/non-json-rows.ts';
import { type Scenario, setUpScenarios } from '../access/scenario.ts';
import { createEndpointRequest, type RawRequest, sendRawRequest } from '../raw-request.ts';
import { drainWriteLog } from '../write-log.ts';
import { CASE_COUNT, generateValue, TIMEOUT_MS } from './fuzz-settings.ts';
import { createInputMutations, createTransportMutations } from './mutations.ts';

const { api, resetScenario } = setUpScenarios();

/** An upload URL works once, even when its file is refused. */
const UPLOAD_URL_USE = 'UPDATE uploads';

function listRecordIds({ staff, privateClient, propertyId, otherShowingId, programId }: Scenario): string[] {
  const staffIds = [staff.owner.id, staff.broker.id, staff.deactivated.id];
  return [...staffIds, ...Object.values(privateClient), propertyId, otherShowingId, programId];
}

async function createMutations(row: AccessRow | EndpointRow, scenario: Scenario, role: Role) {
  if (!('endpoint' in row)) {
    return createTransportMutations(await row.createRequest(scenario, scenario.staff[role]));
  }
  const input = await row.createInput(scenario, scenario.staff[role]);
  return fc.oneof(
    { arbitrary: createInputMutations(row.endpoint, input, listRecordIds(scenario)), weight: 4 },
    createTransportMutations(createEndpointRequest(row.endpoint, input)),
  );
}

function describeRequest({ method, path, headers, body }: RawRequest): string {
  return `${method} ${path.slice(0, 300)} ${JSON.stringify(headers).slice(0, 200)} ${String(body).slice(0, 900)}`;
}

test.for([...ENDPOINT_ROWS, ...NON_JSON_ROWS].map((row) => [formatRowName(row), row] as const))(
  '%s answers mutated requests without a server error or a partial write',
  { timeout: TIMEOUT_MS },
  async ([name, row]) => {
    const role =
      ACTIVE_ROLES.find((candidate) => getExpectedStatus(row.expected, candidate) < 400) ?? 'owner';
    let scenario = await resetScenario();
    let mutations = await createMutations(row, scenario, role);
    let accessToken = await api.getAccessToken(scenario.staff[role]);

    for (let caseIndex = 0; caseIndex < CASE_COUNT; caseIndex++) {
      const mutation = await generateValue(mutations, `${name} ${caseIndex}`);
      const request = { ...mutation, headers: { 'idempotency-key': randomUUID(), ...mutation.headers } };
      await drainWriteLog(api);
      const { status, text } = await sendRawRequest(api, request, accessToken);
      const writes = await drainWriteLog(api);

      expect.soft(status, `${describeRequest(request)} → ${text.slice(0, 200)}`).toBeLessThan(500);
      if (status >= 400) {
        const partialWrites = writes.filter((write) => write !== UPLOAD_URL_USE);
        expect.soft(partialWrites, `writes of ${describeRequest(request)} → ${status}`).toEqual([]);
      }
      if (writes.length > 0 || status === 429) {
        scenario = await resetScenario();
        mutations = await createMutations(row, scenario, role);
        accessToken = await api.getAccessToken(scenario.staff[role]);
      }
    }
    expect(findLeakedMarkers(api.readLog(), 'signedOut'), 'markers in the log').toEqual([]);
  },
);
