import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { provider } from '../../src/config/provider';
import { nativeLibraries } from '../nativeLibraries';
import { bundleProblems, hostsIn } from './inspect';
import { modulesOf } from './modules';

type Platform = 'android' | 'ios';

interface Autolinking {
  dependencies: Record<string, { platforms: Record<Platform, unknown> }>;
}

const ENTRY = resolve('index.js');
const CLI = 'node_modules/react-native/cli.js';
const CODEGEN =
  'node_modules/react-native/scripts/generate-codegen-artifacts.js';
const HERMESC = `node_modules/hermes-compiler/hermesc/${
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin'
}/hermesc`;

const run = (program: string, ...args: string[]) =>
  execFileSync(program, args, { encoding: 'utf8', maxBuffer: 64 * 1024 ** 2 });
const node = (...args: string[]) => run(process.execPath, ...args);
const read = (path: string) => fs.readFileSync(path, 'utf8');
const megabytes = (bytes: number) => `${(bytes / 1e6).toFixed(2)} MB`;

function checkAutolinking(platform: Platform) {
  const linked: Autolinking = JSON.parse(
    node(CLI, 'config', '--platform', platform),
  );
  console.log(`${platform}: ${nativeLibraries.length} native libraries`);
  return nativeLibraries
    .filter(name => !linked.dependencies[name]?.platforms[platform])
    .map(name => `${name} is not autolinked`);
}

function checkCodegen(platform: Platform, folder: string) {
  const output = join(folder, 'codegen');
  node(CODEGEN, '-p', '.', '-t', platform, '-o', output, '--forceOutputPath');
  const headers = fs
    .readdirSync(output, { recursive: true, encoding: 'utf8' })
    .filter(name => name.endsWith('.h'));
  console.log(`${platform}: ${headers.length} generated headers`);
  return headers.length > 0 ? [] : ['codegen wrote no headers'];
}

// The flags are those of the Gradle and Xcode release builds.
function checkBundle(platform: Platform, folder: string) {
  const script = join(folder, 'bundle.js');
  const map = join(folder, 'bundle.map');
  const bytecode = join(folder, 'bundle.hbc');
  node(
    CLI,
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--max-workers=2',
    `--entry-file=${ENTRY}`,
    `--bundle-output=${script}`,
    `--sourcemap-output=${map}`,
    `--assets-dest=${folder}`,
  );
  run(
    HERMESC,
    '-O',
    '-w',
    '-emit-binary',
    '-output-source-map',
    `-out=${bytecode}`,
    script,
  );

  const modules = modulesOf(read(script), JSON.parse(read(map)).sources, ENTRY);
  const { size } = fs.statSync(bytecode);
  console.log(
    `${platform}: ${modules.length} modules, ` +
      `${megabytes(fs.statSync(script).size)} of JavaScript, ` +
      `${megabytes(size)} of Hermes bytecode`,
  );
  const { serverUrl, probeUrl, probeAddressUrl } = provider;
  const ownHosts = hostsIn(`${serverUrl} ${probeUrl} ${probeAddressUrl}`);
  return bundleProblems(modules, size, ownHosts);
}

for (const platform of ['android', 'ios'] as const) {
  const folder = fs.mkdtempSync(join(tmpdir(), `bundles-${platform}-`));
  try {
    for (const check of [checkAutolinking, checkCodegen, checkBundle]) {
      for (const problem of check(platform, folder)) {
        console.error(`${platform}: FAILED: ${problem}`);
        process.exitCode = 1;
      }
    }
  } finally {
    fs.rmSync(folder, { recursive: true });
  }
}
