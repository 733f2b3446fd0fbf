import path from 'node:path';
import { version } from '../../../app.json';
import { LANGUAGES } from '../../../src/config/languages';
import { readPlistStrings } from './plist';
import {
  ANDROID_DIRECTORY,
  assertSameMembers,
  findCaptures,
  listFiles,
  readText,
} from './project';

const assertPlistLists = (key: string, expected: readonly string[]) =>
  assertSameMembers(
    key,
    readPlistStrings('ios/Buyphase/Info.plist', key),
    expected,
  );

const assertFileDeclares = (
  filePath: string,
  pattern: RegExp,
  expected: readonly string[],
) =>
  assertSameMembers(
    filePath,
    findCaptures(readText(filePath), pattern),
    expected,
  );

/** Checks the values that the native projects must repeat from the JavaScript project. */
export const checkDeclarations = () => {
  const fontPaths = listFiles(['src/assets/fonts'], /\.ttf$/);

  assertPlistLists(
    'UIAppFonts',
    fontPaths.map(fontPath => path.basename(fontPath)),
  );
  assertPlistLists('CFBundleLocalizations', LANGUAGES);
  assertFileDeclares(
    `${ANDROID_DIRECTORY}/res/xml/locale_config.xml`,
    /android:name="(.+?)"/g,
    LANGUAGES,
  );
  assertFileDeclares('ios/Project.xcconfig', /MARKETING_VERSION = (.+)/g, [
    version,
  ]);
  assertFileDeclares('android/app/build.gradle', /versionName "(.+)"/g, [
    version,
  ]);
  return `version ${version}, ${LANGUAGES.length} languages, ${fontPaths.length} fonts`;
};
