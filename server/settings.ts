import ipaddr from 'ipaddr.js';
import { StartError } from './errors';

export interface Settings {
  host: string;
  port: number;
  publicUrl?: string;
  /** Holds the embedded database, unless `databaseUrl` is set. */
  dataDir: string;
  databaseUrl?: string;
  smtpUrl?: string;
  mailFrom?: string;
  deskToken: string;
  /** 64 hex digits. */
  secretKey: string;
  /** Addresses and ranges whose X-Forwarded-For is believed. */
  trustProxy?: string[];
  androidAppId?: string;
  /** SHA-256 fingerprints of the app's signing certificates, as AB:CD:… */
  androidCertificates?: string[];
  /** The team id, a dot and the bundle id. */
  iosAppId?: string;
}

interface Rule {
  expected: string;
  accepts(value: string): boolean;
}

const matching = (pattern: RegExp, expected: string): Rule => ({
  expected,
  accepts: value => pattern.test(value),
});

const urlOf = (...schemes: string[]): Rule => ({
  expected: `a URL that starts with ${schemes
    .map(scheme => `${scheme}://`)
    .join(' or ')}`,
  accepts: value =>
    schemes.some(scheme => value.startsWith(`${scheme}://`)) &&
    URL.canParse(value),
});

const splitList = (value: string) => value.split(',').map(item => item.trim());

function isAddressOrRange(text: string) {
  const [address = '', bits] = text.split('/');
  const isAddress =
    ipaddr.IPv4.isValidFourPartDecimal(address) || ipaddr.IPv6.isValid(address);
  return (
    isAddress &&
    (bits === undefined || (ipaddr.isValidCIDR(text) && Number(bits) > 0))
  );
}

const FINGERPRINT = /^[\da-f]{2}(:[\da-f]{2}){31}$/i;

const rules = {
  HOST: matching(/^[\w.:%-]+$/, 'an IP address or a host name'),
  PORT: {
    expected: 'a number from 0 to 65535',
    accepts: value => /^\d+$/.test(value) && Number(value) <= 65535,
  },
  PUBLIC_URL: urlOf('https', 'http'),
  DATABASE_URL: urlOf('postgres', 'postgresql'),
  SMTP_URL: urlOf('smtp', 'smtps'),
  MAIL_FROM: matching(
    /^([^\s<>@]+@[^\s<>@]+|[^\r\n<>]*<[^\s<>@]+@[^\s<>@]+>)$/,
    'an address, alone or as Name <help@example.com>',
  ),
  DESK_TOKEN: matching(
    /^[!-~]{16,512}$/,
    '16 to 512 ASCII characters without spaces (openssl rand -hex 32)',
  ),
  SECRET_KEY: matching(
    /^[0-9a-f]{64}$/i,
    '64 hex digits (openssl rand -hex 32)',
  ),
  TRUST_PROXY: {
    expected: "your proxies' IP addresses or ranges, separated by commas",
    accepts: value => splitList(value).every(isAddressOrRange),
  },
  ANDROID_APP_ID: matching(
    /^[a-z]\w*(\.[a-z]\w*)+$/i,
    "the app's package name, such as com.example.helper",
  ),
  ANDROID_CERT_SHA256: {
    expected: 'fingerprints of 32 bytes as AB:CD:…, separated by commas',
    accepts: value => splitList(value).every(each => FINGERPRINT.test(each)),
  },
  IOS_APP_ID: matching(
    /^[A-Z\d]{10}\.[A-Za-z\d.-]+$/,
    'the team id and the bundle id, such as ABCDE12345.com.example.helper',
  ),
} satisfies Record<string, Rule>;

/** Names every missing or bad setting at once, and never shows a value. */
export function readSettings(env: NodeJS.ProcessEnv): Settings {
  const flaws: string[] = [];

  function optional(name: keyof typeof rules) {
    const value = env[name] || undefined;
    if (value !== undefined && !rules[name].accepts(value)) {
      flaws.push(`${name} is not valid. Use ${rules[name].expected}.`);
    }
    return value;
  }

  function required(name: keyof typeof rules) {
    if (!env[name]) {
      flaws.push(`${name} is missing. Use ${rules[name].expected}.`);
    }
    return optional(name) ?? '';
  }

  const proxies = optional('TRUST_PROXY');
  // Either is useless without the other.
  const android =
    env.ANDROID_APP_ID || env.ANDROID_CERT_SHA256 ? required : optional;
  const certificates = android('ANDROID_CERT_SHA256')?.toUpperCase();
  const settings = {
    host: optional('HOST') ?? '127.0.0.1',
    port: Number(optional('PORT') ?? 8080),
    publicUrl: optional('PUBLIC_URL'),
    dataDir: env.DATA_DIR || 'data',
    databaseUrl: optional('DATABASE_URL'),
    smtpUrl: optional('SMTP_URL'),
    mailFrom: optional('MAIL_FROM'),
    deskToken: required('DESK_TOKEN'),
    secretKey: required('SECRET_KEY'),
    trustProxy: proxies ? splitList(proxies) : undefined,
    androidAppId: android('ANDROID_APP_ID'),
    androidCertificates: certificates ? splitList(certificates) : undefined,
    iosAppId: optional('IOS_APP_ID'),
  };
  if (flaws.length > 0) {
    throw new StartError(flaws.join('\n'));
  }
  return settings;
}
