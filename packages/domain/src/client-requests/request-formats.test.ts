import { expect, test } from 'vitest';
import { formatRequestCriteria } from './request-formats.ts';

test.each([
  ['buy', 18_000_000, [2, 3], ['Khamovniki', 'Arbat'], '2–3 rooms · up to 18M ₽ · Khamovniki +1'],
  ['sell', 24_500_000, [3], ['Arbat'], '3 rooms · asking 24.5M ₽ · Arbat'],
  ['sell', 17_350_000, [3], [], '3 rooms · asking 17 350 000 ₽'],
  ['rent', 75_000, [1], ['Sokol'], '1 room · up to 75 000 ₽ a month · Sokol'],
  ['let', 60_000, [0], [], 'Studio · 60 000 ₽ a month'],
  ['buy', null, [], [], 'Flat'],
] as const)(
  'a %s request with budget %s is summarized for its card',
  (type, budget, rooms, names, expected) => {
    const text = formatRequestCriteria(
      { type, budget, rooms: [...rooms], propertyType: 'flat' },
      [...names],
      'en',
    );

    expect(text.replace(/\s/g, ' ')).toBe(expected);
  },
);
