import { chromium, expect as expectOnPage } from '@playwright/test';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { CHROMIUM_ARGS, findChromium } from '../../e2e/testing/chromium';
import { TEST_SETTINGS } from '../../server/testing';
import { startRouter } from '../../simulator/router';
import {
  CHECKOUT,
  install,
  INSTALL_TIMEOUT_MS,
  packInto,
} from './testing/install';

const DESK_TOKEN = TEST_SETTINGS.deskToken;
const SETTINGS = { PORT: '0', DESK_TOKEN, SECRET_KEY: TEST_SETTINGS.secretKey };

const scratch = mkdtempSync(join(tmpdir(), 'install-test-'));
let browser, router, installs, installsEnded;
beforeAll(async () => {
  const executablePath = findChromium();
  browser = await chromium.launch({ executablePath, args: CHROMIUM_ARGS });
  router = await startRouter({});
  // Side by side, since the git install takes as long as all the rest.
  // npm clones the repository for it, so that one is of the last commit.
  installs = {
    tarball: packInto(scratch).then(file =>
      install(file, join(scratch, 'tarball')),
    ),
    git: install(`git+${pathToFileURL(CHECKOUT)}`, join(scratch, 'git')),
  };
  installsEnded = Promise.allSettled(Object.values(installs));
});
afterAll(async () => {
  await Promise.all([browser?.close(), router?.close(), installsEnded]);
  rmSync(scratch, { recursive: true, force: true });
}, INSTALL_TIMEOUT_MS);

describe.each(['tarball', 'git'])('installed from %s', kind => {
  let copy;
  const inPackage = path =>
    join(copy.folder, 'node_modules/connection-helper', path);
  const read = path => readFileSync(inPackage(path), 'utf8');

  beforeAll(async () => {
    copy = await installs[kind];
  }, INSTALL_TIMEOUT_MS);
  afterEach(() => copy?.stopAll());

  test('brings the build, its licences and the embedded database alone', () => {
    const lock = readFileSync(join(copy.folder, 'package-lock.json'), 'utf8');
    expect(Object.keys(JSON.parse(lock).packages)).toEqual([
      '',
      'node_modules/@electric-sql/pglite',
      'node_modules/connection-helper',
    ]);
    expect(
      readdirSync(inPackage('.')).filter(name => !/^(README|LICEN)/.test(name)),
    ).toEqual(['dist', 'package.json']);
    expect(read('dist/LICENCES.txt').match(/^\S+(?= \d+\.\d+\.)/gm)).toEqual(
      expect.arrayContaining([
        'fastify',
        'react-native-web',
        '@react-native-vector-icons/material-design-icons',
      ]),
    );
  });

  test('serve loads no demo or simulator code', () => {
    const chunks = readdirSync(inPackage('dist/cli'));
    // esbuild heads each module with a comment that gives its path.
    function foldersLoadedBy(command) {
      const loaded = new Set([
        'main.mjs',
        chunks.find(name => name.startsWith(`${command}-`)),
      ]);
      const folders = [];
      for (const chunk of loaded) {
        const code = read(`dist/cli/${chunk}`);
        code.match(/chunk-\w+\.mjs/g)?.forEach(name => loaded.add(name));
        folders.push(...(code.match(/(?<=^\/\/ )\w+(?=\/\S+\.ts$)/gm) ?? []));
      }
      return [...new Set(folders)];
    }
    const demoOnly = name => ['preview', 'simulator'].includes(name);
    expect(foldersLoadedBy('demo').filter(demoOnly)).toHaveLength(2);
    expect(foldersLoadedBy('serve')).toContain('server');
    expect(foldersLoadedBy('serve').filter(demoOnly)).toEqual([]);
  });

  test('serve answers import and check', async () => {
    const server = copy.start(['serve'], SETTINGS);
    const url = await server.address();

    const sample = join(CHECKOUT, 'docs/sample-contracts.csv');
    const target = { SERVER_URL: url, DESK_TOKEN };
    expect(await copy.start(['import', sample], target).ended).toEqual({
      code: 0,
      stdout: 'Contracts: 3 added, 0 changed, 0 unchanged.\n',
      stderr: '',
    });

    router.update({ link: 'down' });
    const check = await copy.start([
      'check',
      ...['--router', router.descriptionUrl],
      ...['--server', url.replace('127.0.0.1', 'localhost')],
      ...['--server-address', url],
    ]).ended;
    expect(check).toEqual({
      code: 0,
      stdout: expect.stringMatching(/outage +pass[^]*Fault: .* \(line_down\)/),
      stderr: '',
    });

    expect(await server.stop()).toMatchObject({ code: 0, stderr: '' });
  });

  test('demo shows the app, which checks the simulated home', async () => {
    const demo = copy.start(['demo']);
    const url = await demo.address();
    const page = await browser.newPage();
    const mishaps = [];
    page.on('pageerror', error => mishaps.push(error.stack));
    page.on('response', reply => {
      if (reply.url().includes('/assets/') && reply.status() >= 400) {
        mishaps.push(reply.url());
      }
    });
    await page.goto(url);

    const button = name =>
      page.frameLocator('iframe').getByRole('button', { name, exact: true });
    await button('Continue without account').click();
    await button('Check connection').click();
    await expectOnPage(button('Check again')).toBeVisible({ timeout: 25_000 });
    await expectOnPage(
      page.frameLocator('iframe').getByRole('img', { name: /: passed$/ }),
    ).toHaveCount(6);
    await page.close();

    expect(mishaps).toEqual([]);
    expect(await demo.stop()).toMatchObject({ code: 0, stderr: '' });
    // The demo clears away what it made, but not the pages that were shipped.
    expect(read('dist/pages/index.html')).toContain('<script');
  }, 120_000);
});
