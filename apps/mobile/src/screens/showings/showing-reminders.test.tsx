import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { launchApp, renderApp } from '../../../test/render-app.tsx';
import { pressButton } from '../../../test/screen-actions.ts';
import { createTestDevice } from '../../../test/test-device.ts';

const SHOWING_ADDRESS = '10 Efremova St';

function findReminder({ adapters }, text: string) {
  return [...adapters.notifications.reminders.values()].find(({ title, body }) =>
    `${title} ${body}`.includes(text),
  );
}

async function waitForReminder(device, text: string) {
  await waitFor(() => expect(findReminder(device, text)).toBeDefined());
  return findReminder(device, text);
}

/** Launches the app and opens the showing at `SHOWING_ADDRESS` by tapping its reminder. */
async function openShowingFromReminder() {
  const device = await renderApp('/showings');
  const reminder = await waitForReminder(device, SHOWING_ADDRESS);
  await act(() => device.adapters.notifications.tapReminder(reminder.url));
  return { device, reminder };
}

test('a tap that launches the app opens the showing', async () => {
  const device = await createTestDevice('agent');
  const [showing] = await device.backend.runSql(
    `SELECT id FROM showings WHERE address = '${SHOWING_ADDRESS}'`,
  );
  device.adapters.notifications.launchUrl = `/showings/${showing.id}`;

  await launchApp(device, '/');

  expect(await screen.findByText(/Her husband is coming too/)).toBeVisible();
});

test('an offline edit moves the reminder', async () => {
  const { device, reminder } = await openShowingFromReminder();
  await act(() => device.adapters.network.setOnline(false));

  await pressButton('Edit');
  await fireEvent.press(await screen.findByRole('radio', { name: '2 h' }));
  await pressButton('Save');

  const expectedDueAt = new Date(reminder.dueAt.getTime() - 3_600_000);
  await waitFor(() => expect(findReminder(device, SHOWING_ADDRESS)?.dueAt).toEqual(expectedDueAt));
});

test('cancelling a showing removes its reminder', async () => {
  const { device } = await openShowingFromReminder();

  await pressButton('Cancel');

  await waitFor(() => expect(findReminder(device, SHOWING_ADDRESS)).toBeUndefined());
});

test("a transfer removes the reminders of the request's showing and follow-up", async () => {
  const device = await renderApp('/showings');
  await waitForReminder(device, 'Follow up: Oksana Rudenko');

  await device.backend.runSql(`
    UPDATE client_requests SET owner_id = (SELECT id FROM staff WHERE email = 'colleague@example.com')
    WHERE client_name = 'Oksana Rudenko'`);

  await waitFor(() => expect(findReminder(device, 'Oksana Rudenko')).toBeUndefined());
});

test('signing out removes every reminder', async () => {
  const device = await renderApp('/settings');
  await waitForReminder(device, SHOWING_ADDRESS);

  await pressButton('Sign out');

  await screen.findByRole('button', { name: 'Sign in' });
  await waitFor(() => expect(device.adapters.notifications.reminders.size).toBe(0));
});

test('granting the permission from the banner schedules the reminders', async () => {
  const device = await createTestDevice('agent');
  device.adapters.notifications.permissions = { status: 'askable', canScheduleExactly: true };
  await launchApp(device, '/showings');
  await screen.findByText(SHOWING_ADDRESS);

  await pressButton(/Allow notifications/);

  expect(await waitForReminder(device, SHOWING_ADDRESS)).toMatchObject({
    body: '10 Efremova St · Maria Kuznetsova',
  });
});

test('the banner for denied notifications opens the settings', async () => {
  const device = await createTestDevice('new-agent');
  device.adapters.notifications.permissions = { status: 'denied', canScheduleExactly: true };
  await launchApp(device, '/showings');

  await pressButton(/Notifications are off/);

  await waitFor(() => expect(device.adapters.linking.openSettings).toHaveBeenCalled());
});
