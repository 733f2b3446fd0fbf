import assert from 'node:assert/strict';
import path from 'node:path';
import { parse } from '@bacons/xcode/json';
import { z } from 'zod';
import { readText } from './project';

const idList = z.array(z.string()).default([]);

const projectSchema = z.object({
  rootObject: z.string(),
  objects: z.record(
    z.string(),
    z.object({
      isa: z.string(),
      name: z.string().optional(),
      path: z.string().default(''),
      sourceTree: z.string().optional(),
      mainGroup: z.string().optional(),
      fileRef: z.string().optional(),
      target: z.string().optional(),
      dstSubfolderSpec: z.number().optional(),
      buildConfigurationList: z.string().optional(),
      buildSettings: z.record(z.string(), z.unknown()).default({}),
      buildConfigurations: idList,
      buildPhases: idList,
      children: idList,
      dependencies: idList,
      files: idList,
      targets: idList,
    }),
  ),
});

/** Reads project.pbxproj and resolves its object ids to paths from the project root. */
export const readXcodeProject = () => {
  const { rootObject, objects } = projectSchema.parse(
    parse(readText('ios/Buyphase.xcodeproj/project.pbxproj')),
  );

  const getObject = (id = '') => {
    const object = objects[id];
    assert(object, `project.pbxproj has no object with id "${id}"`);
    return object;
  };

  const pathsById = new Map<string, string>();
  const collectPaths = (id: string, parentPath: string) => {
    const object = getObject(id);
    const objectPath = path.join(parentPath, object.path);
    if (object.sourceTree === '<group>') {
      pathsById.set(id, objectPath);
    }
    object.children.forEach(childId => collectPaths(childId, objectPath));
  };
  const root = getObject(rootObject);
  getObject(root.mainGroup).children.forEach(id => collectPaths(id, 'ios'));

  const getBuildFilePath = (buildFileId: string) => {
    const { fileRef = '' } = getObject(buildFileId);
    return pathsById.get(fileRef) ?? getObject(fileRef).path;
  };

  const readTarget = (name: string) => {
    const target = root.targets
      .map(id => getObject(id))
      .find(item => item.name === name);
    assert(target, `project.pbxproj has no target named ${name}`);
    return {
      name,
      dependencyNames: target.dependencies.map(
        id => getObject(getObject(id).target).name,
      ),
      configurations: getObject(
        target.buildConfigurationList,
      ).buildConfigurations.map(id => getObject(id).buildSettings),
      phases: target.buildPhases.map(id => {
        const { isa, dstSubfolderSpec, files } = getObject(id);
        return {
          isa,
          dstSubfolderSpec,
          filePaths: files.map(getBuildFilePath),
        };
      }),
    };
  };

  return {
    filePaths: [...pathsById.values()],
    app: readTarget('Buyphase'),
    widget: readTarget('ShopWidget'),
  };
};

export type XcodeTarget = ReturnType<typeof readXcodeProject>['app'];
