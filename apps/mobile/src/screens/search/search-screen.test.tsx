import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../../test/render-app.tsx';
import { fillField } from '../../../test/screen-actions.ts';

test('explains a minimum above its maximum and disables Find', async () => {
  await renderApp('/');

  await fillField('Price, ₽, from', '18 000 000');
  await fillField('Price, ₽, to', '9 000 000');

  expect(screen.getByRole('alert')).toHaveTextContent('“From” is higher than “to”');
  expect(screen.getByRole('button', { name: 'Find' })).toBeDisabled();
});

test('ignores chosen rooms once the property type is land', async () => {
  const { backend } = await renderApp('/');
  const [{ count }] = await backend.runSql(
    "SELECT count(*) FROM properties WHERE type = 'land' AND deal_type = 'sale' AND status = 'active'",
  );

  await fireEvent.press(await screen.findByRole('checkbox', { name: '2' }));
  await fireEvent.press(screen.getByRole('radio', { name: 'Land' }));

  expect(await screen.findByRole('button', { name: `Find · ${count}` })).toBeEnabled();
});

test('adds a result to the selection with its checkbox', async () => {
  await renderApp('/results?dealType=sale&type=flat', 'new-agent');

  await fireEvent.press((await screen.findAllByRole('checkbox'))[0]);

  expect(await screen.findByText(/Selection \(1\)/)).toBeVisible();
});

test('clearing a lookup without matches brings the filter back', async () => {
  await renderApp('/');
  await fillField('Address, metro or listing number', 'nowhere');
  await screen.findByText('Nothing found');

  await fireEvent.press(screen.getByText('Clear search'));

  expect(await screen.findByLabelText('Price, ₽, from')).toBeVisible();
});
