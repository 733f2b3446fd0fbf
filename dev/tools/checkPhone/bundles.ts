import { mkdirSync, statSync } from 'node:fs';
import {
  OUTPUT_DIRECTORY,
  runCommand,
  runReactNative,
  type Platform,
} from './project';

const HOST_DIRECTORY =
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const HERMES_COMPILER = `node_modules/hermes-compiler/hermesc/${HOST_DIRECTORY}/hermesc`;

/** Bundles index.js and compiles it to Hermes bytecode, as a release build does. */
export const buildReleaseBundle = (platform: Platform) => {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.jsbundle`;
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${OUTPUT_DIRECTORY}/${platform}.hbc`;

  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  runReactNative([
    'bundle',
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--platform=${platform}`,
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);
  runCommand(HERMES_COMPILER, [
    '-O',
    '-w',
    '-emit-binary',
    // Moves debug information out of the bytecode.
    '-output-source-map',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);

  return { sourceMapPath, bytecodeBytes: statSync(bytecodePath).size };
};
