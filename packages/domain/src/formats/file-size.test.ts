import { expect, test } from 'vitest';
import { formatFileSize } from './file-size.ts';

test.each([
  [1, 'en', '1\u00a0KB'],
  [20 * 1024 * 1024, 'en', '20\u00a0MB'],
  [20 * 1024 * 1024 + 1, 'ru', '20,1\u00a0МБ'],
] as const)('formats %d bytes in %s as %s', (byteCount, language, expected) => {
  expect(formatFileSize(byteCount, language)).toBe(expected);
});
