import { once } from 'node:events';
import { createServer } from 'node:http';
import { DeviceEventEmitter, NativeModules } from 'react-native';
import { MAX_REPLY_BYTES } from '../services/ports/http';
import { nativeHttp } from './testing/blobUtil';
import { PLATFORMS, runOn } from './testing/platform';

NativeModules.ReactNativeBlobUtil = nativeHttp;
const { download } = require('./download');
const { send } = require('./http');

const PROGRESS = 'ReactNativeBlobUtilProgress';
let server, url, answer, counts, stopping;

beforeEach(async () => {
  counts = [];
  stopping = new AbortController();
  Object.assign(nativeHttp, { hasWifi: true, options: [] });
  server = createServer((request, response) =>
    request.url === '/other' ? response.end() : answer(response),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  url = `http://127.0.0.1:${server.address().port}/`;
});

afterEach(() => server.close().closeAllConnections());

const start = (onProgress = () => {}) =>
  download({
    url,
    signal: stopping.signal,
    onProgress(bytes) {
      counts.push(bytes);
      onProgress();
    },
  });
const sendHalf = response =>
  response.writeHead(200, { 'Content-Length': 8 }).write('half');

function expectNothingKept() {
  expect(nativeHttp.files.size).toBe(0);
  expect(DeviceEventEmitter.listenerCount(PROGRESS)).toBe(0);
}

describe.each(PLATFORMS)('on %s', os => {
  runOn(os);

  test('counts a large reply over WiFi, outside memory', async () => {
    answer = response => response.end(Buffer.alloc(3 * MAX_REPLY_BYTES));
    let onDisk;
    const result = await start(() => (onDisk = [...nativeHttp.files.values()]));
    expect(result).toEqual({ failure: null, status: 200 });
    expect(counts.at(-1)).toBe(3 * MAX_REPLY_BYTES);
    expect(onDisk).toEqual([3 * MAX_REPLY_BYTES]);
    expect(nativeHttp.options).toMatchObject([{ wifiOnly: true }]);
    expectNothingKept();
  });

  test('stops when cancelled, and starts nothing afterwards', async () => {
    answer = sendHalf;
    expect(await start(() => stopping.abort())).toEqual({
      failure: 'cancelled',
    });
    expect(await start()).toEqual({ failure: 'cancelled' });
    expect(nativeHttp.options).toHaveLength(1);
    expectNothingKept();
  });

  test('goes on counting when another request ends', async () => {
    answer = async response => {
      sendHalf(response);
      await send({ url: `${url}other`, via: 'any' });
      response.end('rest');
    };
    await start();
    expect(counts.at(-1)).toBe(8);
  });

  test('a transfer that breaks off is no success', async () => {
    let reply;
    answer = response => sendHalf((reply = response));
    expect(await start(() => reply.destroy())).toEqual({
      failure: 'unreachable',
    });
    expectNothingKept();
  });

  test('fails without WiFi, and follows no redirect', async () => {
    answer = response => response.writeHead(302, { Location: '/other' }).end();
    expect(await start()).toEqual({ failure: null, status: 302 });
    nativeHttp.hasWifi = false;
    expect(await start()).toEqual({ failure: 'unreachable' });
  });
});
