import { build, type Plugin } from 'esbuild';
import { join, resolve } from 'node:path';
import { dependencies } from '../../package.json';

const root = resolve(__dirname, '../..');

const prebuiltPages: Plugin = {
  name: 'prebuilt-pages',
  setup: ({ onResolve }) =>
    onResolve({ filter: /\/preview\/host\/build$/ }, () => ({
      path: join(__dirname, 'prebuiltPages.ts'),
    })),
};

// Bundled CommonJS libraries still require Node's own modules.
const DEFINE_REQUIRE = `import { createRequire as requireFrom } from 'node:module';
const require = requireFrom(import.meta.url);`;

/** Split into chunks, so that each subcommand loads only its own code. */
export async function writeCommand(folder: string) {
  const { metafile } = await build({
    absWorkingDir: root,
    entryPoints: ['cli/main.ts'],
    outdir: folder,
    outExtension: { '.js': '.mjs' },
    bundle: true,
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20',
    tsconfig: 'tsconfig.node.json',
    external: Object.keys(dependencies),
    banner: { js: DEFINE_REQUIRE },
    plugins: [prebuiltPages],
    metafile: true,
  });
  return Object.values(metafile.outputs)
    .flatMap(({ inputs }) => Object.keys(inputs))
    .map(input => resolve(root, input));
}
