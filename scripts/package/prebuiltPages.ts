import { fileURLToPath } from 'node:url';
import type * as fromSource from '../../preview/host/build';

/** Takes the place of the Vite build in the bundled command. */
export const buildPages: typeof fromSource.buildPages = async () => ({
  folder: fileURLToPath(new URL('../pages', import.meta.url)),
  remove: async () => {},
});
