import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export const PLATFORMS = ['ios', 'android'] as const;
export type Platform = (typeof PLATFORMS)[number];

// Paths are relative to the project root, where npm runs its scripts.
export const OUTPUT_DIRECTORY = 'build/phone';
export const ANDROID_DIRECTORY = 'android/app/src/main';
export const IOS_DIRECTORIES = ['ios/Buyphase', 'ios/ShopWidget', 'ios/Shared'];

export const readText = (filePath: string) => readFileSync(filePath, 'utf8');

/** Throws when nothing matches, so that a moved directory cannot make a check vacuous. */
export const listFiles = (directories: string[], pattern: RegExp) => {
  const filePaths = directories
    .flatMap(directory =>
      readdirSync(directory, { recursive: true, encoding: 'utf8' }).map(name =>
        path.join(directory, name),
      ),
    )
    .filter(filePath => pattern.test(filePath));
  assert(filePaths.length > 0, `No file in ${directories} matches ${pattern}`);
  return filePaths;
};

/** Returns the first capture group of every match. */
export const findCaptures = (text: string, pattern: RegExp) =>
  [...text.matchAll(pattern)].flatMap(match => match[1] ?? []);

export const assertSameMembers = (
  subject: string,
  actual: readonly string[],
  expected: readonly string[],
) => {
  const missing = expected.filter(member => !actual.includes(member));
  const unexpected = actual.filter(member => !expected.includes(member));
  assert(expected.length > 0, `${subject}: the expected list is empty`);
  assert(
    missing.length === 0 && unexpected.length === 0,
    `${subject}: missing [${missing}], unexpected [${unexpected}]`,
  );
};

/** Returns stdout; throws, with stderr in the message, on a non-zero exit code. */
export const runCommand = (executable: string, args: string[]) =>
  execFileSync(executable, args, { encoding: 'utf8', stdio: 'pipe' });

export const runReactNative = (args: string[]) =>
  runCommand('node_modules/.bin/react-native', args);
