import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const resolveCapturePath = (relativePath: string) => {
  const capturesDirectory = process.env.BUYPHASE_CAPTURES;
  if (!capturesDirectory) {
    throw new Error(
      '--replay needs BUYPHASE_CAPTURES to name the captures directory',
    );
  }
  return path.join(capturesDirectory, relativePath);
};

const readCaptureText = (name: string) =>
  readFileSync(resolveCapturePath(`${name}.json`), 'utf8');

export const readCapture = <Shape = object>(name: string): Shape =>
  JSON.parse(readCaptureText(name));

/** Reads a capture as if the player `subject` were `puuid`. */
export const readCaptureAsPlayer = (
  name: string,
  subject: string,
  puuid: string,
): object => JSON.parse(readCaptureText(name).replaceAll(subject, puuid));

export const listCaptures = (directory: string) =>
  readdirSync(resolveCapturePath(directory)).map(
    fileName => `${directory}/${path.basename(fileName, '.json')}`,
  );
