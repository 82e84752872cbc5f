/** Returns a copy of `items` in which the item at `fromIndex` is at `toIndex`. */
export function moveItem<Item>(items: Item[], fromIndex: number, toIndex: number): Item[] {
  const movedItems = [...items];
  movedItems.splice(toIndex, 0, ...movedItems.splice(fromIndex, 1));
  return movedItems;
}

/** Replaces `savedItem` with `item`, or appends `item` if `savedItem` is not in `items`. */
export function upsertItem<Item>(items: Item[], savedItem: Item | undefined, item: Item): Item[] {
  return savedItem && items.includes(savedItem)
    ? items.map((other) => (other === savedItem ? item : other))
    : [...items, item];
}
