import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';

/** One home owns a whole IPv6 /64, so that counts as one address. */
export function clientAddress({ ip }: FastifyRequest) {
  if (!ipaddr.isValid(ip)) {
    return 'unknown';
  }
  const address = ipaddr.process(ip);
  return address instanceof ipaddr.IPv6
    ? address.parts.slice(0, 4).join(':')
    : address.toString();
}
