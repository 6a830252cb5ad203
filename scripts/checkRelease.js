/* eslint-env node */
// Gradle and Xcode run this with plain Node before every release build.
const ipaddr = require('ipaddr.js');
const { readFileSync } = require('node:fs');
const { join } = require('node:path');

const ADDRESSES = ['serverUrl', 'probeUrl', 'probeAddressUrl'];
const IDENTIFIERS = ['androidId', 'iosId'];
const RESERVED_NAME =
  /(^|\.)(example|test|invalid|localhost|local|example\.(com|net|org))$/;

const read = path => readFileSync(join(__dirname, '..', path), 'utf8');

function isUnreachable(url) {
  const { hostname } = new URL(url.replace('{random}.', ''));
  return ipaddr.isValid(hostname)
    ? ipaddr.parse(hostname).range() !== 'unicast'
    : RESERVED_NAME.test(hostname);
}

const [file] = /config\/[^/]+\/provider\.json/.exec(
  read('src/config/provider.ts'),
);
const provider = JSON.parse(read(file));
const branded = JSON.parse(read('app.json'));

const problems = [
  ...ADDRESSES.filter(key => isUnreachable(provider[key])).map(
    key => `${key} is an example or private address: ${provider[key]}`,
  ),
  ...IDENTIFIERS.filter(key => /^(com\.)?example\./.test(provider[key])).map(
    key => `${key} is an example: ${provider[key]}`,
  ),
  ...[...ADDRESSES, ...IDENTIFIERS]
    .filter(key => provider[key] !== branded[key])
    .map(key => `${key} has changed since the last "npm run brand"`),
];

for (const problem of problems) {
  // Xcode lists lines that start this way as build errors.
  console.error(`error: ${file}: ${problem}. See docs/branding.md.`);
}
process.exitCode = problems.length > 0 ? 1 : 0;
