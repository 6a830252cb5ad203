import { utf8ToBytes } from '@noble/hashes/utils.js';
import type { WifiCredentials } from '../ports/wifi';

type Security = WifiCredentials['security'];

/** A code does not say how it is escaped. The likeliest reading comes first. */
export type WifiReadings = [WifiCredentials, ...WifiCredentials[]];

const MAX_SSID_BYTES = 32;
const KEYS: Record<Security, RegExp> = {
  open: /^$/,
  wep: /^[ -~]{5,58}$/,
  wpa: /^([ -~]{8,63}|[\da-f]{64})$/i,
  wpa3: /^[ -~]{1,63}$/,
};
const TYPES = { open: 'nopass', wep: 'WEP', wpa: 'WPA', wpa3: 'SAE' };

const escape = (value: string) => value.replace(/[\\;,:"]/g, '\\$&');
const unescape = (value: string) => value.replace(/\\([\\;,:"])/g, '$1');

export function writeWifiCode(network: WifiCredentials) {
  const { ssid, key, security, hidden } = network;
  const secret = security === 'open' ? '' : `P:${escape(key)};`;
  const hiding = hidden ? 'H:true;' : '';
  return `WIFI:T:${TYPES[security]};S:${escape(ssid)};${secret}${hiding};`;
}

/** Values as written, still escaped. The first of a name counts. */
function fieldsOf(body: string) {
  const fields = new Map<string, string>();
  for (const field of body.match(/(?:\\[^]?|[^\\;])+/g) ?? []) {
    const [, name, value = ''] = /^(\w+):([^]*)$/.exec(field) ?? [];
    if (name && !fields.has(name.toUpperCase())) {
      fields.set(name.toUpperCase(), value);
    }
  }
  return fields;
}

function securityOf(fields: Map<string, string>): Security | null {
  const type = fields.get('T')?.toUpperCase() || (fields.get('P') && 'WPA');
  if (!type || type === 'NOPASS') {
    return 'open';
  }
  if (type === 'WEP') {
    return 'wep';
  }
  if (type.includes('EAP') || !/^(WPA|SAE)/.test(type)) {
    return null;
  }
  return /^(SAE|WPA3)$/.test(type) || fields.get('R') === '1' ? 'wpa3' : 'wpa';
}

function percentDecoded(value: string) {
  try {
    return decodeURIComponent(value);
  } catch {
    return value;
  }
}

/** Generators quote what looks like hex, and some quote everything. */
const SPELLINGS = [
  (value: string) => unescape(value.replace(/^"([\da-f]+)"$/i, '$1')),
  percentDecoded,
  (value: string) => unescape(value.replace(/^"([^]+)"$/, '$1')),
];

const canBeJoined = ({ ssid, key, security }: WifiCredentials) =>
  ssid !== '' &&
  utf8ToBytes(ssid).length <= MAX_SSID_BYTES &&
  KEYS[security].test(key);

/** Null for all but a WIFI: code of a network that a key alone opens. */
export function readWifiCode(text: string): WifiReadings | null {
  if (!/^WIFI:/i.test(text)) {
    return null;
  }
  const fields = fieldsOf(text.slice('WIFI:'.length));
  const security = securityOf(fields);
  if (!security) {
    return null;
  }
  const ssid = fields.get('S') ?? '';
  const key = security === 'open' ? '' : (fields.get('P') ?? '');
  const hidden = fields.get('H')?.toLowerCase() === 'true';
  const [first, ...others] = SPELLINGS.filter(
    spell => spell !== percentDecoded || /%[\da-f]{2}/i.test(ssid + key),
  )
    .map(spell => ({ ssid: spell(ssid), key: spell(key), security, hidden }))
    .filter(canBeJoined)
    .filter(
      (one, index, all) =>
        index === all.findIndex(o => o.ssid === one.ssid && o.key === one.key),
    );
  return first ? [first, ...others] : null;
}
