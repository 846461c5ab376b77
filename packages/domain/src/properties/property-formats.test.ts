import { expect, test } from 'vitest';
import { formatPrice, formatPropertySummary, formatRoomOptions, formatRooms } from './property-formats.ts';

test('states that rent is per month', () => {
  expect(formatPrice({ price: 75_000, dealType: 'rent' }, 'en')).toBe('75\u00a0000\u00a0₽ a month');
});

test.each([
  [0, 'Студия'],
  [1, '1 комната'],
  [3, '3 комнаты'],
  [5, '5 комнат'],
])('formats %d rooms in Russian as %s', (rooms, expected) => {
  expect(formatRooms(rooms, 'ru')).toBe(expected);
});

test.each([
  [[3, 2], '2–3 rooms'],
  [[0], 'Studio'],
  [[0, 1, 4], 'Studio, 1, 4+ rooms'],
])('formats room options %j as %s', (options, expected) => {
  expect(formatRoomOptions(options, 'en')).toBe(expected);
});

test('summarizes land without rooms or floors', () => {
  const land = { type: 'land', rooms: null, area: 600, floor: null, floorsTotal: null };
  expect(formatPropertySummary(land, 'en')).toBe('Land · 600\u00a0m²');
});
