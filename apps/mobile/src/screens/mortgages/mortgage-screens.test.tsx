import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../../test/render-app.tsx';
import { pressButton } from '../../../test/screen-actions.ts';

test('shares the quote as text that says it is an estimate', async () => {
  const { adapters } = await renderApp('/mortgage?price=10000000');
  await pressButton(/^Standard.*88.087/);

  await pressButton('Share');

  expect(adapters.shareSheet.shareText).toHaveBeenCalledWith(
    expect.stringMatching(/Monthly payment: 88\s087\s₽\n\nThis is an estimate/),
  );
});

test('offers a subsidised program once its borrower category is chosen', async () => {
  await renderApp('/mortgage?price=10000000');

  await fireEvent.press(await screen.findByRole('radio', { name: 'IT' }));

  expect(await screen.findByRole('button', { name: /^IT specialist.*57.084/ })).toBeVisible();
});
