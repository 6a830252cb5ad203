import { resolve } from 'node:path';
import { bundleProblems, MAX_BYTECODE_BYTES } from './inspect';
import { modulesOf } from './modules';

const OWN = ['help.provider.example'];
const problemsOf = (path, code = '') =>
  bundleProblems([{ path, code }], 1, OWN);

test.each([
  'simulator/home.ts',
  'preview/main.tsx',
  'server/app.ts',
  'src/device/http.web.ts',
  'src/services/storage/storage.test.ts',
  'src/services/testing/clock.ts',
  'contract/demoData.json',
  'node_modules/react-native-web/dist/index.js',
])('%s must not reach a phone', path => {
  expect(problemsOf(path)).toEqual([`${path} must not reach a phone`]);
});

test.each([
  ['src/a.ts', 'get("https://speed.test/file")', 'speed.test'],
  ['src/a.ts', 'get("https://github.com/list")', 'github.com'],
  ['node_modules/a/a.js', '"wss://Metrics.test"', 'metrics.test'],
  ['node_modules/a/a.js', '"http://203.0.113.9:80"', '203.0.113.9'],
  [
    'node_modules/a/a.js',
    '"https://clients3.google.com"',
    'clients3.google.com',
  ],
])('%s may not hold %s', (path, code, host) => {
  expect(problemsOf(path, code)).toEqual([
    `${path} holds the address of ${host}`,
  ]);
});

test('the provider’s own addresses and XML namespaces pass', () => {
  const code = '"https://help.provider.example","http://www.w3.org/2000/svg"';
  expect(problemsOf('config/example/provider.json', code)).toEqual([]);
});

test('bytecode may reach the limit, not pass it', () => {
  expect(bundleProblems([], MAX_BYTECODE_BYTES, OWN)).toEqual([]);
  expect(bundleProblems([], MAX_BYTECODE_BYTES + 1, OWN)).toHaveLength(1);
});

describe('splitting a bundle', () => {
  const entry = resolve('index.js');
  const sources = ['__prelude__', 'polyfill.js', entry, resolve('src/a.ts')];
  const bundle = 'boot();\n__d(one); // https://comment.test\n__d("two");\n';

  test('names each module and drops its comments', () => {
    expect(modulesOf(bundle, sources, entry).slice(1)).toEqual([
      { path: 'index.js', code: '__d(one);\n' },
      { path: 'src/a.ts', code: '__d("two");\n' },
    ]);
  });

  test('refuses a map that does not match', () => {
    expect(() => modulesOf(bundle, sources.slice(0, -1), entry)).toThrow(
      'does not match',
    );
  });
});
