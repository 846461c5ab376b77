import { expect, test } from 'vitest';
import { getDoorContact } from './property-choice.ts';

const owner = { fullName: 'Olga Sokolova', phone: '+79167654321' };

test("the door contact of one's own listing is its seller", () => {
  const privateDetails = { sellerPhone: '+79031112233', accessNotes: 'Code 4518' };

  expect(getDoorContact({ owner, privateDetails })).toEqual({
    kind: 'seller',
    phone: '+79031112233',
    accessNotes: 'Code 4518',
  });
});

test("the door contact of a colleague's listing is that colleague", () => {
  expect(getDoorContact({ owner, privateDetails: null })).toEqual({
    kind: 'agent',
    name: 'Olga Sokolova',
    phone: '+79167654321',
  });
});
