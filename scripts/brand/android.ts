import { buildPalette } from '../../src/theme/palette';
import type { Files } from './files';
import type { Icons } from './icons';
import { probeDomain, serverHost, type Brand } from './readBrand';

const RES = 'android/app/src/main/res';
const HEADER = '<!-- Written by `npm run brand`. -->';
const DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

/** Escapes for Android's resource syntax, then for XML. */
const resourceText = (text: string) =>
  text
    .replace(/["'\\]|^[@?]/g, '\\$&')
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('>', '&gt;');

const resources = (lines: string[]) =>
  `${HEADER}\n<resources>\n  ${lines.join('\n  ')}\n</resources>\n`;

const stringResource = (name: string, text: string) =>
  `<string name="${name}" formatted="false">${resourceText(text)}</string>`;

function colors(brand: Brand, scheme: 'light' | 'dark') {
  const { page, primary } = buildPalette(scheme, brand.colors[scheme]);
  return resources([
    `<color name="page">${page}</color>`,
    `<color name="primary">${primary.fill}</color>`,
    `<color name="icon_background">${brand.iconBackground}</color>`,
  ]);
}

const networkSecurity = (brand: Brand) => `${HEADER}
<network-security-config>
  <!-- Android cannot allow an address range, and a router may have any private address. -->
  <base-config cleartextTrafficPermitted="true" />
  <domain-config cleartextTrafficPermitted="false">
    <domain includeSubdomains="true">${serverHost(brand)}</domain>
  </domain-config>
  <domain-config cleartextTrafficPermitted="true">
    <domain includeSubdomains="true">${probeDomain(brand)}</domain>
  </domain-config>
</network-security-config>
`;

export function androidFiles(brand: Brand, icons: Icons): Files {
  const include = `https://${serverHost(brand)}/.well-known/assetlinks.json`;
  const files: Files = {
    [`${RES}/values/strings.xml`]: resources([
      stringResource('app_name', brand.appName),
      stringResource('asset_statements', JSON.stringify([{ include }])),
    ]),
    [`${RES}/values/colors.xml`]: colors(brand, 'light'),
    [`${RES}/values-night/colors.xml`]: colors(brand, 'dark'),
    [`${RES}/xml/network_security_config.xml`]: networkSecurity(brand),
  };
  for (const [density, scale] of Object.entries(DENSITIES)) {
    const icon = `${RES}/mipmap-${density}/ic_launcher`;
    files[`${icon}.png`] = icons.round(48 * scale);
    files[`${icon}_foreground.png`] = icons.adaptiveForeground(108 * scale);
  }
  return files;
}
