import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { licencesOf } from './licences';

const root = mkdtempSync(join(tmpdir(), 'licences-test-'));
afterAll(() => rmSync(root, { recursive: true }));

function library(path, manifest, files = {}) {
  const folder = join(root, 'node_modules', path);
  mkdirSync(folder, { recursive: true });
  const all = { 'package.json': JSON.stringify(manifest), ...files };
  for (const [name, text] of Object.entries(all)) {
    writeFileSync(join(folder, name), text);
  }
  return join(folder, 'lib/index.js');
}

test('gives each bundled library once, with its own text', () => {
  const outer = library(
    'outer',
    { name: 'outer', version: '1.0.0', license: 'Apache-2.0' },
    { 'LICENSE.md': 'Outer terms', NOTICE: 'Outer notice' },
  );
  const nested = library(
    'outer/node_modules/@scope/inner',
    { name: '@scope/inner', version: '2.0.0', license: 'MIT' },
    { 'README.md': '# Inner\nHow to use it\n## License\nInner terms' },
  );
  const text = licencesOf([outer, outer, nested, join(root, 'own.ts')]);
  expect(text.match(/^\S+ \d\.0\.0$/gm)).toEqual([
    '@scope/inner 2.0.0',
    'outer 1.0.0',
  ]);
  expect(text).toMatch(/Inner terms[^]*Outer terms\s+Outer notice/);
  expect(text).not.toContain('How to use it');
});

test('refuses a library that states no licence', () => {
  const file = library('silent', { name: 'silent', version: '1.0.0' });
  expect(() => licencesOf([file])).toThrow('silent states no licence');
});
