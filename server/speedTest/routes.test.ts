import { once } from 'node:events';
import { get } from 'node:http';
import { brotliCompressSync, constants } from 'node:zlib';
import {
  SPEED_TEST_MAX_BYTES,
  SPEED_TEST_PATH,
} from '../../contract/speedTest';
import { startTestServer } from '../testing';
import { eventually, manualClock } from '../testing/helpers';
import { DOWNLOADS_AT_ONCE, DOWNLOADS_PER_ADDRESS } from './routes';

const clock = manualClock();
let server;
beforeAll(async () => {
  server = await startTestServer({ clock, trustProxy: ['127.0.0.1'] });
});
afterEach(() => clock.advance(DOWNLOADS_PER_ADDRESS.windowMs));
afterAll(() => server.close());

const download = bytes =>
  fetch(`${server.url}${SPEED_TEST_PATH}?bytes=${bytes}`);

/** Reads the headers and nothing more. */
async function stall(address) {
  const headers = { 'X-Forwarded-For': address };
  const request = get(server.url + SPEED_TEST_PATH, { headers, agent: false });
  const [response] = await once(request, 'response');
  return response.on('error', () => {});
}

test('sends that many bytes, which nobody can compress or cache', async () => {
  const response = await download(9_000_001);
  const body = Buffer.from(await response.arrayBuffer());
  expect(body).toHaveLength(9_000_001);
  expect(response.headers.get('cache-control')).toBe('no-store, no-transform');
  const params = { [constants.BROTLI_PARAM_QUALITY]: 4 };
  expect(brotliCompressSync(body, { params }).length).toBeGreaterThan(8.99e6);
});

test.each([SPEED_TEST_MAX_BYTES + 1, -1, '1e3', '', '1&bytes=2'])(
  'refuses bytes=%s',
  async bytes => {
    expect(await (await download(bytes)).json()).toMatchObject({
      code: 'invalid',
      field: 'bytes',
    });
  },
);

test('limits downloads at once, buffers none, and frees aborted ones', async () => {
  const { inAll, perAddress } = DOWNLOADS_AT_ONCE;
  const before = process.memoryUsage().arrayBuffers;
  const stallAll = (count, address) =>
    Promise.all(Array.from({ length: count }, (_, n) => stall(address(n))));
  const own = await stallAll(perAddress, () => '192.0.2.200');
  expect((await stall('192.0.2.200')).statusCode).toBe(503);
  const others = await stallAll(inAll - perAddress, n => `192.0.2.${n}`);
  expect(await (await download(1)).json()).toMatchObject({ code: 'busy' });
  expect(process.memoryUsage().arrayBuffers - before).toBeLessThan(200e6);

  for (const response of [...own, ...others]) {
    expect(response.headers['content-length']).toBe(`${SPEED_TEST_MAX_BYTES}`);
    response.destroy();
  }
  await eventually(async () => expect((await download(1)).status).toBe(200));
  expect(server.logs.join()).not.toContain('failed');
});

test('limits downloads by address', async () => {
  for (let n = 0; n < DOWNLOADS_PER_ADDRESS.attempts; n++) {
    expect((await (await download(1)).arrayBuffer()).byteLength).toBe(1);
  }
  expect((await download(1)).status).toBe(429);
});
