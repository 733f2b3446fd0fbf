import { listNativeLibraries } from './nativeLibraries';
import {
  PLATFORMS,
  assertSameMembers,
  runReactNative,
  type Platform,
} from './project';

interface CliConfig {
  dependencies: Record<string, { platforms: Record<Platform, object | null> }>;
}

export const checkAutolinking = () => {
  const config: CliConfig = JSON.parse(runReactNative(['config']));
  const libraries = listNativeLibraries();

  for (const platform of PLATFORMS) {
    const linked = Object.entries(config.dependencies)
      .filter(([, { platforms }]) => platforms[platform])
      .map(([library]) => library);
    assertSameMembers(`Libraries linked on ${platform}`, linked, libraries);
  }
  return `${libraries.length} libraries on both platforms`;
};
