import { expect, test } from 'vitest';
import { BLANK_REQUEST_FORM, removeHiddenValues, requestFormSchema } from './request-form.ts';

const values = { ...BLANK_REQUEST_FORM, clientName: 'Maria', clientPhone: '8 912 345 67 89' };

test.each([
  [' ', null],
  [' Maria@Example.com ', 'maria@example.com'],
])('the e-mail field "%s" is stored as %s', (clientEmail, expected) => {
  expect(requestFormSchema.assert({ ...values, clientEmail }).clientEmail).toBe(expected);
});

test('a malformed e-mail address is reported with its code', () => {
  expect(requestFormSchema({ ...values, clientEmail: 'maria@' })).toMatchObject({
    issues: [{ message: 'invalid_email' }],
  });
});

test('a buy request keeps no address', () => {
  expect(removeHiddenValues({ ...values, address: '4 Arbat St' }).address).toBe('');
});

test('a request for land keeps no rooms', () => {
  expect(removeHiddenValues({ ...values, propertyType: 'land', rooms: [2] }).rooms).toEqual([]);
});

test('a sell request keeps one district and one room count', () => {
  const fields = removeHiddenValues({ ...values, type: 'sell', rooms: [2, 3], districtIds: [5, 7] });

  expect(fields).toMatchObject({ rooms: [2], districtIds: [5] });
});
