import plist, { type PlistObject } from 'plist';
import { buildPalette } from '../../src/theme/palette';
import { json, type Files, type ReadFile } from './files';
import type { Icons } from './icons';
import { probeAddress, probeDomain, serverHost, type Brand } from './readBrand';

const APP = 'ios/ConnectionHelper';
const ASSETS = `${APP}/Images.xcassets`;
const PROJECT = `${APP}.xcodeproj/project.pbxproj`;
const LAUNCH_LOGO_POINTS = 96;

const catalog = (contents: object) =>
  json({ ...contents, info: { author: 'xcode', version: 1 } });

const color = (hex: string) => ({
  idiom: 'universal',
  color: {
    'color-space': 'srgb',
    components: {
      red: `0x${hex.slice(1, 3)}`,
      green: `0x${hex.slice(3, 5)}`,
      blue: `0x${hex.slice(5, 7)}`,
      alpha: '1.000',
    },
  },
});

const colorSet = (light: string, dark: string) =>
  catalog({
    colors: [
      color(light),
      {
        ...color(dark),
        appearances: [{ appearance: 'luminosity', value: 'dark' }],
      },
    ],
  });

function assets(brand: Brand, icons: Icons): Files {
  const light = buildPalette('light', brand.colors.light);
  const dark = buildPalette('dark', brand.colors.dark);
  const icon = `${ASSETS}/AppIcon.appiconset`;
  const logo = `${ASSETS}/LaunchLogo.imageset`;
  return {
    [`${ASSETS}/Page.colorset/Contents.json`]: colorSet(light.page, dark.page),
    [`${ASSETS}/Primary.colorset/Contents.json`]: colorSet(
      light.primary.text,
      dark.primary.text,
    ),
    [`${icon}/icon.png`]: icons.opaque(1024),
    [`${icon}/Contents.json`]: catalog({
      images: [
        {
          filename: 'icon.png',
          idiom: 'universal',
          platform: 'ios',
          size: '1024x1024',
        },
      ],
    }),
    [`${logo}/logo@2x.png`]: icons.logo(2 * LAUNCH_LOGO_POINTS),
    [`${logo}/logo@3x.png`]: icons.logo(3 * LAUNCH_LOGO_POINTS),
    [`${logo}/Contents.json`]: catalog({
      images: ['2x', '3x'].map(scale => ({
        filename: `logo@${scale}.png`,
        idiom: 'universal',
        scale,
      })),
    }),
  };
}

export function iosFiles(brand: Brand, icons: Icons, read: ReadFile): Files {
  const withKeys = (path: string, keys: PlistObject) => {
    const current = plist.parse(read(path)) as PlistObject;
    return { [path]: `${plist.build({ ...current, ...keys })}\n` };
  };
  const plainHttp = { NSExceptionAllowsInsecureHTTPLoads: true };
  return {
    ...assets(brand, icons),
    ...withKeys(`${APP}/Info.plist`, {
      CFBundleDisplayName: brand.appName,
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: false,
        NSAllowsLocalNetworking: true,
        NSExceptionDomains: {
          [probeDomain(brand)]: { ...plainHttp, NSIncludesSubdomains: true },
          [probeAddress(brand)]: plainHttp,
        },
      },
    }),
    ...withKeys(`${APP}/ConnectionHelper.entitlements`, {
      'com.apple.developer.associated-domains': [
        `webcredentials:${serverHost(brand)}`,
      ],
    }),
    [PROJECT]: read(PROJECT).replace(
      /(?<=PRODUCT_BUNDLE_IDENTIFIER = ).*(?=;)/g,
      `"${brand.iosId}"`,
    ),
  };
}
