import { screen, waitFor } from '@testing-library/react-native';
import { launchApp } from '../../../test/render-app.tsx';
import { fillField, pressButton } from '../../../test/screen-actions.ts';
import { createTestDevice } from '../../../test/test-device.ts';
import { DraftStore } from '../../features/selections/draft-store.ts';
import { openUserDatabase } from '../../offline/local-database.ts';

const REMOVE_BUTTON = { name: /^Remove from selection/ };

/** Opens Send selection with one listing in the draft of `clientName`, or in the general draft for null. */
async function openDraft(clientName: string | null) {
  const device = await createTestDevice('agent');
  const { backend, adapters } = device;
  const [user] = await backend.runSql("SELECT id FROM staff WHERE email = 'agent@example.com'");
  const [request] = await backend.runSql(
    `SELECT id FROM client_requests WHERE client_name = '${clientName}'`,
  );
  const [property] = await backend.runSql(
    `SELECT id, status, deal_type AS "dealType", type, address, price, rooms, area, NULL AS photo
     FROM properties WHERE address = '10 Efremova St' LIMIT 1`,
  );
  const database = await openUserDatabase(adapters.sqlite, user.id);
  const store = new DraftStore({ database, createId: adapters.createId, onStorageError: jest.fn() });
  store.addProperty(request?.id ?? null, property);
  await database.close();
  await launchApp(device, request ? `/selection?requestId=${request.id}` : '/selection');
  await screen.findByRole('button', { name: new RegExp(`^Client: ${clientName ?? 'No client'}`) });
  return device;
}

test('asks for a client before sending by e-mail', async () => {
  await openDraft(null);

  await pressButton('Send to client by e-mail');

  expect(screen.getByRole('alert')).toHaveTextContent('Choose a client to send this by e-mail.');
});

test('reuses the link when the share sheet was dismissed', async () => {
  const { shareText } = (await openDraft(null)).adapters.shareSheet;
  shareText.mockResolvedValue('dismissed');
  await pressButton('Share to messenger');
  await waitFor(() => expect(shareText).toHaveBeenCalledTimes(1));
  await screen.findByRole('button', { name: 'Clear' });

  await pressButton('Share to messenger');

  await waitFor(() => expect(shareText).toHaveBeenCalledTimes(2));
  expect(shareText.mock.calls[1]).toEqual(shareText.mock.calls[0]);
  await screen.findByRole('button', { name: 'Clear' });
});

test('links no client to a selection sent to myself', async () => {
  const { backend } = await openDraft('Kirill Yermakov');

  await pressButton('To myself');

  await screen.findByText('Selection shared');
  expect(await backend.runSql('SELECT id FROM selections WHERE request_id IS NULL')).toHaveLength(1);
});

test("keeps the client's draft after a send to myself", async () => {
  await openDraft('Kirill Yermakov');

  await pressButton('To myself');

  await screen.findByText('Selection shared');
  expect(screen.getByRole('button', REMOVE_BUTTON)).toBeVisible();
});

test('keeps the draft and says why when there is no connection', async () => {
  const { adapters } = await openDraft(null);
  adapters.network.setOnline(false);

  await pressButton('Share to messenger');

  expect(await screen.findByRole('alert')).toHaveTextContent(/No connection/);
  expect(screen.getByRole('button', REMOVE_BUTTON)).toBeVisible();
});

test('says by how much a message is too long', async () => {
  await openDraft(null);

  await fillField('Message', 'a'.repeat(2003));

  expect(screen.getByRole('alert')).toHaveTextContent('The message is 3 characters too long.');
});
