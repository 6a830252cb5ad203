import { Resvg } from '@resvg/resvg-js';
import { isSupportedCountry, isValidPhoneNumber } from 'libphonenumber-js';
import { existsSync, readFileSync } from 'node:fs';
import { isIPv4 } from 'node:net';
import { join } from 'node:path';
import { object, string, ValidationError, type ObjectSchema } from 'yup';
import type { Provider } from '../../src/config/types';
import { contrastProblems } from './contrast';

/** A provider's folder: what the app reads, and what only native builds need. */
export interface Brand extends Provider {
  androidId: string;
  iosId: string;
  iconBackground: string;
}

export class BrandError extends Error {}

const DOMAIN = String.raw`([a-z\d]([a-z\d-]*[a-z\d])?\.)+[a-z][a-z\d-]*`;
const PORT = String.raw`(:\d{1,5})?`;
const FOLDER = /^[a-z\d][a-z\d-]*$/;

export const serverHost = (brand: Brand) => new URL(brand.serverUrl).hostname;
export const probeAddress = (brand: Brand) =>
  new URL(brand.probeAddressUrl).hostname;
export const probeDomain = (brand: Brand) =>
  new URL(brand.probeUrl.replace('{random}.', '')).hostname;

const text = (expected: string, isValid: (value: string) => boolean) =>
  string()
    .defined()
    .test(
      'form',
      ({ path }) => `${path} must be ${expected}`,
      value => typeof value !== 'string' || isValid(value),
    );
const matching = (expected: string, pattern: RegExp) =>
  text(expected, value => pattern.test(value));
const address = (expected: string, pattern: string) =>
  text(
    expected,
    value =>
      new RegExp(`^${pattern}${PORT}$`).test(value) && URL.canParse(value),
  );
const line = (max: number) =>
  matching('one line of text', /^\S\P{Cc}*$/u).max(max);
const color = matching('a colour such as #1a73e8', /^#[\da-f]{6}$/i);
const brandColors = object({
  primary: color,
  primaryText: color,
  onPrimary: color,
  tint: color,
}).required();

function isSelfContainedSvg(svg: string) {
  try {
    const { width, height } = new Resvg(svg, {
      font: { loadSystemFonts: false },
    });
    return width === height && !/<(text|image|script)\b/.test(svg);
  } catch {
    return false;
  }
}

const schema: ObjectSchema<Brand> = object({
  name: line(60),
  appName: line(30),
  androidId: matching(
    'an identifier such as net.provider.help',
    /^[a-z]\w*(\.[a-z]\w*)+$/i,
  ),
  iosId: matching(
    'an identifier such as net.provider.help',
    /^[a-z\d-]+(\.[a-z\d-]+)+$/i,
  ),
  logoSvg: text('a square SVG without text or images', isSelfContainedSvg),
  iconBackground: color,
  colors: object({ light: brandColors, dark: brandColors }).required(),
  serverUrl: address(
    'https:// and a domain, with no path',
    `https://${DOMAIN}`,
  ),
  probeUrl: address(
    'http:// and a domain, which may start with {random}.',
    String.raw`http://(\{random\}\.)?${DOMAIN}`,
  ),
  probeAddressUrl: text('http:// and an IPv4 address', value => {
    const host = new RegExp(`^http://([\\d.]+)${PORT}$`).exec(value)?.[1];
    return isIPv4(host ?? '') && URL.canParse(value);
  }),
  hotline: object({
    number: text('a phone number with its country code', value =>
      isValidPhoneNumber(value),
    ),
    hours: line(100),
  }).required(),
  country: text('a country code such as DE', isSupportedCountry),
}).noUnknown();

const refusal = (file: string, problems: string[]) =>
  new BrandError([`${file} cannot be used:`, ...problems].join('\n- '));

export function readBrand(root: string, folder: string): Brand {
  const file = `config/${folder}/provider.json`;
  if (!FOLDER.test(folder) || !existsSync(join(root, file))) {
    throw new BrandError(
      `There is no ${file}. Folder names use a-z, 0-9 and hyphens.`,
    );
  }
  let brand: Brand;
  try {
    const json: unknown = JSON.parse(readFileSync(join(root, file), 'utf8'));
    brand = schema.validateSync(json, { strict: true, abortEarly: false });
  } catch (error) {
    throw refusal(
      file,
      error instanceof ValidationError ? error.errors : [String(error)],
    );
  }
  const problems = [
    ...contrastProblems('light', brand.colors.light),
    ...contrastProblems('dark', brand.colors.dark),
  ];
  // Plain HTTP is allowed for the probe domain and everything below it.
  if (`.${serverHost(brand)}`.endsWith(`.${probeDomain(brand)}`)) {
    problems.push('serverUrl must not lie within the domain of probeUrl');
  }
  if (problems.length > 0) {
    throw refusal(file, problems);
  }
  return brand;
}
