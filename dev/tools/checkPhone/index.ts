import assert from 'node:assert/strict';
import { checkAndroidProject } from './checkAndroidProject';
import { checkAutolinking } from './checkAutolinking';
import { checkBundles } from './checkBundles';
import { checkCodegen } from './checkCodegen';
import { checkDeclarations } from './checkDeclarations';
import { checkSyntax } from './checkSyntax';
import { checkWidgetContract } from './checkWidgetContract';
import { checkXcodeProject } from './checkXcodeProject';

/** A check returns a summary, or throws. */
const checks = new Map([
  ['syntax', checkSyntax],
  ['xcode', checkXcodeProject],
  ['android', checkAndroidProject],
  ['widget', checkWidgetContract],
  ['declarations', checkDeclarations],
  ['autolinking', checkAutolinking],
  ['codegen', checkCodegen],
  ['bundles', checkBundles],
]);

const allNames = [...checks.keys()];
const selectedNames = process.argv.slice(2);

for (const name of selectedNames.length > 0 ? selectedNames : allNames) {
  try {
    const runCheck = checks.get(name);
    assert(runCheck, `Unknown check; expected one of ${allNames.join(', ')}`);
    console.log(`PASS ${name}: ${runCheck()}`);
  } catch (error) {
    console.error(
      `FAIL ${name}: ${error instanceof Error ? error.message : error}`,
    );
    process.exitCode = 1;
  }
}
