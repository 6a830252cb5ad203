import { askPhone } from '../../preview/phone/link';
import type { SendRequest } from '../services/ports/http';

export const send: SendRequest = async ({ signal, ...request }) =>
  (await askPhone('send', request, signal)) ?? {
    failure: signal?.aborted ? 'cancelled' : 'unreachable',
  };
