import { fireEvent, render, screen } from '@testing-library/react-native';
import { PhraseText } from './phrase-text.tsx';

const TEXT = 'Studio · 28 m² · floor 7';

function reportLines(lineTexts: string[]) {
  const lines = lineTexts.map((text) => ({ text }));
  return fireEvent(screen.getByText(TEXT), 'textLayout', { nativeEvent: { lines } });
}

test('hides only the separator that ends a line', async () => {
  await render(<PhraseText>{TEXT}</PhraseText>);

  await reportLines(['Studio · 28 m² · ', 'floor 7']);

  const separator = screen.getByText('·');
  expect(separator).toHaveStyle({ color: 'transparent' });
  expect(screen.getByText(TEXT).children.slice(-2)).toEqual([separator, ' floor 7']);
});

test('shows the separator again when the text fits on one line', async () => {
  await render(<PhraseText>{TEXT}</PhraseText>);
  await reportLines(['Studio · 28 m² · ', 'floor 7']);

  await reportLines([TEXT]);

  expect(screen.queryByText('·')).toBeNull();
});
