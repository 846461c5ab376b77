import { mergePages } from './use-paged-query.ts';

test('shows a record once when the next page repeats it', () => {
  const pages = [
    { items: [{ id: 'a' }, { id: 'b' }], totalCount: 3 },
    { items: [{ id: 'b' }, { id: 'c' }], totalCount: 4 },
  ];

  expect(mergePages({ pages })).toEqual({ items: [{ id: 'a' }, { id: 'b' }, { id: 'c' }], totalCount: 4 });
});
