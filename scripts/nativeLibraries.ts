import { readdirSync } from 'node:fs';
import { dependencies, devDependencies } from '../package.json';

/** The packages with native code. Autolinking reads both lists. */
export const nativeLibraries = Object.keys({
  ...dependencies,
  ...devDependencies,
}).filter(
  name =>
    name !== 'react-native' &&
    readdirSync(`node_modules/${name}`).some(file => file.endsWith('.podspec')),
);
