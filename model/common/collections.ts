export function chunkArray<Item>(
  items: readonly Item[],
  chunkSize: number,
): Item[][] {
  const chunks: Item[][] = [];
  for (let index = 0; index < items.length; index += chunkSize) {
    chunks.push(items.slice(index, index + chunkSize));
  }
  return chunks;
}

export function groupItems<Item, Key>(
  items: Iterable<Item>,
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) {
      group.push(item);
    } else {
      groups.set(key, [item]);
    }
  }
  return groups;
}

/** Returns each value of `values` once, without null and undefined. */
export function listDistinct<Value>(
  values: readonly (Value | null | undefined)[],
): Value[] {
  return [...new Set(values)].filter(
    (value): value is Value => value !== null && value !== undefined,
  );
}
