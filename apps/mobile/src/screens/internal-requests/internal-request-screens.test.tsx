import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderApp } from '../../../test/render-app.tsx';

test('keeps the text of a request that could not be sent', async () => {
  const { adapters } = await renderApp('/internal-requests/new');
  await fireEvent.changeText(await screen.findByLabelText('What to check'), 'Check the deed');
  await act(() => adapters.network.setOnline(false));

  await fireEvent.press(screen.getByRole('button', { name: 'Send to the office' }));

  expect(await screen.findByRole('alert')).toHaveTextContent(/No connection/);
  expect(screen.getByLabelText('What to check')).toHaveDisplayValue('Check the deed');
});

test('removes a withdrawn request from the list', async () => {
  await renderApp('/internal-requests');
  await fireEvent.press(await screen.findByRole('button', { name: /lower commission/ }));

  await fireEvent.press(await screen.findByRole('button', { name: 'Withdraw' }));

  expect(await screen.findByRole('tab', { name: 'Waiting 1' })).toBeVisible();
  await waitFor(() => expect(screen.queryByText(/lower commission/)).toBeNull());
});
