import { screen } from '@testing-library/react-native';
import { launchApp } from '../../../test/render-app.tsx';
import { createTestDevice } from '../../../test/test-device.ts';

test('says that it is offline when the directory was never downloaded', async () => {
  const device = await createTestDevice('agent');
  const [colleague] = await device.backend.runSql(
    "SELECT id FROM staff WHERE email = 'colleague@example.com'",
  );
  device.adapters.network.setOnline(false);

  await launchApp(device, `/staff/${colleague.id}`);

  expect(await screen.findByRole('heading', { name: 'You’re offline' })).toBeVisible();
});
