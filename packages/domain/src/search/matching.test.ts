import { expect, test } from 'vitest';
import { createRequestFilter, fitsRequest } from './matching.ts';

const request = { type: 'buy', propertyType: 'flat', budget: 15_000_000, rooms: [2, 4], districtIds: [1] };
const flat = {
  status: 'active',
  dealType: 'sale',
  type: 'flat',
  districtId: 1,
  rooms: 2,
  price: 15_000_000,
  area: 60,
  floor: 3,
  isNewBuild: false,
};

test('turns a buy request into a search for sale up to its budget', () => {
  expect(createRequestFilter(request)).toStrictEqual({
    dealType: 'sale',
    type: 'flat',
    priceMax: 15_000_000,
    rooms: [2, 4],
    districtIds: [1],
  });
});

test.each(['sell', 'let'])('has no search for a %s request', (type) => {
  expect(createRequestFilter({ ...request, type })).toBeNull();
});

test('ignores rooms for a property type that has none', () => {
  expect(fitsRequest({ ...flat, type: 'land', rooms: null }, { ...request, propertyType: 'land' })).toBe(
    true,
  );
});

test('fits a listing priced exactly at the budget', () => {
  expect(fitsRequest(flat, request)).toBe(true);
});

test('fits 6 rooms to the option 4+', () => {
  expect(fitsRequest({ ...flat, rooms: 6 }, request)).toBe(true);
});

test.each([
  { districtId: 2 },
  { price: 15_000_001 },
  { rooms: 3 },
  { dealType: 'rent' },
  { status: 'reserved' },
])('does not fit a listing with %j', (difference) => {
  expect(fitsRequest({ ...flat, ...difference }, request)).toBe(false);
});
