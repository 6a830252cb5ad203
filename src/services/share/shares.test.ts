import { instantTimings } from '../../../simulator/router/state';
import { startWorld } from '../../../testing/world';
import { RouterError } from '../router/errors';
import { generatePassword } from './password';

const HOUR_MS = 3_600_000;
const PARTY = { ssid: 'Party', password: 'bring a bottle', timer: 'hour' };

let world;
beforeAll(async () => {
  world = await startWorld({
    router: { timings: instantTimings, radioCount: 3 },
  });
});
afterAll(() => world.close());

let services, shares, client;
beforeEach(async () => {
  await world.reset();
  ({ services } = await world.launchApp());
  ({ shares } = services);
  client = await services.router.find();
  await services.router.logIn(client, 'maple1234');
});

const guest = () => world.home.router.state.wifi.guest;
const setGuest = patch => world.home.router.update({ wifi: { guest: patch } });
const ended = () =>
  new Promise(resolve =>
    shares.active.subscribe(() => shares.active.get() || resolve(null)),
  );

async function startAndExpire() {
  await shares.start(client, PARTY);
  world.home.clock.advance(HOUR_MS);
}

test('writes only to the guest network, number 4, and keeps its password in the keychain', async () => {
  await shares.start(client, PARTY);
  const written = world.home.router.calls
    .filter(call => call.action.startsWith('Set'))
    .map(call => call.service);
  expect([...new Set(written)]).toEqual(['WLANConfiguration:4']);
  expect(guest()).toMatchObject({ enabled: true, key: PARTY.password });
  const share = shares.active.get();
  expect(Date.parse(share.expiresAt) - Date.parse(share.createdAt)).toBe(
    HOUR_MS,
  );
  expect(JSON.stringify([...world.memory.storage])).not.toContain('bottle');
  expect(await shares.passwordOf(share)).toBe(PARTY.password);

  await shares.clear();
  expect(shares.all.get()).toEqual([]);
  expect([...world.memory.keychain.values()]).toEqual(['maple1234']);
  expect(guest().enabled).toBe(true);
});

test('the timer waits for its time and for the router, across a restart', async () => {
  await shares.start(client, PARTY);
  await shares.sync();
  expect(guest().enabled).toBe(true);
  world.home.clock.advance(HOUR_MS);
  world.home.phone.update({ wifiOn: false });
  ({ shares } = (await world.launchApp()).services);
  await expect(shares.sync()).rejects.toMatchObject({ kind: 'unreachable' });
  expect(shares.active.get()).not.toBeNull();
  world.home.phone.update({ wifiOn: true });
  await shares.sync();
  expect(guest().enabled).toBe(false);
  expect(shares.all.get()).toMatchObject([{ enabled: false }]);
});

test('an analysis that reaches the router ends an expired share', async () => {
  await startAndExpire();
  await Promise.all([ended(), services.analysis.run({})]);
  expect(guest().enabled).toBe(false);
});

test.each([
  ['another name', { ssid: 'Neighbours' }],
  ['another password', { key: 'set by hand' }],
  ['no password', { beaconType: 'None' }],
])('an expired share leaves a network with %s on', async (_, patch) => {
  await startAndExpire();
  setGuest(patch);
  expect((await shares.read(client)).share).toBeNull();
  expect(guest().enabled).toBe(true);
  expect(shares.active.get()).toBeNull();
});

test('an expired share leaves a newer one with the same name and password on', async () => {
  await shares.start(client, PARTY);
  await shares.start(client, { ...PARTY, timer: 'never' });
  world.home.clock.advance(HOUR_MS);
  await shares.sync();
  expect(guest().enabled).toBe(true);
  expect(shares.all.get().map(share => share.enabled)).toEqual([true, false]);
});

test('another router’s guest network is left alone', async () => {
  await startAndExpire();
  await world.home.setFaults(['other_router']);
  const other = await services.router.find();
  await services.router.logIn(other, 'maple1234');
  await shares.sync();
  await expect(shares.switchOff(other)).rejects.toMatchObject({
    kind: 'unreachable',
  });
  expect(guest().enabled).toBe(true);
});

test('a share ends when the router switches off by itself', async () => {
  await shares.start(client, PARTY);
  setGuest({ enabled: false });
  await shares.sync();
  expect(shares.active.get()).toBeNull();
  setGuest({ enabled: true });
  world.home.clock.advance(HOUR_MS);
  await shares.read(client);
  expect(guest().enabled).toBe(true);
});

test('a network that came on without a reply still has its timer', async () => {
  setGuest({ ssid: PARTY.ssid, key: PARTY.password });
  world.home.router.update({ faults: { loseWriteReplies: true } });
  await expect(shares.start(client, PARTY)).rejects.toMatchObject({
    kind: 'unconfirmed',
  });
  expect(guest().enabled).toBe(true);
  world.home.router.update({ faults: { loseWriteReplies: false } });
  world.home.clock.advance(HOUR_MS);
  await shares.sync();
  expect(guest().enabled).toBe(false);
});

test('a refused start leaves no share', async () => {
  await expect(
    shares.start(client, { ...PARTY, ssid: 'Example Box 42' }),
  ).rejects.toMatchObject({ path: 'ssid' });
  world.home.router.update({ faults: { ignoreWrites: true } });
  await expect(shares.start(client, PARTY)).rejects.toMatchObject({
    kind: 'not_applied',
  });
  expect(shares.all.get()).toEqual([]);
  expect([...world.memory.keychain.values()]).toEqual(['maple1234']);
});

test('a start that the router keeps only in part leaves the network off', async () => {
  const { setGuest: write } = client;
  // It comes on, but under its old name.
  client.setGuest = async ({ ssid, ...rest }) => {
    await write(rest);
    if (ssid) {
      throw new RouterError('not_applied');
    }
  };
  await expect(shares.start(client, PARTY)).rejects.toMatchObject({
    kind: 'not_applied',
  });
  expect(guest().enabled).toBe(false);
  expect(shares.all.get()).toEqual([]);
});

test('an open network gets its password before it comes on', async () => {
  setGuest({ beaconType: 'None' });
  await shares.start(client, PARTY);
  expect(guest().beaconType).toBe('11i');
  await shares.switchOff(client);
  expect(guest().enabled).toBe(false);
});

test('evenly spread bytes give evenly spread characters, none a look-alike', () => {
  let next = 0;
  const randomBytes = length => Uint8Array.from({ length }, () => next++ % 256);
  const passwords = Array.from({ length: 220 }, () =>
    generatePassword({ randomBytes }),
  );
  const counts = new Map();
  for (const character of passwords.join('')) {
    counts.set(character, (counts.get(character) ?? 0) + 1);
  }
  expect(new Set(counts.values())).toEqual(new Set([80]));
  expect(passwords.filter(one => !/^[^0Oo1Il]{16}$/.test(one))).toEqual([]);
});
