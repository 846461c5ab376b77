import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderApp } from '../../../test/render-app.tsx';
import { fillField, pressButton } from '../../../test/screen-actions.ts';

test('missing and malformed fields are reported inline', async () => {
  await renderApp('/requests/new');

  await fillField('Phone', '12345');
  await pressButton('Create request');

  expect(await screen.findByText('Fill in this field')).toBeVisible();
  expect(screen.getByText('Enter a number like +7 912 345-67-89')).toBeVisible();
});

test('a sell request asks for a price and an address instead of a budget', async () => {
  await renderApp('/requests/new');

  await fireEvent.press(await screen.findByRole('tab', { name: 'Sell' }));

  expect(screen.getByLabelText('Asking price')).toBeVisible();
  expect(screen.getByLabelText('Address')).toBeVisible();
  expect(screen.queryByLabelText('Budget, up to')).toBeNull();
});

test('typed spellings are stored in canonical form', async () => {
  const { backend } = await renderApp('/requests/new');

  await fillField('Client name', 'Пётр Фёдоров');
  await fillField('Phone', '8 (912) 345-67-89');
  await fillField('Budget, up to', '12\u00a0500 000 ₽');
  await pressButton('Create request');

  await waitFor(async () =>
    expect(
      await backend.runSql("SELECT budget FROM client_requests WHERE client_phone = '+79123456789'"),
    ).toEqual([{ budget: 12_500_000 }]),
  );
});

test("the phone of one's own open request links to that request", async () => {
  await renderApp('/requests/new');

  await fillField('Phone', '8 916 555-01-42');

  expect(
    await screen.findByRole('button', { name: /open request with this number: Maria Kuznetsova/ }),
  ).toBeVisible();
});

test("the phone of a colleague's open request names the colleague and not the client", async () => {
  await renderApp('/requests/new');

  await fillField('Phone', '8 916 555-02-57');

  expect(await screen.findByText('This client already has an open request with Olga Sokolova')).toBeVisible();
  expect(screen.queryByText(/Svetlana/)).toBeNull();
});
