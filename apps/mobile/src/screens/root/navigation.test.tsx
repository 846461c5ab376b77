import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../../test/render-app.tsx';

const addLinkListener = jest.spyOn(jest.requireMock('expo-linking'), 'addEventListener');

async function readRequestUrl({ backend }, clientName: string) {
  const [request] = await backend.runSql(
    `SELECT id FROM client_requests WHERE client_name = '${clientName}'`,
  );
  return `/requests/${request.id}`;
}

async function pressBack() {
  await fireEvent.press(screen.getByRole('button', { name: 'Back' }));
}

const openers = {
  reminder: ({ adapters }, url: string) => adapters.notifications.tapReminder(url),
  link: (_device, url: string) => addLinkListener.mock.lastCall[1]({ url: `realtor:/${url}` }),
};

test.each(['reminder', 'link'])('a %s opens above a form, which keeps its text', async (source) => {
  const device = await renderApp('/requests/new');
  await fireEvent.changeText(await screen.findByLabelText('Notes'), 'Calls after six');
  const url = await readRequestUrl(device, 'Maria Kuznetsova');

  await act(() => openers[source](device, url));
  await screen.findByRole('heading', { name: 'Maria Kuznetsova' });
  await pressBack();

  expect(await screen.findByDisplayValue('Calls after six')).toBeVisible();
});

test('a reminder for another request keeps the comment being typed on this one', async () => {
  const device = await renderApp('/requests');
  await fireEvent.press(await screen.findByText('Oksana Rudenko'));
  await fireEvent.changeText(await screen.findByPlaceholderText('Add a comment'), 'Calls after six');
  const url = await readRequestUrl(device, 'Maria Kuznetsova');

  await act(() => openers.reminder(device, url));
  await screen.findByRole('heading', { name: 'Maria Kuznetsova' });
  await pressBack();

  expect(await screen.findByDisplayValue('Calls after six')).toBeVisible();
});
