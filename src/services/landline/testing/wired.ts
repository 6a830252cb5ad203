import { ROUTER_ADDRESS } from '../../../../simulator/network/situation';

const lowerCased = (headers = {}) =>
  Object.fromEntries(
    Object.entries(headers).map(([name, value]) => [name.toLowerCase(), value]),
  );

/**
 * The phone with a direct line to a healthy router. The same SOAP passes, but
 * without a TLS handshake for each request, which is most of a run's time.
 */
export const wiredTo = (router, device) => ({
  ...device,
  async send(request) {
    const { protocol, hostname, port, pathname } = new URL(request.url);
    if (!hostname.startsWith('127.0.178.')) {
      return device.send(request);
    }
    const tls = protocol === 'https:';
    if (hostname !== ROUTER_ADDRESS || !(tls || port === '49000')) {
      return { failure: 'unreachable' };
    }
    const { method = 'GET', body = '' } = request;
    const headers = lowerCased(request.headers);
    const reply = router.replyTo({ method, url: pathname, headers, body, tls });
    await new Promise(setImmediate);
    return { ...reply, failure: null, headers: lowerCased(reply.headers) };
  },
});
