import { rm, writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { writePages } from '../../preview/host/build';
import { writeCommand } from './command';
import { licencesOf } from './licences';

const root = resolve(__dirname, '../..');
const dist = join(root, 'dist');

/**
 * `prepare` is the only script that npm runs for both a tarball and a git URL.
 * It also runs when a checkout installs its libraries, where nothing reads dist.
 */
const isSettingUpCheckout = ({
  npm_command,
  npm_config_global,
  INIT_CWD,
}: NodeJS.ProcessEnv) =>
  (npm_command === 'ci' || npm_command === 'install') &&
  npm_config_global !== 'true' &&
  INIT_CWD === root;

async function writeDist() {
  await rm(dist, { recursive: true, force: true });
  const bundled = await Promise.all([
    writeCommand(join(dist, 'cli')),
    writePages(join(dist, 'pages')),
  ]);
  await writeFile(join(dist, 'LICENCES.txt'), licencesOf(bundled.flat()));
}

if (!isSettingUpCheckout(process.env)) {
  writeDist().catch(error => {
    console.error(error);
    process.exitCode = 1;
  });
}
