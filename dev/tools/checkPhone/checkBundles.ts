import assert from 'node:assert/strict';
import path from 'node:path';
import { buildReleaseBundle } from './bundles';
import { PLATFORMS, readText } from './project';

const DEVELOPMENT_SOURCE =
  /^(dev|e2e|__tests__|node_modules\/react-native-web)\//;

const checkSources = (sourceMapPath: string) => {
  const sourceMap: { sources: string[] } = JSON.parse(readText(sourceMapPath));
  const sources = sourceMap.sources.map(source => path.relative('.', source));
  const leaked = sources.filter(source => DEVELOPMENT_SOURCE.test(source));

  assert(sources.includes('App.tsx'), `${sourceMapPath} does not list App.tsx`);
  assert(leaked.length === 0, `${sourceMapPath} lists ${leaked.join(', ')}`);
};

export const checkBundles = () =>
  PLATFORMS.map(platform => {
    const { sourceMapPath, bytecodeBytes } = buildReleaseBundle(platform);
    checkSources(sourceMapPath);
    return `${platform} bytecode ${(bytecodeBytes / 1e6).toFixed(2)} MB`;
  }).join(', ');
