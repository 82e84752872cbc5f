/** Returns `items[index]`, continuing from the start when `index` exceeds the length. */
export function getCyclic<Item>(items: readonly Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) throw new Error('items must not be empty');
  return item;
}
