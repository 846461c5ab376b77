import { screen } from '@testing-library/react-native';
import { launchApp } from '../../../test/render-app.tsx';
import { pressButton } from '../../../test/screen-actions.ts';
import { createTestDevice } from '../../../test/test-device.ts';

test('recovers from a failed launch when the user tries again', async () => {
  // React logs the error that the boundary catches.
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const device = await createTestDevice(null);
  jest.spyOn(device.adapters.sqlite, 'openDatabase').mockRejectedValueOnce(new Error('Disk I/O error'));
  await launchApp(device);

  await pressButton('Try again');

  expect(await screen.findByRole('heading', { name: 'Sign in' })).toBeVisible();
  consoleError.mockClear();
});
