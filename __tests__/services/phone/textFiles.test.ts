import { appendFile, read } from '@dr.pogodin/react-native-fs';
import {
  CHUNK_LENGTH,
  readTextFile,
  writeTextFile,
} from '../../../src/services/phone/textFiles';

let mockFile: Buffer;

jest.mock('@dr.pogodin/react-native-fs', () => ({
  stat: async () => ({ size: mockFile.length }),
  read: jest.fn(async (_path, length, position, encoding) =>
    mockFile.toString(
      encoding === 'ascii' ? 'latin1' : encoding,
      position,
      position + length,
    ),
  ),
  writeFile: async (_path, text) => {
    mockFile = Buffer.from(text);
  },
  appendFile: jest.fn(async (_path, text) => {
    mockFile = Buffer.concat([mockFile, Buffer.from(text)]);
  }),
}));

const PATH = '/caches/backup.json';
const MULTIBYTE_TEXT = '😀กé😀';
const OFFSETS = [...Array(Buffer.byteLength(MULTIBYTE_TEXT) + 1).keys()];

beforeEach(() => jest.clearAllMocks());

describe.each(OFFSETS)(
  'multibyte text %i units before a chunk ends',
  offset => {
    const text = 'a'.repeat(CHUNK_LENGTH - offset) + MULTIBYTE_TEXT;

    test('is read intact', async () => {
      mockFile = Buffer.from(text);

      expect(await readTextFile(PATH)).toBe(text);
    });

    test('is written intact', async () => {
      await writeTextFile(PATH, text);

      expect(mockFile.toString()).toBe(text);
    });
  },
);

test('invalid UTF-8 is read as replacement characters', async () => {
  mockFile = Buffer.alloc(2 * CHUNK_LENGTH, 0x80);

  expect(await readTextFile(PATH)).toBe('\ufffd'.repeat(2 * CHUNK_LENGTH));
});

test('a large file is read one chunk at a time', async () => {
  mockFile = Buffer.alloc(3 * CHUNK_LENGTH, 'a');

  await readTextFile(PATH);

  const lengths = read.mock.calls.map(([, length]) => length);
  expect(Math.max(...lengths)).toBe(CHUNK_LENGTH);
});

test('a long text is written one chunk at a time', async () => {
  await writeTextFile(PATH, 'a'.repeat(2 * CHUNK_LENGTH + 1));

  const lengths = appendFile.mock.calls.map(([, text]) => text.length);
  expect(lengths).toEqual([CHUNK_LENGTH, CHUNK_LENGTH, 1]);
});
