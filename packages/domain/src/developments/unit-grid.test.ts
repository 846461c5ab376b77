import { expect, test } from 'vitest';
import { buildUnitGrid } from './unit-grid.ts';

function createUnit(floor, unitNo) {
  return { floor, unitNo, status: 'available', rooms: 1, propertyId: null, price: null };
}

function getUnitNumbers(grid) {
  return grid.rows.map(({ cells }) => cells.map((unit) => unit?.unitNo ?? null));
}

test('puts the top floor first', () => {
  const grid = buildUnitGrid([createUnit(2, 1), createUnit(10, 1), createUnit(1, 1)], 1);
  expect(grid.rows.map(({ floor }) => floor)).toEqual([10, 2, 1]);
});

test('leaves a gap where a floor lacks a unit', () => {
  const grid = buildUnitGrid([createUnit(1, 3), createUnit(1, 1)], 3);
  expect(getUnitNumbers(grid)).toEqual([[1, null, 3]]);
});

test('aligns unit numbers that run through the whole building', () => {
  const grid = buildUnitGrid([createUnit(1, 1), createUnit(1, 2), createUnit(2, 4), createUnit(2, 3)], null);
  expect(getUnitNumbers(grid)).toEqual([
    [3, 4],
    [1, 2],
  ]);
});
