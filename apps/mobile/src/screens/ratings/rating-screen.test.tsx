import { screen } from '@testing-library/react-native';
import { renderApp } from '../../../test/render-app.tsx';

test('shows the distance to the next light', async () => {
  await renderApp('/rating', 'agent');

  expect(await screen.findByText('15 points to green')).toBeVisible();
});

test('shows colleagues to a user who is not rated yet', async () => {
  await renderApp('/rating', 'new-agent');

  expect(await screen.findByRole('heading', { name: 'Not rated yet' })).toBeVisible();
  expect(await screen.findByRole('button', { name: /Olga Sokolova 94 Green light/ })).toBeVisible();
});
