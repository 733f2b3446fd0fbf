/** Creates one value per `owner` object on first use, and releases it with the owner. */
export const memoizeByOwner = <Owner extends object, Value extends object>(
  createValue: (owner: Owner) => Value,
) => {
  const valuesByOwner = new WeakMap<Owner, Value>();

  return (owner: Owner): Value => {
    const value = valuesByOwner.get(owner) ?? createValue(owner);
    valuesByOwner.set(owner, value);
    return value;
  };
};
