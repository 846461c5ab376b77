import type { Reaction, Selection, SelectionItem } from './selection.ts';

export type ListingMark = Reaction | 'sent';

/** Maps each property id in `selections` to the client's latest reaction, or to `sent` without one. */
export function getListingMarks(selections: Pick<Selection, 'items'>[]): Map<string, ListingMark> {
  const items = selections.flatMap((selection) => selection.items);
  items.sort((first, second) => getReactionTimeMs(first) - getReactionTimeMs(second));
  return new Map(items.map(({ property, reaction }) => [property.id, reaction ?? 'sent']));
}

function getReactionTimeMs({ reaction, reactedAt }: SelectionItem): number {
  return reaction === null || reactedAt === null ? 0 : Date.parse(reactedAt);
}

export function countLikes({ items }: Pick<Selection, 'items'>): number {
  return items.filter(({ reaction }) => reaction === 'liked').length;
}
