import { expect, test } from 'vitest';
import { filterContacts, parseContactQuery } from './contact-query.ts';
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
  expect(filterContacts([contact], parseContactQuery(query))).toEqual([contact]);
});

test.each(['100%', '_', "'", '12', '№ 345', 'иванов 345', 'федоров 555'])(
  'the query "%s" does not find that contact',
  (query) => {
    expect(filterContacts([contact], parseContactQuery(query))).toEqual([]);
  },
);

test('digits in a name are matched as text', () => {
  const company = { searchText: 'studio 54', phone: '+79160000000' };

  expect(filterContacts([company], parseContactQuery('studio 54'))).toEqual([company]);
});
