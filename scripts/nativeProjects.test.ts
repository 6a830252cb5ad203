import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import plist from 'plist';
import app from '../app.json';
import { nativeLibraries } from './nativeLibraries';

const at = path => join(__dirname, '..', path);
const read = path => readFileSync(at(path), 'utf8');
const filesIn = (folder, pattern) =>
  readdirSync(at(folder), { recursive: true })
    .filter(name => pattern.test(name))
    .map(name => `${folder}/${name}`);

const MAIN = 'android/app/src/main';
const KOTLIN = `${MAIN}/java/example/connectionhelper`;
const IOS = 'ios/ConnectionHelper';

const manifestOf = path =>
  new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
    isArray: name => name === 'uses-permission',
  }).parse(read(path)).manifest;
const shortName = ({ name }) => name.replace('android.permission.', '');

const manifest = manifestOf(`${MAIN}/AndroidManifest.xml`);
const declared = manifest['uses-permission'].filter(({ node }) => !node);
const info = plist.parse(read(`${IOS}/Info.plist`));
const entitlements = plist.parse(read(`${IOS}/ConnectionHelper.entitlements`));
const project = read(`${IOS}.xcodeproj/project.pbxproj`);
const gradle = read('android/app/build.gradle');
const deviceCode = filesIn('src/device', /^(?!testing)[^.]+\.tsx?$/)
  .map(read)
  .join('\n');

/** What our use of each library needs, on Android and on iOS. */
const NEEDS = {
  'react-native-blob-util': [['INTERNET'], ['NSLocalNetworkUsageDescription']],
  '@react-native-community/netinfo': [
    ['ACCESS_NETWORK_STATE', 'ACCESS_WIFI_STATE'],
    ['com.apple.developer.networking.wifi-info'],
  ],
  'react-native-wifi-reborn': [
    [
      'CHANGE_NETWORK_STATE',
      'CHANGE_WIFI_STATE',
      'ACCESS_FINE_LOCATION',
      'ACCESS_COARSE_LOCATION',
    ],
    [
      'NSLocationWhenInUseUsageDescription',
      'com.apple.developer.networking.HotspotConfiguration',
    ],
  ],
  'react-native-zeroconf': [['CHANGE_WIFI_MULTICAST_STATE'], []],
  'react-native-vision-camera': [['CAMERA'], ['NSCameraUsageDescription']],
  'react-native-passkey': [[], ['com.apple.developer.associated-domains']],
};

test('both projects start the component that index.js registers', () => {
  expect(read(`${KOTLIN}/MainActivity.kt`)).toContain(`= "${app.name}"`);
  expect(read(`${IOS}/AppDelegate.swift`)).toContain(`Name: "${app.name}"`);
});

test('both release builds run the release check', () => {
  expect(gradle).toMatch(/checkRelease\.js[^]*preReleaseBuild[^]*checkRelease/);
  expect(project).toMatch(/buildPhases = \([^)]*Check release/);
  expect(project).toContain('/../scripts/checkRelease.js');
});

describe('Android', () => {
  test('asks for exactly the permissions that the app needs', () => {
    expect(nativeLibraries).toEqual(expect.arrayContaining(Object.keys(NEEDS)));
    expect(declared.map(shortName).sort()).toEqual(
      Object.values(NEEDS)
        .flatMap(([android]) => android)
        .sort(),
    );
    expect(declared.map(({ name }) => name)).toEqual(
      expect.arrayContaining(deviceCode.match(/android\.permission\.\w+/g)),
    );
  });

  test('keeps or removes every permission that a library merges in', () => {
    const merged = nativeLibraries
      .map(name => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
      .filter(path => existsSync(at(path)))
      .flatMap(path => manifestOf(path)['uses-permission'] ?? [])
      .map(shortName);
    expect(merged).toContain('WAKE_LOCK');
    expect(manifest['uses-permission'].map(shortName)).toEqual(
      expect.arrayContaining(merged),
    );
  });

  test('targets no API level that needs ACCESS_LOCAL_NETWORK', () => {
    const [, target] = /targetSdkVersion = (\d+)/.exec(
      read('android/build.gradle'),
    );
    expect(Number(target)).toBeLessThan(37);
  });

  test('async-storage knows a KSP version for our Kotlin', () => {
    const [, kotlin] = /kotlinVersion = "(.+)"/.exec(
      read('android/build.gradle'),
    );
    expect(
      read(
        'node_modules/@react-native-async-storage/async-storage/android/config.gradle',
      ),
    ).toContain(`"${kotlin}-`);
  });

  test('is well-formed, and every resource it names exists', () => {
    const files = filesIn(MAIN, /\.xml$/);
    const xml = files.map(read).join('\n');
    const paths = filesIn(`${MAIN}/res`, /\./).join('\n');
    const missing = [
      ...xml.matchAll(/@(color|string|style|xml|mipmap)\/(\w+)/g),
    ]
      .filter(([, kind, name]) => !xml.includes(`<${kind} name="${name}"`))
      .filter(([, kind, name]) => !paths.match(`/${kind}[^/]*/${name}\\.`));
    expect(missing).toEqual([]);
    expect(
      files.filter(path => XMLValidator.validate(read(path)) !== true),
    ).toEqual([]);
  });

  test('keeps data out of backups and prepares the libraries', () => {
    expect(manifest.application).toMatchObject({
      allowBackup: 'false',
      networkSecurityConfig: '@xml/network_security_config',
      activity: { windowSoftInputMode: 'adjustResize' },
    });
    expect(read(`${KOTLIN}/MainApplication.kt`)).toContain(
      'sharedTrustManager = SelfSignedTrustManager()',
    );
    expect(read(`${KOTLIN}/MainActivity.kt`)).toContain(
      'fragmentFactory = RNScreensFragmentFactory()',
    );
  });

  test('holds no signing key, and never releases with the debug key', () => {
    expect(filesIn('android', /\.(keystore|jks)$/)).toEqual([]);
    expect(gradle).not.toContain('signingConfigs.debug');
    expect(read('android/gradle.properties')).not.toContain('RELEASE_');
  });
});

describe('iOS', () => {
  test('declares what each library needs', () => {
    const keys = { ...info, ...entitlements };
    const needed = Object.values(NEEDS).flatMap(([, ios]) => ios);
    expect(needed.filter(key => !keys[key])).toEqual([]);
    expect(project.match(/CODE_SIGN_ENTITLEMENTS/g)).toHaveLength(2);
  });

  test('opens its window from a scene, which the iOS 27 SDK demands', () => {
    const [{ UISceneDelegateClassName }] =
      info.UIApplicationSceneManifest.UISceneConfigurations
        .UIWindowSceneSessionRoleApplication;
    const [module, name] = UISceneDelegateClassName.split('.');
    expect(module).toBe('$(PRODUCT_MODULE_NAME)');
    expect(read(`${IOS}/AppDelegate.swift`)).toMatch(
      new RegExp(
        `class ${name}:[^]*UIWindow\\(windowScene:[^]*startReactNative`,
      ),
    );
  });

  test('raises the libraries’ resource bundles to a version that Xcode 27 builds', () => {
    expect(read('ios/Podfile')).toMatch(
      /resource_bundle_targets[^]*DEPLOYMENT_TARGET'\] = min_ios_version_supported/,
    );
  });

  test('lists the Bonjour services that the app browses', () => {
    const browsed = [...deviceCode.matchAll(/\.scan\('(\w+)', '(\w+)'/g)];
    expect(info.NSBonjourServices).toEqual(
      browsed.map(([, type, protocol]) => `_${type}._${protocol}`),
    );
  });

  test('builds bytecode without debug tables, as the size check does', () => {
    expect(read('ios/.xcode.env')).toMatch(/^export SOURCEMAP_FILE=/m);
  });

  test('lists the icon font', () => {
    expect(info.UIAppFonts).toEqual(
      readdirSync(
        at(
          'node_modules/@react-native-vector-icons/material-design-icons/fonts',
        ),
      ),
    );
  });

  test('has the launch screen’s assets, and no HTTP cache', () => {
    const { UIColorName, UIImageName } = info.UILaunchScreen;
    expect(readdirSync(at(`${IOS}/Images.xcassets`))).toEqual(
      expect.arrayContaining([
        `${UIColorName}.colorset`,
        `${UIImageName}.imageset`,
      ]),
    );
    expect(read(`${IOS}/AppDelegate.swift`)).toContain(
      'URLCache(memoryCapacity: 0, diskCapacity: 0)',
    );
  });

  test('the privacy manifest ships and covers the libraries’ APIs', () => {
    const categories = path => read(path).match(/\w+APICategory\w+/g) ?? [];
    const used = nativeLibraries
      .filter(name => existsSync(at(`node_modules/${name}/ios`)))
      .flatMap(name => filesIn(`node_modules/${name}/ios`, /\.xcprivacy$/))
      .flatMap(categories);
    expect(used).not.toEqual([]);
    expect(categories(`${IOS}/PrivacyInfo.xcprivacy`)).toEqual(
      expect.arrayContaining(used),
    );
    expect(project).toMatch(/PrivacyInfo.xcprivacy in Resources \*\/,/);
  });

  test('the project defines every object and has every file it names', () => {
    const defined = project.match(/(?<=^\t\t)[\dA-F]{24}/gm);
    expect(new Set(project.match(/\b[\dA-F]{24}\b/g))).toEqual(
      new Set(defined),
    );
    const files = project.match(/(?<=path = )ConnectionHelper\/[^;]+/g);
    expect(files.filter(path => !existsSync(at(`ios/${path}`)))).toEqual([]);
  });
});

test('the WiFi save prompt is registered under the name that the app calls', () => {
  const [, name] = /NAME = "(\w+)"/.exec(
    read(`${KOTLIN}/WifiSavePromptModule.kt`),
  );
  expect(read('src/device/joinPrompt.ts')).toContain(
    `NativeModules.${name}.show(`,
  );
  expect(read(`${KOTLIN}/MainApplication.kt`)).toContain(
    'WifiSavePromptPackage()',
  );
});
