import { once } from 'node:events';
import { createServer } from 'node:http';
import { WebSocketServer } from 'ws';
import { provider } from '../src/config/provider';
import { withScope } from '../src/services/tasks';
import { createFakeClock } from '../testing/fakeClock';
import { startHome } from './home';

const SERVER = 'https://help.provider.example';
let server, sockets, home, phone, clock;

beforeAll(async () => {
  const bytes = Buffer.alloc(100_000_000);
  server = createServer(({ url }, reply) =>
    reply.end(bytes.subarray(0, Number(url.slice(1)) || undefined)),
  );
  sockets = new WebSocketServer({ server }).on(
    'connection',
    (socket, request) =>
      socket.on('message', text =>
        String(text) === 'leave'
          ? socket.close(4401)
          : socket.send(`${text} ${request.headers.authorization}`),
      ),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
});
afterAll(() => {
  sockets.close();
  server.close().closeAllConnections();
});
beforeEach(async () => {
  clock = createFakeClock();
  home = await startHome({
    serverUrl: `http://127.0.0.1:${server.address().port}`,
    desk: async () => ({ status: 200 }),
    provider,
    clock,
  });
  phone = home.phone.ports;
});
afterEach(() => home.close());

describe('a download', () => {
  const download = (path = '/', onProgress = () => {}) =>
    withScope(undefined, async scope => {
      const samples = [];
      const deadline = new AbortController();
      void clock.sleep(3000, scope).then(() => deadline.abort());
      const result = await phone.download({
        url: SERVER + path,
        signal: deadline.signal,
        onProgress(bytes) {
          samples.push({ bytes, at: clock.elapsed() });
          onProgress();
        },
      });
      return { result, samples };
    });

  test.each([
    [10, -52, 10],
    [50, -52, 50],
    [200, -52, 200],
    [100, -72, 25],
  ])('of %d Mbit/s at %d dBm carries %d', async (lineMbps, signalDbm, mbps) => {
    home.setSwitches({ lineMbps });
    home.phone.update({ signalDbm });
    const { result, samples } = await download();
    const [first, last] = [samples[0], samples.at(-1)];
    const carried = (last.bytes - first.bytes) / (last.at - first.at) / 125;
    expect(result).toEqual({ failure: 'cancelled' });
    expect(carried / mbps).toBeCloseTo(1, 1);
  });

  test('ends with the last byte', async () => {
    const { result, samples } = await download('/2000000');
    expect(result).toEqual({ failure: null, status: 200 });
    expect(samples.at(-1).bytes).toBe(2_000_000);
  });

  test.each([
    ['no_wifi', 'unreachable'],
    ['vpn_blocks_wifi', 'unreachable'],
    ['line_down', 'cancelled'],
    ['large_transfers_stall', 'cancelled'],
  ])('stops at %s, although mobile data is on', async (fault, failure) => {
    const broken = await download('/', () => home.setFaults([fault]));
    expect(broken).toMatchObject({
      result: { failure },
      samples: { length: 1 },
    });
    expect(await download()).toEqual({ result: { failure }, samples: [] });
  });
});

describe('a socket', () => {
  function connect(url = 'wss://help.provider.example/ws') {
    const events = [];
    let wake = () => {};
    const note = event => {
      events.push(event);
      wake();
    };
    const socket = phone.openSocket({
      url,
      headers: { Authorization: 'token' },
      onOpen: () => note('open'),
      onMessage: note,
      onClose: note,
    });
    async function next() {
      await (events.length || new Promise(resolve => (wake = resolve)));
      return events.shift();
    }
    return { ...socket, next, events };
  }

  test('carries headers, text and the close code', async () => {
    const socket = connect();
    expect(await socket.next()).toBe('open');
    socket.send('Grüße');
    const timeout = clock.sleep(1000).then(() => 'skipped ahead');
    expect(await Promise.race([socket.next(), timeout])).toBe('Grüße token');
    socket.send('leave');
    expect(await socket.next()).toBe(4401);
  });

  test.each([
    [{ airplaneMode: true }, [], 1006],
    [{ mobileData: false }, ['line_down'], 1006],
    [{}, ['provider_down'], 1006],
    [{}, ['line_down'], 'open'],
  ])('drops with %j and %j; the next gives %s', async (patch, faults, next) => {
    const socket = connect();
    await socket.next();
    home.phone.update(patch);
    await home.setFaults(faults);
    expect(await socket.next()).toBe(1006);
    expect(await connect().next()).toBe(next);
  });

  test('says nothing once the app has closed it', async () => {
    const socket = connect();
    await socket.next();
    const closed = once([...sockets.clients].at(-1), 'close');
    socket.send('unheard');
    socket.close();
    await closed;
    expect(socket.events).toEqual([]);
  });

  test('reaches nobody but the provider', async () => {
    const direct = `ws://127.0.0.1:${server.address().port}/`;
    expect(await connect(direct).next()).toBe(1006);
  });
});
