import { expect, test } from 'vitest';
import { serializeCallerIdEntries, toStaffCaller } from './entries.ts';

test('labels staff with name and department', () => {
  const caller = toStaffCaller({ phone: '+79161234567', fullName: 'Anna Petrova', department: 'Sales' });

  expect(serializeCallerIdEntries([caller])).toBe('79161234567\tAnna Petrova · Sales\n');
});

test('sorts numbers numerically rather than as text', () => {
  const callers = [
    { phone: '+375291234567', label: 'Twelve digits' },
    { phone: '+79161234567', label: 'Eleven digits' },
  ];

  expect(serializeCallerIdEntries(callers)).toBe('79161234567\tEleven digits\n375291234567\tTwelve digits\n');
});

test('merges callers who share a number', () => {
  const callers = ['Anna', 'Olga'].map((label) => ({ phone: '+79161234567', label }));

  expect(serializeCallerIdEntries(callers)).toBe('79161234567\tAnna, Olga\n');
});

test('keeps a label with tabs and line breaks on one line', () => {
  expect(serializeCallerIdEntries([{ phone: '+79161234567', label: 'Anna\n1\tBank' }])).toBe(
    '79161234567\tAnna 1 Bank\n',
  );
});
