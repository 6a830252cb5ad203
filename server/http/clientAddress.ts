import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';

/** Some proxies add the client's port, which changes with each connection. */
const WITH_PORT = /^(?:([\d.]+)|\[(.+)\]):\d+$/;

/** One home owns a whole IPv6 /64, so that counts as one address. */
export function clientAddress(request: FastifyRequest) {
  // Undefined once the client has hung up.
  const ip = (request.ip ?? '').replace(WITH_PORT, '$1$2');
  if (!ipaddr.isValid(ip)) {
    return 'unknown';
  }
  const address = ipaddr.process(ip);
  return address instanceof ipaddr.IPv6
    ? address.parts.slice(0, 4).join(':')
    : address.toString();
}
