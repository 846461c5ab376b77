import { expect, test } from 'vitest';
import { newPasswordSchema, resetCodeSchema } from './credentials.ts';

test.each([
  [7, false],
  [8, true],
  [200, true],
  [201, false],
])('a new password of %i characters is valid: %s', (length, expected) => {
  expect(newPasswordSchema.allows('a'.repeat(length))).toBe(expected);
});

test('a reset code may have spaces between its digits', () => {
  expect(resetCodeSchema('012 345')).toBe('012345');
});
