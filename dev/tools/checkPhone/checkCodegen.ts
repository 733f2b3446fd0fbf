import { rmSync } from 'node:fs';
import {
  ANDROID_DIRECTORY,
  OUTPUT_DIRECTORY,
  assertSameMembers,
  findCaptures,
  listFiles,
  readText,
  runReactNative,
} from './project';

const CODEGEN_DIRECTORY = `${OUTPUT_DIRECTORY}/codegen`;
const OBJC_PROMISE_METHOD = /- \(void\)(\w+):[^;{]*RCTPromiseResolveBlock/g;

const readGenerated = (pattern: RegExp) =>
  listFiles([CODEGEN_DIRECTORY], pattern).map(readText).join('\n');

export const checkCodegen = () => {
  rmSync(CODEGEN_DIRECTORY, { recursive: true, force: true });
  runReactNative([
    'codegen',
    '--platform=all',
    `--outputPath=${CODEGEN_DIRECTORY}`,
  ]);

  const objcModule = readText('ios/Buyphase/ShopWidgetModule.mm');
  const kotlinModule = readText(
    `${ANDROID_DIRECTORY}/java/app/buyphase/widget/ShopWidgetModule.kt`,
  );

  assertSameMembers(
    'Methods of ShopWidgetModule.mm',
    findCaptures(objcModule, OBJC_PROMISE_METHOD),
    findCaptures(
      readGenerated(/ios\/.*\/BuyphaseSpec\.h$/),
      OBJC_PROMISE_METHOD,
    ),
  );
  assertSameMembers(
    'Class of ShopWidgetModule.mm',
    findCaptures(objcModule, /@implementation (\w+)/g),
    findCaptures(
      readGenerated(/RCTModuleProviders\.mm$/),
      /@"ShopWidget": @"(\w+)"/g,
    ),
  );
  assertSameMembers(
    'Methods of ShopWidgetModule.kt',
    findCaptures(kotlinModule, /override fun (\w+)/g),
    findCaptures(
      readGenerated(/NativeShopWidgetSpec\.java$/),
      /abstract void (\w+)/g,
    ),
  );
  return 'both native modules implement the spec';
};
