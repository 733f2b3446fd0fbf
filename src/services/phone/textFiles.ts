import { appendFile, read, stat, writeFile } from '@dr.pogodin/react-native-fs';

/**
 * The library converts through base64 and an array with one element per byte. A whole backup
 * in one call can therefore exhaust the heap, which crashes the app on Android.
 */
export const CHUNK_LENGTH = 256 * 1024;

const MAX_CONTINUATION_BYTES = 3;

/** The first UTF-8 character boundary at or after `position`. */
const findCharacterBoundary = async (path: string, position: number) => {
  // The library's `ascii` is Latin-1, which has one character per byte.
  const bytes = await read(path, MAX_CONTINUATION_BYTES, position, 'ascii');
  return position + bytes.search(/[^\x80-\xbf]|$/);
};

/** Decodes the local file at `path` as UTF-8. */
export const readTextFile = async (path: string) => {
  const { size } = await stat(path);
  const chunks: string[] = [];
  let start = 0;
  while (start < size) {
    const limit = start + CHUNK_LENGTH;
    const end = limit < size ? await findCharacterBoundary(path, limit) : size;
    chunks.push(await read(path, end - start, start, 'utf8'));
    start = end;
  }
  return chunks.join('');
};

const isSurrogatePairAt = (text: string, index: number) =>
  (text.codePointAt(index) ?? 0) > 0xffff;

/** Replaces the file at `path` with `text` as UTF-8. */
export const writeTextFile = async (path: string, text: string) => {
  await writeFile(path, '');
  let start = 0;
  while (start < text.length) {
    const limit = start + CHUNK_LENGTH;
    const end = isSurrogatePairAt(text, limit - 1) ? limit + 1 : limit;
    await appendFile(path, text.slice(start, end), 'utf8');
    start = end;
  }
};
