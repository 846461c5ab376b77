import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { renderApp } from '../../../test/render-app.tsx';
import { fillField, pressButton } from '../../../test/screen-actions.ts';

const COMMENT = 'Wants a second viewing';

/** Comments offline on a request, and opens the Sync screen from the banner. */
async function queueComment() {
  const device = await renderApp('/sync');
  await screen.findByText(/^Last synced/);
  const [request] = await device.backend.runSql(
    "SELECT id FROM client_requests WHERE client_name = 'Maria Kuznetsova'",
  );
  await act(() => device.adapters.network.setOnline(false));
  await act(() => router.push(`/requests/${request.id}`));
  await fillField('Add a comment', COMMENT);
  await pressButton('Send comment');
  await fireEvent.press(await screen.findByText('Offline · 1 change waiting'));
  await screen.findByText('Waiting to be sent');
  return device;
}

test('a pending change shows its text and cannot be discarded', async () => {
  await queueComment();

  expect(screen.getByText(COMMENT)).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Discard' })).toBeNull();
});

test('Retry delivers a failed change once its cause is gone', async () => {
  const { adapters, backend } = await queueComment();
  await backend.runSql(`
    UPDATE client_requests SET owner_id = (SELECT id FROM staff WHERE email = 'colleague@example.com')
    WHERE client_name = 'Maria Kuznetsova'`);
  await act(() => adapters.network.setOnline(true));
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  await backend.runSql(
    "UPDATE client_requests SET owner_id = creator_id WHERE client_name = 'Maria Kuznetsova'",
  );

  await fireEvent.press(retryButton);

  expect(await screen.findByText('Everything is synced')).toBeVisible();
});
