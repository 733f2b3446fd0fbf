import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { assertSameMembers, listFiles } from './project';
import { readXcodeProject, type XcodeTarget } from './xcodeProject';

const PLUGINS_SUBFOLDER_SPEC = 13;

const listPhaseFiles = (target: XcodeTarget, isa: string) =>
  target.phases
    .filter(phase => phase.isa === isa)
    .flatMap(phase => phase.filePaths);

const checkTarget = (target: XcodeTarget) => {
  assertSameMembers(
    `Sources of target ${target.name}`,
    listPhaseFiles(target, 'PBXSourcesBuildPhase'),
    listFiles([`ios/${target.name}`, 'ios/Shared'], /\.(swift|mm)$/),
  );
  for (const settings of target.configurations) {
    for (const key of ['INFOPLIST_FILE', 'CODE_SIGN_ENTITLEMENTS']) {
      const filePath = `ios/${settings[key]}`;
      assert(existsSync(filePath), `${key} ${filePath} does not exist`);
    }
  }
};

const checkEmbedding = (app: XcodeTarget, widget: XcodeTarget) => {
  const embedPhase = app.phases.find(
    phase => phase.dstSubfolderSpec === PLUGINS_SUBFOLDER_SPEC,
  );
  assert(
    embedPhase?.filePaths.includes(`${widget.name}.appex`),
    `${app.name} does not embed ${widget.name}.appex`,
  );
  assert(
    app.dependencyNames.includes(widget.name),
    `${app.name} does not depend on ${widget.name}`,
  );
};

export const checkXcodeProject = () => {
  const { filePaths, app, widget } = readXcodeProject();
  // `pod install` creates ios/Pods.
  const ownPaths = filePaths.filter(item => !item.startsWith('ios/Pods'));

  for (const filePath of ownPaths) {
    assert(existsSync(filePath), `${filePath} does not exist`);
  }
  checkTarget(app);
  checkTarget(widget);
  checkEmbedding(app, widget);
  assertSameMembers(
    `Fonts of target ${app.name}`,
    listPhaseFiles(app, 'PBXResourcesBuildPhase').filter(item =>
      item.endsWith('.ttf'),
    ),
    listFiles(['src/assets/fonts'], /\.ttf$/),
  );
  return `${ownPaths.length} paths exist, the widget is embedded`;
};
