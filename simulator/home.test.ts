import { probePath, probeReply } from '../contract/probe';
import { startTestServer } from '../server/testing';
import { createFakeClock } from '../testing/fakeClock';
import { startTestHome } from '../testing/testHome';
import { createSimulatedDevice } from './device';
import { FAULT_IDS } from './faults';

const NONCE = '0123456789abcdef';
const BY_ADDRESS = `http://192.0.2.10${probePath(NONCE, 'small')}`;
const LARGE = `http://192.0.2.10${probePath(NONCE, 'large')}`;
const BY_NAME = `http://a1.probe.provider.example${probePath(NONCE, 'small')}`;
const STATUS = 'https://help.provider.example/status/outage';
const ROUTER = 'http://127.0.178.1:49000/tr64desc.xml';
const ECHO = { status: 200, body: probeReply(NONCE, 'small') };
const TIMEOUT = { failure: 'timeout' };
const REFUSED = { failure: 'unreachable' };

let server, home, device, clock;
const get = (url, options = {}) =>
  device.send({ url, via: 'wifi', ...options });
const waitForRouter = () => clock.advance(60_000);

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  clock = createFakeClock();
  home = await startTestHome(server, { clock });
  device = createSimulatedDevice(home);
});
afterEach(() => home.close());

describe('requests', () => {
  test.each([
    [[], BY_ADDRESS, ECHO],
    [[], BY_NAME, ECHO],
    [[], ROUTER, { status: 200 }],
    [[], 'http://127.0.178.254:49000/', TIMEOUT],
    [[], 'http://127.0.178.1:5000/', REFUSED],
    [[], 'https://127.0.178.1:49443/tr64desc.xml', REFUSED],
    [[], 'not a URL', REFUSED],
    [['no_wifi'], BY_ADDRESS, REFUSED],
    [['wifi_no_address'], ROUTER, REFUSED],
    [['permission_denied'], ROUTER, TIMEOUT],
    [['router_not_found'], ROUTER, TIMEOUT],
    [['line_down'], ROUTER, { status: 200 }],
    [['line_down'], BY_ADDRESS, TIMEOUT],
    [['no_route'], BY_ADDRESS, TIMEOUT],
    [['captive_portal'], BY_ADDRESS, { status: 302 }],
    [['captive_portal'], STATUS, REFUSED],
    [['large_transfers_stall'], BY_ADDRESS, ECHO],
    [['large_transfers_stall'], LARGE, TIMEOUT],
    [['phone_dns'], BY_ADDRESS, ECHO],
    [['phone_dns'], BY_NAME, TIMEOUT],
    [['slow_internet', 'dns_slow'], BY_NAME, TIMEOUT],
    [['vpn_blocks_wifi'], ROUTER, REFUSED],
    [['vpn_blocks_wifi'], BY_ADDRESS, REFUSED],
    [[], 'https://www.provider.example/offers/fibre', { status: 200 }],
    [[], 'https://www.provider.example/missing.png', { status: 404 }],
    [[], 'https://otherprovider.example/', REFUSED],
    [['status_unreachable'], STATUS, TIMEOUT],
    [['status_unreachable'], BY_NAME, ECHO],
    [['server_drops'], STATUS, REFUSED],
    [['server_oversized'], STATUS, { failure: 'too_large' }],
    [['server_html'], STATUS, { headers: { 'content-type': 'text/html' } }],
  ])('with %j, %s gives %j', async (faults, url, expected) => {
    await home.setFaults(faults);
    expect(await get(url)).toMatchObject(expected);
  });

  test('nothing but the router and the provider is reached', async () => {
    expect(await get(`${server.url}/health`)).toEqual(REFUSED);
    expect(home.requests).toMatchObject([{ carrier: null }]);
  });

  test('the router’s certificate needs selfSigned', async () => {
    const url = `https://127.0.178.1:${home.router.tlsPort}/tr64desc.xml`;
    expect(await get(url, { selfSigned: true })).toMatchObject({ status: 200 });
  });

  test('delays and round trips show in the log', async () => {
    home.roundTrip.internetMs = 50;
    await home.setFaults(['slow_internet']);
    expect(await get(BY_ADDRESS)).toMatchObject(ECHO);
    const [{ startedAt, endedAt }] = home.requests;
    expect(endedAt - startedAt).toBeGreaterThanOrEqual(4550);
  });

  test('a slow look-up adds to the time that the server takes', async () => {
    await home.setFaults(['dns_slow']);
    const { during } = clock;
    clock.during = work => during(work.finally(() => clock.advance(1000)));
    expect(await get(BY_NAME)).toMatchObject(ECHO);
    const [{ startedAt, endedAt }] = home.requests;
    expect(endedAt - startedAt).toBeGreaterThanOrEqual(2500);
  });

  test('a VPN stops only Android’s WiFi-only requests', async () => {
    await home.setFaults(['vpn_blocks_wifi']);
    expect(await get(BY_NAME, { via: 'any' })).toMatchObject(ECHO);
    expect(await device.network.whileBoundToWifi(async () => 1)).toBeNull();
    home.phone.update({ platform: 'ios' });
    expect(await get(BY_NAME)).toMatchObject(ECHO);
  });

  test('a hanging request can be cancelled', async () => {
    const cancel = new AbortController();
    const result = get('http://127.0.178.9/', { signal: cancel.signal });
    cancel.abort();
    expect(await result).toEqual({ failure: 'cancelled' });
  });
});

describe('mobile data', () => {
  test('carries requests that may use any network', async () => {
    await home.setFaults(['line_down']);
    expect(await get(STATUS, { via: 'any' })).toMatchObject({ status: 200 });
    home.phone.update({ mobileData: false });
    expect(await get(STATUS, { via: 'any' })).toEqual(TIMEOUT);
  });

  test.each([
    ['dns_failed', TIMEOUT],
    ['dns_hijacked', { body: expect.stringContaining('blocked') }],
  ])('hides %s on Android until the app binds', async (fault, truth) => {
    await home.setFaults([fault]);
    expect((await device.network.read()).namesResolveOverMobile).toBe(true);
    expect(await get(BY_NAME)).toMatchObject(ECHO);
    expect(
      await device.network.whileBoundToWifi(() => get(BY_NAME)),
    ).toMatchObject(truth);
    home.phone.update({ platform: 'ios' });
    expect(await get(BY_NAME)).toMatchObject(truth);
  });
});

describe('the phone', () => {
  test('leaves the WiFi during a restart, and rejoins', async () => {
    const seen = [];
    device.network.onChange(() => seen.push(home.phone.network));
    home.router.powerCycle();
    expect((await device.network.read()).wifi).toBeNull();
    waitForRouter();
    expect((await device.network.read()).wifi.address).toBe('127.0.178.20');
    expect([...new Set(seen)]).toEqual([null, 'ghz5']);
  });

  test('moves to the other band, but not past a new key', () => {
    home.router.update({ wifi: { ghz5: { enabled: false } } });
    expect(home.router.state.association.instance).toBe(1);
    home.router.update({ wifi: { ghz2: { key: 'another key' } } });
    expect(home.router.state.association).toBeNull();
  });

  test('fails the first local request on iOS, while it asks', async () => {
    home.phone.update({ platform: 'ios', localNetwork: 'unasked' });
    const answered = new Promise(device.system.onForeground);
    expect(await get(ROUTER)).toEqual(REFUSED);
    await answered;
    expect(await get(ROUTER)).toMatchObject({ status: 200 });
  });

  test('hears of a router at an unusual address', async () => {
    home.setSwitches({ mdnsOnly: true });
    const { host, port } = await new Promise(found =>
      device.network.browseRouters(found, new AbortController().signal),
    );
    expect(await get(ROUTER)).toEqual(TIMEOUT);
    expect((await get(`http://${host}:${port}/tr64desc.xml`)).status).toBe(200);
  });

  test('keeps its data for the next launch', async () => {
    await device.keychain.write('name', 'secret');
    const next = createSimulatedDevice(home, { memory: device.memory });
    expect(await next.keychain.read('name')).toBe('secret');
    expect(await next.keyValues.readAll()).toEqual({});
  });
});

describe('faults', () => {
  test('all can be on at once, and leave no trace', async () => {
    const lasting = () => {
      const { session, ...state } = home.router.state;
      return [state, session.status, session.lastError, home.phone.settings];
    };
    const before = lasting();
    await home.setFaults(FAULT_IDS);
    expect(home.faults).toEqual(FAULT_IDS);
    await home.setFaults([]);
    expect(lasting()).toEqual(before);
  });

  test('outages are published and withdrawn at the server', async () => {
    const status = async () => JSON.parse((await get(STATUS)).body);
    await home.setFaults(['outage']);
    expect((await status()).outage).toBe(true);
    await home.setFaults(['local_outage']);
    expect(await status()).toMatchObject({
      outage: false,
      notices: [{ postcodes: ['10115'] }],
    });
  });

  test.each([
    [false, ['line_marginal']],
    [true, ['line_marginal', 'no_session', 'dns_failed']],
  ])('when stubborn is %s, a restart leaves %j', async (stubborn, left) => {
    home.setSwitches({ stubborn });
    await home.setFaults(['line_marginal', 'no_session', 'dns_failed']);
    home.router.powerCycle();
    waitForRouter();
    expect(home.faults).toEqual(left);
    expect(await get(BY_NAME)).toMatchObject(stubborn ? TIMEOUT : ECHO);
  });

  test('a reconnect cures the session, not the DNS', async () => {
    await home.setFaults(['no_session', 'dns_failed']);
    home.router.update({ due: { session: clock.now() } });
    expect(home.faults).toEqual(['dns_failed']);
  });

  test('an unknown one is refused', async () => {
    await expect(home.setFaults(['gremlins'])).rejects.toThrow('gremlins');
  });
});
