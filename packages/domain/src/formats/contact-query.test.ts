import { expect, test } from 'vitest';
import { matchesContactQuery, parseContactQuery } from './contact-query.ts';
import { normalizeSearchText } from './search-text.ts';

const contact = { searchText: normalizeSearchText('Пётр Фёдоров'), phone: '+79123456789', number: 28 };

test.each([
  '8 912 345',
  '345-67',
  '+7 (912) 345-67-89',
  'федоров',
  'ФЁДОРОВ',
  'фёдоров пётр',
  'федоров 345',
  '28',
  '№ 28',
  '',
])('the query "%s" finds Пётр Фёдоров, +79123456789, number 28', (query) => {
  expect(matchesContactQuery(contact, parseContactQuery(query))).toBe(true);
});

test.each(['100%', '_', "'", '12', '№ 345', 'иванов 345', 'федоров 555'])(
  'the query "%s" does not find that contact',
  (query) => {
    expect(matchesContactQuery(contact, parseContactQuery(query))).toBe(false);
  },
);

test('digits in a name are matched as text', () => {
  const company = { searchText: 'studio 54', phone: '+79160000000' };

  expect(matchesContactQuery(company, parseContactQuery('studio 54'))).toBe(true);
});
