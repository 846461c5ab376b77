import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../../test/render-app.tsx';

function pressSend() {
  return fireEvent.press(screen.getByRole('button', { name: 'Send feedback' }));
}

test('asks for a message', async () => {
  await renderApp('/feedback');
  await screen.findByLabelText('Message');

  await pressSend();

  expect(await screen.findByRole('alert')).toHaveTextContent('Fill in this field');
});

test('keeps the message when there is no connection', async () => {
  const { adapters } = await renderApp('/feedback');
  await fireEvent.changeText(await screen.findByLabelText('Message'), 'Add a map');
  adapters.network.setOnline(false);

  await pressSend();

  expect(await screen.findByRole('alert')).toHaveTextContent(/No connection/);
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Add a map');
});
