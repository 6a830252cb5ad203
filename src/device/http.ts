import BlobUtil, { type FetchBlobResponse } from 'react-native-blob-util';
import {
  MAX_REPLY_BYTES,
  REQUEST_TIMEOUT_MS,
  type HttpFailure,
  type HttpRequest,
  type HttpResult,
  type SendRequest,
} from '../services/ports/http';
import { asTransfer, PROGRESS_INTERVAL_MS } from './transfers';

/** Android repeats a request that times out natively, so our timer must win. */
const NATIVE_TIMEOUT_MARGIN_MS = 5000;

export const send: SendRequest = async request =>
  request.signal?.aborted
    ? { failure: 'cancelled' }
    : asTransfer(() => exchange(request));

async function exchange(request: HttpRequest): Promise<HttpResult> {
  const { signal, timeoutMs = REQUEST_TIMEOUT_MS } = request;
  let task: ReturnType<typeof BlobUtil.fetch> | undefined;
  let stoppedBy: HttpFailure | undefined;
  const stop = (failure: HttpFailure) => {
    if (!stoppedBy) {
      stoppedBy = failure;
      task?.cancel();
    }
  };
  const cancel = () => stop('cancelled');
  const timer = setTimeout(() => stop('timeout'), timeoutMs);
  signal?.addEventListener('abort', cancel);
  try {
    task = BlobUtil.config({
      wifiOnly: request.via === 'wifi',
      trusty: request.selfSigned === true,
      followRedirect: false,
      timeout: timeoutMs + NATIVE_TIMEOUT_MARGIN_MS,
    }).fetch(
      request.method ?? 'GET',
      request.url,
      headersOf(request),
      request.body,
    );
    task.progress({ interval: PROGRESS_INTERVAL_MS }, (received, total) => {
      if (Math.max(received, total) > MAX_REPLY_BYTES) {
        stop('too_large');
      }
    });
    return await readReply(await task);
  } catch {
    return { failure: stoppedBy ?? 'unreachable' };
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', cancel);
  }
}

function headersOf({ headers = {}, body, via }: HttpRequest) {
  return {
    // Without a type, iOS takes the body for base64.
    ...(body !== undefined && { 'content-type': 'text/plain; charset=utf-8' }),
    // A pooled connection keeps the route and the name look-up it began with.
    ...(via === 'wifi' && { connection: 'close' }),
    ...lowerCaseNames(headers),
  };
}

async function readReply(reply: FetchBlobResponse): Promise<HttpResult> {
  const { status, headers = {} } = reply.info();
  const body: string = await reply.text();
  // Progress is throttled, so a reply of unknown length can slip past it.
  return body.length > MAX_REPLY_BYTES
    ? { failure: 'too_large' }
    : { failure: null, status, headers: lowerCaseNames(headers), body };
}

const lowerCaseNames = (headers: Record<string, string>) =>
  Object.fromEntries(
    Object.entries(headers).map(([name, value]) => [name.toLowerCase(), value]),
  );
