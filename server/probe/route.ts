import { PROBE_NONCE, probeReply } from '../../contract/probe';
import type { DirectRoute } from '../http/httpServer';
import { invalid, sendRefusal } from '../http/refusals';

// Neither value needs decoding, and a query parser would slow the route.
const NONCE = /(?:^|&)nonce=([^&]*)/;
const SIZE = /(?:^|&)size=([^&]*)/;

const HEADERS = [
  ...['content-type', 'text/plain'],
  // Compressed on the way, the large reply would fit one small packet.
  ...['cache-control', 'no-store, no-transform'],
];

const badNonce = invalid('Use 16 to 64 lower-case hex digits.', 'nonce');
const badSize = invalid('Use "small" or "large".', 'size');

export const answerProbe: DirectRoute = (response, query) => {
  const nonce = NONCE.exec(query)?.[1] ?? '';
  const size = SIZE.exec(query)?.[1] ?? 'small';
  if (!PROBE_NONCE.test(nonce)) {
    return sendRefusal(response, badNonce);
  }
  if (size !== 'small' && size !== 'large') {
    return sendRefusal(response, badSize);
  }
  const body = probeReply(nonce, size);
  response.writeHead(200, [...HEADERS, 'content-length', String(body.length)]);
  response.end(body, 'latin1');
};
