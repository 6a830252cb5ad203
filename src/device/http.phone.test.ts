import { once } from 'node:events';
import { createServer } from 'node:http';
import { DeviceEventEmitter, NativeModules } from 'react-native';
import { MAX_REPLY_BYTES } from '../services/ports/http';
import { nativeHttp } from './testing/blobUtil';
import { PLATFORMS, runOn } from './testing/platform';

NativeModules.ReactNativeBlobUtil = nativeHttp;
const { send } = require('./http');

let server, url, seen, answer;

beforeEach(async () => {
  seen = [];
  Object.assign(nativeHttp, { hasWifi: true, options: [] });
  server = createServer(async (request, response) => {
    const body = Buffer.concat(await request.toArray()).toString();
    seen.push({ headers: request.headers, body });
    answer(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  url = `http://127.0.0.1:${server.address().port}/`;
});

afterEach(() => server.close().closeAllConnections());

describe.each(PLATFORMS)('on %s', os => {
  runOn(os);

  test('gives status, text and headers in lower case', async () => {
    answer = response =>
      response.writeHead(401, { 'WWW-Authenticate': 'Digest' }).end('Grüße');
    expect(await send({ url, via: 'wifi' })).toMatchObject({
      failure: null,
      status: 401,
      headers: { 'www-authenticate': 'Digest' },
      body: 'Grüße',
    });
  });

  test('reads a reply that is not UTF-8', async () => {
    answer = response => response.end(Buffer.from('Grüße', 'latin1'));
    expect(await send({ url, via: 'any' })).toMatchObject({ body: 'Grüße' });
  });

  test.each([
    [undefined, 'text/plain; charset=utf-8'],
    [{ 'Content-Type': 'text/xml' }, 'text/xml'],
  ])('sends a body as text with headers %j', async (headers, type) => {
    answer = response => response.end();
    await send({ url, via: 'any', method: 'POST', headers, body: '<ä/>' });
    expect(seen).toMatchObject([
      { body: '<ä/>', headers: { 'content-type': type } },
    ]);
  });

  test('follows no redirect', async () => {
    answer = response => response.writeHead(302, { Location: '/portal' }).end();
    expect(await send({ url, via: 'wifi' })).toMatchObject({ status: 302 });
    expect(seen).toHaveLength(1);
  });

  test('never falls back to mobile data', async () => {
    nativeHttp.hasWifi = false;
    answer = response => response.end();
    expect(await send({ url, via: 'wifi' })).toEqual({
      failure: 'unreachable',
    });
    expect(await send({ url, via: 'any' })).toMatchObject({ status: 200 });
  });

  test('trusts a self-signed certificate only when asked', async () => {
    answer = response => response.end();
    await send({ url, via: 'wifi' });
    await send({ url, via: 'wifi', selfSigned: true });
    expect(nativeHttp.options.map(({ trusty }) => trusty)).toEqual([
      false,
      true,
    ]);
  });

  test('times out once, without the request being repeated', async () => {
    answer = () => {};
    expect(await send({ url, via: 'wifi', timeoutMs: 200 })).toEqual({
      failure: 'timeout',
    });
    expect(nativeHttp.options[0].timeout).toBeGreaterThan(200);
    expect(seen.length).toBeLessThanOrEqual(1);
  });

  test('cancelling closes the connection', async () => {
    const controller = new AbortController();
    let closed;
    answer = response => {
      closed = once(response, 'close');
      controller.abort();
    };
    const request = { url, via: 'any', signal: controller.signal };
    expect(await send(request)).toEqual({ failure: 'cancelled' });
    await closed;
    expect(await send(request)).toEqual({ failure: 'cancelled' });
    expect(nativeHttp.options).toHaveLength(1);
  });

  test('refuses a reply that announces too much, before it ends', async () => {
    answer = response =>
      response
        .writeHead(200, { 'Content-Length': MAX_REPLY_BYTES + 1 })
        .write('x');
    expect(await send({ url, via: 'any' })).toEqual({ failure: 'too_large' });
  });

  test.each([
    [MAX_REPLY_BYTES, null],
    [MAX_REPLY_BYTES + 1, 'too_large'],
  ])('a chunked reply of %i bytes fails with %s', async (size, failure) => {
    answer = response => {
      response.write('x'.repeat(size));
      response.end();
    };
    expect((await send({ url, via: 'any' })).failure).toBe(failure);
  });

  test('a dropped connection or a broken address is unreachable', async () => {
    answer = response => response.destroy();
    for (const target of [url, 'no address']) {
      expect(await send({ url: target, via: 'any' })).toEqual({
        failure: 'unreachable',
      });
    }
  });

  test('leaves no progress listener to hold a reply', async () => {
    answer = response => response.end('x');
    await Promise.all([1, 2].map(() => send({ url, via: 'any' })));
    expect(
      DeviceEventEmitter.listenerCount('ReactNativeBlobUtilProgress'),
    ).toBe(0);
  });
});
