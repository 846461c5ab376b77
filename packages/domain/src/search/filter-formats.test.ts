import { expect, test } from 'vitest';
import { formatFilterConditions } from './filter-formats.ts';

test.each([
  [{ priceMin: 9_000_000, priceMax: 18_500_000 }, '9–18.5M ₽'],
  [{ priceMax: 90_000 }, 'up to 90 000 ₽'],
  [{ priceMin: 14_950_000 }, 'from 14 950 000 ₽'],
  [{ priceMin: 2_942_775_500 }, 'from 2 942 775 500 ₽'],
  [{ areaMin: 54.3 }, 'from 54.3 m²'],
  [{ floorMin: 0, floorMax: 0 }, 'floor 0'],
])('labels %j as %s', (filter, expected) => {
  const labels = formatFilterConditions(filter, [], 'en');

  expect(labels.map((label) => label.replaceAll('\u00a0', ' '))).toEqual([expected]);
});
