import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { listNativeLibraries } from './nativeLibraries';
import {
  ANDROID_DIRECTORY,
  findCaptures,
  listFiles,
  readText,
} from './project';

/** Returns `type/name` for every match of a pattern that captures those two. */
const findResourceIds = (text: string, pattern: RegExp) =>
  [...text.matchAll(pattern)].map(([, type, name]) => `${type}/${name}`);

const checkResourceReferences = () => {
  const resourcePaths = listFiles([`${ANDROID_DIRECTORY}/res`], /\.\w+$/);
  const xml = listFiles([ANDROID_DIRECTORY], /\.xml$/)
    .map(readText)
    .join('\n');
  const kotlin = listFiles([ANDROID_DIRECTORY], /\.kt$/)
    .map(readText)
    .join('\n');

  const definitions = new Set([
    ...findResourceIds(
      resourcePaths.join('\n'),
      /res\/([a-z]+)[\w-]*\/(\w+)\./g,
    ),
    ...findResourceIds(xml, /<(string|color|style) name="([\w.]+)"/g),
    ...findResourceIds(xml, /@\+(id)\/(\w+)/g),
  ]);
  const references = [
    ...findResourceIds(xml, /@([a-z]+)\/([\w.]+)/g),
    ...findResourceIds(kotlin, /(?<![\w.])R\.([a-z]+)\.(\w+)/g),
  ];

  for (const reference of references) {
    assert(definitions.has(reference), `Resource ${reference} is not defined`);
  }
};

const readPermissions = (manifestPath: string) =>
  findCaptures(
    readText(manifestPath),
    /<uses-permission\s[^>]*?android:name="(.+?)"/g,
  );

/** The build merges a library's permissions into the app unless the manifest removes them. */
const checkPermissions = () => {
  const reviewed = readPermissions(`${ANDROID_DIRECTORY}/AndroidManifest.xml`);
  const manifestPaths = listNativeLibraries()
    .map(name => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(existsSync);

  for (const manifestPath of manifestPaths) {
    for (const permission of readPermissions(manifestPath)) {
      assert(
        reviewed.includes(permission),
        `${manifestPath} adds ${permission}, which the app neither declares nor removes`,
      );
    }
  }
};

export const checkAndroidProject = () => {
  checkResourceReferences();
  checkPermissions();
  return 'resources resolve, library permissions are declared or removed';
};
