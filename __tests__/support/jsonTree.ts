/** A deep copy of `value` in which no array has more than `maxLength` items. */
export const truncateArrays = (value: unknown, maxLength: number) =>
  JSON.parse(
    JSON.stringify(value, (_key, child) =>
      Array.isArray(child) ? child.slice(0, maxLength) : child,
    ),
  );

export const copyJson = <Value>(value: Value): Value =>
  JSON.parse(JSON.stringify(value));

/** Every value inside `value`, itself included, with its path of keys. */
export const listNodes = (value: unknown, path: string[] = []) => [
  { path, value },
  ...(typeof value === 'object' && value !== null
    ? Object.entries(value).flatMap(([key, child]) =>
        listNodes(child, [...path, key]),
      )
    : []),
];
