import { expect, test } from 'vitest';
import { amountSchema, createRequiredTextSchema, emailSchema, phoneSchema } from './field-schemas.ts';

test.each(['8 (912) 345-67-89', '+7 912 345 67 89', '9123456789', '79123456789'])(
  'stores phone %s in E.164',
  (text) => {
    expect(phoneSchema(text)).toBe('+79123456789');
  },
);

test.each(['12345', 'call me', '+7 912 345 67'])('rejects %s as a phone', (text) => {
  expect(phoneSchema(text).issues[0].message).toBe('invalid_phone');
});

test('stores an e-mail address in lower case without outer spaces', () => {
  expect(emailSchema('  Anna@Example.com ')).toBe('anna@example.com');
});

test('accepts an amount above 2^31', () => {
  expect(amountSchema(2_942_775_500)).toBe(2_942_775_500);
});

test.each([
  ['   ', 'required'],
  ['abcd', 'too_long'],
  ['a\0', 'invalid_character'],
])('rejects text %j with code %s', (text, code) => {
  expect(createRequiredTextSchema(3)(text).issues[0].message).toBe(code);
});
