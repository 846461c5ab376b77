import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../../test/render-app.tsx';

async function openStandardProgram() {
  const device = await renderApp('/mortgage?price=10000000');
  await fireEvent.press(await screen.findByRole('button', { name: /^Standard.*88.087/ }));
  return device;
}

test('shares the quote as text that says it is an estimate', async () => {
  const { adapters } = await openStandardProgram();

  await fireEvent.press(await screen.findByRole('button', { name: 'Share' }));

  expect(adapters.shareSheet.shareText).toHaveBeenCalledWith(
    expect.stringMatching(/Monthly payment: 88\s087\s₽\n\nThis is an estimate/),
  );
});

test('shows the new payment when the rate has changed since the quote', async () => {
  const { backend } = await openStandardProgram();
  await fireEvent.press(await screen.findByRole('button', { name: 'Apply' }));
  await fireEvent.press(await screen.findByRole('button', { name: /^Client:/ }));
  await fireEvent.press(await screen.findByRole('radio', { name: /Maria Kuznetsova/ }));
  await backend.runSql(`UPDATE mortgage_programs SET rate = 14 WHERE name = 'Standard'`);

  await fireEvent.press(screen.getByRole('button', { name: 'Send to a broker' }));

  expect(await screen.findByText(/The rate has changed/)).toBeVisible();
  expect(screen.getByText(/^99.482/)).toBeVisible();
});
