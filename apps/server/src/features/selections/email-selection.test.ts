import { randomUUID } from 'node:crypto';
import {
  emailSelectionEndpoint,
  listSelectionsEndpoint,
  revokeSelectionEndpoint,
} from '@realtor/domain/selections/endpoints';
import { expect, test } from 'vitest';
import { createClientRequest } from '../../../test/factories/client-requests.ts';
import { createMedia, createProperty } from '../../../test/factories/properties.ts';
import { createSelection } from '../../../test/factories/selections.ts';
import { createStaff } from '../../../test/factories/staff.ts';
import { setUpTestApi } from '../../../test/test-api.ts';
import { MAIL_LEASE_MS, MAIL_LIMIT_PER_AGENT } from './email-selection.ts';

const api = setUpTestApi();

async function prepareMail(overrides = {}) {
  const agent = await createStaff(api, { fullName: 'Anna Petrova' });
  const clientEmail = `${randomUUID()}@example.com`;
  const request = await createClientRequest(api, { ownerId: agent.id, clientEmail });
  const selection = await createSelection(api, agent, { requestId: request.id, ...overrides });
  return {
    agent,
    selection,
    sendSelection: () => api.callAs(agent, emailSelectionEndpoint, { id: selection.id }),
    findMails: () => api.smtp.findMails(clientEmail),
    readSentAt: async () => (await api.callAs(agent, listSelectionsEndpoint, {})).body?.items[0]?.sentAt,
  };
}

async function sendMail(overrides = {}) {
  const prepared = await prepareMail(overrides);
  const response = await prepared.sendSelection();
  return { ...prepared, response, mail: prepared.findMails()[0] };
}

test('marks an e-mailed selection as sent', async () => {
  const { response } = await sendMail();

  expect(response.body).toMatchObject({ channel: 'email', sentAt: expect.any(String) });
});

test('puts the link in the HTML and the plain text', async () => {
  const { mail, selection } = await sendMail();

  expect(mail?.html).toContain(`href="${selection.url}"`);
  expect(mail?.text).toContain(selection.url);
});

test('sets Reply-To to the agent', async () => {
  const { mail, agent } = await sendMail();

  expect(mail?.replyTo?.value).toEqual([{ name: 'Anna Petrova', address: agent.email }]);
});

test("writes in the sender's language", async () => {
  const { mail } = await sendMail({ language: 'ru' });

  expect(mail?.subject).toBe('1 вариант для вас · Anna Petrova');
});

test('shows markup in the message as typed', async () => {
  const { mail } = await sendMail({ message: '<b>Hi</b> & "bye"' });

  expect(mail?.html).toContain('&lt;b&gt;Hi&lt;/b&gt; &amp; &quot;bye&quot;');
  expect(mail?.text).toContain('<b>Hi</b> & "bye"');
});

test('links a photo that still loads a year later', async () => {
  const property = await createProperty(api);
  await createMedia(api, { propertyId: property.id });
  const { mail } = await sendMail({ propertyIds: [property.id] });
  api.advanceClock(365 * 24 * 3_600_000);

  const response = await fetch(/<img src="([^"]+)"/.exec(String(mail?.html))?.[1] ?? '');

  expect(response.headers.get('content-type')).toBe('image/jpeg');
});

test('sends no second e-mail for a retried call', async () => {
  const { sendSelection, findMails } = await sendMail();

  const response = await sendSelection();

  expect(response.status).toBe(200);
  expect(findMails()).toHaveLength(1);
});

test('sends one e-mail for concurrent calls', async () => {
  const { sendSelection, findMails } = await prepareMail();

  await Promise.all([sendSelection(), sendSelection(), sendSelection()]);

  expect(findMails()).toHaveLength(1);
});

test.each([
  { fault: 451, code: 'mail_deferred' },
  { fault: 550, code: 'mail_recipient_refused' },
  { fault: 'stall', code: 'mail_unavailable' },
] as const)(
  'reports the SMTP fault $fault as $code and leaves the selection unsent',
  { timeout: 20_000 },
  async ({ fault, code }) => {
    const { sendSelection, readSentAt } = await prepareMail();
    api.smtp.fault = fault;

    expect(await sendSelection()).toMatchObject({ status: 424, error: { code } });
    expect(await readSentAt()).toBeNull();
  },
);

test('sends the e-mail on a retry after a refusal', async () => {
  const { sendSelection, findMails } = await prepareMail();
  api.smtp.fault = 451;
  await sendSelection();
  api.smtp.fault = null;

  await sendSelection();

  expect(findMails()).toHaveLength(1);
});

test('sends the e-mail once the lease of a crashed process has expired', async () => {
  const { selection, sendSelection } = await prepareMail();
  const mailLeaseExpiresAt = new Date(Date.now() + MAIL_LEASE_MS).toISOString();
  await api.database
    .updateTable('selections')
    .set({ mailLeaseExpiresAt })
    .where('id', '=', selection.id)
    .execute();
  expect((await sendSelection()).error?.code).toBe('mail_in_progress');

  api.advanceClock(MAIL_LEASE_MS + 1000);

  expect((await sendSelection()).status).toBe(200);
});

test("refuses an e-mail past the agent's rate limit", async () => {
  const { agent, sendSelection } = await prepareMail();
  for (let count = 0; count < MAIL_LIMIT_PER_AGENT.maxCount; count += 1) {
    await api.dependencies.rateLimiter.consume(MAIL_LIMIT_PER_AGENT, agent.id);
  }

  expect((await sendSelection()).error?.code).toBe('rate_limited');
});

test('refuses a request without an e-mail address', async () => {
  const agent = await createStaff(api);
  const request = await createClientRequest(api, { ownerId: agent.id, clientEmail: null });
  const { id } = await createSelection(api, agent, { requestId: request.id });

  expect((await api.callAs(agent, emailSelectionEndpoint, { id })).error?.code).toBe('client_email_missing');
});

test('refuses to e-mail a revoked link', async () => {
  const { agent, selection, sendSelection } = await prepareMail();
  await api.callAs(agent, revokeSelectionEndpoint, { id: selection.id });

  expect((await sendSelection()).error?.code).toBe('selection_revoked');
});
