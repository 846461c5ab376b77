import { act, screen } from '@testing-library/react-native';
import { renderApp } from '../../../test/render-app.tsx';
import { finishClosingSheet, pressButton } from '../../../test/screen-actions.ts';

const SHEET_ACTION = 'Take a photo';

test('a tapped reminder closes the open sheet and opens its screen', async () => {
  const { adapters, backend } = await renderApp('/properties/new');
  const [{ id }] = await backend.runSql("SELECT id FROM showings WHERE address = '10 Efremova St'");
  await pressButton('Add photos');

  await act(() => adapters.notifications.tapReminder(`/showings/${id}`));
  await finishClosingSheet(SHEET_ACTION);

  expect(await screen.findByText(/Her husband is coming too/)).toBeVisible();
  expect(screen.queryByText(SHEET_ACTION, { includeHiddenElements: true })).toBeNull();
});
