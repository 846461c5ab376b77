import { screen } from '@testing-library/react-native';
import { renderApp } from '../../../test/render-app.tsx';
import { fillField, pressButton } from '../../../test/screen-actions.ts';

async function submitCredentials(email, password) {
  await fillField('E-mail', email);
  await fillField('Password', password);
  await pressButton('Sign in');
}

test('opens the tabs after a successful sign-in', async () => {
  await renderApp('/', null);

  await submitCredentials('agent@example.com', 'demo-password');

  expect(await screen.findByText('More')).toBeVisible();
});

test('shows a wrong password inline', async () => {
  await renderApp('/', null);

  await submitCredentials('agent@example.com', 'wrong');

  expect(await screen.findByRole('alert')).toHaveTextContent('Wrong e-mail or password');
});

test('says to try later when the backend is unreachable', async () => {
  const { adapters } = await renderApp('/', null);
  adapters.network.setOnline(false);

  await submitCredentials('agent@example.com', 'demo-password');

  expect(await screen.findByText('Cannot sign in, try later')).toBeVisible();
});
