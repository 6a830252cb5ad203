import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { androidFiles } from './android';
import { json, type Files, type ReadFile } from './files';
import { iconsOf } from './icons';
import { iosFiles } from './ios';
import { readBrand } from './readBrand';

const SELECTION = 'src/config/provider.ts';

/** Every file that depends on the provider. Writes nothing. */
export function brandFiles(root: string, folder: string): Files {
  const read: ReadFile = path => readFileSync(join(root, path), 'utf8');
  const brand = readBrand(root, folder);
  const icons = iconsOf(brand);
  const { appName, androidId, iosId, serverUrl, probeUrl, probeAddressUrl } =
    brand;
  return {
    ...androidFiles(brand, icons),
    ...iosFiles(brand, icons, read),
    'app.json': json({
      name: 'ConnectionHelper',
      displayName: appName,
      // The release check compares these with the provider's folder.
      androidId,
      iosId,
      serverUrl,
      probeUrl,
      probeAddressUrl,
    }),
    [SELECTION]: read(SELECTION).replace(
      /(?<=config\/)[^/]+(?=\/provider\.json)/,
      folder,
    ),
  };
}
