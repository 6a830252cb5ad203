import { randomBytes } from 'node:crypto';
import type { ServerResponse } from 'node:http';
import { finished, Readable } from 'node:stream';
import { object } from 'yup';
import {
  SPEED_TEST_MAX_BYTES,
  SPEED_TEST_MAX_MS,
  SPEED_TEST_PATH,
} from '../../contract/speedTest';
import type { Limit } from '../attempts/limiter';
import type { Context } from '../context';
import { clientAddress } from '../http/clientAddress';
import type { App } from '../http/createApp';
import { Refused } from '../http/refusals';
import { wholeNumberText } from '../http/schemas';

export const DOWNLOADS_PER_ADDRESS: Limit = {
  name: 'speed tests',
  attempts: 300,
  windowMs: 10 * 60_000,
};

/** On each instance. */
export const DOWNLOADS_AT_ONCE = { inAll: 32, perAddress: 8 };

/** Repeats too far apart for a compressor on the way to notice. */
const NOISE_BYTES = 8 * 2 ** 20;
const CHUNK_BYTES = 2 ** 18;
let noise: Buffer | undefined;

function* chunks(bytes: number) {
  noise ??= randomBytes(NOISE_BYTES);
  for (let sent = 0; sent < bytes; sent += CHUNK_BYTES) {
    const start = sent % NOISE_BYTES;
    yield noise.subarray(start, start + Math.min(CHUNK_BYTES, bytes - sent));
  }
}

const busy = () =>
  new Refused(
    503,
    {
      code: 'busy',
      message: 'Many people are measuring right now. Please try again shortly.',
    },
    { 'Retry-After': '5' },
  );

const openapi = {
  response: {
    200: {
      description: 'Random bytes',
      content: { 'application/octet-stream': { schema: { type: 'string' } } },
    },
  },
};

export function speedTestRoutes(app: App, { limiter }: Context) {
  const running = new Set<{ address: string }>();

  function admit(address: string, response: ServerResponse) {
    const own = [...running].filter(other => other.address === address);
    if (
      running.size >= DOWNLOADS_AT_ONCE.inAll ||
      own.length >= DOWNLOADS_AT_ONCE.perAddress
    ) {
      throw busy();
    }
    const download = { address };
    running.add(download);
    const deadline = setTimeout(() => {
      running.delete(download);
      response.destroy();
    }, SPEED_TEST_MAX_MS).unref();
    finished(response, () => {
      running.delete(download);
      clearTimeout(deadline);
    });
  }

  app.get(
    SPEED_TEST_PATH,
    {
      config: { access: 'public', openapi },
      exposeHeadRoute: false,
      schema: {
        querystring: object({ bytes: wholeNumberText(SPEED_TEST_MAX_BYTES) }),
      },
    },
    async (request, reply) => {
      const address = clientAddress(request);
      const bytes = Number(request.query.bytes ?? SPEED_TEST_MAX_BYTES);
      admit(address, reply.raw);
      await limiter.take(DOWNLOADS_PER_ADDRESS, address);
      return reply
        .headers({
          'Content-Type': 'application/octet-stream',
          'Content-Length': bytes,
          'Cache-Control': 'no-store, no-transform',
          // Otherwise nginx copies the whole download to its disk.
          'X-Accel-Buffering': 'no',
        })
        .send(Readable.from(chunks(bytes)));
    },
  );
}
