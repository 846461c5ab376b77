import { fireEvent, screen } from '@testing-library/react-native';
import { launchApp } from '../../../test/render-app.tsx';
import { createTestDevice } from '../../../test/test-device.ts';

test('recovers from a failed launch when the user tries again', async () => {
  // React logs the error that the boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const device = await createTestDevice(null);
  jest.spyOn(device.adapters.sqlite, 'openDatabase').mockRejectedValueOnce(new Error('Disk I/O error'));
  await launchApp(device);

  await fireEvent.press(await screen.findByRole('button', { name: 'Try again' }));

  expect(await screen.findByRole('heading', { name: 'Sign in' })).toBeVisible();
});
