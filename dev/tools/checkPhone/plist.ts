import { findCaptures, readText } from './project';

/** Returns the array of strings under `key`, or an empty array without one. */
export const readPlistStrings = (filePath: string, key: string) => {
  const [items = ''] = findCaptures(
    readText(filePath),
    new RegExp(`<key>${key}</key>\\s*<array>(.*?)</array>`, 'gs'),
  );
  return findCaptures(items, /<string>(.*?)<\/string>/g);
};
