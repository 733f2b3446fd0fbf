export const sumBy = <Item>(
  items: readonly Item[],
  getValue: (item: Item) => number,
) => items.reduce((total, item) => total + getValue(item), 0);

/** Hermes has no `Map.groupBy`. Groups keep the order of their first item. */
export const groupBy = <Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
) => {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key) ?? [];
    group.push(item);
    groups.set(key, group);
  }
  return groups;
};

/** The last chunk may be shorter than `chunkSize`. */
export const splitIntoChunks = <Item>(
  items: readonly Item[],
  chunkSize: number,
) =>
  Array.from({ length: Math.ceil(items.length / chunkSize) }, (_, index) =>
    items.slice(index * chunkSize, (index + 1) * chunkSize),
  );

/** Stable. It sorts groups of equal keys, so it takes linear time when few keys are distinct. */
export const sortDescendingBy = <Item>(
  items: readonly Item[],
  getKey: (item: Item) => number,
) =>
  [...groupBy(items, getKey)]
    .sort(([firstKey], [secondKey]) => secondKey - firstKey)
    .flatMap(([, group]) => group);

/** Stable. Items whose key is not in `orderedKeys` come last. */
export const sortByKeyOrder = <Item, Key>(
  items: readonly Item[],
  orderedKeys: readonly Key[],
  getKey: (item: Item) => Key,
) => {
  const getSortIndex = (item: Item) => {
    const index = orderedKeys.indexOf(getKey(item));
    return index === -1 ? orderedKeys.length : index;
  };
  return [...items].sort(
    (first, second) => getSortIndex(first) - getSortIndex(second),
  );
};
