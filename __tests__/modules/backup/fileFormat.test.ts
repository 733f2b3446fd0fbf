import fc from 'fast-check';
import { BackupError } from '../../../src/modules/backup/BackupError';
import {
  parseBackup,
  serializeBackup,
} from '../../../src/modules/backup/fileFormat';
import { createAccountBackup, createBackup, createId } from './fixtures';

const backup = createBackup();
const text = JSON.stringify(backup, null, 2);

const getParseError = (fileText: string) => {
  try {
    parseBackup(fileText);
  } catch (error) {
    return error;
  }
};

/** The file with the value at the dotted `path` replaced. */
const replaceValue = (path: string, value: unknown) => {
  const root = JSON.parse(text);
  const keys = path.split('.');
  const lastKey = keys.pop();
  keys.reduce((node, key) => node[key], root)[lastKey] = value;
  return JSON.stringify(root);
};

test.each([
  ['a byte-order mark', `\ufeff${text}`],
  ['Windows line ends', text.replaceAll('\n', '\r\n')],
  ['surrounding blank lines', `\n\n${text}\n\n`],
  ['a NUL after a name', text.replace('"Eco"', '"Eco\\u0000"')],
  ['an upper-case id', text.replace(createId(4), createId(4).toUpperCase())],
])('a file with %s parses like the original', (_name, fileText) => {
  expect(parseBackup(fileText)).toEqual(backup);
});

test.each([
  ['an empty file', '', 'notBackup'],
  ['a CSV file', 'name,cost\nRifle,1775', 'notBackup'],
  ['other JSON', '{"version":1,"accounts":[]}', 'notBackup'],
  [
    'a later version',
    '{"format":"buyphase-backup","version":2}',
    'newerVersion',
  ],
  [
    'UTF-16',
    Buffer.from(`\ufeff${text}`, 'utf16le').toString(),
    'wrongEncoding',
  ],
  ['Latin-1', Buffer.from(text, 'latin1').toString(), 'wrongEncoding'],
])('%s is refused with its cause', (_name, fileText, problem) => {
  expect(getParseError(fileText)).toMatchObject({ problem });
});

test('a file truncated anywhere after its header is reported as invalid JSON', () => {
  fc.assert(
    fc.property(fc.integer({ min: 32, max: text.length - 1 }), length => {
      expect(getParseError(text.slice(0, length))).toMatchObject({
        problem: 'invalidJson',
      });
    }),
  );
});

test('arbitrary JSON in place of an account throws only a BackupError', () => {
  fc.assert(
    fc.property(fc.jsonValue(), value => {
      expect(getParseError(replaceValue('accounts.0', value))).toBeInstanceOf(
        BackupError,
      );
    }),
  );
});

test.each([
  ['version', '1'],
  ['accounts', [createAccountBackup(), createAccountBackup()]],
  ['accounts.0.matches.0.match.id', '../../owner'],
  ['accounts.0.matches.0.match.id', 'constructor'],
  ['accounts.0.matches.0.match.startedAt', 9e15],
  ['accounts.0.snapshots.0.id', Date.parse('2026-12-06') / 1000],
  ['accounts.0.snapshots.0.date', '05/12/2026'],
  ['accounts.0.snapshots.1.offers.0.skinLevelId', '__proto__'],
  ['accounts.0.presets.0.name', 'x'.repeat(31)],
  ['accounts.0.presets.0.createdAt', 1e300],
  ['accounts.0.wishlist', undefined],
])('an invalid %s is refused with its path', (location, value) => {
  expect(getParseError(replaceValue(location, value))).toMatchObject({
    problem: 'invalidValue',
    location,
  });
});

test('a picture URL on another host is dropped', () => {
  const fileText = text.replaceAll('media.valorant-api.com', 'other.invalid');

  expect(
    parseBackup(fileText).accounts[0].snapshots[0].offers[0].imageUrl,
  ).toBeNull();
});

test('a replacement character in the data is not taken for a wrong encoding', () => {
  const original = parseBackup(text);
  original.accounts[0].gameName = 'Marrow\ufffd';

  expect(parseBackup(serializeBackup(original))).toEqual(original);
});
