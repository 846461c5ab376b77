import { MAX_RESET_ATTEMPT_COUNT, RESET_CODE_LIFETIME_MINUTES } from '@realtor/domain/auth/credentials';
import {
  confirmPasswordResetEndpoint,
  requestPasswordResetEndpoint,
  signInEndpoint,
} from '@realtor/domain/auth/endpoints';
import { expect, test } from 'vitest';
import { createStaff } from '../../../test/factories/staff.ts';
import { setUpTestApi } from '../../../test/test-api.ts';
import { issueResetCode } from './reset-codes.ts';
import { RESET_LIMIT_PER_EMAIL } from './routes.ts';

const api = setUpTestApi();
const password = 'new-password';

const requestCode = (email, language) => api.callAs(null, requestPasswordResetEndpoint, { email, language });
const confirmCode = (email, code) =>
  api.callAs(null, confirmPasswordResetEndpoint, { email, code, password });

async function createStaffWithCode() {
  const { email } = await createStaff(api);
  return { email, code: await issueResetCode(api.dependencies, email) };
}

test('lets new staff set a password with the e-mailed code', async () => {
  const { email } = await createStaff(api);
  await requestCode(email);
  const [code] = (await api.smtp.waitForMail(email)).text.match(/\d{6}/);

  await confirmCode(email, code);

  expect((await api.callAs(null, signInEndpoint, { email, password })).status).toBe(200);
});

test('writes the e-mail in the requested language', async () => {
  const { email } = await createStaff(api);

  await requestCode(email, 'ru');

  expect((await api.smtp.waitForMail(email)).html).toContain('Код для установки пароля');
});

test('answers a request for an unknown address like any other', async () => {
  const { email } = await createStaff(api);

  expect(await requestCode('nobody@example.com')).toEqual(await requestCode(email));
});

test('limits code requests for an unknown address too', async () => {
  for (let attempt = 0; attempt < RESET_LIMIT_PER_EMAIL.maxCount; attempt += 1) {
    await requestCode('limited@example.com');
  }

  expect((await requestCode('limited@example.com')).status).toBe(429);
});

test('rejects the correct code after five wrong attempts', async () => {
  const { email, code } = await createStaffWithCode();
  for (let attempt = 0; attempt < MAX_RESET_ATTEMPT_COUNT; attempt += 1) {
    await confirmCode(email, code === '000000' ? '111111' : '000000');
  }

  expect((await confirmCode(email, code)).error.code).toBe('invalid_reset_code');
});

test('rejects an expired code', async () => {
  const { email, code } = await createStaffWithCode();
  api.advanceClock(RESET_CODE_LIFETIME_MINUTES * 60_000);

  expect((await confirmCode(email, code)).error.code).toBe('invalid_reset_code');
});

test('accepts a code only once', async () => {
  const { email, code } = await createStaffWithCode();
  await confirmCode(email, code);

  expect((await confirmCode(email, code)).error.code).toBe('invalid_reset_code');
});
