import { act, screen, waitFor } from '@testing-library/react-native';
import { renderApp } from '../../../test/render-app.tsx';
import { fillField, pressButton } from '../../../test/screen-actions.ts';

test('keeps the text of a request that could not be sent', async () => {
  const { adapters } = await renderApp('/internal-requests/new');
  await fillField('What to check', 'Check the deed');
  await act(() => adapters.network.setOnline(false));

  await pressButton('Send to the office');

  expect(await screen.findByRole('alert')).toHaveTextContent(/No connection/);
  expect(screen.getByLabelText('What to check')).toHaveDisplayValue('Check the deed');
});

test('removes a withdrawn request from the list', async () => {
  await renderApp('/internal-requests');
  await pressButton(/lower commission/);

  await pressButton('Withdraw');

  expect(await screen.findByRole('tab', { name: 'Waiting 1' })).toBeVisible();
  await waitFor(() => expect(screen.queryByText(/lower commission/)).toBeNull());
});
