import ipaddr from 'ipaddr.js';
import type { WifiLink } from '../ports/network';

export interface RouterUrl {
  scheme: 'http' | 'https';
  host: string;
  port: number;
  path: string;
}

const HOME_RANGES = ['private', 'linkLocal', 'loopback'];
const USUAL_PREFIX = 24;
const URL_PARTS = /^(https?):\/\/([\d.]+)(?::(\d{1,5}))?(\/[!-~]*)?$/i;

/** Only the plain spelling: HTTP stacks disagree on octal and short forms. */
const isHomeAddress = (host: string) =>
  ipaddr.IPv4.isValidFourPartDecimal(host) &&
  HOME_RANGES.includes(ipaddr.IPv4.parse(host).range());

/** Null unless it points at a private, link-local or loopback IP address. */
export function parseRouterUrl(url: string): RouterUrl | null {
  const [, protocol, host, portText, path = '/'] = URL_PARTS.exec(url) ?? [];
  const scheme = protocol?.toLowerCase() === 'https' ? 'https' : 'http';
  const port = Number(portText ?? (scheme === 'https' ? 443 : 80));
  return host && isHomeAddress(host) && port >= 1 && port <= 65535
    ? { scheme, host, port, path }
    : null;
}

export const formatUrl = ({ scheme, host, port, path }: RouterUrl) =>
  `${scheme}://${host}:${port}${path}`;

/** Null when the reference leads to another host. */
export function resolveUrl(base: RouterUrl, reference: string) {
  const folder = base.path.slice(0, base.path.lastIndexOf('/') + 1);
  const path = reference.startsWith('/') ? reference : folder + reference;
  const url = parseRouterUrl(
    /^([a-z][\w+.-]*:|\/\/)/i.test(reference)
      ? reference
      : formatUrl({ ...base, path }),
  );
  return url?.host === base.host ? url : null;
}

export function parseTypedAddress(typed: string) {
  // A number pad may offer a comma in place of the dot.
  const text = typed.replace(/[\s\u200b-\u200f]/g, '').replace(/,/g, '.');
  return parseRouterUrl(text.includes('://') ? text : `http://${text}`);
}

/** The first and last address of the phone's subnet, where routers sit. */
export function likelyGateways({ address, subnetMask }: WifiLink): string[] {
  if (!isHomeAddress(address)) {
    return [];
  }
  const prefix =
    subnetMask && ipaddr.IPv4.isValidFourPartDecimal(subnetMask)
      ? ipaddr.IPv4.parse(subnetMask).prefixLengthFromSubnetMask()
      : null;
  const subnet = `${address}/${prefix && prefix <= 30 ? prefix : USUAL_PREFIX}`;
  const beside = ({ octets }: ipaddr.IPv4, step: number) =>
    octets.map((octet, index) => octet + (index === 3 ? step : 0)).join('.');
  return [
    beside(ipaddr.IPv4.networkAddressFromCIDR(subnet), 1),
    beside(ipaddr.IPv4.broadcastAddressFromCIDR(subnet), -1),
  ].filter(host => host !== address && isHomeAddress(host));
}
