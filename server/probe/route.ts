import { PROBE_NONCE, PROBE_PADDING, probeReply } from '../../contract/probe';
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

// As bytes, it is sent without being copied for each reply.
const PADDING = Buffer.from(PROBE_PADDING);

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
  const line = probeReply(nonce, 'small');
  const length = line.length + (size === 'large' ? PADDING.length : 0);
  response.writeHead(200, [...HEADERS, 'content-length', String(length)]);
  if (size === 'large') {
    response.write(line, 'latin1');
    response.end(PADDING);
  } else {
    response.end(line, 'latin1');
  }
};
