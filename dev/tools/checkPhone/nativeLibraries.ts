import { readdirSync } from 'node:fs';
import { dependencies } from '../../../package.json';

const isNativeEntry = (name: string) =>
  name === 'android' || name.endsWith('.podspec');

export const listNativeLibraries = () =>
  Object.keys(dependencies)
    .filter(library => library !== 'react-native')
    .filter(library =>
      readdirSync(`node_modules/${library}`).some(isNativeEntry),
    );
