import { once } from 'node:events';
import { getRequestEndpoint, transferRequestEndpoint } from '@realtor/domain/client-requests/endpoints';
import { getPropertyEndpoint } from '@realtor/domain/properties/property-detail';
import { emailSelectionEndpoint } from '@realtor/domain/selections/endpoints';
import { showingsContract } from '@realtor/domain/showings/endpoints';
import { sql } from 'kysely';
import { beforeEach, describe, expect, test } from 'vitest';
import { WebSocket } from 'ws';
import { createClientRequest } from '../factories/client-requests.ts';
import { pullNotifications } from '../factories/notifications.ts';
import { openAuthenticatedSocket } from '../live-socket.ts';
import { findLeakedMarkers, PRIVATE_MARKERS, REFERRED_MARKERS, SELLER_MARKERS } from './markers.ts';
import { ACTIVE_ROLES, type Role } from './roles.ts';
import { type Scenario, setUpScenarios } from './scenario.ts';

// The access table covers responses, pages and their log lines. This file covers the other outputs.

const { api, resetScenario } = setUpScenarios();
let scenario: Scenario;

beforeEach(async () => {
  scenario = await resetScenario();
});

test('the search for leaks finds every marker in what the owner reads', async () => {
  const { staff, propertyId, privateClient, referredClient } = scenario;
  const showingIds = [privateClient.showingId, referredClient.showingId];
  const responses = [
    await api.callAs(staff.owner, getPropertyEndpoint, { id: propertyId }),
    await api.callAs(staff.owner, getRequestEndpoint, { id: privateClient.requestId }),
    await api.callAs(staff.owner, getRequestEndpoint, { id: referredClient.requestId }),
    await api.callAs(staff.owner, showingsContract.batchEndpoint, { ids: showingIds }),
  ];

  expect(findLeakedMarkers(JSON.stringify(responses), 'otherAgent')).toEqual(
    [SELLER_MARKERS, PRIVATE_MARKERS, REFERRED_MARKERS].flatMap(Object.values),
  );
});

test("a selection's e-mail holds nothing of the seller or the request", async () => {
  await api.callAs(scenario.staff.owner, emailSelectionEndpoint, { id: scenario.privateClient.selectionId });

  const { subject, text, html } = await api.smtp.waitForMail(PRIVATE_MARKERS.clientEmail);

  expect(findLeakedMarkers(`${subject} ${text} ${html}`, 'signedOut')).toEqual([]);
});

describe('after a transfer', () => {
  beforeEach(async () => {
    const { staff, privateClient } = scenario;
    const input = { id: privateClient.requestId, toId: staff.otherAgent.id };
    await api.callAs(staff.owner, transferRequestEndpoint, input);
  });

  test("the moved showing does not bring the seller's details along", async () => {
    const ids = [scenario.privateClient.showingId];

    const { body } = await api.callAs(scenario.staff.otherAgent, showingsContract.batchEndpoint, { ids });

    expect(body?.records).toHaveLength(1);
    expect(findLeakedMarkers(JSON.stringify(body), 'manager')).toEqual([]);
  });

  test("the previous owner's notifications no longer name the client", async () => {
    const notifications = await pullNotifications(api, scenario.staff.owner);

    expect(notifications.map(({ clientName }) => clientName)).toEqual([REFERRED_MARKERS.clientName]);
  });
});

describe('the WebSocket', () => {
  /** Returns what `role` hears, having subscribed to `topics`, while the scenario is created again. */
  async function collectMessages(role: Role, topics: string[]) {
    const lastMessage = { type: 'topic', topic: 'news:last' };
    const liveSocket = await openAuthenticatedSocket(api, await api.getAccessToken(scenario.staff[role]));
    await liveSocket.send({ type: 'subscribe', topics: [...topics, lastMessage.topic] });
    scenario = await resetScenario();
    await sql`SELECT pg_notify('topic_changes', ${lastMessage.topic})`.execute(api.database);
    await expect.poll(() => liveSocket.messages.at(-1), { timeout: 10_000 }).toEqual(lastMessage);
    return liveSocket.messages;
  }

  test.for(ACTIVE_ROLES)('sends %s no content', async (role) => {
    const messages = await collectMessages(role, []);

    expect(findLeakedMarkers(JSON.stringify(messages), 'signedOut')).toEqual([]);
  });

  test.for<[Role, string[]]>([
    ['owner', ['internal-requests:OWNER', 'mortgage-applications:OWNER']],
    ['otherAgent', []],
    ['admin', []],
    ['drafter', []],
    ['broker', ['mortgage-applications:office']],
    ['lawyer', ['internal-requests:lawyer']],
    ['manager', ['mortgage-applications:office']],
  ])('announces to %s only the topics %j', async ([role, expectedTopics]) => {
    const ownerId = scenario.staff.owner.id;
    const messages = await collectMessages(role, [
      `internal-requests:${ownerId}`,
      'internal-requests:lawyer',
      `mortgage-applications:${ownerId}`,
      'mortgage-applications:office',
    ]);

    const topics = messages.flatMap((message) =>
      message.type === 'topic' ? message.topic.replace(ownerId, 'OWNER') : [],
    );
    expect(new Set(topics)).toEqual(new Set([...expectedTopics, 'news:last']));
  });
});

describe('the log', () => {
  test('omits the address that SMTP refuses', async () => {
    api.smtp.fault = 550;

    await api.callAs(scenario.staff.owner, emailSelectionEndpoint, {
      id: scenario.privateClient.selectionId,
    });

    expect(api.readLog()).toContain('Selection e-mail failed');
    expect(findLeakedMarkers(api.readLog(), 'signedOut')).toEqual([]);
  });

  test('omits the row that PostgreSQL quotes in an error', async () => {
    const invalidRequest = { clientName: PRIVATE_MARKERS.clientName, budget: -1 };
    const error: unknown = await createClientRequest(api, invalidRequest).catch((cause: unknown) => cause);

    api.dependencies.logger.error({ err: error }, 'Request failed');

    expect(api.readLog()).toContain('client_requests_budget_check');
    expect(findLeakedMarkers(api.readLog(), 'signedOut')).toEqual([]);
  });

  test("omits a link's token when the request asks for a WebSocket upgrade", async () => {
    const { token } = scenario.privateClient;

    await once(new WebSocket(`${api.url}/s/${token}`), 'close');

    expect(api.readLog()).not.toContain(token);
  });
});
