import { wifiSchema } from '../../../contract/wifi';
import { instantTimings } from '../../../simulator/router/state';
import { startWorld } from '../../../testing/world';
import { readHomeNetworks } from './networks';

const OLD = { ssid: 'Example Box 42', password: '48151623420815471100' };
const NEW = { ssid: 'Attic & <cellar>', password: 'a new "password"' };
const HALFWAY = { ssid: OLD.ssid, password: NEW.password };

let world;
beforeAll(async () => {
  world = await startWorld();
});
afterAll(() => world.close());

async function moveIn(router = {}) {
  await world.reset({ router: { timings: instantTimings, ...router } });
  const { services } = await world.launchApp();
  const client = await services.router.find();
  await services.router.logIn(client, 'maple1234');
  const [network] = await readHomeNetworks(client);
  const radiosOn = network.radios.filter(r => r.enabled).map(r => r.instance);
  const { wifiSettings } = services;
  const save = edit =>
    wifiSettings.save(client, network, { ...OLD, radiosOn, ...edit });
  return { wifiSettings, client, save };
}

const restart = async () => (await world.launchApp()).services.wifiSettings;
const join = ({ ssid, password }) =>
  world.home.phone.update({ joined: { ssid, key: password } });
const held = name => {
  const { ssid, key } = world.home.router.state.wifi[name];
  return { ssid, password: key };
};
const writes = () =>
  world.home.router.calls
    .filter(call => call.action.startsWith('Set') && call.result === 'ok')
    .map(call => `${call.service.at(-1)} ${call.action}`);

test('three radios need one rejoin, across an app kill, and the guest is untouched', async () => {
  const { save } = await moveIn({ radioCount: 3 });
  const { guest } = world.home.router.state.wifi;
  await save(NEW);
  expect(world.home.phone.network).toBeNull();
  expect(writes()).toEqual([
    '1 SetSecurityKeys',
    '1 SetSSID',
    '3 SetSecurityKeys',
    '3 SetSSID',
    '2 SetSecurityKeys',
  ]);
  const stored = JSON.stringify([...world.memory.storage]);
  expect(stored).not.toMatch(/a new|48151623420815471100/);

  const wifiSettings = await restart();
  await expect(wifiSettings.sync()).rejects.toMatchObject({
    kind: 'unreachable',
  });
  expect(wifiSettings.change.get()).toMatchObject({
    status: 'sent',
    ways: [NEW, HALFWAY, OLD],
  });
  join(NEW);
  await wifiSettings.sync();
  // The phone has roamed back to its favourite band, which syncs once more.
  await wifiSettings.sync();
  expect(wifiSettings.change.get().status).toBe('confirmed');
  expect(['ghz2', 'ghz5', 'ghz6'].map(held)).toEqual([NEW, NEW, NEW]);
  expect(world.home.router.state.wifi.guest).toEqual(guest);

  await wifiSettings.clear();
  expect([...world.memory.keychain.values()]).toEqual(['maple1234']);
});

test('one radio needs two rejoins, and the second cut never comes unannounced', async () => {
  const { save, wifiSettings } = await moveIn({
    wifi: { ghz2: { enabled: false } },
  });
  await save(NEW);
  expect(wifiSettings.change.get().ways).toEqual([HALFWAY, OLD]);
  join(HALFWAY);
  await wifiSettings.sync();
  expect(held('ghz5')).toEqual(HALFWAY);
  await wifiSettings.finishIfReachable();
  expect(wifiSettings.change.get()).toMatchObject({
    status: 'sent',
    ways: [NEW, HALFWAY],
  });
  join(NEW);
  await wifiSettings.finishIfReachable();
  expect(wifiSettings.change.get().status).toBe('confirmed');
});

test('with every reply lost, the first way offered always gets the phone back', async () => {
  const { save, wifiSettings } = await moveIn({
    faults: { loseWriteReplies: true },
  });
  await save({ ...NEW, radiosOn: [1] });
  for (let round = 0; round < 5; round += 1) {
    join(wifiSettings.change.get().ways[0]);
    expect(world.home.phone.network).not.toBeNull();
    await wifiSettings.finishIfReachable();
  }
  expect(wifiSettings.change.get().status).toBe('confirmed');
  expect(writes()).toHaveLength(5);
  expect(world.home.router.state.wifi.ghz5.enabled).toBe(false);
});

test('a band comes on before the phone’s own goes off', async () => {
  const { save, wifiSettings } = await moveIn({
    wifi: { ghz2: { enabled: false } },
  });
  await save({ radiosOn: [1] });
  await wifiSettings.finishIfReachable();
  expect(writes()).toEqual(['1 SetEnable', '2 SetEnable']);
  expect(wifiSettings.change.get().status).toBe('confirmed');
});

test.each([
  ['a short password', { password: 'abc' }, { path: 'password' }],
  ['a name the router refuses', { ...NEW, ssid: 'Küche' }, { path: 'ssid' }],
  ['no band left', { ...NEW, radiosOn: [] }, { kind: 'last_radio' }],
])('%s writes nothing', async (_, edit, error) => {
  const { save, wifiSettings } = await moveIn();
  await expect(save(edit)).rejects.toMatchObject(error);
  expect(writes()).toEqual([]);
  expect(wifiSettings.change.get()).toBeNull();
});

test('a write that the router drops is no success', async () => {
  const { save, wifiSettings } = await moveIn({
    faults: { ignoreWrites: true },
  });
  await expect(save(NEW)).rejects.toMatchObject({ kind: 'not_applied' });
  expect(wifiSettings.change.get()).toBeNull();
});

test('nothing is written unless the way back could be saved', async () => {
  const { save } = await moveIn();
  world.memory.keychain.set = () => {
    throw new Error('locked');
  };
  await expect(save(NEW)).rejects.toThrow('Could not save');
  expect(writes()).toEqual([]);
});

test('a change is finished neither over a later one nor on another router', async () => {
  const { save, wifiSettings } = await moveIn();
  await save(NEW);
  join(NEW);
  await world.home.setFaults(['other_router']);
  await wifiSettings.finishIfReachable();
  expect(wifiSettings.change.get().status).toBe('sent');
  await world.home.setFaults([]);
  world.home.router.update({ wifi: { ghz5: { ssid: 'By hand' } } });
  await wifiSettings.sync();
  expect(wifiSettings.change.get().status).toBe('overtaken');
  expect(held('ghz5').ssid).toBe('By hand');
});

test('an open network is read as open, and a password protects it', async () => {
  const { save, client } = await moveIn({
    wifi: { ghz2: { beaconType: 'None' } },
  });
  expect((await readHomeNetworks(client)).map(n => n.password)).toEqual([
    '',
    OLD.password,
  ]);
  await save(NEW);
  expect((await readHomeNetworks(client))[0]).toMatchObject(NEW);
});

test.each([
  [{ ssid: 'ü'.repeat(16) }, true],
  [{ ssid: 'ü'.repeat(16) + 'a' }, false],
  [{ ssid: '📶'.repeat(8) }, true],
  [{ ssid: '' }, false],
  [{ ssid: 'a\nb' }, false],
  [{ password: ' '.repeat(8) }, true],
  [{ password: 'a'.repeat(7) }, false],
  [{ password: 'a'.repeat(63) }, true],
  [{ password: 'a'.repeat(64) }, false],
  [{ password: 'pässword1' }, false],
])('the schema takes %j: %s', (edit, valid) => {
  expect(wifiSchema([]).isValidSync({ ...OLD, ...edit })).toBe(valid);
});
