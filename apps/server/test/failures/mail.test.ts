import { randomUUID } from 'node:crypto';
import { requestPasswordResetEndpoint } from '@realtor/domain/auth/endpoints';
import { emailSelectionEndpoint } from '@realtor/domain/selections/endpoints';
import { expect, test } from 'vitest';
import { createClientRequest } from '../factories/client-requests.ts';
import { createSelection } from '../factories/selections.ts';
import { createStaff } from '../factories/staff.ts';
import { setUpDeployment } from './deployment.ts';
import { RECOVERY_TIMEOUT } from './paused-calls.ts';
import { sendFeedback } from './service-checks.ts';

const deployment = setUpDeployment();
const { api, server, databaseProxy, smtpProxy } = deployment;

async function prepareSelectionMail() {
  const agent = await createStaff(api);
  const clientEmail = `${randomUUID()}@example.com`;
  const request = await createClientRequest(api, { ownerId: agent.id, clientEmail });
  const { id } = await createSelection(api, agent, { requestId: request.id });
  return {
    send: () => api.callAs(agent, emailSelectionEndpoint, { id }),
    countMails: () => api.smtp.findMails(clientEmail).length,
  };
}

/** Stops the database before the server learns that SMTP accepted the next mail, and resumes it later. */
async function interruptDatabaseAfterNextMail() {
  await new Promise((resolve) => {
    api.smtp.beforeReply = () => deployment.stopDatabase().then(resolve);
  });
  api.smtp.beforeReply = async () => {};
  await server.waitForOutput('Job queue failed');
  await server.waitForOutput('LISTEN connection lost');
  databaseProxy.resume();
}

test('reports that SMTP is down, and mails the selection once on a retry', async () => {
  const selection = await prepareSelectionMail();
  smtpProxy.disconnect();
  expect((await selection.send()).error?.code).toBe('mail_unavailable');

  smtpProxy.resume();

  expect(await selection.send()).toMatchObject({ status: 200 });
  expect(selection.countMails()).toBe(1);
});

test('mails a reset code that was requested while SMTP was down', async () => {
  const { email } = await createStaff(api);
  smtpProxy.disconnect();
  await Promise.all([
    server.waitForOutput('Job failed'),
    api.callAs(null, requestPasswordResetEndpoint, { email, language: 'en' }),
  ]);

  smtpProxy.resume();

  await expect.poll(() => api.smtp.findMails(email), RECOVERY_TIMEOUT).toHaveLength(1);
});

test('records a selection as sent when the database stops just after SMTP accepted it', async () => {
  const selection = await prepareSelectionMail();

  const [, response] = await Promise.all([interruptDatabaseAfterNextMail(), selection.send()]);

  expect(response.body?.sentAt).toEqual(expect.any(String));
  expect(selection.countMails()).toBe(1);
});

test('mails feedback once when the database stops just after SMTP accepted it', async () => {
  const [, feedback] = await Promise.all([interruptDatabaseAfterNextMail(), sendFeedback(api)]);

  await feedback.waitUntilMailed();
  expect(feedback.countMails()).toBe(1);
});
