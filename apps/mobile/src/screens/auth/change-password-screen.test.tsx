import { screen, waitFor } from '@testing-library/react-native';
import { renderApp } from '../../../test/render-app.tsx';
import { fillField, pressButton } from '../../../test/screen-actions.ts';

test('the wrong-password error goes away when the current password is retyped', async () => {
  await renderApp('/change-password');
  await fillField('Current password', 'not-my-password');
  await fillField('New password', 'a-new-password');
  await pressButton('Change password');
  await screen.findByText('That isn’t your current password');

  await fillField('Current password', 'demo-password');

  await waitFor(() => expect(screen.queryByText('That isn’t your current password')).toBeNull());
});
