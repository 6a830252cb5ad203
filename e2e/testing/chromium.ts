import { existsSync } from 'node:fs';
import path from 'node:path';

export const CHROMIUM_ARGS = [
  '--disable-background-networking',
  '--no-proxy-server',
  // Whatever the browser tries by itself fails before any look-up.
  '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
];

export function findChromium() {
  const { CHROMIUM, PATH = '' } = process.env;
  const candidates = CHROMIUM
    ? [CHROMIUM]
    : PATH.split(path.delimiter).map(folder => path.join(folder, 'chromium'));
  const found = candidates.find(candidate => existsSync(candidate));
  if (!found) {
    throw new Error(
      'Install the Debian package "chromium", or set CHROMIUM to the browser’s path.',
    );
  }
  return found;
}
