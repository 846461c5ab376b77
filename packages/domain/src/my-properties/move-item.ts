/** Returns a copy of `items` with `item` at `toIndex`, or last when `toIndex` is past the end. */
export function moveItem<Item>(items: readonly Item[], item: Item, toIndex: number): Item[] {
  const otherItems = items.filter((other) => other !== item);
  return [...otherItems.slice(0, toIndex), item, ...otherItems.slice(toIndex)];
}
