export const createRange = (length: number) =>
  Array.from({ length }, (_, index) => index);

/** The element at `index`, wrapping around at either end. */
export const getCyclic = <Element>(
  elements: readonly Element[],
  index: number,
) => {
  const element = elements.at(index % elements.length);
  if (element === undefined) {
    throw new Error(`No element at index ${index} of ${elements.length}`);
  }
  return element;
};

export const requireValue = <Value>(
  value: Value | undefined,
  description: string,
) => {
  if (value === undefined) {
    throw new Error(`Unknown ${description}`);
  }
  return value;
};

export const sumBy = <Element>(
  elements: readonly Element[],
  getValue: (element: Element) => number,
) => elements.reduce((total, element) => total + getValue(element), 0);

export const getOrCreate = <Key, Value>(
  cache: Map<Key, Value>,
  key: Key,
  createValue: () => Value,
) => {
  const value = cache.get(key) ?? createValue();
  cache.set(key, value);
  return value;
};

/** Defers `createValue` to the first call, which keeps start-up short. */
export const createLazy = <Value>(createValue: () => Value) => {
  let value: Value | undefined;
  return () => (value ??= createValue());
};
