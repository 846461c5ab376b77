import { expect, test } from 'vitest';
import { parseListing } from './parse-listing.ts';
import type { Cells } from './source-record.ts';

function parseCells(overrides: Cells) {
  const cells = {
    external_id: 'A1',
    deal_type: 'sale',
    type: 'flat',
    district: 'Arbat',
    address: '8 Povarskaya St',
    price: '100',
    rooms: '2',
    area: '64.2',
    floor: '7',
    floors_total: '17',
    ...overrides,
  };
  return parseListing({ line: 2, cells, images: [] });
}

test.each([
  ['2 942 775 500 ₽', 2_942_775_500],
  ['12\u00a0500\u00a0000,00р.', 12_500_000],
  ['12 500 000 руб.', 12_500_000],
  ['12,500,000.00', 12_500_000],
  ['12.500.000', 12_500_000],
  ['75,000', 75_000],
  ['75.000', 75_000],
])('reads the price %s', (price, expected) => {
  expect(parseCells({ price })).toMatchObject({ fields: { price: expected } });
});

test.each([
  ['54,3', 54.3],
  ['54.3', 54.3],
  ['1 200', 1200],
  ['1,200.5', 1200.5],
  ['54,3 м²', 54.3],
  ['54.3 m2', 54.3],
  ['54 кв. м', 54],
])('reads the area %s', (area, expected) => {
  expect(parseCells({ area })).toMatchObject({ fields: { area: expected } });
});

test('reads the word for a studio as 0 rooms', () => {
  expect(parseCells({ rooms: 'Студия' })).toMatchObject({ fields: { rooms: 0 } });
});

test.each(['-', 'N/A', 'NULL'])('reads %s as an empty cell', (development) => {
  expect(parseCells({ development })).toMatchObject({ fields: { development: '' } });
});

test.each([
  [{ area: '1,200' }, 'area "1,200" is ambiguous'],
  [{ area: '1,200 m²' }, 'area "1,200" is ambiguous'],
  [{ area: '12 соток' }, 'area must be a number, not "12 соток"'],
  [{ price: '1,25E+07' }, 'price must be written in full, without an exponent'],
  [{ price: '$100' }, 'price must be a number, not "$100"'],
  [{ price: '0' }, 'price must be from 1 to 999999999999, not "0"'],
  [{ floor: '18' }, 'floor must be at most the number of floors (17), not "18"'],
  [{ rooms: 'two' }, 'rooms must be a number or empty, not "two"'],
  [{ rooms: '' }, 'rooms is empty'],
  [{ deal_type: 'swap' }, 'deal_type must be "rent" or "sale", not "swap"'],
  [{ address: 'a\0b' }, 'address must be free of NUL characters'],
  [{ district: '', address: ' ' }, 'district is empty; address is empty'],
])('rejects %j and names the cause', (cells, cause) => {
  expect(parseCells(cells)).toEqual({ line: 2, cause: expect.stringContaining(cause) });
});
