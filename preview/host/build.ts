import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

const root = path.resolve(__dirname, '..');
const extensions = ['.tsx', '.ts', '.mjs', '.js', '.jsx'];

/** Builds both pages into a temporary folder, so that runs never share one. */
export async function buildPages() {
  const { build } = await import('vite');
  const folder = await mkdtemp(path.join(tmpdir(), 'preview-pages-'));
  const remove = () => rm(folder, { recursive: true, force: true });
  try {
    await build({
      root,
      configFile: false,
      envDir: false,
      logLevel: 'error',
      define: { __DEV__: 'false', global: 'globalThis' },
      oxc: { jsx: { runtime: 'automatic' } },
      resolve: {
        alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
        extensions: [
          ...extensions.map(extension => `.web${extension}`),
          ...extensions,
          '.json',
        ],
      },
      build: {
        outDir: folder,
        emptyOutDir: false,
        minify: false,
        reportCompressedSize: false,
        rolldownOptions: {
          input: ['index.html', 'phone.html'].map(page =>
            path.join(root, page),
          ),
          // React Native libraries ship JSX in .js files.
          moduleTypes: { '.js': 'jsx' },
        },
      },
    });
  } catch (error) {
    await remove();
    throw error;
  }
  return { folder, remove };
}
