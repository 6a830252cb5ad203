import type { Device } from '../ports';
import type { HttpRequest } from '../ports/http';
import { formatUrl, type RouterUrl } from './address';
import { RouterError } from './errors';

export type RouterDevice = Pick<Device, 'send' | 'clock' | 'randomBytes'>;

/** The one way by which a request reaches a router. */
export async function sendToRouter(
  device: RouterDevice,
  url: RouterUrl,
  request: Pick<HttpRequest, 'method' | 'headers' | 'body' | 'signal'>,
) {
  const result = await device.send({
    ...request,
    url: formatUrl(url),
    via: 'wifi',
    selfSigned: url.scheme === 'https',
  });
  if (result.failure !== null) {
    throw new RouterError(
      result.failure === 'too_large' ? 'bad_reply' : result.failure,
    );
  }
  return result;
}

/** For a reply that is not the document asked for. */
export function errorForStatus(status: number) {
  switch (status) {
    case 401:
    case 403:
      return new RouterError('refused');
    case 404:
      return new RouterError('unsupported');
    case 503:
      return new RouterError('busy');
    default:
      return new RouterError('bad_reply');
  }
}
