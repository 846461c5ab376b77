import { act, fireEvent, screen } from '@testing-library/react-native';
import { launchApp } from '../../../test/render-app.tsx';
import { pressButton } from '../../../test/screen-actions.ts';
import { createTestDevice } from '../../../test/test-device.ts';

const CLIENT_NAME = 'Maria Kuznetsova';

const addLinkListener = jest.spyOn(jest.requireMock('expo-linking'), 'addEventListener');

/** Returns the two ways in which the system opens the request of `CLIENT_NAME` in the running app. */
async function launchWithOpeners(initialUrl: string) {
  const device = await createTestDevice('agent');
  const [{ id }] = await device.backend.runSql(
    `SELECT id FROM client_requests WHERE client_name = '${CLIENT_NAME}'`,
  );
  await launchApp(device, initialUrl);
  return {
    reminder: () => device.adapters.notifications.tapReminder(`/requests/${id}`),
    link: () => addLinkListener.mock.lastCall[1]({ url: `realtor://requests/${id}` }),
  };
}

test.each(['reminder', 'link'])('a %s opens above a form, which keeps its text', async (source) => {
  const openers = await launchWithOpeners('/requests/new');
  await fireEvent.changeText(await screen.findByLabelText('Notes'), 'Calls after six');

  await act(openers[source]);
  await screen.findByRole('heading', { name: CLIENT_NAME });
  await pressButton('Back');

  expect(await screen.findByDisplayValue('Calls after six')).toBeVisible();
});

test('a reminder for another request keeps the comment being typed on this one', async () => {
  const openers = await launchWithOpeners('/requests');
  await fireEvent.press(await screen.findByText('Oksana Rudenko'));
  await fireEvent.changeText(await screen.findByPlaceholderText('Add a comment'), 'Calls after six');

  await act(openers.reminder);
  await screen.findByRole('heading', { name: CLIENT_NAME });
  await pressButton('Back');

  expect(await screen.findByDisplayValue('Calls after six')).toBeVisible();
});
