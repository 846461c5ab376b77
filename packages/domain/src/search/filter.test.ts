import { expect, test } from 'vitest';
import { formatFilterParams, parseFilterParams } from './filter-params.ts';
import { findReversedRanges, normalizeFilter } from './filter.ts';

test('gives equivalent filters one spelling', () => {
  expect(normalizeFilter({ rooms: [3, 2, 3], districtIds: [], newBuildOnly: false })).toStrictEqual({
    rooms: [2, 3],
  });
});

test('reports only the range whose minimum is above its maximum', () => {
  expect(findReversedRanges({ priceMin: 5, priceMax: 5, areaMin: 60, areaMax: 45, floorMin: 2 })).toEqual([
    'area',
  ]);
});

test('reads a filter back from its URL parameters', () => {
  const filter = {
    dealType: 'sale',
    rooms: [0, 4],
    districtIds: [7],
    areaMin: 54.3,
    floorMin: 0,
    newBuildOnly: true,
  };
  expect(parseFilterParams({ ...formatFilterParams(filter), requestId: 'unrelated' })).toStrictEqual(filter);
});

test.each([{ rooms: '9' }, { priceMin: 'abc' }, { type: 'castle' }, { priceMin: '2', priceMax: '1' }])(
  'rejects the URL parameters %j',
  (params) => {
    expect(parseFilterParams(params)).toBeNull();
  },
);
