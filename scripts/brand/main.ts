import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { brandFiles } from './brandFiles';
import { BrandError } from './readBrand';

try {
  const [folder, ...extra] = process.argv.slice(2);
  if (!folder || extra.length > 0) {
    throw new BrandError('Usage: npm run brand -- FOLDER_UNDER_CONFIG');
  }
  for (const [path, content] of Object.entries(brandFiles('.', folder))) {
    mkdirSync(dirname(path), { recursive: true });
    writeFileSync(path, content);
  }
  console.log(`The app and both native projects now use config/${folder}.`);
} catch (error) {
  if (!(error instanceof BrandError)) {
    throw error;
  }
  console.error(error.message);
  process.exitCode = 1;
}
