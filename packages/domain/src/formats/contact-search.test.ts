import { expect, test } from 'vitest';
import { createContactSearchText, splitContactQuery } from './contact-search.ts';

const searchText = createContactSearchText(['Иван Фёдоров', 'Anna Smith-Lee'], '+79123456789');

function isMatch(query: string) {
  return splitContactQuery(query).every((word) => searchText.includes(word));
}

test.each(['8 912 345', '345-67', '+7 (912) 345-67-89', 'ФЁДОРОВ иван', 'федоров 345-67', 'smith-lee'])(
  'the query %s matches',
  (query) => {
    expect(isMatch(query)).toBe(true);
  },
);

test.each(['345 912', 'петров', '%', '_'])('the query %s does not match', (query) => {
  expect(isMatch(query)).toBe(false);
});
