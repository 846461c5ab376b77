import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { mergeEntries } from '../../src/offline/list-entries.ts';

const entriesArbitrary = fc.uniqueArray(
  fc.record({
    id: fc.nat(20),
    sortKey: fc.constantFrom('a', 'b', 'я'),
    searchText: fc.constant(''),
    summary: fc.nat(),
  }),
  { selector: (entry) => entry.id },
);

function sortAscending(entries) {
  return [...entries].sort(
    (left, right) => left.sortKey.localeCompare(right.sortKey, 'en') || left.id - right.id,
  );
}

test.each([
  ['ascending', sortAscending],
  ['descending', (entries) => sortAscending(entries).reverse()],
])('merging into an %s list equals sorting it again', async (sortOrder, sortEntries) => {
  await fc.assert(
    fc.property(entriesArbitrary, entriesArbitrary, fc.array(fc.nat(20)), (entries, upserts, deletedIds) => {
      const replacedIds = [...deletedIds, ...upserts.map((entry) => entry.id)];
      const expected = sortEntries([
        ...entries.filter((entry) => !replacedIds.includes(entry.id)),
        ...upserts,
      ]);

      expect(mergeEntries(sortEntries(entries), { upserts, deletedIds }, sortOrder)).toEqual(expected);
    }),
    { seed: 1 },
  );
});
