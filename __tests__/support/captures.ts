import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const capturesDirectory = process.env.BUYPHASE_CAPTURES;

/** Reports its tests as skipped unless BUYPHASE_CAPTURES is set. */
export const describeWithCaptures = capturesDirectory
  ? describe
  : describe.skip;

export const getCapturePath = (relativePath: string) =>
  path.join(capturesDirectory, relativePath);

/** Call it inside a test, since a skipped `describe` body still runs. */
export const readCapture = (relativePath: string) =>
  JSON.parse(readFileSync(getCapturePath(relativePath), 'utf8'));

/** The relative paths for `test.each`, which needs at least one row even when skipped. */
export const listCaptures = (directory: string) =>
  capturesDirectory
    ? readdirSync(getCapturePath(directory)).map(name => `${directory}/${name}`)
    : [directory];
