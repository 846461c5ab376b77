import { expect, test } from 'vitest';
import { redactContacts } from './redact-contacts.ts';

test.each([
  '8 (912) 345-67-89',
  '+7 912 345 67 89',
  '8 (4852) 12-34-56',
  '(912) 345-67-89',
  '79123456789',
  'olga@example.com',
  '@olga_homes',
  't.me/olga_homes',
  'https://example.com/olga',
])('removes the contact %s', (contact) => {
  expect(redactContacts(`Ask Olga: ${contact} any day`)).toBe('Ask Olga: … any day');
});

test('keeps prices, areas and years', () => {
  const description = 'Built in 2019, 64.2 m², 14 900 000 ₽.\nThe building: 2 942 775 500 ₽.';

  expect(redactContacts(description)).toBe(description);
});
