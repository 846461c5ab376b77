import { signInEndpoint } from '@realtor/domain/auth/endpoints';
import { SessionStore } from '../src/features/auth/session-store.ts';
import { openDeviceDatabase } from '../src/offline/device-database.ts';
import { startBackend } from './backend.ts';
import { createFakeAdapters } from './fakes/adapters.tsx';

const runningBackends = [];

afterEach(() => Promise.all(runningBackends.splice(0).map((backend) => backend.stop())));

/** A phone with fake adapters and its own backend. With `account`, that demo account is already signed in. */
export async function createTestDevice(account: string | null) {
  const backend = await startBackend();
  runningBackends.push(backend);
  const adapters = createFakeAdapters(backend.url);
  const device = { backend, adapters };
  if (account !== null) {
    const session = await launchSession(device);
    await signIn(session, account);
    await session.requireSignIn();
  }
  return device;
}

/** Creates the session store as a launch of the app does. */
export async function launchSession({ adapters }, closeSheets = async () => {}) {
  const deviceDatabase = await openDeviceDatabase(adapters.sqlite);
  const session = new SessionStore({
    adapters,
    deviceDatabase,
    closeSheets,
    eraseDeviceData: async () => {},
  });
  await session.restore();
  return session;
}

export async function signIn(session: SessionStore, account: string) {
  const credentials = { email: `${account}@example.com`, password: 'demo-password' };
  await session.start(await session.transport.send(signInEndpoint, credentials));
}
