import { createFakeAdapters } from '../../../test/fakes/adapters.tsx';
import { openDeviceDatabase } from '../../offline/device-database.ts';
import { CallerIdStore } from './caller-id-store.ts';

const callers = [{ phone: '+79161234567', label: 'Anna Petrova · Sales' }];

async function launchStore(adapters) {
  return new CallerIdStore(adapters, await openDeviceDatabase(adapters.sqlite));
}

test('does not reload an unchanged list at the next launch', async () => {
  const adapters = createFakeAdapters('');
  await (await launchStore(adapters)).replaceCallers(callers);

  await (await launchStore(adapters)).replaceCallers(callers);

  expect(adapters.callerId.replaceEntries).toHaveBeenCalledTimes(1);
});

test('reloads the same list again after a failure', async () => {
  const adapters = createFakeAdapters('');
  adapters.callerId.replaceEntries.mockRejectedValueOnce(new Error('code 102'));
  await (await launchStore(adapters)).replaceCallers(callers);

  await (await launchStore(adapters)).replaceCallers(callers);

  expect(adapters.callerId.replaceEntries).toHaveBeenCalledTimes(2);
});

test('reports a refused list', async () => {
  const adapters = createFakeAdapters('');
  adapters.callerId.replaceEntries.mockRejectedValueOnce(new Error('code 102'));
  const store = await launchStore(adapters);

  await store.replaceCallers(callers);

  expect(store.hasFailed).toBe(true);
});
