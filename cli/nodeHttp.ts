import { execFile } from 'node:child_process';
import http from 'node:http';
import https from 'node:https';
import type { LookupFunction } from 'node:net';
import {
  type HttpResult,
  MAX_REPLY_BYTES,
  REQUEST_TIMEOUT_MS,
  type SendRequest,
} from '../src/services/ports/http';

const LOOK_UP = `require('node:dns').promises
  .lookup(process.argv[1], { all: true })
  .then(found => console.log(JSON.stringify(found)))`;

/**
 * Node cannot cancel the system's look-up, and will not exit while one hangs
 * on a dead DNS server. A child process can be ended.
 */
const lookUpUntil =
  (signal: AbortSignal): LookupFunction =>
  (name, _options, done) =>
    execFile(
      process.execPath,
      ['-e', LOOK_UP, '--', name],
      { signal },
      (error, output) =>
        error
          ? done(new Error('not found'), [])
          : done(null, JSON.parse(output)),
    );

/** A computer has no mobile data to avoid, so `via` makes no difference. */
export const sendOverNode: SendRequest = request =>
  new Promise(resolve => {
    const exchange = new AbortController();
    const timer = setTimeout(
      () => finish({ failure: 'timeout' }),
      request.timeoutMs ?? REQUEST_TIMEOUT_MS,
    );
    const cancel = () => finish({ failure: 'cancelled' });
    const fail = () => finish({ failure: 'unreachable' });

    function finish(result: HttpResult) {
      clearTimeout(timer);
      request.signal?.removeEventListener('abort', cancel);
      resolve(result);
      exchange.abort();
    }

    function read(reply: http.IncomingMessage) {
      const chunks: Buffer[] = [];
      let size = 0;
      reply.on('error', fail);
      reply.on('data', (chunk: Buffer) => {
        size += chunk.length;
        if (size > MAX_REPLY_BYTES) {
          finish({ failure: 'too_large' });
        } else {
          chunks.push(chunk);
        }
      });
      reply.on('end', () =>
        finish({
          failure: null,
          status: reply.statusCode ?? 0,
          headers: Object.fromEntries(
            Object.entries(reply.headers).map(([name, value]) => [
              name,
              [value].flat().join(', '),
            ]),
          ),
          body: Buffer.concat(chunks).toString(),
        }),
      );
    }

    if (request.signal?.aborted) {
      return cancel();
    }
    request.signal?.addEventListener('abort', cancel);
    try {
      const url = new URL(request.url);
      const options = {
        method: request.method,
        headers: request.headers,
        agent: false,
        // Asks the look-up for every address, which is how it answers.
        autoSelectFamily: true,
        lookup: lookUpUntil(exchange.signal),
        rejectUnauthorized: !request.selfSigned,
        signal: exchange.signal,
      };
      (url.protocol === 'https:' ? https : http)
        .request(url, options, read)
        .on('error', fail)
        .end(request.body);
    } catch {
      fail();
    }
  });
