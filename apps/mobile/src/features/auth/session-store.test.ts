import { changePasswordEndpoint } from '@realtor/domain/auth/endpoints';
import { getHealthEndpoint } from '@realtor/domain/health/endpoints';
import { when } from 'mobx';
import { createTestDevice, launchSession, signIn } from '../../../test/test-device.ts';
import { SessionEndedError } from '../../api/failures.ts';
import { readValue, writeValue } from '../../offline/key-values.ts';

const anyValue = { assert: (value) => value };

async function launchSignedIn() {
  const device = await createTestDevice('agent');
  return { ...device, session: await launchSession(device) };
}

function callAuthenticatedEndpoint({ scope }) {
  return scope.api.call(changePasswordEndpoint, {
    currentPassword: 'demo-password',
    newPassword: 'demo-password',
  });
}

test('restores the user without a connection', async () => {
  const device = await createTestDevice('agent');
  device.adapters.network.setOnline(false);

  const session = await launchSession(device);

  expect(session.scope.user.fullName).toBe('Anna Petrova');
});

test('refreshes once for five concurrent calls', async () => {
  const { session, adapters } = await launchSignedIn();

  await Promise.all([1, 2, 3, 4, 5].map(() => session.scope.api.call(getHealthEndpoint, {})));

  expect(adapters.network.requestedPaths.filter((path) => path === '/auth/refresh')).toHaveLength(1);
});

test('keeps local data when the same user signs in again', async () => {
  const { session, backend } = await launchSignedIn();
  await writeValue(session.scope.database, 'draft', 'kept');
  await backend.runSql('UPDATE sessions SET is_revoked = true');
  await expect(callAuthenticatedEndpoint(session)).rejects.toThrow(SessionEndedError);

  await signIn(session, 'agent');

  expect(await readValue(session.scope.database, 'draft', anyValue)).toBe('kept');
});

test('closes the sheets before it drops the scope', async () => {
  let scopeWhileClosing = null;
  const session = await launchSession(await createTestDevice('agent'), async () => {
    scopeWhileClosing = session.scope;
  });
  const { scope } = session;

  await session.requireSignIn();

  expect(scopeWhileClosing).toBe(scope);
  expect(session.scope).toBeNull();
});

test("erases a deactivated user's database", async () => {
  const { session, backend, adapters } = await launchSignedIn();
  const deleteDatabase = adapters.sqlite.deleteDatabase;
  const deletion = new Promise((resolve) => {
    adapters.sqlite.deleteDatabase = (name) => deleteDatabase(name).then(resolve);
  });
  await backend.runSql("UPDATE staff SET is_active = false WHERE email = 'agent@example.com'");

  await expect(callAuthenticatedEndpoint(session)).rejects.toThrow(SessionEndedError);

  await Promise.all([when(() => session.isDeactivated), deletion]);
  expect(adapters.sqlite.listNames()).toEqual(['device']);
});

test("erases the user's database on sign-out without a connection", async () => {
  const { session, adapters } = await launchSignedIn();
  adapters.network.setOnline(false);

  await session.signOut();

  expect(adapters.sqlite.listNames()).toEqual(['device']);
});

test('drops a response that arrives after sign-out', async () => {
  const { session } = await launchSignedIn();
  const outcome = session.scope.api.call(getHealthEndpoint, {}).catch((error) => error);

  await session.signOut();

  expect(await outcome).toBeInstanceOf(SessionEndedError);
});
