import { type } from 'arktype';
import { expect, test } from 'vitest';
import { applyPropertyTypeRules, characteristicFieldsSchema } from './characteristics.ts';

const schema = characteristicFieldsSchema
  .merge({ districtId: 'number' })
  .pipe((fields, context) => applyPropertyTypeRules(fields, context));

const FLAT = {
  dealType: 'sale',
  type: 'flat',
  districtId: 1,
  address: '11 Usacheva St',
  price: 14_900_000,
  rooms: 2,
  area: 64.2,
  floor: 7,
  floorsTotal: 17,
  description: '',
  metroStation: 'Sportivnaya',
  metroWalkMinutes: 6,
};

function listIssues(overrides: object) {
  const result = schema({ ...FLAT, ...overrides });
  return result instanceof type.errors
    ? result.issues.map((issue) => [issue.path.join('.'), issue.message])
    : [];
}

test('accepts a complete flat unchanged', () => {
  expect(schema.assert(FLAT)).toEqual(FLAT);
});

test.each([
  ['house', { rooms: 2, floor: null, floorsTotal: 17 }],
  ['room', { rooms: null, floor: 7, floorsTotal: 17 }],
  ['land', { rooms: null, floor: null, floorsTotal: null }],
])('clears the fields that type %s does not have', (propertyType, expected) => {
  expect(schema.assert({ ...FLAT, type: propertyType })).toMatchObject(expected);
});

test('reports a floor above the number of floors on the floor field', () => {
  expect(listIssues({ floor: 18, floorsTotal: 17 })).toEqual([['floor', 'floor_above_total']]);
});

test.each([-1, 0, 17])('accepts floor %i of 17', (floor) => {
  expect(listIssues({ floor })).toEqual([]);
});

test('requires the rooms of a flat', () => {
  expect(listIssues({ rooms: null })).toEqual([['rooms', 'required']]);
});

test('clears the walking time when the metro station is blank', () => {
  expect(schema.assert({ ...FLAT, metroStation: ' ' })).toMatchObject({
    metroStation: null,
    metroWalkMinutes: null,
  });
});

test.each([
  ['price', 0, 'invalid_amount'],
  ['area', 0.001, 'invalid_area'],
  ['area', 100_000_000, 'invalid_area'],
  ['rooms', 2.5, 'invalid_rooms'],
  ['floor', 40_000, 'invalid_floor'],
  ['floorsTotal', 0, 'invalid_floors_total'],
  ['metroWalkMinutes', -1, 'invalid_walk_minutes'],
  ['metroStation', 'x'.repeat(101), 'too_long'],
  ['address', ' ', 'required'],
])('rejects an invalid %s', (field, value, code) => {
  expect(listIssues({ [field]: value })).toEqual([[field, code]]);
});
