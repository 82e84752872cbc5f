/** Adds or removes `item`. An empty list becomes undefined, so that equal filters have equal keys. */
export function toggleItem<Item>(items: Item[] | undefined, item: Item): Item[] | undefined {
  const nextItems = items?.includes(item)
    ? items.filter((other) => other !== item)
    : [...(items ?? []), item];
  return nextItems.length > 0 ? nextItems : undefined;
}
