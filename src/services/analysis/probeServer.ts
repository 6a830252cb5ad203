import { probePath, probeReply, type ProbeSize } from '../../../contract/probe';
import type { Device } from '../ports';
import { randomId } from '../randomId';
import type { ProbeOutcome } from './observations';

const NETWORK_LOGIN_REQUIRED = 511;

/** Makes the request larger than one packet, to try the way out as well. */
const REQUEST_PADDING = { 'X-Padding': '.'.repeat(2048) };

export async function probeServer(
  device: Pick<Device, 'send' | 'randomBytes'>,
  baseUrl: string,
  size: ProbeSize,
  signal: AbortSignal,
): Promise<ProbeOutcome> {
  const nonce = randomId(device);
  const result = await device.send({
    url: baseUrl.replace('{random}', randomId(device)) + probePath(nonce, size),
    // A pooled connection would keep its old route and need no look-up.
    headers: { Connection: 'close', ...(size === 'large' && REQUEST_PADDING) },
    via: 'wifi',
    signal,
  });
  switch (result.failure) {
    case null:
      break;
    case 'too_large':
      return 'foreign';
    case 'timeout':
      return 'timeout';
    default:
      return 'failed';
  }
  if (result.status === 200 && result.body === probeReply(nonce, size)) {
    return 'echoed';
  }
  const serverTrouble =
    result.status === 429 ||
    (result.status >= 500 && result.status !== NETWORK_LOGIN_REQUIRED);
  return serverTrouble ? 'busy' : 'foreign';
}
