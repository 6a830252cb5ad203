import { XMLParser } from 'fast-xml-parser';
import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import plist from 'plist';
import { PNG } from 'pngjs';
import example from '../../config/example/provider.json';

const repository = join(__dirname, '../..');
const RES = 'android/app/src/main/res';
const IOS = 'ios/ConnectionHelper';
const COPIED = [
  RES,
  IOS,
  `${IOS}.xcodeproj`,
  'app.json',
  'config',
  'src/config',
  'scripts/checkRelease.js',
];

// These addresses are only ever written to files.
const second = {
  ...example,
  name: 'Valley Fibre',
  appName: `@Val's <"Net"> & $& Co`,
  androidId: 'net.valley_fibre.help',
  iosId: 'net.valley-fibre.help',
  iconBackground: '#fff8e1',
  logoSvg:
    "<svg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 8 8'><rect width='8' height='8' fill='#1b5e20'/></svg>",
  colors: {
    ...example.colors,
    light: {
      primary: '#2e7d32',
      primaryText: '#1b5e20',
      onPrimary: '#ffffff',
      tint: '#e8f5e9',
    },
  },
  serverUrl: 'https://help.valley-fibre.net',
  probeUrl: 'http://{random}.probe.valley-fibre.net',
  probeAddressUrl: 'http://100.128.0.1',
};

let root;
beforeEach(() => {
  root = fs.mkdtempSync(join(tmpdir(), 'brand-'));
  for (const path of COPIED) {
    fs.cpSync(join(repository, path), join(root, path), { recursive: true });
  }
  fs.symlinkSync(join(repository, 'node_modules'), join(root, 'node_modules'));
});
afterEach(() => fs.rmSync(root, { recursive: true }));

const run = (...args) =>
  spawnSync(process.execPath, args, { cwd: root, encoding: 'utf8' });
const brand = folder =>
  run('--import', 'tsx', join(__dirname, 'main.ts'), folder);
const checkRelease = () => run('scripts/checkRelease.js');
const read = path => fs.readFileSync(join(root, path), 'utf8');
const picture = path => PNG.sync.read(fs.readFileSync(join(root, path)));

function addProvider(provider) {
  const file = join(root, 'config/valley/provider.json');
  fs.mkdirSync(dirname(file), { recursive: true });
  fs.writeFileSync(
    file,
    typeof provider === 'string' ? provider : JSON.stringify(provider),
  );
}

const projectText = () =>
  COPIED.filter(path => !/^(config|scripts)/.test(path))
    .flatMap(path =>
      path.endsWith('.json')
        ? path
        : fs
            .readdirSync(join(root, path), { recursive: true })
            .map(name => join(path, name)),
    )
    .filter(path => !path.endsWith('.png'))
    .filter(path => fs.statSync(join(root, path)).isFile())
    .map(read)
    .join('\n');

test('the committed projects match the selected provider', () => {
  const before = projectText();
  const [, folder] = /config\/(.+)\//.exec(read('src/config/provider.ts'));
  expect(brand(folder).status).toBe(0);
  expect(projectText()).toBe(before);
});

test('a second provider replaces the example and may be released', () => {
  addProvider(second);
  expect(brand('valley')).toMatchObject({ status: 0, stderr: '' });

  expect(projectText()).not.toMatch(
    /provider\.example|example\.connectionhelper|192\.0\.2\.10|Connection Helper|1a73e8/,
  );
  expect(read('src/config/provider.ts')).toContain('/config/valley/');
  expect(JSON.parse(read('app.json')).androidId).toBe(second.androidId);
  const strings = new XMLParser().parse(read(`${RES}/values/strings.xml`));
  expect(strings.resources.string[0]).toBe(
    String.raw`\@Val\'s <\"Net\"> & $& Co`,
  );
  expect(read(`${RES}/values/colors.xml`)).toContain('#2e7d32');
  expect(read(`${RES}/xml/network_security_config.xml`)).toMatch(
    /"false">\s*<domain[^>]*>help\.valley-fibre\.net</,
  );

  const info = plist.parse(read(`${IOS}/Info.plist`));
  expect(info.CFBundleDisplayName).toBe(second.appName);
  expect(Object.keys(info.NSAppTransportSecurity.NSExceptionDomains)).toEqual([
    'probe.valley-fibre.net',
    '100.128.0.1',
  ]);
  expect(read(`${IOS}/ConnectionHelper.entitlements`)).toContain(
    'webcredentials:help.valley-fibre.net',
  );
  expect(
    read(`${IOS}.xcodeproj/project.pbxproj`).match(/BUNDLE_IDENTIFIER.*/g),
  ).toEqual(Array(2).fill('BUNDLE_IDENTIFIER = "net.valley-fibre.help";'));

  expect(checkRelease()).toMatchObject({ status: 0, stderr: '' });
});

test('icons are opaque on iOS and within the safe zone on Android', () => {
  addProvider(second);
  brand('valley');
  const ios = picture(`${IOS}/Images.xcassets/AppIcon.appiconset/icon.png`);
  const colorAt = (x, y) =>
    ios.data.toString('hex', 4 * (y * 1024 + x)).slice(0, 6);
  expect([ios.width, ios.alpha]).toEqual([1024, false]);
  expect([colorAt(0, 0), colorAt(512, 512)]).toEqual(['fff8e1', '1b5e20']);

  const { width, data } = picture(
    `${RES}/mipmap-mdpi/ic_launcher_foreground.png`,
  );
  const reach = Array.from({ length: width ** 2 }, (_, at) =>
    data[4 * at + 3] ? Math.hypot((at % width) - 54, at / width - 54) : 0,
  );
  expect(Math.max(...reach)).toBeGreaterThan(25);
  expect(Math.max(...reach)).toBeLessThan(33);
});

const pale = { ...second.colors.light, primaryText: '#81c784' };

test.each([
  ['SyntaxError', '{"name":'],
  ['hotline', { ...second, hotline: undefined }],
  ['sreverUrl', { ...second, sreverUrl: 'x' }],
  ['serverUrl must be https', { ...second, serverUrl: 'http://a.valley.net' }],
  ['must not lie within', { ...second, probeUrl: 'http://valley-fibre.net' }],
  ['IPv4', { ...second, probeAddressUrl: 'http://probe.valley.net' }],
  ['androidId', { ...second, androidId: 'net.valley-fibre' }],
  ['square SVG', { ...second, logoSvg: '<svg' }],
  ['cannot be seen', { ...second, iconBackground: '#1b5e20' }],
  [
    'primaryText on card',
    { ...second, colors: { ...second.colors, light: pale } },
  ],
])('a refusal says "%s" and changes nothing', (message, provider) => {
  const before = projectText();
  addProvider(provider);
  expect(brand('valley')).toMatchObject({
    status: 1,
    stderr: expect.stringContaining(message),
  });
  expect(projectText()).toBe(before);
});

test.each(['missing', '../config/example'])('%s is no provider', folder => {
  expect(brand(folder).stderr).toMatch(/^There is no/);
});

test('a release refuses every example address and identifier', () => {
  brand('example');
  const { status, stderr } = checkRelease();
  expect(status).toBe(1);
  expect(stderr.match(/\w+(?= is an example)/g)).toEqual([
    'serverUrl',
    'probeUrl',
    'probeAddressUrl',
    'androidId',
    'iosId',
  ]);
});

test.each([
  ['serverUrl', 'https://help.example.com', 'is an example'],
  ['probeAddressUrl', 'http://10.0.0.1', 'is an example or private'],
  ['probeUrl', 'http://check.valley-fibre.net', 'has changed since'],
])('a release refuses %s edited to %s', (key, value, reason) => {
  addProvider(second);
  brand('valley');
  addProvider({ ...second, [key]: value });
  expect(checkRelease()).toMatchObject({
    status: 1,
    stderr: expect.stringContaining(`${key} ${reason}`),
  });
});
