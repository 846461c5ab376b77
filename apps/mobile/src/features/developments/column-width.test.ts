import { calculateColumnWidth } from './column-width.ts';

test('shares the viewport among columns that fit', () => {
  expect(calculateColumnWidth({ columnCount: 4, minWidth: 60, viewportWidth: 320 })).toBe(80);
});

test('keeps the minimum width when the edge already cuts a column', () => {
  expect(calculateColumnWidth({ columnCount: 9, minWidth: 60, viewportWidth: 320 })).toBe(60);
});

test('widens the columns when the edge would fall between two of them', () => {
  const width = calculateColumnWidth({ columnCount: 5, minWidth: 80, viewportWidth: 320 });

  expect(320 / width).toBeCloseTo(3.6);
});

test('returns the minimum width before the viewport is measured', () => {
  expect(calculateColumnWidth({ columnCount: 5, minWidth: 60, viewportWidth: 0 })).toBe(60);
});
