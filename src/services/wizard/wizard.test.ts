import { startWorld } from '../../../testing/world';
import { joinWifi, locatePhone } from '../wifi/joining';
import { advance, START } from './progress';

const NETWORK = {
  ssid: 'Example Box 42',
  key: '48151623420815471100',
  security: 'wpa',
  hidden: false,
};

let world;
beforeAll(async () => {
  world = await startWorld();
});
afterAll(() => world.close());

async function launch(options, { logIn = false } = {}) {
  await world.reset(options);
  const { services } = await world.launchApp();
  if (logIn) {
    await services.router.logIn(
      await services.router.find(),
      world.home.phone.label.password,
    );
  }
  return services;
}

test('a second "next" from the same step skips nothing', () => {
  const event = { type: 'next', from: 'label' };
  expect(advance(advance(START, event), event).step).toBe('router');
});

describe('finding the router', () => {
  test.each([
    ['no_password', {}, false],
    ['full', {}, true],
    ['status_only', { router: { kind: 'igd_only' } }, false],
  ])('reports %s', async (access, options, logIn) => {
    const { wizard } = await launch(options, { logIn });
    expect(await wizard.findRouter()).toMatchObject({
      access,
      replaces: false,
    });
  });

  test('a saved password that no longer works is asked for again', async () => {
    const { wizard } = await launch({}, { logIn: true });
    world.home.router.update({ login: { password: 'changed-since' } });
    expect((await wizard.findRouter()).access).toBe('no_password');
  });

  test('another router is announced, and not adopted unasked', async () => {
    const { wizard, router } = await launch({}, { logIn: true });
    const { id } = router.saved.get();
    await world.home.setFaults(['other_router']);
    expect(await wizard.findRouter()).toMatchObject({
      replaces: true,
      access: 'no_password',
    });
    expect(router.saved.get().id).toBe(id);
  });

  test.each([
    [{ joined: null }, false],
    [{ localNetwork: 'denied' }, true],
    [{ localNetwork: 'denied', platform: 'ios' }, true],
  ])('with %j there is none (denied: %s)', async (phone, denied) => {
    const { wizard } = await launch({ phone });
    expect(await wizard.findRouter()).toEqual({ client: null, denied });
  });
});

test('the router gives the current key of the band that the phone is on', async () => {
  const changed = { ssid: 'Upstairs', key: 'a new long key' };
  const { wizard } = await launch(
    { router: { wifi: { ghz5: changed } } },
    { logIn: true },
  );
  expect(await wizard.readRouterWifi()).toEqual({ ...NETWORK, ...changed });
  expect([...world.memory.storage.values()].join()).not.toContain(changed.key);
});

describe('joining', () => {
  const WRONG = { key: 'not the key' };
  test.each([
    [{}, {}, 'joined'],
    [{ location: 'unasked' }, {}, 'name_hidden'],
    [{}, WRONG, 'not_joined'],
    [{ wifiOn: false }, {}, 'not_joined'],
    [{ platform: 'ios' }, WRONG, 'failed'],
    [{ joinPrompt: 'declined' }, {}, 'declined'],
    [{ joinPrompt: 'no_prompt' }, {}, 'no_prompt'],
  ])('with %j and %j ends as %s', async (phone, change, outcome) => {
    const services = await launch({
      phone: { joined: null, location: 'granted', ...phone },
    });
    expect(await joinWifi(services, { ...NETWORK, ...change })).toBe(outcome);
  });

  test('being on another WiFi is no success', async () => {
    const services = await launch({ phone: { location: 'granted' } });
    expect(await joinWifi(services, { ...NETWORK, ssid: 'Other' })).toBe(
      'not_joined',
    );
  });

  test('without location, the router tells where the phone is', async () => {
    const services = await launch(
      { phone: { location: 'denied' } },
      { logIn: true },
    );
    expect(await locatePhone(services, NETWORK.ssid)).toBe('joined');
    expect(await locatePhone(services, 'Example Box Guest')).toBe('not_joined');
  });
});
