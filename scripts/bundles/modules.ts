import { transformSync } from 'esbuild';
import { relative, resolve, sep } from 'node:path';

export interface Module {
  /** From the repository's root. */
  path: string;
  /** As it stands in the bundle, without comments. */
  code: string;
}

/** Metro lists the sources in bundle order: its runtime, then the entry file. */
export function modulesOf(
  bundle: string,
  sources: string[],
  entry: string,
): Module[] {
  const paths = ['metro-runtime', ...sources.slice(sources.indexOf(entry))];
  const parts = bundle.split(/^(?=__d\()/m);
  if (!sources.includes(entry) || parts.length !== paths.length) {
    throw new Error('The source map does not match the bundle.');
  }
  return paths.map((path, index) => ({
    path: relative('.', resolve(path)).replaceAll(sep, '/'),
    code: transformSync(parts[index] ?? '', {
      minifyWhitespace: true,
      legalComments: 'none',
    }).code,
  }));
}
