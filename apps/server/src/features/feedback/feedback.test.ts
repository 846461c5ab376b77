import { sendFeedbackEndpoint } from '@realtor/domain/feedback/endpoints';
import type { StaffMember } from '@realtor/domain/staff/staff-member';
import { expect, test } from 'vitest';
import { createStaff } from '../../../test/factories/staff.ts';
import { setUpTestApi } from '../../../test/test-api.ts';

const JOB_TIMEOUT_MS = 15_000;

const api = setUpTestApi();

function sendFeedback(user: StaffMember, text = 'Add a map') {
  return api.callAs(user, sendFeedbackEndpoint, { category: 'idea', text, appVersion: '1.2.0' });
}

async function waitForMailFrom({ email }: StaffMember) {
  const findMail = () =>
    api.smtp.findMails('product@example.com').find(({ replyTo }) => replyTo?.text.includes(email));
  await expect.poll(findMail, { timeout: JOB_TIMEOUT_MS }).toBeDefined();
  return findMail();
}

test('stores feedback with the app version', async () => {
  const user = await createStaff(api);

  await sendFeedback(user);

  const rows = await api.database.selectFrom('feedback').selectAll().where('userId', '=', user.id).execute();
  expect(rows).toMatchObject([{ category: 'idea', text: 'Add a map', appVersion: '1.2.0' }]);
});

test('mails the text as typed to the product team', async () => {
  const user = await createStaff(api, { fullName: 'Anna Petrova' });

  await sendFeedback(user, '<b>Hi</b> & bye');

  expect(await waitForMailFrom(user)).toMatchObject({
    subject: 'Idea from Anna Petrova',
    html: expect.stringMatching(/&lt;b&gt;Hi&lt;\/b&gt; &amp; bye.*App version 1\.2\.0/s),
  });
});

test('mails feedback after the SMTP server recovers', async () => {
  const user = await createStaff(api);
  api.smtp.fault = 451;
  await sendFeedback(user, 'Sent during an outage');
  await expect.poll(() => api.readLog(), { timeout: JOB_TIMEOUT_MS }).toContain('Job failed');

  api.smtp.fault = null;

  expect((await waitForMailFrom(user))?.text).toContain('Sent during an outage');
});

test('rejects blank feedback', async () => {
  const { error } = await sendFeedback(await createStaff(api), ' ');

  expect(error?.fieldErrors).toEqual({ text: 'required' });
});

test('accepts 10 messages an hour from one person', async () => {
  const user = await createStaff(api);

  const responses = await Promise.all(Array.from({ length: 11 }, () => sendFeedback(user)));

  expect(responses.filter(({ status }) => status === 429)).toHaveLength(1);
});
