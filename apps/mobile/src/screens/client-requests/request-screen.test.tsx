import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { launchApp } from '../../../test/render-app.tsx';
import { fillField, pressButton } from '../../../test/screen-actions.ts';
import { createTestDevice } from '../../../test/test-device.ts';

/** Opens Maria Kuznetsova's request, or the screen at `subpath` below it. */
async function openRequest({ account = 'agent', subpath = '' } = {}) {
  const device = await createTestDevice(account);
  const readRow = async (columns) =>
    (
      await device.backend.runSql(
        `SELECT ${columns} FROM client_requests WHERE client_name = 'Maria Kuznetsova'`,
      )
    )[0];
  await launchApp(device, `/requests/${(await readRow('id')).id}${subpath}`);
  return { ...device, readRow };
}

test("Call dials the client's number", async () => {
  const { adapters } = await openRequest();

  await pressButton('Call');

  expect(adapters.linking.openUrl).toHaveBeenCalledWith('tel:+79165550142');
});

test('a comment draft survives a visit to another tab', async () => {
  await openRequest();
  await fillField('Add a comment', 'Half a thought');

  await fireEvent.press(screen.getByRole('tab', { name: 'Documents' }));
  await fireEvent.press(screen.getByRole('tab', { name: 'Comments' }));

  expect(await screen.findByLabelText('Add a comment')).toHaveDisplayValue('Half a thought');
});

test('a comment over the limit says by how much and cannot be sent', async () => {
  await openRequest();

  await fillField('Add a comment', 'a'.repeat(2003));

  expect(screen.getByText('The comment is 3 characters too long')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Send comment' })).toBeDisabled();
});

test("a manager's comment keeps its text when there is no connection", async () => {
  const { adapters } = await openRequest({ account: 'manager' });
  await fillField('Add a comment', 'Any news?');
  await act(async () => adapters.network.setOnline(false));

  await pressButton('Send comment');

  expect(await screen.findByText(/^No connection/)).toBeVisible();
  expect(screen.getByLabelText('Add a comment')).toHaveDisplayValue('Any news?');
});

test('an edit does not undo a field that changed while the form was open', async () => {
  const { backend, readRow } = await openRequest({ subpath: '/edit' });
  await fillField('Notes', 'Needs parking');
  await backend.runSql("UPDATE client_requests SET budget = 20000000 WHERE client_name = 'Maria Kuznetsova'");

  await pressButton('Save');

  await waitFor(async () =>
    expect(await readRow('budget, notes')).toEqual({ budget: 20_000_000, notes: 'Needs parking' }),
  );
});

test('a follow-up cannot be set in the past', async () => {
  await openRequest({ subpath: '/follow-up' });

  await pressButton('Date: Tomorrow');
  await fillField('Date', '2020-01-01T10:00');

  expect(screen.getByText('Pick a time that is still ahead')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test.each([
  ['closed', "status = 'done', follow_up_at = NULL, follow_up_text = ''"],
  ['transferred', "owner_id = (SELECT id FROM staff WHERE email = 'colleague@example.com')"],
])('a comment draft can still be copied after the request is %s', async (_event, assignment) => {
  const { backend } = await openRequest();
  await fillField('Add a comment', 'Half a thought');

  await backend.runSql(`UPDATE client_requests SET ${assignment} WHERE client_name = 'Maria Kuznetsova'`);

  await screen.findByRole('button', { name: 'Copy text' });
  await waitFor(() => expect(screen.getByText('Half a thought')).toBeVisible());
});
