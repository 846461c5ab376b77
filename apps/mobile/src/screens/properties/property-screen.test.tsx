import { screen } from '@testing-library/react-native';
import { launchApp } from '../../../test/render-app.tsx';
import { pressButton } from '../../../test/screen-actions.ts';
import { createTestDevice } from '../../../test/test-device.ts';

async function openListing(account, address) {
  const device = await createTestDevice(account);
  const [{ id }] = await device.backend.runSql(`SELECT id FROM properties WHERE address = '${address}'`);
  await launchApp(device, `/properties/${id}`);
  await screen.findByText('Details');
  return device;
}

test('offers editing and a plan redraw to the owner', async () => {
  await openListing('agent', '10 Efremova St');

  expect(screen.getByRole('button', { name: 'Edit listing' })).toBeVisible();
  expect(screen.getByRole('button', { name: 'Request plan redraw' })).toBeVisible();
});

test('offers a colleague a call to the agent instead of editing', async () => {
  await openListing('colleague', '10 Efremova St');

  expect(screen.getByRole('button', { name: /^Call / })).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Edit listing' })).toBeNull();
});

test("names the user's active request that the listing fits", async () => {
  await openListing('agent', '10 Efremova St');

  expect(await screen.findByRole('button', { name: /Maria Kuznetsova/ })).toBeVisible();
});

test('shares a link that opens without an account', async () => {
  const { adapters } = await openListing('agent', '10 Efremova St');
  const sharedText = new Promise((resolve) => {
    adapters.shareSheet.shareText = async (text) => {
      resolve(text);
      return 'dismissed';
    };
  });

  await pressButton('Share');

  const [link] = (await sharedText).match(/http\S+/);
  expect(await (await globalThis.nodeGlobals.fetch(link)).text()).toContain('10 Efremova St');
});

test("opens a development's grid from one of its listings", async () => {
  await openListing('agent', '11 Usacheva St');

  await pressButton(/River Park/);

  expect(await screen.findByRole('button', { name: /^Floor 17, unit 1,/ })).toBeVisible();
});
