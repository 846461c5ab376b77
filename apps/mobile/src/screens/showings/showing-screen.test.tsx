import { screen } from '@testing-library/react-native';
import { launchApp, renderApp } from '../../../test/render-app.tsx';
import { pressButton } from '../../../test/screen-actions.ts';
import { createTestDevice } from '../../../test/test-device.ts';

test('marks a scheduled showing whose listing has been sold', async () => {
  const device = await createTestDevice('agent');
  await device.backend.runSql("UPDATE properties SET status = 'sold' WHERE address = '10 Efremova St'");
  const [showing] = await device.backend.runSql("SELECT id FROM showings WHERE address = '10 Efremova St'");

  await launchApp(device, `/showings/${showing.id}`);

  expect(await screen.findByText('Off the market')).toBeVisible();
});

test('a liked listing shows its booked showing instead of offering another', async () => {
  const device = await createTestDevice('agent');
  const [request] = await device.backend.runSql(
    "SELECT id FROM client_requests WHERE client_name = 'Maria Kuznetsova'",
  );
  await launchApp(device, `/requests/${request.id}?tab=selections`);

  await pressButton('Book a showing');
  await pressButton('Book showing');
  await screen.findByRole('button', { name: 'Share confirmation' });
  await pressButton('Back');

  expect(await screen.findByRole('button', { name: /^Showing: / })).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Book a showing' })).toBeNull();
});

test('the form offers office staff no client, since they own no requests', async () => {
  await renderApp('/showings/new', 'drafter');

  await screen.findByRole('button', { name: 'Book showing' });

  expect(screen.queryByRole('button', { name: /^Client/ })).toBeNull();
});
