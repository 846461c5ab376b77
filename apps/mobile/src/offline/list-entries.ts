import { type Contact, filterContacts, parseContactQuery } from '@realtor/domain/formats/contact-query';
import type { RecordId } from '@realtor/domain/sync/collection';
import type { CollectionDefinition, ListEntry } from './collection-definition.ts';

/** Returns the entries that match `query` by text, phone or number, in their order. */
export function searchEntries<Entry extends Contact>(
  entries: readonly Entry[],
  query: string,
): readonly Entry[] {
  return filterContacts(entries, parseContactQuery(query));
}

function compareAscending(left: ListEntry, right: ListEntry): number {
  if (left.sortKey !== right.sortKey) {
    return left.sortKey < right.sortKey ? -1 : 1;
  }
  return left.id < right.id ? -1 : 1;
}

/** Returns sorted `entries` with `upserts` merged in and `deletedIds` removed, without sorting them again. */
export function mergeEntries<Summary>(
  entries: readonly ListEntry<Summary>[],
  { upserts, deletedIds }: { upserts: ListEntry<Summary>[]; deletedIds: RecordId[] },
  sortOrder: CollectionDefinition['sortOrder'],
): readonly ListEntry<Summary>[] {
  const replacedIds = new Set([...deletedIds, ...upserts.map((entry) => entry.id)]);
  if (replacedIds.size === 0) {
    return entries;
  }
  const sign = sortOrder === 'ascending' ? 1 : -1;
  const compareEntries = (left: ListEntry, right: ListEntry): number => sign * compareAscending(left, right);
  const additions = [...upserts].sort(compareEntries);

  const merged: ListEntry<Summary>[] = [];
  let additionIndex = 0;
  for (const entry of entries.filter(({ id }) => !replacedIds.has(id))) {
    let addition = additions[additionIndex];
    while (addition && compareEntries(addition, entry) < 0) {
      merged.push(addition);
      additionIndex += 1;
      addition = additions[additionIndex];
    }
    merged.push(entry);
  }
  return merged.concat(additions.slice(additionIndex));
}
