import {
  changePasswordEndpoint,
  refreshSessionEndpoint,
  signInEndpoint,
  signOutEndpoint,
} from '@realtor/domain/auth/endpoints';
import { expect, test } from 'vitest';
import { createStaff } from '../../../test/factories/staff.ts';
import { setUpTestApi } from '../../../test/test-api.ts';
import { ACCESS_TOKEN_LIFETIME_MS } from './access-tokens.ts';
import { authenticateToken } from './authenticate.ts';
import { PASSWORD_LIMIT_PER_EMAIL } from './routes.ts';
import { SESSION_LIFETIME_MS } from './sessions.ts';

const api = setUpTestApi();
const password = 'correct-password';

const signIn = (credentials) => api.callAs(null, signInEndpoint, credentials);
const refreshSession = ({ refreshToken }) => api.callAs(null, refreshSessionEndpoint, { refreshToken });
const authenticateSession = ({ accessToken }) => authenticateToken(api.dependencies, accessToken);
const setActive = ({ user }, isActive) =>
  api.database.updateTable('staff').set({ isActive }).where('id', '=', user.id).execute();

async function createSession() {
  const { email } = await createStaff(api, { password });
  return (await signIn({ email, password })).body;
}

test('signs in whatever the case and outer spaces of the address', async () => {
  const staff = await createStaff(api, { email: ' Anna@Example.com', password });

  const response = await signIn({ email: 'ANNA@example.com ', password });

  expect(response.body.user).toEqual(staff);
});

test('answers a wrong password and an unknown address identically', async () => {
  const { email } = await createStaff(api, { password });

  const wrongPassword = await signIn({ email, password: 'wrong' });
  const unknownAddress = await signIn({ email: 'nobody@example.com', password: 'wrong' });

  expect(wrongPassword.error.code).toBe('invalid_credentials');
  expect(unknownAddress).toEqual(wrongPassword);
});

test('refuses even the correct password after too many attempts', async () => {
  const { email } = await createStaff(api, { password });
  for (let attempt = 0; attempt < PASSWORD_LIMIT_PER_EMAIL.maxCount; attempt += 1) {
    await signIn({ email, password: 'wrong' });
  }

  expect((await signIn({ email, password })).status).toBe(429);
});

test('keeps credentials and tokens out of the log', async () => {
  const { user, accessToken, refreshToken } = await createSession();

  const log = api.readLog();

  expect(log).toContain('/auth/sign-in');
  expect([user.email, password, accessToken, refreshToken].filter((secret) => log.includes(secret))).toEqual(
    [],
  );
});

test('rejects an expired access token', async () => {
  const session = await createSession();
  api.advanceClock(ACCESS_TOKEN_LIFETIME_MS + 1000);

  await expect(authenticateSession(session)).rejects.toMatchObject({ code: 'unauthenticated' });
});

test('keeps the first successor valid after a retried refresh', async () => {
  const session = await createSession();
  const firstSuccessor = (await refreshSession(session)).body;
  await refreshSession(session);

  expect((await refreshSession(firstSuccessor)).status).toBe(200);
});

test('revokes the session when a predecessor is replayed', async () => {
  const session = await createSession();
  const latest = (await refreshSession((await refreshSession(session)).body)).body;

  await refreshSession(session);

  expect((await refreshSession(latest)).error.code).toBe('session_ended');
});

test('rejects the sibling of a presented token', async () => {
  const session = await createSession();
  const [successor, sibling] = [(await refreshSession(session)).body, (await refreshSession(session)).body];
  await refreshSession(successor);

  expect((await refreshSession(sibling)).error.code).toBe('session_ended');
});

test('rejects a refresh after the session lifetime', async () => {
  const session = await createSession();
  api.advanceClock(SESSION_LIFETIME_MS);

  expect((await refreshSession(session)).error.code).toBe('session_ended');
});

test('rejects the access token after sign-out', async () => {
  const session = await createSession();

  await api.callAs(null, signOutEndpoint, { refreshToken: session.refreshToken });

  await expect(authenticateSession(session)).rejects.toMatchObject({ code: 'unauthenticated' });
});

test('tells a deactivated account so on refresh', async () => {
  const session = await createSession();
  await setActive(session, false);

  expect((await refreshSession(session)).error.code).toBe('account_deactivated');
});

test('does not revive a session when the account is reactivated', async () => {
  const session = await createSession();
  await setActive(session, false);
  await setActive(session, true);

  expect((await refreshSession(session)).error.code).toBe('session_ended');
});

test('ends other sessions when the password changes', async () => {
  const session = await createSession();

  await api.callAs(session.user, changePasswordEndpoint, {
    currentPassword: password,
    newPassword: 'new-password',
  });

  expect((await refreshSession(session)).error.code).toBe('session_ended');
});

test('refuses a password change with a wrong current password', async () => {
  const { user } = await createSession();

  const response = await api.callAs(user, changePasswordEndpoint, {
    currentPassword: 'wrong',
    newPassword: 'new-password',
  });

  expect(response.error.code).toBe('wrong_password');
});
