const isObject = value => typeof value === 'object' && value !== null;

/** The sorted paths, such as `Guns.0.CharmID`, at which two JSON values differ. */
export const listChangedPaths = (before, after, path = []): string[] => {
  if (!isObject(before) || !isObject(after)) {
    return before === after ? [] : [path.join('.')];
  }
  return [...new Set([...Object.keys(before), ...Object.keys(after)])]
    .flatMap(key => listChangedPaths(before[key], after[key], [...path, key]))
    .sort();
};

export const listCharmPaths = (gunIndex: number) =>
  ['CharmID', 'CharmInstanceID', 'CharmLevelID'].map(
    key => `Guns.${gunIndex}.${key}`,
  );
