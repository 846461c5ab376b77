import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { launchApp, renderApp } from '../../../test/render-app.tsx';
import { chooseSheetAction, fillField, pressButton } from '../../../test/screen-actions.ts';
import { createTestDevice } from '../../../test/test-device.ts';
import { CameraPermissionError } from '../../adapters/file-picker.ts';

test('hides rooms and floors for land', async () => {
  await renderApp('/properties/new');

  await fireEvent.press(await screen.findByRole('radio', { name: 'Land' }));

  expect(screen.queryAllByLabelText(/^(Rooms|Floor|Floors in building)$/)).toEqual([]);
  expect(screen.getByLabelText('Area')).toBeVisible();
});

test('names the top floor when the floor is above it', async () => {
  await renderApp('/my-properties');
  await pressButton('Edit 10 Efremova St');

  await fillField('Floor', '19');
  await fillField('Floors in building', '17');
  await pressButton('Save');

  expect(await screen.findByText('The floor can’t be higher than 17')).toBeVisible();
});

test('restores what was typed after the app is destroyed', async () => {
  const device = await renderApp('/properties/new');
  await fillField('Address', '5 Arbat St');

  await screen.unmount();
  await launchApp(device, '/properties/new');

  expect(await screen.findByLabelText('Address')).toHaveDisplayValue('5 Arbat St');
});

test('links to the settings when the camera permission is denied', async () => {
  const { adapters } = await renderApp('/properties/new');
  adapters.filePicker.takePhoto.mockRejectedValue(new CameraPermissionError());

  await pressButton('Add photos');
  await chooseSheetAction('Take a photo');

  await waitFor(() => expect(adapters.linking.openSettings).toHaveBeenCalled());
  expect(adapters.dialogs.confirm).toHaveBeenCalledWith(
    expect.objectContaining({ title: 'Camera access is off' }),
  );
});

test('starts blank after the typed values were discarded', async () => {
  await renderApp('/my-properties');
  await pressButton('Add a property');
  await fillField('Address', '5 Arbat St');

  await pressButton('Back');
  await pressButton('Add a property');

  expect(await screen.findByLabelText('Address')).toHaveDisplayValue('');
});

test('keeps the typed values when the request is transferred under the form', async () => {
  const device = await createTestDevice('agent');
  const [{ id }] = await device.backend.runSql(
    "SELECT id FROM client_requests WHERE client_name = 'Pyotr Lebedev'",
  );
  await launchApp(device, `/properties/new?requestId=${id}`);
  await fillField('Address', '5 Arbat St');

  await device.backend.runSql(
    `UPDATE client_requests SET owner_id = (SELECT id FROM staff WHERE email = 'colleague@example.com') WHERE id = '${id}'`,
  );
  await waitFor(() => expect(screen.queryByText(/Pyotr Lebedev/)).toBeNull());

  expect(screen.getByLabelText('Address')).toHaveDisplayValue('5 Arbat St');
});
