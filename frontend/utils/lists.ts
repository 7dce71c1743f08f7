export function toggled<Item>(items: readonly Item[], item: Item): Item[] {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}

/** In order of first appearance. Hermes has no `Map.groupBy`. */
export function groupBy<Item, Key>(items: readonly Item[], keyOf: (item: Item) => Key): [Item, ...Item[]][] {
  const groups = new Map<Key, [Item, ...Item[]]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return [...groups.values()];
}

/** Puts an item first, in place of any with the same key, and keeps at most `limit`. */
export function withLatest<Item>(
  items: readonly Item[],
  item: Item,
  keyOf: (item: Item) => string,
  limit: number,
): Item[] {
  return [item, ...items.filter((other) => keyOf(other) !== keyOf(item))].slice(0, limit);
}
