import { expect, test } from 'vitest';
import { getListingMarks } from './listing-marks.ts';

function createSelection(reaction, reactedAt) {
  const property = {
    id: 'flat',
    status: 'active',
    dealType: 'sale',
    type: 'flat',
    address: '11 Usacheva St',
    price: 14_900_000,
    rooms: 2,
    area: 64.2,
    photo: null,
  } as const;
  return { items: [{ property, reaction, note: '', reactedAt }] };
}

test('marks a listing without a reaction as sent', () => {
  expect(getListingMarks([createSelection(null, null)]).get('flat')).toBe('sent');
});

test('keeps a reaction when the listing is sent again', () => {
  const selections = [createSelection('liked', '2027-01-10T10:00:00Z'), createSelection(null, null)];

  expect(getListingMarks(selections).get('flat')).toBe('liked');
});

test('takes the later of two reactions to one listing', () => {
  const selections = [
    createSelection('declined', '2027-01-11T10:00:00Z'),
    createSelection('liked', '2027-01-10T10:00:00Z'),
  ];

  expect(getListingMarks(selections).get('flat')).toBe('declined');
});
