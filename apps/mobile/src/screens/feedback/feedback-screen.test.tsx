import { screen } from '@testing-library/react-native';
import { renderApp } from '../../../test/render-app.tsx';
import { fillField, pressButton } from '../../../test/screen-actions.ts';

test('asks for a message', async () => {
  await renderApp('/feedback');

  await pressButton('Send feedback');

  expect(await screen.findByRole('alert')).toHaveTextContent('Fill in this field');
});

test('keeps the message when there is no connection', async () => {
  const { adapters } = await renderApp('/feedback');
  await fillField('Message', 'Add a map');
  adapters.network.setOnline(false);

  await pressButton('Send feedback');

  expect(await screen.findByRole('alert')).toHaveTextContent(/No connection/);
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Add a map');
});
