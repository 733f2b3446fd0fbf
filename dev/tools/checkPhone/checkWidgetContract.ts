import { readPlistStrings } from './plist';
import {
  ANDROID_DIRECTORY,
  assertSameMembers,
  findCaptures,
  readText,
} from './project';
import { readXcodeProject } from './xcodeProject';

const checkRecord = () => {
  const typeScript = readText('src/modules/widget/types.ts');
  const swift = readText('ios/ShopWidget/WidgetRecord.swift');
  const kotlin = readText(
    `${ANDROID_DIRECTORY}/java/app/buyphase/widget/WidgetRecord.kt`,
  );
  const [body = ''] = findCaptures(
    typeScript,
    /interface WidgetRecord \{(.*?)^\}/gms,
  );
  const keys = findCaptures(body, /^ {2}(\w+)\??:/gm);
  const version = findCaptures(body, /version: (\d+)/g);

  assertSameMembers(
    'Swift keys',
    findCaptures(swift, /^ {2}let (\w+):/gm),
    keys,
  );
  assertSameMembers(
    'Kotlin keys',
    findCaptures(kotlin, /fields\.\w+\("(\w+)"\)/g),
    keys,
  );
  assertSameMembers(
    'Swift version',
    findCaptures(swift, /supportedVersion = (\d+)/g),
    version,
  );
  assertSameMembers(
    'Kotlin version',
    findCaptures(kotlin, /SUPPORTED_VERSION = (\d+)/g),
    version,
  );
};

const checkAppGroup = () => {
  const { app, widget } = readXcodeProject();
  const appGroup = findCaptures(
    readText('ios/Shared/WidgetStore.swift'),
    /appGroup = "(.+)"/g,
  );

  for (const settings of [...app.configurations, ...widget.configurations]) {
    const filePath = `ios/${settings.CODE_SIGN_ENTITLEMENTS}`;
    assertSameMembers(
      `App Groups of ${filePath}`,
      readPlistStrings(filePath, 'com.apple.security.application-groups'),
      appGroup,
    );
  }
};

export const checkWidgetContract = () => {
  checkRecord();
  checkAppGroup();
  return 'keys, version and App Group agree';
};
