import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { launchApp, renderApp } from '../../../test/render-app.tsx';
import { pressButton } from '../../../test/screen-actions.ts';

async function enableSwitch(switchLabel) {
  await fireEvent(await screen.findByLabelText(switchLabel), 'valueChange', true);
}

function waitForEntries({ adapters }, matcher) {
  return waitFor(() => expect(adapters.callerId.replaceEntries).toHaveBeenLastCalledWith(matcher));
}

test("shows this platform's steps while the system has not enabled caller ID", async () => {
  await renderApp('/settings');

  await enableSwitch('Identify colleagues');

  expect(
    await screen.findByText(
      Platform.OS === 'ios' ? /Call Blocking & Identification/ : /caller ID and spam app/,
    ),
  ).toBeVisible();
});

test('labels an open client with the request', async () => {
  const device = await renderApp('/settings');

  await enableSwitch('Identify my clients');

  await waitForEntries(device, expect.stringContaining('\tMaria Kuznetsova · № 128\n'));
});

test('brings a staff row changed by plain SQL to the directory and to caller ID at the next launch', async () => {
  const device = await renderApp('/settings');
  await enableSwitch('Identify colleagues');
  await waitForEntries(device, expect.stringContaining('Irina Alekseeva · Mortgage'));
  await screen.unmount();
  await device.backend.runSql(
    "UPDATE staff SET department = 'Lending', phone = '+79990001122' WHERE email = 'broker@example.com'",
  );

  await launchApp(device, '/directory');

  expect(await screen.findByText('Broker · Lending')).toBeVisible();
  await waitForEntries(device, expect.stringContaining('79990001122\tIrina Alekseeva · Lending\n'));
});

test('empties the list on sign-out', async () => {
  const device = await renderApp('/settings');
  await enableSwitch('Identify colleagues');
  await waitForEntries(device, expect.stringContaining('Irina Alekseeva'));

  await pressButton('Sign out');

  await waitForEntries(device, '');
});
